import { LANGUAGES } from '@core/content/language';
import { stringify } from 'csv-stringify/sync';
import type { Words } from '../../../publisher/problem';
import { writeAscent } from '../book/ascentText';
import { idFromName, type Chapter, type SampleBook } from '../book/chapters';
import { writeDescent } from '../book/descentText';
import { writeDescription } from '../book/description';
import { noticeRows } from '../book/notices';
import { describeParking } from '../book/parkings';
import { hoursUp, sacGradeOf, seasonOf } from '../book/ratings';
import { writeTeaser } from '../book/teaser';
import { chanceFor } from '../chance';
import type { Raster } from '../land/raster';
import type { Settlement } from '../places/places';
import type { Spot } from '../plane';
import type { Placement } from './placement';

/** The tables and tracks, by their paths. */
export function bookFiles(
  book: SampleBook,
  heights: Raster,
  place: Placement,
): Record<string, string> {
  const starts = new Set(book.chapters.map(({ route }) => route.start));
  const files: Record<string, string> = {
    'tours.csv': asCsv(book.chapters.map(tourRow)),
    'parkings.csv': asCsv([...starts].map((start) => parkingRow(start, place))),
    'notices.csv': asCsv(noticeRows(book)),
  };
  for (const { id, route } of book.chapters) {
    files[`tracks/${id}.gpx`] = asGpx(route.ascent, heights, place);
    if (route.descent) files[`tracks/${id}-descent.gpx`] = asGpx(route.descent, heights, place);
  }
  return files;
}

const asCsv = (rows: object[]) => stringify(rows, { header: true });

/** One column for each text in each language, such as teaser_de. */
const textColumns = (texts: Record<string, Words>) =>
  Object.fromEntries(
    LANGUAGES.flatMap((language) =>
      Object.entries(texts).map(([name, words]) => [`${name}_${language}`, words[language]]),
    ),
  );

function tourRow({ id, name, isFree, route, survey }: Chapter) {
  const chance = chanceFor(`texts ${id}`);
  return {
    id,
    name,
    summit: route.summit.name,
    summit_altitude_m: survey.summitM,
    ascent_m: survey.climbM,
    duration_h: hoursUp(survey),
    difficulty: sacGradeOf(survey),
    aspect: survey.aspect,
    season: seasonOf(survey),
    free: isFree ? 'yes' : 'no',
    parking_id: idFromName(route.start.name),
    track: `${id}.gpx`,
    descent_track: route.descent ? `${id}-descent.gpx` : '',
    photo: '',
    photo_credit: '',
    ...textColumns({
      teaser: writeTeaser(survey, chance),
      description: writeDescription(survey, chance),
      ascent: writeAscent(survey, chance),
      descent: writeDescent(survey, chance),
    }),
  };
}

function parkingRow(start: Settlement, place: Placement) {
  const { name, notes } = describeParking(start);
  return { id: idFromName(start.name), name, ...place(start.parking), ...textColumns({ notes }) };
}

function asGpx(trail: Spot[], heights: Raster, place: Placement): string {
  const points = trail.map((spot) => {
    const { lat, lon } = place(spot);
    return `<trkpt lat="${lat}" lon="${lon}"><ele>${heights.on(spot).toFixed(1)}</ele></trkpt>`;
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Firnspur sample edition" xmlns="http://www.topografix.com/GPX/1/1">',
    '<trk><trkseg>',
    ...points,
    '</trkseg></trk></gpx>\n',
  ].join('\n');
}
