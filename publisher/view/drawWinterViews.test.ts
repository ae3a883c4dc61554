import { movedBy } from '@core/geo/sphere';
import { sumOf } from '@core/numbers';
import { writeElevationFile } from '@testing/publisher/elevationFile';
import { realDataPath, testWithRealData } from '@testing/realData';
import { scratchFolders } from '@testing/scratchFolders';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { readGuidebook } from '../guidebook/readGuidebook';
import { noProgress } from '../progress';
import { drawWinterViews } from './drawWinterViews';

const newFolder = scratchFolders();
const centre = { lat: 47, lon: 11 };
const vertex = (eastM, northM) => Object.values(movedBy(centre, eastM, northM));
const tourFrom = (eastM, northM) => ({
  ascentLine: [vertex(eastM, northM), vertex(0, 0)],
  descentLine: [vertex(0, 0), vertex(eastM, northM)],
});
const [fromSouth, fromTheEdge, aFewSteps] = [tourFrom(0, -2000), tourFrom(2980, 0), tourFrom(3, 0)];

let terrain;
let pictures;
const reported = [];

beforeAll(async () => {
  const model = await writeElevationFile(path.join(newFolder(), 'cone.tif'), {
    centre,
    cellM: 40,
    cells: 150,
    heightM: (eastM, northM) => 3000 - 0.45 * Math.hypot(eastM, northM),
  });
  terrain = { models: [model], cover: {} };
  pictures = await drawWinterViews(terrain, [fromTheEdge, aFewSteps, fromSouth], (_, done, total) =>
    reported.push([done, total]),
  );
});

async function darkShare({ bytes }) {
  const greys = await sharp(bytes).resize(108).greyscale().raw().toBuffer();
  return greys.filter((grey) => grey < 135).length / greys.length;
}

test('gives each tour a picture, even a tiny one and one from the edge of the model', async () => {
  expect(pictures).toHaveLength(3);
  for (const picture of pictures) {
    expect(await sharp(picture.bytes).metadata()).toMatchObject({
      format: picture.extension,
      width: 1080,
      height: 810,
    });
    expect(await darkShare(picture)).toBeLessThan(0.15);
  }
  expect(reported.at(-1)).toEqual([3, 3]);
});

test('draws the same bytes again, whichever tours are drawn with it', async () => {
  const [alone] = await drawWinterViews(terrain, [fromSouth], noProgress);
  expect(Buffer.compare(alone.bytes, pictures[2].bytes)).toBe(0);
  expect(Buffer.compare(alone.bytes, pictures[0].bytes)).not.toBe(0);
});

test('draws the forest of the terrain folder', async () => {
  const corners = [
    [-1500, -2500],
    [1500, -2500],
    [1500, -1000],
    [-1500, -1000],
    [-1500, -2500],
  ];
  const geometry = { type: 'Polygon', coordinates: [corners.map((at) => vertex(...at).reverse())] };
  const forest = path.join(newFolder(), 'forest.geojson');
  await writeFile(forest, JSON.stringify({ features: [{ geometry }] }));
  const [wooded] = await drawWinterViews(
    { ...terrain, cover: { forest } },
    [fromSouth],
    noProgress,
  );
  expect(await darkShare(wooded)).toBeGreaterThan((await darkShare(pictures[2])) + 0.2);
});

testWithRealData('pictures of real tours are detailed, and light enough to download', async () => {
  const { guidebook } = await readGuidebook(realDataPath('davos'));
  const tours = guidebook.tours.filter((_, at) => at % 13 === 0);
  const sizes = (await drawWinterViews(guidebook.terrain, tours, noProgress)).map(
    ({ bytes }) => bytes.length,
  );
  expect(Math.min(...sizes)).toBeGreaterThan(15_000);
  expect(sumOf(sizes) / sizes.length).toBeLessThan(70_000);
});
