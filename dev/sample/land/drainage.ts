import FlatQueue from 'flatqueue';
import type { Chance } from '../chance';
import type { Spot } from '../plane';
import type { Raster } from './raster';

const UNREACHED = -1;

export interface Drainage {
  /** The cell that each cell's water runs to. An outlet names itself. */
  receivers: Int32Array;
  /** Every cell, each after its receiver. */
  upstream: Int32Array;
  catchmentsKm2: Float32Array;
}

/** Floods the land from its outlets, so that water finds a way out of every hollow. */
export function drainageOf(heights: Raster, outlets: Spot[], chance: Chance): Drainage {
  const { side, values } = heights;
  const receivers = new Int32Array(values.length).fill(UNREACHED);
  const bestFalls = new Float32Array(values.length);
  const upstream = new Int32Array(values.length);
  const shore = new FlatQueue<number>();
  for (const cell of new Set(outlets.map((outlet) => heights.cellAt(outlet)))) {
    receivers[cell] = cell;
    bestFalls[cell] = Infinity;
    shore.push(cell, values[cell]!);
  }
  for (let flooded = 0; shore.length > 0; flooded++) {
    const cell = shore.pop()!;
    upstream[flooded] = cell;
    bestFalls[cell] = Infinity;
    const column = cell % side;
    const row = (cell - column) / side;
    for (let south = row > 0 ? -1 : 0; south <= (row < side - 1 ? 1 : 0); south++) {
      for (let east = column > 0 ? -1 : 0; east <= (column < side - 1 ? 1 : 0); east++) {
        const next = cell + south * side + east;
        if (bestFalls[next] === Infinity) continue;
        // Strictly steepest descent would rule every gully along the grid.
        const whim = (0.3 + chance.next()) * (south && east ? Math.SQRT1_2 : 1);
        const fall = (values[next]! - values[cell]!) * whim;
        if (receivers[next] === UNREACHED) shore.push(next, values[next]!);
        else if (fall <= bestFalls[next]!) continue;
        receivers[next] = cell;
        bestFalls[next] = fall;
      }
    }
  }
  return { receivers, upstream, catchmentsKm2: catchments(receivers, upstream, heights.cellM) };
}

function catchments(receivers: Int32Array, upstream: Int32Array, cellM: number): Float32Array {
  const areasKm2 = new Float32Array(receivers.length).fill((cellM / 1000) ** 2);
  for (let at = upstream.length - 1; at >= 0; at--) {
    const cell = upstream[at]!;
    if (receivers[cell] !== cell) areasKm2[receivers[cell]!]! += areasKm2[cell]!;
  }
  return areasKm2;
}

/** The cells of each watercourse from its mouth to its source, each after the one that it joins. */
export function watercourses(drainage: Drainage, sourceKm2: number): number[][] {
  const { receivers, upstream, catchmentsKm2 } = drainage;
  const wetCells = upstream
    .filter((cell) => catchmentsKm2[cell]! >= sourceKm2 && receivers[cell] !== cell)
    .sort((a, b) => catchmentsKm2[b]! - catchmentsKm2[a]!);
  const courses: number[][] = [];
  const endingAt = new Map<number, number[]>();
  for (const cell of wetCells) {
    const below = receivers[cell]!;
    const course = endingAt.get(below) ?? [below];
    if (!endingAt.delete(below)) courses.push(course);
    course.push(cell);
    endingAt.set(cell, course);
  }
  return courses;
}
