import * as z from 'zod/mini';
import { DAILY_SOURCES, HOURLY_UNITS } from './variables';
import type { WeatherPlace } from './winterWeather';

/** The real service takes this from a terrain model. */
const DEFAULT_ELEVATION_M = 1500;

const listOf = <Item extends z.ZodMiniType<unknown, string>>(item: Item) =>
  z.pipe(
    z.transform((text: unknown) => (text ? String(text).split(',') : []) as z.input<Item>[]),
    z.array(item),
  );

const numberWithin = (name: string, least: number, most: number, unit = '') => {
  const error = ({ input }: { input?: unknown }) =>
    `${name} must be in range of ${least} to ${most}${unit}. Given: ${input}.`;
  return z.coerce.number<string>({ error }).check(z.gte(least, { error }), z.lte(most, { error }));
};

const namesOf = <Name extends string>(known: Record<Name, unknown>) =>
  z.prefault(
    listOf(
      z.custom<Name>((name) => Object.hasOwn(known, String(name)), {
        error: ({ input }) =>
          `Cannot initialize ForecastVariable from invalid String value ${input}`,
      }),
    ),
    '',
  );

const querySchema = z.object({
  latitude: z.prefault(listOf(numberWithin('Latitude', -90, 90, '°')), ''),
  longitude: z.prefault(listOf(numberWithin('Longitude', -180, 180, '°')), ''),
  elevation: z.prefault(listOf(numberWithin('Elevation', -500, 9000)), ''),
  current: namesOf(HOURLY_UNITS),
  hourly: namesOf(HOURLY_UNITS),
  daily: namesOf(DAILY_SOURCES),
  past_days: z._default(numberWithin('Past days', 0, 92), 0),
  forecast_days: z._default(numberWithin('Forecast days', 0, 16), 7),
  timezone: z._default(z.string(), 'GMT'),
  timeformat: z._default(z.enum(['iso8601', 'unixtime'], 'Invalid timeformat'), 'iso8601'),
});
export type WeatherQuery = z.infer<typeof querySchema>;

/** Throws the reason for which the request is refused. */
export function readWeatherQuery(input: unknown): { query: WeatherQuery; places: WeatherPlace[] } {
  const { data: query, error } = querySchema.safeParse(input);
  if (!query) throw new RangeError(error.issues[0]?.message);
  const { latitude, longitude, elevation } = query;
  if (latitude.length === 0 || latitude.length !== longitude.length) {
    throw new RangeError(
      "Parameter 'latitude' and 'longitude' must have the same number of elements",
    );
  }
  if (elevation.length > 0 && elevation.length !== latitude.length) {
    throw new RangeError(
      "Parameter 'elevation' must have the same number of elements as coordinates",
    );
  }
  const places = latitude.map((degrees, at) => ({
    latitude: degrees,
    longitude: longitude[at]!,
    elevation: elevation[at] ?? DEFAULT_ELEVATION_M,
  }));
  return { query, places };
}
