import { accessStatus, fixFrom } from './phoneLocator';

const location = (coords = {}) => ({
  timestamp: 1000,
  coords: {
    latitude: 47,
    longitude: 11,
    accuracy: 8,
    altitude: 2048,
    altitudeAccuracy: 5,
    ...coords,
  },
});

test('iOS measures height above the sea, and Android above the ellipsoid', () => {
  expect(fixFrom(location(), 'ios').altitude).toEqual({ metres: 2048, above: 'sea' });
  expect(fixFrom(location(), 'android').altitude).toEqual({ metres: 2048, above: 'ellipsoid' });
});

test.each([0, -1, null])('an accuracy of %p means unknown, not perfect', (unknown) => {
  const fix = fixFrom(location({ accuracy: unknown, altitudeAccuracy: unknown }), 'android');
  expect(fix).toEqual({ lat: 47, lon: 11, takenAt: 1000, accuracyM: null, altitude: null });
});

test.each([
  [{ status: 'undetermined', granted: false }, 'unasked'],
  [{ status: 'denied', granted: false }, 'denied'],
  [{ status: 'granted', granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ status: 'granted', granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ status: 'granted', granted: true, android: { accuracy: 'fine' } }, 'precise'],
])('the permission %j is %s', (answer, status) => {
  expect(accessStatus(answer)).toBe(status);
});
