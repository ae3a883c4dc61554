import { RADIANS } from '@core/geo/sphere';
import type { ElevationModel, PlacedRaster } from './elevationModel';
import type { Ground } from './ground';
import { cellsPerMetre, cellsPerMetreAtCentre, locateRow, type CellsPerMetre } from './lattice';
import { sharedRaster, type Raster } from './raster';

/** Metres of rise for a metre east and north, by Horn's method, at a cell inside the rim. */
function riseAt({ width, values }: Raster, cell: number, scale: CellsPerMetre) {
  const above = cell - width;
  const below = cell + width;
  const falling = values[below + 1]! - values[above - 1]!;
  const rising = values[above + 1]! - values[below - 1]!;
  // The method skips the cell itself, but a gap there must still give no answer.
  const gap = 0 * values[cell]!;
  const alongX = (falling + rising + 2 * (values[cell + 1]! - values[cell - 1]!)) / 8 + gap;
  const alongY = (falling - rising + 2 * (values[below]! - values[above]!)) / 8;
  return {
    east: alongX * scale.xEast + alongY * scale.yEast,
    north: alongX * scale.xNorth + alongY * scale.yNorth,
  };
}

const angleDeg = ({ east, north }: { east: number; north: number }) =>
  Math.atan(Math.sqrt(east * east + north * north)) / RADIANS;

/** Interpolated between the four cells around the point. Null unless all four have a slope. */
export function steepnessAt(
  { raster, lattice }: ElevationModel,
  lat: number,
  lon: number,
): ReturnType<Ground['steepness']> {
  const position = { x: new Float64Array(1), y: new Float64Array(1) };
  if (!locateRow(lattice, lat, Float64Array.of(lon), position)) return null;
  const x = position.x[0]! - 0.5;
  const y = position.y[0]! - 0.5;
  if (!(x >= 1 && y >= 1 && x < raster.width - 2 && y < raster.height - 2)) return null;

  const scale = cellsPerMetre(lattice, lat, lon);
  const sum = { slopeDeg: 0, east: 0, north: 0 };
  for (let corner = 0; corner < 4; corner++) {
    const column = Math.floor(x) + (corner % 2);
    const row = Math.floor(y) + (corner >> 1);
    const share = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
    const rise = riseAt(raster, row * raster.width + column, scale);
    // Angles are averaged, not rises: the two flanks of a sharp ridge must not cancel out.
    sum.slopeDeg += share * angleDeg(rise);
    sum.east += share * rise.east;
    sum.north += share * rise.north;
  }
  if (Number.isNaN(sum.slopeDeg)) return null;
  const uphillDeg = Math.atan2(sum.east, sum.north) / RADIANS;
  return { slopeDeg: sum.slopeDeg, aspectDeg: (uphillDeg + 180) % 360 };
}

/** The slope angle of every cell of a model, in degrees. */
export function slopeAngles({ raster: heights, lattice }: ElevationModel): PlacedRaster {
  const { width, height } = heights;
  const scale = cellsPerMetreAtCentre(lattice);
  const raster = sharedRaster(width, height);
  raster.values.fill(NaN);
  for (let row = 1; row < height - 1; row++) {
    for (let cell = row * width + 1; cell < (row + 1) * width - 1; cell++) {
      raster.values[cell] = angleDeg(riseAt(heights, cell, scale));
    }
  }
  return { raster, lattice, weights: null };
}
