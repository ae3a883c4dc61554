import type { Favourite } from '@core/content/favourite';
import { useFavouriteIds, useFavourites } from '@state/favourites';
import { column } from '@ui/column';
import { EmptyPanel } from '@ui/EmptyPanel';
import { PillButton } from '@ui/PillButton';
import { Screen } from '@ui/Screen';
import { ScrollColumn } from '@ui/ScrollColumn';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useScrollEdge } from '@ui/useScrollEdge';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ReadySummary } from '../readiness/ReadySummary';
import { FavouriteRow } from './FavouriteRow';

function NoFavourites() {
  const { t } = useTranslation('favourites');
  const router = useRouter();
  return (
    <ScrollColumn>
      <EmptyPanel icon="star-outline" title={t('empty')}>
        <PillButton label={t('browse')} onPress={() => router.navigate('/')} />
      </EmptyPanel>
    </ScrollColumn>
  );
}

function SavedTours({ favourites }: { favourites: readonly Favourite[] }) {
  const { t } = useTranslation('favourites');
  const tourIds = useFavouriteIds();
  return (
    <FlatList
      {...useScrollEdge()}
      data={favourites}
      keyExtractor={({ tourId }) => tourId}
      renderItem={({ item }) => <FavouriteRow favourite={item} />}
      contentContainerStyle={column}
      ListHeaderComponent={<ReadySummary tourIds={tourIds} />}
      ListHeaderComponentStyle={styles.summary}
      ListFooterComponent={
        <Text kind="caption" centred style={styles.hint}>
          {t('swipeHint')}
        </Text>
      }
    />
  );
}

export function FavouritesScreen() {
  const { t } = useTranslation();
  const favourites = useFavourites();
  return (
    <Screen title={t('tabs.favourites')}>
      {favourites.length > 0 ? <SavedTours favourites={favourites} /> : <NoFavourites />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: gap.l, paddingVertical: gap.s },
  hint: { padding: gap.xl },
});
