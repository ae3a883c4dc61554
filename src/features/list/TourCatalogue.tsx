import type { ListedTour } from '@core/content/listedTour';
import { isNarrowed, NO_FILTER, toursMatching, type TourFilter } from '@core/list/tourFilter';
import { inOrder, type TourOrder } from '@core/list/tourOrder';
import { useFormat } from '@i18n/useFormat';
import { useRegion } from '@state/content/catalogue';
import { useFavouriteIds } from '@state/favourites';
import { useSortOrigin } from '@state/position';
import { IconAction } from '@ui/IconAction';
import { useLargeText } from '@ui/look';
import { Screen } from '@ui/Screen';
import { TextAction } from '@ui/TextAction';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegionToday } from '../common/useRegionToday';
import { NarrowingBar } from './NarrowingBar';
import { OrderChooser } from './OrderChooser';
import { TourRows } from './TourRows';

/** How many of the tours a search or filter leaves or, without one, the size of the book. */
function useResultCount(total: number, left: number | null): string {
  const { t } = useTranslation('list');
  const format = useFormat();
  const region = useRegion();
  const largeText = useLargeText();
  const tours = t('count', { count: total, total: format.number(total) });
  if (left !== null) return t('countOf', { shown: format.number(left), tours });
  return region && !largeText ? `${tours} · ${format.bookText(region.name)}` : tours;
}

function ResetAction({ onPress }: { onPress(): void }) {
  const label = useTranslation('list').t('reset');
  return useLargeText() ? (
    <IconAction icon="filter-remove-outline" label={label} onPress={onPress} />
  ) : (
    <TextAction centred label={label} onPress={onPress} />
  );
}

export const TourCatalogue = memo(function TourCatalogue({
  tours,
}: {
  tours: readonly ListedTour[];
}) {
  const { t } = useTranslation('list');
  const [filter, setFilter] = useState(NO_FILTER);
  const [chosenOrder, setOrder] = useState<TourOrder>('name');
  const position = useSortOrigin();
  const order = chosenOrder === 'distance' && !position ? 'name' : chosenOrder;
  const origin = order === 'distance' ? position : null;
  const favouriteIds = useFavouriteIds(filter.favouritesOnly);
  const month = Number(useRegionToday().slice(5, 7));

  // Sorted first, so that a keystroke only filters.
  const sorted = useMemo(() => inOrder(tours, order, origin), [tours, order, origin]);
  const shown = useMemo(
    () => toursMatching(sorted, filter, { favouriteIds, month }),
    [sorted, filter, favouriteIds, month],
  );
  const change = (changes: Partial<TourFilter>) => setFilter((last) => ({ ...last, ...changes }));
  const narrowed = isNarrowed(filter);
  const count = useResultCount(tours.length, narrowed ? shown.length : null);
  const reset = () => setFilter(NO_FILTER);

  return (
    <Screen
      title={t('title')}
      subtitle={count}
      actions={
        <>
          {narrowed && <ResetAction onPress={reset} />}
          <OrderChooser order={order} hasPosition={position !== null} onChoose={setOrder} />
        </>
      }
    >
      <NarrowingBar filter={filter} shown={shown} month={month} onChange={change} />
      <TourRows
        tours={shown}
        origin={origin}
        choice={JSON.stringify([filter, order])}
        onReset={reset}
      />
    </Screen>
  );
});
