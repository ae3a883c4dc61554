/** A normally distributed number, with a standard deviation of 1, from uniform ones. */
export const bellCurve = (uniform: () => number = Math.random): number =>
  Math.sqrt(-2 * Math.log(1 - uniform())) * Math.cos(2 * Math.PI * uniform());
