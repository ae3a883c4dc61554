import type { Fix } from '@core/position/locator';
import { MINUTE_MS } from '@core/time/calendar';
import { useFormat } from '@i18n/useFormat';
import { isFresh } from '@core/position/fixQuality';
import { useClock } from '@state/device';
import { useTranslation } from 'react-i18next';

/** How old a fix is, in words that follow the clock. Empty without a fix. */
export function useFixAge(fix: Fix | null): string {
  const { t } = useTranslation(['map', 'common']);
  const format = useFormat();
  return useClock((now) => {
    if (!fix) return '';
    const ageMs = now - fix.takenAt;
    if (isFresh(fix, now)) return t('common:age.now');
    if (ageMs < 0) return t('common:age.unknown');
    if (ageMs >= MINUTE_MS) return format.age(ageMs);
    return t('position.secondsAgo', { count: Math.floor(ageMs / 1000) });
  });
}
