import type { Fix } from './locator';

/** Null without a height, and for an ellipsoid height where the region's offset is not known. */
export function seaLevelAltitudeM({ altitude }: Fix, geoidOffsetM: number | null): number | null {
  if (!altitude) return null;
  if (altitude.above === 'sea') return altitude.metres;
  return geoidOffsetM === null ? null : altitude.metres - geoidOffsetM;
}
