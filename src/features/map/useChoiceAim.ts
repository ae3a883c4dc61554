import type { ListedTour } from '@core/content/listedTour';
import { centredOn, framing, type Aim } from '@core/map/camera';
import type { TourView } from '@state/tour';
import { useMemo } from 'react';
import type { MapChoice } from './useMapChoice';
import { boundsOfStarts } from './useStartPins';
import { framingTour } from './useTourMarks';

const SLOPE_ZOOM = 14.5;
const VALLEY_ZOOM = 11.5;

/** Where the camera goes for a choice; before the first, to all starts. */
export function useChoiceAim(
  choice: MapChoice | null,
  view: TourView,
  tours: readonly ListedTour[],
): Aim | null {
  const { west, south, east, north } = useMemo(() => boundsOfStarts(tours), [tours]);
  // By its numbers, since a purchase or a download renews the tours and must not move the map.
  const overview = useMemo(
    () => (west <= east ? framing({ west, south, east, north }) : null),
    [west, south, east, north],
  );

  const tour = view.status === 'open' ? view.tour : null;
  const start = 'card' in view ? view.card.startPoint : null;
  const chosen = useMemo(() => {
    if (choice?.spot) return centredOn(choice.spot, SLOPE_ZOOM);
    if (tour) return framingTour(tour);
    return start && centredOn(start, VALLEY_ZOOM);
  }, [choice, tour, start]);

  const leadsNowhere = !choice || (choice.tourId !== null && view.status === 'missing');
  return chosen ?? (leadsNowhere ? overview : null);
}
