import path from 'node:path';
import type { ArchiveKind } from '@core/content/archive';
import { archiveAddress, archivePath } from '@core/content/contentFolder';
import type { CatalogueManifest } from '@core/content/manifest';
import { readIfPresent, replaceFile } from './files';
import { sha256 } from './sha256';
import { openArchive, type ZipArchive } from './zipArchive';

/** Null for an archive that the version lacks, and for one whose file is gone or damaged. */
export type StoredArchives = Record<ArchiveKind, ZipArchive | null>;

export const addressesIn = (manifest: CatalogueManifest) => ({
  free: manifest.freeContentUrl,
  pro: manifest.proContentUrl,
  map: manifest.mapContentUrl,
});

export async function loadArchives(
  out: string,
  manifest: CatalogueManifest | undefined,
): Promise<StoredArchives> {
  const load = async (kind: ArchiveKind) => {
    const address = manifest && addressesIn(manifest)[kind];
    const seal = manifest?.archives[kind];
    const file = address && archivePath(address);
    if (!seal || !file) return null;
    const zip = await readIfPresent(path.join(out, file));
    const isIntact = zip && archiveAddress(kind, sha256(zip)) === address;
    return isIntact ? openArchive(address, seal, zip) : null;
  };
  return { free: await load('free'), pro: await load('pro'), map: await load('map') };
}

export const storeArchive = (out: string, { address, zip }: ZipArchive): Promise<void> =>
  replaceFile(path.join(out, archivePath(address)!), zip);
