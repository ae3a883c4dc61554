import type { Language } from '@core/content/language';
import type { Parking } from '@core/content/tour';
import type { ReportProgress } from '../progress';
import { warnOfMissingHeights, warnOfSharedLines, type TourInRow } from './bookDoubts';
import { aspectFrom, ratingFrom } from './cells/choices';
import { seasonFrom } from './cells/months';
import { hoursFrom, metresFrom } from './cells/quantities';
import { oneLineFrom } from './cells/text';
import type { SourceTour } from './guidebook';
import { TOURS_LAYOUT, type TourRow } from './layouts';
import { warnOfDoubts } from './plausibility';
import { isWhole } from './reporter';
import { readTable, type TableSource } from './table/readTable';
import { Register } from './table/register';
import { readTourLines, type LineSource } from './tourLines';
import { readTourPhoto } from './tourPhoto';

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
  const sound: TourInRow[] = [];
  for (const [index, row] of rows.entries()) {
    const id = row.required('id', (text) => tours.claim(text, row.number));
    const tour = await tourOf(row.ofTour(id), id, source);
    tours.keep(tour);
    if (tour) sound.push({ tour, row: row.ofTour(id) });
    progress(READING, index + 1, rows.length);
  }
  warnOfSharedLines(sound);
  if (!source.terrain) warnOfMissingHeights(sound);
  return tours;
}

async function tourOf(
  row: TourRow,
  id: string | undefined,
  source: TourSource,
): Promise<SourceTour | undefined> {
  const facts = factsOf(row);
  const parking = row.required('parking_id', (text) => source.parkings.lookUp(text));
  const read = {
    id,
    ...facts,
    parking,
    lines: await readTourLines(row, source, {
      parking: parking && { lat: parking.lat, lon: parking.lon },
      statedAscentM: facts.statedAscentM ?? null,
    }),
    photo: await readTourPhoto(row, source),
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

const factsOf = (row: TourRow) => ({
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

const textsOf = (row: TourRow, language: Language) => ({
  teaser: row.texts('teaser', language),
  description: row.texts('description', language),
  ascentText: row.texts('ascent', language),
  descentText: row.texts('descent', language),
});
