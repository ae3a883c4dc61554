import { RECEIPT_HEADER } from '@core/content/archive';
import { contentPaths } from '@core/content/contentFolder';
import type { CatalogueManifest } from '@core/content/manifest';
import type { Fetch } from '@core/services/services';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Edition } from '../../../publisher/release/edition';
import { publishEdition } from '../../../publisher/release/publishEdition';
import { buildServer } from '../../../server/buildServer';
import { verifyTestReceipt } from '../../store/testReceipts';
import { TEST_NOW } from '../phone/testDevice';
import { responseOf, type WireFault, type WireReply } from './wire';

type Headers = Record<string, string>;
type Verifier = 'honest' | 'refusing' | 'down';

const VERIFIERS = {
  honest: verifyTestReceipt,
  refusing: async () => false,
  down: () => Promise.reject(new Error('The store is down.')),
};

/** The real server over a content folder, reached with no socket. */
export function realServer(contentDir: string, verifier: Verifier = 'honest') {
  const server = buildServer({ contentDir, verifyReceipt: VERIFIERS[verifier] });
  return async (url: string, headers: Headers): Promise<WireReply> => {
    const reply = await server.inject({ url, headers });
    const contentType = String(reply.headers['content-type']);
    return { status: reply.statusCode, contentType, body: new Uint8Array(reply.rawPayload) };
  };
}

/** One phone's view of the server, with switches, and a log of what the server sent. */
function lineTo(answer: (url: string, headers: Headers, line: Switches) => Promise<WireReply>) {
  const fetch: Fetch = async (address, { headers = {}, signal }) => {
    const url = address.replace(/^https:\/\/[^/]+/, '');
    const ask = (changed = headers) => answer(url, changed, line);
    const reply = await (line.fault?.({ url, headers, signal, ask }) ?? ask());
    line.sent.push({ url, range: headers.range, status: reply.status, bytes: reply.body.length });
    return responseOf(reply, signal);
  };
  const line = {
    version: 1,
    verifier: 'honest' as Verifier,
    fault: null as WireFault | null,
    sent: [] as { url: string; range: string | undefined; status: number; bytes: number }[],
    fetch,
  };
  return line;
}

interface Switches {
  /** The version that the guide has got to. */
  version: number;
  verifier: Verifier;
}

/**
 * Publishes the editions as versions 1, 2, 3… with the real publisher, once for many tests. The
 * server holds no state, so each of its replies is remembered.
 */
export async function openGuideHost(editions: Edition[]) {
  const out = await mkdtemp(path.join(tmpdir(), 'firnspur-host-'));
  const manifests: CatalogueManifest[] = [];
  for (const [at, edition] of editions.entries()) {
    const options = { out, allowRemovals: true, now: TEST_NOW + at };
    manifests.push((await publishEdition(edition, options)).manifest);
  }

  const servers: Partial<Record<Verifier, ReturnType<typeof realServer>>> = {};
  const replies = new Map<string, WireReply>();

  async function answer(url: string, headers: Headers, { version, verifier }: Switches) {
    const isManifest = url === '/manifest';
    const hasReceipt = await verifyTestReceipt(headers[RECEIPT_HEADER] ?? '');
    const key = [url, isManifest ? version : verifier, headers.range, hasReceipt].join();
    if (!replies.has(key)) {
      const manifestFile = path.join(out, contentPaths.manifest);
      if (isManifest) await writeFile(manifestFile, JSON.stringify(manifests[version - 1]));
      replies.set(key, await (servers[verifier] ??= realServer(out, verifier))(url, headers));
    }
    return replies.get(key)!;
  }

  return {
    manifests,
    connect: () => lineTo(answer),
    close: () => rm(out, { recursive: true, force: true, maxRetries: 3 }),
  };
}
