import { chanceFor } from '../chance';
import { ironed, type Spot } from '../plane';
import { drainageOf, watercourses } from './drainage';
import { raiseFlanks } from './flanks';
import { withHorns } from './horns';
import { floodLakes, type Lake } from './lakes';
import type { Raster } from './raster';
import { mapRuggedness } from './ruggedness';
import { layTroughs, outerValleyHeads, type FloorPoint } from './troughs';
import { branchValleys } from './valleys';
import { weathered } from './weathering';

const STREAM_KM2 = 0.3;
const SHORTEST_STREAM_CELLS = 9;

export interface Massif {
  /** The elevation model, at 10 m. */
  heights: Raster;
  /** The same at 40 m, for finding things. */
  overview: Raster;
  /** The main valley, then its long side valleys. */
  troughs: FloorPoint[][];
  highValleys: FloorPoint[];
  lakes: Lake[];
  /** Each from its source downwards. The first is the main valley's river. */
  streams: Spot[][];
}

/** Shapes the land drainage first, so that every valley leads somewhere. */
export function shapeMassif(): Massif {
  const troughs = layTroughs();
  const outerHeads = outerValleyHeads();
  const mouths = [troughs[0]![0]!, ...outerHeads];
  const lowFloors = [...troughs.flat(), ...outerHeads];
  const highValleys = branchValleys(lowFloors);
  const ruggedness = mapRuggedness();
  const flanks = raiseFlanks([...lowFloors, ...highValleys], ruggedness);
  const heights = weathered(withHorns(flanks, ruggedness), ruggedness, mouths);
  const lakes = floodLakes(heights, highValleys);
  const overview = heights.resampled(40);
  return { heights, overview, troughs, highValleys, lakes, streams: streamsOn(overview, mouths) };
}

function streamsOn(heights: Raster, mouths: Spot[]): Spot[][] {
  return watercourses(drainageOf(heights, mouths, chanceFor('streams')), STREAM_KM2)
    .filter((cells) => cells.length >= SHORTEST_STREAM_CELLS)
    .map((cells) => ironed(cells.map((cell) => heights.spotOf(cell)).reverse(), 3));
}
