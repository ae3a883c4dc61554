import { Raster } from '../land/raster';
import { gapM, subdivided } from '../plane';
import { laySkinTrack } from './skinTrack';

const way = subdivided(
  [
    { x: 1000, y: 1000 },
    { x: 1800, y: 1000 },
  ],
  20,
);
const slope = (gradient) => new Raster(320).fill((x) => x * gradient);

test('goes straight up a gentle slope', () => {
  const { trail, kickTurns } = laySkinTrack(way, slope(0.2));
  expect(kickTurns).toEqual([]);
  expect(trail.filter(({ y }) => y !== 1000)).toEqual([]);
});

test('climbs a steep slope in switchbacks, at a gradient that skins can hold', () => {
  const heights = slope(0.65);
  const { trail, kickTurns } = laySkinTrack(way, heights);
  const gradients = trail
    .slice(1, -8)
    .map((spot, at) => (heights.on(spot) - heights.on(trail[at])) / gapM(spot, trail[at]));
  expect(Math.max(...gradients)).toBeLessThan(0.31);
  expect(kickTurns.length).toBeGreaterThan(8);
  expect(Math.max(...trail.map(({ y }) => Math.abs(y - 1000)))).toBeLessThan(60);
  expect(trail.at(-1)).toEqual(way.at(-1));
});
