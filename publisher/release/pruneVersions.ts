import { rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { archivePath, contentPaths } from '@core/content/contentFolder';
import type { CatalogueManifest } from '@core/content/manifest';
import { DAY_MS } from '@core/time/calendar';
import { namesIn, UNFINISHED_FILE } from '../files';
import type { ReleaseOptions } from './addVersion';
import { withFolderLock } from './folderLock';
import { readPublished, versionFile } from './history';
import { addressesIn } from './storedArchives';

interface PruneOptions extends Omit<ReleaseOptions, 'allowRemovals'> {
  /** How many versions before the current one stay available for a rollback. */
  keep: number;
}

/** A phone reads the manifest anew whenever it resumes, so no download runs longer than this. */
const STILL_DOWNLOADED_MS = DAY_MS;

const { manifest, publicArchives, proArchives, versions } = contentPaths;
const SWEPT_FOLDERS = [path.posix.dirname(manifest), publicArchives, proArchives, versions];

/** Deletes old versions, the archives that only they used, and what killed runs left behind. */
export async function pruneVersions(options: PruneOptions) {
  const { out, keep, now = Date.now() } = options;
  await readPublished(out);
  return withFolderLock(options, async () => {
    const { history, current, earlier } = await readPublished(out);
    const replacedAt = (at: number) => Date.parse(history.versions[at]!.publishedAt);
    const kept = earlier.filter((_, at) => at < keep || now - replacedAt(at) < STILL_DOWNLOADED_MS);
    const dropped = earlier.filter((version) => !kept.includes(version));

    // Versions go before their archives, so that a kill leaves none that cannot be restored.
    const doomed = [
      ...dropped.map(({ version }) => versionFile(out, version)),
      ...(await unusedFiles(out, [current, ...kept])),
    ];
    let freedBytes = 0;
    for (const file of doomed) {
      freedBytes += (await stat(file)).size;
      await rm(file);
    }
    const numbers = (manifests: CatalogueManifest[]) => manifests.map(({ version }) => version);
    return { kept: numbers([current, ...kept]), dropped: numbers(dropped), freedBytes };
  });
}

/** Only files that this tool names as its own are ever candidates. */
async function unusedFiles(out: string, kept: CatalogueManifest[]): Promise<string[]> {
  const used = new Set(kept.flatMap(addressesIn));
  const unused: string[] = [];
  for (const folder of SWEPT_FOLDERS) {
    for (const name of await namesIn(path.join(out, folder))) {
      const address = `/${path.posix.basename(folder)}/${name}`;
      const isUnusedArchive = archivePath(address) !== null && !used.has(address);
      if (isUnusedArchive || UNFINISHED_FILE.test(name)) unused.push(path.join(out, folder, name));
    }
  }
  return unused;
}
