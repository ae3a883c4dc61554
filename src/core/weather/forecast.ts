import * as z from 'zod/mini';

/** The service may lack any value. Null is never shown or summed as 0. */
const valueSchema = z.nullable(z.number());

const weatherDaySchema = z.object({
  date: z.iso.date(),
  tMinC: valueSchema,
  tMaxC: valueSchema,
  /** Includes the water of the snowfall. */
  precipMm: valueSchema,
  snowCm: valueSchema,
  windMaxKmh: valueSchema,
  gustMaxKmh: valueSchema,
  /** Where the wind comes from. */
  windFromDeg: valueSchema,
  /** The WMO code of the day's worst hour, the night included. */
  skyCode: valueSchema,
  /** For each hour from midnight. In hard frost it lies at or below sea level. */
  freezingLevelsM: z.array(valueSchema).check(z.length(24)),
});
export type WeatherDay = z.infer<typeof weatherDaySchema>;

export const weatherCacheSchema = z.object({
  key: z.string(),
  altitudeM: z.number(),
  fetchedAt: z.iso.datetime(),
  /** `at` is the service's own time, which tells a replayed answer from a new one. */
  current: z.object({ tempC: valueSchema, at: z.iso.datetime() }),
  daily: z.array(weatherDaySchema),
});
export type WeatherCache = z.infer<typeof weatherCacheSchema>;
