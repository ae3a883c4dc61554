import { DAY_MS } from '@core/time/calendar';

/** Cooling with height, as Open-Meteo applies it. */
const LAPSE_C_PER_M = 0.0065;
const SNOW_CM_PER_MM = 0.7;

export interface WeatherPlace {
  latitude: number;
  longitude: number;
  elevation: number;
}

const rounded = (value: number, digits: number) => Number(value.toFixed(digits));

function wmoCode(storminess: number, precipitation: number, isSnow: boolean): number {
  if (precipitation === 0) return [-0.55, -0.25, 0.1].filter((step) => storminess > step).length;
  const strength = [0.4, 1.1].filter((step) => precipitation > step).length;
  return (isSnow ? 71 : 61) + 2 * strength;
}

/**
 * One hour of an endless Alpine winter: mild, calm highs, and every few days a front from the
 * north-west with wind, snow and cold. The same hour and place always give the same weather.
 */
export function winterHour(moment: number, { latitude, longitude, elevation }: WeatherPlace) {
  const days = moment / DAY_MS + (latitude - longitude) / 10;
  const wave = (periodDays: number, lagDays = 0) =>
    Math.sin((2 * Math.PI * (days - lagDays)) / periodDays);
  const front = (lagDays: number) => 0.7 * wave(4.7, lagDays) + 0.3 * wave(11.3, lagDays) - 0.15;
  const storminess = front(0);
  const afternoon = Math.cos(2 * Math.PI * (moment / DAY_MS + longitude / 360 - 14 / 24));

  const freezingLevel =
    1450 - 700 * front(0.5) + 350 * wave(17) + (190 - 110 * storminess) * afternoon;
  const temperature = (freezingLevel - elevation) * LAPSE_C_PER_M;
  const precipitation = rounded(Math.max(0, storminess - 0.25) * (2.2 + 0.8 * wave(0.31)), 1);
  const isSnow = temperature < 1;
  const wind = 9 + 28 * Math.max(0, front(-0.3) + 0.3) + 3 * wave(0.43);
  return {
    temperature_2m: rounded(temperature, 1),
    precipitation,
    snowfall: isSnow ? rounded(precipitation * SNOW_CM_PER_MM, 2) : 0,
    freezing_level_height: Math.round(freezingLevel / 10) * 10,
    wind_speed_10m: rounded(wind, 1),
    wind_gusts_10m: rounded(wind * (1.9 + 0.2 * wave(0.7)), 1),
    wind_direction_10m: Math.round(265 + 85 * front(0.3)),
    weather_code: wmoCode(storminess, precipitation, isSnow),
  };
}

export type WinterHour = ReturnType<typeof winterHour>;
