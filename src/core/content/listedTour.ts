import { ASPECTS } from '../geo/aspect';
import { jsonOrUndefined } from '../json';
import { DIFFICULTIES, type TourCard } from './tour';

/** What the app holds in memory of every tour. */
export type TourSummary = Omit<TourCard, 'teaser' | 'sketch'>;

export interface TourListing {
  card: TourSummary;
  searchText: string;
}

export type TourArchiveKind = 'free' | 'pro';

/** A tour's public card, or its whole record from one of the archives. */
export type RecordSource = 'card' | TourArchiveKind;

/** What the phone holds of a tour, whatever the user may read. */
export interface HeldTour {
  publicPart: TourListing;
  /** A cached Pro record may be of an older version than the public part. */
  whole: TourListing | null;
}

/** A tour as this user may see it. */
export interface ListedTour extends TourListing {
  locked: boolean;
  /** Readable, and on the phone. */
  downloaded: boolean;
}

/** The one place that decides whether a tour is readable. */
export function listTour({ publicPart, whole }: HeldTour, isPro: boolean): ListedTour {
  const locked = !publicPart.card.isFree && !isPro;
  const readable = locked ? null : whole;
  const { card, searchText } = readable ?? publicPart;
  return { card, searchText, locked, downloaded: readable !== null };
}

export const archiveHolding = (card: TourSummary): TourArchiveKind =>
  card.isFree ? 'free' : 'pro';

/** The only record of a tour that may be read. */
export const readableSource = ({ card, downloaded }: ListedTour): RecordSource =>
  downloaded ? archiveHolding(card) : 'card';

export function summaryOf(card: TourCard): TourSummary {
  return {
    id: card.id,
    name: card.name,
    summit: card.summit,
    summitAltitudeM: card.summitAltitudeM,
    ascentM: card.ascentM,
    durationH: card.durationH,
    difficulty: card.difficulty,
    grade: card.grade,
    aspect: card.aspect,
    seasonMonths: card.seasonMonths,
    isFree: card.isFree,
    startPoint: card.startPoint,
    forecastPoint: card.forecastPoint,
    revision: card.revision,
  };
}

const isPoint = (point: TourSummary['startPoint'] | undefined) =>
  typeof point?.lat === 'number' && typeof point.lon === 'number';

/**
 * Null for a damaged row. A summary passed its schema when it was installed; this runs for every
 * tour at every start, where the schema would take many times as long.
 */
export function parseSummary(text: string): TourSummary | null {
  const card = jsonOrUndefined(text) as TourSummary | null | undefined;
  const isSound =
    typeof card?.id === 'string' &&
    typeof card.name === 'string' &&
    typeof card.summit === 'string' &&
    typeof card.revision === 'string' &&
    typeof card.isFree === 'boolean' &&
    [card.summitAltitudeM, card.ascentM, card.durationH].every(Number.isFinite) &&
    DIFFICULTIES.includes(card.difficulty) &&
    ASPECTS.includes(card.aspect) &&
    Array.isArray(card.seasonMonths) &&
    isPoint(card.startPoint) &&
    isPoint(card.forecastPoint);
  return isSound ? card : null;
}
