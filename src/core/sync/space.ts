import { ARCHIVE_KINDS, tourPartOf, type IndexEntry } from '../content/archive';
import type { CatalogueManifest } from '../content/manifest';
import { SyncError } from './failure';
import type { InstalledEdition } from './installedEdition';

/** "Download all" asks for this much even where the download is smaller. */
export const DOWNLOAD_ALL_FLOOR_BYTES = 50_000_000;

/** Cards and tours count twice: they are kept as files and in the database. */
export const bytesOnPhone = (entries: readonly IndexEntry[]): number =>
  entries.reduce((sum, { name, size }) => {
    const part = tourPartOf(name)?.part;
    return sum + (part === 'card' || part === 'tour' ? 2 * size : size);
  }, 0);

/** What the manifest alone tells of the space that "Download all" will take. */
export function bytesLeftToUnpack(
  { archives }: CatalogueManifest,
  installed: InstalledEdition | null,
  withPro: boolean,
): number {
  return ARCHIVE_KINDS.reduce((sum, kind) => {
    const seal = archives[kind];
    if (!seal || (kind === 'pro' && !withPro)) return sum;
    const pointer = installed?.pointers[kind];
    const heldBytes = pointer?.seal.index.sha256 === seal.index.sha256 ? pointer.bytesUsed : 0;
    return sum + Math.max(0, seal.unpackedBytes - heldBytes);
  }, 0);
}

/** Unknown free space stops nothing: a write that fails is handled too. */
export function requireSpace(neededBytes: number, freeBytes: number | null): void {
  if (freeBytes !== null && freeBytes < neededBytes) {
    throw new SyncError({ kind: 'noSpace', neededBytes, freeBytes });
  }
}
