import simplify from 'simplify-js';
import type { Dot } from './frame';

/** Whole numbers, with a space only where no minus sign parts them. */
const written = (dots: Dot[]): string =>
  dots
    .flatMap(({ x, y }) => [x, y])
    .join(' ')
    .replaceAll(' -', '-');

const minus = (to: Dot, from: Dot): Dot => ({ x: to.x - from.x, y: to.y - from.y });
const stepsBetween = (dots: Dot[]): Dot[] => dots.slice(1).map((dot, at) => minus(dot, dots[at]!));
const isSame = (one: Dot, other: Dot | undefined) => one.x === other?.x && one.y === other.y;

function snapped(dots: Dot[], tolerance: number, grid: number): Dot[] {
  return simplify(dots, tolerance, true)
    .map(({ x, y }) => ({ x: Math.round(x / grid) * grid, y: Math.round(y / grid) * grid }))
    .filter((dot, at, all) => !isSame(dot, all[at - 1]));
}

export function straightPath(dots: Dot[], tolerance: number): string {
  const corners = snapped(dots, tolerance, 1);
  return corners.length < 2 ? '' : `M${written([corners[0]!])}l${written(stepsBetween(corners))}`;
}

/**
 * A curve that rounds each corner, from the middle of one side to the middle of the next. SVG's
 * `t` finds each corner by mirroring the one before, which is exact as they lie on even numbers.
 */
export function curvedPath(dots: Dot[], tolerance: number): string {
  const corners = snapped(dots, tolerance, 2);
  const [first, second] = corners;
  if (!first || !second || corners.length < 3) return straightPath(corners, 0);
  const middles = corners
    .slice(1)
    .map(({ x, y }, at) => ({ x: (x + corners[at]!.x) / 2, y: (y + corners[at]!.y) / 2 }));
  const isRing = isSame(first, corners.at(-1));
  if (isRing && corners.length < 4) return '';

  const start = middles[0]!;
  const [firstStep, ...steps] = stepsBetween(isRing ? [...middles, start] : middles);
  const curve = `q${written([minus(second, start), firstStep!])}${steps[0] ? `t${written(steps)}` : ''}`;
  if (isRing) return `M${written([start])}${curve}z`;
  const tail = minus(corners.at(-1)!, middles.at(-1)!);
  return `M${written([first])}l${written([minus(start, first)])}${curve}l${written([tail])}`;
}
