import { sumOf } from '@core/numbers';
import type { WinterHour } from './winterWeather';

export const HOURLY_UNITS: Record<keyof WinterHour, string> = {
  temperature_2m: '°C',
  precipitation: 'mm',
  snowfall: 'cm',
  freezing_level_height: 'm',
  wind_speed_10m: 'km/h',
  wind_gusts_10m: 'km/h',
  wind_direction_10m: '°',
  weather_code: 'wmo code',
};

const least = (values: number[]) => Math.min(...values);
const most = (values: number[]) => Math.max(...values);
const sum = (values: number[]) => Number(sumOf(values).toFixed(2));
const mean = (values: number[]) => Math.round(sum(values) / values.length);

/** Each daily variable sums up an hourly one. As in the real service, the freezing level has none. */
export const DAILY_SOURCES = {
  temperature_2m_min: ['temperature_2m', least],
  temperature_2m_max: ['temperature_2m', most],
  precipitation_sum: ['precipitation', sum],
  snowfall_sum: ['snowfall', sum],
  wind_speed_10m_max: ['wind_speed_10m', most],
  wind_gusts_10m_max: ['wind_gusts_10m', most],
  wind_direction_10m_dominant: ['wind_direction_10m', mean],
  weather_code: ['weather_code', most],
} satisfies Record<string, [keyof WinterHour, (hours: number[]) => number]>;
