import type { TourArchiveKind } from '@core/content/listedTour';
import { folderInUse } from '@core/sync/installedEdition';
import { readRecord } from '../database/records';
import { openLocalArchive, readVerified } from './archiveFiles';
import type { Depot } from './depot';
import { readTourRow } from './tourRows';

export type TourFile = 'text' | 'photo';

/** Reads a tour as opening it would, and hashes its photo. */
export async function damagedFilesOfTour(
  depot: Depot,
  archive: TourArchiveKind,
  tourId: string,
): Promise<TourFile[]> {
  // Read together, since a swap in between would pair one version's hash with another's file.
  const { row, edition } = await depot.database.transaction(async (sql) => ({
    row: await readTourRow(sql, archive, tourId),
    edition: await readRecord(sql, 'edition'),
  }));
  if (!row) return ['text'];
  if (!row.body.photo) return [];
  const path = `${folderInUse(edition, archive)}/${row.body.photo.entry}`;
  return (await readVerified(depot, path, row.photoSha256 ?? '')) ? [] : ['photo'];
}

/** Hashes every file of the map, so that one repair can replace all that are damaged. */
export async function isMapIntact(depot: Depot): Promise<boolean> {
  const seal = (await readRecord(depot.database, 'edition'))?.pointers.map?.seal;
  const map = seal && (await openLocalArchive(depot, { kind: 'map', seal }));
  if (!map) return false;
  let isIntact = true;
  for (const { name, sha256 } of map.index) {
    if (!(await readVerified(depot, `${map.folder}/${name}`, sha256))) isIntact = false;
  }
  return isIntact;
}
