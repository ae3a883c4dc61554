import type { TourCard } from '@core/content/tour';
import type { LockReason } from '@core/pro/access';
import { useOnline } from '@state/device';
import { Callout } from '@ui/Callout';
import { PillButton } from '@ui/PillButton';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBusy } from '../common/useBusy';
import { useConfirmPro } from '../common/useConfirmPro';
import { TourPreview } from './TourPreview';

function Offer() {
  const { t } = useTranslation('tour', { keyPrefix: 'locked' });
  const router = useRouter();
  return (
    <>
      <PillButton
        icon="lock-open-variant"
        label={t('unlock')}
        onPress={() => router.navigate('/paywall')}
      />
      <Text kind="caption" centred>
        {t('detail')}
      </Text>
    </>
  );
}

/** For someone who has paid, and must not be asked to pay again. */
function Doubt({ why }: { why: 'unconfirmed' | 'refused' }) {
  const { t } = useTranslation('tour', { keyPrefix: 'locked' });
  const online = useOnline();
  const [busy, confirm] = useBusy(useConfirmPro());
  return (
    <>
      <Callout warning icon="lock" title={t(why)} detail={t(`${why}Detail`)} />
      {online && <PillButton label={t('restore')} busy={busy} onPress={confirm} />}
    </>
  );
}

export function LockedTour({ card, why }: { card: TourCard; why: LockReason }) {
  return (
    <TourPreview card={card}>
      <View style={styles.lock}>
        {why === 'unconfirmed' || why === 'refused' ? <Doubt why={why} /> : <Offer />}
      </View>
    </TourPreview>
  );
}

const styles = StyleSheet.create({ lock: { gap: gap.s } });
