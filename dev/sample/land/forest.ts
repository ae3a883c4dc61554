import { RADIANS } from '@core/geo/sphere';
import { contours } from 'd3-contour';
import { easedStep } from '../../../publisher/easing';
import { chanceFor } from '../chance';
import { gapM, ironed, type Spot } from '../plane';
import type { Massif } from './massif';
import { Raster } from './raster';

const TREE_LINE_M = 1840;
/** How much higher trees climb on a south face than on level ground. */
const SUNNY_SIDE_M = 50;
const CLEARING_M = 260;
const SMALLEST_WOOD_CORNERS = 8;

/** Above 0 where trees stand: below the tree line, but not on meadows, cliffs or in clearings. */
export function growForest({ overview, lakes, streams }: Massif, clearings: Spot[]): Raster {
  const chance = chanceFor('forest');
  const [raggedness, glades] = [chance.noise(520, 3), chance.noise(700, 3)];
  const forest = new Raster(overview.cellM).fill((x, y, cell) => {
    const belowLineM = TREE_LINE_M - overview.values[cell]!;
    if (belowLineM < -250) return -1;
    const slopeDeg = overview.slopeDeg({ x, y });
    const warmthM = -SUNNY_SIDE_M * Math.cos(overview.aspectDeg({ x, y }) * RADIANS);
    const climate = (belowLineM + warmthM + 75 * raggedness(x, y)) / 150;
    const soil = easedStep(5, 19, slopeDeg) * easedStep(54, 42, slopeDeg) * 1.3 - 0.9;
    return Math.min(climate, soil + 0.7 * glades(x, y));
  });
  for (const clearing of [...clearings, ...lakes, ...lakes.flatMap(({ shore }) => shore)]) {
    for (const cell of forest.cellsAround(clearing, CLEARING_M)) {
      forest.values[cell]! -= 2 * easedStep(CLEARING_M, 0, gapM(clearing, forest.spotOf(cell)));
    }
  }
  // Avalanches keep the stream beds open.
  for (const spot of streams.flat()) forest.values[forest.cellAt(spot)]! -= 0.9;
  return forest.soften(0.6);
}

/** Each wood as its outline, then the outlines of its glades. */
export function woodOutlines(forest: Raster): Spot[][][] {
  const { side, cellM, values } = forest;
  // The tracer puts each value in the middle of its cell.
  const toSpot = ([column, row]: number[]) => ({
    x: (column! - 0.5) * cellM,
    y: (row! - 0.5) * cellM,
  });
  return contours()
    .size([side, side])
    .contour(Array.from(values), 0)
    .coordinates.filter(([outline]) => outline!.length >= SMALLEST_WOOD_CORNERS)
    .map((rings) =>
      rings
        .filter((ring) => ring.length >= SMALLEST_WOOD_CORNERS)
        .map((ring) => ironed(ring.map(toSpot), 1)),
    );
}
