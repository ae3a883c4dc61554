import type { Region } from '@core/content/region';
import type { Tour } from '@core/content/tour';
import { planReadings, type DayPlan } from '@core/export/dayPlan';
import { webLinkTo } from '@core/export/parkingLinks';
import { useFormat } from '@i18n/useFormat';
import { useTranslation } from 'react-i18next';

export function usePlanMessage(tour: Tour, region: Region, plan: DayPlan): string {
  const { t } = useTranslation(['tour', 'common']);
  const format = useFormat();
  const { start, back } = planReadings(plan);
  const when = (reading: number) =>
    `${format.moment(reading, 'weekdayDate', 'UTC')}, ${format.moment(reading, 'time', 'UTC')}`;
  return [
    t('plan.tourLine', { name: tour.name }),
    t('plan.summitLine', {
      summit: tour.summit,
      altitude: format.metres(tour.summitAltitudeM),
      region: format.bookText(region.name),
    }),
    t('plan.startLine', { when: when(start) }),
    t('plan.backLine', { when: when(back) }),
    t('plan.parkingLine', { name: tour.parking.name }),
    webLinkTo(tour.parking),
    region.sample ? t('common:sampleEdition') : t('plan.overdueLine'),
  ].join('\n');
}
