import { entryNames, type ArchiveKind, type IndexEntry } from '@core/content/archive';
import type { ArchiveSeal } from '@core/content/manifest';
import { parseContentFile, parseIndex, parseLandmarks } from '@core/content/readers';
import { mapInfoSchema } from '@core/map/mapInfo';
import { archiveFolder, versionsFolder } from '@core/sync/installedEdition';
import type { Depot } from './depot';

/** One version of an archive, unpacked in its folder. */
export interface LocalArchive {
  kind: ArchiveKind;
  seal: ArchiveSeal;
  folder: string;
  /** All that the archive holds, whether or not it is on the phone. */
  index: IndexEntry[];
}

export async function versionFolders({ files }: Depot, kind: ArchiveKind): Promise<string[]> {
  const children = await files.list(versionsFolder(kind));
  return children.map(({ name }) => `${versionsFolder(kind)}/${name}`);
}

/** The size of every file under a folder, by its path from there. */
export async function fileSizesIn(depot: Depot, folder: string): Promise<Map<string, number>> {
  const sizes = new Map<string, number>();
  const folders = [folder];
  for (const parent of folders) {
    await depot.giveWay();
    for (const { name, bytes } of await depot.files.list(parent)) {
      const path = `${parent}/${name}`;
      if (bytes === null) folders.push(path);
      else sizes.set(path.slice(folder.length + 1), bytes);
    }
  }
  return sizes;
}

/**
 * Null where the file is missing or altered. An altered one is removed, so that nothing shows it
 * and the next sync fetches it like any other that is missing.
 */
export async function readVerified(depot: Depot, path: string, sha256: string) {
  await depot.giveWay();
  const bytes = await depot.files.readBytes(path).catch(() => null);
  if (!bytes || (await depot.sha256(bytes)) === sha256) return bytes;
  await depot.files.remove(path);
  return null;
}

/** Null where the phone has no sound copy of the archive's index. */
export async function openLocalArchive(
  depot: Depot,
  { kind, seal }: Pick<LocalArchive, 'kind' | 'seal'>,
): Promise<LocalArchive | null> {
  const folder = archiveFolder(kind, seal);
  const path = `${folder}/${entryNames.index}`;
  if (!(await readVerified(depot, path, seal.index.sha256))) return null;
  const index = await parseIndex(await depot.files.readText(path), seal, depot.giveWay);
  return { kind, seal, folder, index };
}

export const readLandmarksIn = async ({ files, giveWay }: Depot, folder: string) =>
  parseLandmarks(await files.readText(`${folder}/${entryNames.places}`), giveWay);

export async function readMapInfoIn({ files }: Depot, folder: string) {
  const text = await files.readText(`${folder}/${entryNames.mapInfo}`);
  return parseContentFile(entryNames.mapInfo, mapInfoSchema, text);
}
