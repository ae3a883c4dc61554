import { editionFrom } from '@core/sync/installedEdition';
import { bytesOnPhone } from '@core/sync/space';
import { compareRows, dropRows, importRow, rowsDueFrom, sourcesIn } from '../content/importRows';
import { keepManifestCopy } from '../content/recovery';
import { readRecord, writeRecord } from '../database/records';
import type { Sql } from '../database/sql';
import { keepFavouritesOf } from '../favourites';
import type { ArchivePlan } from './staging';
import type { SyncJob } from './syncJob';

async function importRows(job: SyncJob, sql: Sql, plans: ArchivePlan[]): Promise<boolean> {
  let changedRows = 0;
  for (const plan of plans) {
    for (const source of sourcesIn(plan)) {
      await job.depot.giveWay();
      const due = rowsDueFrom(plan, source, job);
      const { outdated, surplusIds } = await compareRows(sql, source, due);
      if (outdated.length > 0) job.onInstalling();
      for (const row of outdated) await importRow(job.depot, sql, row);
      await dropRows(sql, source, surplusIds);
      changedRows += outdated.length + surplusIds.length;
    }
  }
  return changedRows > 0;
}

async function movePointers({ manifest }: SyncJob, sql: Sql, plans: ArchivePlan[]) {
  const before = await readRecord(sql, 'edition');
  const pointers = { ...before?.pointers };
  for (const { kind, seal, wanted } of plans) {
    pointers[kind] = { seal, bytesUsed: bytesOnPhone(wanted) };
  }
  if (!manifest.mapContentUrl) delete pointers.map;

  const after = editionFrom(manifest, pointers);
  if (JSON.stringify(after) === JSON.stringify(before)) return false;
  await writeRecord(sql, 'edition', after);
  await keepFavouritesOf(sql, manifest.tourIds);
  return true;
}

/** The atomic swap: one transaction imports the rows of staged archives and points at them. */
export async function swapIn(job: SyncJob, plans: ArchivePlan[]): Promise<void> {
  const hasChanged = await job.depot.database.transaction(async (sql) => {
    const rowsChanged = await importRows(job, sql, plans);
    return (await movePointers(job, sql, plans)) || rowsChanged;
  });
  if (hasChanged || plans.some(({ lacking }) => lacking.length > 0)) await job.onInstalled();
  for (const { folder } of plans) await keepManifestCopy(job.depot, folder, job.manifest);
}
