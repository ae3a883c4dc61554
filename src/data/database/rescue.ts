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

/** SQLite's own words, since the drivers pass on no result code. */
const SIGNS_OF_DAMAGE = [
  /disk image is malformed|malformed database schema/,
  /not a database|unsupported file format/,
  /no such (table|column)|has no column|table \w+ already exists/,
];

/** A busy, full or unreachable database is not damaged, and must never be replaced. */
export const isDatabaseDamage = (error: unknown): boolean =>
  SIGNS_OF_DAMAGE.some((sign) => sign.test(String(error)));

async function readableRows(connection: SqlConnection, select: string): Promise<unknown[][]> {
  const rows: unknown[][] = [];
  for (;;) {
    const [row] = await connection
      .all<object>(`${select} LIMIT 1 OFFSET ?`, [rows.length])
      .catch(() => []);
    if (!row) return rows;
    rows.push(Object.values(row));
  }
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
