import { entryNames, type IndexEntry } from '@core/content/archive';
import type { PublishedArchive } from '@core/content/manifest';
import { unpackEntry } from '@core/content/unpackEntry';
import { sumOf } from '@core/numbers';
import { SyncError } from '@core/sync/failure';
import { archiveFolder, folderInUse } from '@core/sync/installedEdition';
import { wantsEntry } from '@core/sync/selection';
import { bytesOnPhone, requireSpace } from '@core/sync/space';
import type { SyncProgress } from '@core/sync/status';
import {
  fileSizesIn,
  openLocalArchive,
  readVerified,
  versionFolders,
  type LocalArchive,
} from '../content/archiveFiles';
import type { Depot } from '../content/depot';
import { readRecord } from '../database/records';
import { downloadEntries } from './downloadEntries';
import type { SyncJob } from './syncJob';

/** A published archive, set against its folder on the phone. */
export interface ArchivePlan extends PublishedArchive, LocalArchive {
  wanted: IndexEntry[];
  lacking: IndexEntry[];
}

function downloadToFolder(
  { depot, link, proClaim }: SyncJob,
  { kind, path, seal }: PublishedArchive,
  entries: IndexEntry[],
  onKept?: (entry: IndexEntry) => void,
): Promise<void> {
  const receipt = (kind === 'pro' && proClaim?.receipt) || null;
  return downloadEntries(link, { path, receipt }, entries, async (entry, packed) => {
    await depot.giveWay();
    const bytes = await unpackEntry(packed, entry, depot);
    await depot.files.write(`${archiveFolder(kind, seal)}/${entry.name}`, bytes);
    onKept?.(entry);
  });
}

async function obtainIndex(job: SyncJob, archive: PublishedArchive): Promise<LocalArchive> {
  const claim = archive.kind === 'pro' ? job.proClaim : null;
  const held = claim?.wasRefused ? null : await openLocalArchive(job.depot, archive);
  if (held) return held;

  await downloadToFolder(job, archive, [{ ...archive.seal.index, name: entryNames.index }]);
  await claim?.onVerdict('accepted');
  const fetched = await openLocalArchive(job.depot, archive);
  if (!fetched) throw new SyncError({ kind: 'storage' });
  return fetched;
}

export async function planArchive(job: SyncJob, archive: PublishedArchive): Promise<ArchivePlan> {
  const { depot, selection } = job;
  const local = await obtainIndex(job, archive);
  const wanted = local.index.filter(({ name }) => wantsEntry(selection, name));
  const sizes = await fileSizesIn(depot, local.folder);

  // What an interrupted run left is hashed again. The folder in use is checked by size alone.
  const edition = await readRecord(depot.database, 'edition');
  const isInUse = folderInUse(edition, archive.kind) === local.folder;
  const lacking: IndexEntry[] = [];
  for (const entry of wanted) {
    const isHeld =
      sizes.get(entry.name) === entry.size &&
      (isInUse || (await readVerified(depot, `${local.folder}/${entry.name}`, entry.sha256)));
    if (!isHeld) lacking.push(entry);
  }
  return { ...archive, ...local, wanted, lacking };
}

/** Returns the entries that no other version of the archive could supply. */
async function copyUnchanged(depot: Depot, plan: ArchivePlan): Promise<IndexEntry[]> {
  const lacking = new Set(plan.lacking);
  for (const other of await versionFolders(depot, plan.kind)) {
    if (other === plan.folder || lacking.size === 0) continue;
    const sizes = await fileSizesIn(depot, other);
    for (const entry of lacking) {
      if (sizes.get(entry.name) !== entry.size) continue;
      const bytes = await depot.files.readBytes(`${other}/${entry.name}`).catch(() => null);
      if (bytes && (await depot.sha256(bytes)) === entry.sha256) {
        await depot.files.write(`${plan.folder}/${entry.name}`, bytes);
        lacking.delete(entry);
      }
      await depot.giveWay();
    }
  }
  return [...lacking];
}

/** Completes the archives' folders with verified files. Nothing that is in use changes. */
export async function stageArchives(
  job: SyncJob,
  part: SyncProgress['part'],
  plans: ArchivePlan[],
): Promise<void> {
  const neededBytes = bytesOnPhone(plans.flatMap(({ lacking }) => lacking));
  requireSpace(neededBytes, await job.depot.files.freeBytes());

  const downloads = new Map<ArchivePlan, IndexEntry[]>();
  for (const plan of plans) downloads.set(plan, await copyUnchanged(job.depot, plan));

  const totalBytes = sumOf([...downloads.values()].flat().map(({ length }) => length));
  let doneBytes = 0;
  const advance = (bytes: number) => {
    doneBytes += bytes;
    if (totalBytes > 0) job.onProgress({ part, doneBytes, totalBytes });
  };
  advance(0);
  for (const [plan, entries] of downloads) {
    await downloadToFolder(job, plan, entries, ({ length }) => advance(length));
  }
}
