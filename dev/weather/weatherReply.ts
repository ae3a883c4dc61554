import { DAY_MS, HOUR_MS, MINUTE_MS } from '@core/time/calendar';
import { DAILY_SOURCES, HOURLY_UNITS } from './variables';
import { readWeatherQuery, type WeatherQuery } from './weatherQuery';
import { winterHour, type WeatherPlace } from './winterWeather';

const CURRENT_STEP_MS = 15 * MINUTE_MS;
const CELLS_PER_DEGREE = 50;

/** Throws a RangeError for an unknown zone. */
function offsetMsIn(timeZone: string, moment: number): number {
  const text = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }).format(
    moment,
  );
  const [, sign = '+', hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(text) ?? [];
  return Number(sign + hours) * HOUR_MS + Number(sign + minutes) * MINUTE_MS;
}

const steps = (from: number, stepMs: number, count: number) =>
  Array.from({ length: count }, (_, step) => from + step * stepMs);

type Column = [name: string, unit: string, values: unknown];

function locationReply(place: WeatherPlace, query: WeatherQuery, now: number) {
  // Like the real service, this keeps the offset of the request's time for the whole reply.
  const offsetMs = offsetMsIn(query.timezone, now);
  const start = (Math.floor((now + offsetMs) / DAY_MS) - query.past_days) * DAY_MS - offsetMs;
  const midnights = steps(start, DAY_MS, query.past_days + query.forecast_days);
  const hours = midnights.map((midnight) => steps(midnight, HOUR_MS, 24));
  const days = hours.map((day) => day.map((hour) => winterHour(hour, place)));
  const quarter = now - (now % CURRENT_STEP_MS);

  const spell = (moment: number, length: number) =>
    query.timeformat === 'unixtime'
      ? moment / 1000
      : new Date(moment + offsetMs).toISOString().slice(0, length);

  function table(title: string, time: unknown, asked: Column[]) {
    if (asked.length === 0) return {};
    const columns: Column[] = [['time', query.timeformat, time], ...asked];
    return {
      [`${title}_units`]: Object.fromEntries(columns.map(([name, unit]) => [name, unit])),
      [title]: Object.fromEntries(columns.map(([name, , values]) => [name, values])),
    };
  }

  const current = query.current.map((name): Column => [
    name,
    HOURLY_UNITS[name],
    winterHour(quarter, place)[name],
  ]);
  const hourly = query.hourly.map((name): Column => [
    name,
    HOURLY_UNITS[name],
    days.flat().map((hour) => hour[name]),
  ]);
  const daily = query.daily.map((name): Column => {
    const [source, sumUp] = DAILY_SOURCES[name];
    return [name, HOURLY_UNITS[source], days.map((day) => sumUp(day.map((hour) => hour[source])))];
  });
  return {
    latitude: Math.round(place.latitude * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
    longitude: Math.round(place.longitude * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
    utc_offset_seconds: offsetMs / 1000,
    timezone: query.timezone,
    elevation: place.elevation,
    ...table('current', spell(quarter, 16), current),
    ...table(
      'hourly',
      hours.flat().map((hour) => spell(hour, 16)),
      hourly,
    ),
    ...table(
      'daily',
      midnights.map((midnight) => spell(midnight, 10)),
      daily,
    ),
  };
}

/** What Open-Meteo would answer to a query, if its weather were our invented winter. */
export function weatherReply(input: unknown, now: number): { status: number; body: unknown } {
  try {
    const { query, places } = readWeatherQuery(input);
    const locations = places.map((place, at) => ({
      ...locationReply(place, query, now),
      ...(at > 0 && { location_id: at }),
    }));
    return { status: 200, body: locations.length === 1 ? locations[0] : locations };
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    return { status: 400, body: { error: true, reason: error.message } };
  }
}
