import { MAP_TILE_PIXELS as SIDE, SLOPE_VALUES } from '@core/map/topo/tileFormat';
import sharp from 'sharp';
import type { PlacedRaster } from '../terrain/elevationModel';
import { blendedGrid } from '../terrain/sampling';
import { sampleAxes, type TileAddress } from './tileGrid';

/** In Terrarium's red this stands for zero, and in its blue for the half degree lost by flooring. */
const MIDDLE = 128;

/** Null where no pixel has an angle. */
export async function slopeTile(
  angles: PlacedRaster[],
  tile: TileAddress,
): Promise<Uint8Array | null> {
  const { lats, lons } = sampleAxes(tile, SIDE, -0.5);
  const anglesDeg = blendedGrid(angles, lats, lons);
  if (anglesDeg.every(Number.isNaN)) return null;

  const { gentlestDeg, steepestDeg, unknown } = SLOPE_VALUES;
  const pixels = new Uint8Array(SIDE * SIDE * 3).fill(MIDDLE);
  for (let at = 0; at < anglesDeg.length; at++) {
    const wholeDeg = Math.floor(Math.max(gentlestDeg, Math.min(steepestDeg, anglesDeg[at]!)));
    pixels[at * 3 + 1] = Number.isNaN(wholeDeg) ? unknown : wholeDeg;
  }
  return sharp(pixels, { raw: { width: SIDE, height: SIDE, channels: 3 } })
    .webp({ lossless: true, effort: 1 })
    .toBuffer();
}
