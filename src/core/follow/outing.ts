import { isAccurate } from '../position/fixQuality';
import type { Fix } from '../position/locator';
import type { Preferences } from '../preferences';
import type { ProAccess } from '../pro/access';
import { DAY_MS, MINUTE_MS } from '../time/calendar';
import { trackingFrom, type GuidingFix, type Tracking } from './tracker';
import type { TourWays } from './ways';

/** The tour that the user is following, and where on it they were last. */
export type Outing = NonNullable<Preferences['following']>;

const SAVE_EVERY_M = 50;
const SAVE_EVERY_MS = 5 * MINUTE_MS;

export const newOuting = (tourId: string, now: number): Outing => ({
  tourId,
  leg: 'ascent',
  alongM: 0,
  at: now,
});

/** A tour that nobody ended is over after a day. */
export const isUnderWay = (outing: Outing | null, now: number): boolean =>
  outing !== null && Math.abs(now - outing.at) < DAY_MS;

/** Whether a Pro tour would lock within a day, should the phone stay offline. */
export const mayLockWithinADay = (access: ProAccess, now: number): boolean =>
  access.isPro && access.holdsUntil - now < DAY_MS;

export const canGuideBy = (fix: Fix): fix is Fix & GuidingFix => isAccurate(fix);

/** Someone who has not been seen past the start may have begun following anywhere on the tour. */
export const resumedTracking = (ways: TourWays, outing: Outing): Tracking =>
  trackingFrom(ways, outing, outing.leg === 'ascent' && outing.alongM === 0 ? 0 : outing.at);

/** The outing to save, or null while the saved one is still close enough to resume from. */
export function outingToSave(saved: Outing, { place, seenAt }: Tracking): Outing | null {
  const moved = place.leg !== saved.leg || Math.abs(place.alongM - saved.alongM) >= SAVE_EVERY_M;
  if (!moved && seenAt - saved.at < SAVE_EVERY_MS) return null;
  return { tourId: saved.tourId, leg: place.leg, alongM: place.alongM, at: seenAt || saved.at };
}
