import type { GeoPoint } from '@core/geo/coordinates';
import { measured } from '@core/geo/measuredLine';

export interface TrackPoint extends GeoPoint {
  altitudeM: number | null;
  /** Tells pauses, spikes and gaps apart, and is never published. */
  timeMs: number | null;
}

/** The distance from the first point to each. */
export const distancesAlongM = (points: GeoPoint[]): number[] =>
  measured(points.map(({ lat, lon }) => [lat, lon])).alongM;

/** NaN where a time is missing, which fails every comparison. */
export const secondsBetween = (from: TrackPoint, to: TrackPoint): number =>
  Math.abs((to.timeMs ?? NaN) - (from.timeMs ?? NaN)) / 1000;

/** The value that a share of all values stay below. NaN of none. */
export const quantile = (values: number[], share: number): number =>
  Float64Array.from(values).sort()[Math.floor((values.length - 1) * share)] ?? NaN;

export const median = (values: number[]): number => quantile(values, 0.5);
