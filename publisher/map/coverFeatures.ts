import { boundsOf, type Bounds } from '@core/geo/coordinates';
import type { Position } from 'geojson';
import type { Words } from '../problem';
import { readCover, type CoverFeature } from '../terrain/cover';
import { COVER_LAYERS, type TerrainSource } from '../terrain/ground';
import { boxAround, overlapOf } from './boxes';
import {
  drawnFeature,
  typesettable,
  type DrawnFeature,
  type DrawnProperties,
} from './drawnFeature';

type CoverLayer = (typeof COVER_LAYERS)[number];
type Cover = Record<CoverLayer, CoverFeature[]>;

export async function readAllCover(files: TerrainSource['cover']): Promise<Cover> {
  const cover: Cover = { forest: [], water: [], roads: [], paths: [] };
  for (const layer of COVER_LAYERS) {
    const file = files[layer];
    if (file) cover[layer] = await readCover(file);
  }
  return cover;
}

type Drawing = (properties: CoverFeature['properties'], isArea: boolean) => DrawnProperties | null;

const drawings: Record<CoverLayer, Drawing> = {
  forest: (_, isArea) => (isArea ? { kind: 'forest', fromZoom: 0 } : null),
  water({ class: type, name, tunnel }, isArea) {
    if (isArea) return { kind: 'lake', fromZoom: 0, name: '' };
    if (tunnel) return null;
    const isRiver = /river|canal/.test(type);
    return {
      kind: isRiver ? 'river' : 'stream',
      fromZoom: isRiver ? 8 : 10,
      name: typesettable(name),
    };
  },
  roads({ class: type, tunnel }) {
    if (tunnel) return { kind: 'tunnel', fromZoom: 11 };
    if (/motorway|trunk|primary|secondary/.test(type)) return { kind: 'main', fromZoom: 8 };
    if (/^(rail|transit)/.test(type)) return { kind: 'rail', fromZoom: 10 };
    if (/service|track/.test(type)) return { kind: 'service', fromZoom: 12 };
    return { kind: 'minor', fromZoom: 10 };
  },
  paths: ({ class: type, tunnel }) =>
    tunnel ? null : { kind: type.startsWith('track') ? 'track' : 'path', fromZoom: 12 },
};

export function drawnCover(cover: Cover, layer: CoverLayer): DrawnFeature[] {
  return cover[layer].flatMap(({ geometry, properties }) => {
    const drawing = drawings[layer](properties, geometry.type === 'Polygon');
    return drawing ? drawnFeature(geometry, drawing) : [];
  });
}

export function boxOfFeature({ geometry }: CoverFeature): Bounds {
  const outline = geometry.type === 'Polygon' ? geometry.coordinates[0]! : geometry.coordinates;
  return boundsOf(outline.map(([lon, lat]) => [lat!, lon!]));
}

const LIMIT_WORDS: Words = {
  de: 'Datengrenze für Wald, Gewässer, Wege',
  en: 'Limit of mapped forest, water, paths',
};

/** Cover that ends within this share of the region from its edge is taken to reach that edge. */
const NEAR_EDGE = 0.1;

/** A labelled line where the cover files stop short, so that ground beyond does not read as bare. */
export function coverLimit(cover: Cover, region: Bounds): DrawnFeature[] {
  const mapped = boxAround(Object.values(cover).flat().map(boxOfFeature));
  const box = mapped && overlapOf(mapped, region);
  if (!box) return [];
  const { west, south, east, north } = box;
  const across = region.east - region.west;
  const up = region.north - region.south;
  const sides: [gap: number, from: Position, to: Position][] = [
    [(west - region.west) / across, [west, south], [west, north]],
    [(region.north - north) / up, [west, north], [east, north]],
    [(region.east - east) / across, [east, south], [east, north]],
    [(south - region.south) / up, [west, south], [east, south]],
  ];
  return sides
    .filter(([gap]) => gap > NEAR_EDGE)
    .map(([, ...coordinates]) =>
      drawnFeature(
        { type: 'LineString', coordinates },
        { kind: 'limit', fromZoom: 9, ...LIMIT_WORDS },
      ),
    );
}
