/** Distances at equal steps from 0 to a length, both included, none longer than `stepM`. */
export function stationsAlong(lengthM: number, stepM: number): number[] {
  const steps = Math.max(1, Math.ceil(lengthM / stepM));
  return Array.from({ length: steps + 1 }, (_, step) => (lengthM * step) / steps);
}
