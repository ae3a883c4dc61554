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

interface Props {
  checks: PhoneCheck[];
  cards: readonly TourSummary[];
}

/** Each check with its fix, and the download that a fix has started. */
export function CheckRows({ checks, cards, brief }: Props & { brief?: boolean }) {
  const online = useOnline();
  const lacksFiles = checks.some(
    (check) => check.state === 'short' && DOWNLOADS.includes(check.remedy),
  );
  return (
    <View style={styles.checks}>
      {checks.map((check) => (
        <CheckRow key={check.finding} check={check} cards={cards} brief={brief} />
      ))}
      {online && lacksFiles && (
        <View style={styles.inset}>
          <DownloadStatus />
        </View>
      )}
    </View>
  );
}

export function CheckList(props: Props) {
  const { t } = useTranslation('readiness');
  const router = useRouter();
  const online = useOnline();
  return (
    <>
      <Text kind="caption" style={styles.scope}>
        {t('scope')}
      </Text>
      <CheckRows {...props} />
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
  scope: { paddingHorizontal: gap.l, paddingTop: gap.m },
  checks: { paddingVertical: gap.xs },
  inset: { paddingHorizontal: gap.l, paddingVertical: gap.xs },
});
