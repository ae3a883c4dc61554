import { offlineStateOf, type OfflineState, type SyncStatus } from '@core/sync/status';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { contentOf } from './content';
import { useServices } from './services';
import { syncControlOf } from './syncControl';

export const useSyncStatus = (): SyncStatus => useStore(syncControlOf(useServices()).store);

export const useSyncActions = () => syncControlOf(useServices()).actions;

export function useOfflineState(): OfflineState {
  const { edition, listed, lastSyncAt } = useStore(contentOf(useServices()).store);
  return useMemo(
    () => offlineStateOf({ edition, listed, lastSyncAt }),
    [edition, listed, lastSyncAt],
  );
}
