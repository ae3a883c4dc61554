import type { Language } from '@core/content/language';
import type { Parking } from '@core/content/tour';
import type { Words } from '../problem';
import type { ReportProgress } from '../progress';
import { aspectFrom, ratingFrom } from './cells/choices';
import { seasonFrom } from './cells/months';
import { hoursFrom, metresFrom } from './cells/quantities';
import { oneLineFrom } from './cells/text';
import type { SourceTour } from './guidebook';
import { TOURS_LAYOUT, type RowOf } from './layouts';
import { LIMITS } from './limits';
import { warnOfDoubts } from './plausibility';
import { isWhole } from './reporter';
import { readTable, type TableSource } from './table/readTable';
import { Register } from './table/register';
import { lineReader, type LineSource, type ReadLines } from './tourLines';

type Row = RowOf<typeof TOURS_LAYOUT>;

interface TourSource extends TableSource, LineSource {
  parkings: Register<Parking>;
}

const READING = { de: 'Touren lesen', en: 'Reading tours' };

export async function readTours(
  source: TourSource,
  progress: ReportProgress,
): Promise<Register<SourceTour>> {
  const rows = await readTable(TOURS_LAYOUT, source);
  const tours = new Register<SourceTour>(rows !== undefined, (id) => ({
    de: `Die Tour „${id}“ gibt es in der Tabelle „tours“ nicht.`,
    en: `Unknown tour: "${id}" is not in the tours table.`,
  }));
  if (!rows) return tours;
  const readLines = await lineReader(source);
  const withoutHeights: Row[] = [];
  for (const [index, row] of rows.entries()) {
    const id = row.required('id', (text) => tours.claim(text, row.number));
    const tour = await tourOf(row.ofTour(id), id, source, readLines);
    tours.keep(tour);
    if (tour && !tour.trackAltitudesM && !source.terrain) withoutHeights.push(row.ofTour(id));
    progress(READING, index + 1, rows.length);
  }
  withoutHeights[0]?.at('track').warn(noHeights(withoutHeights.length));
  return tours;
}

/** Said once: it may be true of every tour in a book. */
const noHeights = (count: number): Words => ({
  de: `Touren ohne Höhen im Track: ${count}, zuerst diese. Ohne Höhenmodell bekommen sie kein Höhenprofil, und ob ihr Aufstieg am Gipfel endet, lässt sich nicht prüfen.`,
  en: `Tours with no heights in their track: ${count}, this one first. Without an elevation model they get no profile, and it cannot be checked that their ascent ends at the summit.`,
});

async function tourOf(
  row: Row,
  id: string | undefined,
  source: TourSource,
  readLines: ReadLines,
): Promise<SourceTour | undefined> {
  const facts = factsOf(row);
  const parking = row.required('parking_id', (text) => source.parkings.lookUp(text));
  const read = {
    id,
    ...facts,
    parking,
    lines: await readLines(row, {
      parking: parking && { lat: parking.lat, lon: parking.lon },
      statedAscentM: facts.statedAscentM ?? null,
    }),
    photo: await photoOf(row, source),
    ...textsOf(row, source.language),
  };
  if (!isWhole(read)) return undefined;
  const { statedAscentM, rating, lines, ...stated } = read;
  const { climb, ...geometry } = lines;
  const ascentM = statedAscentM ?? climb?.ascentM;
  if (!ascentM) {
    row.at('ascent_m').error({
      de: 'Trage die Höhenmeter ein: Weder der Track noch ein Höhenmodell liefert Höhen, aus denen sie sich berechnen ließen.',
      en: 'Fill in the ascent: neither the track nor an elevation model gives heights to compute it from.',
    });
    return undefined;
  }
  const tour = { ...stated, ascentM, ...rating, ...geometry };
  warnOfDoubts(tour, climb, row);
  return tour;
}

const factsOf = (row: Row) => ({
  name: row.required('name', oneLineFrom),
  summit: row.required('summit', oneLineFrom),
  summitAltitudeM: row.required('summit_altitude_m', metresFrom),
  statedAscentM: row.optional('ascent_m', metresFrom),
  durationH: row.required('duration_h', hoursFrom, 'time'),
  rating: row.required('difficulty', ratingFrom),
  aspect: row.required('aspect', aspectFrom),
  seasonMonths: row.required('season', seasonFrom),
  isFree: row.ticked('free'),
});

const textsOf = (row: Row, language: Language) => ({
  teaser: row.texts('teaser', language),
  description: row.texts('description', language),
  ascentText: row.texts('ascent', language),
  descentText: row.texts('descent', language),
});

async function photoOf(row: Row, { folder }: TourSource): Promise<SourceTour['photo'] | undefined> {
  const file = row.optional('photo', (name) => folder.named('photos', name, LIMITS.photoMb));
  const credit = row.optional('photo_credit', oneLineFrom);
  if (!file) return file;
  // Loading sharp takes longer than reading a small book, so books without photos go without it.
  const { inspectPhoto } = await import('./photo');
  const isSound = await row
    .at('photo')
    .attemptAsync(() => inspectPhoto(file.path).then(() => true));
  return isSound && credit !== undefined ? { path: file.path, credit } : undefined;
}
