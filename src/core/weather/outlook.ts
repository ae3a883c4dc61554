import { ifAllKnown, sumOf } from '../numbers';
import { dayAt, dayPlus, MINUTE_MS, type Day } from '../time/calendar';
import type { WeatherCache, WeatherDay } from './forecast';

export const DAYS_AHEAD = 3;
export const DAYS_OF_PAST_SNOW = 3;

const REFETCH_AFTER_MS = 60 * MINUTE_MS;
/** The service dates its current values to the last quarter of an hour. */
const CURRENT_FOR_MS = REFETCH_AFTER_MS + 15 * MINUTE_MS;
/** Clocks differ a little. A time further ahead than this means that the clock is wrong. */
const CLOCK_SLACK_MS = 2 * MINUTE_MS;

const isWithin = (ageMs: number, limitMs: number) => ageMs >= -CLOCK_SLACK_MS && ageMs <= limitMs;

export const isForecastDue = (fetchedAt: number | null, now: number): boolean =>
  fetchedAt === null || !isWithin(now - fetchedAt, REFETCH_AFTER_MS);

/** What a forecast still says at a given time. */
export interface Outlook {
  today: Day;
  /** Today and the next days, as far as the forecast reaches. Empty once it is out of date. */
  days: WeatherDay[];
  /** Null once it is from an earlier day. */
  reading: { tempC: number | null; at: number; isCurrent: boolean } | null;
  /** Of the three days before today. Null unless all were over when the forecast was made. */
  pastSnowCm: number | null;
}

function snowBefore(today: Day, daily: WeatherDay[]): number | null {
  const snowCm = Array.from({ length: DAYS_OF_PAST_SNOW }, (_, back) => {
    const day = dayPlus(today, -1 - back);
    return daily.find(({ date }) => date === day)?.snowCm ?? null;
  });
  const knownCm = ifAllKnown(snowCm);
  return knownCm && sumOf(knownCm);
}

export function outlookAt(now: number, forecast: WeatherCache, timeZone: string): Outlook {
  const { current, daily } = forecast;
  const today = dayAt(now, timeZone);
  const lastDay = dayPlus(today, DAYS_AHEAD);
  const at = Date.parse(current.at);
  const isOfToday = dayAt(at, timeZone) === today;
  const isCurrent =
    isWithin(now - at, CURRENT_FOR_MS) && !isForecastDue(Date.parse(forecast.fetchedAt), now);
  return {
    today,
    days: daily.filter(({ date }) => date >= today && date <= lastDay),
    reading: isCurrent || isOfToday ? { tempC: current.tempC, at, isCurrent } : null,
    pastSnowCm: isOfToday ? snowBefore(today, daily) : null,
  };
}

/** Null unless every hour is known, since a missing one may be the day's warmest. */
export function freezingRange({ freezingLevelsM }: WeatherDay) {
  const levelsM = ifAllKnown(freezingLevelsM);
  return levelsM && { lowestM: Math.min(...levelsM), highestM: Math.max(...levelsM) };
}
