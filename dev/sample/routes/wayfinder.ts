import FlatQueue from 'flatqueue';
import type { Raster } from '../land/raster';
import { ironed, subdivided, type Spot } from '../plane';

/** What a way costs, in metres of easy level going. */
export interface Effort {
  /** The cost of a metre in each cell of the heights' grid. */
  ground: Raster;
  perMetreUp: number;
  perMetreDown: number;
  /** The search gives up beyond this. */
  limit: number;
}

export interface Ways {
  /** Infinity where the search did not get to. */
  costTo(goal: Spot): number;
  wayTo(goal: Spot): Spot[];
}

const REACH = 2;
const OFFSETS = [-2, -1, 0, 1, 2];
/** The king's and the knight's moves: sixteen headings. */
const MOVES = OFFSETS.flatMap((east) => OFFSETS.map((south) => ({ east, south }))).filter(
  ({ east, south }) => Math.abs(east) === 1 || Math.abs(south) === 1,
);

/** The least-cost ways from one start to everywhere within the limit, or until `goal` is reached. */
export function waysFrom(start: Spot, heights: Raster, effort: Effort, goal?: Spot): Ways {
  const { costs, previous } = search(
    heights,
    effort,
    heights.cellAt(start),
    goal && heights.cellAt(goal),
  );
  return {
    costTo: (end) => costs[heights.cellAt(end)]!,
    wayTo(end) {
      const between: Spot[] = [];
      for (
        let cell = previous[heights.cellAt(end)]!;
        previous[cell]! >= 0;
        cell = previous[cell]!
      ) {
        between.push(heights.spotOf(cell));
      }
      return ironed(subdivided([start, ...between.reverse(), end], heights.cellM / 2), 5);
    },
  };
}

function search(heights: Raster, effort: Effort, start: number, goal: number | undefined) {
  const { side, cellM, values } = heights;
  const { perMetreUp, perMetreDown, limit } = effort;
  const ground = effort.ground.values;
  const steps = Int32Array.from(MOVES, ({ east, south }) => south * side + east);
  const runsM = Float64Array.from(MOVES, ({ east, south }) => Math.hypot(east, south) * cellM);
  const costs = new Float64Array(values.length).fill(Infinity);
  const previous = new Int32Array(values.length).fill(-1);
  const front = new FlatQueue<number>();
  costs[start] = 0;
  front.push(start, 0);

  while (front.length > 0 && front.peek() !== goal) {
    const cost = front.peekValue()!;
    const cell = front.pop()!;
    const column = cell % side;
    if (cost > costs[cell]! || column < REACH || column >= side - REACH) continue;
    if (cell < REACH * side || cell >= values.length - REACH * side) continue;
    for (let move = 0; move < steps.length; move++) {
      const next = cell + steps[move]!;
      const riseM = values[next]! - values[cell]!;
      const climbing = riseM * (riseM > 0 ? perMetreUp : -perMetreDown);
      const total = cost + (runsM[move]! * (ground[cell]! + ground[next]!)) / 2 + climbing;
      if (total >= costs[next]! || total > limit) continue;
      costs[next] = total;
      previous[next] = cell;
      front.push(next, total);
    }
  }
  return { costs, previous };
}
