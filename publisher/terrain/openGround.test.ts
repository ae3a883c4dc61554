import { movedBy, RADIANS } from '@core/geo/sphere';
import { writeElevationFile } from '@testing/publisher/elevationFile';
import { realDataPath, testWithRealData } from '@testing/realData';
import { scratchFolders } from '@testing/scratchFolders';
import { truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { GuideError } from '../problem';
import { openGround, openModels } from './openGround';

const newFolder = scratchFolders();
const centre = { lat: 46.9, lon: 10.2 };
const model = (ground) =>
  writeElevationFile(path.join(newFolder(), 'model.tif'), { centre, ...ground });
const at = (eastM, northM) => Object.values(movedBy(centre, eastM, northM));
const plane = (slopeDeg, aspectDeg) => (eastM, northM) =>
  2000 -
  Math.tan(slopeDeg * RADIANS) *
    (eastM * Math.sin(aspectDeg * RADIANS) + northM * Math.cos(aspectDeg * RADIANS));

test.each([4326, 2056, 21781, 32632, 25833, 31287, 31254])(
  'a plane in EPSG:%d has its height, its slope and its aspect from true north',
  async (epsgCode) => {
    const heightM = plane(37, 110);
    const ground = await openGround([await model({ heightM, epsgCode, cells: 20 })]);
    expect(ground.altitudeM(...at(33, -21))).toBeCloseTo(heightM(33, -21), 1);
    expect(ground.steepness(...at(33, -21))).toEqual({
      slopeDeg: expect.closeTo(37, 1),
      aspectDeg: expect.closeTo(110, 1),
    });
  },
);

test('a cone is equally steep all round and faces away from its top', async () => {
  const heightM = (eastM, northM) => 3000 - Math.tan(42 * RADIANS) * Math.hypot(eastM, northM);
  const ground = await openGround([await model({ heightM })]);
  for (let azimuth = 10; azimuth < 360; azimuth += 20) {
    const point = at(200 * Math.sin(azimuth * RADIANS), 200 * Math.cos(azimuth * RADIANS));
    expect(ground.steepness(...point)).toEqual({
      slopeDeg: expect.closeTo(42, 0),
      aspectDeg: expect.closeTo(azimuth, 0),
    });
  }
});

test('outside every model nothing is known', async () => {
  const ground = await openGround([await model({ heightM: plane(30, 0) })]);
  expect(ground.altitudeM(...at(298, 0))).not.toBeNull();
  expect(ground.altitudeM(...at(302, 0))).toBeNull();
  expect(ground.steepness(...at(302, 0))).toBeNull();
});

test.each([
  ['a declared mark', 0, { GDAL_NODATA: '0\0' }],
  ['an undeclared mark', -9999, {}],
  ['NaN', NaN, {}],
])('a gap filled with %s has no height, and no cliff around it', async (_, mark, tags) => {
  const heightM = (eastM, northM) => (Math.hypot(eastM, northM) < 20 ? mark : 2000);
  const ground = await openGround([await model({ heightM, tags })]);
  const points = Array.from({ length: 60 }, (__, eastM) => at(eastM, 0));
  const heights = points.map((point) => ground.altitudeM(...point)?.toFixed(1));
  const slopes = points.map((point) => ground.steepness(...point)?.slopeDeg);
  expect([...new Set(heights)]).toEqual([undefined, '2000.0']);
  expect([...new Set(slopes)]).toEqual([undefined, 0]);
});

test.each([
  ['coarse cells that are stated as fine', 12, { resolutionM: 5 }],
  ['fine cells made from a coarse model', 5, { resolutionM: 30 }],
  ['a model with trees and roofs', 5, { bareEarth: false }],
])('no slope comes from %s', async (_, cellM, stated) => {
  const file = await model({ heightM: plane(35, 90), cellM });
  const ground = await openGround([{ ...file, ...stated }]);
  expect(ground.altitudeM(...at(0, 0))).toBeCloseTo(2000, 1);
  expect(ground.steepness(...at(0, 0))).toBeNull();
});

test('a fine model wins wherever it is listed, and meets the coarse one without a step', async () => {
  const ground = await openGround([
    await model({ heightM: () => 1960, cellM: 30 }),
    await model({ heightM: () => 2000, cells: 80 }),
  ]);
  const heights = Array.from({ length: 500 }, (_, eastM) => ground.altitudeM(...at(eastM, 0)));
  const steps = heights.slice(1).map((height, before) => Math.abs(height - heights[before]));
  expect(heights[100]).toBeCloseTo(2000);
  expect(heights[410]).toBeCloseTo(1960);
  expect(Math.max(...steps)).toBeLessThan(0.4);
  expect(ground.steepness(...at(290, 0)).slopeDeg).toBe(0);
});

test('a 1 m model gives the slope of the hillside, not of its boulders', async () => {
  const heightM = (eastM, northM) => plane(20, 180)(eastM, northM) + (Math.floor(eastM + 100) % 5);
  const ground = await openGround([await model({ heightM, cellM: 1 })]);
  expect(ground.steepness(...at(1.5, 0)).slopeDeg).toBeCloseTo(20, 1);
  expect(ground.altitudeM(...at(0, 10))).toBeCloseTo(plane(20, 180)(0, 10) + 2, 1);
});

test('a file that ties its coordinates to cell centres lies half a cell further north-west', async () => {
  const heightM = plane(40, 135);
  const ground = await openGround([await model({ heightM, tags: { GTRasterTypeGeoKey: 2 } })]);
  expect(ground.altitudeM(...at(-5, 5))).toBeCloseTo(2000, 1);
});

test('a file is decoded once, and again after it has changed', async () => {
  const file = await model({ heightM: () => 1000 });
  const [first] = await openModels([file]);
  expect((await openModels([file]))[0].raster).toBe(first.raster);
  await writeElevationFile(file.path, { centre, heightM: () => 1500, cells: 30 });
  expect((await openGround([file])).altitudeM(...at(0, 0))).toBeCloseTo(1500);
});

test.each([
  ['an unknown grid', { ProjectedCSTypeGeoKey: 27700 }, null, 'unknown coordinate grid EPSG:27700'],
  ['a grid without a code', { ProjectedCSTypeGeoKey: 32767 }, null, 'names no coordinate grid'],
  ['metres labelled as degrees', { ModelTiepoint: [0, 0, 0, 6e5, 5e6, 0] }, null, 'do not fit'],
  ['a web page', {}, (file) => writeFile(file, '<html>'), 'cannot be read as a GeoTIFF'],
  ['half a file', {}, (file) => truncate(file, 8000), 'cannot be read as a GeoTIFF'],
])('%s is refused by name, in both languages', async (_, tags, damage, cause) => {
  const file = await model({ heightM: () => 2000, tags });
  await damage?.(file.path);
  const error = await openGround([file]).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(GuideError);
  expect(error.words.en).toContain(cause);
  expect(error.words.de).toMatch(/^model\.tif /);
});

testWithRealData.each([
  ['avaAlr.tif', 47.30703902, 11.43021434, 1337.51],
  ['avaAlr.tif', 47.31369683, 11.4246805, 1893.21],
  ['avaAlr.tif', 47.27983503, 11.4181016, null],
  ['avaMal.tif', 47.02731556, 10.28128952, 2057.57],
  ['avaMal.tif', 47.0135104, 10.27023435, null],
  ['dem_SRTM1_proj.tif', 46.81970111, 9.90029185, 2367],
  ['dem_SRTM1_proj.tif', 46.73916662, 9.84004543, 1776],
])("%s has GDAL's height at %d, %d", async (name, lat, lon, heightM) => {
  const file = { path: realDataPath('elevation', name), resolutionM: 5, bareEarth: true };
  const ground = await openGround([file]);
  expect(ground.altitudeM(lat, lon)).toEqual(heightM && expect.closeTo(heightM, 1));
  expect(ground.steepness(lat, lon) !== null).toBe(heightM !== null && name.startsWith('ava'));
});
