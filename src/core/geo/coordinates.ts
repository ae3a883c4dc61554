import * as z from 'zod/mini';

const within = (limit: number) => z.number().check(z.gte(-limit), z.lte(limit));

export const geoPointSchema = z.object({ lat: within(90), lon: within(180) });
export type GeoPoint = z.infer<typeof geoPointSchema>;

export const boundsSchema = z.object({
  west: within(180),
  south: within(90),
  east: within(180),
  north: within(90),
});
export type Bounds = z.infer<typeof boundsSchema>;

export type Vertex = [lat: number, lon: number];
export type Line = Vertex[];

/** Checked by a plain loop: a schema for each vertex takes fifteen times as long on a phone. */
export const lineSchema = z.custom<Line>(
  (value) => Array.isArray(value) && value.length >= 2 && value.every(isVertex),
);

function isVertex(value: unknown): boolean {
  if (!Array.isArray(value) || value.length !== 2) return false;
  const lat: unknown = value[0];
  const lon: unknown = value[1];
  return (
    typeof lat === 'number' &&
    typeof lon === 'number' &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180
  );
}

export const pointOf = (vertex: Vertex): GeoPoint => ({ lat: vertex[0], lon: vertex[1] });

/** The order that GeoJSON and MapLibre use, which is the reverse of a vertex's. */
export const lonLat = ({ lat, lon }: GeoPoint): [lon: number, lat: number] => [lon, lat];

export function boundsOf(line: Line): Bounds {
  const bounds = { west: 180, south: 90, east: -180, north: -90 };
  for (const [lat, lon] of line) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export const centreOf = ({ west, south, east, north }: Bounds): GeoPoint => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2,
});

export const isInside = ({ lat, lon }: GeoPoint, bounds: Bounds): boolean =>
  lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
