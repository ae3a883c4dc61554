import { DIFFICULTIES } from '@core/content/tour';
import { ASPECTS } from '@core/geo/aspect';
import { retracesAscent } from '@core/geo/retrace';
import { scratchFolders } from '@testing/scratchFolders';
import { readGuidebook } from '../../publisher/guidebook/readGuidebook';
import { noProgress } from '../../publisher/progress';
import { openGround } from '../../publisher/terrain/openGround';
import { HOME_PARKING } from './homeParking';
import { writeSampleEdition } from './writeSampleEdition';

const newFolder = scratchFolders();
let book;
let problems;

beforeAll(async () => {
  const folder = newFolder();
  await writeSampleEdition(folder, noProgress);
  ({ guidebook: book, problems } = await readGuidebook(folder));
});

const valuesOf = (items, key) => new Set(items.map((item) => item[key]));

test('is a guidebook without errors or warnings, marked as a sample', () => {
  expect(problems).toEqual([]);
  expect(book.region.sample).toBe(true);
  expect(Object.keys(book.terrain.cover).sort()).toEqual(['forest', 'paths', 'roads', 'water']);
  expect(valuesOf(book.landmarks, 'kind')).toEqual(
    new Set(['summit', 'pass', 'hut', 'village', 'hamlet']),
  );
});

test('lies wholly north of the Alps', () => {
  expect(book.region.bounds.south).toBeGreaterThan(48.1);
});

test('has tours of every difficulty and aspect, each under its own name', () => {
  const free = book.tours.filter(({ isFree }) => isFree);
  expect(valuesOf(book.tours, 'name').size).toBe(128);
  expect(free).toHaveLength(16);
  expect(valuesOf(free, 'difficulty')).toEqual(new Set(DIFFICULTIES));
  expect(valuesOf(book.tours, 'aspect')).toEqual(new Set(ASPECTS));
});

test('starts free and locked tours at the home car park', () => {
  const fromHome = book.tours.filter(
    ({ parking }) => parking.lat === HOME_PARKING.lat && parking.lon === HOME_PARKING.lon,
  );
  expect(valuesOf(fromHome, 'isFree')).toEqual(new Set([true, false]));
});

test('gives free and locked tours a descent of their own', () => {
  const circuits = book.tours.filter((tour) => !retracesAscent(tour));
  expect(valuesOf(circuits, 'isFree')).toEqual(new Set([true, false]));
});

test('has notices on free and locked tours on any day, and a yearly one across New Year', () => {
  const noticed = book.notices
    .filter(({ from, to }) => !from && !to)
    .flatMap(({ tourIds }) => tourIds);
  const tours = book.tours.filter(({ id }) => noticed.includes(id));
  expect(valuesOf(tours, 'isFree')).toEqual(new Set([true, false]));
  expect(book.notices.some(({ yearly, from, to }) => yearly && from.slice(5) > to.slice(5))).toBe(
    true,
  );
});

test('ends each line at its stated height, on ground whose steepness is known', async () => {
  const ground = await openGround(book.terrain.models);
  for (const { ascentLine, descentLine, summitAltitudeM } of book.tours) {
    expect(Math.abs(ground.altitudeM(...ascentLine.at(-1)) - summitAltitudeM)).toBeLessThan(1);
    expect([...ascentLine, ...descentLine].filter((at) => !ground.steepness(...at))).toEqual([]);
  }
});

test('says the same numbers in both languages, and never calls anything safe', () => {
  const numbersIn = (text) => (text.match(/\d+/g) ?? []).sort();
  for (const { teaser, description, ascentText, descentText } of book.tours) {
    for (const { de, en } of [teaser, description, ascentText, descentText]) {
      expect(numbersIn(en)).toEqual(numbersIn(de));
      expect(de + en).not.toMatch(/undefined|NaN|null|\[object|[Ss]afe|[Ss]icher/);
    }
  }
});
