import type { TourSummary } from '@core/content/listedTour';
import { phoneChecks, type PhoneCheck } from '@core/readiness/phoneChecks';
import { MINUTE_MS } from '@core/time/calendar';
import { useNow } from '@state/device';
import { useMapFiles, useTourFiles } from '@state/fileChecks';
import { useForecastTimes } from '@state/forecasts';
import { useLocationAccess } from '@state/position';
import { useProAccess } from '@state/pro';

export function usePhoneChecks(cards: readonly TourSummary[]): PhoneCheck[] {
  return phoneChecks({
    tours: useTourFiles(cards.map(({ id }) => id)),
    needsPro: cards.some(({ isFree }) => !isFree),
    map: useMapFiles(),
    pro: useProAccess(),
    forecastsAt: useForecastTimes(cards),
    location: useLocationAccess().access,
    now: useNow(MINUTE_MS),
  });
}
