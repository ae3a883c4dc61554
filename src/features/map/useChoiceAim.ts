import { centredOn, filling, type Aim } from '@core/map/camera/camera';
import type { TourView } from '@state/content/tour';
import { useMemo } from 'react';
import type { MapChoice } from './useMapChoice';
import { useRegionBounds } from './useRegionBounds';
import { framingTour } from './useTourMarks';

const SLOPE_ZOOM = 14.5;
const VALLEY_ZOOM = 11.5;

/** Where the camera goes for a choice; before the first, to the region. */
export function useChoiceAim(choice: MapChoice | null, view: TourView): Aim | null {
  const bounds = useRegionBounds();
  const overview = useMemo(() => (bounds ? filling(bounds) : null), [bounds]);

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
