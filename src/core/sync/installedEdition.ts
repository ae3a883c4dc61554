import * as z from 'zod/mini';
import { ARCHIVE_KINDS, type ArchiveKind } from '../content/archive';
import { archiveSealSchema, type ArchiveSeal, type CatalogueManifest } from '../content/manifest';
import { regionSchema } from '../content/region';
import { DOWNLOADS_FOLDER } from '../services/storage';

/** The version of an archive that is in use, and the space that it takes. */
const archivePointerSchema = z.object({ seal: archiveSealSchema, bytesUsed: z.number() });

export const installedEditionSchema = z.object({
  version: z.int(),
  publishedAt: z.string(),
  region: regionSchema,
  tourCount: z.int(),
  hasMap: z.boolean(),
  pointers: z.partialRecord(z.enum(ARCHIVE_KINDS), archivePointerSchema),
});
export type InstalledEdition = z.infer<typeof installedEditionSchema>;

export const editionFrom = (
  { version, publishedAt, region, tourIds, mapContentUrl }: CatalogueManifest,
  pointers: InstalledEdition['pointers'],
): InstalledEdition => ({
  version,
  publishedAt,
  region,
  tourCount: tourIds.length,
  hasMap: mapContentUrl !== null,
  pointers,
});

export const versionsFolder = (kind: ArchiveKind): string => `${DOWNLOADS_FOLDER}/${kind}`;

/** Named after the content, so a download that resumes finds its own files and no others. */
export const archiveFolder = (kind: ArchiveKind, seal: ArchiveSeal): string =>
  `${versionsFolder(kind)}/${seal.index.sha256.slice(0, 16)}`;

export function folderInUse(edition: InstalledEdition | null, kind: ArchiveKind): string | null {
  const pointer = edition?.pointers[kind];
  return pointer ? archiveFolder(kind, pointer.seal) : null;
}

export const foldersNamedBy = ({ archives }: CatalogueManifest): string[] =>
  ARCHIVE_KINDS.flatMap((kind) => (archives[kind] ? archiveFolder(kind, archives[kind]) : []));
