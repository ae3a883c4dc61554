import type { Bounds } from '@core/geo/coordinates';
import { MAP_TILE_PIXELS } from '@core/map/topo/tileFormat';
import type { Feature } from '@maplibre/vt-pbf';
import contour from 'maplibre-contour';
import simplify from 'simplify-js';
import type { PlacedRaster } from '../terrain/elevationModel';
import { blendedGrid } from '../terrain/sampling';
import { sampleAxes, type TileAddress } from './tileGrid';
import { TILE_UNITS, vectorBytes } from './vectorBytes';

const PLAIN_EVERY_M = 20;
const INDEX_EVERY_M = 100;

/** Samples past each edge, so that a line's stroke runs on into the next tile. */
const OVERLAP = 2;

/** Lines are traced this much finer than they are stored: rounding must not steer simplifying. */
const PRECISION = 16;

/** In tile units. A ring smaller than this is a speck, not a knoll. */
const LEAST_RING = 20;

const DETAIL = {
  fine: { samples: MAP_TILE_PIXELS * 2, tolerance: 0.45 },
  coarse: { samples: MAP_TILE_PIXELS, tolerance: 1.2 },
  far: { samples: MAP_TILE_PIXELS, tolerance: 3 },
};

export interface ContourTask {
  tile: TileAddress;
  detail: keyof typeof DETAIL;
}

export function contourTile(
  models: PlacedRaster[],
  bounds: Bounds,
  { tile, detail }: ContourTask,
): Uint8Array {
  const { samples, tolerance } = DETAIL[detail];
  const { lats, lons } = sampleAxes(tile, samples, OVERLAP);
  const heightsM = blendedGrid(
    models,
    lats.map((lat) => (lat >= bounds.south && lat <= bounds.north ? lat : NaN)),
    lons.map((lon) => (lon >= bounds.west && lon <= bounds.east ? lon : NaN)),
  );
  const side = lons.length;
  const unitsPerSample = (TILE_UNITS / samples) * PRECISION;
  const traced = contour.generateIsolines(
    detail === 'far' ? INDEX_EVERY_M : PLAIN_EVERY_M,
    new contour.HeightTile(side, side, (x, y) => heightsM[y * side + x]!),
    (side - 1) * unitsPerSample,
    0,
  );

  const toUnits = (value: number) => Math.round((value - OVERLAP * unitsPerSample) / PRECISION);
  const features = Object.entries(traced).flatMap(([altitude, lines]): Feature[] => {
    const geometry = lines
      .map((line) => simplify(pointsOf(line), tolerance * PRECISION, true))
      .map((points) => points.map(({ x, y }): [number, number] => [toUnits(x), toUnits(y)]))
      .filter((line) => !isSpeck(line));
    const kind = Number(altitude) % INDEX_EVERY_M === 0 ? 'index' : 'plain';
    return geometry.length > 0 ? [{ type: 2, tags: { kind, altitude }, geometry }] : [];
  });
  return vectorBytes([['contours', features]]);
}

function pointsOf(flat: number[]) {
  const points = [];
  for (let at = 0; at < flat.length; at += 2) points.push({ x: flat[at]!, y: flat[at + 1]! });
  return points;
}

function isSpeck(line: [number, number][]): boolean {
  const [firstX, firstY] = line[0]!;
  const [lastX, lastY] = line.at(-1)!;
  if (firstX !== lastX || firstY !== lastY) return false;
  return line.every(([x, y]) => Math.hypot(x - firstX, y - firstY) < LEAST_RING);
}
