import type { ListedTour } from '../content/listedTour';
import type { GeoPoint } from '../geo/coordinates';
import { greatCircleM } from '../geo/sphere';

export const TOUR_ORDERS = ['name', 'leastAscent', 'mostAscent', 'distance'] as const;
export type TourOrder = (typeof TOUR_ORDERS)[number];

/** The search text starts with the name in plain letters, so Ä sorts with A without a collator. */
export const byName = (tours: readonly ListedTour[]): ListedTour[] =>
  [...tours].sort(({ searchText: a }, { searchText: b }) => (a < b ? -1 : a > b ? 1 : 0));

const byNumber = (tours: readonly ListedTour[], numberOf: (tour: ListedTour) => number) =>
  byName(tours)
    .map((tour) => ({ tour, value: numberOf(tour) }))
    .sort((a, b) => a.value - b.value)
    .map(({ tour }) => tour);

export const distanceToStartM = (origin: GeoPoint, { card }: ListedTour): number =>
  greatCircleM(origin, card.startPoint);

/** Equal tours keep the order of their names. */
export function inOrder(
  tours: readonly ListedTour[],
  order: TourOrder,
  origin: GeoPoint | null,
): ListedTour[] {
  if (order === 'leastAscent') return byNumber(tours, ({ card }) => card.ascentM);
  if (order === 'mostAscent') return byNumber(tours, ({ card }) => -card.ascentM);
  if (order === 'distance' && origin) {
    return byNumber(tours, (tour) => distanceToStartM(origin, tour));
  }
  return byName(tours);
}
