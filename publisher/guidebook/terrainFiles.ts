import { codeFingerprint, terrainFingerprint } from '../cache/fingerprints';
import { sha256OfFile } from '../sha256';
import { COVER_LAYERS } from '../terrain/ground';
import type { ElevationFile, Ground, TerrainSource } from '../terrain/ground';
import type { BookSource } from './bookSource';
import type { BookTerrain } from './guidebook';
import type { Reporter } from './reporter';
import type { BookSettings } from './settings';
import type { SourceFolder } from './sourceFolder';

/** A run that measures nothing does not wait for geotiff and proj4 to load. */
const terrainReader = () => import('../terrain/openGround');

/** Null for a book without an elevation model, and once one is reported as unreadable. */
export async function openTerrain(
  source: BookSource,
  settings: BookSettings,
): Promise<BookTerrain | null> {
  const { folder, cache } = source;
  if (settings.elevationModels.length === 0) {
    warnOfUnlistedModel(folder, settings);
    return null;
  }
  const found = findModels(folder, settings);
  const files = { models: found.map(({ model }) => model), cover: await soundCover(source) };
  const fingerprint = await terrainFingerprint(files);
  let isSound = found.length === settings.elevationModels.length;
  for (const [index, { model, at }] of found.entries()) {
    const measure = () => cache.resultOf([fingerprint, index], () => measuredCellM(model));
    const cellM = await at('file').attemptAsync(measure);
    if (cellM === undefined) isSound = false;
    else warnOfCoarserCells(model, cellM, at('resolutionM'));
  }
  if (!isSound) return null;

  let ground: Promise<Ground> | undefined;
  const open = async () => (await terrainReader()).openGround(files.models);
  return { ...files, fingerprint, ground: () => (ground ??= open()) };
}

const findModels = (folder: SourceFolder, settings: BookSettings) =>
  settings.elevationModels.flatMap(({ file: name, ...facts }, index) => {
    const at = (key: string) => settings.at(['elevationModels', index, key]);
    const file = at('file').attempt(() => folder.named('terrain', name));
    return file ? { model: { path: file.path, ...facts }, at } : [];
  });

async function measuredCellM(file: ElevationFile): Promise<number> {
  const [model] = await (await terrainReader()).openModels([file]);
  return model!.cellM;
}

function warnOfCoarserCells({ resolutionM }: ElevationFile, cellM: number, report: Reporter) {
  if (cellM <= 1.2 * resolutionM) return;
  report.warn({
    de: `Angegeben sind ${resolutionM} m, die Zellen des Modells messen aber etwa ${Math.round(cellM)} m.`,
    en: `${resolutionM} m is stated, but the model's cells measure about ${Math.round(cellM)} m.`,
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

async function soundCover({ folder, report, cache }: BookSource): Promise<TerrainSource['cover']> {
  const cover: TerrainSource['cover'] = {};
  for (const layer of COVER_LAYERS) {
    const name = `terrain/${layer}.geojson`;
    if (!folder.has(name)) continue;
    await report.at({ file: name }).attemptAsync(async () => {
      const { path } = folder.file(name);
      const inputs = [await codeFingerprint('terrain/cover'), await sha256OfFile(path)];
      await cache.resultOf(inputs, async () => {
        await (await import('../terrain/cover')).readCover(path);
      });
      cover[layer] = path;
    });
  }
  return cover;
}
