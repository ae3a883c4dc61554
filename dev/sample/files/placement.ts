import type { GeoPoint } from '@core/geo/coordinates';
import { movedBy } from '@core/geo/sphere';
import { HOME_PARKING } from '../homeParking';
import type { Spot } from '../plane';

/** Where on Earth a spot of the massif lies, to a tenth of a metre. */
export type Placement = (spot: Spot) => GeoPoint;

const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

export const placedAround =
  (homeParking: Spot): Placement =>
  ({ x, y }) => {
    const { lat, lon } = movedBy(HOME_PARKING, x - homeParking.x, homeParking.y - y);
    return { lat: rounded(lat), lon: rounded(lon) };
  };
