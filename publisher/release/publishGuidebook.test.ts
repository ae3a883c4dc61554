import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { writeElevationFile } from '@testing/publisher/elevationFile';
import {
  TEST_ASCENT,
  TEST_PARKING,
  testGpx,
  testPhoto,
  writeGuidebookFolder,
} from '@testing/publisher/guidebookFolder';
import { unzippedAt } from '@testing/publisher/publishedFiles';
import { scratchFolders } from '@testing/scratchFolders';
import { publishGuidebook } from './publishGuidebook';

const newFolder = scratchFolders();

async function publish(contents, out = newFolder()) {
  const folder = newFolder();
  await writeGuidebookFolder(folder, contents);
  const steps = new Set();
  const progress = (step) => steps.add(step.en);
  const { problems, release } = await publishGuidebook(folder, { out, progress });
  return { out, problems, steps: [...steps], ...release };
}

const costly = (steps) => steps.filter((step) => /Resizing|Measuring|Drawing/.test(step));
const parsed = (bytes) => JSON.parse(Buffer.from(bytes).toString());

test('the free archive and the manifest hold no text, line or photo of a locked tour', async () => {
  const { out, manifest } = await publish({
    parkings: [
      {},
      { id: 'secret-lot', name: 'Secret lot', lat: '47.2013', notes_de: 'Secret notes' },
    ],
    tours: [
      { id: 'open', free: 'yes', photo: 'open.jpg', photo_credit: 'Archive' },
      {
        id: 'locked',
        parking_id: 'secret-lot',
        photo: 'locked.jpg',
        photo_credit: 'Secret credit',
        teaser_de: 'Teaser for all',
        ...Object.fromEntries(
          ['description', 'ascent', 'descent'].flatMap((text) => [
            [`${text}_de`, `Secret ${text}`],
            [`${text}_en`, `Secret ${text}`],
          ]),
        ),
      },
    ],
    files: {
      'photos/open.jpg': await testPhoto('skyblue'),
      'photos/locked.jpg': await testPhoto('tomato'),
      'tracks/locked.gpx': testGpx(
        TEST_ASCENT.map(([east, north, altitude]) => [-east - north / 3, north * 0.93, altitude]),
      ),
    },
  });
  const free = unzippedAt(out, manifest.freeContentUrl);
  const pro = unzippedAt(out, manifest.proContentUrl);
  const locked = parsed(pro['tours/locked.json']);
  const secrets = [
    'ecret',
    locked.sketch.route,
    Buffer.from(pro[locked.photo.entry]),
    ...locked.ascentLine.slice(1).map(([, lon]) => String(lon)),
  ];
  const everyoneSees = Buffer.concat([
    ...Object.values(free),
    Buffer.from(JSON.stringify(manifest)),
  ]);
  const payersSee = Buffer.concat(Object.values(pro));

  expect(secrets.filter((secret) => !payersSee.includes(secret))).toEqual([]);
  expect(secrets.filter((secret) => everyoneSees.includes(secret))).toEqual([]);
  expect(Object.keys(free).filter((name) => /locked|photos/.test(name))).toEqual([
    'cards/locked.json',
    'photos/open.jpg',
  ]);
  expect(parsed(free['cards/locked.json'])).toEqual({
    id: 'locked',
    name: 'Tour locked',
    summit: 'Weißkogel',
    summitAltitudeM: 2500,
    ascentM: 1000,
    durationH: 3.5,
    difficulty: 'moderate',
    grade: 'WS+',
    aspect: 'SE',
    seasonMonths: [12, 1, 2, 3, 4],
    isFree: false,
    teaser: { de: 'Teaser for all' },
    startPoint: { lat: 47.2, lon: 11.1 },
    forecastPoint: { lat: 47.23, lon: 11.09 },
    sketch: { contours: '', route: null },
    revision: locked.revision,
  });
});

test('a new text is a revision and computes nothing again; a new photo or access is none', async () => {
  const book = async ({ text = 'Rechts halten.', colour = 'skyblue', free = 'no' }) => ({
    tours: [
      { id: 'text', descent_de: text },
      { id: 'photo', photo: 'a.jpg' },
      { id: 'access', free },
    ],
    files: { 'photos/a.jpg': await testPhoto(colour) },
  });
  const { out, steps } = await publish(await book({}));
  expect(costly(steps)).toHaveLength(2);

  const reworded = await publish(await book({ text: 'Links halten.' }), out);
  expect(reworded.changes).toMatchObject({ revised: [{ id: 'text' }], touched: [] });
  expect(costly(reworded.steps)).toEqual([]);

  const { changes } = await publish(
    await book({ text: 'Links halten.', colour: 'red', free: 'yes' }),
    out,
  );
  expect(changes).toMatchObject({ revised: [], touched: [{ id: 'access' }, { id: 'photo' }] });
});

test('terrain adds a map, a drawn picture and steep ground, which are made only once', async () => {
  const model = await writeElevationFile(path.join(newFolder(), 'cone.tif'), {
    centre: TEST_PARKING,
    cells: 120,
    heightM: (east, north) => 2500 - 0.7 * Math.hypot(east, north - 300),
  });
  const book = (text) => ({
    settings: {
      bounds: { west: 11.095, south: 47.196, east: 11.105, north: 47.204 },
      elevationModels: [{ file: 'cone.tif', resolutionM: 10, bareEarth: true }],
    },
    tours: [{ id: 'cone', descent_de: text }],
    files: {
      'terrain/cone.tif': readFileSync(model.path),
      'tracks/cone.gpx': testGpx([
        [0, 0],
        [0, 150],
        [0, 300],
      ]),
    },
  });
  const { out, manifest, steps } = await publish(book('Rechts halten.'));
  expect(parsed(unzippedAt(out, manifest.proContentUrl)['tours/cone.json'])).toMatchObject({
    photo: { isDrawn: true },
    steepGround: { sections: [{ slopeDeg: 35 }] },
  });
  expect(parsed(unzippedAt(out, manifest.freeContentUrl)['cards/cone.json']).sketch).toEqual({
    contours: expect.stringContaining('z'),
    route: null,
  });
  expect(Object.keys(unzippedAt(out, manifest.mapContentUrl))).toContain('map.json');
  expect(costly(steps)).toHaveLength(3);

  const again = await publish(book('Links halten.'), out);
  expect(costly(again.steps)).toEqual([]);
  expect(again.manifest).toMatchObject({ version: 2, mapContentUrl: manifest.mapContentUrl });
});

test('an error in the guidebook writes nothing', async () => {
  const { out, problems } = await publish({ tours: [{}, { id: 'lost', parking_id: 'nowhere' }] });
  expect(problems).toContainEqual(
    expect.objectContaining({ level: 'error', column: 'parking_id' }),
  );
  expect(readdirSync(out)).toEqual([]);
});
