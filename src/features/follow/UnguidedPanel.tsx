import type { TourView } from '@state/content/tour';
import { Callout } from '@ui/Callout';
import { PillButton } from '@ui/PillButton';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenTour } from '../common/useOpenTour';
import { PanelContent } from '../map/PanelContent';
import { ReceiverLine } from './ReceiverLine';

function whyUnavailable(view: TourView) {
  if (view.status === 'open' || view.status === 'loading') return null;
  return view.status === 'locked' && view.why === 'unconfirmed' ? view.why : view.status;
}

interface Props {
  tourId: string;
  view: TourView;
  /** Given while the tour counts as under way. */
  onEnd?(): void;
}

/** What is left to show without the tour's line, and why there is none. */
export function UnguidedPanel({ tourId, view, onEnd }: Props) {
  const { t } = useTranslation('follow');
  const openTour = useOpenTour();
  const why = whyUnavailable(view);
  return (
    <PanelContent
      footer={
        why &&
        onEnd && (
          <PillButton
            size="gloved"
            variant="outlined"
            label={t('end')}
            onPress={onEnd}
            style={styles.end}
          />
        )
      }
    >
      <ReceiverLine />
      {why && (
        <Callout
          warning
          icon="alert-outline"
          title={t(`unavailable.${why}`)}
          action={{ label: t('unavailable.open'), onPress: () => openTour(tourId) }}
        />
      )}
    </PanelContent>
  );
}

const styles = StyleSheet.create({ end: { flex: 1 } });
