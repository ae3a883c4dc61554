import type { Bounds } from '@core/geo/coordinates';
import { metresPerLongitude, RADIANS } from '@core/geo/sphere';
import { MAP_TILE_PIXELS, TILE_SETS, type TileSet } from '@core/map/topo/tileFormat';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** A place's position among the tiles of a zoom. The whole part names its tile. */
export const tileColumnAt = (lon: number, z: number): number => ((lon + 180) / 360) * 2 ** z;
export const tileRowAt = (lat: number, z: number): number =>
  ((1 - Math.asinh(Math.tan(lat * RADIANS)) / Math.PI) / 2) * 2 ** z;

const lonOfColumn = (x: number, z: number) => (x / 2 ** z) * 360 - 180;
const latOfRow = (y: number, z: number) =>
  Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) / RADIANS;

export function tilesOver({ west, south, east, north }: Bounds, z: number): TileAddress[] {
  const tiles = [];
  for (let y = Math.floor(tileRowAt(north, z)); y < tileRowAt(south, z); y++) {
    for (let x = Math.floor(tileColumnAt(west, z)); x < tileColumnAt(east, z); x++) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

export const tileEntryName = (set: TileSet, { z, x, y }: TileAddress): string =>
  TILE_SETS[set].path.replace('{z}', `${z}`).replace('{x}', `${x}`).replace('{y}', `${y}`);

export const pixelSizeM = (z: number, lat: number): number =>
  (360 * metresPerLongitude(lat)) / 2 ** z / MAP_TILE_PIXELS;

/**
 * The latitudes and longitudes of a square of samples, `perTile` to a tile's side. They reach
 * `beyond` steps past every edge: -0.5 gives the centres of pixels.
 */
export function sampleAxes({ z, x, y }: TileAddress, perTile: number, beyond: number) {
  const length = perTile + 1 + 2 * beyond;
  const share = (at: number) => (at - beyond) / perTile;
  return {
    lats: Float64Array.from({ length }, (_, at) => latOfRow(y + share(at), z)),
    lons: Float64Array.from({ length }, (_, at) => lonOfColumn(x + share(at), z)),
  };
}

export function zoomsOf(set: TileSet): number[] {
  const { minzoom, maxzoom } = TILE_SETS[set];
  return Array.from({ length: maxzoom - minzoom + 1 }, (_, at) => minzoom + at);
}
