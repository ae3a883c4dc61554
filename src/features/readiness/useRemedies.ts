import type { TourSummary } from '@core/content/listedTour';
import type { Remedy } from '@core/readiness/phoneChecks';
import { useRefreshForecasts } from '@state/weather/forecasts';
import { useLocationAccess } from '@state/position';
import { useSyncActions } from '@state/sync/syncHooks';
import { useToast } from '@ui/ToastHost';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirmPro } from '../common/useConfirmPro';

type Remedies = Record<Remedy, (concerned: readonly TourSummary[]) => Promise<unknown>>;

export const worksOffline = (remedy: Remedy): boolean => remedy === 'allowLocation';

export function useRemedies(): Remedies {
  const { t } = useTranslation('readiness');
  const toast = useToast();
  const router = useRouter();
  const { downloadTour, downloadAll, retry } = useSyncActions();
  const refreshForecasts = useRefreshForecasts();
  return {
    downloadTours: (cards) => Promise.all(cards.map(({ id }) => downloadTour(id))),
    downloadAll,
    repair: retry,
    unlock: async () => router.navigate('/paywall'),
    confirmPro: useConfirmPro(),
    allowLocation: useLocationAccess().remedy,
    async refreshForecast(cards) {
      if (!(await refreshForecasts(cards))) toast({ text: t('updateFailed') });
    },
  };
}
