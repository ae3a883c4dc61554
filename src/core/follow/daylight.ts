import type { GeoPoint } from '../geo/coordinates';
import { dayAt } from '../time/calendar';
import { sunTimesOn } from '../weather/sunTimes';

export interface Daylight {
  phase: 'beforeSunrise' | 'day' | 'afterSunset';
  /** Sunrise while that is still to come, otherwise sunset. */
  moment: number;
}

/** Null where the sun does not rise or set today. */
export function daylightAt(
  now: number,
  point: GeoPoint,
  timeZone: string | undefined,
): Daylight | null {
  const { sunrise, sunset } = sunTimesOn(dayAt(now, timeZone), point);
  if (sunrise === null || sunset === null) return null;
  if (now < sunrise) return { phase: 'beforeSunrise', moment: sunrise };
  return { phase: now < sunset ? 'day' : 'afterSunset', moment: sunset };
}
