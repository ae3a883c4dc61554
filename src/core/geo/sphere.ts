import type { Bounds, GeoPoint } from './coordinates';

export const RADIANS = Math.PI / 180;
const MEAN_RADIUS_M = 6_371_008.8;
export const METRES_PER_LATITUDE = MEAN_RADIUS_M * RADIANS;

export const metresPerLongitude = (lat: number): number =>
  METRES_PER_LATITUDE * Math.cos(lat * RADIANS);

export function greatCircleM(from: GeoPoint, to: GeoPoint): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const narrowing = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS);
  return 2 * MEAN_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(north ** 2 + narrowing * east ** 2)));
}

/** The direction in which `to` lies, clockwise from north, over distances within one region. */
export function azimuthDeg(from: GeoPoint, to: GeoPoint): number {
  const eastM = (to.lon - from.lon) * metresPerLongitude((from.lat + to.lat) / 2);
  const northM = (to.lat - from.lat) * METRES_PER_LATITUDE;
  return (Math.atan2(eastM, northM) / RADIANS + 360) % 360;
}

export const movedBy = (point: GeoPoint, eastM: number, northM: number): GeoPoint => ({
  lat: point.lat + northM / METRES_PER_LATITUDE,
  lon: point.lon + eastM / metresPerLongitude(point.lat),
});

/** The reverse of `movedBy`. */
export const metresFrom = (origin: GeoPoint, point: GeoPoint): [eastM: number, northM: number] => [
  (point.lon - origin.lon) * metresPerLongitude(origin.lat),
  (point.lat - origin.lat) * METRES_PER_LATITUDE,
];

/** The width is that of the southern edge. */
export const sidesM = ({ west, south, east, north }: Bounds): [widthM: number, heightM: number] =>
  metresFrom({ lat: south, lon: west }, { lat: north, lon: east });

export function widenedBy(marginM: number, { west, south, east, north }: Bounds): Bounds {
  const low = movedBy({ lat: south, lon: west }, -marginM, -marginM);
  const high = movedBy({ lat: north, lon: east }, marginM, marginM);
  return { west: low.lon, south: low.lat, east: high.lon, north: high.lat };
}
