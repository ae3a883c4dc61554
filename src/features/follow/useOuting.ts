import { isUnderWay, type Outing } from '@core/follow/outing';
import { useClock } from '@state/device';
import { usePreference } from '@state/preferences';

/** The tour that is being followed, if any. */
export function useOuting(): Outing | null {
  const outing = usePreference('following');
  return useClock((now) => isUnderWay(outing, now)) ? outing : null;
}
