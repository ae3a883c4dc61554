import type { ListedTour } from '@core/content/listedTour';
import { byName } from '@core/list/tourOrder';
import { matchesSearch, searchWords } from '@core/search/search';
import { useFormat } from '@i18n/useFormat';
import { FlashList } from '@shopify/flash-list';
import { useListedTours, useRegion } from '@state/content/catalogue';
import { useFavouriteIds } from '@state/favourites';
import { ChoiceRow } from '@ui/ActionRow';
import { column } from '@ui/column';
import { EmptyPanel } from '@ui/EmptyPanel';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useScrollEdge } from '@ui/useScrollEdge';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SubScreen } from '../common/SubScreen';
import { TourSearch } from '../common/TourSearch';

const CENTRE_ID = '';

type Entry = { heading: string } | { id: string; title: string; description: string };

/** The region's centre, then the favourites, then every other tour. */
function useEntries(query: string): Entry[] {
  const { t } = useTranslation('conditions');
  const { metres, bookText } = useFormat();
  const region = useRegion();
  const listed = useListedTours();
  const favouriteIds = useFavouriteIds();
  const tours = useMemo(() => {
    const entryOf = ({ card, searchText }: ListedTour) => ({
      id: card.id,
      title: card.name,
      description:
        (card.name.includes(card.summit) ? '' : `${card.summit} · `) + metres(card.summitAltitudeM),
      searchText,
    });
    return byName(listed).map(entryOf);
  }, [listed, metres]);

  const words = searchWords(query);
  const found = tours.filter(({ searchText }) => matchesSearch(searchText, words));
  const group = (heading: string, areFavourites: boolean): Entry[] => {
    const members = found.filter(({ id }) => favouriteIds.has(id) === areFavourites);
    return members.length > 0 ? [{ heading }, ...members] : [];
  };
  const entries = [...group(t('picker.favourites'), true), ...group(t('picker.others'), false)];
  if (!region || query.trim() !== '') return entries;

  const description = `${bookText(region.name)} · ${metres(region.centre.altitudeM)}`;
  return [{ id: CENTRE_ID, title: t('centre'), description }, ...entries];
}

export function WeatherPlaceScreen() {
  const { t } = useTranslation(['conditions', 'common']);
  const router = useRouter();
  const { bottom } = useSafeAreaInsets();
  const { tour: chosenId = CENTRE_ID } = useLocalSearchParams<{ tour?: string }>();
  const [query, setQuery] = useState('');
  const entries = useEntries(query);

  const renderEntry = ({ item }: { item: Entry }) =>
    'heading' in item ? (
      <Text kind="label" role="heading" style={styles.inset}>
        {item.heading}
      </Text>
    ) : (
      <ChoiceRow
        title={item.title}
        description={item.description}
        on={item.id === chosenId}
        onPress={() => router.dismissTo({ pathname: '/conditions', params: { tour: item.id } })}
      />
    );

  return (
    <SubScreen title={t('picker.title')}>
      <View style={[column, styles.fill]}>
        <View style={styles.search}>
          <TourSearch value={query} onChange={setQuery} />
        </View>
        <FlashList
          {...useScrollEdge()}
          data={entries}
          renderItem={renderEntry}
          keyExtractor={(entry) => ('id' in entry ? `/${entry.id}` : entry.heading)}
          getItemType={(entry) => ('id' in entry ? 'place' : 'heading')}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: bottom + gap.l }}
          ListEmptyComponent={
            <View style={styles.inset}>
              <EmptyPanel
                icon="binoculars"
                title={t('common:search.noMatch')}
                detail={t('picker.none')}
              />
            </View>
          }
        />
      </View>
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: gap.l, paddingVertical: gap.s },
  inset: { paddingHorizontal: gap.l, paddingTop: gap.m, paddingBottom: gap.xs },
});
