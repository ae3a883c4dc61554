import { RECEIPT_HEADER, type ZipSpan } from '@core/content/archive';
import { SyncError } from '@core/sync/failure';
import { endOf } from '@core/sync/ranges';
import { awaitNetwork, requireContent, type ServerLink } from './serverLink';

/** Only silence ends a download, so a slow connection may take as long as it needs. */
const STALL_LIMIT_MS = 20_000;

export interface ArchiveRequest {
  path: string;
  receipt: string | null;
}

interface ArchiveReply {
  /** The server ignored or refused the range, and is sending the file from its start. */
  isWholeFile: boolean;
  /** Spans must be read in the order of the file. */
  read(span: ZipSpan): Promise<Uint8Array>;
}

/** Holds one chunk of the body at a time, whatever its length. */
function spanReader(nextChunk: () => Promise<Uint8Array | undefined>, bodyStart: number) {
  let chunk: Uint8Array = new Uint8Array(0);
  let chunkStart = bodyStart;

  return async (span: ZipSpan) => {
    const bytes = new Uint8Array(span.length);
    for (;;) {
      const from = Math.max(span.start, chunkStart);
      bytes.set(chunk.subarray(from - chunkStart, endOf(span) - chunkStart), from - span.start);
      if (chunkStart + chunk.length >= endOf(span)) return bytes;

      const next = await nextChunk();
      // Android ends a body without an error when the connection is cut.
      if (!next) throw new SyncError({ kind: 'connection' });
      chunkStart += chunk.length;
      chunk = next;
    }
  };
}

/** Asks for the bytes from `start` up to `end`, and closes the request once they are consumed. */
export async function requestRange(
  link: ServerLink,
  { path, receipt }: ArchiveRequest,
  { start, end }: { start: number; end: number },
  consume: (reply: ArchiveReply) => Promise<void>,
): Promise<void> {
  const closing = new AbortController();
  const signal = AbortSignal.any([link.signal, closing.signal]);
  const ask = (range: Record<string, string>) =>
    awaitNetwork(STALL_LIMIT_MS, () => {
      // The system's HTTP cache would hold a second copy, and serve a damaged one for ever.
      const headers = { ...range, 'cache-control': 'no-store' };
      return link.fetch(
        link.serverUrl + path,
        receipt === null
          ? { signal, headers }
          : { signal, headers: { ...headers, [RECEIPT_HEADER]: receipt }, redirect: 'error' },
      );
    });

  let isDrained = false;
  try {
    let response = await ask({ range: `bytes=${start}-${end - 1}` });
    if (response.status === 416) response = await ask({});
    await awaitNetwork(STALL_LIMIT_MS, () => requireContent(response, receipt !== null));

    const body = response.body?.getReader();
    const nextChunk = () => awaitNetwork(STALL_LIMIT_MS, async () => (await body?.read())?.value);
    const isWholeFile = response.status === 200;
    await consume({ isWholeFile, read: spanReader(nextChunk, isWholeFile ? 0 : start) });
    // A reply that is read to its end leaves the connection open for the next request.
    isDrained = !isWholeFile && (await nextChunk().catch(() => null)) === undefined;
  } finally {
    if (!isDrained) closing.abort();
  }
}
