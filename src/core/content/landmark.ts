import * as z from 'zod/mini';
import { geoPointSchema } from '../geo/coordinates';

export const LANDMARK_KINDS = ['summit', 'pass', 'hut', 'village', 'hamlet', 'parking'] as const;

/** A named point that a position can be described by. */
export const landmarkSchema = z.extend(geoPointSchema, {
  name: z.string().check(z.minLength(1)),
  kind: z.enum(LANDMARK_KINDS),
  altitudeM: z.nullable(z.number()),
});
export type Landmark = z.infer<typeof landmarkSchema>;
