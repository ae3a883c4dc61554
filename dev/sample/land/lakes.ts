import { interpolated } from '@core/numbers';
import { easedStep } from '../../../publisher/easing';
import { chanceFor } from '../chance';
import { edgeGapM, gapM, spacedOut, type Spot } from '../plane';
import type { Raster } from './raster';
import type { FloorPoint } from './troughs';

const RADII_M = [190, 140, 110, 90];
const LOWEST_M = 1850;
const SHORE_POINTS = 48;
/** How many radii from its middle a lake's basin blends into the land. */
const BASIN_RADII = 2.6;

export interface Lake extends Spot {
  shore: Spot[];
}

/** Levels the flattest of the high valley floors into lakes. */
export function floodLakes(heights: Raster, floors: FloorPoint[]): Lake[] {
  const broad = heights.resampled(160);
  const unevenness = (site: Spot) =>
    Math.max(...broad.cellsAround(site, 300).map((cell) => broad.slopeDeg(broad.spotOf(cell))));
  const sites = floors
    .filter((point) => point.altitudeM > LOWEST_M && edgeGapM(point) > 2500)
    .map(({ x, y }) => ({ x, y, unevenness: unevenness({ x, y }) }))
    .sort((a, b) => a.unevenness - b.unevenness);
  return spacedOut(sites, 4500)
    .slice(0, RADII_M.length)
    .map((site, at) => flood(heights, site, RADII_M[at]!));
}

function flood(heights: Raster, { x, y }: Spot, radiusM: number): Lake {
  const bays = chanceFor(`lake ${radiusM}`).noise(1.8, 2);
  const shoreM = (angle: number) => radiusM * (1 + 0.3 * bays(Math.cos(angle), Math.sin(angle)));
  const levelM = heights.at(x, y);
  for (const cell of heights.cellsAround({ x, y }, radiusM * BASIN_RADII * 1.5)) {
    const spot = heights.spotOf(cell);
    const radii = gapM(spot, { x, y }) / shoreM(Math.atan2(spot.y - y, spot.x - x));
    const outwards = easedStep(1, BASIN_RADII, radii);
    heights.values[cell] = interpolated(levelM, heights.values[cell]!, outwards);
  }
  const shore = Array.from({ length: SHORE_POINTS + 1 }, (_, at) => {
    const angle = (-2 * Math.PI * (at % SHORE_POINTS)) / SHORE_POINTS;
    return { x: x + shoreM(angle) * Math.cos(angle), y: y + shoreM(angle) * Math.sin(angle) };
  });
  return { x, y, shore };
}
