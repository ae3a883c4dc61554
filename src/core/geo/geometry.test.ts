import { aspectOf } from './aspect';
import { boundsOf, isInside, lineSchema } from './coordinates';
import { measured, pointAlong } from './measuredLine';
import { azimuthDeg, greatCircleM, movedBy } from './sphere';

const innsbruck = { lat: 47.2692, lon: 11.4041 };

test('a quarter of the equator is 10,008 km', () => {
  expect(greatCircleM({ lat: 0, lon: 0 }, { lat: 0, lon: 90 }) / 1000).toBeCloseTo(10_007.6, 0);
});

test('a point moved 300 m east and 400 m north lies 500 m to the north-east', () => {
  const moved = movedBy(innsbruck, 300, 400);
  expect(greatCircleM(innsbruck, moved)).toBeCloseTo(500, 1);
  expect(azimuthDeg(innsbruck, moved)).toBeCloseTo(36.87, 1);
});

test.each([
  [0, 'N'],
  [22, 'N'],
  [23, 'NE'],
  [180, 'S'],
  [338, 'N'],
  [-90, 'W'],
])('%d° faces %s', (azimuth, aspect) => {
  expect(aspectOf(azimuth)).toBe(aspect);
});

test('points along a line are interpolated and stop at its ends', () => {
  const path = measured([
    [47, 11],
    [47.01, 11],
    [47.01, 11],
    [47.04, 11],
  ]);
  expect(pointAlong(path, path.lengthM / 2).lat).toBeCloseTo(47.02, 6);
  expect(pointAlong(path, -5)).toEqual({ lat: 47, lon: 11 });
  expect(pointAlong(path, 1e6)).toEqual({ lat: 47.04, lon: 11 });
});

test('bounds hold their line and nothing beyond it', () => {
  const bounds = boundsOf([
    [47, 11.5],
    [47.5, 11],
  ]);
  expect(isInside(innsbruck, bounds)).toBe(true);
  expect(isInside({ lat: 47.6, lon: 11.2 }, bounds)).toBe(false);
});

test.each(['[[47,11]]', '[[47,11],[91,11]]', '[[47,11],["47",11]]', '[[47,11],[47]]', '{}'])(
  '%s is no line',
  (json) => {
    expect(lineSchema.safeParse(JSON.parse(json)).success).toBe(false);
  },
);
