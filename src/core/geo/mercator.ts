import type { GeoPoint } from './coordinates';
import { RADIANS } from './sphere';

/** Web Mercator, from 0 to 1 eastwards and southwards. */
export interface PlanePoint {
  x: number;
  y: number;
}

export const toMercator = ({ lat, lon }: GeoPoint): PlanePoint => ({
  x: lon / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI),
});

export const fromMercator = ({ x, y }: PlanePoint): GeoPoint => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lon: (x - 0.5) * 360,
});

/** The side of the whole plane on screen. Zooms are MapLibre's, one less than Google's. */
export const worldSideDp = (zoom: number): number => 512 * 2 ** zoom;
