import type { OfflineState } from '@core/sync/status';
import { DASH } from '@i18n/format';
import { useFormat } from '@i18n/useFormat';
import { FigureRow } from '@ui/FigureRow';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.fact}>
      <Text kind="small" colour="caption">
        {label}
      </Text>
      <Text kind="smallBold">{value}</Text>
    </View>
  );
}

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
      <View style={styles.facts}>
        <Fact label={t('version')} value={onceInstalled(String(contentVersion))} />
        <Fact label={t('map')} value={onceInstalled(t(`mapState.${map}`))} />
        <Fact
          label={t('lastSync')}
          value={lastSyncAt ? format.moment(Date.parse(lastSyncAt), 'dateTime') : DASH}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { gap: gap.xs },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: gap.m,
  },
});
