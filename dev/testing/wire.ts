/** A reply as it leaves a server. */
export interface WireReply {
  status: number;
  contentType: string;
  body: Uint8Array;
  /** What follows the body: its proper end unless stated. */
  ending?: 'reset' | 'silence';
}

const CHUNK_BYTES = 16 * 1024;

/** Waits for ever, as on a server that accepts and never answers. */
export const silenceUntilAborted = (signal: AbortSignal) =>
  new Promise<never>((_, reject) => {
    const fail = () => reject(new Error('fetch failed: aborted'));
    if (signal.aborted) fail();
    signal.addEventListener('abort', fail);
  });

/** The part of a Response that sync reads. Node's own would take most of the tests' time. */
export function responseOf({ status, contentType, body, ending }: WireReply, signal: AbortSignal) {
  let sent = 0;

  async function end(): Promise<void> {
    if (ending === 'reset' || signal.aborted) throw new Error('fetch failed: connection closed');
    if (ending === 'silence') await silenceUntilAborted(signal);
  }

  async function read() {
    if (sent >= body.length || signal.aborted) return end().then(() => ({ done: true }));
    sent += CHUNK_BYTES;
    return { done: false, value: body.subarray(sent - CHUNK_BYTES, sent) };
  }

  return {
    status,
    headers: new Map([['content-type', contentType]]),
    text: () => end().then(() => Buffer.from(body).toString()),
    body: { getReader: () => ({ read }) },
  } as unknown as Response;
}
