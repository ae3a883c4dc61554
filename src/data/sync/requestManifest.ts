import type { CatalogueManifest } from '@core/content/manifest';
import { parseCatalogueManifest } from '@core/content/readers';
import { awaitNetwork, requireContent, type ServerLink } from './serverLink';

const MANIFEST_LIMIT_MS = 10_000;

export async function requestManifest(link: ServerLink): Promise<CatalogueManifest> {
  const text = await awaitNetwork(MANIFEST_LIMIT_MS, async (tooLate) => {
    const signal = AbortSignal.any([link.signal, tooLate]);
    const response = await link.fetch(`${link.serverUrl}/manifest`, { signal });
    await requireContent(response, false);
    return response.text();
  });
  return parseCatalogueManifest(text);
}
