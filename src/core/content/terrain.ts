import * as z from 'zod/mini';
import { ASPECTS } from '../geo/aspect';
import { geoPointSchema } from '../geo/coordinates';

export const LEGS = ['ascent', 'descent'] as const;
export type Leg = (typeof LEGS)[number];

/** Samples at equal steps along a line, from its first vertex to its last. */
const legProfileSchema = z.object({
  altitudesM: z.array(z.number()).check(z.minLength(2)),
  /** The steepness of the ground, never of the track. Null where no fine model covers it. */
  slopesDeg: z.array(z.nullable(z.number())),
});
export type LegProfile = z.infer<typeof legProfileSchema>;

export const tourProfileSchema = z.object({ ascent: legProfileSchema, descent: legProfileSchema });
export type TourProfile = z.infer<typeof tourProfileSchema>;

/** A stretch of a line with ground of 30° or more on or beside it. */
const steepSectionSchema = z.object({
  leg: z.enum(LEGS),
  /** Distances from the start of the leg. */
  fromM: z.number(),
  toM: z.number(),
  lowestM: z.number(),
  highestM: z.number(),
  /** Angle, aspect and place of the section's steepest ground. */
  slopeDeg: z.number(),
  aspect: z.enum(ASPECTS),
  point: geoPointSchema,
});
export type SteepSection = z.infer<typeof steepSectionSchema>;

export const steepGroundSchema = z.object({
  /** How far to each side of the lines the ground was read. */
  corridorM: z.number(),
  /** Altitude bands from low to high, with the steepest angle at each aspect that reaches 30°. */
  rose: z.array(
    z.object({
      fromM: z.number(),
      toM: z.number(),
      steepestDeg: z.partialRecord(z.enum(ASPECTS), z.number()),
    }),
  ),
  sections: z.array(steepSectionSchema),
});
export type SteepGround = z.infer<typeof steepGroundSchema>;
