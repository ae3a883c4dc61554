import { closestApproach } from '@core/follow/course';
import { strayedByM, trackFix, trackingFrom } from '@core/follow/tracker';
import { waysOf } from '@core/follow/ways';
import { pointAlong } from '@core/geo/measuredLine';
import { movedBy } from '@core/geo/sphere';
import { replayTours } from '@testing/replay';
import alea from 'alea';
import { bellCurve } from '../dev/controls/bellCurve';
import { expect, test } from './support/test';

/** Goes east from the middle of the ascent until both lines are 150 m away. */
function noticesADetour(tour) {
  const ways = waysOf(tour);
  const random = alea(tour.id);
  const middle = { leg: 'ascent', alongM: ways.ascent.lengthM / 2 };
  let spot = pointAlong(ways.ascent, middle.alongM);
  const isNear = (course) => closestApproach(course, spot).offsetM < 150;
  while ([ways.ascent, ways.descent].some(isNear)) spot = movedBy(spot, 5, 0);

  let tracking = trackingFrom(ways, middle, 0);
  for (const takenAt of [2000, 4000, 6000]) {
    const point = movedBy(spot, 10 * bellCurve(random), 10 * bellCurve(random));
    tracking = trackFix(ways, tracking, { ...point, takenAt, accuracyM: 10 });
  }
  return strayedByM(tracking) > 100;
}

for (const edition of ['sample', 'davos']) {
  test.describe(`every ${edition} tour`, () => {
    test.use({ edition });

    test('is followed up and down through noise and silences', ({ server }) => {
      const { fixes, distanceRight, legRight, falseOffLine } = replayTours(server.tours(), 30);
      expect(distanceRight / fixes).toBeGreaterThan(0.99);
      expect(legRight / fixes).toBeGreaterThan(0.99);
      expect(falseOffLine).toBe(0);
    });

    test('reports a position 150 m from both lines within three fixes', ({ server }) => {
      const unnoticed = server.tours().filter((tour) => !noticesADetour(tour));
      expect(unnoticed.map(({ id }) => id)).toEqual([]);
    });
  });
}
