import { scratchFolders } from '@testing/scratchFolders';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readCover } from './cover';

const newFolder = scratchFolders();

async function read(text) {
  const file = path.join(newFolder(), 'roads.geojson');
  await writeFile(file, text);
  return readCover(file);
}

const collection = (geometries, { properties = null, crs } = {}) =>
  JSON.stringify({
    type: 'FeatureCollection',
    crs: crs && { type: 'name', properties: { name: crs } },
    features: geometries.map((geometry) => ({ type: 'Feature', properties, geometry })),
  });
const lineFrom = (start) => ({ type: 'LineString', coordinates: [start, start] });
const line = lineFrom([10.2, 46.9]);
const swissLine = lineFrom([2810368.23, 1198023.22, 1500]);

test('features of several parts are split, and points and empty ones are skipped', async () => {
  const features = await read(
    '\uFEFF' +
      collection([
        { type: 'MultiLineString', coordinates: [line.coordinates, line.coordinates] },
        { type: 'GeometryCollection', geometries: [line, { type: 'Point', coordinates: [1, 2] }] },
        { type: 'MultiPolygon', coordinates: [[]] },
        null,
      ]),
  );
  expect(features.map(({ geometry }) => geometry)).toEqual([line, line, line]);
});

test.each([
  { class: 'primary', brunnel: 'tunnel' },
  { highway: 'primary', tunnel: 'yes' },
  { fclass: 'Primary', tunnel: 'T' },
])('%j is a main road in a tunnel', async (properties) => {
  const [feature] = await read(collection([line], { properties }));
  expect(feature.properties).toEqual({ class: 'primary', name: '', tunnel: true });
});

test('a file saved in a national grid is converted', async () => {
  const [{ geometry }] = await read(collection([swissLine], { crs: 'urn:ogc:def:crs:EPSG::2056' }));
  expect(geometry.coordinates[0]).toEqual([expect.closeTo(10.2, 5), expect.closeTo(46.9, 5)]);
});

test.each([
  [collection([swissLine]), 'roads.geojson has coordinates that do not fit'],
  [collection([swissLine], { crs: 'EPSG:27700' }), 'roads.geojson uses the unknown coordinate'],
  [collection([lineFrom(['10,2', '46,9'])]), 'roads.geojson cannot be read as GeoJSON'],
  [collection([line]).slice(0, -9), 'roads.geojson cannot be read as GeoJSON'],
])('a file that cannot be used is refused by name (%#)', async (text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});
