import { SIDE_M } from '../plane';
import type { Raster } from './raster';

const CELL_M = 40;
const MARGIN_M = 8000;
/** Slides the mirror image along the edge as it recedes, so that no symmetry shows. */
const SLIDE = 0.6;

/** A square of heights that reaches `marginM` beyond the massif on every side. */
export interface HeightSquare extends Pick<Raster, 'cellM' | 'side' | 'values'> {
  marginM?: number;
}

/** A coarse model with the massif mirrored all round it, as a horizon for the tours' pictures. */
export function backdropAround(heights: Raster): HeightSquare {
  const side = (SIDE_M + 2 * MARGIN_M) / CELL_M + 1;
  const values = new Float32Array(side ** 2).map((_, cell) => {
    const x = (cell % side) * CELL_M - MARGIN_M;
    const y = Math.floor(cell / side) * CELL_M - MARGIN_M;
    return heights.at(mirrored(x + SLIDE * beyondEdge(y)), mirrored(y - SLIDE * beyondEdge(x)));
  });
  return { cellM: CELL_M, side, values, marginM: MARGIN_M };
}

const beyondEdge = (metres: number) => Math.min(0, metres) + Math.max(0, metres - SIDE_M);

const mirrored = (metres: number) => metres - 2 * beyondEdge(metres);
