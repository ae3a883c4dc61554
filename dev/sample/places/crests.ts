import type { Massif } from '../land/massif';
import type { Raster } from '../land/raster';
import { edgeGapM, isWithin, spacedOut, type Spot } from '../plane';

const LOWEST_M = 1950;
const EDGE_MARGIN_M = 600;
/** A summit is the highest ground within this distance. */
const DOMINANCE_M = 110;
const RING = Array.from({ length: 16 }, (_, at) => (at * Math.PI) / 8);

const isHighAndInside = (overview: Raster, cell: number) =>
  overview.values[cell]! > LOWEST_M && edgeGapM(overview.spotOf(cell)) > EDGE_MARGIN_M;

/** Highest first. */
export function findSummits({ heights, overview }: Massif): Spot[] {
  const { side, values } = overview;
  const tops = overview
    .spotsWhere(
      (altitudeM, cell) =>
        altitudeM >
          Math.max(
            values[cell - 1]!,
            values[cell + 1]!,
            values[cell - side]!,
            values[cell + side]!,
          ) &&
        isHighAndInside(overview, cell) &&
        highestCell(overview, overview.spotOf(cell), DOMINANCE_M) === cell,
    )
    .map((top) => heights.spotOf(highestCell(heights, top, overview.cellM * 1.5)));
  return spacedOut(
    tops.sort((a, b) => heights.on(b) - heights.on(a)),
    600,
  );
}

const highestCell = (heights: Raster, centre: Spot, radiusM: number): number =>
  heights
    .cellsAround(centre, radiusM)
    .reduce((best, cell) => (heights.values[cell]! > heights.values[best]! ? cell : best));

/** Level places from which the ground rises on two sides and falls on the two between. */
export function findPasses({ overview }: Massif, summits: Spot[]): Spot[] {
  const saddles = overview
    .spotsWhere(
      (_, cell) => isHighAndInside(overview, cell) && overview.slopeDeg(overview.spotOf(cell)) < 9,
    )
    .map((spot) => ({ ...spot, depthM: saddleDepthM(overview, spot) }))
    .filter((saddle) => saddle.depthM > 12 && !isWithin(300, saddle, summits));
  return spacedOut(
    saddles.sort((a, b) => b.depthM - a.depthM),
    1200,
  );
}

function saddleDepthM(heights: Raster, { x, y }: Spot): number {
  const rises = RING.map(
    (angle) => heights.at(x + 200 * Math.cos(angle), y + 200 * Math.sin(angle)) - heights.at(x, y),
  );
  const quarterOn = (at: number, quarters: number) => rises[(at + quarters * 4) % RING.length]!;
  return Math.max(
    ...rises.map((riseM, at) =>
      Math.min(riseM, -quarterOn(at, 1), quarterOn(at, 2), -quarterOn(at, 3)),
    ),
  );
}
