import { editionFrom } from '@core/sync/installedEdition';
import { bytesOnPhone } from '@core/sync/space';
import { compareRows, dropRows, importRow, rowsDueFrom, sourcesIn } from '../content/importRows';
import { keepManifestCopy } from '../content/recovery';
import { adoptStagedRows, discardStagedRows, stageRows } from '../content/stagedRows';
import { readRecord, writeRecord } from '../database/records';
import type { Sql } from '../database/sql';
import { keepFavouritesOf } from '../favourites';
import type { ArchivePlan } from './staging';
import type { SyncJob } from './syncJob';

async function rowChanges(job: SyncJob, sql: Sql, plans: ArchivePlan[]) {
  const changes = [];
  for (const plan of plans) {
    for (const source of sourcesIn(plan)) {
      await job.depot.giveWay();
      const due = rowsDueFrom(plan, source, job);
      const { outdated, surplusIds } = await compareRows(sql, source, due);
      if (outdated.length + surplusIds.length > 0) changes.push({ source, outdated, surplusIds });
    }
  }
  return changes;
}

async function replaceRows(job: SyncJob, sql: Sql, plans: ArchivePlan[]): Promise<void> {
  await adoptStagedRows(sql);
  // A row is still outdated only if it was found damaged after the others were staged.
  for (const { source, outdated, surplusIds } of await rowChanges(job, sql, plans)) {
    for (const row of outdated) await importRow(job.depot, sql, row);
    await dropRows(sql, source, surplusIds);
  }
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

/** The atomic swap: one transaction puts the archives' rows in use and points at their folders. */
export async function swapIn(job: SyncJob, plans: ArchivePlan[]): Promise<void> {
  const { depot } = job;
  const changes = await rowChanges(job, depot.database, plans);
  const rowsChange = changes.length > 0;
  if (rowsChange) {
    job.onInstalling();
    await discardStagedRows(depot.database);
    for (const { outdated } of changes) await stageRows(depot, outdated);
  }

  const hasChanged = await depot.database.transaction(async (sql) => {
    if (rowsChange) await replaceRows(job, sql, plans);
    return (await movePointers(job, sql, plans)) || rowsChange;
  });
  if (hasChanged || plans.some(({ lacking }) => lacking.length > 0)) await job.onInstalled();
  for (const { folder } of plans) await keepManifestCopy(depot, folder, job.manifest);
}
