import { mkdir } from 'node:fs/promises';
import { ARCHIVE_KINDS, type ArchiveKind } from '@core/content/archive';
import { addVersion, type Release, type ReleaseOptions } from './addVersion';
import { archiveFiles } from './archiveFiles';
import type { ArchiveFile, Edition } from './edition';
import { withFolderLock } from './folderLock';
import { readHistory } from './history';
import { loadArchives } from './storedArchives';
import { asTheAppReads } from './verify';
import { holdsExactly, packArchive } from './zipArchive';

const PACKING = { de: 'Archive packen', en: 'Packing the archives' };

/** Adds an edition to a content folder as its next version, unless nothing has changed. */
export async function publishEdition(edition: Edition, options: ReleaseOptions): Promise<Release> {
  const { out, progress } = options;
  await mkdir(out, { recursive: true });
  return withFolderLock(options, async () => {
    const history = await readHistory(out);
    const stored = await loadArchives(out, history.versions[0]);

    const archiveOf = async (kind: ArchiveKind, files: ArchiveFile[]) => {
      progress?.(PACKING, ARCHIVE_KINDS.indexOf(kind), ARCHIVE_KINDS.length);
      const current = stored[kind];
      if (current && (await holdsExactly(current, files))) return current;
      return asTheAppReads(() => packArchive(kind, files));
    };
    const files = archiveFiles(edition);
    const archives = {
      free: await archiveOf('free', files.free),
      pro: await archiveOf('pro', files.pro),
      map: files.map && (await archiveOf('map', files.map)),
    };

    const { region, notices } = edition;
    const tourIds = edition.tours.map(({ tour }) => tour.id).sort();
    return addVersion({ tourIds, region, notices, archives }, { history, stored }, options);
  });
}
