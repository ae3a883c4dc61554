import { aFix, aRegion } from '@testing/builders';
import { movedBy } from '../geo/sphere';
import { coordinateTexts } from './coordinateText';
import { byNearestLandmark } from './nearestLandmark';
import { dialLink, numbersToDial } from './numbers';

test('coordinates are spelt in decimal degrees and in degrees and minutes', () => {
  expect(coordinateTexts({ lat: 47.01268, lon: -9.83942 })).toEqual({
    lat: { side: 'N', decimal: '47.01268°', degreesAndMinutes: "47°\u00a000.761'" },
    lon: { side: 'W', decimal: '9.83942°', degreesAndMinutes: "9°\u00a050.365'" },
  });
});

test('minutes that round up carry into the degrees', () => {
  expect(coordinateTexts({ lat: 46.9999999, lon: 9 }).lat.degreesAndMinutes).toBe(
    "47°\u00a000.000'",
  );
});

describe('the position in words', () => {
  const summit = { name: 'Firnkogel', kind: 'summit', altitudeM: 2650, lat: 47, lon: 11 };
  const hut = { ...summit, name: 'Firnhütte', ...movedBy(summit, -2000, 0) };
  const described = (eastM, northM, fix) =>
    byNearestLandmark(aFix({ ...movedBy(summit, eastM, northM), ...fix }), [hut, summit]);

  test('is given from the nearest landmark towards the user', () => {
    expect(described(430, 420)).toEqual({
      landmark: summit,
      offset: { distanceM: 600, direction: 'NE' },
    });
  });

  test('claims no direction that the fix is too close or too rough for', () => {
    expect(described(20, 0).offset).toBeNull();
    expect(described(430, 420, { accuracyM: 2000 }).offset).toBeNull();
  });

  test('is left out far from every landmark', () => {
    expect(described(0, 6000)).toBeNull();
  });
});

test('112 is offered once, after the numbers of the region, and also with no region', () => {
  const emergencyNumbers = ['112', '1414'].map((number) => ({ number, label: {} }));
  const numbersOf = (region) => numbersToDial(region).map(({ number }) => number);
  expect(numbersOf(aRegion({ emergencyNumbers }))).toEqual(['1414', '112']);
  expect(numbersOf(null)).toEqual(['112']);
});

test('a number is dialled without its spaces', () => {
  expect(dialLink('+41 333 333 333')).toBe('tel:+41333333333');
});
