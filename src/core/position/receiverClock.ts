import type { Fix } from './locator';

/** A smaller difference is only the time that a fix takes to arrive. */
const LEAST_SKEW_MS = 10_000;
const JITTER_MS = 400;

/**
 * Dates the fixes of one watch by the phone's clock. Android may date them by the satellites, so
 * that on a phone set a minute wrong every fix would count as old. A cached fix is not mistaken for
 * a live one: only live ones arrive as far apart as they were taken.
 */
export function datingByPhone(): (fix: Fix, now: number) => Fix {
  let last = { takenAt: Infinity, lagMs: 0 };
  let skewMs = 0;
  return (fix, now) => {
    const { takenAt } = fix;
    const lagMs = now - takenAt;
    const isLive =
      takenAt - last.takenAt > 2 * JITTER_MS && Math.abs(lagMs - last.lagMs) <= JITTER_MS;
    if (isLive) skewMs = Math.abs(lagMs) >= LEAST_SKEW_MS ? lagMs : 0;
    last = { takenAt, lagMs };
    return { ...fix, takenAt: takenAt + skewMs };
  };
}
