import type { OfflineState } from '@core/sync/status';
import { DASH } from '@i18n/format';
import { useFormat } from '@i18n/useFormat';
import { FactList } from '@ui/FactList';
import { FigureRow } from '@ui/FigureRow';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

export function OfflineFacts({ state }: { state: OfflineState }) {
  const { t } = useTranslation('settings', { keyPrefix: 'offline' });
  const format = useFormat();
  const { contentVersion, downloadedTourIds, tourCount, bytesUsed, lastSyncAt, map } = state;
  const onceInstalled = (value: string) => (contentVersion > 0 ? value : DASH);
  return (
    <>
      <FigureRow
        figures={[
          { label: t('tours'), value: onceInstalled(`${downloadedTourIds.length}/${tourCount}`) },
          { label: t('storage'), value: format.megabytes(bytesUsed) },
        ]}
      />
      <Divider />
      <FactList
        facts={[
          { label: t('version'), value: onceInstalled(String(contentVersion)) },
          { label: t('map'), value: onceInstalled(t(`mapState.${map}`)) },
          {
            label: t('lastSync'),
            value: lastSyncAt ? format.moment(Date.parse(lastSyncAt), 'dateTime') : DASH,
          },
        ]}
      />
    </>
  );
}
