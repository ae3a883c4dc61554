import { COVER_LAYERS } from '../terrain/ground';
import type { ElevationFile, Ground, TerrainSource } from '../terrain/ground';
import type { Reporter } from './reporter';
import type { BookSettings } from './settings';
import type { SourceFolder } from './sourceFolder';

/** A book without terrain does not wait for geotiff and proj4 to load. */
const terrainReader = () => import('../terrain/openGround');

/** Null for a book without an elevation model, undefined when one is reported as unreadable. */
export async function openTerrain(
  folder: SourceFolder,
  settings: BookSettings,
  report: Reporter,
): Promise<{ files: TerrainSource; ground: Ground } | null | undefined> {
  if (settings.elevationModels.length === 0) {
    warnOfUnlistedModel(folder, settings);
    return null;
  }
  const models: ElevationFile[] = [];
  for (const [index, { file, ...facts }] of settings.elevationModels.entries()) {
    const at = (key: string) => settings.at(['elevationModels', index, key]);
    await at('file').attemptAsync(async () => {
      const model = { path: folder.named('terrain', file).path, ...facts };
      await inspectModel(model, at('resolutionM'));
      models.push(model);
    });
  }
  const cover = findCover(folder, report);
  if (models.length < settings.elevationModels.length) return undefined;
  const { openGround } = await terrainReader();
  return { files: { models, cover }, ground: await openGround(models) };
}

async function inspectModel(file: ElevationFile, report: Reporter): Promise<void> {
  const { openModels } = await terrainReader();
  const [model] = await openModels([file]);
  if (!model || model.cellM <= 1.2 * file.resolutionM) return;
  report.warn({
    de: `Angegeben sind ${file.resolutionM} m, die Zellen des Modells messen aber etwa ${Math.round(model.cellM)} m.`,
    en: `${file.resolutionM} m is stated, but the model's cells measure about ${Math.round(model.cellM)} m.`,
  });
}

function warnOfUnlistedModel(folder: SourceFolder, settings: BookSettings): void {
  const unlisted = folder.namesIn('terrain').find((name) => /\.tiff?$/.test(name));
  if (!unlisted) return;
  settings.at(['elevationModels']).warn({
    de: `terrain/${unlisted} ist hier nicht eingetragen. Ohne Höhenmodell gibt es keine Offline-Karte.`,
    en: `terrain/${unlisted} is not listed here. Without an elevation model there is no offline map.`,
  });
}

function findCover(folder: SourceFolder, report: Reporter): TerrainSource['cover'] {
  const cover: TerrainSource['cover'] = {};
  for (const layer of COVER_LAYERS) {
    const name = `terrain/${layer}.geojson`;
    const file = folder.has(name) && report.at({ file: name }).attempt(() => folder.file(name));
    if (file) cover[layer] = file.path;
  }
  return cover;
}
