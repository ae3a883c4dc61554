import { MINUTE_MS } from '../time/calendar';
import { sunTimesOn } from './sunTimes';

test.each([
  ['2026-12-21', '07:58+01:00', '16:26+01:00'],
  ['2027-03-28', '07:02+02:00', '19:37+02:00'],
])('on %s the sun is up in Innsbruck from %s to %s', (day, rises, sets) => {
  const { sunrise, sunset } = sunTimesOn(day, { lat: 47.27, lon: 11.39 });
  expect(Math.abs(sunrise - Date.parse(`${day}T${rises}`))).toBeLessThan(3 * MINUTE_MS);
  expect(Math.abs(sunset - Date.parse(`${day}T${sets}`))).toBeLessThan(3 * MINUTE_MS);
});

test('the polar night has no times', () => {
  expect(sunTimesOn('2026-12-21', { lat: 69.6, lon: 20.2 })).toEqual({
    sunrise: null,
    sunset: null,
  });
});
