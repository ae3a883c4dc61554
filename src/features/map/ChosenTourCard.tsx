import type { ListedTour } from '@core/content/listedTour';
import type { TourView } from '@state/tour';
import { IconAction } from '@ui/IconAction';
import { PillButton } from '@ui/PillButton';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TourRow } from '../list/TourRow';
import { LineKey } from './LineKey';

const LOCK_WORDS = {
  unsubscribed: 'card.locked',
  expired: 'card.locked',
  unconfirmed: 'common:pro.unconfirmed',
  refused: 'common:pro.refused',
} as const;

interface Props {
  listed: ListedTour;
  view: TourView;
  onOpen(id: string): void;
  onClose?(): void;
}

export function ChosenTourCard({ listed, view, onOpen, onClose }: Props) {
  const { t } = useTranslation(['map', 'common']);
  const router = useRouter();
  return (
    <View role="region" aria-label={listed.card.name} style={styles.card}>
      <TourRow
        tour={listed}
        onPress={onOpen}
        action={onClose && <IconAction icon="close" label={t('common:close')} onPress={onClose} />}
      />
      <View style={styles.foot}>
        {view.status === 'open' && (
          <>
            <LineKey tour={view.tour} />
            <PillButton
              size="least"
              icon="navigation-variant"
              label={t('common:follow')}
              onPress={() => router.navigate(`/follow/${listed.card.id}`)}
            />
          </>
        )}
        {view.status === 'locked' && <Text kind="caption">{t(LOCK_WORDS[view.why])}</Text>}
        {view.status === 'absent' && <Text kind="caption">{t('card.absent')}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: gap.xs },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: gap.s,
    paddingHorizontal: gap.l,
    paddingVertical: gap.s,
  },
});
