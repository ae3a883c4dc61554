import type { Tour } from '@core/content/tour';
import { PillButton } from '@ui/PillButton';
import { gap } from '@ui/tokens';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShowOnMap } from './useShowOnMap';

export function ConditionsButton({ tourId }: { tourId: string }) {
  const { t } = useTranslation('tour');
  const router = useRouter();
  return (
    <PillButton
      variant="outlined"
      icon="weather-partly-snowy"
      label={t('conditions')}
      onPress={() => router.dismissTo({ pathname: '/conditions', params: { tour: tourId } })}
      style={styles.action}
    />
  );
}

/** The buttons share a line as far as their words allow, and otherwise take one each. */
export function TourActions({ tour }: { tour: Tour }) {
  const { t } = useTranslation('tour');
  const showOnMap = useShowOnMap(tour.id);
  return (
    <View style={styles.actions}>
      <PillButton
        icon="map-outline"
        label={t('showOnMap')}
        onPress={showOnMap}
        style={styles.action}
      />
      <ConditionsButton tourId={tour.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.s },
  action: { flexGrow: 1 },
});
