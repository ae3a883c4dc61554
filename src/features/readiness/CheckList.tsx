import type { TourSummary } from '@core/content/listedTour';
import type { PhoneCheck, Remedy } from '@core/readiness/phoneChecks';
import { useOnline } from '@state/device';
import { ActionRow } from '@ui/ActionRow';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { DownloadStatus } from '../download/DownloadStatus';
import { CheckRow } from './CheckRow';

const DOWNLOADS: Remedy[] = ['downloadTours', 'downloadAll', 'repair'];

export function CheckList({
  checks,
  cards,
}: {
  checks: PhoneCheck[];
  cards: readonly TourSummary[];
}) {
  const { t } = useTranslation('readiness');
  const router = useRouter();
  const online = useOnline();
  const lacksFiles = checks.some(
    (check) => check.state === 'short' && DOWNLOADS.includes(check.remedy),
  );
  return (
    <>
      <View style={styles.checks}>
        <Text kind="caption" style={styles.inset}>
          {t('scope')}
        </Text>
        {checks.map((check) => (
          <CheckRow key={check.finding} check={check} cards={cards} />
        ))}
        {online && lacksFiles && (
          <View style={styles.inset}>
            <DownloadStatus />
          </View>
        )}
      </View>
      <Divider />
      <ActionRow
        icon="landslide-outline"
        title={t('bulletin')}
        description={t(online ? 'bulletinDetail' : 'needsConnection')}
        onPress={online ? () => router.navigate('/bulletin') : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  checks: { paddingVertical: gap.s },
  inset: { paddingHorizontal: gap.l, paddingVertical: gap.xs },
});
