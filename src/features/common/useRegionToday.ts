import { dayAt, type Day } from '@core/time/calendar';
import { useRegion } from '@state/content/catalogue';
import { useClock } from '@state/device';

/** The day in the region, wherever the phone is. It changes at the region's midnight. */
export function useRegionToday(): Day {
  const timeZone = useRegion()?.timeZone;
  return useClock((now) => dayAt(now, timeZone));
}
