import type { Tour } from '@core/content/tour';
import { boundsOf, pointOf, type Bounds, type GeoPoint } from '@core/geo/coordinates';
import { framing, type Aim } from '@core/map/camera/camera';
import { parkingPin, spotPin, summitPin } from '@core/map/scene/pins';
import { routeStrokes } from '@core/map/scene/strokes';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export const boundsOfTour = ({ ascentLine, descentLine, parking }: Tour): Bounds =>
  boundsOf([...ascentLine, ...descentLine, [parking.lat, parking.lon]]);

export const framingTour = (tour: Tour): Aim => framing(boundsOfTour(tour));

/** The lines and pins of a readable tour, and the ring around a place on it. */
export function useTourMarks(tour: Tour | null, spot: GeoPoint | null, slope: boolean) {
  const { t } = useTranslation('map');
  const strokes = useMemo(() => (tour ? routeStrokes(tour, slope) : []), [tour, slope]);
  const ends = useMemo(() => {
    if (!tour) return [];
    return [
      summitPin({ point: pointOf(tour.ascentLine.at(-1)!), label: t('pins.top') }),
      parkingPin({ point: tour.parking, label: t('pins.parking', { name: tour.parking.name }) }),
    ];
  }, [tour, t]);
  const pins = useMemo(
    () => (spot ? [...ends, spotPin({ point: spot, label: t('pins.spot') })] : ends),
    [ends, spot, t],
  );
  return { strokes, pins };
}
