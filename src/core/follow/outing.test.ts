import { HOUR_MS } from '../time/calendar';
import { daylightAt } from './daylight';
import { isUnderWay, mayLockWithinADay, newOuting, outingToSave } from './outing';

const now = Date.parse('2027-02-06T08:00:00Z');
const outing = newOuting('firnkogel', now);

test('a tour that nobody ended is over after a day', () => {
  expect(isUnderWay(outing, now + 23 * HOUR_MS)).toBe(true);
  expect(isUnderWay(outing, now + 25 * HOUR_MS)).toBe(false);
});

test.each([
  [23, true],
  [25, false],
])('Pro that holds for %d more hours: warning %p', (hours, warns) => {
  expect(mayLockWithinADay({ isPro: true, holdsUntil: now + hours * HOUR_MS }, now)).toBe(warns);
});

test('the place is saved after a turn, a stretch or a while, and not at every fix', () => {
  const after = (leg, alongM, seconds) =>
    outingToSave(outing, { place: { leg, alongM }, seenAt: now + seconds * 1000 });
  expect(after('ascent', 20, 30)).toBeNull();
  expect(after('ascent', 60, 30)).toMatchObject({ alongM: 60 });
  expect(after('retreat', 20, 30)).toMatchObject({ leg: 'retreat' });
  expect(after('ascent', 20, 600)).toMatchObject({ at: now + 600_000 });
});

test.each([
  ['06:00', 'beforeSunrise'],
  ['12:00', 'day'],
  ['16:45', 'afterSunset'],
])('at %s on the shortest day in Innsbruck it is %s', (time, phase) => {
  const moment = Date.parse(`2026-12-21T${time}:00+01:00`);
  expect(daylightAt(moment, { lat: 47.27, lon: 11.39 }, 'Europe/Vienna').phase).toBe(phase);
});
