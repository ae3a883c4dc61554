import type { VectorLayer } from '@core/map/topo/tileFormat';
import { fromGeojsonVt, type Feature } from '@maplibre/vt-pbf';

/** Units to a tile's side: as many as MapLibre itself keeps. */
export const TILE_UNITS = 8192;

/** Layers of a vector tile. Two such byte strings, joined, are one tile with the layers of both. */
export const vectorBytes = (layers: [VectorLayer, Feature[]][]): Uint8Array =>
  fromGeojsonVt(
    Object.fromEntries(
      layers.flatMap(([name, features]) => (features.length > 0 ? [[name, { features }]] : [])),
    ),
    { version: 2, extent: TILE_UNITS },
  );
