import { entryNameSchema } from '@core/content/archive';
import { lonLat } from '@core/geo/coordinates';
import { greatCircleM, movedBy, RADIANS } from '@core/geo/sphere';
import { fromMercator } from '@core/geo/mercator';
import { clamped } from '@core/numbers';
import { writeElevationFile } from '@testing/publisher/elevationFile';
import { readMap } from '@testing/publisher/mapReader';
import { scratchFolders } from '@testing/scratchFolders';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildMapEntries } from './buildMapEntries';

const folder = scratchFolders()();

/** On the seam between two tiles. */
const centre = fromMercator({ x: 2165 / 4096, y: 1442.25 / 4096 });
const at = (eastM, northM) => movedBy(centre, eastM, northM);
const [southWest, northEast] = [at(-900, -900), at(900, 900)];
const bounds = {
  west: southWest.lon,
  south: southWest.lat,
  east: northEast.lon,
  north: northEast.lat,
};

/** A peak whose flanks ease by one class every 100 m from the top. */
const RINGS_DEG = [47, 42, 37, 32, 27];
const heightAtRadius = (radiusM) =>
  RINGS_DEG.reduce(
    (heightM, deg, ring) =>
      heightM - Math.tan(deg * RADIANS) * clamped(radiusM - ring * 100, 0, 100),
    2510,
  );
const heightM = (eastM, northM) => heightAtRadius(Math.hypot(eastM, northM));

const landmarks = [
  { ...at(5, 0), kind: 'summit', name: 'S\u030Ckrlatica', altitudeM: 2510 },
  { ...at(200, 0), kind: 'summit', name: 'Vorgipfel', altitudeM: null },
  { ...at(500, 500), kind: 'parking', name: 'Talschluss', altitudeM: null },
];

let source, entries, map;

beforeAll(async () => {
  const roads = path.join(folder, 'roads.geojson');
  const coordinates = [at(-900, -900), at(300, 900)].map(lonLat);
  const road = { properties: { class: 'primary' }, geometry: { type: 'LineString', coordinates } };
  await writeFile(roads, JSON.stringify({ features: [road] }));
  const models = [
    await writeElevationFile(path.join(folder, 'fine.tif'), { centre, heightM, cells: 110 }),
    await writeElevationFile(path.join(folder, 'coarse.tif'), { centre, heightM, cellM: 30 }),
  ];
  source = { terrain: { models, cover: { roads } }, bounds, landmarks };
  entries = await buildMapEntries(source);
  map = readMap(entries);
});

test.each([12, 13])(
  'slope tiles of zoom %d show each class, and the hatch beyond the fine model',
  async (z) => {
    for (const [east, north] of [
      [1, 0],
      [-1, 0],
      [0.01, 1],
      [-0.01, -1],
    ]) {
      const drawn = [];
      for (const radiusM of [50, 150, 250, 350, 450, 570, 5000]) {
        drawn.push(await map.slopeAt(z, at(east * radiusM, north * radiusM)));
      }
      expect(drawn).toEqual([45, 40, 35, 30, 'gentle', 'hatched', 'hatched']);
    }
  },
);

test('the relief is lit from the north-west', async () => {
  const level = await map.redAt('relief', 13, at(700, 700));
  expect(await map.redAt('relief', 13, at(-180, 180))).toBeGreaterThan(level + 10);
  expect(await map.redAt('relief', 13, at(180, -180))).toBeLessThan(level - 50);
});

test.each([-1, 1])(
  'contours lie at their heights, every 20 m, on side %d of a tile seam',
  (side) => {
    const contours = map.featuresAt('contours', 12, at(side, 0));
    const altitudes = (kind) =>
      contours.flatMap(({ properties }) => (properties.kind === kind ? properties.altitude : []));
    expect(altitudes('index')).toEqual(['2200', '2300', '2400']);
    expect(altitudes('plain')).toHaveLength(15);

    const errorsM = contours.flatMap(({ geometry: { type, coordinates }, properties }) =>
      (type === 'LineString' ? coordinates : coordinates.flat()).map(([lon, lat]) =>
        Math.abs(heightAtRadius(greatCircleM(centre, { lat, lon })) - properties.altitude),
      ),
    );
    expect(Math.max(...errorsM)).toBeLessThan(2.5);
  },
);

test('a main summit is named from afar, its shoulder only close up, and a car park never', () => {
  const names = (z) => map.featuresAt('names', z, at(5, 0)).map(({ properties }) => properties);
  expect(names(8)).toMatchObject([{ name: 'Škrlatica', altitude: '2510' }]);
  expect(names(12)).toMatchObject([{ name: 'Škrlatica' }, { name: 'Vorgipfel' }]);
  expect(names(12)[1]).not.toHaveProperty('altitude');
});

test('a line marks the one side on which the roads file stops short of the region', () => {
  expect(map.featuresAt('roads', 12, at(5, 0))).toMatchObject([{ properties: { kind: 'main' } }]);
  const limits = map.featuresAt('coverLimit', 12, at(5, 0));
  expect(limits).toHaveLength(1);
  for (const [lon] of limits[0].geometry.coordinates) expect(lon).toBeCloseTo(at(300, 0).lon, 4);
});

test('entries have valid names, in order, and the same bytes each time', async () => {
  const names = entries.map(({ name }) => entryNameSchema.parse(name));
  expect(names).toEqual([...names].sort());
  expect(names).toContain('glyphs/regular-256-511.pbf');
  const joined = (files) => Buffer.concat(files.map(({ bytes }) => bytes));
  expect(joined(await buildMapEntries(source)).equals(joined(entries))).toBe(true);
});

test('a coarse model alone gives relief and contours, but no slope data', async () => {
  const terrain = { models: source.terrain.models.slice(1), cover: {} };
  const coarse = readMap(await buildMapEntries({ ...source, terrain }));
  expect(coarse.info).toEqual({ bounds, slopeBounds: null, reliefToZoom: 12 });
  expect(await coarse.slopeAt(13, at(50, 0))).toBe('hatched');
  expect(coarse.featuresAt('contours', 12, at(5, 0)).length).toBeGreaterThan(10);
});
