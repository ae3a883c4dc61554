import type { CatalogueManifest } from '@core/content/manifest';
import { parseCatalogueManifest } from '@core/content/readers';
import { jsonOrUndefined } from '@core/json';
import { SyncError } from '@core/sync/failure';
import { awaitNetwork, requireContent, type ServerLink } from './serverLink';

const MANIFEST_LIMIT_MS = 10_000;

/** Android hands over what it has of a body whose connection was cut, with no error. */
const isCutShort = (text: string) => /^(\{|$)/.test(text) && jsonOrUndefined(text) === undefined;

export async function requestManifest(link: ServerLink): Promise<CatalogueManifest> {
  const text = await awaitNetwork(MANIFEST_LIMIT_MS, async (tooLate) => {
    const signal = AbortSignal.any([link.signal, tooLate]);
    const response = await link.fetch(`${link.serverUrl}/manifest`, { signal });
    await requireContent(response, false);
    return response.text();
  });
  if (isCutShort(text)) throw new SyncError({ kind: 'connection' });
  return parseCatalogueManifest(text);
}
