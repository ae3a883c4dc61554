import { centreOf, type Bounds } from '@core/geo/coordinates';
import { TILE_SETS } from '@core/map/topo/tileFormat';
// sharp asks to be loaded by the main thread before any worker loads it.
import 'sharp';
import type { ElevationModel } from '../terrain/elevationModel';
import { slopeAngles } from '../terrain/steepness';
import { runInWorkers } from '../workers';
import { overlapOf } from './boxes';
import { coarsenedTo, softened } from './generalise';
import { pixelSizeM, tileEntryName, tilesOver, zoomsOf, type TileAddress } from './tileGrid';
import type { TileSurfaces, TileTask } from './tileWorker';

/** Relief has its last zoom only where a model's cells are smaller than the pixels before it. */
const DETAILED_UP_TO_M = 13;

/** Index contours start one zoom before the others. */
const CONTOURS_FROM_ZOOM = TILE_SETS.vector.maxzoom - 1;

/** The parts of the region that models cover. */
export const areasOf = (models: ElevationModel[], bounds: Bounds): Bounds[] =>
  models.flatMap(({ lattice }) => overlapOf(lattice.bounds, bounds) ?? []);

const keyOf = ({ x, y }: TileAddress) => `${x} ${y}`;

function tilesOverAny(areas: Bounds[], z: number): Map<string, TileAddress> {
  return new Map(areas.flatMap((area) => tilesOver(area, z)).map((tile) => [keyOf(tile), tile]));
}

const detailedAreas = (models: ElevationModel[], bounds: Bounds) =>
  areasOf(
    models.filter(({ cellM }) => cellM <= DETAILED_UP_TO_M),
    bounds,
  );

export function reliefTasks(models: ElevationModel[], bounds: Bounds): TileTask[] {
  return zoomsOf('relief').flatMap((z) => {
    const areas = z < TILE_SETS.relief.maxzoom ? [bounds] : detailedAreas(models, bounds);
    return [...tilesOverAny(areas, z).values()].map((tile) => ({ set: 'relief', tile }));
  });
}

export function slopeTasks(areas: Bounds[]): TileTask[] {
  return zoomsOf('slope').flatMap((z) =>
    [...tilesOverAny(areas, z).values()].map((tile) => ({ set: 'slope', tile })),
  );
}

export function contourTasks(models: ElevationModel[], bounds: Bounds): TileTask[] {
  const { maxzoom } = TILE_SETS.vector;
  const detailed = tilesOverAny(detailedAreas(models, bounds), maxzoom);
  return [
    ...tilesOver(bounds, maxzoom).map((tile): TileTask => ({
      set: 'vector',
      tile,
      detail: detailed.has(keyOf(tile)) ? 'fine' : 'coarse',
    })),
    ...tilesOver(bounds, CONTOURS_FROM_ZOOM).map((tile): TileTask => ({
      set: 'vector',
      tile,
      detail: 'far',
    })),
  ];
}

function surfacesFor(tasks: TileTask[], models: ElevationModel[], bounds: Bounds): TileSurfaces {
  const neededBy = (set: TileTask['set'], all: ElevationModel[]) =>
    tasks.some((task) => task.set === set) ? all : [];
  const shaded = models.map((model) => (model.isFine ? model : softened(model)));
  const shadedAt = (z: number) =>
    shaded.map((model) => coarsenedTo(pixelSizeM(z, centreOf(bounds).lat), model));
  return {
    bounds,
    relief: Object.fromEntries(zoomsOf('relief').map((z) => [z, shadedAt(z)])),
    contours: neededBy('vector', shaded).map(softened),
    angles: neededBy('slope', models)
      .filter(({ isFine }) => isFine)
      .map(slopeAngles),
  };
}

/** Draws tiles from the models on all cores. Gives their bytes by entry name. */
export async function drawGroundTiles(
  tasks: TileTask[],
  { models, bounds }: { models: ElevationModel[]; bounds: Bounds },
  onProgress?: (done: number, total: number) => void,
): Promise<Map<string, Uint8Array>> {
  const drawn = await runInWorkers<TileSurfaces, TileTask, Uint8Array | null>({
    file: require.resolve('./tileWorker'),
    shared: surfacesFor(tasks, models, bounds),
    tasks,
    tasksAtOnce: 2,
    onProgress,
  });
  return new Map(
    tasks.flatMap(({ set, tile }, at) =>
      drawn[at] ? [[tileEntryName(set, tile), drawn[at]]] : [],
    ),
  );
}
