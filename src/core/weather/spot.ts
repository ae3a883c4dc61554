import type { TourCard } from '../content/tour';
import type { GeoPoint } from '../geo/coordinates';

/** A place and height that a forecast is for. Two summits can share a key. */
export interface Spot extends GeoPoint {
  /** The rounded coordinates, as "lat,lon". */
  key: string;
  altitudeM: number;
}

export function spotAt(point: GeoPoint, altitudeM: number): Spot {
  const lat = Number(point.lat.toFixed(2));
  const lon = Number(point.lon.toFixed(2));
  return { key: `${lat.toFixed(2)},${lon.toFixed(2)}`, lat, lon, altitudeM: Math.round(altitudeM) };
}

export type TourSummit = Pick<TourCard, 'forecastPoint' | 'summitAltitudeM'>;

export const summitSpot = (tour: TourSummit): Spot =>
  spotAt(tour.forecastPoint, tour.summitAltitudeM);
