import { realDataPath, testWithRealData } from '@testing/realData';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { replyBodyAt, TEST_SPOT } from '../../../dev/weather/weatherForTests';
import { dayPlus } from '../time/calendar';
import { weatherCacheSchema } from './forecast';
import { readOpenMeteoReply } from './openMeteoReply';
import { freezingRange } from './outlook';
import { spotAt } from './spot';

const NOW = Date.parse('2027-02-06T08:10:00Z');
const SEEDED = { seed: 2027, numRuns: 200 };

const read = (body) => readOpenMeteoReply(JSON.stringify(body), [TEST_SPOT], NOW)[0];

test('a forecast is keyed by the place asked for, not by the grid cell that answers', () => {
  expect(read({ ...replyBodyAt(NOW), latitude: 47.1, longitude: 10.9 })).toMatchObject({
    key: '47.03,11.01',
    altitudeM: 2650,
    fetchedAt: '2027-02-06T08:10:00.000Z',
    current: { at: '2027-02-06T08:00:00.000Z' },
  });
});

const sound = JSON.stringify(replyBodyAt(NOW));
test.each([
  ['a login page', '<html>Log in</html>'],
  ['a late failure of the stream', `${sound}Unexpected error`],
  ['an error', '{"error":true,"reason":"Overloaded"}'],
  ['too few places', '[]'],
  ['too many places', `[${sound},${sound}]`],
  ['nothing but nulls', '{"daily":{"time":["2027-02-06"],"snowfall_sum":[null]}}'],
  ['a shifted column', '{"daily":{"time":["2027-02-06","2027-02-07"],"snowfall_sum":[4]}}'],
  ['a day that does not exist', '{"daily":{"time":["2027-02-30"],"snowfall_sum":[4]}}'],
  ['days that do not start at midnight', sound.replace('"utc_offset_seconds":3600,', '')],
])('refuses %s', (_, text) => {
  expect(() => readOpenMeteoReply(text, [TEST_SPOT], NOW)).toThrow();
});

test('what a reply lacks is null', () => {
  const { current, daily } = read({
    current: { temperature_2m: -4.1 },
    daily: { time: ['2025-02-01'], temperature_2m_min: [-9] },
  });
  expect(current.tempC).toBe(-4.1);
  expect(daily).toMatchObject([{ date: '2025-02-01', tMinC: -9, tMaxC: null, snowCm: null }]);
});

test('every value lands on its own day and hour, at any offset and in both spellings of time', () => {
  const value = fc.option(fc.integer({ min: -500, max: 5000 }));
  const day = fc.record({
    snowCm: value,
    freezingLevelsM: fc.array(value, { minLength: 24, maxLength: 24 }),
  });
  const days = fc.array(day, { minLength: 1, maxLength: 8 });
  const quarters = fc.integer({ min: -48, max: 56 });
  const property = fc.property(
    days,
    fc.nat(1500),
    quarters,
    fc.boolean(),
    (rows, start, offset, isUnix) => {
      const dated = rows.map((row, at) => ({ ...row, date: dayPlus('2026-01-01', start + at) }));
      const unix = (date, hour) => Date.parse(date) / 1000 + hour * 3600 - offset * 900;
      const iso = (date, hour) => `${date}T${String(hour).padStart(2, '0')}:00`;
      const forecast = read({
        utc_offset_seconds: offset * 900,
        daily: {
          time: dated.map(({ date }) => (isUnix ? unix(date, 0) : date)),
          snowfall_sum: rows.map(({ snowCm }) => snowCm),
        },
        hourly: {
          time: dated.flatMap((row) =>
            row.freezingLevelsM.map((_, hour) => (isUnix ? unix : iso)(row.date, hour)),
          ),
          freezing_level_height: rows.flatMap(({ freezingLevelsM }) => freezingLevelsM),
        },
      });
      expect(forecast.daily).toMatchObject(dated);
    },
  );
  fc.assert(property, SEEDED);
});

test('a reply cut at any byte is refused', () => {
  const property = fc.property(fc.nat(sound.length - 1), (length) => {
    expect(() => readOpenMeteoReply(sound.slice(0, length), [TEST_SPOT], NOW)).toThrow();
  });
  fc.assert(property, SEEDED);
});

test('a reply with any part replaced is refused, or gives a record that can be saved and read again', () => {
  const outcomes = { refused: 0, read: 0 };
  const path = fc.array(fc.nat(), { minLength: 1, maxLength: 3 });
  const property = fc.property(path, fc.jsonValue({ maxDepth: 1 }), (turns, junk) => {
    const body = JSON.parse(sound);
    let [owner, key] = [{ body }, 'body'];
    for (const turn of turns) {
      if (typeof owner[key] !== 'object') break;
      const keys = Object.keys(owner[key]);
      [owner, key] = [owner[key], keys[turn % keys.length]];
    }
    owner[key] = junk;
    let saved;
    try {
      saved = JSON.parse(JSON.stringify(read(body)));
    } catch {
      return void outcomes.refused++;
    }
    outcomes.read++;
    expect(weatherCacheSchema.parse(saved)).toEqual(saved);
  });
  fc.assert(property, { ...SEEDED, numRuns: 600 });
  expect(Math.min(outcomes.refused, outcomes.read)).toBeGreaterThan(50);
});

describe('recorded replies', () => {
  function recorded(name, places = 1) {
    const text = readFileSync(realDataPath('open-meteo', `${name}.json`), 'utf8');
    const spots = Array.from({ length: places }, (_, at) => spotAt({ lat: 50, lon: at }, 0));
    return { raw: JSON.parse(text), forecasts: readOpenMeteoReply(text, spots, NOW) };
  }

  testWithRealData('every variable that we ask for is read', () => {
    const {
      raw,
      forecasts: [{ current, daily }],
    } = recorded('all-variables');
    expect(current).toEqual({ tempC: raw.current.temperature_2m, at: '2026-10-03T10:30:00.000Z' });
    expect(daily[1]).toMatchObject({
      date: '2026-10-04',
      tMinC: raw.daily.temperature_2m_min[1],
      tMaxC: raw.daily.temperature_2m_max[1],
      precipMm: raw.daily.precipitation_sum[1],
      snowCm: raw.daily.snowfall_sum[1],
      windMaxKmh: raw.daily.wind_speed_10m_max[1],
      gustMaxKmh: raw.daily.wind_gusts_10m_max[1],
      windFromDeg: raw.daily.wind_direction_10m_dominant[1],
      skyCode: raw.daily.weather_code[1],
    });
    expect(daily[0].freezingLevelsM.filter(Number.isFinite)).toEqual(
      raw.hourly.freezing_level_height,
    );
    expect(freezingRange(daily[0])).toBeNull();
  });

  testWithRealData('three heights keep their order, and a freezing level of 0 is a value', () => {
    const { raw, forecasts } = recorded('mountain-winter-3-locations', 3);
    expect(forecasts.map(({ altitudeM }) => altitudeM)).toEqual([675, 1850, 2182]);
    const { daily } = forecasts[2];
    expect(daily[3].date).toBe('2026-11-28');
    expect(daily.flatMap((day) => day.freezingLevelsM)).toEqual(
      raw[2].hourly.freezing_level_height,
    );
    expect(daily.map((day) => freezingRange(day)?.lowestM)).toContain(0);
    expect(freezingRange(daily.at(-1))).toBeNull();
  });

  testWithRealData('days stay whole across a change of the clocks', () => {
    const [{ daily }] = recorded('mountain-across-clock-change', 3).forecasts;
    expect(daily.map(({ date }) => date)).toEqual(
      Array.from({ length: 14 }, (_, at) => dayPlus('2026-11-01', at)),
    );
    expect(daily.map(freezingRange)).not.toContain(null);
  });

  testWithRealData('nulls at the horizon stay null, and an error is no forecast', () => {
    expect(recorded('nulls-at-horizon').forecasts[0].daily).toMatchObject([
      { tMaxC: 18.3, skyCode: 0 },
      { tMaxC: null, skyCode: null },
    ]);
    expect(() => recorded('error-400-latitude')).toThrow(/daily/);
  });
});
