import { RADIANS } from '@core/geo/sphere';
import { MAP_TILE_PIXELS as SIDE } from '@core/map/topo/tileFormat';
import sharp from 'sharp';
import { colourRamp, RAMP_STEPS } from '../colourRamp';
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

/** Snow, by the cosine of the light's angle on it: blue in the shade, warm white in the sun. */
const SNOW_TONES = Uint8ClampedArray.from(
  colourRamp([
    [-1, 92, 112, 150],
    [-0.35, 112, 133, 171],
    [0.1, 162, 181, 211],
    [0.4, 202, 214, 232],
    [SUN.up, 236, 240, 246],
    [0.86, 250, 251, 251],
    [1, 255, 254, 248],
  ]),
);
const TONES_PER_UNIT = RAMP_STEPS / 2;

/** Beyond a rise of 1 in 1 the ground darkens, so that a cliff shows even when it faces the sun. */
const CLIFF_SHADE = 0.9;

function lightOn(riseEast: number, riseNorth: number): number {
  const flatness = 1 / Math.sqrt(1 + riseEast * riseEast + riseNorth * riseNorth);
  const direct = (SUN.up - riseEast * SUN.east - riseNorth * SUN.north) * flatness;
  return Math.max(-1, direct - CLIFF_SHADE * Math.max(0, Math.SQRT1_2 - flatness));
}

/** Large pixels average slopes away, so small scales are drawn steeper than they are. */
const exaggerationAt = (pixelM: number) => Math.max(1, (pixelM / 20) ** 0.16);

export function reliefTile(models: PlacedRaster[], tile: TileAddress): Promise<Uint8Array> {
  const { lats, lons } = sampleAxes(tile, SIDE, 0.5);
  const heightsM = blendedGrid(models, lats, lons);
  const stride = lons.length;
  const pixels = new Uint8Array(SIDE * SIDE * 3);
  for (let row = 1, pixel = 0; row <= SIDE; row++) {
    const pixelM = pixelSizeM(tile.z, lats[row]!);
    const perMetre = exaggerationAt(pixelM) / (2 * pixelM);
    for (let at = row * stride + 1; at <= row * stride + SIDE; at++) {
      const light = lightOn(
        (heightsM[at + 1]! - heightsM[at - 1]!) * perMetre || 0,
        (heightsM[at - stride]! - heightsM[at + stride]!) * perMetre || 0,
      );
      const tone = 3 * (((light + 1) * TONES_PER_UNIT) | 0);
      pixels[pixel++] = SNOW_TONES[tone]!;
      pixels[pixel++] = SNOW_TONES[tone + 1]!;
      pixels[pixel++] = SNOW_TONES[tone + 2]!;
    }
  }
  return sharp(pixels, { raw: { width: SIDE, height: SIDE, channels: 3 } })
    .webp({ quality: 92, effort: 1, preset: 'photo' })
    .toBuffer();
}
