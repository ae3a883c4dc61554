import { sumOf } from '@core/numbers';
import type { Raster } from '../land/raster';
import type { Spot } from '../plane';

/** Over how many points of a line a slope must last to count as a pitch. */
const PITCH_POINTS = 12;

/** The stretch of a line where the ground is steepest, and its mean angle. */
export function steepestStretch(
  line: Spot[],
  heights: Raster,
): { spots: Spot[]; slopeDeg: number } {
  const slopes = line.map((spot) => heights.slopeDeg(spot));
  const sums = slopes.map((_, at) => sumOf(slopes.slice(at, at + PITCH_POINTS)));
  const first = sums.indexOf(Math.max(...sums));
  return { spots: line.slice(first, first + PITCH_POINTS), slopeDeg: sums[first]! / PITCH_POINTS };
}
