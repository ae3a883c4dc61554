import type { Bounds } from '@core/geo/coordinates';
import { metresPerLongitude } from '@core/geo/sphere';
import { MAP_TILE_PIXELS, TILE_SETS, type TileSet } from '@core/map/topo/tileFormat';
import { fromMercator, toMercator } from '@core/geo/mercator';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export function tilesOver({ west, south, east, north }: Bounds, z: number): TileAddress[] {
  const first = toMercator({ lat: north, lon: west });
  const last = toMercator({ lat: south, lon: east });
  const across = 2 ** z;
  const tiles = [];
  for (let y = Math.floor(first.y * across); y < last.y * across; y++) {
    for (let x = Math.floor(first.x * across); x < last.x * across; x++) tiles.push({ z, x, y });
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
  const diagonal = Array.from({ length }, (_, at) => {
    const share = (at - beyond) / perTile;
    return fromMercator({ x: (x + share) / 2 ** z, y: (y + share) / 2 ** z });
  });
  return {
    lats: Float64Array.from(diagonal, ({ lat }) => lat),
    lons: Float64Array.from(diagonal, ({ lon }) => lon),
  };
}

export function zoomsOf(set: TileSet): number[] {
  const { minzoom, maxzoom } = TILE_SETS[set];
  return Array.from({ length: maxzoom - minzoom + 1 }, (_, at) => minzoom + at);
}
