import type { Feature, LineString, Polygon, Position } from 'geojson';
import { readFile, stat } from 'node:fs/promises';
import * as z from 'zod/mini';
import { GuideError } from '../problem';
import { gridOf } from './grids';
import { COVER_LIMIT_MB, terrainErrors } from './terrainErrors';

interface CoverProperties {
  /** Such as "primary", "track" or "river". Empty when the file does not say. */
  class: string;
  name: string;
  tunnel: boolean;
}

/** One area or one line, as [lon, lat] in WGS84. */
export type CoverFeature = Feature<Polygon | LineString, CoverProperties>;

const isPosition = (value: unknown) =>
  Array.isArray(value) && Number.isFinite(value[0]) && Number.isFinite(value[1]);
const pathSchema = z.custom<Position[]>((value) => Array.isArray(value) && value.every(isPosition));
const pathsSchema = z.array(pathSchema);

const simpleGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['Point', 'MultiPoint']) }),
  z.object({ type: z.literal('LineString'), coordinates: pathSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: pathsSchema }),
  z.object({ type: z.literal('Polygon'), coordinates: pathsSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(pathsSchema) }),
]);
const geometrySchema = z.union([
  simpleGeometrySchema,
  z.object({ type: z.literal('GeometryCollection'), geometries: z.array(simpleGeometrySchema) }),
]);

const collectionSchema = z.object({
  crs: z.nullish(z.object({ properties: z.object({ name: z.optional(z.string()) }) })),
  features: z.array(
    z.object({
      geometry: z.nullish(geometrySchema),
      properties: z.nullish(z.record(z.string(), z.unknown())),
    }),
  ),
});

/** The areas and lines of a forest, water, roads or paths file. Throws a GuideError. */
export async function readCover(file: string): Promise<CoverFeature[]> {
  const { crs, features } = await readCollection(file);
  const toWgs84 = converterFor(crs?.properties.name ?? '', file);
  return features.flatMap(({ geometry, properties }) =>
    (geometry ? partsOf(geometry) : []).map((part) => ({
      type: 'Feature' as const,
      properties: coverProperties(properties ?? {}),
      geometry:
        part.type === 'Polygon'
          ? { ...part, coordinates: part.coordinates.map((ring) => ring.map(toWgs84)) }
          : { ...part, coordinates: part.coordinates.map(toWgs84) },
    })),
  );
}

async function readCollection(file: string) {
  try {
    if ((await stat(file)).size > COVER_LIMIT_MB * 1e6) throw terrainErrors.coverTooLarge(file);
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
    return collectionSchema.parse(JSON.parse(text));
  } catch (error) {
    throw error instanceof GuideError ? error : terrainErrors.unreadableCover(file);
  }
}

/** GeoJSON is meant to be WGS84, but GIS programs save it in the project's grid and say so. */
function converterFor(crsName: string, file: string): (position: Position) => Position {
  const code = Number(/EPSG.*?(\d+)$/i.exec(crsName)?.[1]);
  const grid = code ? gridOf(code) : null;
  if (code && !grid) throw terrainErrors.unknownGrid(file, code);
  return ([x = NaN, y = NaN]) => {
    const [lon, lat] = grid ? grid.inverse([x, y]) : [x, y];
    if (!(Math.abs(lon) <= 180 && Math.abs(lat) <= 90)) throw terrainErrors.misplaced(file);
    return [lon, lat];
  };
}

function partsOf(geometry: z.infer<typeof geometrySchema>): (Polygon | LineString)[] {
  switch (geometry.type) {
    case 'GeometryCollection':
      return geometry.geometries.flatMap(partsOf);
    case 'MultiPolygon':
      return geometry.coordinates.flatMap((coordinates) =>
        partsOf({ type: 'Polygon', coordinates }),
      );
    case 'MultiLineString':
      return geometry.coordinates.flatMap((coordinates) =>
        partsOf({ type: 'LineString', coordinates }),
      );
    case 'Polygon':
      return (geometry.coordinates[0]?.length ?? 0) >= 4 ? [geometry] : [];
    case 'LineString':
      return geometry.coordinates.length >= 2 ? [geometry] : [];
    default:
      return [];
  }
}

/** Understands OpenMapTiles' attributes and OpenStreetMap's own tags. */
function coverProperties(tags: Record<string, unknown>): CoverProperties {
  const text = (value: unknown) => (typeof value === 'string' ? value.trim() : '');
  const kind = tags.class ?? tags.fclass ?? tags.highway ?? tags.waterway;
  return {
    class: text(kind ?? (tags.railway && 'rail')).toLowerCase(),
    name: text(tags.name),
    tunnel: tags.brunnel === 'tunnel' || ['yes', 'true', 'T'].includes(String(tags.tunnel)),
  };
}
