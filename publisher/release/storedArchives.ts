import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { ARCHIVE_KINDS, type ArchiveKind, type ZipSpan } from '@core/content/archive';
import { archiveAddress, archivePath } from '@core/content/contentFolder';
import { archiveIn, type CatalogueManifest, type PublishedArchive } from '@core/content/manifest';
import { nullIfMissing, replaceFile } from '../files';
import { sha256OfFile } from '../sha256';
import { openArchive, type NewArchive, type ZipArchive } from './zipArchive';

/** Null for an archive that the version lacks, and for one whose file is gone or damaged. */
export type StoredArchives = Record<ArchiveKind, ZipArchive | null>;

export const addressesIn = (manifest: CatalogueManifest): string[] =>
  ARCHIVE_KINDS.flatMap((kind) => archiveIn(manifest, kind)?.path ?? []);

export async function loadArchives(
  out: string,
  manifest: CatalogueManifest | undefined,
): Promise<StoredArchives> {
  const load = (kind: ArchiveKind) => {
    const published = manifest && archiveIn(manifest, kind);
    return published ? intactArchive(out, published) : null;
  };
  return { free: await load('free'), pro: await load('pro'), map: await load('map') };
}

async function intactArchive(out: string, { kind, path: address, seal }: PublishedArchive) {
  const place = archivePath(address);
  if (!place) return null;
  const file = path.join(out, place);
  const hash = await sha256OfFile(file).catch(nullIfMissing);
  if (!hash || archiveAddress(kind, hash) !== address) return null;
  const dataAt = ({ start, length }: ZipSpan) =>
    buffer(createReadStream(file, { start, end: start + length - 1 }));
  return openArchive({ address, seal, dataAt });
}

export const storeArchive = (out: string, archive: NewArchive): Promise<void> =>
  replaceFile(path.join(out, archivePath(archive.address)!), archive.pieces());
