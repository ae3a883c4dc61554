import path from 'node:path';
import { ARCHIVE_KINDS, type ArchiveKind } from '@core/content/archive';
import { archiveAddress, archivePath } from '@core/content/contentFolder';
import { archiveIn, type CatalogueManifest } from '@core/content/manifest';
import { readIfPresent, replaceFile } from './files';
import { sha256 } from './sha256';
import { openArchive, type ZipArchive } from './zipArchive';

/** Null for an archive that the version lacks, and for one whose file is gone or damaged. */
export type StoredArchives = Record<ArchiveKind, ZipArchive | null>;

export const addressesIn = (manifest: CatalogueManifest): string[] =>
  ARCHIVE_KINDS.flatMap((kind) => archiveIn(manifest, kind)?.path ?? []);

export async function loadArchives(
  out: string,
  manifest: CatalogueManifest | undefined,
): Promise<StoredArchives> {
  const load = async (kind: ArchiveKind) => {
    const published = manifest && archiveIn(manifest, kind);
    const file = published && archivePath(published.path);
    if (!file) return null;
    const { path: address, seal } = published;
    const zip = await readIfPresent(path.join(out, file));
    const isIntact = zip && archiveAddress(kind, sha256(zip)) === address;
    return isIntact ? openArchive(address, seal, zip) : null;
  };
  return { free: await load('free'), pro: await load('pro'), map: await load('map') };
}

export const storeArchive = (out: string, { address, zip }: ZipArchive): Promise<void> =>
  replaceFile(path.join(out, archivePath(address)!), zip);
