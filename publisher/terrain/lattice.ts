import { centreOf, type Bounds } from '@core/geo/coordinates';
import { METRES_PER_LATITUDE, metresPerLongitude } from '@core/geo/sphere';
import { interpolated } from '@core/numbers';
import type { Positions } from './raster';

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

/** Writes the positions of points at one latitude, NaN outside the bounds. False if none is inside. */
export function locateRow(lattice: Lattice, lat: number, lons: Float64Array, out: Positions) {
  const { nodesAcross, x, y } = lattice;
  const { west, south, east, north } = lattice.bounds;
  if (!(lat >= south && lat <= north)) return false;
  const up = (lat - south) / STEP_DEG;
  const firstNode = (up | 0) * nodesAcross;
  const northward = up - (up | 0);

  let node = -1;
  let [westX, westY, eastX, eastY] = [0, 0, 0, 0];
  for (let point = 0; point < lons.length; point++) {
    const lon = lons[point]!;
    if (!(lon >= west && lon <= east)) {
      out.x[point] = out.y[point] = NaN;
      continue;
    }
    const across = (lon - west) / STEP_DEG;
    if (node !== firstNode + (across | 0)) {
      node = firstNode + (across | 0);
      westX = interpolated(x[node]!, x[node + nodesAcross]!, northward);
      westY = interpolated(y[node]!, y[node + nodesAcross]!, northward);
      eastX = interpolated(x[node + 1]!, x[node + nodesAcross + 1]!, northward);
      eastY = interpolated(y[node + 1]!, y[node + nodesAcross + 1]!, northward);
    }
    out.x[point] = interpolated(westX, eastX, across - (across | 0));
    out.y[point] = interpolated(westY, eastY, across - (across | 0));
  }
  return node >= 0;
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
  const { lat, lon } = centreOf(lattice.bounds);
  return cellsPerMetre(lattice, lat, lon);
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
