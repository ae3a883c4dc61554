import type { TourSummary } from '@core/content/listedTour';
import { phoneChecks, type PhoneCheck } from '@core/readiness/phoneChecks';
import { MINUTE_MS } from '@core/time/calendar';
import { summitSpot } from '@core/weather/spot';
import { useNow } from '@state/device';
import { useMapFiles, useTourFiles } from '@state/content/fileChecks';
import { useForecastTimes } from '@state/weather/forecasts';
import { useLocationAccess } from '@state/position';
import { useProAccess } from '@state/pro/proHooks';

/** Tours to one summit share a forecast, and a query may be watched only once in a set. */
function onePerSummit(cards: readonly TourSummary[]): TourSummary[] {
  return [...new Map(cards.map((card) => [JSON.stringify(summitSpot(card)), card])).values()];
}

export function usePhoneChecks(cards: readonly TourSummary[]): PhoneCheck[] {
  return phoneChecks({
    tours: useTourFiles(cards.map(({ id }) => id)),
    needsPro: cards.some(({ isFree }) => !isFree),
    map: useMapFiles(),
    pro: useProAccess(),
    forecastsAt: useForecastTimes(onePerSummit(cards)),
    location: useLocationAccess().access,
    now: useNow(MINUTE_MS),
  });
}
