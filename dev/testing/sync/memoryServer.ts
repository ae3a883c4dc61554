import { CONTENT_SCHEMA, type CatalogueManifest } from '@core/content/manifest';
import type { Fetch } from '@core/services/services';
import { Readable } from 'node:stream';
import { archiveFiles, jsonFile } from '../../../publisher/release/archiveFiles';
import type { Edition } from '../../../publisher/release/edition';
import { packArchive } from '../../../publisher/release/zipArchive';
import { responseOf } from './wire';

/**
 * Gets content into a component test with neither a disk nor Fastify. It checks no receipt and
 * ignores Range. Tests of sync itself use the real server.
 */
export function memoryServer() {
  const served = new Map<string, Uint8Array>();
  let version = 0;

  async function publish(edition: Edition): Promise<void> {
    const files = archiveFiles(edition);
    const free = await packArchive('free', files.free);
    const pro = await packArchive('pro', files.pro);
    const map = files.map && (await packArchive('map', files.map));
    const tourIds = edition.tours.map(({ tour }) => tour.id);
    const publishedAt = new Date(Date.UTC(2027, 0, 15 + version, 12)).toISOString();
    const manifest: CatalogueManifest = {
      schema: CONTENT_SCHEMA,
      version: ++version,
      publishedAt,
      tourIds,
      tourUpdates: [{ updatedAt: publishedAt, positions: [...tourIds.keys()] }],
      freeContentUrl: free.address,
      proContentUrl: pro.address,
      mapContentUrl: map?.address ?? null,
      archives: { free: free.seal, pro: pro.seal, map: map?.seal ?? null },
      region: edition.region,
      notices: edition.notices,
    };
    for (const archive of map ? [free, pro, map] : [free, pro]) {
      served.set(archive.address, Buffer.concat(await Readable.from(archive.pieces()).toArray()));
    }
    served.set('/manifest', jsonFile('manifest', manifest).bytes);
  }

  const fetch: Fetch = async (url, { signal }) => {
    const body = served.get(new URL(url).pathname) ?? new Uint8Array(0);
    return responseOf({ status: body.length > 0 ? 200 : 404, contentType: '', body }, signal);
  };

  return { publish, fetch };
}
