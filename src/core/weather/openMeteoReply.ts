import * as z from 'zod/mini';
import { DAY_MS, HOUR_MS, type Day } from '../time/calendar';
import type { WeatherCache, WeatherDay } from './forecast';
import type { DailyVariable } from './openMeteoRequest';
import type { Spot } from './spot';

/** Seconds since 1970, or a local date or time without its offset. */
const timeSchema = z.union([
  z.uint32(),
  z.iso.date(),
  z.iso.datetime({ local: true, precision: -1 }).check(z.regex(/\d$/)),
]);
const columnSchema = z.optional(z.array(z.nullable(z.number())));

const hasEvenColumns = (table: { time: unknown[] }) =>
  Object.values(table).every((column) => column.length === table.time.length);

const dailyColumns = {
  temperature_2m_min: columnSchema,
  temperature_2m_max: columnSchema,
  precipitation_sum: columnSchema,
  snowfall_sum: columnSchema,
  wind_speed_10m_max: columnSchema,
  wind_gusts_10m_max: columnSchema,
  wind_direction_10m_dominant: columnSchema,
  weather_code: columnSchema,
} satisfies Record<DailyVariable, unknown>;

const locationSchema = z.object({
  utc_offset_seconds: z._default(z.int().check(z.gte(-86_400), z.lte(86_400)), 0),
  elevation: z.nullish(z.number()),
  current: z.optional(
    z.object({ time: z.optional(timeSchema), temperature_2m: z.nullish(z.number()) }),
  ),
  hourly: z.optional(
    z
      .object({ time: z.array(timeSchema), freezing_level_height: columnSchema })
      .check(z.refine(hasEvenColumns)),
  ),
  daily: z.object({ time: z.array(timeSchema), ...dailyColumns }).check(z.refine(hasEvenColumns)),
});
type Location = z.infer<typeof locationSchema>;

/** One offset holds for the whole reply, even across a change of the clocks. */
function momentOf(time: number | string, { utc_offset_seconds }: Location): number {
  if (typeof time === 'number') return time * 1000;
  return Date.parse(time.includes('T') ? `${time}:00Z` : time) - utc_offset_seconds * 1000;
}

function dayFrom(midnight: number, { utc_offset_seconds }: Location): Day {
  const local = midnight + utc_offset_seconds * 1000;
  if (local % DAY_MS !== 0)
    throw new Error('A day of the weather reply does not start at midnight.');
  return new Date(local).toISOString().slice(0, 10);
}

function daysOf(location: Location): WeatherDay[] {
  const { daily, hourly } = location;
  const freezingLevels = new Map(
    hourly?.time.map((time, row) => [
      momentOf(time, location),
      hourly.freezing_level_height?.[row],
    ]),
  );
  return daily.time.map((time, row) => {
    const midnight = momentOf(time, location);
    const value = (name: DailyVariable) => daily[name]?.[row] ?? null;
    return {
      date: dayFrom(midnight, location),
      tMinC: value('temperature_2m_min'),
      tMaxC: value('temperature_2m_max'),
      precipMm: value('precipitation_sum'),
      snowCm: value('snowfall_sum'),
      windMaxKmh: value('wind_speed_10m_max'),
      gustMaxKmh: value('wind_gusts_10m_max'),
      windFromDeg: value('wind_direction_10m_dominant'),
      skyCode: value('weather_code'),
      freezingLevelsM: Array.from(
        { length: 24 },
        (_, hour) => freezingLevels.get(midnight + hour * HOUR_MS) ?? null,
      ),
    };
  });
}

const holdsAValue = (day: WeatherDay) => Object.values(day).flat().some(Number.isFinite);

function forecastOf(location: Location, spot: Spot, now: number): WeatherCache {
  const { elevation, current } = location;
  const daily = daysOf(location);
  if (!daily.some(holdsAValue)) throw new Error('The weather reply holds no value.');
  const at = current?.time === undefined ? now : momentOf(current.time, location);
  return {
    key: spot.key,
    altitudeM: elevation ?? spot.altitudeM,
    fetchedAt: new Date(now).toISOString(),
    current: { tempC: current?.temperature_2m ?? null, at: new Date(at).toISOString() },
    daily,
  };
}

/**
 * One forecast for each spot that was asked for, or an error. They are matched by position, since
 * the reply's own coordinates are those of a grid cell that may lie kilometres away.
 */
export function readOpenMeteoReply(text: string, spots: Spot[], now: number): WeatherCache[] {
  const locations = z.array(locationSchema).parse([JSON.parse(text)].flat());
  if (locations.length !== spots.length) {
    throw new Error(`The weather reply holds ${locations.length} of ${spots.length} places.`);
  }
  return spots.map((spot, position) => forecastOf(locations[position]!, spot, now));
}
