import * as z from 'zod/mini';
import { ASPECTS } from '../geo/aspect';
import { geoPointSchema, lineSchema } from '../geo/coordinates';
import { entryNameSchema } from './archive';
import { bookTextSchema } from './language';
import { steepGroundSchema, tourProfileSchema } from './terrain';

export const DIFFICULTIES = ['easy', 'moderate', 'difficult', 'very_difficult'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** Ids appear in file names and links. */
export const contentIdSchema = z.string().check(z.regex(/^[a-z0-9][a-z0-9_-]{0,99}$/));

/** The side of the square that a sketch is drawn in. */
export const SKETCH_SIDE = 112;

const svgPathSchema = z.string().check(z.regex(/^[MLZmlzqt\d\s,.-]*$/));

/** A row's thumbnail, as SVG paths. The public card of a Pro tour has no route. */
export const sketchSchema = z.object({ contours: svgPathSchema, route: z.nullable(svgPathSchema) });
export type Sketch = z.infer<typeof sketchSchema>;

/** A tour's public part: what everyone may read. */
export const tourCardSchema = z.object({
  id: contentIdSchema,
  name: z.string().check(z.minLength(1)),
  summit: z.string().check(z.minLength(1)),
  summitAltitudeM: z.int(),
  ascentM: z.int(),
  /** The time for the ascent. */
  durationH: z.number().check(z.positive()),
  difficulty: z.enum(DIFFICULTIES),
  /** The SAC grade, where the guide gave one. */
  grade: z.nullable(z.string()),
  aspect: z.enum(ASPECTS),
  /** 1 to 12, in the order of the season. */
  seasonMonths: z.array(z.int().check(z.gte(1), z.lte(12))),
  isFree: z.boolean(),
  teaser: bookTextSchema,
  startPoint: geoPointSchema,
  /** The summit, rounded to two decimals. */
  forecastPoint: geoPointSchema,
  sketch: sketchSchema,
  /** Changes whenever the guide changes the tour's texts, numbers, parking or lines. */
  revision: z.string(),
});
export type TourCard = z.infer<typeof tourCardSchema>;

const parkingSchema = z.extend(geoPointSchema, {
  id: contentIdSchema,
  name: z.string().check(z.minLength(1)),
  notes: bookTextSchema,
});
export type Parking = z.infer<typeof parkingSchema>;

/** A whole tour. It repeats its card and holds its parking, so that it never mixes versions. */
export const tourSchema = z.extend(tourCardSchema, {
  description: bookTextSchema,
  ascentText: bookTextSchema,
  descentText: bookTextSchema,
  ascentLine: lineSchema,
  descentLine: lineSchema,
  parking: parkingSchema,
  photo: z.nullable(
    z.object({
      /** An entry of the archive that holds the tour. */
      entry: entryNameSchema,
      credit: z.nullable(z.string()),
      /** Rendered from the terrain, since the guide gave no photo. */
      isDrawn: z.boolean(),
    }),
  ),
  /** Null where neither a terrain model nor the track gives heights. */
  profile: z.nullable(tourProfileSchema),
  /** Null unless a fine model covers the whole of both lines. */
  steepGround: z.nullable(steepGroundSchema),
});
export type Tour = z.infer<typeof tourSchema>;
