import type { GeoPoint } from '@core/geo/coordinates';
import { mapInfoSchema } from '@core/map/mapInfo';
import { STEEPNESS_CLASSES } from '@core/map/slopeClasses';
import { MAP_TILE_PIXELS, type TileSet, type VectorLayer } from '@core/map/topo/tileFormat';
import { topoStyle } from '@core/map/topo/topoStyle';
import { toMercator } from '@core/geo/mercator';
import { clamped } from '@core/numbers';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import sharp from 'sharp';
import { tileEntryName } from '../../../publisher/map/tileGrid';

/** Reads a built map as a map view would. */
export function readMap(entries: { name: string; bytes: Uint8Array }[]) {
  const files = new Map(entries.map(({ name, bytes }) => [name, bytes]));
  const info = mapInfoSchema.parse(JSON.parse(new TextDecoder().decode(files.get('map.json'))));
  const archive = { address: 'file:///map', info };
  const { layers } = topoStyle({ archive, layer: 'terrain', dark: false, slope: true });
  const paint = layers.find((layer) => layer.type === 'color-relief')?.paint;
  const ramp = (paint?.['color-relief-color'] as (number | string)[]).slice(3);
  const images = new Map<string, Uint8Array>();

  function locate(set: TileSet, z: number, point: GeoPoint) {
    const plane = toMercator(point);
    const [x, y] = [plane.x * 2 ** z, plane.y * 2 ** z];
    const tile = { z, x: Math.floor(x), y: Math.floor(y) };
    const pixel = (share: number) =>
      clamped(share * MAP_TILE_PIXELS - 0.5, 0, MAP_TILE_PIXELS - 1.001);
    return { tile, name: tileEntryName(set, tile), x: pixel(x % 1), y: pixel(y % 1) };
  }

  /** The red channel between the four nearest pixels. Null where there is no tile. */
  async function redAt(set: TileSet, z: number, point: GeoPoint) {
    const { name, x, y } = locate(set, z, point);
    if (!files.has(name)) return null;
    const pixels = images.get(name) ?? (await sharp(files.get(name)).raw().toBuffer());
    images.set(name, pixels);
    const along = (row: number) => {
      const at = (row * MAP_TILE_PIXELS + Math.floor(x)) * 3;
      return pixels[at]! * (1 - (x % 1)) + pixels[at + 3]! * (x % 1);
    };
    return along(Math.floor(y)) * (1 - (y % 1)) + along(Math.floor(y) + 1) * (y % 1);
  }

  /** The first degree of the class whose colour the style draws, or what it draws instead. */
  async function slopeAt(z: number, point: GeoPoint) {
    const red = await redAt('slope', z, point);
    if (red === null) return 'hatched';
    const gaps = ramp.map((stop) =>
      typeof stop === 'number' ? Math.abs(stop - (red * 256 - 32768)) : Infinity,
    );
    const drawn = ramp[gaps.indexOf(Math.min(...gaps)) + 1];
    if (drawn === 'rgba(0, 0, 0, 0)') return 'hatched';
    return STEEPNESS_CLASSES.find(({ colour }) => colour === drawn)?.fromDeg ?? 'gentle';
  }

  /** One layer of the tile that holds a point, as GeoJSON. */
  function featuresAt(layerName: VectorLayer, z: number, point: GeoPoint) {
    const { tile, name } = locate('vector', z, point);
    const layer = new VectorTile(new PbfReader(files.get(name) ?? new Uint8Array())).layers[
      layerName
    ];
    if (!layer) return [];
    return Array.from({ length: layer.length }, (_, at) =>
      layer.feature(at).toGeoJSON(tile.x, tile.y, z),
    );
  }

  return { files, info, redAt, slopeAt, featuresAt };
}
