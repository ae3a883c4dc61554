import type { Fix, LocationAccess } from './locator';

const FRESH_FOR_MS = 30_000;
const ACCURATE_WITHIN_M = 100;

/**
 * Judged by the fix's own time, so that a cached fix is old however lately it was delivered.
 * One from the future means that the clock was changed, and its age is not known.
 */
export const isFresh = (fix: Fix, now: number): boolean =>
  Math.abs(now - fix.takenAt) <= FRESH_FOR_MS;

export const isAccurate = ({ accuracyM }: Fix): boolean =>
  accuracyM !== null && accuracyM <= ACCURATE_WITHIN_M;

export const isGranted = (access: LocationAccess | null): boolean =>
  access?.status === 'precise' || access?.status === 'approximate';
