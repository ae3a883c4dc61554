import type { Landmark } from '@core/content/landmark';
import type { ListedTour } from '@core/content/listedTour';
import type { Region } from '@core/content/region';
import { folderInUse } from '@core/sync/installedEdition';
import { readLandmarksIn } from '@data/content/archiveFiles';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { depotOf } from '../database';
import { everySecond } from '../device';
import { subscriptionOf } from '../pro/subscription';
import { useServices } from '../services';
import { CONTENT_KEY, contentOf } from './contentStore';

const useContentStore = () => contentOf(useServices()).store;

export const useRegion = (): Region | null =>
  useStore(useContentStore(), ({ edition }) => edition?.region ?? null);

/** Access is decided again every second for as long as the caller is mounted. */
export function useLocksFollowClock(): void {
  const services = useServices();
  useEffect(() => everySecond(services)(() => subscriptionOf(services).followClock()), [services]);
}

export function useListedTours(): readonly ListedTour[] {
  useLocksFollowClock();
  return useStore(useContentStore(), ({ listed }) => listed);
}

export const useListedTour = (id: string | null | undefined): ListedTour | undefined =>
  useStore(useContentStore(), ({ listedById }) => listedById.get(id ?? ''));

export const useNotices = () => useStore(useContentStore(), ({ announced }) => announced);

export const useMapArchive = () => useStore(useContentStore(), ({ mapArchive }) => mapArchive);

const NO_LANDMARKS: Landmark[] = [];

export function useLandmarks(): Landmark[] {
  const services = useServices();
  const { data } = useQuery({
    queryKey: [CONTENT_KEY, 'landmarks'],
    queryFn() {
      const folder = folderInUse(contentOf(services).store.getState().edition, 'free');
      return folder ? readLandmarksIn(depotOf(services), folder) : NO_LANDMARKS;
    },
    staleTime: Infinity,
  });
  return data ?? NO_LANDMARKS;
}
