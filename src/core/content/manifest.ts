import * as z from 'zod/mini';
import { zipSpanSchema, type ArchiveKind } from './archive';
import { noticeSchema } from './notice';
import { regionSchema } from './region';
import { contentIdSchema } from './tour';

/** The version of the published content's format. An app installs nothing newer than it knows. */
export const CONTENT_SCHEMA = 1;

/** Relative to the server's address, so a manifest cannot send the receipt anywhere else. */
const archivePathSchema = z.string().check(z.regex(/^(\/\w[\w.-]*)+$/));

export const archiveSealSchema = z.object({
  /** The size of the zip file, and of its entries once unpacked. */
  bytes: z.int().check(z.positive()),
  unpackedBytes: z.int().check(z.gte(0)),
  /** The index holds every entry's hash, so its own hash identifies the archive. */
  index: zipSpanSchema,
});
export type ArchiveSeal = z.infer<typeof archiveSealSchema>;

export const manifestSchema = z.object({
  schema: z.literal(CONTENT_SCHEMA),
  version: z.int().check(z.positive()),
  publishedAt: z.iso.datetime(),
  tourIds: z.array(contentIdSchema).check(z.minLength(1)),
  /**
   * When each tour last changed, by its position in `tourIds`. Dates stay out of the archives so
   * that the same guidebook always gives the same bytes.
   */
  tourUpdates: z.array(z.object({ updatedAt: z.iso.datetime(), positions: z.array(z.int()) })),
  freeContentUrl: archivePathSchema,
  proContentUrl: archivePathSchema,
  mapContentUrl: z.nullable(archivePathSchema),
  archives: z.object({
    free: archiveSealSchema,
    pro: archiveSealSchema,
    map: z.nullable(archiveSealSchema),
  }),
  region: regionSchema,
  notices: z.array(noticeSchema),
});
export type CatalogueManifest = z.infer<typeof manifestSchema>;

export interface PublishedArchive {
  kind: ArchiveKind;
  path: string;
  seal: ArchiveSeal;
}

/** Null where the edition has no map. */
export function archiveIn(manifest: CatalogueManifest, kind: ArchiveKind): PublishedArchive | null {
  const path = manifest[`${kind}ContentUrl`];
  const seal = manifest.archives[kind];
  return path && seal ? { kind, path, seal } : null;
}

/** When each tour last changed, by its id. */
export const updateDatesIn = ({ tourIds, tourUpdates }: CatalogueManifest): Map<string, string> =>
  new Map(
    tourUpdates.flatMap(({ updatedAt, positions }) =>
      positions.map((position) => [tourIds[position] ?? '', updatedAt] as const),
    ),
  );

type Dated = Pick<CatalogueManifest, 'version' | 'publishedAt'>;

/**
 * True for what a stale cache serves. A content folder that was started afresh counts from 1
 * again, but has the later date.
 */
export const isOlderEdition = (edition: Dated, other: Dated): boolean =>
  edition.version < other.version &&
  Date.parse(edition.publishedAt) <= Date.parse(other.publishedAt);
