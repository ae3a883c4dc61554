import { ZIP_HEADER_BYTES, type IndexEntry, type ZipSpan } from '../content/archive';

const REQUEST_BYTES = 512 * 1024;

export const endOf = (span: ZipSpan): number => span.start + span.length;

/** Any entry in between would bring a second header. */
const isNextInZip = (previous: IndexEntry, entry: IndexEntry): boolean =>
  entry.start - endOf(previous) < 2 * ZIP_HEADER_BYTES + entry.name.length;

/** The first of the entries, which are in file order, and those that fit one request with it. */
export function entriesForOneRequest(entries: readonly IndexEntry[]): readonly IndexEntry[] {
  const beyond = entries.findIndex(
    (entry, at) =>
      at > 0 &&
      (!isNextInZip(entries[at - 1]!, entry) || endOf(entry) - entries[0]!.start > REQUEST_BYTES),
  );
  return beyond === -1 ? entries : entries.slice(0, beyond);
}
