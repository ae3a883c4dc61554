import type * as z from 'zod/mini';
import { jsonOrUndefined } from '../json';
import { sumOf } from '../numbers';
import { damageIn, SyncError } from '../sync/failure';
import { neverGiveWay, type GiveWay } from '../sync/pacing';
import { endOf } from '../sync/ranges';
import { entryNames, indexEntrySchema, tourPartOf, type IndexEntry } from './archive';
import { landmarkSchema, type Landmark } from './landmark';
import {
  CONTENT_SCHEMA,
  manifestSchema,
  updateDatesIn,
  type ArchiveSeal,
  type CatalogueManifest,
} from './manifest';
import { tourCardSchema, tourSchema, type Tour, type TourCard } from './tour';

const MANIFEST = 'manifest';

function conform<Value>(file: string, schema: z.ZodMiniType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw damageIn(file, `${result.error.issues[0]?.path.join('.') || 'its content'} is not valid`);
}

export const parseContentFile = <Value>(file: string, schema: z.ZodMiniType<Value>, text: string) =>
  conform(file, schema, jsonOrUndefined(text));

const ITEMS_PER_STEP = 50;

async function parseLongList<Item>(
  file: string,
  schema: z.ZodMiniType<Item>,
  text: string,
  giveWay: GiveWay,
): Promise<Item[]> {
  const values = jsonOrUndefined(text);
  if (!Array.isArray(values)) throw damageIn(file, 'it is not a list');
  const items: Item[] = [];
  for (const value of values) {
    if (items.length % ITEMS_PER_STEP === 0) await giveWay();
    items.push(conform(file, schema, value));
  }
  return items;
}

export function parseCatalogueManifest(text: string): CatalogueManifest {
  const value = jsonOrUndefined(text);
  const schema = (value as { schema?: unknown } | null | undefined)?.schema;
  if (typeof schema === 'number' && schema > CONTENT_SCHEMA) {
    throw new SyncError({ kind: 'appTooOld' });
  }

  const manifest = conform(MANIFEST, manifestSchema, value);
  const { tourIds } = manifest;
  if (new Set(tourIds).size < tourIds.length) throw damageIn(MANIFEST, 'a tour is listed twice');
  const dates = updateDatesIn(manifest);
  const dated = sumOf(manifest.tourUpdates.map(({ positions }) => positions.length));
  if (dated !== tourIds.length || !tourIds.every((id) => dates.has(id))) {
    throw damageIn(MANIFEST, 'tourUpdates must date each tour once');
  }
  if ((manifest.mapContentUrl === null) !== (manifest.archives.map === null)) {
    throw damageIn(MANIFEST, 'the map needs both an address and a seal');
  }
  return manifest;
}

/** The entries in the order of the file. */
export async function parseIndex(
  text: string,
  seal: ArchiveSeal,
  giveWay = neverGiveWay,
): Promise<IndexEntry[]> {
  const entries = await parseLongList(entryNames.index, indexEntrySchema, text, giveWay);
  entries.sort((one, other) => one.start - other.start);

  // Some file systems take names that differ only in case for the same file.
  const names = new Set([entryNames.index]);
  let reached = 0;
  for (const entry of entries) {
    const name = entry.name.toLowerCase();
    if (names.has(name)) throw damageIn(entryNames.index, `${entry.name} is listed twice`);
    if (entry.start < reached || endOf(entry) > seal.bytes) {
      throw damageIn(entryNames.index, `${entry.name} has no place of its own in the archive`);
    }
    names.add(name);
    reached = endOf(entry);
  }
  return entries;
}

export function parseCard(name: string, text: string): TourCard {
  const card = parseContentFile(name, tourCardSchema, text);
  if (name !== entryNames.card(card.id)) throw damageIn(name, 'it holds another tour');
  return card;
}

export function parseTour(name: string, text: string): Tour {
  const tour = parseContentFile(name, tourSchema, text);
  if (name !== entryNames.tour(tour.id)) throw damageIn(name, 'it holds another tour');
  if (tour.photo && tourPartOf(tour.photo.entry)?.tourId !== tour.id) {
    throw damageIn(name, 'its photo belongs to another tour');
  }
  return tour;
}

export const parseLandmarks = (text: string, giveWay = neverGiveWay): Promise<Landmark[]> =>
  parseLongList(entryNames.places, landmarkSchema, text, giveWay);
