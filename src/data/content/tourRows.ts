import { entryNames } from '@core/content/archive';
import {
  parseSummary,
  type HeldTour,
  type RecordSource,
  type TourArchiveKind,
  type TourListing,
} from '@core/content/listedTour';
import { parseCard, parseTour } from '@core/content/readers';
import { sketchSchema, type Sketch } from '@core/content/tour';
import { jsonOrUndefined } from '@core/json';
import { placeholdersFor, type Sql } from '../database/sql';

/** A row without a stamp is imported again. The mark can wait if the disk is full. */
const markDamaged = (sql: Sql, tourId: string) =>
  sql.run('UPDATE listings SET stamp = NULL WHERE tour_id = ?', [tourId]).catch(() => {});

interface ListingRow {
  id: string;
  search: string;
  summary: string;
  /** Null without a whole record, and empty where its listing equals the card's. */
  wholeSummary: string | null;
  wholeSearch: string | null;
}

function listingFrom(id: string, summary: string, search: string): TourListing | null {
  const card = parseSummary(summary);
  return card?.id === id ? { card, searchText: String(search) } : null;
}

/** Damaged rows are left out. */
export async function readHeldTours(sql: Sql): Promise<{ held: HeldTour[]; hasDamage: boolean }> {
  const rows = await sql.all<ListingRow>(
    `SELECT card.tour_id AS id, card.search, card.summary,
       iif(whole.summary = card.summary, '', whole.summary) AS wholeSummary,
       nullif(whole.search, card.search) AS wholeSearch
     FROM listings card
     LEFT JOIN listings whole ON whole.source = card.archive AND whole.tour_id = card.tour_id
     WHERE card.source = 'card' ORDER BY card.tour_id`,
  );

  const held: HeldTour[] = [];
  const damagedIds: string[] = [];
  for (const { id, search, summary, wholeSummary, wholeSearch } of rows) {
    const publicPart = listingFrom(id, summary, search);
    const whole = wholeSummary ? listingFrom(id, wholeSummary, wholeSearch ?? search) : publicPart;
    if (publicPart) held.push({ publicPart, whole: wholeSummary === null ? null : whole });
    if (!publicPart || !whole) damagedIds.push(id);
  }
  for (const id of damagedIds) await markDamaged(sql, id);
  return { held, hasDamage: damagedIds.length > 0 };
}

/** Null where the row is missing or damaged. */
async function readRow<Body>(
  sql: Sql,
  source: RecordSource,
  tourId: string,
  parse: (text: string) => Body,
) {
  const [row] = await sql.all<{ text: string; updatedAt: string; photoSha256: string | null }>(
    `SELECT body AS text, updated_at AS updatedAt, photo_sha256 AS photoSha256
     FROM tours WHERE source = ? AND tour_id = ? AND date(updated_at) IS NOT NULL`,
    [source, tourId],
  );
  try {
    if (!row) throw new Error('The row is missing.');
    return { body: parse(row.text), updatedAt: row.updatedAt, photoSha256: row.photoSha256 };
  } catch {
    await markDamaged(sql, tourId);
    return null;
  }
}

export const readCardRow = (sql: Sql, tourId: string) =>
  readRow(sql, 'card', tourId, (text) => parseCard(entryNames.card(tourId), text));

export const readTourRow = (sql: Sql, archive: TourArchiveKind, tourId: string) =>
  readRow(sql, archive, tourId, (text) => parseTour(entryNames.tour(tourId), text));

export async function readSketches(sql: Sql, source: RecordSource, tourIds: string[]) {
  const rows = await sql.all<{ tourId: string; sketch: string }>(
    `SELECT tour_id AS tourId, sketch FROM tours
     WHERE source = ? AND tour_id IN (${placeholdersFor(tourIds)})`,
    [source, ...tourIds],
  );
  return rows.map(({ tourId, sketch }): [string, Sketch | null] => [
    tourId,
    sketchSchema.safeParse(jsonOrUndefined(sketch)).data ?? null,
  ]);
}
