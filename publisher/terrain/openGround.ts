import { blendWeights } from './blendWeights';
import type { ElevationModel } from './elevationModel';
import type { ElevationFile, Ground } from './ground';
import { groundOf } from './groundOf';
import { cellSizeM } from './lattice';
import { readHeights } from './readHeights';

const FINE_UP_TO_M = 10;

/** A grid's own scale makes a 10 m cell a few centimetres more or less on the ground. */
const SCALE_TOLERANCE = 1.01;

async function openModel(file: ElevationFile): Promise<ElevationModel> {
  const { raster, lattice } = await readHeights(file.path);
  const cellM = cellSizeM(lattice);
  // The file's cells overrule a flattering statement; the statement exposes an upsampled file.
  const isFine =
    file.bareEarth && file.resolutionM <= FINE_UP_TO_M && cellM <= FINE_UP_TO_M * SCALE_TOLERANCE;
  return { raster, lattice, weights: null, cellM, isFine };
}

/** The models, finest first. Throws a GuideError that names a file which cannot be used. */
export async function openModels(files: ElevationFile[]): Promise<ElevationModel[]> {
  const opened = [];
  for (const file of files) {
    const model = await openModel(file);
    opened.push({ model, detailM: Math.max(model.cellM, file.resolutionM) });
  }
  opened.sort((a, b) => Number(b.model.isFine) - Number(a.model.isFine) || a.detailM - b.detailM);
  return opened.map(({ model }, rank) => ({
    ...model,
    weights: rank < files.length - 1 ? blendWeights(model.raster, model.cellM) : null,
  }));
}

export const openGround = async (files: ElevationFile[]): Promise<Ground> =>
  groundOf(await openModels(files));
