import type { Massif } from '../land/massif';
import type { Raster } from '../land/raster';
import { edgeGapM, isWithin, spacedOut, type Spot } from '../plane';

const LOWEST_M = 2000;
const EDGE_MARGIN_M = 600;
/** A summit is the highest ground within this distance. */
const DOMINANCE_M = 170;
const RING_M = 200;
const HORN_DROP_M = 150;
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

/** How much higher than a spot the ground is, all round it. */
const risesAround = ({ x, y }: Spot, heights: Raster): number[] =>
  RING.map(
    (angle) =>
      heights.at(x + RING_M * Math.cos(angle), y + RING_M * Math.sin(angle)) - heights.at(x, y),
  );

export const summitShape = (summit: Spot, { overview }: Massif): 'horn' | 'dome' =>
  Math.min(...risesAround(summit, overview)) < -HORN_DROP_M ? 'horn' : 'dome';

function saddleDepthM(heights: Raster, spot: Spot): number {
  const rises = risesAround(spot, heights);
  const quarterOn = (at: number, quarters: number) => rises[(at + quarters * 4) % RING.length]!;
  return Math.max(
    ...rises.map((riseM, at) =>
      Math.min(riseM, -quarterOn(at, 1), quarterOn(at, 2), -quarterOn(at, 3)),
    ),
  );
}
