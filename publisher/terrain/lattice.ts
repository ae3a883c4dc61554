import type { Bounds } from '@core/geo/coordinates';
import { METRES_PER_LATITUDE, metresPerLongitude } from '@core/geo/sphere';

/** Between nodes this far apart, a straight line is within 2 cm of the true projection. */
const STEP_DEG = 0.01;

/**
 * Where regular latitudes and longitudes fall in a raster, so that a sample needs no projection.
 * Positions are in cells from the raster's corner: the first cell's centre is (0.5, 0.5).
 */
export interface Lattice {
  bounds: Bounds;
  nodesAcross: number;
  x: Float64Array;
  y: Float64Array;
}

export function latticeOver(
  bounds: Bounds,
  toCells: (lat: number, lon: number) => [x: number, y: number],
): Lattice {
  const nodesAcross = Math.floor((bounds.east - bounds.west) / STEP_DEG) + 2;
  const nodesUp = Math.floor((bounds.north - bounds.south) / STEP_DEG) + 2;
  const x = new Float64Array(nodesAcross * nodesUp);
  const y = new Float64Array(x.length);
  for (let node = 0; node < x.length; node++) {
    const lat = bounds.south + Math.floor(node / nodesAcross) * STEP_DEG;
    [x[node], y[node]] = toCells(lat, bounds.west + (node % nodesAcross) * STEP_DEG);
  }
  return { bounds, nodesAcross, x, y };
}

/** One coordinate of a point, from `lattice.x` or `lattice.y`. NaN outside the bounds. */
export function cellPosition(
  { bounds, nodesAcross }: Lattice,
  axis: Float64Array,
  lat: number,
  lon: number,
): number {
  if (!(lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east)) {
    return NaN;
  }
  const across = (lon - bounds.west) / STEP_DEG;
  const up = (lat - bounds.south) / STEP_DEG;
  const below = (up | 0) * nodesAcross + (across | 0);
  const above = below + nodesAcross;
  const share = across - (across | 0);
  const south = axis[below]! + (axis[below + 1]! - axis[below]!) * share;
  const north = axis[above]! + (axis[above + 1]! - axis[above]!) * share;
  return south + (north - south) * (up - (up | 0));
}

/** How far a raster position moves for each metre walked east or north. */
export interface CellsPerMetre {
  xEast: number;
  xNorth: number;
  yEast: number;
  yNorth: number;
}

export function cellsPerMetre(lattice: Lattice, lat: number, lon: number): CellsPerMetre {
  const { bounds, nodesAcross, x, y } = lattice;
  const node =
    Math.floor((lat - bounds.south) / STEP_DEG) * nodesAcross +
    Math.floor((lon - bounds.west) / STEP_DEG);
  const eastM = STEP_DEG * metresPerLongitude(lat);
  const northM = STEP_DEG * METRES_PER_LATITUDE;
  return {
    xEast: (x[node + 1]! - x[node]!) / eastM,
    yEast: (y[node + 1]! - y[node]!) / eastM,
    xNorth: (x[node + nodesAcross]! - x[node]!) / northM,
    yNorth: (y[node + nodesAcross]! - y[node]!) / northM,
  };
}

export function cellsPerMetreAtCentre(lattice: Lattice): CellsPerMetre {
  const { west, south, east, north } = lattice.bounds;
  return cellsPerMetre(lattice, (south + north) / 2, (west + east) / 2);
}

/** The longer side of a cell, on the ground. */
export function cellSizeM(lattice: Lattice): number {
  const { xEast, xNorth, yEast, yNorth } = cellsPerMetreAtCentre(lattice);
  return 1 / Math.min(Math.hypot(xEast, xNorth), Math.hypot(yEast, yNorth));
}

/** The lattice of the same raster once `factor` × `factor` cells have become one. */
export const coarserLattice = (lattice: Lattice, factor: number): Lattice => ({
  ...lattice,
  x: lattice.x.map((cells) => cells / factor),
  y: lattice.y.map((cells) => cells / factor),
});
