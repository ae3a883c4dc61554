import { wantsEntry, type Selection } from '@core/sync/selection';
import { bytesOnPhone } from '@core/sync/space';
import { readRecord, writeRecord } from '../database/records';
import { openLocalArchive } from './archiveFiles';
import type { Depot } from './depot';

const NO_TOURS: Selection = [];

/** Forgets tour bodies, photos, the map and forecasts. Their files are then leftovers. */
export async function deleteDownloads(depot: Depot): Promise<void> {
  const edition = await readRecord(depot.database, 'edition');
  const seal = edition?.pointers.free?.seal;
  const free = seal && (await openLocalArchive(depot, { kind: 'free', seal }));
  const kept = free?.index.filter(({ name }) => wantsEntry(NO_TOURS, name)) ?? [];

  await depot.database.transaction(async (sql) => {
    await sql.run("DELETE FROM listings WHERE source <> 'card'");
    await sql.run("DELETE FROM tours WHERE source <> 'card'");
    await sql.run('DELETE FROM forecasts');
    await writeRecord(sql, 'selection', NO_TOURS);
    if (!edition || !seal) return;
    const pointers = { free: { seal, bytesUsed: bytesOnPhone(kept) } };
    await writeRecord(sql, 'edition', { ...edition, pointers });
  });
}
