import { dayAt } from '@core/time/calendar';
import { noCache, type ResultSource } from '../cache/resultCache';
import type { Problem } from '../problem';
import { noProgress, type ReportProgress } from '../progress';
import type { BookSource } from './bookSource';
import type { Guidebook } from './guidebook';
import { NOTICES_LAYOUT, PARKINGS_LAYOUT, TOURS_LAYOUT } from './layouts';
import { readNotices } from './notices';
import { readParkings } from './parkings';
import { PLACES_FILE, readPlaces } from './places';
import { Reporter } from './reporter';
import { readBookSettings, SETTINGS_FILE, type BookSettings } from './settings';
import { SourceFolder } from './sourceFolder';
import { openTerrain } from './terrainFiles';
import { readTours } from './tours';

export interface Reading {
  /** Null when nothing can be read. With errors, it holds the sound tours. */
  guidebook: Guidebook | null;
  problems: Problem[];
}

/** Reads a guidebook folder and notes every problem on the way. It writes nothing. */
export async function readGuidebook(
  folderPath: string,
  progress: ReportProgress = noProgress,
  cache: ResultSource = noCache,
): Promise<Reading> {
  const problems: Problem[] = [];
  const report = new Reporter(problems, { file: SETTINGS_FILE });
  const folder = report.attempt(() => new SourceFolder(folderPath));
  const settings = folder && report.attempt(() => readBookSettings(folder, report));
  const guidebook = settings
    ? await readContents({ folder, report, cache }, settings, progress)
    : null;
  return { guidebook, problems };
}

async function readContents(
  { folder, report, cache }: BookSource,
  settings: BookSettings,
  progress: ReportProgress,
): Promise<Guidebook | null> {
  const { region, bounds, language } = settings;
  const source = { folder, language, report, cache };
  const terrain = await openTerrain(source, settings);
  const parkings = await readParkings(source, bounds);
  const tours = await readTours({ ...source, bounds, terrain, parkings }, progress);
  const today = dayAt(Date.now(), region?.timeZone);
  const notices = await readNotices({ ...source, tours, parkings, today });
  const placesReport = report.at({ file: PLACES_FILE });
  const landmarks = placesReport.attempt(() => readPlaces(folder, bounds, placesReport)) ?? [];
  warnOfStrayTables(folder, report);
  if (!region) return null;
  return { region, tours: tours.sound, parkings: parkings.sound, notices, landmarks, terrain };
}

/** A closure typed into "notices (1).csv" would otherwise reach nobody. */
function warnOfStrayTables(folder: SourceFolder, report: Reporter): void {
  const tables = [TOURS_LAYOUT, PARKINGS_LAYOUT, NOTICES_LAYOUT].map(({ name }) => name);
  for (const file of folder.namesIn('')) {
    const [, stem] = /^(.*)\.(csv|tsv|xlsx?|ods|numbers)$/.exec(file) ?? [];
    if (!stem || tables.includes(stem)) continue;
    report.at({ file }).warn({
      de: `Diese Datei wird nicht gelesen. Die Tabellen heißen ${tables.join(', ')}.`,
      en: `This file is not read. The tables are named ${tables.join(', ')}.`,
    });
  }
}
