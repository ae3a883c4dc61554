import type { Landmark } from '@core/content/landmark';
import { pointOf } from '@core/geo/coordinates';
import { greatCircleM } from '@core/geo/sphere';
import type { SourceTour } from '../guidebook/guidebook';

/** Maps, models and watches disagree by this much about one and the same spot. */
export const SAME_HEIGHT_M = 20;
const SAME_PLACE_M = 40;

/** All that a tour's terrain facts depend on, besides the terrain. */
export function shapeOf(tour: SourceTour, landmarks: Landmark[]) {
  const { ascentLine, descentLine, trackAltitudesM, summitAltitudeM } = tour;
  const end = pointOf(ascentLine.at(-1)!);
  const endsOnSummit = landmarks.some(
    (place) =>
      Math.abs((place.altitudeM ?? Infinity) - summitAltitudeM) <= SAME_HEIGHT_M &&
      greatCircleM(place, end) <= SAME_PLACE_M,
  );
  return { ascentLine, descentLine, trackAltitudesM, summitAltitudeM, endsOnSummit };
}

export type TourShape = ReturnType<typeof shapeOf>;
