import { greatCircleM } from '@core/geo/sphere';
import { median, secondsBetween, type TrackPoint } from './trackPoint';

const SHORTEST_LEAP_M = 30;
const LEAP_IN_STEPS = 4;
const NEARBY_STEPS = 10;
const LONGEST_SPIKE_POINTS = 10;
/** There and back means that one way was uphill, which nobody does at this speed. */
const THERE_AND_BACK_MPS = 2;
/** Faster than anyone skis. */
export const IMPOSSIBLE_MPS = 45;

/** A recording without the fixes that leap away from it and straight back. */
export function withoutSpikes(points: TrackPoint[]): TrackPoint[] {
  const stepsM = points.slice(1).map((point, at) => greatCircleM(points[at]!, point));
  const leapsFrom = (at: number): boolean =>
    (stepsM[at] ?? 0) > SHORTEST_LEAP_M &&
    stepsM[at]! >
      LEAP_IN_STEPS * median(stepsM.slice(Math.max(0, at - NEARBY_STEPS), at + NEARBY_STEPS));
  const isStray = (at: number): boolean =>
    leapsFrom(at) && stepsM[at]! > IMPOSSIBLE_MPS * secondsBetween(points[at]!, points[at + 1]!);
  const soonAfter = (at: number): number[] =>
    Array.from({ length: LONGEST_SPIKE_POINTS }, (_, passed) => at + passed + 1);

  // A device that has just been switched on may begin with its last known place.
  const first = (soonAfter(-1).findLast(isStray) ?? -1) + 1;
  const last = points.length - (isStray(points.length - 2) ? 2 : 1);
  const kept: TrackPoint[] = [];
  for (let at = first > 0 && returns(points, 0, first) ? 0 : first; at <= last; at++) {
    kept.push(points[at]!);
    if (!leapsFrom(at)) continue;
    const from = at;
    at = soonAfter(from).find((end) => leapsFrom(end) && returns(points, from, end + 1)) ?? at;
  }
  return kept;
}

/** Whether the leap that ends at `to` leads back to where the recording was at `from`. */
function returns(points: TrackPoint[], from: number, to: number): boolean {
  const leapM = greatCircleM(points[to - 1]!, points[to]!);
  const hadTime = secondsBetween(points[from]!, points[to]!) > (2 * leapM) / THERE_AND_BACK_MPS;
  return !hadTime && greatCircleM(points[from]!, points[to]!) < 0.6 * leapM;
}
