export const clamped = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

/** `from` at a share of 0, and `to` at 1. */
export const interpolated = (from: number, to: number, share: number): number =>
  from + (to - from) * share;

export const sumOf = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

/** The values, or null if any one of them is missing. */
export const ifAllKnown = (values: (number | null)[]): number[] | null =>
  values.every((value) => value !== null) ? values : null;
