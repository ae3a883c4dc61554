import type { ListedTour } from '@core/content/listedTour';
import {
  FILTER_SWITCHES,
  terrainFilterCount,
  toursWith,
  type TourFilter,
} from '@core/list/tourFilter';
import { useFormat } from '@i18n/useFormat';
import { useFavouriteIds } from '@state/favourites';
import { column } from '@ui/column';
import { CountChip } from '@ui/CountChip';
import { gap } from '@ui/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { TourSearch } from '../common/TourSearch';
import { TerrainFilters } from './TerrainFilters';

interface Props {
  filter: TourFilter;
  shown: readonly ListedTour[];
  month: number;
  onChange(changes: Partial<TourFilter>): void;
}

/** The search box and the chips. A chip's count is what the list shows with that chip on. */
export function NarrowingBar({ filter, shown, month, onChange }: Props) {
  const { t } = useTranslation('list');
  const format = useFormat();
  const circumstances = { favouriteIds: useFavouriteIds(), month };
  const terrainCount = terrainFilterCount(filter);
  const [open, setOpen] = useState(false);
  return (
    <View style={column}>
      <View style={styles.search}>
        <TourSearch value={filter.query} onChange={(query) => onChange({ query })} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <CountChip
          role="button"
          icon="tune-variant"
          label={t('filter.title')}
          count={terrainCount > 0 ? format.number(terrainCount) : undefined}
          on={terrainCount > 0}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}
        />
        {FILTER_SWITCHES.map((name) => (
          <CountChip
            key={name}
            label={t(`filter.${name}`)}
            count={format.number(toursWith(shown, name, circumstances).length)}
            on={filter[name]}
            onPress={() => onChange({ [name]: !filter[name] })}
          />
        ))}
      </ScrollView>
      {open && (
        <TerrainFilters
          filter={filter}
          matches={shown.length}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: gap.l, paddingTop: gap.s, paddingBottom: 2 },
  chips: { gap: gap.s, paddingHorizontal: gap.l },
});
