import type { Outlook } from '@core/weather/outlook';
import { useFormat } from '@i18n/useFormat';
import { FigureRow } from '@ui/FigureRow';
import { useTranslation } from 'react-i18next';
import { digitsOfAmount } from './dayRows';

/** The temperature and the recent snow. Both go once the forecast is of an earlier day. */
export function LatestFigures({ outlook, timeZone }: { outlook: Outlook; timeZone: string }) {
  const { t } = useTranslation('conditions');
  const format = useFormat();
  const { reading, pastSnowCm } = outlook;
  if (!reading) return null;

  const time = format.moment(reading.at, 'time', timeZone);
  return (
    <FigureRow
      onSlate
      kind="figure"
      figures={[
        {
          label: reading.isCurrent ? t('now') : t('earlier', { time }),
          value: format.quantity(reading.tempC, '°C'),
        },
        {
          label: t('pastSnow'),
          value: format.quantity(pastSnowCm, 'cm', digitsOfAmount(pastSnowCm)),
        },
      ]}
    />
  );
}
