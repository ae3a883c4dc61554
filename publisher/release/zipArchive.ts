import { crc32 } from 'node:zlib';
import { deflateSync } from 'fflate';
import { entryNames, type ArchiveKind, type IndexEntry, type ZipSpan } from '@core/content/archive';
import { archiveAddress } from '@core/content/contentFolder';
import type { ArchiveSeal } from '@core/content/manifest';
import { parseIndex } from '@core/content/readers';
import { unpackEntry } from '@core/content/unpackEntry';
import { sumOf } from '@core/numbers';
import { sha256, sha256OfPieces } from '../sha256';
import { jsonFile } from './archiveFiles';
import { loadedBytes, type ArchiveFile, type ByteSource } from './edition';
import { localHeader, localHeaderBytes, zipDirectory, type ZipMember } from './zipRecords';

/** It is read and written entry by entry, so that it never lies in memory whole. */
export interface ZipArchive {
  address: string;
  seal: ArchiveSeal;
  entries: Map<string, IndexEntry>;
  /** An entry's data as it lies in the zip file. */
  dataAt(span: ZipSpan): Promise<Uint8Array>;
}

/** An archive that is not on disk yet. */
export interface NewArchive extends ZipArchive {
  pieces(): AsyncIterable<Uint8Array>;
}

export interface ArchiveSet {
  free: ZipArchive;
  pro: ZipArchive;
  map: ZipArchive | null;
}

const ALREADY_COMPRESSED = /\.(jpe?g|png|webp|avif)$/;

export const isNewArchive = (archive: ZipArchive): archive is NewArchive => 'pieces' in archive;

/** The same files give the same bytes, in whatever order they come. The index is the last entry. */
export async function packArchive(kind: ArchiveKind, files: ArchiveFile[]): Promise<NewArchive> {
  const zip = new ZipLayout();
  const index: IndexEntry[] = [];
  for (const file of files.toSorted((one, other) => (one.name < other.name ? -1 : 1))) {
    index.push({ name: file.name, ...(await zip.add(file)) });
  }
  const indexSpan = await zip.add(jsonFile(entryNames.index, index));
  const unpackedBytes = sumOf(index.map(({ size }) => size));
  const seal = { bytes: zip.byteLength, unpackedBytes, index: indexSpan };
  const address = archiveAddress(kind, await sha256OfPieces(zip.pieces()));
  const archive = await openArchive({ address, seal, dataAt: (span) => zip.dataAt(span) });
  return { ...archive, pieces: () => zip.pieces() };
}

/** What lies where in a zip file. It keeps deflated data, and goes back to a picture's source. */
class ZipLayout {
  private readonly members: ZipMember[] = [];
  private readonly dataByStart = new Map<number, ByteSource>();
  private end = 0;

  async add({ name, bytes: source }: ArchiveFile): Promise<ZipSpan> {
    const bytes = await loadedBytes(source);
    const deflated = !ALREADY_COMPRESSED.test(name);
    const data = deflated ? deflateSync(bytes) : bytes;
    const start = this.end + localHeaderBytes(name);
    const { length } = data;
    const span = { start, length, deflated, size: bytes.length, sha256: sha256(bytes) };
    this.members.push({ name, ...span, crc32: crc32(bytes) });
    this.dataByStart.set(start, deflated ? data : source);
    this.end = start + length;
    return span;
  }

  get byteLength(): number {
    return this.end + zipDirectory(this.members, this.end).length;
  }

  dataAt({ start }: ZipSpan): Promise<Uint8Array> {
    return loadedBytes(this.dataByStart.get(start)!);
  }

  async *pieces(): AsyncIterable<Uint8Array> {
    for (const member of this.members) {
      yield localHeader(member);
      // A picture is loaded anew, so it is checked anew.
      yield member.deflated ? this.dataAt(member) : readEntry(this, member);
    }
    yield zipDirectory(this.members, this.end);
  }
}

export async function openArchive(zip: Omit<ZipArchive, 'entries'>): Promise<ZipArchive> {
  const indexText = await readEntryText(zip, { name: entryNames.index, ...zip.seal.index });
  const index = await parseIndex(indexText, zip.seal);
  return { ...zip, entries: new Map(index.map((entry) => [entry.name, entry])) };
}

type ZipData = Pick<ZipArchive, 'dataAt'>;

/** Reads an entry as a phone does: by its byte range alone, checked against its hash. */
const readEntry = async (zip: ZipData, entry: IndexEntry): Promise<Uint8Array> =>
  unpackEntry(await zip.dataAt(entry), entry, { sha256: async (bytes) => sha256(bytes) });

export const readEntryText = async (zip: ZipData, entry: IndexEntry): Promise<string> =>
  Buffer.from(await readEntry(zip, entry)).toString();

export async function holdsExactly({ entries }: ZipArchive, files: ArchiveFile[]) {
  if (entries.size !== files.length) return false;
  for (const { name, bytes } of files) {
    if (entries.get(name)?.sha256 !== sha256(await loadedBytes(bytes))) return false;
  }
  return true;
}
