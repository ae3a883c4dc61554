import { noticeSchema } from '@core/content/notice';
import { jsonOrUndefined } from '@core/json';
import { entitlementSchema } from '@core/pro/entitlement';
import { trustedTimeSchema } from '@core/pro/trustedTime';
import { installedEditionSchema } from '@core/sync/installedEdition';
import { selectionSchema } from '@core/sync/selection';
import * as z from 'zod/mini';
import type { Sql } from './sql';

/** The things of which the database holds exactly one. */
const recordSchemas = {
  edition: installedEditionSchema,
  /** From the last valid manifest, whatever became of its download. */
  announced: z.object({
    notices: z.array(noticeSchema),
    checkedAt: z.nullable(z.iso.datetime()),
    folders: z.array(z.string()),
  }),
  selection: selectionSchema,
  lastSyncAt: z.iso.datetime(),
  entitlement: entitlementSchema,
  trustedTime: trustedTimeSchema,
};
type RecordKey = keyof typeof recordSchemas;
type RecordOf<Key extends RecordKey> = z.infer<(typeof recordSchemas)[Key]>;

/** Null where it is missing or damaged. */
export async function readRecord<Key extends RecordKey>(
  sql: Sql,
  key: Key,
): Promise<RecordOf<Key> | null> {
  const [row] = await sql.all<{ body: string }>('SELECT body FROM records WHERE key = ?', [key]);
  const record = row && recordSchemas[key].safeParse(jsonOrUndefined(row.body)).data;
  return (record ?? null) as RecordOf<Key> | null;
}

export const writeRecord = <Key extends RecordKey>(sql: Sql, key: Key, value: RecordOf<Key>) =>
  sql.run('INSERT OR REPLACE INTO records (key, body) VALUES (?, ?)', [key, JSON.stringify(value)]);

export const readSelection = async (sql: Sql) =>
  (await readRecord(sql, 'selection')) ?? 'everything';
