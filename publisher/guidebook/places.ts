import * as z from 'zod/mini';
import { LANDMARK_KINDS, type Landmark } from '@core/content/landmark';
import { geoPointSchema, isInside, type Bounds } from '@core/geo/coordinates';
import { GuideError } from '../problem';
import { oneLineFrom, visibleText } from './cells/text';
import { readJsonFile } from './jsonFile';
import { LIMITS } from './limits';
import { requireInRegion } from './regionBounds';
import type { Reporter } from './reporter';
import type { SourceFolder } from './sourceFolder';

export const PLACES_FILE = 'terrain/places.geojson';

const collectionSchema = z.object({ features: z.array(z.unknown()) });

const placeSchema = z.object({
  properties: z.object({
    name: z.string().check(
      z.overwrite((name) => oneLineFrom(visibleText(name))),
      z.minLength(1),
    ),
    kind: z.pipe(z.string().check(z.trim(), z.toLowerCase()), z.enum(LANDMARK_KINDS)),
    // OpenStreetMap's exports give heights as text.
    ele: z.nullish(z.union([z.number(), z.string().check(z.regex(/^(\d{2,4}(\.\d+)?)?$/))])),
  }),
  geometry: z.object({
    type: z.literal('Point'),
    coordinates: z.tuple([geoPointSchema.shape.lon, geoPointSchema.shape.lat], z.number()),
  }),
});

export function readPlaces(folder: SourceFolder, bounds: Bounds, report: Reporter): Landmark[] {
  if (!folder.has(PLACES_FILE)) return [];
  const json = readJsonFile(folder.file(PLACES_FILE, LIMITS.placesMb), report);
  if (!json) return [];
  const read = featuresOf(json.value).map(landmarkOf);
  const landmarks = read.filter((landmark) => landmark !== null);
  const leftOut = read.length - landmarks.length;
  if (leftOut > 0) {
    json.at(['features', read.indexOf(null)])[landmarks.length > 0 ? 'warn' : 'error']({
      de: `Nicht lesbar: ${leftOut} von ${read.length} Orten, zuerst dieser. Ein Ort ist ein Punkt in Grad (WGS84) mit „name“, „kind“ (${LANDMARK_KINDS.join(', ')}) und wahlweise der Zahl „ele“.`,
      en: `Unreadable: ${leftOut} of ${read.length} places, this one first. A place is a point in degrees (WGS84) with "name", "kind" (${LANDMARK_KINDS.join(', ')}) and optionally the number "ele".`,
    });
  }
  if (landmarks[0] && !landmarks.some((landmark) => isInside(landmark, bounds))) {
    requireInRegion(landmarks[0], bounds, {
      de: 'Schon der erste Ort',
      en: 'Even the first place',
    });
  }
  return landmarks;
}

function featuresOf(value: unknown): unknown[] {
  const collection = collectionSchema.safeParse(value);
  if (collection.success) return collection.data.features;
  throw new GuideError({
    de: 'Die Datei ist keine GeoJSON-FeatureCollection: „features“ fehlt.',
    en: 'The file is not a GeoJSON FeatureCollection: "features" is missing.',
  });
}

function landmarkOf(feature: unknown): Landmark | null {
  const place = placeSchema.safeParse(feature);
  if (!place.success) return null;
  const { name, kind, ele } = place.data.properties;
  const [lon, lat] = place.data.geometry.coordinates;
  return { name, kind, lat, lon, altitudeM: ele ? Math.round(Number(ele)) : null };
}
