import { easedStep } from '../../../publisher/easing';
import { chanceFor } from '../chance';
import { SIDE_M } from '../plane';
import { Raster } from './raster';

/** From 0 in the soft, grassy schists, mostly north, to 1 in the gneiss horns, mostly south. */
export function mapRuggedness(): Raster {
  const patches = chanceFor('rock').noise(5200);
  return new Raster(160).fill((x, y) => easedStep(0.1, 1.05, y / SIDE_M + 0.5 * patches(x, y)));
}
