import FlatQueue from 'flatqueue';
import { easedStep } from '../../../publisher/easing';
import { chanceFor } from '../chance';
import { gapM } from '../plane';
import { Raster } from './raster';
import type { FloorPoint } from './troughs';

const CELL_M = 40;

/** Rise over run of a valley's cross-section, from its middle outwards. */
const FLOOR_GRADIENT = 0.06;
const FLANK_GRADIENT = 0.64;
const HEADWALL_GRADIENT = 0.74;

/**
 * Raises the land from the valley floors outwards, ever steeper, as glaciers leave it: troughs
 * along the valleys and cirques around their heads. Ridges and horns form where flanks meet.
 */
export function raiseFlanks(floors: FloorPoint[], ruggedness: Raster): Raster {
  const heights = new Raster(CELL_M).fill(() => Infinity);
  const { side, values } = heights;
  const strata = chanceFor('flanks').noise(1500, 3);
  const hardness = new Raster(CELL_M).fill(
    (x, y) => (0.84 + 0.18 * ruggedness.at(x, y)) * Math.exp(0.42 * strata(x, y)),
  ).values;
  /** The index of the floor point that each cell's flank rises from. */
  const feet = new Int32Array(values.length);
  const halfWidthsM = floors.map(({ catchmentKm2 }) => 55 * catchmentKm2 ** 0.27 - 70);
  const settled = new Float32Array(values.length).fill(Infinity);
  const front = new FlatQueue<number>();

  for (const [index, point] of floors.entries()) {
    const cell = heights.cellAt(point);
    if (point.altitudeM >= values[cell]!) continue;
    values[cell] = point.altitudeM;
    feet[cell] = index;
    front.push(cell, point.altitudeM);
  }

  const reach = (cell: number, from: number) => {
    if (settled[cell] !== Infinity) return;
    const foot = feet[from]!;
    const outM = gapM(floors[foot]!, heights.spotOf(cell)) - halfWidthsM[foot]!;
    const gradient = flankGradient(outM, values[from]!) * hardness[cell]!;
    const altitudeM = marchedAltitude(settled, side, cell, gradient * CELL_M);
    if (altitudeM >= values[cell]!) return;
    values[cell] = altitudeM;
    feet[cell] = foot;
    front.push(cell, altitudeM);
  };
  while (front.length > 0) {
    const cell = front.pop()!;
    if (settled[cell] !== Infinity) continue;
    settled[cell] = values[cell]!;
    if (cell % side > 0) reach(cell - 1, cell);
    if (cell % side < side - 1) reach(cell + 1, cell);
    if (cell >= side) reach(cell - side, cell);
    if (cell < values.length - side) reach(cell + side, cell);
  }
  return heights;
}

/** `outM` is the distance beyond the edge of the valley's floor. */
function flankGradient(outM: number, altitudeM: number): number {
  const flank = (FLANK_GRADIENT - FLOOR_GRADIENT) * easedStep(-40, 240, outM);
  const headwall = (HEADWALL_GRADIENT - FLANK_GRADIENT) * easedStep(300, 750, outM);
  const onPastures = easedStep(1750, 1950, altitudeM) * easedStep(2500, 2150, altitudeM);
  const isHigh = easedStep(2250, 2800, altitudeM);
  return (FLOOR_GRADIENT + flank + headwall * isHigh) * (1 - 0.28 * onPastures);
}

/** The fast-marching step: the altitude that gives a cell its rise, whichever way the slope faces. */
function marchedAltitude(settled: Float32Array, side: number, cell: number, riseM: number): number {
  const column = cell % side;
  const inRow = Math.min(
    column > 0 ? settled[cell - 1]! : Infinity,
    column < side - 1 ? settled[cell + 1]! : Infinity,
  );
  const inColumn = Math.min(settled[cell - side] ?? Infinity, settled[cell + side] ?? Infinity);
  const differenceM = Math.abs(inRow - inColumn);
  if (differenceM >= riseM) return Math.min(inRow, inColumn) + riseM;
  return (inRow + inColumn + Math.sqrt(2 * riseM ** 2 - differenceM ** 2)) / 2;
}
