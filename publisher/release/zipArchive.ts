import { deflateSync, zipSync, type Zippable } from 'fflate';
import { entryNames, type ArchiveKind, type IndexEntry, type ZipSpan } from '@core/content/archive';
import { archiveAddress } from '@core/content/contentFolder';
import type { ArchiveSeal } from '@core/content/manifest';
import { parseIndex } from '@core/content/readers';
import { unpackEntry } from '@core/content/unpackEntry';
import { jsonFile } from './archiveFiles';
import type { ArchiveFile } from './edition';
import { sha256 } from './sha256';

export interface ZipArchive {
  address: string;
  seal: ArchiveSeal;
  entries: Map<string, IndexEntry>;
  zip: Uint8Array;
}

export interface ArchiveSet {
  free: ZipArchive;
  pro: ZipArchive;
  map: ZipArchive | null;
}

const LOCAL_HEADER_BYTES = 30;
const ALREADY_COMPRESSED = /\.(jpe?g|png|webp|avif)$/;
/** A zip holds local time. With no zone named, this is the same clock reading everywhere. */
const FIXED_DATE = '2000-01-01T12:00:00';

const levelFor = (name: string) => (ALREADY_COMPRESSED.test(name) ? 0 : 6);

/** The same files give the same bytes, in whatever order they come. The index is the last entry. */
export function packArchive(kind: ArchiveKind, files: ArchiveFile[]): Promise<ZipArchive> {
  let end = 0;
  const nextSpan = ({ name, bytes }: ArchiveFile): ZipSpan => {
    const level = levelFor(name);
    const start = end + LOCAL_HEADER_BYTES + Buffer.byteLength(name);
    const { length } = level === 0 ? bytes : deflateSync(bytes, { level });
    end = start + length;
    return { start, length, deflated: level > 0, size: bytes.length, sha256: sha256(bytes) };
  };
  const sorted = files.toSorted((one, other) => (one.name < other.name ? -1 : 1));
  const index = sorted.map((file) => ({ name: file.name, ...nextSpan(file) }));
  const indexFile = jsonFile(entryNames.index, index);

  const contents: Zippable = {};
  for (const { name, bytes } of [...sorted, indexFile]) {
    contents[name] = [bytes, { level: levelFor(name) }];
  }
  const zip = zipSync(contents, { mtime: FIXED_DATE });
  const unpackedBytes = index.reduce((sum, { size }) => sum + size, 0);
  const seal = { bytes: zip.length, unpackedBytes, index: nextSpan(indexFile) };
  return openArchive(archiveAddress(kind, sha256(zip)), seal, zip);
}

export async function openArchive(address: string, seal: ArchiveSeal, zip: Uint8Array) {
  const indexBytes = await readEntry(zip, { name: entryNames.index, ...seal.index });
  const index = await parseIndex(indexBytes.toString(), seal);
  return { address, seal, zip, entries: new Map(index.map((entry) => [entry.name, entry])) };
}

/** Reads an entry as a phone does: by its byte range alone, checked against its hash. */
export async function readEntry(zip: Uint8Array, entry: IndexEntry): Promise<Buffer> {
  const packed = zip.subarray(entry.start, entry.start + entry.length);
  return Buffer.from(await unpackEntry(packed, entry, { sha256: async (bytes) => sha256(bytes) }));
}

export const holdsExactly = ({ entries }: ZipArchive, files: ArchiveFile[]): boolean =>
  entries.size === files.length &&
  files.every(({ name, bytes }) => entries.get(name)?.sha256 === sha256(bytes));
