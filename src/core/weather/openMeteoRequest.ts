import { DAYS_AHEAD, DAYS_OF_PAST_SNOW } from './outlook';
import type { Spot } from './spot';

/**
 * With the current temperature and the freezing level these make ten variables, the most that
 * Open-Meteo counts as one call. That is why sunrise and sunset are computed on the phone.
 */
const DAILY_VARIABLES = [
  'temperature_2m_min',
  'temperature_2m_max',
  'precipitation_sum',
  'snowfall_sum',
  'wind_speed_10m_max',
  'wind_gusts_10m_max',
  'wind_direction_10m_dominant',
  'weather_code',
] as const;
export type DailyVariable = (typeof DAILY_VARIABLES)[number];

/** The endpoint may bring a query of its own, such as a key. */
export function openMeteoAddress(endpoint: string, spots: Spot[], timeZone: string): string {
  const query = new URLSearchParams({
    latitude: spots.map(({ lat }) => lat).join(),
    longitude: spots.map(({ lon }) => lon).join(),
    elevation: spots.map(({ altitudeM }) => altitudeM).join(),
    current: 'temperature_2m',
    daily: DAILY_VARIABLES.join(),
    hourly: 'freezing_level_height',
    past_days: String(DAYS_OF_PAST_SNOW),
    // Today counts as one. A spare day keeps the evening's forecast whole the next morning.
    forecast_days: String(DAYS_AHEAD + 2),
    timezone: timeZone,
    timeformat: 'unixtime',
  });
  return `${endpoint}${endpoint.includes('?') ? '&' : '?'}${query}`;
}
