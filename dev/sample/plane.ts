import { RADIANS } from '@core/geo/sphere';
import { interpolated, sumOf } from '@core/numbers';

/** The side of the square that the massif fills. */
export const SIDE_M = 20_480;

/** A place in the massif, in metres east and south of its north-west corner. */
export interface Spot {
  x: number;
  y: number;
}

export const gapM = (a: Spot, b: Spot): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const edgeGapM = ({ x, y }: Spot): number => Math.min(x, y, SIDE_M - x, SIDE_M - y);

/** Clockwise from north. */
export const courseDeg = (from: Spot, to: Spot): number =>
  Math.atan2(to.x - from.x, from.y - to.y) / RADIANS;

const partWay = (from: Spot, to: Spot, share: number): Spot => ({
  x: interpolated(from.x, to.x, share),
  y: interpolated(from.y, to.y, share),
});

export const trailLengthM = (trail: Spot[]): number =>
  sumOf(trail.map((spot, at) => gapM(trail[at - 1] ?? spot, spot)));

export const closestTo = <T extends Spot>(spot: Spot, others: readonly T[]): T =>
  others.reduce((best, other) => (gapM(other, spot) < gapM(best, spot) ? other : best));

export const isWithin = (reachM: number, spot: Spot, others: readonly Spot[]): boolean =>
  others.some((other) => gapM(other, spot) < reachM);

/** Takes candidates in their order, skipping those too close to one already taken. */
export function spacedOut<T extends Spot>(candidates: T[], spacingM: number): T[] {
  const taken: T[] = [];
  for (const spot of candidates) if (!isWithin(spacingM, spot, taken)) taken.push(spot);
  return taken;
}

/** Irons out the corners that a grid leaves in a trail. The ends stay. */
export function ironed(trail: Spot[], passes: number): Spot[] {
  if (passes === 0) return trail;
  const once = trail.map((spot, at) => {
    const [before, after] = [trail[at - 1], trail[at + 1]];
    return before && after ? partWay(spot, partWay(before, after, 0.5), 0.5) : spot;
  });
  return ironed(once, passes - 1);
}

/** The same trail, with no step longer than `stepM`. */
export function subdivided(trail: Spot[], stepM: number): Spot[] {
  return trail.flatMap((spot, at) => {
    const next = trail[at + 1];
    if (!next) return [spot];
    const steps = Math.ceil(gapM(spot, next) / stepM);
    return Array.from({ length: steps }, (_, step) => partWay(spot, next, step / steps));
  });
}
