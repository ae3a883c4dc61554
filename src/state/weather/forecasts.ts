import type { WeatherCache } from '@core/weather/forecast';
import { isForecastDue } from '@core/weather/outlook';
import { summitSpot, type Spot, type TourSummit } from '@core/weather/spot';
import { WeatherOutage } from '@data/weather/requestForecasts';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useRegion } from '../content/catalogue';
import { useClock, useForeground, useOnline } from '../device';
import { useServices } from '../services';
import { cachedForecastQuery, forecastUpdaterOf } from './forecastCache';

export interface SpotForecast {
  /** Null without one; undefined while the phone's copy is being read. */
  forecast: WeatherCache | null | undefined;
  update: 'needless' | 'running' | 'failed';
  retry(): void;
}

/** The phone's copy at once. While `inView`, it is renewed whenever it falls due. */
export function useSpotForecast(spot: Spot, timeZone: string, inView: boolean): SpotForecast {
  const services = useServices();
  const online = useOnline();
  const foreground = useForeground();
  const { data: last } = useQuery(cachedForecastQuery(services, spot));
  const isDue = useClock(
    (now) => last !== undefined && isForecastDue(last?.fetchedAt ?? null, now),
  );
  const { isError, isFetching, refetch } = useQuery({
    queryKey: ['forecast', 'update', spot.key, spot.altitudeM],
    queryFn: () => forecastUpdaterOf(services)([spot], timeZone).then(() => null),
    enabled: isDue && inView && foreground && online,
    retry: (failures, error) => failures === 0 && error instanceof WeatherOutage,
    gcTime: 0,
  });
  const hasFailed = !online || (isError && !isFetching);
  return {
    forecast: last && last.forecast,
    update: isDue ? (hasFailed ? 'failed' : 'running') : 'needless',
    retry: () => void refetch(),
  };
}

/** When each tour's saved forecast was fetched. Null without one; undefined while it is read. */
export function useForecastTimes(tours: readonly TourSummit[]): (number | null | undefined)[] {
  const services = useServices();
  return useQueries({
    queries: tours.map((tour) => cachedForecastQuery(services, summitSpot(tour))),
    combine: (results) => results.map(({ data }) => data && (data.isSaved ? data.fetchedAt : null)),
  });
}

/** Renews the forecasts that are due, in one request. Resolves to false if that failed. */
export function useRefreshForecasts(): (tours: readonly TourSummit[]) => Promise<boolean> {
  const services = useServices();
  const timeZone = useRegion()?.timeZone;
  return useCallback(
    async (tours) =>
      timeZone !== undefined &&
      forecastUpdaterOf(services)(tours.map(summitSpot), timeZone).then(
        () => true,
        () => false,
      ),
    [services, timeZone],
  );
}
