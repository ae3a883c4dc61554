import { offlineStateOf, type OfflineState, type SyncStatus } from '@core/sync/status';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { contentOf } from '../content/contentStore';
import { everySecond } from '../device';
import { useServices } from '../services';
import { syncControlOf } from './syncControl';
import { syncTriggersOf } from './syncTriggers';

/** While a screen shows the status, a download that is stuck is tried again now and then. */
export function useSyncStatus(): SyncStatus {
  const services = useServices();
  useEffect(() => everySecond(services)(() => syncTriggersOf(services).retryIfDue()), [services]);
  return useStore(syncControlOf(services).store);
}

export const useSyncActions = () => syncControlOf(useServices()).actions;

export function useOfflineState(): OfflineState {
  const installed = useStore(
    contentOf(useServices()).store,
    useShallow(({ edition, listed, lastSyncAt, mapArchive }) => ({
      edition,
      listed,
      lastSyncAt,
      mapOpens: mapArchive !== null,
    })),
  );
  return useMemo(() => offlineStateOf(installed), [installed]);
}
