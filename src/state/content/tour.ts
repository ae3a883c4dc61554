import { readableSource, type ListedTour } from '@core/content/listedTour';
import type { Tour, TourCard } from '@core/content/tour';
import type { LockReason, ProAccess } from '@core/pro/access';
import type { Services } from '@core/services/services';
import { folderInUse } from '@core/sync/installedEdition';
import { readCardRow, readTourRow } from '@data/content/tourRows';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { databaseOf } from '../database';
import { useProAccess } from '../pro/proHooks';
import { queryClientOf } from '../queries';
import { useServices } from '../services';
import { useListedTour } from './catalogue';
import { CONTENT_KEY, contentOf } from './contentStore';

type OpenTour = { status: 'open'; tour: Tour; photoAddress: string | null; updatedAt: string };
/** Readable, but not on the phone. */
type AbsentTour = { status: 'absent'; card: TourCard };

export type TourView =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'locked'; card: TourCard; why: LockReason }
  | AbsentTour
  | OpenTour;

async function readWholeTour(services: Services, listed: ListedTour): Promise<OpenTour | null> {
  const source = readableSource(listed);
  if (source === 'card') return null;
  const { store, reportDamage } = contentOf(services);
  const row = await readTourRow(databaseOf(services), source, listed.card.id).catch(() => null);
  if (!row) {
    reportDamage('rows');
    return null;
  }

  const { body: tour, updatedAt } = row;
  const folder = folderInUse(store.getState().edition, source);
  const photoAddress =
    tour.photo && (await services.files.address(`${folder}/${tour.photo.entry}`).catch(() => null));
  return { status: 'open', tour, photoAddress, updatedAt };
}

async function readPublicPart(services: Services, { card }: ListedTour): Promise<AbsentTour> {
  const row = await readCardRow(databaseOf(services), card.id).catch(() => null);
  if (!row) contentOf(services).reportDamage('rows');
  const withoutText = { ...card, teaser: {}, sketch: { contours: '', route: null } };
  return { status: 'absent', card: row?.body ?? withoutText };
}

/** As much of a tour as this user may read and the phone holds. */
export const readListedTour = async (services: Services, listed: ListedTour) =>
  (await readWholeTour(services, listed)) ?? readPublicPart(services, listed);

const tourQuery = (services: Services, listed: ListedTour | undefined) =>
  queryOptions({
    // A lock changes the source, so what was read under Pro is out of reach at once.
    queryKey: [CONTENT_KEY, 'tour', listed?.card.id, listed && readableSource(listed)],
    queryFn: listed ? () => readListedTour(services, listed) : skipToken,
    staleTime: Infinity,
  });

function viewOf(
  listed: ListedTour | undefined,
  read: OpenTour | AbsentTour | undefined,
  access: ProAccess,
): TourView {
  if (!listed) return { status: 'missing' };
  if (!read) return { status: 'loading' };
  return read.status === 'absent' && listed.locked && !access.isPro
    ? { status: 'locked', card: read.card, why: access.why }
    : read;
}

/** The only way to a tour's lines, texts and photo. It never touches the network. */
export function useTour(id: string | null | undefined): TourView {
  const services = useServices();
  const listed = useListedTour(id);
  const access = useProAccess();
  const { data } = useQuery(tourQuery(services, listed));
  return useMemo(() => viewOf(listed, data, access), [listed, data, access]);
}

/** Called as a finger comes down, it has the tour read by the time that the finger lifts. */
export function useReadAhead(listed: ListedTour): () => void {
  const services = useServices();
  return () => void queryClientOf(services).prefetchQuery(tourQuery(services, listed));
}
