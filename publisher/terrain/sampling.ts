import { weightAt } from './blendWeights';
import type { PlacedRaster } from './elevationModel';
import { locateRow } from './lattice';
import { smoothValues } from './raster';

/** Working space for points at one latitude. */
const rowOf = (lons: Float64Array) => ({
  lons,
  positions: { x: new Float64Array(lons.length), y: new Float64Array(lons.length) },
  layer: new Float64Array(lons.length),
  blended: new Float64Array(lons.length),
});

function blendRow(layers: PlacedRaster[], lat: number, row: ReturnType<typeof rowOf>) {
  const { lons, positions, layer, blended } = row;
  blended.fill(NaN);
  for (let rank = layers.length - 1; rank >= 0; rank--) {
    const { raster, lattice, weights } = layers[rank]!;
    if (!locateRow(lattice, lat, lons, positions)) continue;
    smoothValues(raster, positions, layer);
    for (let at = 0; at < layer.length; at++) {
      const value = layer[at]!;
      const below = blended[at]!;
      if (Number.isNaN(value)) continue;
      blended[at] =
        weights && !Number.isNaN(below)
          ? below + (value - below) * weightAt(weights, positions.x[at]!, positions.y[at]!)
          : value;
    }
  }
  return blended;
}

const onePoint = rowOf(new Float64Array(1));

/** The value of layers that are ordered finest first, blended. NaN outside all of them. */
export function blendedAt(layers: PlacedRaster[], lat: number, lon: number): number {
  onePoint.lons[0] = lon;
  return blendRow(layers, lat, onePoint)[0]!;
}

/** `blendedAt` for each latitude (a row) and longitude (a column). */
export function blendedGrid(
  layers: PlacedRaster[],
  lats: Float64Array,
  lons: Float64Array,
  values: Float32Array = new Float32Array(lats.length * lons.length),
): Float32Array {
  const row = rowOf(lons);
  lats.forEach((lat, at) => values.set(blendRow(layers, lat, row), at * lons.length));
  return values;
}
