import type { IndexEntry } from '@core/content/archive';
import { failureOf } from '@core/sync/failure';
import { endOf, entriesForOneRequest } from '@core/sync/ranges';
import { requestRange, type ArchiveRequest } from './archiveReply';
import type { ServerLink } from './serverLink';

/** Hands over each entry's packed data as soon as it has arrived, so a cut costs little. */
export async function downloadEntries(
  link: ServerLink,
  archive: ArchiveRequest,
  entries: readonly IndexEntry[],
  keep: (entry: IndexEntry, packed: Uint8Array) => Promise<void>,
): Promise<void> {
  // No range can express an empty entry.
  for (const entry of entries) if (entry.length === 0) await keep(entry, new Uint8Array(0));

  let rest = entries.filter(({ length }) => length > 0);
  while (rest.length > 0) {
    const asked = entriesForOneRequest(rest);
    const range = { start: asked[0]!.start, end: endOf(asked.at(-1)!) };
    let kept = 0;
    try {
      await requestRange(link, archive, range, async ({ isWholeFile, read }) => {
        for (const entry of isWholeFile ? rest : asked) {
          await keep(entry, await read(entry));
          kept += 1;
        }
      });
    } catch (error) {
      const isGettingThrough = kept > 0 && failureOf(error).kind === 'connection';
      if (!isGettingThrough || link.signal.aborted) throw error;
    }
    rest = rest.slice(kept);
  }
}
