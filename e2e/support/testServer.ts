import { entryNames } from '@core/content/archive';
import { archivePath, contentPaths } from '@core/content/contentFolder';
import type { CatalogueManifest } from '@core/content/manifest';
import type { Tour } from '@core/content/tour';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import type { IncomingHttpHeaders } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildDevServer, type ReceiptCheck } from '../../dev/host/devServer';
import type { Edition } from '../../publisher/release/edition';
import { publishEdition } from '../../publisher/release/publishEdition';
import { Relay } from './Relay';

function readManifest(contentDir: string): CatalogueManifest {
  return JSON.parse(readFileSync(path.join(contentDir, contentPaths.manifest), 'utf8'));
}

/** The edition that a content folder serves, read back from its archives. */
export function readEdition(contentDir: string): Edition {
  const { region, notices, tourIds, ...manifest } = readManifest(contentDir);
  const unzip = (url: string) => unzipSync(readFileSync(path.join(contentDir, archivePath(url)!)));
  const files: Unzipped = { ...unzip(manifest.freeContentUrl), ...unzip(manifest.proContentUrl) };
  const json = (name: string) => JSON.parse(strFromU8(files[name]!));
  const map = manifest.mapContentUrl === null ? null : unzip(manifest.mapContentUrl);
  return {
    region,
    notices,
    landmarks: json(entryNames.places),
    tours: tourIds.map((id) => {
      const tour: Tour = json(entryNames.tour(id));
      const photo = tour.photo ? files[tour.photo.entry] : undefined;
      return { tour, photo, summitRings: json(entryNames.card(id)).sketch.contours };
    }),
    map:
      map &&
      Object.entries(map)
        .filter(([name]) => name !== entryNames.index)
        .map(([name, bytes]) => ({ name, bytes })),
  };
}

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
    manifest: () => readManifest(contentDir),
    tours: () => readEdition(contentDir).tours.map(({ tour }) => tour),
    publish: (revise: (edition: Edition) => Edition) =>
      publishEdition(revise(readEdition(contentDir)), { out: contentDir, allowRemovals: true }),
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
