import type { Bounds } from '@core/geo/coordinates';
import { TILE_SETS, type VectorLayer } from '@core/map/topo/tileFormat';
import GeoJSONVT from 'geojson-vt';
import type { DrawnFeature } from './drawnFeature';
import { tileEntryName, tilesOver, zoomsOf } from './tileGrid';
import { TILE_UNITS, vectorBytes } from './vectorBytes';

const SLICING = {
  maxZoom: TILE_SETS.vector.maxzoom,
  extent: TILE_UNITS,
  buffer: 128,
  tolerance: 5,
};

/** Cuts features into the region's vector tiles. Gives their bytes by entry name. */
export function featureTiles(
  layers: [VectorLayer, DrawnFeature[]][],
  bounds: Bounds,
): Map<string, Uint8Array> {
  const indexes = layers.map(([layer, features]) => ({
    layer,
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, SLICING),
  }));
  const tiles = zoomsOf('vector').flatMap((z) => tilesOver(bounds, z));
  return new Map(
    tiles.map((tile) => {
      const featuresOf = (index: GeoJSONVT) =>
        (index.getTile(tile.z, tile.x, tile.y)?.features ?? []).filter(
          ({ tags }) => Number(tags?.fromZoom) <= tile.z,
        );
      const bytes = vectorBytes(indexes.map(({ layer, index }) => [layer, featuresOf(index)]));
      return [tileEntryName('vector', tile), bytes];
    }),
  );
}
