import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { movedBy } from '@core/geo/sphere';

type Row = Record<string, string>;

/** Metres east and north of the test parking, the height, and seconds since the start. */
type TestPoint = [eastM: number, northM: number, altitudeM?: number | null, seconds?: number];

export interface FolderContents {
  /** Entries of guidebook.json. */
  settings?: object;
  /** Cells by column. Whatever is left out has a sound default. */
  tours?: Row[];
  parkings?: Row[];
  notices?: Row[];
  /** By path within the folder. They replace the default files, and null leaves one out. */
  files?: Record<string, string | Uint8Array | null>;
}

export const TEST_PARKING = { lat: 47.2, lon: 11.1 };

const SETTINGS = {
  name: { de: 'Testtal', en: 'Test Valley' },
  language: 'de',
  sample: true,
  centre: { ...TEST_PARKING, altitudeM: 1500 },
  bounds: { west: 11, south: 47.1, east: 11.2, north: 47.3 },
  timeZone: 'Europe/Vienna',
  geoidOffsetM: 48,
  bulletinUrl: { de: 'https://lawinen.report/bulletin/latest' },
  emergencyNumbers: [{ number: '140', label: { de: 'Bergrettung' } }],
};

const parkingRow = (cells: Row): Row => ({
  id: 'talschluss',
  name: 'Talschluss',
  lat: String(TEST_PARKING.lat),
  lon: String(TEST_PARKING.lon),
  notes_de: 'Gebührenpflichtig, 40 Plätze.',
  ...cells,
});

export const tourRow = ({ id = 'nordkar', ...cells }: Row): Row => ({
  id,
  name: `Tour ${id}`,
  summit: 'Weißkogel',
  summit_altitude_m: '2500',
  ascent_m: '1000',
  duration_h: '3.5',
  difficulty: 'WS+',
  aspect: 'SE',
  season: 'Dec-Apr',
  free: 'no',
  parking_id: 'talschluss',
  track: `${id}.gpx`,
  teaser_de: `Kurztext zu ${id}.`,
  description_de: `Beschreibung zu ${id}, schön.\n\nZweiter Absatz.`,
  ascent_de: `Aufstieg zu ${id}.`,
  descent_de: `Abfahrt zu ${id}.`,
  ...cells,
});

const noticeRow = (cells: Row): Row => ({
  kind: 'road_closed',
  binding: 'yes',
  text_de: 'Die Straße ist gesperrt.',
  ...cells,
});

/** A planned zigzag of about 3.5 km that climbs from 1500 m to 2500 m. */
export const TEST_ASCENT: TestPoint[] = Array.from({ length: 21 }, (_, step) => [
  (step % 2) * 90,
  step * 150,
  1500 + step * 50,
]);

/** A GPX file with one segment for each list of points. */
export function testGpx(...segments: TestPoint[][]): string {
  const pointXml = ([eastM, northM, altitudeM, seconds]: TestPoint) => {
    const { lat, lon } = movedBy(TEST_PARKING, eastM, northM);
    const moment = new Date(Date.UTC(2026, 1, 1, 7, 0, seconds ?? 0)).toISOString();
    const ele = typeof altitudeM === 'number' ? `<ele>${altitudeM.toFixed(1)}</ele>` : '';
    const time = seconds === undefined ? '' : `<time>${moment}</time>`;
    return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${ele}${time}</trkpt>\n`;
  };
  const body = segments.map((points) => `<trkseg>\n${points.map(pointXml).join('')}</trkseg>`);
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">
<trk><name>Weißkogel</name>${body.join('')}</trk>
</gpx>
`;
}

/** A JPEG of one colour. */
export async function testPhoto(colour = 'skyblue'): Promise<Uint8Array> {
  const { default: sharp } = await import('sharp');
  const create = { width: 320, height: 200, channels: 3, background: colour } as const;
  return sharp({ create }).jpeg().toBuffer();
}

const csvOf = (rows: Row[]): string =>
  stringify(rows, { header: true, columns: [...new Set(rows.flatMap(Object.keys))] });

/** Writes a small guidebook without terrain, which by default has one tour and no problem. */
export async function writeGuidebookFolder(
  folder: string,
  { settings, tours = [{}], parkings = [{}], notices = [], files }: FolderContents = {},
): Promise<void> {
  const tourRows = tours.map(tourRow);
  const contents = {
    'guidebook.json': JSON.stringify({ ...SETTINGS, ...settings }, null, 2),
    'tours.csv': csvOf(tourRows),
    'parkings.csv': csvOf(parkings.map(parkingRow)),
    'notices.csv': notices.length > 0 ? csvOf(notices.map(noticeRow)) : null,
    ...Object.fromEntries(tourRows.map(({ id }) => [`tracks/${id}.gpx`, testGpx(TEST_ASCENT)])),
    ...files,
  };
  for (const [name, content] of Object.entries(contents)) {
    if (content === null) continue;
    await mkdir(path.dirname(path.join(folder, name)), { recursive: true });
    await writeFile(path.join(folder, name), content);
  }
}
