import type { Tour } from '../content/tour';
import { courseOf, type Course } from './course';

/** A retreat goes down the line of the ascent. */
export const WAYS = ['ascent', 'descent', 'retreat'] as const;
export type Way = (typeof WAYS)[number];

export type TourWays = Record<Way, Course>;

export interface PlaceOnTour {
  leg: Way;
  /** From the start of that way. */
  alongM: number;
}

export const waysOf = (tour: Pick<Tour, 'ascentLine' | 'descentLine'>): TourWays => ({
  ascent: courseOf(tour.ascentLine),
  descent: courseOf(tour.descentLine),
  retreat: courseOf(tour.ascentLine.toReversed()),
});
