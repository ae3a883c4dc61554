import type { BlendWeights } from './blendWeights';
import type { Lattice } from './lattice';
import type { Raster } from './raster';

/** A raster and its place on the earth. Plain data in shared memory: it can go to a worker. */
export interface PlacedRaster {
  raster: Raster;
  lattice: Lattice;
  /** Null where it replaces what lies below it outright. */
  weights: BlendWeights | null;
}

/** Heights in metres. Lists of models are ordered finest first. */
export interface ElevationModel extends PlacedRaster {
  cellM: number;
  /** Bare earth at 10 m or finer: the only kind that slope angles are taken from. */
  isFine: boolean;
}
