import { readFileSync } from 'node:fs';
import path from 'node:path';
import { writeElevationFile } from '@testing/publisher/elevationFile';
import {
  TEST_ASCENT,
  TEST_PARKING,
  testGpx,
  writeGuidebookFolder,
} from '@testing/publisher/guidebookFolder';
import { scratchFolders } from '@testing/scratchFolders';
import { ResultCache } from '../cache/resultCache';
import { noProgress } from '../progress';
import { readGuidebook } from './readGuidebook';

const newFolder = scratchFolders();
const WITH_GAP = { 'tracks/nordkar.gpx': testGpx(TEST_ASCENT.slice(0, 9), TEST_ASCENT.slice(9)) };

/** Reads each book in turn with one cache. Counts what the last one had to work out anew. */
async function readInTurn(...books) {
  const cache = new ResultCache(newFolder());
  await cache.startSaving();
  let last;
  for (const book of books) {
    const folder = newFolder();
    await writeGuidebookFolder(folder, book);
    let made = 0;
    const resultOf = (inputs, make) => cache.resultOf(inputs, () => ++made && make());
    const reading = await readGuidebook(folder, noProgress, { resultOf });
    expect(JSON.stringify(reading)).toBe(JSON.stringify(await readGuidebook(folder)));
    last = { ...reading, made };
  }
  return last;
}

async function bookOnSlope(rise) {
  const { path: file } = await writeElevationFile(path.join(newFolder(), 'slope.tif'), {
    centre: TEST_PARKING,
    cellM: 200,
    cells: 40,
    heightM: (_east, north) => 1500 + rise * north,
  });
  return {
    settings: { elevationModels: [{ file: 'slope.tif', resolutionM: 200, bareEarth: false }] },
    files: { 'terrain/slope.tif': readFileSync(file) },
  };
}

test("an unchanged track is not read again, and its warning follows the tour's row", async () => {
  const { made, problems } = await readInTurn(
    { tours: [{}, { id: 'other' }], files: WITH_GAP },
    {
      tours: [{ id: 'other' }, { descent_de: 'Links.' }],
      parkings: [{ notes_de: 'Gratis.' }],
      files: WITH_GAP,
    },
  );
  const message = { en: expect.stringMatching(/^tracks\/nordkar.gpx: .*gap/) };
  expect(problems).toMatchObject([{ row: 3, column: 'track', tourId: 'nordkar', message }]);
  expect(made).toBe(0);
});

test.each([
  ['its file', { files: WITH_GAP }],
  ['its descent', { tours: [{ descent_track: 'nordkar.gpx' }] }],
  ['the stated ascent', { tours: [{ ascent_m: '990' }] }],
  ['its parking', { parkings: [{ lat: '47.201' }] }],
  ['the region', { settings: { bounds: { west: 11, south: 47.1, east: 11.2, north: 47.21 } } }],
])('a track is read again after a change of %s', async (_, change) => {
  expect((await readInTurn({}, change)).made).toBe(1);
});

test('an elevation model is decoded again only when it has changed', async () => {
  const [gentle, steep] = [await bookOnSlope(0.3), await bookOnSlope(0.35)];
  expect((await readInTurn(gentle, gentle)).made).toBe(0);
  expect((await readInTurn(gentle, steep)).made).toBe(2);
});

test('a forest file that has become unreadable is an error, and is left out', async () => {
  const { settings, files } = await bookOnSlope(0.3);
  const book = (forest) => ({ settings, files: { ...files, 'terrain/forest.geojson': forest } });
  const { guidebook, problems } = await readInTurn(book('{"features":[]}'), book('{"featu'));
  expect(problems).toMatchObject([{ level: 'error', file: 'terrain/forest.geojson' }]);
  expect(guidebook.terrain.cover).toEqual({});
});
