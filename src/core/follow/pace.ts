/** The guide times only the ascent. The same ground is reckoned at half that time on the way down. */
export const DESCENT_TIME_SHARE = 0.5;

/** Munter's measure of effort: 100 m of height count as much as a kilometre. */
export const effortKm = (distanceM: number, heightM: number): number =>
  distanceM / 1000 + heightM / 100;
