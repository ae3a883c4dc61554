import type { Landmark } from '../content/landmark';
import { aspectOf, type Aspect } from '../geo/aspect';
import { azimuthDeg, greatCircleM } from '../geo/sphere';
import type { Fix } from '../position/locator';

const USEFUL_WITHIN_M = 5000;
const SAME_SPOT_M = 50;

export interface ByLandmark {
  landmark: Landmark;
  /** From the landmark to the fix. Null where the fix is too close, or too rough, to tell. */
  offset: { distanceM: number; direction: Aspect } | null;
}

/** Null where no named place is near enough to help a rescuer. */
export function byNearestLandmark(fix: Fix, landmarks: readonly Landmark[]): ByLandmark | null {
  let landmark: Landmark | undefined;
  let distanceM = USEFUL_WITHIN_M;
  for (const candidate of landmarks) {
    const candidateM = greatCircleM(candidate, fix);
    if (candidateM < distanceM) [landmark, distanceM] = [candidate, candidateM];
  }
  if (!landmark) return null;
  if (distanceM < Math.max(SAME_SPOT_M, fix.accuracyM ?? 0)) return { landmark, offset: null };

  const roundedM = Math.round(distanceM / SAME_SPOT_M) * SAME_SPOT_M;
  return {
    landmark,
    offset: { distanceM: roundedM, direction: aspectOf(azimuthDeg(landmark, fix)) },
  };
}
