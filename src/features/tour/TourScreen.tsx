import { useListedTour } from '@state/content/catalogue';
import { useFavouriteActions } from '@state/favourites';
import { useTour } from '@state/content/tour';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { TourNotices } from '../notices/TourNotices';
import { AbsentTour } from './AbsentTour';
import { LockedTour } from './LockedTour';
import { MissingTour } from './MissingTour';
import { OpenTour } from './OpenTour';
import { TourHeader } from './TourHeader';
import { TourPage } from './TourPage';
import { TourPicture } from './TourPicture';

/** A changed favourite counts as opened once the changed version has been in front. */
function useMarkOpened(id: string, shownRevision: string | null) {
  const { markOpened } = useFavouriteActions();
  useFocusEffect(
    useCallback(() => {
      if (shownRevision !== null) void markOpened(id);
    }, [markOpened, id, shownRevision]),
  );
}

export function TourScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const listed = useListedTour(id);
  const view = useTour(id);
  const open = view.status === 'open' ? view : null;
  // The list's card gives the header at once, while the rest is being read.
  const card = open?.tour ?? listed?.card;
  useMarkOpened(id, card && (open || view.status === 'locked') ? card.revision : null);
  if (!card) return <MissingTour />;

  const hasPicture = view.status === 'loading' ? listed?.downloaded : open?.tour.photo;
  const picture = hasPicture ? (
    <TourPicture tour={open?.tour} address={open?.photoAddress} />
  ) : null;
  return (
    <TourPage key={id} tourId={id} name={card.name} picture={picture}>
      <TourHeader card={card} />
      <TourNotices tourId={id} />
      {open && <OpenTour tour={open.tour} />}
      {view.status === 'locked' && <LockedTour card={view.card} why={view.why} />}
      {view.status === 'absent' && <AbsentTour card={view.card} />}
    </TourPage>
  );
}
