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
      icon="weather-partly-cloudy"
      label={t('conditions')}
      onPress={() => router.navigate({ pathname: '/tour/[id]/conditions', params: { id: tourId } })}
      style={styles.action}
    />
  );
}

/** The lesser buttons share a line as far as their words allow, and otherwise take one each. */
export function TourActions({ tour }: { tour: Tour }) {
  const { t } = useTranslation('tour');
  const router = useRouter();
  const showOnMap = useShowOnMap(tour.id);
  return (
    <View style={styles.actions}>
      <PillButton
        icon="map-outline"
        label={t('showOnMap')}
        onPress={showOnMap}
        style={styles.main}
      />
      <ConditionsButton tourId={tour.id} />
      <PillButton
        variant="outlined"
        icon="navigation-variant"
        label={t('follow')}
        onPress={() => router.navigate({ pathname: '/follow/[id]', params: { id: tour.id } })}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.s },
  main: { width: '100%' },
  action: { flexGrow: 1, paddingHorizontal: gap.s },
});
