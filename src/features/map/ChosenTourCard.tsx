import type { ListedTour } from '@core/content/listedTour';
import type { TourView } from '@state/content/tour';
import { IconAction } from '@ui/IconAction';
import { PillButton } from '@ui/PillButton';
import { Text } from '@ui/Text';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TourRow } from '../list/TourRow';
import { LineKey } from './LineKey';
import { PanelContent } from './PanelContent';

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

function Footer({ view }: Pick<Props, 'view'>) {
  const { t } = useTranslation(['map', 'common']);
  const router = useRouter();
  if (view.status === 'locked') return <Text kind="caption">{t(LOCK_WORDS[view.why])}</Text>;
  if (view.status === 'absent') return <Text kind="caption">{t('card.absent')}</Text>;
  if (view.status !== 'open') return null;
  return (
    <>
      <LineKey tour={view.tour} />
      <PillButton
        size="least"
        icon="navigation-variant"
        label={t('common:follow')}
        onPress={() => router.navigate(`/follow/${view.tour.id}`)}
      />
    </>
  );
}

export function ChosenTourCard({ listed, view, onOpen, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <View role="region" aria-label={listed.card.name} style={styles.card}>
      <PanelContent flush footer={<Footer view={view} />}>
        <TourRow
          tour={listed}
          onPress={onOpen}
          action={onClose && <IconAction icon="close" label={t('close')} onPress={onClose} />}
        />
      </PanelContent>
    </View>
  );
}

const styles = StyleSheet.create({ card: { flexShrink: 1 } });
