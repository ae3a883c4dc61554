import type { ElevationModel } from '../terrain/elevationModel';
import { coarserLattice } from '../terrain/lattice';
import { averaged, sharedRaster } from '../terrain/raster';

/** A 1-2-1 blur, which takes out a model's grain and the steps of whole-metre heights. */
export function softened(model: ElevationModel): ElevationModel {
  const { width, height, values } = model.raster;
  const raster = sharedRaster(width, height);
  raster.values.set(values);
  const along = (cell: number) => values[cell - 1]! + 2 * values[cell]! + values[cell + 1]!;
  for (let row = 1; row < height - 1; row++) {
    for (let cell = row * width + 1; cell < (row + 1) * width - 1; cell++) {
      const mean = (along(cell - width) + 2 * along(cell) + along(cell + width)) / 16;
      if (!Number.isNaN(mean)) raster.values[cell] = mean;
    }
  }
  return { ...model, raster };
}

/** The model with cells of about a pixel's size, or as it is if they are larger already. */
export function coarsenedTo(pixelM: number, model: ElevationModel): ElevationModel {
  const factor = Math.round(pixelM / model.cellM - 0.25);
  if (factor < 2) return model;
  const { raster, lattice, weights, cellM } = model;
  return {
    ...model,
    raster: averaged(raster, factor),
    lattice: coarserLattice(lattice, factor),
    weights: weights && { ...weights, blocksPerCell: weights.blocksPerCell * factor },
    cellM: cellM * factor,
  };
}
