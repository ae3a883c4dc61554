import { getTimes } from 'suncalc';
import type { GeoPoint } from '../geo/coordinates';
import { DAY_MS, type Day } from '../time/calendar';

/** Over a flat horizon, in milliseconds. Null where the sun does not rise or set that day. */
export function sunTimesOn(day: Day, { lat, lon }: GeoPoint) {
  const localNoon = Date.parse(day) + DAY_MS * (0.5 - lon / 360);
  const { sunrise, sunset } = getTimes(new Date(localNoon), lat, lon);
  return { sunrise: sunrise?.getTime() ?? null, sunset: sunset?.getTime() ?? null };
}
