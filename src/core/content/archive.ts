import * as z from 'zod/mini';

export const ARCHIVE_KINDS = ['free', 'pro', 'map'] as const;
export type ArchiveKind = (typeof ARCHIVE_KINDS)[number];

/** Carries the store's receipt on requests for the Pro archive. */
export const RECEIPT_HEADER = 'x-entitlement-receipt';

/** An entry is held in memory whole while it is verified. */
const ENTRY_LIMIT_BYTES = 8 * 1024 * 1024;

/** A relative path whose parts never start with a dot, so it cannot leave its folder. */
export const entryNameSchema = z
  .string()
  .check(z.maxLength(200), z.regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/));

const entrySizeSchema = z.int().check(z.gte(0), z.lte(ENTRY_LIMIT_BYTES));

/** The fixed part of the header that precedes each entry's name and data in a zip file. */
export const ZIP_HEADER_BYTES = 30;

/** Where an entry's data lies in a zip file, and what it must unpack to. */
export const zipSpanSchema = z.object({
  /** Offset and length of the data itself, past the zip's header for it. */
  start: z.int().check(z.gte(0)),
  length: entrySizeSchema,
  deflated: z.boolean(),
  /** Size and SHA-256 once unpacked. */
  size: entrySizeSchema,
  sha256: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
});
export type ZipSpan = z.infer<typeof zipSpanSchema>;

export const indexEntrySchema = z.extend(zipSpanSchema, { name: entryNameSchema });
export type IndexEntry = z.infer<typeof indexEntrySchema>;

/** The names of entries. An archive's index is a JSON array of its other entries. */
export const entryNames = {
  index: 'index.json',
  places: 'places.json',
  mapInfo: 'map.json',
  card: (tourId: string) => `cards/${tourId}.json`,
  tour: (tourId: string) => `tours/${tourId}.json`,
  photo: (tourId: string, extension: string) => `photos/${tourId}.${extension}`,
};

type TourPart = 'card' | 'tour' | 'photo';

/** The reverse of `entryNames`. Null for an entry that belongs to no tour. */
export function tourPartOf(name: string): { part: TourPart; tourId: string } | null {
  const match = /^(card|tour|photo)s\/([^./]+)\.\w+$/.exec(name);
  return match && { part: match[1] as TourPart, tourId: match[2]! };
}
