import type { ListedTour } from '../content/listedTour';
import type { Difficulty } from '../content/tour';
import type { Aspect } from '../geo/aspect';
import { matchesSearch, searchWords } from '../search/search';
import { ANY_ASCENT, holdsAscent, isAnyAscent, type AscentRange } from './ascentRange';

export const FILTER_SWITCHES = ['freeOnly', 'favouritesOnly', 'inSeasonOnly'] as const;
type FilterSwitch = (typeof FILTER_SWITCHES)[number];

export interface TourFilter extends Record<FilterSwitch, boolean> {
  query: string;
  /** Choosing none allows all. */
  difficulties: readonly Difficulty[];
  aspects: readonly Aspect[];
  ascent: AscentRange;
}

export const NO_FILTER: TourFilter = {
  query: '',
  difficulties: [],
  aspects: [],
  ascent: ANY_ASCENT,
  freeOnly: false,
  favouritesOnly: false,
  inSeasonOnly: false,
};

interface Circumstances {
  favouriteIds: ReadonlySet<string>;
  /** 1 to 12, in the region. */
  month: number;
}

const allows = <Value>(chosen: readonly Value[], value: Value) =>
  chosen.length === 0 || chosen.includes(value);

export function toursWith(
  tours: readonly ListedTour[],
  only: FilterSwitch,
  { favouriteIds, month }: Circumstances,
): ListedTour[] {
  if (only === 'freeOnly') return tours.filter(({ card }) => card.isFree);
  if (only === 'favouritesOnly') return tours.filter(({ card }) => favouriteIds.has(card.id));
  return tours.filter(({ card }) => card.seasonMonths.includes(month));
}

export function toursMatching(
  tours: readonly ListedTour[],
  filter: TourFilter,
  circumstances: Circumstances,
): ListedTour[] {
  const words = searchWords(filter.query);
  const matching = tours.filter(
    ({ card, searchText }) =>
      matchesSearch(searchText, words) &&
      allows(filter.difficulties, card.difficulty) &&
      allows(filter.aspects, card.aspect) &&
      holdsAscent(filter.ascent, card.ascentM),
  );
  return FILTER_SWITCHES.filter((only) => filter[only]).reduce(
    (left, only) => toursWith(left, only, circumstances),
    matching,
  );
}

/** How many of difficulty, aspect and ascent are set. */
export const terrainFilterCount = ({ difficulties, aspects, ascent }: TourFilter): number =>
  [difficulties.length > 0, aspects.length > 0, !isAnyAscent(ascent)].filter(Boolean).length;

export const isNarrowed = (filter: TourFilter): boolean =>
  filter.query.trim() !== '' ||
  FILTER_SWITCHES.some((only) => filter[only]) ||
  terrainFilterCount(filter) > 0;
