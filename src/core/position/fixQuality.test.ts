import { isAccurate, isFresh } from './fixQuality';
import { seaLevelAltitudeM } from './seaLevel';
import { locationShortfall } from './shortfall';

const fix = { lat: 47, lon: 11, takenAt: 1_000_000, accuracyM: 8, altitude: null };

test.each([
  [0, true],
  [30_000, true],
  [30_001, false],
  [-5_000, true],
  [-3_600_000, false],
])('a fix that is %i ms old is fresh: %s', (ageMs, fresh) => {
  expect(isFresh(fix, fix.takenAt + ageMs)).toBe(fresh);
});

test.each([
  [100, true],
  [100.1, false],
  [null, false],
])('an accuracy of %s m is accurate: %s', (accuracyM, accurate) => {
  expect(isAccurate({ ...fix, accuracyM })).toBe(accurate);
});

describe('altitude above the sea', () => {
  const at = (metres, above) => ({ ...fix, altitude: { metres, above } });

  test("corrects Android's ellipsoid height once", () => {
    expect(seaLevelAltitudeM(at(2048, 'ellipsoid'), 48)).toBe(2000);
  });

  test('leaves a sea-level height unchanged', () => {
    expect(seaLevelAltitudeM(at(2000, 'sea'), 48)).toBe(2000);
    expect(seaLevelAltitudeM(at(2000, 'sea'), null)).toBe(2000);
  });

  test('is unknown, never 0, without a height or without the correction for it', () => {
    expect(seaLevelAltitudeM(fix, 48)).toBeNull();
    expect(seaLevelAltitudeM(at(2048, 'ellipsoid'), null)).toBeNull();
  });
});

test.each([
  ['precise', true, true, null],
  ['unasked', true, true, { kind: 'unasked', remedy: 'ask' }],
  ['denied', true, true, { kind: 'denied', remedy: 'settings' }],
  ['denied', false, true, { kind: 'denied', remedy: 'settings' }],
  ['approximate', true, true, { kind: 'approximate', remedy: 'settings' }],
  ['precise', true, false, { kind: 'servicesOff', remedy: 'settings' }],
])(
  'what is missing with %s access (may ask: %s, switched on: %s)',
  (status, canAsk, servicesOn, expected) => {
    expect(locationShortfall({ status, canAsk, servicesOn })).toEqual(expected);
  },
);
