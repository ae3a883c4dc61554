import type { Bounds } from '@core/geo/coordinates';
import { useRegion } from '@state/content/catalogue';
import { useShallow } from 'zustand/react/shallow';

/** The same object while the numbers are: each sync renews the region, and must not move the map. */
export function useRegionBounds(): Bounds | null {
  const steady = useShallow((bounds: Bounds | null) => bounds);
  return steady(useRegion()?.bounds ?? null);
}
