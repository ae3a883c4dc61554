import { interpolated } from '@core/numbers';
import { easedStep } from '../../../publisher/easing';
import { chanceFor } from '../chance';
import { closestTo, gapM, ironed, spacedOut, subdivided } from '../plane';
import { drainageOf, watercourses, type Drainage } from './drainage';
import { Raster } from './raster';
import { FLOOR_STEP_M, type FloorPoint } from './troughs';

const CELL_M = 160;
const SETTLING_ROUNDS = 6;
/** The catchment at which a valley begins, as a cirque. */
const CIRQUE_KM2 = 0.7;
/** Side valleys fall steeply into the glacier's trough below this band, and hang gently above it. */
const TROUGH_RIM = { fromM: 1750, toM: 2100 };

/** Lets streams compete for the ground between the troughs, and returns their valleys' floors. */
export function branchValleys(troughs: FloorPoint[]): FloorPoint[] {
  const chance = chanceFor('valleys');
  const unevenness = chance.noise(2200, 2);
  const sinks = spacedOut(troughs, CELL_M * 3);
  const heights = new Raster(CELL_M).fill(
    (x, y) => 2200 + gapM({ x, y }, closestTo({ x, y }, sinks)) / 18 + 26 * unevenness(x, y),
  );
  for (const point of troughs) heights.values[heights.cellAt(point)] = point.altitudeM;
  const hardness = new Raster(CELL_M).fill(chance.noise(1900));

  const settle = () => {
    const drainage = drainageOf(heights, troughs, chance);
    balance(heights, drainage, hardness);
    return drainage;
  };
  for (let round = 1; round < SETTLING_ROUNDS; round++) settle();
  const drainage = settle();
  return watercourses(drainage, CIRQUE_KM2).flatMap((cells) =>
    floorAlong(cells, heights, drainage),
  );
}

/** Gives each reach the gradient at which its stream cuts as fast as the land rises. */
function balance(heights: Raster, drainage: Drainage, hardness: Raster): void {
  for (const cell of drainage.upstream) {
    const below = drainage.receivers[cell]!;
    const belowM = heights.values[below]!;
    const catchmentKm2 = drainage.catchmentsKm2[cell]!;
    const inTrough = Math.min(0.55, 0.5 * catchmentKm2 ** -0.45);
    const hanging = Math.min(0.55, 0.2 * catchmentKm2 ** -0.45);
    const aboveRim = easedStep(TROUGH_RIM.fromM, TROUGH_RIM.toM, belowM);
    const gradient = interpolated(inTrough, hanging, aboveRim);
    const runM = gapM(heights.spotOf(cell), heights.spotOf(below));
    heights.values[cell] = belowM + runM * gradient * (1 + 0.55 * hardness.values[cell]!);
  }
}

function floorAlong(cells: number[], heights: Raster, drainage: Drainage): FloorPoint[] {
  const spots = ironed(
    cells.map((cell) => heights.spotOf(cell)),
    3,
  );
  return cells.slice(1).flatMap((cell, at) => {
    const fromM = heights.values[cells[at]!]!;
    const riseM = heights.values[cell]! - fromM;
    return subdivided(spots.slice(at, at + 2), FLOOR_STEP_M).map((spot, step, { length }) => ({
      ...spot,
      altitudeM: fromM + (riseM * step) / (length - 1),
      catchmentKm2: drainage.catchmentsKm2[cell]!,
    }));
  });
}
