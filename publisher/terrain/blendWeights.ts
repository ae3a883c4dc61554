import { easedStep } from '../easing';
import { averaged, smoothValueAt, type Raster } from './raster';

/** Over this distance from its edge, a model gives way to the coarser one below it. */
const BLEND_M = 200;
const BLOCK_M = 30;
const WELL_INSIDE = 1.5;

/** How far a block lies from the model's edges and gaps: from 1 on, the model counts in full. */
export interface BlendWeights extends Raster {
  blocksPerCell: number;
}

export function blendWeights(heights: Raster, cellM: number): BlendWeights {
  const factor = Math.max(1, Math.round(BLOCK_M / cellM));
  const blockM = factor * cellM;
  const blocks = averaged(heights, factor);
  measureDistanceToGaps(blocks);
  const { values } = blocks;
  // Counted from the second block, since the outermost one is not interpolated.
  for (let at = 0; at < values.length; at++) values[at] = ((values[at]! - 1) * blockM) / BLEND_M;
  return { ...blocks, blocksPerCell: 1 / factor };
}

/** How much a model counts at a position in its cells, from 0 to 1. */
export function weightAt(weights: BlendWeights, cellX: number, cellY: number): number {
  const x = cellX * weights.blocksPerCell;
  const y = cellY * weights.blocksPerCell;
  if (x >= weights.width || y >= weights.height) return 0;
  if (weights.values[(y | 0) * weights.width + (x | 0)]! > WELL_INSIDE) return 1;
  return easedStep(0, 1, smoothValueAt(weights, x, y));
}

/** Replaces each value by its distance in cells to the rim or a gap, in two chamfer passes. */
function measureDistanceToGaps({ width, values }: Raster): void {
  for (let at = 0; at < values.length; at++) {
    const onRim = at < width || at >= values.length - width || (at + 1) % width < 2;
    values[at] = onRim || Number.isNaN(values[at]) ? 0 : Infinity;
  }
  for (const step of [1, -1]) {
    for (let at = step > 0 ? 0 : values.length - 1; at >= 0 && at < values.length; at += step) {
      if (values[at] === 0) continue;
      const behind = at - step * width;
      const straight = Math.min(values[at - step]!, values[behind]!) + 1;
      const diagonal = Math.min(values[behind - 1]!, values[behind + 1]!) + Math.SQRT2;
      values[at] = Math.min(values[at]!, straight, diagonal);
    }
  }
}
