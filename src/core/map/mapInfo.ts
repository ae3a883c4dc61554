import * as z from 'zod/mini';
import { boundsSchema } from '../geo/coordinates';

/** What a map archive says about itself. */
export const mapInfoSchema = z.object({
  bounds: boundsSchema,
  /** The box around all slope data. Null when there is none. */
  slopeBounds: z.nullable(boundsSchema),
  reliefToZoom: z.int().check(z.gte(0), z.lte(22)),
});
export type MapInfo = z.infer<typeof mapInfoSchema>;
