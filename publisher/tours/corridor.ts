import { aspectOf, type Aspect } from '@core/geo/aspect';
import type { GeoPoint, Line } from '@core/geo/coordinates';
import { measured, pointAlong, type MeasuredLine } from '@core/geo/measuredLine';
import { azimuthDeg, movedBy, RADIANS } from '@core/geo/sphere';
import { STEEP_FROM_DEG } from '@core/map/slopeClasses';
import type { Ground } from '../terrain/ground';
import { stationsAlong } from './stations';

/** How far a track in the snow commonly strays to either side of the drawn line. */
export const CORRIDOR_M = 30;
const READING_EVERY_M = 7.5;

const SIDESTEPS_M = stationsAlong(2 * CORRIDOR_M, READING_EVERY_M).map((m) => m - CORRIDOR_M);

interface SteepSpot {
  point: GeoPoint;
  altitudeM: number;
  slopeDeg: number;
  aspect: Aspect;
}

/** A cut through the corridor, at right angles to the line. */
export interface Transect {
  alongM: number;
  /** On the line itself. */
  altitudeM: number;
  steepSpots: SteepSpot[];
}

/** Null if the steepness is unknown anywhere in the corridor: a gap would read as gentle ground. */
export function transectsOf(line: Line, ground: Ground): Transect[] | null {
  const route = measured(line);
  const transects: Transect[] = [];
  for (const alongM of stationsAlong(route.lengthM, READING_EVERY_M)) {
    const transect = transectAt(route, alongM, ground);
    if (!transect) return null;
    transects.push(transect);
  }
  return transects;
}

function transectAt(route: MeasuredLine, alongM: number, ground: Ground): Transect | null {
  const centre = pointAlong(route, alongM);
  const altitudeM = ground.altitudeM(centre.lat, centre.lon);
  if (altitudeM === null) return null;
  // Taken over some distance, the heading turns gradually, and the cuts fan out round a corner.
  const heading =
    azimuthDeg(pointAlong(route, alongM - CORRIDOR_M), pointAlong(route, alongM + CORRIDOR_M)) *
    RADIANS;
  const steepSpots: SteepSpot[] = [];
  for (const rightM of SIDESTEPS_M) {
    const point = movedBy(centre, rightM * Math.cos(heading), -rightM * Math.sin(heading));
    const steepness = ground.steepness(point.lat, point.lon);
    if (!steepness) return null;
    const slopeDeg = Math.round(steepness.slopeDeg);
    if (slopeDeg < STEEP_FROM_DEG) continue;
    steepSpots.push({
      point,
      altitudeM: ground.altitudeM(point.lat, point.lon) ?? altitudeM,
      slopeDeg,
      aspect: aspectOf(steepness.aspectDeg),
    });
  }
  return { alongM, altitudeM, steepSpots };
}
