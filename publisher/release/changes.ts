import { isDeepStrictEqual } from 'node:util';
import { ARCHIVE_KINDS, entryNames, tourPartOf, type ArchiveKind } from '@core/content/archive';
import { archiveIn, type CatalogueManifest } from '@core/content/manifest';
import type { Notice } from '@core/content/notice';
import { parseCard } from '@core/content/readers';
import type { TourCard } from '@core/content/tour';
import { sumOf } from '@core/numbers';
import type { StoredArchives } from './storedArchives';
import { readEntryText, type ZipArchive } from './zipArchive';

export type TourLabel = Pick<TourCard, 'id' | 'name' | 'revision'>;

export interface VersionContents {
  manifest: CatalogueManifest | undefined;
  archives: StoredArchives;
  tours: Map<string, TourLabel>;
}

export interface VersionChanges {
  added: TourLabel[];
  removed: TourLabel[];
  /** Texts, numbers, parking or lines. */
  revised: TourLabel[];
  /** Only the picture, the terrain facts, or whether the tour is free. */
  touched: TourLabel[];
  noticesAdded: Notice[];
  noticesRemoved: Notice[];
  parts: Record<'region' | 'places' | 'map', boolean>;
  /** What a phone that has the version before must fetch. */
  downloadBytes: Record<'manifest' | ArchiveKind, number>;
}

/** With its archive lost, a tour is known by its id alone, and counts as revised. */
export async function tourLabels(ids: string[], free: ZipArchive | null) {
  const labels = new Map<string, TourLabel>();
  for (const id of ids) {
    const entry = free?.entries.get(entryNames.card(id));
    const card = free && entry && parseCard(entry.name, await readEntryText(free, entry));
    labels.set(id, { id, name: card?.name ?? id, revision: card?.revision ?? '' });
  }
  return labels;
}

export function changesBetween(before: VersionContents, after: VersionContents): VersionChanges {
  const newNames = ARCHIVE_KINDS.flatMap((kind) => newEntries(before, after, kind)).map(
    ({ name }) => name,
  );
  const touchedIds = new Set(newNames.map((name) => tourPartOf(name)?.tourId));
  const tours = [...after.tours.values()];
  const kept = tours.filter(({ id }) => before.tours.has(id));
  const isRevised = ({ id, revision }: TourLabel) => before.tours.get(id)?.revision !== revision;
  return {
    added: tours.filter(({ id }) => !before.tours.has(id)),
    removed: [...before.tours.values()].filter(({ id }) => !after.tours.has(id)),
    revised: kept.filter(isRevised),
    touched: kept.filter((tour) => !isRevised(tour) && touchedIds.has(tour.id)),
    noticesAdded: noticesOnlyIn(after, before),
    noticesRemoved: noticesOnlyIn(before, after),
    parts: {
      region: !isDeepStrictEqual(before.manifest?.region, after.manifest?.region),
      places: newNames.includes(entryNames.places),
      map: addressOf(before, 'map') !== addressOf(after, 'map'),
    },
    downloadBytes: {
      manifest: Buffer.byteLength(JSON.stringify(after.manifest)),
      free: downloadBytes(before, after, 'free'),
      pro: downloadBytes(before, after, 'pro'),
      map: downloadBytes(before, after, 'map'),
    },
  };
}

const addressOf = ({ manifest }: VersionContents, kind: ArchiveKind) =>
  manifest && archiveIn(manifest, kind)?.path;

function newEntries(before: VersionContents, after: VersionContents, kind: ArchiveKind) {
  const held = before.archives[kind]?.entries;
  const entries = [...(after.archives[kind]?.entries.values() ?? [])];
  return entries.filter(({ name, sha256 }) => held?.get(name)?.sha256 !== sha256);
}

function downloadBytes(before: VersionContents, after: VersionContents, kind: ArchiveKind) {
  const archive = after.archives[kind];
  if (!archive || archive.address === addressOf(before, kind)) return 0;
  const spans = [archive.seal.index, ...newEntries(before, after, kind)];
  return sumOf(spans.map(({ length }) => length));
}

function noticesOnlyIn(one: VersionContents, other: VersionContents): Notice[] {
  const others = new Set(other.manifest?.notices.map((notice) => JSON.stringify(notice)));
  return one.manifest?.notices.filter((notice) => !others.has(JSON.stringify(notice))) ?? [];
}
