import { forecastFetchedAt, TEST_ZONE } from '../../../dev/weather/weatherForTests';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/calendar';
import { freezingRange, isForecastDue, outlookAt } from './outlook';
import { skyOf } from './sky';

const THURSDAY = Date.parse('2027-02-04T13:14:00Z');
const forecast = forecastFetchedAt(THURSDAY);

const after = (ms, of = forecast) => outlookAt(Date.parse(of.fetchedAt) + ms, of, TEST_ZONE);
const datesOf = ({ days }) => days.map(({ date }) => date.slice(5));
const withSnow = (snowCm) => ({
  ...forecast,
  daily: forecast.daily.map((day, at) => ({ ...day, snowCm: snowCm[at] })),
});

test.each([
  [0, false],
  [HOUR_MS, false],
  [HOUR_MS + 1, true],
  [-MINUTE_MS, false],
  [-HOUR_MS, true],
])('at an age of %i ms, a refetch is due: %s', (ageMs, isDue) => {
  expect(isForecastDue(THURSDAY, THURSDAY + ageMs)).toBe(isDue);
});

test('a temperature is current for an hour, dated for the rest of its day, and then gone', () => {
  const { tempC } = forecast.current;
  expect(after(HOUR_MS).reading).toMatchObject({ tempC, isCurrent: true });
  expect(after(2 * HOUR_MS).reading).toEqual({
    tempC,
    isCurrent: false,
    at: Date.parse('2027-02-04T13:00:00Z'),
  });
  expect(after(-HOUR_MS).reading.isCurrent).toBe(false);
  expect(after(10 * HOUR_MS).reading).toBeNull();
});

test('days leave an old forecast as they pass, until none is left', () => {
  expect(datesOf(after(0))).toEqual(['02-04', '02-05', '02-06', '02-07']);
  expect(datesOf(after(2 * DAY_MS))).toEqual(['02-06', '02-07', '02-08']);
  expect(datesOf(after(9 * DAY_MS))).toEqual([]);
});

test("the day turns at the region's midnight, and last night's forecast still has four", () => {
  const lateEvening = forecastFetchedAt(Date.parse('2027-02-05T22:40:00Z'));
  const outlook = after(30 * MINUTE_MS, lateEvening);
  expect(datesOf(outlook)).toEqual(['02-06', '02-07', '02-08', '02-09']);
  expect(outlook).toMatchObject({ reading: { isCurrent: true }, pastSnowCm: null });
});

test('an old answer that a proxy replays is not current, however recently it was fetched', () => {
  const replayed = { ...forecast, fetchedAt: new Date(THURSDAY + DAY_MS).toISOString() };
  expect(after(0, replayed)).toMatchObject({ reading: null, pastSnowCm: null });
});

describe('the snowfall of the last three days', () => {
  const snowCm = [1, 2, 4, 8, 16, 32, 64, 128];

  test('is that of the three whole days before today', () => {
    expect(after(0, withSnow(snowCm)).pastSnowCm).toBe(7);
    expect(after(0, withSnow([0, 0, 0, 8])).pastSnowCm).toBe(0);
  });

  test('is unknown where one of them is', () => {
    expect(after(0, withSnow([1, null, 4, 8])).pastSnowCm).toBeNull();
  });

  test('never counts snow that was only forecast', () => {
    expect(after(DAY_MS, withSnow(snowCm)).pastSnowCm).toBeNull();
  });
});

test('a freezing level at or below sea level is a value, and a missing hour leaves the range unknown', () => {
  expect(freezingRange({ freezingLevelsM: [0, -120, 300] })).toEqual({
    lowestM: -120,
    highestM: 300,
  });
  expect(freezingRange({ freezingLevelsM: [900, null, 1000] })).toBeNull();
});

test('an unknown or missing sky is not a clear one', () => {
  expect([0, 75, 97, 42, null].map(skyOf)).toEqual(['clear', 'heavySnow', 'thunder', null, null]);
});
