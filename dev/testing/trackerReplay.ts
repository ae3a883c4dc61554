import type { Tour } from '@core/content/tour';
import { closestApproach, type Course } from '@core/follow/course';
import { strayedByM, trackFix, trackingFrom } from '@core/follow/tracker';
import { waysOf } from '@core/follow/ways';
import { pointAlong } from '@core/geo/measuredLine';
import { movedBy } from '@core/geo/sphere';
import alea from 'alea';
import { bellCurve } from '../controls/bellCurve';

const NOISE_M = 10;
const GAP_S = 20 * 60;
const GAPS = 3;
const SKIING_SPEED = 2.5;
const START_MS = Date.parse('2027-02-06T07:00:00Z');

/**
 * Goes up a tour at the guide's pace and straight down again, with seeded noise of 10 m on each
 * axis and three silences of 20 minutes, and counts the fixes that the tracker got right.
 */
export function replayTours(tours: Tour[], fixEveryS: number) {
  const score = { fixes: 0, distanceRight: 0, legRight: 0, falseOffLine: 0 };
  for (const tour of tours) {
    const random = alea(tour.id);
    const ways = waysOf(tour);
    const upS = tour.durationH * 3600;
    const wholeS = upS + ways.descent.lengthM / SKIING_SPEED;
    const gaps = Array.from({ length: GAPS }, () => random() * wholeS);
    let tracking = trackingFrom(ways, { leg: 'ascent', alongM: 0 }, 0);

    for (let second = 0; second < wholeS; second += fixEveryS) {
      if (gaps.some((from) => second > from && second < from + GAP_S)) continue;
      const climbing = second < upS;
      const course = climbing ? ways.ascent : ways.descent;
      const alongM = climbing ? (course.lengthM * second) / upS : (second - upS) * SKIING_SPEED;
      const point = movedBy(
        pointAlong(course, alongM),
        NOISE_M * bellCurve(random),
        NOISE_M * bellCurve(random),
      );
      tracking = trackFix(ways, tracking, {
        ...point,
        takenAt: START_MS + second * 1000,
        accuracyM: NOISE_M,
      });

      const { place } = tracking;
      const errorM = ways[place.leg].lengthM - place.alongM - (course.lengthM - alongM);
      score.fixes += 1;
      if (Math.abs(errorM) <= 100) score.distanceRight += 1;
      if ((place.leg === 'ascent') === climbing) score.legRight += 1;
      if (strayedByM(tracking) !== null) score.falseOffLine += 1;
    }
  }
  return score;
}

/** Goes east from the middle of the ascent until both lines are 150 m away. */
export function noticesADetour(tour: Tour): boolean {
  const ways = waysOf(tour);
  const random = alea(tour.id);
  const middle = { leg: 'ascent', alongM: ways.ascent.lengthM / 2 } as const;
  let spot = pointAlong(ways.ascent, middle.alongM);
  const isNear = (course: Course) => closestApproach(course, spot).offsetM < 150;
  while ([ways.ascent, ways.descent].some(isNear)) spot = movedBy(spot, 5, 0);

  let tracking = trackingFrom(ways, middle, 0);
  for (const takenAt of [2000, 4000, 6000]) {
    const point = movedBy(spot, NOISE_M * bellCurve(random), NOISE_M * bellCurve(random));
    tracking = trackFix(ways, tracking, { ...point, takenAt, accuracyM: NOISE_M });
  }
  return (strayedByM(tracking) ?? 0) > 100;
}
