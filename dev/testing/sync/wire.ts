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
const silenceUntilAborted = (signal: AbortSignal) =>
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

/** Stands in the way of a request. It lets the request pass by returning nothing. */
export type WireFault = (request: {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  ask(headers?: Record<string, string>): Promise<WireReply>;
}) => Promise<WireReply> | undefined;

const answering =
  (status: number, contentType: string, text: string): WireFault =>
  async () => ({ status, contentType, body: Buffer.from(text) });

const altering =
  (alter: (body: Uint8Array) => Partial<WireReply>): WireFault =>
  ({ ask }) =>
    ask().then((reply) => ({ ...reply, ...alter(reply.body) }));

/** A share is a place in the body, from 0 up to 1. */
export const wireFaults = {
  status: (status: number) => answering(status, 'application/json', '{}'),
  json: (value: unknown) => answering(200, 'application/json', JSON.stringify(value)),
  page: (status: number, contentType = 'text/html') =>
    answering(status, contentType, '<!doctype html><title>Log in</title>'),
  cut: (share: number, ending?: WireReply['ending']) =>
    altering((body) => ({ body: body.subarray(0, Math.floor(share * body.length)), ending })),
  flipBit: (share: number) =>
    altering((body) => {
      const at = Math.floor(share * body.length);
      return { body: body.map((byte, place) => (place === at ? byte ^ 4 : byte)) };
    }),
  ignoreRange: (): WireFault => (request) => {
    const headers = { ...request.headers };
    delete headers.range;
    return request.ask(headers);
  },
  hang: (): WireFault => (request) => silenceUntilAborted(request.signal),
};
