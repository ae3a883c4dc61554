import { tourPartOf, type IndexEntry } from '@core/content/archive';
import { archiveHolding, summaryOf, type RecordSource } from '@core/content/listedTour';
import { updateDatesIn, type CatalogueManifest } from '@core/content/manifest';
import { parseCard, parseTour } from '@core/content/readers';
import type { TourCard } from '@core/content/tour';
import { searchColumn } from '@core/search/search';
import { damageIn } from '@core/sync/failure';
import { wantsEntry, type Selection } from '@core/sync/selection';
import type { Sql } from '../database/sql';
import type { LocalArchive } from './archiveFiles';
import type { Depot } from './depot';

export const TOUR_TABLES = ['listings', 'tours'];

/** A card or a tour that belongs in the database. */
export interface DueRow {
  source: RecordSource;
  tourId: string;
  path: string;
  entry: IndexEntry;
  photo: IndexEntry | undefined;
  updatedAt: string;
}

/** Equal stamps mean that importing the row again would change nothing. */
const stampOf = ({ entry, photo, updatedAt }: DueRow) =>
  `${entry.sha256.slice(0, 16)} ${photo?.sha256.slice(0, 16) ?? ''} ${updatedAt}`;

export const sourcesIn = ({ kind }: LocalArchive): readonly RecordSource[] =>
  (({ free: ['card', 'free'], pro: ['pro'], map: [] }) as const)[kind];

export function rowsDueFrom(
  { folder, index }: LocalArchive,
  source: RecordSource,
  { manifest, selection }: { manifest: CatalogueManifest; selection: Selection },
): DueRow[] {
  const records = new Map<string, IndexEntry>();
  const photos = new Map<string, IndexEntry>();
  const collected = source === 'card' ? { card: records } : { tour: records, photo: photos };
  for (const entry of index) {
    const named = wantsEntry(selection, entry.name) && tourPartOf(entry.name);
    if (named) collected[named.part]?.set(named.tourId, entry);
  }

  const dates = updateDatesIn(manifest);
  return Array.from(records, ([tourId, entry]) => ({
    source,
    tourId,
    path: `${folder}/${entry.name}`,
    entry,
    photo: photos.get(tourId),
    updatedAt: dates.get(tourId) ?? manifest.publishedAt,
  }));
}

/** Sets what the database holds of one source against what it should hold. */
export async function compareRows(sql: Sql, source: RecordSource, due: DueRow[]) {
  const held = await sql.all<{ tourId: string; stamp: string | null }>(
    'SELECT tour_id AS tourId, stamp FROM listings WHERE source = ?',
    [source],
  );
  const stamps = new Map(held.map(({ tourId, stamp }) => [tourId, stamp]));
  const outdated = due.filter((row) => stamps.get(row.tourId) !== stampOf(row));
  for (const { tourId } of due) stamps.delete(tourId);
  return { outdated, surplusIds: [...stamps.keys()] };
}

function parseRow({ source, entry: { name }, photo }: DueRow, text: string): TourCard {
  if (source === 'card') return parseCard(name, text);
  const tour = parseTour(name, text);
  if (archiveHolding(tour) !== source) throw damageIn(name, 'it is in the wrong archive');
  if (tour.photo?.entry !== photo?.name) throw damageIn(name, 'the archive lacks its photo');
  return tour;
}

export async function importRow(
  depot: Depot,
  sql: Sql,
  row: DueRow,
  asSource: string = row.source,
): Promise<void> {
  await depot.giveWay();
  const body = await depot.files.readText(row.path);
  const card = parseRow(row, body);
  const key = [asSource, row.tourId];
  const search = searchColumn(card.name, card.summit);
  await sql.run(
    `INSERT OR REPLACE INTO listings (source, tour_id, archive, stamp, search, summary)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [...key, archiveHolding(card), stampOf(row), search, JSON.stringify(summaryOf(card))],
  );
  await sql.run(
    `INSERT OR REPLACE INTO tours (source, tour_id, updated_at, photo_sha256, sketch, body)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [...key, row.updatedAt, row.photo?.sha256 ?? null, JSON.stringify(card.sketch), body],
  );
}

export async function dropRows(sql: Sql, source: RecordSource, tourIds: string[]): Promise<void> {
  if (tourIds.length === 0) return;
  for (const table of TOUR_TABLES) {
    await sql.run(
      `DELETE FROM ${table} WHERE source = ? AND tour_id IN (SELECT value FROM json_each(?))`,
      [source, JSON.stringify(tourIds)],
    );
  }
}
