import { isOlderEdition, type CatalogueManifest } from '@core/content/manifest';
import type { Services } from '@core/services/services';
import { damageIn, failureOf, SyncError } from '@core/sync/failure';
import { foldersNamedBy } from '@core/sync/installedEdition';
import { bytesLeftToUnpack, requireSpace } from '@core/sync/space';
import { recoverFromFiles } from '@data/content/recovery';
import { readSelection, writeRecord } from '@data/database/records';
import { installManifest } from '@data/sync/installManifest';
import { requestManifest } from '@data/sync/requestManifest';
import type { ServerLink } from '@data/sync/serverLink';
import type { SyncJob } from '@data/sync/syncJob';
import { contentOf } from '../content/contentStore';
import { databaseOf, depotOf } from '../database';
import { favouritesOf } from '../favourites';
import { subscriptionOf } from '../pro/subscription';
import { queryClientOf } from '../queries';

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
  const { hasDamagedRows, edition } = store.getState();
  if (edition && !hasDamagedRows) return;
  store.setState({ hasDamagedRows: false });
  await recoverFromFiles(depotOf(services));
  await showInstalled(services);
}

async function learnManifest(services: Services, signal: AbortSignal): Promise<CatalogueManifest> {
  const manifest = await queryClientOf(services).fetchQuery({
    queryKey: ['manifest'],
    queryFn: () => requestManifest(linkFor(services, signal)),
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
  content.setState({ announced, isBehind: true });
  await writeRecord(databaseOf(services), 'announced', announced);
  return manifest;
}

async function install(
  services: Services,
  manifest: CatalogueManifest,
  { signal, wantsEverything, ...listeners }: RunOptions,
): Promise<void> {
  const depot = depotOf(services);
  const proClaim = await subscriptionOf(services).claimForSync();
  if (wantsEverything) {
    const { edition } = contentOf(services).store.getState();
    const neededBytes = bytesLeftToUnpack(manifest, edition, proClaim !== null);
    requireSpace(neededBytes, await depot.files.freeBytes());
    await writeRecord(depot.database, 'selection', 'everything');
  }

  const link = linkFor(services, signal);
  const selection = await readSelection(depot.database);
  const onInstalled = () => showInstalled(services);
  await installManifest({ depot, link, manifest, selection, proClaim, onInstalled, ...listeners });
}

async function installNewest(services: Services, options: RunOptions): Promise<void> {
  const manifest = await learnManifest(services, options.signal);
  try {
    await install(services, manifest, options);
  } catch (error) {
    // The guide may have published again and pruned this version during the download.
    const failure = failureOf(error);
    if (failure.kind !== 'server' || failure.status !== 404) throw error;
    await install(services, await learnManifest(services, options.signal), options);
  }
}

/** One sync from start to end. Throws at the first thing that stops it. */
export async function runSync(services: Services, options: RunOptions): Promise<void> {
  // What the files cannot bring back, the server can.
  await recoverIfDamaged(services).catch(() => {});
  if (!services.online.current()) throw new SyncError({ kind: 'offline' });
  await installNewest(services, options);

  const content = contentOf(services).store;
  const wasRepair = content.getState().damageReports > 0;
  const lastSyncAt = timestamp(services);
  await writeRecord(databaseOf(services), 'lastSyncAt', lastSyncAt);
  content.setState({ lastSyncAt, isBehind: false, damageReports: 0 });
  if (wasRepair) await showInstalled(services);
}

/** Closures matter even to a user who has cancelled the download. */
export async function refreshNotices(services: Services, signal: AbortSignal): Promise<void> {
  if (!services.online.current()) return;
  await learnManifest(services, signal);
}
