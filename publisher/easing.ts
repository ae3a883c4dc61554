/** Eases from 0 at `from` to 1 at `to`, and stays there. `from` may be the greater. */
export function easedStep(from: number, to: number, value: number): number {
  const share = (value - from) / (to - from);
  return share <= 0 ? 0 : share >= 1 ? 1 : share * share * (3 - 2 * share);
}
