import { boundsOf, type GeoPoint, type Line, type Vertex } from '@core/geo/coordinates';
import { METRES_PER_LATITUDE, metresPerLongitude, movedBy } from '@core/geo/sphere';

export interface Dot {
  x: number;
  y: number;
}

/** A drawing of some ground, north up, with its origin at the top left. */
export interface Frame {
  centre: GeoPoint;
  metresPerUnit: number;
  width: number;
  height: number;
}

/** Even the shortest tour is shown with some of its surroundings. */
const LEAST_ACROSS_M = 600;

export function frameAround(line: Line, width: number, height: number, margin: number): Frame {
  const { west, south, east, north } = boundsOf(line);
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const metresPerUnit = Math.max(
    ((east - west) * metresPerLongitude(centre.lat)) / (width - 2 * margin),
    ((north - south) * METRES_PER_LATITUDE) / (height - 2 * margin),
    LEAST_ACROSS_M / width,
  );
  return { centre, metresPerUnit, width, height };
}

export const dotIn = (
  { centre, metresPerUnit, width, height }: Frame,
  [lat, lon]: Vertex,
): Dot => ({
  x: width / 2 + ((lon - centre.lon) * metresPerLongitude(centre.lat)) / metresPerUnit,
  y: height / 2 - ((lat - centre.lat) * METRES_PER_LATITUDE) / metresPerUnit,
});

export const dotsIn = (frame: Frame, line: Line): Dot[] =>
  line.map((vertex) => dotIn(frame, vertex));

export const placeAt = ({ centre, metresPerUnit, width, height }: Frame, { x, y }: Dot): GeoPoint =>
  movedBy(centre, (x - width / 2) * metresPerUnit, (height / 2 - y) * metresPerUnit);
