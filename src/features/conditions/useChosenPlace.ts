import type { Region } from '@core/content/region';
import { spotAt, summitSpot, type Spot } from '@core/weather/spot';
import { useListedTour } from '@state/content/catalogue';
import { useTour } from '@state/content/tour';

export interface AltitudeMark {
  kind: 'summit' | 'start' | 'centre';
  altitudeM: number;
}

interface ChosenPlace {
  /** Null for the region's centre. */
  tourName: string | null;
  spot: Spot;
  marks: AltitudeMark[];
}

/** A tour's summit or, without a listed tour, the region's centre. */
export function useChosenPlace(region: Region, tourId: string | undefined): ChosenPlace {
  const card = useListedTour(tourId)?.card;
  const view = useTour(card?.id);
  if (!card) {
    const spot = spotAt(region.centre, region.centre.altitudeM);
    return { tourName: null, spot, marks: [{ kind: 'centre', altitudeM: spot.altitudeM }] };
  }

  const marks: AltitudeMark[] = [{ kind: 'summit', altitudeM: card.summitAltitudeM }];
  // Summit minus ascent would be a guess: many tours lose height on the way up.
  const startM = view.status === 'open' ? view.tour.profile?.ascent.altitudesM[0] : undefined;
  if (startM !== undefined) marks.push({ kind: 'start', altitudeM: startM });
  return { tourName: card.name, spot: summitSpot(card), marks };
}
