import { jsonOrUndefined } from '@core/json';
import type { KeyValues, SqlConnection } from '@core/services/storage';
import * as z from 'zod/mini';
import { atomically, placeholdersFor } from './sql';

/** Tours are left out: they are imported again from their files. */
const RESCUED_COLUMNS = {
  records: 'key, body',
  favourites: 'tour_id, added_at, seen_revision',
  forecasts: 'key, altitude_m, fetched_at, body',
};

/** Rescued rows wait outside the database, so that a kill while it is replaced loses none. */
const RESCUE_KEY = 'rescued-rows';

const rescueSchema = z.record(
  z.string(),
  z.array(z.array(z.catch(z.nullable(z.union([z.string(), z.number()])), null))),
);

/** Where a page of the table itself is lost, every later row fails and no end is ever reached. */
const UNREADABLE_ROWS_LIMIT = 20;

async function readableRows(connection: SqlConnection, select: string): Promise<unknown[][]> {
  const rows: unknown[][] = [];
  for (let at = 0; at - rows.length < UNREADABLE_ROWS_LIMIT; at++) {
    const found = await connection
      .all<object>(`${select} LIMIT 1 OFFSET ?`, [at])
      .catch(() => null);
    if (found?.length === 0) break;
    if (found) rows.push(Object.values(found[0]!));
  }
  return rows;
}

export async function rescueRows(damaged: SqlConnection, keyValues: KeyValues): Promise<void> {
  const rescued: Record<string, unknown[][]> = {};
  for (const [table, columns] of Object.entries(RESCUED_COLUMNS)) {
    rescued[table] = await readableRows(damaged, `SELECT ${columns} FROM ${table}`);
  }
  await keyValues.setItem(RESCUE_KEY, JSON.stringify(rescued));
}

export async function returnRescuedRows(sound: SqlConnection, keyValues: KeyValues): Promise<void> {
  const waiting = await keyValues.getItem(RESCUE_KEY).catch(() => null);
  if (!waiting) return;
  const rescued = rescueSchema.safeParse(jsonOrUndefined(waiting)).data;
  await atomically(sound, async (sql) => {
    for (const [table, columns] of Object.entries(RESCUED_COLUMNS)) {
      for (const row of rescued?.[table] ?? []) {
        const values = placeholdersFor(row);
        await sql.run(`INSERT OR IGNORE INTO ${table} (${columns}) VALUES (${values})`, row);
      }
    }
  });
  await keyValues.setItem(RESCUE_KEY, '');
}
