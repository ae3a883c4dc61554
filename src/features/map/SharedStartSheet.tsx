import type { ListedTour } from '@core/content/listedTour';
import { byName } from '@core/list/tourOrder';
import { Sheet } from '@ui/Sheet';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TourRow } from '../list/TourRow';

interface Props {
  open: boolean;
  tours: readonly ListedTour[];
  onChoose(id: string): void;
  onClose(): void;
}

/** The tours of a marker that no zoom can split. */
export function SharedStartSheet({ open, tours, onChoose, onClose }: Props) {
  const { t } = useTranslation(['map', 'common']);
  return (
    <Sheet
      open={open}
      title={t('card.sharedStart', { count: tours.length })}
      closeLabel={t('common:close')}
      onClose={onClose}
    >
      <View style={styles.edgeToEdge}>
        {byName(tours).map((tour) => (
          <TourRow key={tour.card.id} tour={tour} onPress={onChoose} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -gap.l } });
