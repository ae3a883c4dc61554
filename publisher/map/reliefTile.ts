import { RADIANS } from '@core/geo/sphere';
import { LEVEL_GROUND_GREY, MAP_TILE_PIXELS as SIDE } from '@core/map/topo/tileFormat';
import sharp from 'sharp';
import type { PlacedRaster } from '../terrain/elevationModel';
import { blendedGrid } from '../terrain/sampling';
import { pixelSizeM, sampleAxes, type TileAddress } from './tileGrid';

/** Light from the north-west, without which ridges read as valleys. */
const SUN_AZIMUTH = 315 * RADIANS;
const SUN_HEIGHT = 42 * RADIANS;
const SUN = {
  east: Math.sin(SUN_AZIMUTH) * Math.cos(SUN_HEIGHT),
  north: Math.cos(SUN_AZIMUTH) * Math.cos(SUN_HEIGHT),
  up: Math.sin(SUN_HEIGHT),
};

const GREYS_PER_LIGHT = (255 - LEVEL_GROUND_GREY) / (1 - SUN.up);

/** Beyond a rise of 1 in 1 the ground darkens, so that a cliff shows even when it faces the sun. */
const CLIFF_SHADE = 0.9;

/** From 1 for ground that faces the sun, through 0 where the light grazes it, to below. */
function lightOn(riseEast: number, riseNorth: number): number {
  const flatness = 1 / Math.sqrt(1 + riseEast * riseEast + riseNorth * riseNorth);
  const direct = (SUN.up - riseEast * SUN.east - riseNorth * SUN.north) * flatness;
  return direct - CLIFF_SHADE * Math.max(0, Math.SQRT1_2 - flatness);
}

/** Large pixels average slopes away, so small scales are drawn steeper than they are. */
const exaggerationAt = (pixelM: number) => Math.max(1, (pixelM / 20) ** 0.16);

export function reliefTile(models: PlacedRaster[], tile: TileAddress): Promise<Uint8Array> {
  const { lats, lons } = sampleAxes(tile, SIDE, 0.5);
  const heightsM = blendedGrid(models, lats, lons);
  const stride = lons.length;
  const pixels = new Uint8ClampedArray(SIDE * SIDE);
  for (let row = 1, pixel = 0; row <= SIDE; row++) {
    const pixelM = pixelSizeM(tile.z, lats[row]!);
    const perMetre = exaggerationAt(pixelM) / (2 * pixelM);
    for (let at = row * stride + 1; at <= row * stride + SIDE; at++) {
      const light = lightOn(
        (heightsM[at + 1]! - heightsM[at - 1]!) * perMetre || 0,
        (heightsM[at - stride]! - heightsM[at + stride]!) * perMetre || 0,
      );
      pixels[pixel++] = 255 - (1 - light) * GREYS_PER_LIGHT;
    }
  }
  return sharp(pixels, { raw: { width: SIDE, height: SIDE, channels: 1 } })
    .webp({ quality: 86, effort: 1 })
    .toBuffer();
}
