import { easedStep } from '../easing';
import { VIEW_HEIGHT } from './sheet';

/** The side of the square of grain, which repeats. A power of two. */
const GRAIN_SIDE = 512;

/** Always the same value from 0 to 1 for the same two integers. */
export function scatter(a: number, b: number): number {
  let bits = Math.imul(a, 0x27d4eb2d) ^ Math.imul(b + 1, 0x165667b1);
  bits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

/** Smooth noise from -1 to 1 with bumps of `size` texels. */
function bumps(x: number, y: number, size: number): number {
  const period = GRAIN_SIDE / size;
  const [column, row] = [Math.floor(x / size), Math.floor(y / size)];
  const [across, down] = [easedStep(0, size, x % size), easedStep(0, size, y % size)];
  const [left, right] = [
    (column % period) + size * GRAIN_SIDE,
    ((column + 1) % period) + size * GRAIN_SIDE,
  ];
  const [top, bottom] = [row % period, (row + 1) % period];
  const upper = scatter(left, top) * (1 - across) + scatter(right, top) * across;
  const lower = scatter(left, bottom) * (1 - across) + scatter(right, bottom) * across;
  return 2 * (upper + (lower - upper) * down) - 1;
}

const GRAIN = new Float32Array(GRAIN_SIDE * VIEW_HEIGHT).map((_, texel) => {
  const [x, y] = [Math.floor(texel / VIEW_HEIGHT), texel % VIEW_HEIGHT];
  const ribs =
    0.55 -
    0.7 * Math.abs(bumps(x * 3 + y, y, 64)) -
    0.8 * Math.abs(bumps(x * 4 + VIEW_HEIGHT - y, y + x, 32));
  const ledges = 0.42 * bumps(x + 3, 3 * y + x, 16);
  return ribs + ledges + 0.36 * bumps(x + 1, y + 2, 4) + 0.12 * bumps(x, y, 2);
});

/** The craggy texture that no elevation model resolves, down one column: heights about 0. */
export function grainDown(x: number): Float32Array {
  const first = (x & (GRAIN_SIDE - 1)) * VIEW_HEIGHT;
  return GRAIN.subarray(first, first + VIEW_HEIGHT);
}
