import { ARCHIVE_KINDS, type ArchiveKind } from '@core/content/archive';
import type { CatalogueManifest } from '@core/content/manifest';
import { parseCatalogueManifest } from '@core/content/readers';
import { jsonOrUndefined } from '@core/json';
import { editionFrom, folderInUse, foldersNamedBy } from '@core/sync/installedEdition';
import { wantsArchive, wantsEntry, type Selection } from '@core/sync/selection';
import { bytesOnPhone } from '@core/sync/space';
import { readRecord, readSelection, writeRecord } from '../database/records';
import type { Sql } from '../database/sql';
import { openLocalArchive, readVerified, versionFolders, type LocalArchive } from './archiveFiles';
import type { Depot } from './depot';
import { compareRows, dropRows, importRow, rowsDueFrom, sourcesIn } from './importRows';

/** No entry's name starts with a dot. */
const manifestCopyIn = (folder: string) => `${folder}/.manifest.json`;

const readManifestCopy = ({ files }: Depot, folder: string) =>
  files
    .readText(manifestCopyIn(folder))
    .then(parseCatalogueManifest)
    .catch(() => null);

/** Marks a folder as once installed, and lets it be read without the database. */
export async function keepManifestCopy(depot: Depot, folder: string, manifest: CatalogueManifest) {
  await depot.giveWay();
  const held = await depot.files.readText(manifestCopyIn(folder)).catch(() => null);
  if (jsonOrUndefined(held)) return;
  const bytes = new TextEncoder().encode(JSON.stringify(manifest));
  await depot.files.write(manifestCopyIn(folder), bytes);
}

interface Survivor extends LocalArchive {
  manifest: CatalogueManifest;
}

async function newestSurvivor(depot: Depot, kind: ArchiveKind, folders: string[]) {
  const survivors: Survivor[] = [];
  for (const folder of folders) {
    const manifest = await readManifestCopy(depot, folder);
    const seal = manifest?.archives[kind];
    const archive = seal && (await openLocalArchive(depot, { kind, seal }));
    if (archive) survivors.push({ ...archive, manifest });
  }
  return survivors.sort((one, other) => other.manifest.version - one.manifest.version)[0];
}

async function importSoundRows(depot: Depot, sql: Sql, survivor: Survivor, selection: Selection) {
  for (const source of sourcesIn(survivor)) {
    const due = rowsDueFrom(survivor, source, { manifest: survivor.manifest, selection });
    const { outdated, surplusIds } = await compareRows(sql, source, due);
    for (const row of outdated) {
      if (await readVerified(depot, row.path, row.entry.sha256)) await importRow(depot, sql, row);
    }
    await dropRows(sql, source, surplusIds);
  }
}

async function restoreRecords(sql: Sql, survivors: Survivor[], selection: Selection) {
  const manifest = survivors.find(({ kind }) => kind === 'free')?.manifest;
  if (!manifest) return;
  const pointers = survivors.map(({ kind, seal, index }) => {
    const bytesUsed = bytesOnPhone(index.filter(({ name }) => wantsEntry(selection, name)));
    return [kind, { seal, bytesUsed }] as const;
  });
  await writeRecord(sql, 'edition', editionFrom(manifest, Object.fromEntries(pointers)));
  if (await readRecord(sql, 'announced')) return;
  const folders = foldersNamedBy(manifest);
  await writeRecord(sql, 'announced', { notices: manifest.notices, checkedAt: null, folders });
}

/** Brings back, from the installed files and with no network, what the database has lost. */
export async function recoverFromFiles(depot: Depot): Promise<void> {
  const edition = await readRecord(depot.database, 'edition');
  const selection = await readSelection(depot.database);
  const survivors: Survivor[] = [];
  for (const kind of ARCHIVE_KINDS.filter((each) => wantsArchive(selection, each))) {
    const folders = (await versionFolders(depot, kind)).filter(
      (folder) => !edition || folder === folderInUse(edition, kind),
    );
    const survivor = await newestSurvivor(depot, kind, folders);
    if (survivor) survivors.push(survivor);
  }

  await depot.database.transaction(async (sql) => {
    for (const survivor of survivors) await importSoundRows(depot, sql, survivor, selection);
    if (!edition) await restoreRecords(sql, survivors, selection);
  });
}
