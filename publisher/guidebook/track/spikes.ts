import { greatCircleM } from '@core/geo/sphere';
import { positionText } from '../regionBounds';
import type { Reporter } from '../reporter';
import type { Cadence } from './cadence';
import { median, secondsBetween, type TrackPoint } from './trackPoint';

const SHORTEST_LEAP_M = 30;
const LEAP_IN_STEPS = 4;
const NEARBY_STEPS = 10;
const LONGEST_SPIKE_POINTS = 10;
/** There and back means that one way was uphill, which nobody does at this speed. */
const THERE_AND_BACK_MPS = 2;
/** Faster than anyone skis. */
export const IMPOSSIBLE_MPS = 45;
const NOTABLE_SPIKE_M = 100;

/**
 * Takes the spikes out of a recording. Only times prove a spike: without them it could be a drawn
 * detour to a summit, so a long one is reported, and in a planned line it stays.
 */
export function settleSpikes(
  points: TrackPoint[],
  cadence: Cadence | null,
  report: Reporter,
): TrackPoint[] {
  const kept = withoutSpikes(points);
  if (cadence?.intervalS) return kept;
  const sound = new Set(kept);
  const spike = points
    .slice(1)
    .find((point, at) => !sound.has(point) && greatCircleM(points[at]!, point) > NOTABLE_SPIKE_M);
  if (spike) {
    report.warn({
      de: `Der Track springt nach ${positionText(spike)} und gleich wieder zurück. Der Ausreißer ${cadence ? 'wird weggelassen' : 'bleibt wie gezeichnet'}. Prüfe, ob das stimmt.`,
      en: `The track leaps to ${positionText(spike)} and straight back. The spike ${cadence ? 'is left out' : 'stays as drawn'}. Check that this is right.`,
    });
  }
  return cadence ? kept : points;
}

/** Without the fixes that leap away from the line and straight back. */
function withoutSpikes(points: TrackPoint[]): TrackPoint[] {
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
