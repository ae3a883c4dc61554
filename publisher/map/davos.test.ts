import { steepnessClass } from '@core/map/slopeClasses';
import { sumOf } from '@core/numbers';
import { readMap } from '@testing/publisher/mapReader';
import { realDataPath, testWithRealData } from '@testing/realData';
import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { readGuidebook } from '../guidebook/readGuidebook';
import { openGround } from '../terrain/openGround';
import { buildMapEntries } from './buildMapEntries';

const referencePoints = () =>
  parse(readFileSync(realDataPath('davos-slope-reference.csv')), { columns: true, cast: true });
const shareOf = (points, holds) => points.filter(holds).length / points.length;
const classOf = (slopeDeg) => steepnessClass(slopeDeg)?.fromDeg ?? 'gentle';

let reading;
const davos = async () => (await (reading ??= readGuidebook(realDataPath('davos')))).guidebook;

testWithRealData("heights, slopes and aspects around Davos agree with GDAL's", async () => {
  const ground = await openGround((await davos()).terrain.models);
  const points = referencePoints().map((point) => ({
    ...point,
    ...ground.steepness(point.lat, point.lon),
    altitudeM: ground.altitudeM(point.lat, point.lon),
  }));
  const steep = points.filter((point) => point.slope_deg > 15);
  const turnDeg = (point) => Math.abs(((point.aspectDeg - point.aspect_deg + 540) % 360) - 180);

  expect(shareOf(points, (p) => Math.abs(p.altitudeM - p.elevation_m) <= 1)).toBeGreaterThan(0.95);
  expect(shareOf(points, (p) => Math.abs(p.slopeDeg - p.slope_deg) <= 2)).toBe(1);
  expect(shareOf(steep, (p) => turnDeg(p) <= 10)).toBe(1);
});

testWithRealData("Davos's map fits 16 MB, draws GDAL's classes and hatches all else", async () => {
  const { terrain, region, landmarks } = await davos();
  const entries = await buildMapEntries({ terrain, bounds: region.bounds, landmarks });
  expect(sumOf(entries.map(({ bytes }) => bytes.length))).toBeLessThan(16e6);

  const map = readMap(entries);
  const points = referencePoints();
  for (const point of points) point.drawn = await map.slopeAt(13, point);
  const within = (deg) => (p) => [-deg, deg].some((by) => p.drawn === classOf(p.slope_deg + by));
  expect(shareOf(points, within(0))).toBeGreaterThan(0.95);
  expect(shareOf(points, within(2))).toBeGreaterThan(0.99);

  const ground = await openGround(terrain.models);
  const outside = landmarks.filter(({ lat, lon }) => !ground.steepness(lat, lon));
  const drawnOutside = new Set();
  for (const landmark of outside) {
    for (const z of [12, 13]) drawnOutside.add(await map.slopeAt(z, landmark));
  }
  expect([...drawnOutside]).toEqual(['hatched']);
});
