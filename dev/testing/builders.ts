import { entryNames } from '@core/content/archive';
import type { Landmark } from '@core/content/landmark';
import type { Notice } from '@core/content/notice';
import type { Region } from '@core/content/region';
import type { Tour } from '@core/content/tour';
import type { MapInfo } from '@core/map/mapInfo';
import type { Fix } from '@core/position/locator';
import { createHash } from 'node:crypto';
import { jsonFile } from '../../publisher/release/archiveFiles';
import type { ArchiveFile, Edition } from '../../publisher/release/edition';
import { TEST_NOW } from './phone/testDevice';

/** A free tour. Its texts name its id, so that a test can tell whose they are. */
export function aTour(overrides: Partial<Tour> = {}): Tour {
  const { id = 'firnkogel' } = overrides;
  const text = (de: string, en: string) => ({ de: `${de} ${id}.`, en: `${en} ${id}.` });
  return {
    id,
    name: 'Firnkogel',
    summit: 'Firnkogel',
    summitAltitudeM: 2650,
    ascentM: 1150,
    durationH: 3.5,
    difficulty: 'moderate',
    grade: 'WS',
    aspect: 'N',
    seasonMonths: [12, 1, 2, 3, 4],
    isFree: true,
    teaser: text('Vorschau auf', 'Teaser of'),
    startPoint: { lat: 47, lon: 11 },
    forecastPoint: { lat: 47.03, lon: 11.01 },
    sketch: { contours: 'M10 60L56 20L102 60', route: 'M20 100L56 20' },
    revision: 'first',
    description: text('Beschreibung von', 'Description of'),
    ascentText: text('Aufstieg auf', 'Ascent of'),
    descentText: text('Abfahrt von', 'Descent of'),
    ascentLine: [
      [47, 11],
      [47.015, 11.002],
      [47.03, 11.01],
    ],
    descentLine: [
      [47.03, 11.01],
      [47.015, 11.002],
      [47, 11],
    ],
    parking: {
      id: 'talschluss',
      name: 'Talschluss',
      lat: 47,
      lon: 11,
      notes: { de: 'Gebührenpflichtig.', en: 'Pay and display.' },
    },
    photo: { entry: entryNames.photo(id, 'jpg'), credit: null, isDrawn: false },
    profile: null,
    steepGround: null,
    ...overrides,
  };
}

export const aRegion = (overrides: Partial<Region> = {}): Region => ({
  name: { de: 'Firntal', en: 'Firn Valley' },
  language: 'de',
  sample: false,
  centre: { lat: 47, lon: 11, altitudeM: 1500 },
  bounds: { west: 10.8, south: 46.85, east: 11.2, north: 47.15 },
  timeZone: 'Europe/Vienna',
  geoidOffsetM: 48,
  bulletinUrl: { de: 'https://bulletin.test/de', en: 'https://bulletin.test/en' },
  emergencyNumbers: [{ number: '140', label: { de: 'Bergrettung', en: 'Mountain rescue' } }],
  credits: ['Test terrain'],
  publisher: {
    name: 'Test Publisher',
    address: 'Test Street 1',
    email: 'mail@example.com',
    privacyUrl: 'https://guide.test/privacy',
    termsUrl: 'https://guide.test/terms',
  },
  ...overrides,
});

export const aNotice = (overrides: Partial<Notice> = {}): Notice => ({
  tourIds: ['firnkogel'],
  subject: 'parking',
  kind: 'road_closed',
  binding: true,
  from: null,
  to: null,
  yearly: false,
  text: { de: 'Die Zufahrt ist gesperrt.', en: 'The access road is closed.' },
  checkedOn: null,
  ...overrides,
});

export const aFix = (overrides: Partial<Fix> = {}): Fix => ({
  lat: 47,
  lon: 11,
  takenAt: TEST_NOW,
  accuracyM: 8,
  altitude: { metres: 1500, above: 'sea' },
  ...overrides,
});

/** Bytes that do not compress, as a photo's do not. The same seed gives the same ones. */
export const noiseBytes = (seed: string, outputLength: number): Uint8Array =>
  new Uint8Array(createHash('shake128', { outputLength }).update(seed).digest());

export function mapFiles(seed = 'map'): ArchiveFile[] {
  const info: MapInfo = { bounds: aRegion().bounds, slopeBounds: null, reliefToZoom: 12 };
  return [
    jsonFile(entryNames.mapInfo, info),
    { name: 'relief/8/135/90.webp', bytes: noiseBytes('overview', 1500) },
    { name: 'vector/8/135/90.pbf', bytes: noiseBytes(seed, 1500) },
  ];
}

export interface EditionOutline {
  tours?: Tour[];
  region?: Region;
  notices?: Notice[];
  landmarks?: Landmark[];
  map?: boolean | ArchiveFile[];
  photoBytes?: number;
}

export const anEdition = ({
  tours = [aTour()],
  region = aRegion(),
  notices = [],
  landmarks = [],
  map = false,
  photoBytes = 1000,
}: EditionOutline = {}): Edition => ({
  region,
  notices,
  landmarks,
  // A photo changes with its credit.
  tours: tours.map((tour) => ({
    tour,
    photo: noiseBytes(`${tour.id} ${tour.photo?.credit}`, photoBytes),
  })),
  map: map === true ? mapFiles() : map || null,
});
