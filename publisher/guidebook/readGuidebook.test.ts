import { symlinkSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { regionSchema } from '@core/content/region';
import { TEST_ASCENT, testGpx, testPhoto } from '@testing/publisher/guidebookFolder';
import { guidebookReader, like } from '@testing/publisher/guidebookReader';
import { scratchFolders } from '@testing/scratchFolders';

const read = guidebookReader();
const newFolder = scratchFolders();
const GPX = testGpx(TEST_ASCENT);

test('reports all errors at once, each in its place, and keeps the sound tours', async () => {
  const { tours, problems } = await read({
    settings: { sample: false },
    parkings: [{}, { id: 'alm', lat: '11.1', lon: '47.2' }],
    tours: [
      { id: 'a' },
      { id: 'A' },
      { id: 'b', parking_id: 'talschlus', track: 'lost.gpx', teaser_de: '' },
      { id: 'c', parking_id: 'alm', photo: 'c.jpg' },
    ],
  });
  expect(problems).toEqual(
    like(
      /^Error: guidebook.json, column publisher: A real edition needs an imprint/,
      /^Error: parkings.csv, row 3, column lat: .*Latitude and longitude are swapped/,
      /^Error: tours.csv, row 3, column id: Duplicate id: "a" is already used in row 2/,
      /^Error: tours.csv, row 4, column parking_id: Unknown parking: "talschlus".*"talschluss"/,
      /^Error: tours.csv, row 4, column track: The file tracks\/lost.gpx is missing/,
      /^Error: tours.csv, row 4, column teaser_de: This cell must be filled in/,
      /^Error: tours.csv, row 5, column photo: The file photos\/c.jpg is missing/,
    ),
  );
  expect(tours.map(({ id }) => id)).toEqual(['a']);
});

test.each([
  [{ parking_id: 'far' }, /column parking_id: The ascent starts 1112 m from/],
  [{ summit_altitude_m: '2900' }, /column summit_altitude_m: .*400 m below the summit/],
  [{ summit_altitude_m: '2050' }, /column summit_altitude_m: .*450 m above the summit/],
  [{ ascent_m: '1400' }, /column ascent_m: .*the line climbs about 1000 m/],
  [{ duration_h: '1:30' }, /column duration_h: 1:30 h is very fast/],
  [{ duration_h: '9' }, /column duration_h: 9:00 h is very slow/],
  [{ duration_h: '3,3' }, /column duration_h: .*If 3:30 is meant/],
  [{ descent_track: 'half.gpx' }, /column descent_track: The descent starts 1500 m from/],
  [{ photo: 'a.jpg' }, /column photo_credit: The photo has no credit/],
])('warns of %j and keeps the tour', async (cells, doubt) => {
  const { tours, problems } = await read({
    tours: [cells],
    parkings: [{}, { id: 'far', lat: '47.19' }],
    files: {
      'tracks/half.gpx': testGpx(TEST_ASCENT.slice(0, 11)),
      'photos/a.jpg': await testPhoto(),
    },
  });
  expect(problems).toEqual(like(`^Warning: tours.csv, row 2, ${doubt.source}`));
  expect(tours).toHaveLength(1);
});

describe('a file name in a table', () => {
  const files = { [`tracks/süd/Göll.GPX`.normalize('NFD')]: GPX, 'beside.gpx': GPX };

  test.each(['süd/Göll.GPX', 'Süd\\göll.gpx', './tracks/süd/Göll.gpx'])(
    '%s is found',
    async (track) => {
      expect((await read({ tours: [{ track }], files })).problems).toEqual([]);
    },
  );

  test.each(['../beside.gpx', 'süd\\..\\..\\beside.gpx', '/beside.gpx', 'C:\\Touren\\a.gpx'])(
    '%s does not leave its folder',
    async (track) => {
      const { problems } = await read({ tours: [{ track }], files });
      expect(problems).toEqual(like(/^Error.*is not inside the folder tracks/));
    },
  );

  test('does not leave the guidebook through a link', async () => {
    const elsewhere = newFolder();
    writeFileSync(path.join(elsewhere, 'private.gpx'), GPX);
    const { problems } = await read({ tours: [{ track: 'link/private.gpx' }] }, (folder) =>
      symlinkSync(elsewhere, path.join(folder, 'tracks', 'link'), 'junction'),
    );
    expect(problems).toEqual(like(/^Error.*leads out of the guidebook folder/));
  });

  test('without its extension brings a suggestion', async () => {
    const { problems } = await read({ tours: [{ track: 'nordkar' }] });
    expect(problems).toEqual(like(/is missing. Did you mean "nordkar.gpx"/));
  });

  test('is refused when the file is beyond the limit', async () => {
    const { problems } = await read({}, (folder) =>
      truncateSync(path.join(folder, 'tracks', 'nordkar.gpx'), 51e6),
    );
    expect(problems).toEqual(like(/larger than the limit of 50 MB/));
  });
});

describe('guidebook.json', () => {
  const readJson = (text) => read({ files: { 'guidebook.json': text } });

  test('may have a BOM, comments and trailing commas', async () => {
    const clean = await read();
    const json = JSON.stringify(regionSchema.parse(clean.region), null, 2);
    expect(await readJson(`\ufeff// Winter\r\n${json.replace(/\n}$/, ',}')}`)).toEqual(clean);
  });

  test.each([
    [null, /The file guidebook.json is missing/],
    ['{\n"language": "de"\n"sample": true}', /row 3: This is not valid JSON/],
    ['{\n„language“: "de"}', /row 2: This is not valid JSON/],
    ['{"sample": true,\n"sample": false}', /row 1, column sample: "sample" appears twice/],
    ['[]', /Expected: entries between/],
  ])('%j is explained', async (text, problem) => {
    const { region, problems } = await readJson(text);
    expect(problems[0]).toMatch(problem);
    expect(region).toBeUndefined();
  });

  test.each([
    [{ timeZone: 'Wien' }, /^Error.*row \d+, column timeZone: "Wien".*"Europe\/Vienna"/],
    [{ bulletinUrl: { de: 'lawinen.report' } }, /^Error.*bulletinUrl.de: .*https:/],
    [{ geoidOffsetM: undefined }, /^Error.*geoidOffsetM: The entry is missing/],
    [{ name: { en: 'Valley' } }, /^Error.*name is missing in the book's language/],
    [{ centre: { lat: 11.1, lon: 47.2, altitudeM: 900 } }, /^Error.*centre: .*swapped/],
    [{ bounds: { west: 12, south: 47, east: 11, north: 48 } }, /^Error.*less than "east"/],
    [{ bounds: { west: 9, south: 46, east: 12, north: 48 } }, /^Error.*limit of 300 km/],
    [{ elevationModel: [] }, /^Error.*Did you mean "elevationModels"/],
    [{ isbn: '978' }, /^Warning.*"isbn" is unknown/],
    [
      { elevationModels: [{ file: 'dgm.tif', resolutionM: 5, bareEarth: true }] },
      /^Error.*terrain\/dgm.tif is missing/,
    ],
  ])('with %j is explained', async (settings, problem) => {
    expect((await read({ settings })).problems).toEqual(like(problem));
  });

  test('with endless nesting is refused', async () => {
    expect((await readJson('['.repeat(500_000))).problems).toEqual(like(/not valid JSON/));
  });

  test('with a faulty entry does not hide the problems of the tables', async () => {
    const { problems } = await read({ settings: { timeZone: '?' }, tours: [{ aspect: '?' }] });
    expect(problems).toEqual(like(/column timeZone/, /column aspect/));
  });

  test('that lists no model warns of one that lies in the terrain folder', async () => {
    const { problems } = await read({ files: { 'terrain/dgm.tif': '' } });
    expect(problems).toEqual(like(/^Warning.*terrain\/dgm.tif is not listed/));
  });
});

describe('places.geojson', () => {
  const place = (properties, coordinates = [11.1, 47.25]) => ({
    properties: { name: 'Weißkogel', kind: 'summit', ...properties },
    geometry: { type: 'Point', coordinates },
  });
  const readPlaces = (...features) =>
    read({ files: { 'terrain/places.geojson': JSON.stringify({ features }) } });

  test('gives landmarks, with no height where none is known', async () => {
    const { landmarks, problems } = await readPlaces(
      place({ ele: '2500.4' }),
      place({ name: ' Alte\nHütte ', kind: 'Hut' }),
      place({ kind: 'lake' }),
    );
    expect(landmarks).toEqual([
      { name: 'Weißkogel', kind: 'summit', lat: 47.25, lon: 11.1, altitudeM: 2500 },
      { name: 'Alte Hütte', kind: 'hut', lat: 47.25, lon: 11.1, altitudeM: null },
    ]);
    expect(problems).toEqual(like(/^Warning.*features.2: Unreadable: 1 of 3 places/));
  });

  test.each([
    [[47.25, 11.1], /^Error: terrain\/places.geojson: .*swapped/],
    [[2_780_000, 1_186_000], /^Error: terrain\/places.geojson.*WGS84/],
  ])('refuses coordinates such as %j', async (coordinates, problem) => {
    expect((await readPlaces(place({}, coordinates))).problems).toEqual(like(problem));
  });
});

test("a copied row that kept another summit's track is reported, and a variant is not", async () => {
  const copied = { track: 'nordkar.gpx' };
  const { problems } = await read({
    tours: [{}, { ...copied, id: 'variant' }, { ...copied, id: 'next', summit: 'Rotkogel' }],
  });
  expect(problems).toEqual([
    expect.stringMatching(/^Warning: tours.csv, row 4, column track: .*row 2.*Weißkogel/),
  ]);
});
