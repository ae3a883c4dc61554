import { readableSource, type ListedTour } from '@core/content/listedTour';
import type { FileVerdict } from '@core/readiness/phoneChecks';
import type { Services } from '@core/services/services';
import { MINUTE_MS } from '@core/time/calendar';
import { damagedFilesOfTour, isMapIntact, type TourFile } from '@data/content/verifyFiles';
import { skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { depotOf } from '../database';
import { useServices } from '../services';
import { useOfflineState } from '../sync/syncHooks';
import { CONTENT_KEY, contentOf } from './contentStore';

interface TourFiles {
  tourId: string;
  verdict: FileVerdict | 'locked';
  damaged: TourFile[];
}

/** Hashing the whole map for every tour that is opened would cost battery. */
const MAP_CHECK_HOLDS_MS = 15 * MINUTE_MS;

/** Damage that it finds starts a repair. */
export async function checkTourFiles(services: Services, listed: ListedTour): Promise<TourFile[]> {
  const source = readableSource(listed);
  if (source === 'card') return [];
  const damaged = await damagedFilesOfTour(depotOf(services), source, listed.card.id).catch(
    (): TourFile[] => ['text'],
  );
  if (damaged.length > 0) {
    contentOf(services).reportDamage(damaged.includes('text') ? 'rows' : 'files');
  }
  return damaged;
}

export async function checkMapFiles(services: Services): Promise<FileVerdict> {
  if (await isMapIntact(depotOf(services)).catch(() => false)) return 'verified';
  contentOf(services).reportDamage('files');
  return 'damaged';
}

function verdictOn(listed: ListedTour | undefined, damaged: TourFile[] | undefined) {
  if (listed?.locked) return 'locked';
  if (!listed?.downloaded) return 'absent';
  if (!damaged) return 'checking';
  return damaged.length > 0 ? 'damaged' : 'verified';
}

export function useTourFiles(tourIds: readonly string[]): TourFiles[] {
  const services = useServices();
  const listedById = useStore(contentOf(services).store, (content) => content.listedById);
  const tours = tourIds.map((id) => listedById.get(id));
  return useQueries({
    queries: tours.map((listed, at) => ({
      queryKey: [CONTENT_KEY, 'files', tourIds[at], listed && readableSource(listed)],
      queryFn: listed ? () => checkTourFiles(services, listed) : skipToken,
      gcTime: 0,
    })),
    combine: (checks) =>
      checks.map(({ data }, at) => ({
        tourId: tourIds[at]!,
        verdict: verdictOn(tours[at], data),
        damaged: data ?? [],
      })),
  });
}

export function useMapFiles(): FileVerdict | 'none' {
  const services = useServices();
  const { map } = useOfflineState();
  const { data = 'checking' } = useQuery({
    queryKey: [CONTENT_KEY, 'mapFiles', map],
    queryFn: map === 'installed' ? () => checkMapFiles(services) : skipToken,
    staleTime: MAP_CHECK_HOLDS_MS,
  });
  return map === 'installed' ? data : map;
}
