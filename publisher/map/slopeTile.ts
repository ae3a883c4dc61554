import { MAP_TILE_PIXELS as SIDE, SLOPE_CODING } from '@core/map/topo/tileFormat';
import { clamped } from '@core/numbers';
import sharp from 'sharp';
import type { PlacedRaster } from '../terrain/elevationModel';
import { blendedGrid } from '../terrain/sampling';
import { sampleAxes, type TileAddress } from './tileGrid';

/** Null where no pixel has an angle. */
export async function slopeTile(
  angles: PlacedRaster[],
  tile: TileAddress,
): Promise<Uint8Array | null> {
  const { lats, lons } = sampleAxes(tile, SIDE, -0.5);
  const anglesDeg = blendedGrid(angles, lats, lons);
  if (anglesDeg.every(Number.isNaN)) return null;

  const { redPerDeg, gentlestDeg, steepestDeg, unknownRed } = SLOPE_CODING;
  const pixels = new Uint8Array(SIDE * SIDE * 3);
  for (let at = 0; at < anglesDeg.length; at++) {
    const wholeDeg = Math.floor(clamped(anglesDeg[at]!, gentlestDeg, steepestDeg));
    // The middle of the whole degree, so that rounding never moves an angle out of its class.
    pixels[at * 3] = Number.isNaN(wholeDeg) ? unknownRed : (wholeDeg + 0.5) * redPerDeg;
  }
  return sharp(pixels, { raw: { width: SIDE, height: SIDE, channels: 3 } })
    .webp({ lossless: true, effort: 1 })
    .toBuffer();
}
