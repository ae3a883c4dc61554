import { ARCHIVE_KINDS } from '@core/content/archive';
import { folderInUse } from '@core/sync/installedEdition';
import { wantsArchive, wantsEntry, type Selection } from '@core/sync/selection';
import { readRecord, readSelection } from '../database/records';
import { fileSizesIn, versionFolders } from './archiveFiles';
import type { Depot } from './depot';
import { discardStagedRows } from './stagedRows';

async function removeUnwanted(depot: Depot, folder: string, selection: Selection): Promise<void> {
  if (selection === 'everything') return;
  for (const name of (await fileSizesIn(depot, folder)).keys()) {
    if (!wantsEntry(selection, name)) await depot.files.remove(`${folder}/${name}`);
    await depot.giveWay();
  }
}

/** File by file, since a phone removes a whole folder in one blocking call. */
async function removeFolder(depot: Depot, folder: string): Promise<void> {
  for (const name of (await fileSizesIn(depot, folder)).keys()) {
    await depot.files.remove(`${folder}/${name}`);
    await depot.giveWay();
  }
  await depot.files.remove(folder);
}

/** Removes all that is neither in use nor in the folder of a download that can resume. */
export async function sweepLeftovers(depot: Depot, resumable: string[] = []): Promise<void> {
  const edition = await readRecord(depot.database, 'edition');
  const selection = await readSelection(depot.database);

  for (const kind of ARCHIVE_KINDS) {
    const kept = [folderInUse(edition, kind), ...resumable];
    for (const folder of await versionFolders(depot, kind)) {
      // With no pointers, any folder may be what a lost database is recovered from.
      const isKept = wantsArchive(selection, kind) && (!edition || kept.includes(folder));
      await (isKept ? removeUnwanted(depot, folder, selection) : removeFolder(depot, folder));
    }
  }
  await discardStagedRows(depot.database);
}
