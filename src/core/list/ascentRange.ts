export const ASCENT_STEP_M = 100;

/** Both ends are included. Null leaves an end open, also for the tours of a later edition. */
export interface AscentRange {
  fromM: number | null;
  toM: number | null;
}
export type RangeEnd = keyof AscentRange;

export const ANY_ASCENT: AscentRange = { fromM: null, toM: null };

export const isAnyAscent = ({ fromM, toM }: AscentRange): boolean => fromM === null && toM === null;

export const holdsAscent = ({ fromM, toM }: AscentRange, ascentM: number): boolean =>
  ascentM >= (fromM ?? -Infinity) && ascentM <= (toM ?? Infinity);

/** What a range is chosen from: whole steps around the book's ascents, and the tours in each. */
export interface AscentScale extends Record<RangeEnd, number> {
  counts: number[];
}

export function ascentScale(ascentsM: number[]): AscentScale {
  const steps = ascentsM.map((ascentM) => Math.floor(ascentM / ASCENT_STEP_M));
  const [first, last] = steps.length > 0 ? [Math.min(...steps), Math.max(...steps)] : [0, 0];
  const counts = new Array<number>(last - first + 1).fill(0);
  for (const step of steps) counts[step - first]!++;
  return { fromM: first * ASCENT_STEP_M, toM: (last + 1) * ASCENT_STEP_M, counts };
}

export const endsOn = (scale: AscentScale, range: AscentRange): Record<RangeEnd, number> => ({
  fromM: Math.max(range.fromM ?? -Infinity, scale.fromM),
  toM: Math.min(range.toM ?? Infinity, scale.toM),
});

/** Moves one end to the nearest step. The ends stay a step apart, so either can be taken again. */
export function withEndAt(
  scale: AscentScale,
  range: AscentRange,
  end: RangeEnd,
  metres: number,
): AscentRange {
  const { fromM, toM } = endsOn(scale, range);
  const steppedM = Math.round(metres / ASCENT_STEP_M) * ASCENT_STEP_M;
  if (end === 'fromM') {
    const movedM = Math.min(steppedM, toM - ASCENT_STEP_M);
    return { ...range, fromM: movedM > scale.fromM ? movedM : null };
  }
  const movedM = Math.max(steppedM, fromM + ASCENT_STEP_M);
  return { ...range, toM: movedM < scale.toM ? movedM : null };
}
