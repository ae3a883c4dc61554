import { entryNames } from '@core/content/archive';
import type { Landmark } from '@core/content/landmark';
import type { Bounds } from '@core/geo/coordinates';
import type { MapInfo } from '@core/map/mapInfo';
import type { VectorLayer } from '@core/map/topo/tileFormat';
import type { Words } from '../problem';
import { noProgress, type ReportProgress } from '../progress';
import { COVER_LAYERS, type TerrainSource } from '../terrain/ground';
import { openModels } from '../terrain/openGround';
import { boxAround } from './boxes';
import { coverLimit, drawnCover, readAllCover } from './coverFeatures';
import type { DrawnFeature } from './drawnFeature';
import { featureTiles } from './featureTiles';
import { glyphFiles } from './glyphFiles';
import { areasOf, contourTasks, drawGroundTiles, reliefTasks, slopeTasks } from './groundTiles';
import { lakeNames, landmarkNames } from './nameFeatures';

const STEP: Words = { de: 'Karte zeichnen', en: 'Drawing the map' };

interface MapSource {
  terrain: TerrainSource;
  bounds: Bounds;
  landmarks: Landmark[];
}

/** The files of the map archive, ordered by name. The same input gives the same bytes. */
export async function buildMapEntries(
  source: MapSource,
  progress: ReportProgress = noProgress,
): Promise<{ name: string; bytes: Uint8Array }[]> {
  const { terrain, bounds } = source;
  const layers = await featureLayers(source);
  const models = await openModels(terrain.models);
  const slopeAreas = areasOf(
    models.filter(({ isFine }) => isFine),
    bounds,
  );
  const relief = reliefTasks(models, bounds);

  // The slowest tasks go first, so that no core is left with a long one at the end.
  const tasks = [...contourTasks(models, bounds), ...relief, ...slopeTasks(slopeAreas)];
  const files = await drawGroundTiles(tasks, { models, bounds }, (done, total) =>
    progress(STEP, done, total),
  );
  for (const [name, features] of featureTiles(layers, bounds)) {
    const bytes = Buffer.concat([files.get(name) ?? new Uint8Array(), features]);
    files.set(name, bytes);
  }
  for (const [name, bytes] of glyphFiles(textsOf(layers))) files.set(name, bytes);

  const info: MapInfo = {
    bounds,
    slopeBounds: boxAround(slopeAreas),
    reliefToZoom: Math.max(...relief.map(({ tile }) => tile.z)),
  };
  files.set(entryNames.mapInfo, Buffer.from(JSON.stringify(info)));
  return [...files.keys()]
    .sort()
    .map((name) => ({ name, bytes: files.get(name)! }))
    .filter(({ bytes }) => bytes.length > 0);
}

type FeatureLayer = [VectorLayer, DrawnFeature[]];

async function featureLayers({ terrain, bounds, landmarks }: MapSource): Promise<FeatureLayer[]> {
  const cover = await readAllCover(terrain.cover);
  return [
    ...COVER_LAYERS.map((layer): FeatureLayer => [layer, drawnCover(cover, layer)]),
    ['coverLimit', coverLimit(cover, bounds)],
    [
      'names',
      [...landmarkNames(landmarks, cover.roads, bounds), ...lakeNames(cover.water, bounds)],
    ],
  ];
}

const textsOf = (layers: FeatureLayer[]) =>
  layers.flatMap(([, features]) =>
    features.map(({ properties }) => Object.values(properties).join('')),
  );
