import { METRES_PER_LATITUDE, metresPerLongitude } from '@core/geo/sphere';
import { clamped } from '@core/numbers';
import type { TrackPoint } from './trackPoint';

const TOLERANCE_M = 3;
/** Douglas-Peucker is quadratic on an even zigzag, so a long track is taken in stretches. */
const STRETCH_POINTS = 2_000;

type Position = [eastM: number, northM: number, upM: number];

/**
 * `inHeight` also keeps the bends of the profile, for books that have no other source for it.
 * simplify-js, which the drawings use, knows only two dimensions.
 */
export function simplified(points: TrackPoint[], inHeight: boolean): TrackPoint[] {
  const eastScale = metresPerLongitude(points[0]!.lat);
  const positions = points.map(({ lat, lon, altitudeM }): Position => [
    lon * eastScale,
    lat * METRES_PER_LATITUDE,
    inHeight ? (altitudeM ?? 0) : 0,
  ]);
  const last = points.length - 1;
  const spans: [number, number][] = [];
  for (let from = 0; from < last; from += STRETCH_POINTS) {
    spans.push([from, Math.min(last, from + STRETCH_POINTS)]);
  }
  const kept = new Set(spans.flat());
  for (let span = spans.pop(); span; span = spans.pop()) {
    const bend = farthestBend(positions, ...span);
    if (bend === null) continue;
    kept.add(bend);
    spans.push([span[0], bend], [bend, span[1]]);
  }
  return points.filter((_, at) => kept.has(at));
}

function farthestBend(positions: Position[], from: number, to: number): number | null {
  let [bend, farthestM]: [number | null, number] = [null, TOLERANCE_M];
  for (let at = from + 1; at < to; at++) {
    const offM = offSegmentM(positions[at]!, positions[from]!, positions[to]!);
    if (offM > farthestM) [bend, farthestM] = [at, offM];
  }
  return bend;
}

function offSegmentM(point: Position, from: Position, to: Position): number {
  const way = minus(to, from);
  const off = minus(point, from);
  const share = clamped(dot(off, way) / dot(way, way) || 0, 0, 1);
  return Math.sqrt(Math.abs(dot(off, off) - share * (2 * dot(off, way) - share * dot(way, way))));
}

const minus = (a: Position, b: Position): Position => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
const dot = (a: Position, b: Position): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
