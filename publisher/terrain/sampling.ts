import type { PlacedRaster } from './elevationModel';
import { cellPosition } from './lattice';
import { smoothValueAt } from './raster';

function laidOver(below: number, layer: PlacedRaster, lat: number, lon: number): number {
  const { raster, lattice, weights } = layer;
  const x = cellPosition(lattice, lattice.x, lat, lon);
  const y = cellPosition(lattice, lattice.y, lat, lon);
  const value = smoothValueAt(raster, x, y);
  if (Number.isNaN(value)) return below;
  if (!weights || Number.isNaN(below)) return value;
  const weight = smoothValueAt(weights, x * weights.blocksPerCell, y * weights.blocksPerCell);
  return weight > 0 ? below + (value - below) * Math.min(1, weight) : below;
}

/** The value of layers that are ordered finest first, blended. NaN outside all of them. */
export function blendedAt(layers: PlacedRaster[], lat: number, lon: number): number {
  let value = NaN;
  for (let at = layers.length - 1; at >= 0; at--) value = laidOver(value, layers[at]!, lat, lon);
  return value;
}

/** `blendedAt` for each latitude (a row) and longitude (a column). */
export function blendedGrid(
  layers: PlacedRaster[],
  lats: Float64Array,
  lons: Float64Array,
  values: Float32Array = new Float32Array(lats.length * lons.length),
): Float32Array {
  let at = 0;
  for (const lat of lats) for (const lon of lons) values[at++] = blendedAt(layers, lat, lon);
  return values;
}
