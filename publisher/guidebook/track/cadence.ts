import { greatCircleM } from '@core/geo/sphere';
import { median, quantile, secondsBetween, type TrackPoint } from './trackPoint';

const FEWEST_STEPS = 10;
/** Nobody draws a line so densely, or so evenly in steps of this size. */
const DENSE_STEP_M = 6;
const EVEN_STEP_M = 50;

/** How a device sampled a recording: nine steps in ten stay within these. */
export interface Cadence {
  stepM: number;
  /** Null where the times were removed or are useless. */
  intervalS: number | null;
}

/**
 * Null for a planned line. The difference matters: a long straight step is a gap in a recording,
 * but in a planned line it is what the guide drew.
 */
export function cadenceOf(points: TrackPoint[]): Cadence | null {
  const steps = points.slice(1).map((point, at) => ({
    lengthM: greatCircleM(points[at]!, point),
    seconds: secondsBetween(points[at]!, point),
  }));
  if (steps.length < FEWEST_STEPS) return null;
  const lengthsM = steps.map(({ lengthM }) => lengthM);
  const stepM = quantile(lengthsM, 0.9);
  const usualM = median(lengthsM);
  const isEven = usualM <= DENSE_STEP_M || stepM < Math.min(EVEN_STEP_M, 1.5 * usualM);

  const timed = steps.filter(({ seconds }) => seconds > 0);
  if (timed.length < steps.length / 2) {
    const hasStuckClock = points.every(({ timeMs }) => timeMs !== null);
    return isEven || hasStuckClock ? { stepM, intervalS: null } : null;
  }
  // Some planners make up times from one steady speed.
  const speeds = timed.map(({ lengthM, seconds }) => lengthM / seconds);
  if (!isEven && quantile(speeds, 0.8) < 1.1 * quantile(speeds, 0.2)) return null;
  const intervalsS = timed.map(({ seconds }) => seconds);
  return { stepM, intervalS: quantile(intervalsS, 0.9) };
}
