import type { GeoPoint } from '../geo/coordinates';
import { pointAlong } from '../geo/measuredLine';
import { METRES_PER_LATITUDE, metresPerLongitude } from '../geo/sphere';
import { closestApproach } from './course';
import { moveCost, type PossiblePlace } from './moveCost';
import { WAYS, type PlaceOnTour, type TourWays } from './ways';

/** A fix that is fresh and accurate enough to guide by. */
export interface GuidingFix extends GeoPoint {
  takenAt: number;
  accuracyM: number;
}

/**
 * One fix cannot tell the ascent from the descent, or one switchback from the next. So the tracker
 * keeps every place that fits the fixes so far, each with the cost of the likeliest way of having
 * got there (the Viterbi algorithm), and reports the cheapest.
 */
export interface Tracking {
  place: PlaceOnTour;
  /** When the user was last seen near a line. */
  seenAt: number;
  candidates: PossiblePlace[];
  /** From the last fix to the nearer line, and how many fixes in a row were clearly off both. */
  offsetM: number;
  strayFixes: number;
}

/** Beyond this the user is not on the tour at all, and what is still to go has no meaning. */
const ON_TOUR_WITHIN_M = 500;
const SUMMIT_WITHIN_M = 15;
const LEAST_SCATTER_M = 10;
const MOST_CANDIDATES_A_WAY = 24;

function planeOf(ways: TourWays) {
  const origin = ways.ascent.stations[0]!;
  const eastScale = metresPerLongitude(origin.lat);
  return {
    east: (point: GeoPoint) => (point.lon - origin.lon) * eastScale,
    north: (point: GeoPoint) => (point.lat - origin.lat) * METRES_PER_LATITUDE,
  };
}

/** Tracking that is sure of one place. Any place fits next if that was long ago. */
export function trackingFrom(
  ways: TourWays,
  { leg, alongM }: PlaceOnTour,
  seenAt: number,
): Tracking {
  const { east, north } = planeOf(ways);
  const point = pointAlong(ways[leg], alongM);
  const place = { leg, alongM, eastM: east(point), northM: north(point), cost: 0 };
  return { place, seenAt, candidates: [place], offsetM: 0, strayFixes: 0 };
}

/** The stations near a fix, each with the cost of the fix having missed it by that much. */
function candidatesNear(ways: TourWays, fix: GuidingFix, offsetM: number): PossiblePlace[] {
  const { east, north } = planeOf(ways);
  const [fixEastM, fixNorthM] = [east(fix), north(fix)];
  const scatterM = Math.max(LEAST_SCATTER_M, fix.accuracyM, offsetM / 3);
  const reachM = offsetM + 4 * scatterM;

  return WAYS.flatMap((leg) => {
    const near: PossiblePlace[] = [];
    for (const station of ways[leg].stations) {
      const northM = north(station);
      if (Math.abs(northM - fixNorthM) > reachM) continue;
      const eastM = east(station);
      const missM = Math.hypot(eastM - fixEastM, northM - fixNorthM);
      if (missM > reachM) continue;
      // Student's t, not a bell curve: a receiver below a rock face does throw wild fixes.
      const cost = 5 * Math.log1p((missM / scatterM) ** 2 / 8);
      near.push({ leg, alongM: station.alongM, eastM, northM, cost });
    }
    const stride = Math.ceil(near.length / MOST_CANDIDATES_A_WAY);
    return near.filter((_, at) => at % stride === 0);
  });
}

export function trackFix(ways: TourWays, before: Tracking, fix: GuidingFix): Tracking {
  const offsetM = Math.min(
    closestApproach(ways.ascent, fix).offsetM,
    closestApproach(ways.descent, fix).offsetM,
  );
  const clearlyOff = offsetM > 30 + 2 * fix.accuracyM;
  const straying = { offsetM, strayFixes: clearlyOff ? before.strayFixes + 1 : 0 };
  if (offsetM > ON_TOUR_WITHIN_M) return { ...before, ...straying };

  const seconds = Math.abs(fix.takenAt - before.seenAt) / 1000;
  const candidates = candidatesNear(ways, fix, offsetM);
  for (const to of candidates) {
    let cheapest = Infinity;
    for (const from of before.candidates) {
      if (from.cost >= cheapest) break;
      cheapest = Math.min(cheapest, from.cost + moveCost(from, to, seconds, ways.ascent.lengthM));
    }
    to.cost += cheapest;
  }
  const place = candidates.sort((a, b) => a.cost - b.cost)[0]!;
  const leastCost = place.cost;
  for (const candidate of candidates) candidate.cost -= leastCost;

  if (place.leg === 'ascent' && ways.ascent.lengthM - place.alongM <= SUMMIT_WITHIN_M) {
    return { ...trackingFrom(ways, { leg: 'descent', alongM: 0 }, fix.takenAt), ...straying };
  }
  return { place, seenAt: fix.takenAt, candidates, ...straying };
}

/** The user says that they are going the other way now. */
export function turnedRound(ways: TourWays, tracking: Tracking): Tracking {
  const { place, seenAt, offsetM, strayFixes } = tracking;
  const leg = place.leg === 'ascent' ? 'retreat' : 'ascent';
  const alongM =
    place.leg === 'descent'
      ? closestApproach(ways.ascent, pointAlong(ways.descent, place.alongM)).alongM
      : ways.ascent.lengthM - place.alongM;
  return { ...trackingFrom(ways, { leg, alongM }, seenAt), offsetM, strayFixes };
}

export const isOnTour = ({ offsetM }: Tracking): boolean => offsetM <= ON_TOUR_WITHIN_M;

/** The distance to the nearer line, once it is more than one wild fix could explain. */
export const strayedByM = (tracking: Tracking): number | null =>
  tracking.strayFixes >= 2 || !isOnTour(tracking) ? tracking.offsetM : null;
