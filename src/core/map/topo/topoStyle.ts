import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Bounds } from '../../geo/coordinates';
import type { MapInfo } from '../mapInfo';
import { edgeLayers, marginSource } from './edgeLayers';
import { backdropLayers, groundLayers } from './groundLayers';
import { labelLayers } from './labelLayers';
import { landLayers } from './landLayers';
import { topoPalettes } from './palette';
import { GLYPHS_PATH, MAP_TILE_PIXELS, TILE_SETS, type TileSet } from './tileFormat';
import { wayLayers } from './wayLayers';

/** Every style has this layer. What is inserted before it lies over the map and under its names. */
export const TOPO_LABELS_LAYER = 'topo-labels';

interface MapArchive {
  /** The URL of the archive's folder. */
  address: string;
  info: MapInfo;
}

interface TopoOptions {
  archive: MapArchive | null;
  layer: 'terrain' | 'standard';
  dark: boolean;
  slope: boolean;
}

const labelsStart: LayerSpecification = {
  id: TOPO_LABELS_LAYER,
  type: 'background',
  layout: { visibility: 'none' },
};

const urlIn = ({ address }: MapArchive, path: string) =>
  `${address}${address.endsWith('/') ? '' : '/'}${path}`;

function sourcesOf(archive: MapArchive): StyleSpecification['sources'] {
  const { bounds, slopeBounds, reliefToZoom } = archive.info;
  const tileSize = MAP_TILE_PIXELS / 2;
  const tilesOf = (set: TileSet, { west, south, east, north }: Bounds) => {
    const { path, ...zooms } = TILE_SETS[set];
    const box: [number, number, number, number] = [west, south, east, north];
    return { tiles: [urlIn(archive, path)], bounds: box, ...zooms };
  };
  return {
    margin: marginSource(bounds),
    vector: { type: 'vector', ...tilesOf('vector', bounds) },
    relief: { type: 'raster', ...tilesOf('relief', bounds), maxzoom: reliefToZoom, tileSize },
    slope: {
      type: 'raster-dem',
      ...tilesOf('slope', slopeBounds ?? bounds),
      encoding: 'terrarium',
      tileSize,
    },
  };
}

/** The offline base map. It reads the archive's files and nothing else. */
export function topoStyle({ archive, layer, dark, slope }: TopoOptions): StyleSpecification {
  const colours = topoPalettes[dark ? 'dark' : 'light'];
  const look = { colours, dark, slope, terrain: layer === 'terrain' };
  if (!archive) return { version: 8, sources: {}, layers: [...backdropLayers(look), labelsStart] };
  return {
    version: 8,
    glyphs: urlIn(archive, GLYPHS_PATH),
    sources: sourcesOf(archive),
    layers: [
      ...backdropLayers(look),
      ...groundLayers(look),
      ...landLayers(look),
      ...wayLayers(look),
      ...edgeLayers(look),
      labelsStart,
      ...labelLayers(look),
    ],
  };
}
