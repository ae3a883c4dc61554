import type { Bounds } from '@core/geo/coordinates';
import type { PlacedRaster } from '../terrain/elevationModel';
import type { StartWorker } from '../workers';
import { contourTile, type ContourTask } from './contourTile';
import { reliefTile } from './reliefTile';
import { slopeTile } from './slopeTile';
import type { TileAddress } from './tileGrid';

export interface TileSurfaces {
  bounds: Bounds;
  /** Heights as each zoom shades them. */
  relief: Record<number, PlacedRaster[]>;
  contours: PlacedRaster[];
  angles: PlacedRaster[];
}

export type TileTask =
  { set: 'relief' | 'slope'; tile: TileAddress } | ({ set: 'vector' } & ContourTask);

export const startWorker: StartWorker<TileSurfaces, TileTask, Uint8Array | null> =
  ({ bounds, relief, contours, angles }) =>
  (task) => {
    if (task.set === 'vector') return contourTile(contours, bounds, task);
    if (task.set === 'slope') return slopeTile(angles, task.tile);
    return reliefTile(relief[task.tile.z]!, task.tile);
  };
