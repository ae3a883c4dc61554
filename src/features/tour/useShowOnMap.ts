import type { GeoPoint } from '@core/geo/coordinates';
import { useRouter } from 'expo-router';

/** Shows a tour on the map; with a place, that place under slope shading. */
export function useShowOnMap(tourId: string): (place?: GeoPoint) => void {
  const router = useRouter();
  return (place) =>
    router.navigate({
      pathname: '/tour/[id]/map',
      params: { id: tourId, ...(place && { lat: place.lat, lon: place.lon, slope: 1 }) },
    });
}
