import type { ListedTour } from '@core/content/listedTour';
import { isNarrowed, NO_FILTER, toursMatching, type TourFilter } from '@core/list/tourFilter';
import { inOrder, type TourOrder } from '@core/list/tourOrder';
import { useFavouriteIds } from '@state/favourites';
import { useSortOrigin } from '@state/position';
import { Screen } from '@ui/Screen';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegionToday } from '../common/useRegionToday';
import { NarrowingBar } from './NarrowingBar';
import { OrderChooser } from './OrderChooser';
import { ResultLine } from './ResultLine';
import { TourRows } from './TourRows';

export function TourCatalogue({ tours }: { tours: readonly ListedTour[] }) {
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
  const reset = () => setFilter(NO_FILTER);

  return (
    <Screen
      title={t('title')}
      actions={<OrderChooser order={order} hasPosition={position !== null} onChoose={setOrder} />}
    >
      <NarrowingBar filter={filter} shown={shown} month={month} onChange={change} />
      <TourRows
        tours={shown}
        origin={origin}
        choice={JSON.stringify([filter, order])}
        onReset={reset}
        header={
          <ResultLine
            shown={shown.length}
            total={tours.length}
            onReset={isNarrowed(filter) ? reset : undefined}
          />
        }
      />
    </Screen>
  );
}
