import {
  boundsOf,
  centreOf,
  pointOf,
  type GeoPoint,
  type Line,
  type Vertex,
} from '@core/geo/coordinates';
import { METRES_PER_LATITUDE, metresFrom, metresPerLongitude, movedBy } from '@core/geo/sphere';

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
  const bounds = boundsOf(line);
  const { west, south, east, north } = bounds;
  const centre = centreOf(bounds);
  const metresPerUnit = Math.max(
    ((east - west) * metresPerLongitude(centre.lat)) / (width - 2 * margin),
    ((north - south) * METRES_PER_LATITUDE) / (height - 2 * margin),
    LEAST_ACROSS_M / width,
  );
  return { centre, metresPerUnit, width, height };
}

export function dotIn({ centre, metresPerUnit, width, height }: Frame, vertex: Vertex): Dot {
  const [eastM, northM] = metresFrom(centre, pointOf(vertex));
  return { x: width / 2 + eastM / metresPerUnit, y: height / 2 - northM / metresPerUnit };
}

export const dotsIn = (frame: Frame, line: Line): Dot[] =>
  line.map((vertex) => dotIn(frame, vertex));

export const placeAt = ({ centre, metresPerUnit, width, height }: Frame, { x, y }: Dot): GeoPoint =>
  movedBy(centre, (x - width / 2) * metresPerUnit, (height / 2 - y) * metresPerUnit);
