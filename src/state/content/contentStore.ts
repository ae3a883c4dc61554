import { listTour, type HeldTour, type ListedTour } from '@core/content/listedTour';
import type { Notice } from '@core/content/notice';
import type { MapInfo } from '@core/map/mapInfo';
import { folderInUse, type InstalledEdition } from '@core/sync/installedEdition';
import { readMapInfoIn } from '@data/content/archiveFiles';
import { readHeldTours } from '@data/content/tourRows';
import { readRecord } from '@data/database/records';
import { createStore } from 'zustand';
import { depotOf } from '../database';
import { subscriptionOf } from '../pro/subscription';
import { queryClientOf } from '../queries';
import { oncePerApp } from '../services';

/** Starts the key of every query that reads installed content. */
export const CONTENT_KEY = 'content';

interface Content {
  edition: InstalledEdition | null;
  listed: readonly ListedTour[];
  listedById: ReadonlyMap<string, ListedTour>;
  announced: { notices: Notice[]; checkedAt: string | null; folders: string[] };
  mapArchive: { address: string; info: MapInfo } | null;
  lastSyncAt: string | null;
  /** A manifest has arrived in this run, and its download has not ended yet. */
  isBehind: boolean;
  /** How often a reader has met damage since the last complete sync. */
  damageReports: number;
  /** Rows can be brought back from their files, with no network. */
  hasDamagedRows: boolean;
}

/** What is installed, as this user may see it. */
export const contentOf = oncePerApp((services) => {
  const depot = depotOf(services);
  const subscription = subscriptionOf(services).store;
  const store = createStore<Content>(() => ({
    edition: null,
    listed: [],
    listedById: new Map(),
    announced: { notices: [], checkedAt: null, folders: [] },
    mapArchive: null,
    lastSyncAt: null,
    isBehind: false,
    damageReports: 0,
    hasDamagedRows: false,
  }));

  // Holds the listings of cached Pro tours, so it never leaves this module.
  let held: HeldTour[] = [];

  function listHeldTours() {
    const { isPro } = subscription.getState().access;
    const listed = held.map((tour) => listTour(tour, isPro));
    const listedById = new Map<string, ListedTour>();
    for (const tour of listed) listedById.set(tour.card.id, tour);
    return { listed, listedById };
  }

  subscription.subscribe((now, before) => {
    if (now.access.isPro !== before.access.isPro) store.setState(listHeldTours());
  });

  function reportDamage(place: 'rows' | 'files'): void {
    store.setState(({ damageReports, hasDamagedRows }) => ({
      damageReports: damageReports + 1,
      hasDamagedRows: hasDamagedRows || place === 'rows',
    }));
  }

  async function openMap(edition: InstalledEdition | null): Promise<Content['mapArchive']> {
    const folder = folderInUse(edition, 'map');
    const before = store.getState();
    if (!folder) return null;
    if (before.mapArchive && folder === folderInUse(before.edition, 'map'))
      return before.mapArchive;
    const info = await readMapInfoIn(depot, folder);
    return { info, address: await depot.files.address(folder) };
  }

  function readAgainWhatIsShown(): void {
    const queries = queryClientOf(services);
    const queryKey = [CONTENT_KEY];
    queries.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
    // A read that is under way may be one of the version before.
    void queries.cancelQueries({ queryKey }).then(() => queries.invalidateQueries({ queryKey }));
  }

  async function load(): Promise<void> {
    const [{ edition, mapArchive }, announced, lastSyncAt, rows] = await Promise.all([
      readRecord(depot.database, 'edition').then(async (edition) => ({
        edition,
        mapArchive: await openMap(edition).catch(() => null),
      })),
      readRecord(depot.database, 'announced'),
      readRecord(depot.database, 'lastSyncAt'),
      readHeldTours(depot.database),
    ]);
    held = rows.held;
    store.setState((before) => ({
      ...listHeldTours(),
      announced: announced ?? before.announced,
      edition,
      mapArchive,
      lastSyncAt,
    }));
    readAgainWhatIsShown();
    if (rows.hasDamage || held.length !== (edition?.tourCount ?? 0)) reportDamage('rows');
  }

  return { store, load, reportDamage };
});
