import type { Services } from '@core/services/services';
import type { WeatherCache } from '@core/weather/forecast';
import { isForecastDue } from '@core/weather/outlook';
import type { Spot } from '@core/weather/spot';
import { takingTurns } from '@data/takingTurns';
import { requestForecasts } from '@data/weather/requestForecasts';
import { keepForecast, readSavedForecast } from '@data/weather/savedForecasts';
import { queryOptions } from '@tanstack/react-query';
import { databaseOf } from '../database';
import { queryClientOf } from '../queries';
import { oncePerApp } from '../services';

/** Keeps the address of one request below 4 KB. */
const SPOTS_PER_REQUEST = 150;

interface CachedForecast {
  forecast: WeatherCache;
  fetchedAt: number;
  /** False where the disk refused it: it shows now, and is gone after a restart. */
  isSaved: boolean;
}

const cached = (forecast: WeatherCache, isSaved: boolean): CachedForecast => ({
  forecast,
  fetchedAt: Date.parse(forecast.fetchedAt),
  isSaved,
});

/** Reads from the phone alone. */
export const cachedForecastQuery = (services: Services, spot: Spot) =>
  queryOptions({
    queryKey: ['forecast', 'cached', spot.key, spot.altitudeM],
    queryFn: async () => {
      const forecast = await readSavedForecast(databaseOf(services), spot);
      return forecast && cached(forecast, true);
    },
    staleTime: Infinity,
    gcTime: Infinity,
  });

async function dueAmong(services: Services, spots: Spot[]): Promise<Spot[]> {
  const due = new Map<string, Spot>();
  for (const spot of spots) {
    const last = await queryClientOf(services).fetchQuery(cachedForecastQuery(services, spot));
    if (isForecastDue(last?.fetchedAt ?? null, services.clock.now())) {
      due.set(`${spot.key},${spot.altitudeM}`, spot);
    }
  }
  return [...due.values()];
}

async function replace(services: Services, spot: Spot, forecast: WeatherCache): Promise<void> {
  const [saving] = await Promise.allSettled([keepForecast(databaseOf(services), spot, forecast)]);
  queryClientOf(services).setQueryData(
    cachedForecastQuery(services, spot).queryKey,
    cached(forecast, saving.status === 'fulfilled'),
  );
}

async function updateDue(services: Services, spots: Spot[], timeZone: string): Promise<void> {
  const due = await dueAmong(services, spots);
  while (due.length > 0) {
    if (!services.online.current()) throw new Error('There is no network.');
    const batch = due.splice(0, SPOTS_PER_REQUEST);
    const forecasts = await requestForecasts(services, batch, timeZone);
    await Promise.all(batch.map((spot, at) => replace(services, spot, forecasts[at]!)));
  }
}

/**
 * Fetches those forecasts that are due, and rejects with the cache untouched if that fails.
 * Updates take turns: the service refuses parallel requests, and none repeats another's work.
 */
export const forecastUpdaterOf = oncePerApp((services) => {
  const inTurn = takingTurns();
  return (spots: Spot[], timeZone: string) => inTurn(() => updateDue(services, spots, timeZone));
});
