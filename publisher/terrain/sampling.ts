import type { BlendWeights } from './blendWeights';
import type { PlacedRaster } from './elevationModel';
import { cellPosition } from './lattice';
import { smoothValueAt } from './raster';

function weightAt(weights: BlendWeights, cellX: number, cellY: number): number {
  const x = cellX * weights.blocksPerCell;
  const y = cellY * weights.blocksPerCell;
  if (x >= weights.width || y >= weights.height) return 0;
  if (weights.values[(y | 0) * weights.width + (x | 0)]! > 1.5) return 1;
  const inward = Math.max(0, Math.min(1, smoothValueAt(weights, x, y)));
  return inward * inward * (3 - 2 * inward);
}

/** The value of layers that are ordered finest first, blended. NaN outside all of them. */
export function blendedAt(layers: PlacedRaster[], lat: number, lon: number): number {
  let sum = 0;
  let unfilled = 1;
  let coarsest = NaN;
  for (let at = 0; at < layers.length && unfilled > 0; at++) {
    const { raster, lattice, weights } = layers[at]!;
    const x = cellPosition(lattice, lattice.x, lat, lon);
    if (Number.isNaN(x)) continue;
    const y = cellPosition(lattice, lattice.y, lat, lon);
    const value = smoothValueAt(raster, x, y);
    if (Number.isNaN(value)) continue;
    const share = weights ? unfilled * weightAt(weights, x, y) : unfilled;
    sum += value * share;
    unfilled -= share;
    coarsest = value;
  }
  return sum + coarsest * unfilled;
}

/** `blendedAt` for each latitude (a row) and longitude (a column). */
export function blendedGrid(
  layers: PlacedRaster[],
  lats: Float64Array,
  lons: Float64Array,
  values: Float32Array = new Float32Array(lats.length * lons.length),
): Float32Array {
  for (let row = 0, at = 0; row < lats.length; row++) {
    for (let column = 0; column < lons.length; column++) {
      values[at++] = blendedAt(layers, lats[row]!, lons[column]!);
    }
  }
  return values;
}
