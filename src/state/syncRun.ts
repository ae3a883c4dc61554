import { isOlderEdition, type CatalogueManifest } from '@core/content/manifest';
import type { Services } from '@core/services/services';
import { damageIn, SyncError } from '@core/sync/failure';
import { foldersNamedBy } from '@core/sync/installedEdition';
import { bytesLeftToUnpack, requireSpace } from '@core/sync/space';
import { recoverFromFiles } from '@data/content/recovery';
import { readSelection, writeRecord } from '@data/database/records';
import { installManifest } from '@data/sync/installManifest';
import { requestManifest } from '@data/sync/requestManifest';
import type { ServerLink } from '@data/sync/serverLink';
import type { SyncJob } from '@data/sync/syncJob';
import { contentOf } from './content';
import { databaseOf, depotOf } from './database';
import { favouritesOf } from './favourites';
import { queryClientOf } from './queries';
import { subscriptionOf } from './subscription';

interface RunOptions extends Pick<SyncJob, 'onProgress' | 'onInstalling'> {
  signal: AbortSignal;
  /** The user has asked for "Download all". */
  wantsEverything: boolean;
}

const timestamp = ({ clock }: Services) => new Date(clock.now()).toISOString();

const linkFor = ({ fetch, setup }: Services, signal: AbortSignal): ServerLink => ({
  fetch,
  serverUrl: setup.serverUrl,
  signal,
});

async function showInstalled(services: Services): Promise<void> {
  await contentOf(services).load();
  await favouritesOf(services).load();
}

async function recoverIfDamaged(services: Services): Promise<void> {
  const { store } = contentOf(services);
  const { damage, edition } = store.getState();
  store.setState({ damage: {} });
  if (edition && !damage.rows) return;
  await recoverFromFiles(depotOf(services));
  await showInstalled(services);
}

async function learnManifest(services: Services, link: ServerLink): Promise<CatalogueManifest> {
  const manifest = await queryClientOf(services).fetchQuery({
    queryKey: ['manifest'],
    queryFn: () => requestManifest(link),
    structuralSharing: false,
    gcTime: 0,
  });
  const content = contentOf(services).store;
  const { edition } = content.getState();
  if (edition && isOlderEdition(manifest, edition)) {
    throw damageIn('manifest', 'it is older than the installed version');
  }

  // Notices show before they are saved, so that a full disk cannot hide a closure.
  const { notices } = manifest;
  const announced = { notices, checkedAt: timestamp(services), folders: foldersNamedBy(manifest) };
  content.setState({ announced });
  await writeRecord(databaseOf(services), 'announced', announced);
  return manifest;
}

/** One sync from start to end. Throws at the first thing that stops it. */
export async function runSync(
  services: Services,
  { signal, wantsEverything, ...listeners }: RunOptions,
): Promise<void> {
  const depot = depotOf(services);
  const content = contentOf(services).store;
  await recoverIfDamaged(services);
  if (!services.online.current()) throw new SyncError({ kind: 'offline' });

  const link = linkFor(services, signal);
  const manifest = await learnManifest(services, link);
  const proClaim = await subscriptionOf(services).claimForSync();
  if (wantsEverything) {
    const neededBytes = bytesLeftToUnpack(manifest, content.getState().edition, proClaim !== null);
    requireSpace(neededBytes, await depot.files.freeBytes());
    await writeRecord(depot.database, 'selection', 'everything');
  }

  const selection = await readSelection(depot.database);
  const onInstalled = () => showInstalled(services);
  await installManifest({ depot, link, manifest, selection, proClaim, onInstalled, ...listeners });

  const lastSyncAt = timestamp(services);
  await writeRecord(depot.database, 'lastSyncAt', lastSyncAt);
  content.setState({ lastSyncAt });
}

/** Closures matter even to a user who has cancelled the download. */
export async function refreshNotices(services: Services, signal: AbortSignal): Promise<void> {
  if (!services.online.current()) return;
  await learnManifest(services, linkFor(services, signal));
}
