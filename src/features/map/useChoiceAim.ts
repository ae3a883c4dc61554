import { centredOn, type Aim } from '@core/map/camera/camera';
import { overviewOf } from '@core/map/camera/overview';
import { contentOf } from '@state/content/contentStore';
import type { TourView } from '@state/content/tour';
import { useServices } from '@state/services';
import { useMemo } from 'react';
import { BUTTON_DEPTHS } from './SideButtons';
import type { MapChoice } from './useMapChoice';
import { useRegionBounds } from './useRegionBounds';
import { framingTour } from './useTourMarks';

const SLOPE_ZOOM = 14.5;
const VALLEY_ZOOM = 11.5;

/** The starts are read and not watched, so that a new version of the book does not move the map. */
function useOverview(): Aim | null {
  const services = useServices();
  const bounds = useRegionBounds();
  return useMemo(() => {
    const { listed } = contentOf(services).store.getState();
    const starts = listed.map(({ card }) => card.startPoint);
    return bounds && overviewOf(bounds, starts, BUTTON_DEPTHS);
  }, [services, bounds]);
}

/** Where the camera goes for a choice; before the first, to the region. */
export function useChoiceAim(choice: MapChoice | null, view: TourView): Aim | null {
  const overview = useOverview();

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
