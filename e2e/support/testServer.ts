import { servedEdition, servedManifest } from '@testing/publisher/publishedFiles';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import type { IncomingHttpHeaders } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildDevServer, type ReceiptCheck } from '../../dev/host/devServer';
import type { Edition } from '../../publisher/release/edition';
import { publishEdition } from '../../publisher/release/publishEdition';
import { Relay } from './Relay';

/** The real server on a copy of a content folder, behind a relay that can be cut. */
export async function startTestServer(publishedDir: string) {
  const contentDir = mkdtempSync(path.join(tmpdir(), 'firnspur-content-'));
  for (const part of ['public', 'private']) {
    cpSync(path.join(publishedDir, part), path.join(contentDir, part), { recursive: true });
  }

  const requests: { url: string; headers: IncomingHttpHeaders }[] = [];
  const server = await buildDevServer(contentDir);
  server.server.on('request', ({ method, url = '', headers }) => {
    if (method === 'GET') requests.push({ url, headers });
  });
  const address = await server.listen({ host: '127.0.0.1', port: 0 });
  const relay = new Relay(Number(new URL(address).port));

  return {
    url: `http://127.0.0.1:${await relay.listen()}`,
    relay,
    /** Every request that reached the server or the weather host. */
    requests,
    manifest: () => servedManifest(contentDir),
    tours: () => servedEdition(contentDir).tours.map(({ tour }) => tour),
    publish: (revise: (edition: Edition) => Edition) =>
      publishEdition(revise(servedEdition(contentDir)), { out: contentDir, allowRemovals: true }),
    setReceipts: async (mode: ReceiptCheck) =>
      void (await server.inject({ method: 'POST', url: `/dev/receipts/${mode}` })),
    async close() {
      relay.close();
      await server.close();
      rmSync(contentDir, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
