import type { TestServer } from './testServer';

/** The byte ranges of an archive that have been requested, in order. `end` is exclusive. */
export const rangesAsked = (server: TestServer, archiveUrl: string) =>
  server.requests
    .filter(({ url }) => url === archiveUrl)
    .map(({ headers }) => {
      const [start = 0, last = Infinity] = headers.range?.match(/\d+/g)?.map(Number) ?? [];
      return { start, end: last + 1 };
    });
