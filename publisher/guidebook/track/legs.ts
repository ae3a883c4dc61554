import type { Leg } from '@core/content/terrain';
import type { GeoPoint } from '@core/geo/coordinates';
import { greatCircleM } from '@core/geo/sphere';
import { GuideError } from '../../problem';
import type { Reporter } from '../reporter';
import { climbedM, heightsOf, withSmoothHeights } from './heights';
import { distancesAlongM, secondsBetween, type TrackPoint } from './trackPoint';

/** A coarse model can put the highest point this far above the real summit beside it. */
const MODEL_ERROR_M = 150;
/** A climb this small is noise, or the few steps from a summit's cross. */
const NO_CLIMB_M = 50;
const SAME_WAY_M = 40;
/** More climbing than this beyond the way to the top is a second ascent, not a dip. */
const SECOND_ASCENT = { metres: 300, share: 0.8 };

export interface LegClues {
  parking: GeoPoint | undefined;
  statedAscentM: number | null;
}

/** The two legs of a track: up and down again, an ascent alone, or a line drawn from the top. */
export function legsOfTrack(
  points: TrackPoint[],
  clues: LegClues,
  report: Reporter,
): Record<Leg, TrackPoint[]> {
  const shape = shapeOf(points);
  if (!shape) return upAndBack(awayFromParking(points, clues.parking));
  warnOfSecondAscent(shape, report);
  const { top, climbM, lossM } = shape;
  if (lossM <= climbM / 2) return upAndBack(points);
  if (!startsAtTop(shape, clues.statedAscentM)) {
    return { ascent: points.slice(0, top + 1), descent: points.slice(top) };
  }
  warnOfDoubtfulTurn(points, shape, report);
  return upAndBack(points.toReversed());
}

/** A descent's own file, from the top down. It may have been drawn upwards, or hold the way up too. */
export function descentOfTrack(points: TrackPoint[], summit: GeoPoint): TrackPoint[] {
  const shape = shapeOf(points);
  if (!shape) return startingNear(summit, requireOneWay(points));
  const { top, climbM, lossM } = shape;
  if (lossM <= climbM / 2) return points.toReversed();
  const startsAtSummit = greatCircleM(points[0]!, summit) <= greatCircleM(points[top]!, summit);
  return startsAtSummit || climbM <= MODEL_ERROR_M ? points : points.slice(top);
}

interface Shape {
  top: number;
  /** From the first point to the top, and from there to the last. */
  climbM: number;
  lossM: number;
  /** Every rise along the whole track, added up. */
  allClimbsM: number;
}

function shapeOf(points: TrackPoint[]): Shape | null {
  const heightsM = heightsOf(withSmoothHeights(points));
  if (!heightsM) return null;
  const top = turningPoint(points, heightsM, indexOfLargest(heightsM));
  const topM = heightsM[top]!;
  return {
    top,
    climbM: topM - heightsM[0]!,
    lossM: topM - heightsM.at(-1)!,
    allClimbsM: climbedM(heightsM),
  };
}

/** Where a track passes its highest point twice, the summit is where it turns round in between. */
function turningPoint(points: TrackPoint[], heightsM: number[], highest: number): number {
  const distancesM = points.map((point) => greatCircleM(point, points[highest]!));
  const arrival = distancesM.findIndex((distanceM) => distanceM <= SAME_WAY_M);
  const departure = distancesM.findLastIndex((distanceM) => distanceM <= SAME_WAY_M);
  if (greatCircleM(points[arrival]!, points[departure]!) > SAME_WAY_M) return highest;
  const between = points.slice(arrival, departure + 1);
  const turn =
    arrival + indexOfLargest(between.map((point) => greatCircleM(point, points[arrival]!)));
  const isInner = arrival > 0 && departure < points.length - 1;
  return isInner && heightsM[highest]! - heightsM[turn]! <= NO_CLIMB_M ? turn : highest;
}

const indexOfLargest = (values: number[]): number =>
  values.reduce((best, value, at) => (value > values[best]! ? at : best), 0);

/** A tour from a lift also drops more than it climbs, so a stated ascent has the last word. */
function startsAtTop({ climbM, lossM }: Shape, statedAscentM: number | null): boolean {
  if (climbM > lossM / 2) return false;
  if (climbM <= NO_CLIMB_M) return true;
  if (statedAscentM === null) return climbM <= MODEL_ERROR_M;
  return Math.abs(statedAscentM - lossM) < Math.abs(statedAscentM - climbM);
}

/** On the map, a second lap or a second copy of the track hides under the first. */
function warnOfSecondAscent({ climbM, lossM, allClimbsM }: Shape, report: Reporter): void {
  const againM = Math.round(allClimbsM - climbM);
  if (againM < SECOND_ASCENT.metres || againM < SECOND_ASCENT.share * Math.max(climbM, lossM))
    return;
  report.warn({
    de: `Der Track steigt außer zum Gipfel noch weitere ${againM} m. Falls die Datei eine zweite Runde oder den Track doppelt enthält, kürze sie.`,
    en: `Besides the way to its top, the track climbs another ${againM} m. If the file holds a second lap, or the track twice, trim it.`,
  });
}

function warnOfDoubtfulTurn(points: TrackPoint[], { climbM, lossM }: Shape, report: Reporter) {
  if (climbM > NO_CLIMB_M) {
    const [upM, downM] = [Math.round(climbM), Math.round(lossM)];
    report.warn({
      de: `Der Track steigt ${upM} m und fällt dann ${downM} m. Er gilt als von oben gezeichnet und wird umgedreht. Falls das falsch ist, trage die Höhenmeter des Aufstiegs ein.`,
      en: `The track climbs ${upM} m and then drops ${downM} m. It is taken as drawn from the top and turned round. If that is wrong, state the metres of ascent.`,
    });
  } else if (secondsBetween(points[0]!, points.at(-1)!) > 0) {
    report.warn({
      de: 'Der Track wurde nur bergab aufgezeichnet und dient umgedreht als Aufstieg. Falls der Aufstieg anders verläuft, gehört diese Datei in die Spalte descent_track.',
      en: 'The track was recorded only on the way down, and is turned round to serve as the ascent. If the ascent runs elsewhere, this file belongs in the column descent_track.',
    });
  }
}

const upAndBack = (ascent: TrackPoint[]) => ({ ascent, descent: ascent.toReversed() });

const awayFromParking = (points: TrackPoint[], parking: GeoPoint | undefined): TrackPoint[] =>
  startingNear(parking ?? points[0]!, requireOneWay(points));

const startingNear = (place: GeoPoint, points: TrackPoint[]): TrackPoint[] =>
  greatCircleM(points[0]!, place) <= greatCircleM(points.at(-1)!, place)
    ? points
    : points.toReversed();

function requireOneWay(points: TrackPoint[]): TrackPoint[] {
  const lengthM = distancesAlongM(points).at(-1)!;
  if (greatCircleM(points[0]!, points.at(-1)!) > lengthM / 10) return points;
  throw new GuideError({
    de: 'Der Track führt zum Ausgangspunkt zurück und hat keine Höhen, daher lässt sich der Gipfel nicht finden. Exportiere ihn mit Höhen, teile ihn in Aufstieg und Abfahrt oder ergänze ein Höhenmodell.',
    en: 'The track returns to its start and has no heights, so its top cannot be found. Export it with heights, split it into ascent and descent, or add an elevation model.',
  });
}
