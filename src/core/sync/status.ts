import type { ListedTour } from '../content/listedTour';
import { sumOf } from '../numbers';
import type { SyncFailure } from './failure';
import type { InstalledEdition } from './installedEdition';

export interface SyncProgress {
  part: 'tours' | 'map';
  doneBytes: number;
  totalBytes: number;
}

export interface SyncStatus {
  /** Cancelled lasts until the user asks again or the app restarts. */
  phase: 'idle' | 'checking' | 'downloading' | 'installing' | 'cancelled';
  progress: SyncProgress | null;
  /** How the last run ended. Null while one is under way. */
  failure: SyncFailure | null;
}

export const isRunning = (phase: SyncStatus['phase']): boolean =>
  phase !== 'idle' && phase !== 'cancelled';

export const percentDone = (progress: SyncProgress | null): number | null =>
  progress && Math.floor((100 * progress.doneBytes) / progress.totalBytes);

export interface OfflineState {
  /** 0 before the first install. */
  contentVersion: number;
  downloadedTourIds: string[];
  bytesUsed: number;
  lastSyncAt: string | null;
  tourCount: number;
  /** None where the edition has no map. */
  map: 'installed' | 'absent' | 'none';
  /** All that this user may read is on the phone. */
  complete: boolean;
}

interface Installed {
  edition: InstalledEdition | null;
  listed: readonly ListedTour[];
  lastSyncAt: string | null;
  /** A phone restored from a backup has the map's pointer without its files. */
  mapOpens: boolean;
}

export function offlineStateOf({ edition, listed, lastSyncAt, mapOpens }: Installed): OfflineState {
  const withoutMap = edition?.hasMap === false ? 'none' : 'absent';
  const map = mapOpens ? 'installed' : withoutMap;
  const pointers = Object.values(edition?.pointers ?? {});
  return {
    contentVersion: edition?.version ?? 0,
    downloadedTourIds: listed.filter(({ downloaded }) => downloaded).map(({ card }) => card.id),
    bytesUsed: sumOf(pointers.map(({ bytesUsed }) => bytesUsed)),
    lastSyncAt,
    tourCount: listed.length,
    map,
    complete: map !== 'absent' && listed.every(({ locked, downloaded }) => locked || downloaded),
  };
}
