import { aTour } from '@testing/builders';
import { movedBy } from '../geo/sphere';
import { closestApproach } from './course';
import { stillToGo } from './stillToGo';
import { isOnTour, strayedByM, trackFix, trackingFrom, turnedRound } from './tracker';
import { waysOf } from './ways';

const at = (eastM, northM) => movedBy({ lat: 47, lon: 11 }, eastM, northM);
const lineThrough = (...corners) => corners.map((corner) => Object.values(at(...corner)));

const straightUp = lineThrough([0, 0], [0, 2000]);
const sameWayDown = { ascentLine: straightUp, descentLine: straightUp.toReversed() };
const ownDescent = { ...sameWayDown, descentLine: lineThrough([0, 2000], [600, 1000], [0, 0]) };

function skierOn(lines) {
  const ways = waysOf(lines);
  let takenAt = Date.parse('2027-02-06T08:00:00Z');
  const skier = {
    tracking: trackingFrom(ways, { leg: 'ascent', alongM: 0 }, 0),
    at(eastM, northM, { seconds = 15, accuracyM = 8 } = {}) {
      takenAt += seconds * 1000;
      skier.tracking = trackFix(ways, skier.tracking, { ...at(eastM, northM), takenAt, accuracyM });
      return skier.tracking.place;
    },
    north(fromM, toM) {
      const stepM = 10 * Math.sign(toM - fromM);
      for (let northM = fromM; northM !== toM; northM += stepM) skier.at(0, northM);
      return skier.at(0, toM);
    },
    turnRound: () => (skier.tracking = turnedRound(ways, skier.tracking)).place,
  };
  return skier;
}

const near = (leg, alongM) => ({ leg, alongM: expect.closeTo(alongM, -1.5) });

test('the closest point of a line may lie between vertices, at an end, or on a repeated vertex', () => {
  const { ascent } = waysOf({ ...sameWayDown, ascentLine: lineThrough([0, 0], [0, 0], [0, 2000]) });
  expect(closestApproach(ascent, at(30, 700))).toEqual({
    alongM: expect.closeTo(700, 0),
    offsetM: expect.closeTo(30, 0),
  });
  expect(closestApproach(ascent, at(30, -40))).toEqual({
    alongM: 0,
    offsetM: expect.closeTo(50, 0),
  });
});

test('on a shared line, the same spot is the ascent before the summit and the descent after it', () => {
  const skier = skierOn(sameWayDown);
  expect(skier.north(0, 1500)).toMatchObject(near('ascent', 1500));
  expect(skier.north(1500, 2000)).toMatchObject(near('descent', 0));
  expect(skier.north(2000, 1500)).toMatchObject(near('descent', 500));
});

test('a phone taken out of the pocket lower down than before knows that this is the way down', () => {
  const skier = skierOn(sameWayDown);
  skier.north(0, 1800);
  expect(skier.at(0, 900, { seconds: 3600 })).toMatchObject(near('descent', 1100));
});

test('going back 50 m for a glove is no turn, and 150 m is', () => {
  const skier = skierOn(ownDescent);
  skier.north(0, 1000);
  expect(skier.north(1000, 950).leg).toBe('ascent');
  expect(skier.north(950, 850)).toMatchObject(near('retreat', 1150));
});

test('the user can turn round anywhere, stays turned while resting, and can turn back', () => {
  const skier = skierOn(ownDescent);
  skier.north(0, 800);
  expect(skier.turnRound()).toMatchObject(near('retreat', 1200));
  for (const northM of [810, 790, 820, 805, 815]) expect(skier.at(0, northM).leg).toBe('retreat');
  expect(skier.turnRound()).toMatchObject(near('ascent', 810));
});

test('someone who skis down the ascent instead of the descent is not off the line', () => {
  const skier = skierOn(ownDescent);
  skier.north(0, 2000);
  expect(skier.north(2000, 1500)).toMatchObject(near('retreat', 500));
  expect(strayedByM(skier.tracking)).toBeNull();
});

test('turning round on the descent goes to the nearest point of the ascent', () => {
  const skier = skierOn(ownDescent);
  expect(skier.at(300, 1500).leg).toBe('descent');
  expect(skier.turnRound()).toMatchObject(near('ascent', 1500));
});

test('a fix that lands on the next switchback does not jump there', () => {
  const zigzag = lineThrough([0, 0], [200, 10], [0, 25], [200, 40], [200, 500]);
  const skier = skierOn({ ascentLine: zigzag, descentLine: zigzag.toReversed() });
  for (const eastM of [0, 10, 20, 30]) skier.at(eastM, 0);
  expect(skier.at(40, 22)).toMatchObject(near('ascent', 40));
});

test('distance from the line is reported from the second fix that clearly exceeds the accuracy', () => {
  const skier = skierOn(sameWayDown);
  const strayedAfter = (...fix) => skier.at(...fix) && strayedByM(skier.tracking);
  skier.north(0, 500);
  expect(strayedAfter(150, 500)).toBeNull();
  expect(strayedAfter(150, 500)).toBeCloseTo(150, 0);
  expect(strayedAfter(150, 500, { accuracyM: 90 })).toBeNull();
});

test('far from the tour nothing is still to go, and the place on it is kept', () => {
  const skier = skierOn(sameWayDown);
  expect(skier.at(0, 9000)).toMatchObject(near('ascent', 0));
  expect(isOnTour(skier.tracking)).toBe(false);
  expect(strayedByM(skier.tracking)).toBeCloseTo(7000, -1);
});

describe('what is still to go', () => {
  const legOf = (altitudesM) => ({ altitudesM, slopesDeg: [] });
  const profile = { ascent: legOf([1000, 1225, 1900]), descent: legOf([1900, 1225, 1000]) };
  const tour = aTour({ ...sameWayDown, ascentM: 1000, durationH: 3, profile });
  const toGo = (leg, alongM, which = tour) => stillToGo(which, waysOf(which), { leg, alongM });
  const about = (distanceM, heightM, hours) => ({
    distanceM: expect.closeTo(distanceM),
    heightM: expect.closeTo(heightM),
    hours: expect.closeTo(hours),
  });

  test("at the start it is the guide's ascent and time, not the terrain model's", () => {
    expect(toGo('ascent', 0)).toEqual(about(2000, 1000, 3));
  });

  test('the steeper half takes longer', () => {
    expect(toGo('ascent', 1000)).toEqual(about(1000, 750, 2.125));
  });

  test.each(['descent', 'retreat'])('on the %s it counts down to the parking', (leg) => {
    expect(toGo(leg, 1000)).toEqual(about(1000, 250, 0.4375));
  });

  test('without a profile the height is unknown, not 0', () => {
    expect(toGo('ascent', 1000, { ...tour, profile: null })).toEqual({
      ...about(1000, 0, 1.5),
      heightM: null,
    });
  });
});
