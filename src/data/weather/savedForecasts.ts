import { weatherCacheSchema, type WeatherCache } from '@core/weather/forecast';
import type { Spot } from '@core/weather/spot';
import type { Database } from '../database/database';

/** A record that cannot be read counts as none: the next fetch replaces it. */
export async function readSavedForecast(
  database: Database,
  { key, altitudeM }: Spot,
): Promise<WeatherCache | null> {
  try {
    const [row] = await database.all<{ body: string }>(
      'SELECT body FROM forecasts WHERE key = ? AND altitude_m = ?',
      [key, altitudeM],
    );
    return row ? weatherCacheSchema.parse(JSON.parse(row.body)) : null;
  } catch {
    return null;
  }
}

export const keepForecast = (database: Database, spot: Spot, forecast: WeatherCache) =>
  database.run(
    'INSERT OR REPLACE INTO forecasts (key, altitude_m, fetched_at, body) VALUES (?, ?, ?, ?)',
    [spot.key, spot.altitudeM, forecast.fetchedAt, JSON.stringify(forecast)],
  );
