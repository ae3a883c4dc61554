import { SKETCH_SIDE, sketchSchema } from '@core/content/tour';
import { metresFrom, movedBy, RADIANS } from '@core/geo/sphere';
import { clamped } from '@core/numbers';
import { UNKNOWN_GROUND } from '../terrain/ground';
import { profileOf } from './profile';
import { routeSketch, summitRingsOf } from './sketch';
import { steepGroundOf } from './steepGround';
import { curvedPath } from './svgPaths';
import { shapeOf } from './tourShape';

const ORIGIN = { lat: 47, lon: 11 };
const rise = (slopeDeg) => Math.tan(slopeDeg * RADIANS);

/** Ground from a formula in metres east and north, with a fine model wherever `isFine` says. */
function groundFrom(heightM, isFine = (_east, _north) => true) {
  const metresOf = (lat, lon) => metresFrom(ORIGIN, { lat, lon });
  return {
    altitudeM: (lat, lon) => heightM(...metresOf(lat, lon)),
    steepness(lat, lon) {
      const [east, north] = metresOf(lat, lon);
      if (!isFine(east, north)) return null;
      const fallEast = heightM(east - 0.5, north) - heightM(east + 0.5, north);
      const fallNorth = heightM(east, north - 0.5) - heightM(east, north + 0.5);
      return {
        slopeDeg: Math.atan(Math.hypot(fallEast, fallNorth)) / RADIANS,
        aspectDeg: (Math.atan2(fallEast, fallNorth) / RADIANS + 360) % 360,
      };
    },
  };
}

const southFace = (slopeDeg) => (_east, north) => 2005 + north * rise(slopeDeg);
const cone = (slopeDeg) => (east, north) => 2995 - Math.hypot(east, north) * rise(slopeDeg);
/** Flat, but for one pitch between two distances. */
const pitch = (slopeDeg, fromM, toM, atM) => (clamped(atM, fromM, toM) - fromM) * rise(slopeDeg);

const lineThrough = (points) =>
  points.map(([east, north]) => movedBy(ORIGIN, east, north)).map(({ lat, lon }) => [lat, lon]);

const tourAlong = (up, { down = up.toReversed(), ...rest } = {}) => ({
  ascentLine: lineThrough(up),
  descentLine: lineThrough(down),
  summitAltitudeM: 9000,
  trackAltitudesM: null,
  ...rest,
});

const [START, NORTH, EAST] = [
  [0, 0],
  [0, 999],
  [999, 0],
];

describe('the profile', () => {
  test('follows a plane at equal steps, up and down', () => {
    const { ascent, descent } = profileOf(tourAlong([START, NORTH]), groundFrom(southFace(20)));
    expect(ascent.altitudesM).toHaveLength(51);
    expect([0, 25, 50].map((at) => ascent.altitudesM[at])).toEqual([2005, 2187, 2369]);
    expect(descent.altitudesM).toEqual(ascent.altitudesM.toReversed());
  });

  test("gives the ground's steepness on a level traverse, not the track's", () => {
    const { ascent } = profileOf(tourAlong([START, EAST]), groundFrom(southFace(38)));
    expect(new Set(ascent.altitudesM)).toEqual(new Set([2005]));
    expect(new Set(ascent.slopesDeg)).toEqual(new Set([38]));
  });

  test('shows a pitch that lies between two samples', () => {
    const ground = groundFrom((_east, north) => pitch(42, 505, 514, north));
    expect(Math.max(...profileOf(tourAlong([START, NORTH]), ground).ascent.slopesDeg)).toBe(42);
  });

  test('leaves the steepness unknown beyond the fine model', () => {
    const ground = groundFrom(southFace(20), (_east, north) => north < 500);
    const { slopesDeg } = profileOf(tourAlong([START, NORTH]), ground).ascent;
    expect(slopesDeg).toEqual([...Array(25).fill(20), ...Array(26).fill(null)]);
  });

  test("takes the track's heights where there is no terrain, and no steepness from them", () => {
    const trackAltitudesM = { ascent: [1000, 1100, 1900], descent: [1900, 1100, 1000] };
    const tour = tourAlong([START, [0, 499.5], NORTH], { trackAltitudesM });
    const { altitudesM, slopesDeg } = profileOf(tour, UNKNOWN_GROUND).ascent;
    expect([0, 10, 25, 30, 50].map((at) => altitudesM[at])).toEqual([1000, 1040, 1100, 1260, 1900]);
    expect(new Set(slopesDeg)).toEqual(new Set([null]));
  });

  test('is absent where nothing gives heights', () => {
    expect(profileOf(tourAlong([START, NORTH]), UNKNOWN_GROUND)).toBeNull();
  });

  test('tops out at the stated summit height where a coarse model falls short', () => {
    const tour = tourAlong([NORTH, START], { summitAltitudeM: 3075, endsOnSummit: true });
    const { ascent, descent } = profileOf(
      tour,
      groundFrom(cone(20), () => false),
    );
    expect(ascent.altitudesM[0]).toBe(2631);
    expect([ascent.altitudesM.at(-1), descent.altitudesM[0]]).toEqual([3075, 3075]);
    expect(ascent.altitudesM).toEqual(ascent.altitudesM.toSorted((low, high) => low - high));
  });

  test.each([
    ['on the summit', 0, 3075],
    ['at a ski depot near it', 110, 2955],
  ])('of a line that ends %s, by the place names, tops out there', (_, northM, topM) => {
    const tour = tourAlong([NORTH, [0, northM]], { summitAltitudeM: 3075 });
    const shape = shapeOf(tour, [{ ...ORIGIN, kind: 'summit', altitudeM: 3074 }]);
    const coarse = groundFrom(cone(20), () => false);
    expect(profileOf(shape, coarse).ascent.altitudesM.at(-1)).toBe(topM);
  });

  test.each([
    [1950, 1950],
    [1985, 2000],
    [2050, 2000],
  ])('of a recording that ends at %i m, for a summit of 2000 m, tops out at %i m', (endM, topM) => {
    const trackAltitudesM = { ascent: [1500, endM], descent: [endM, 1500] };
    const tour = tourAlong([START, NORTH], { trackAltitudesM, summitAltitudeM: 2000 });
    expect(profileOf(shapeOf(tour, []), UNKNOWN_GROUND).ascent.altitudesM.at(-1)).toBe(topM);
  });
});

describe('steep ground', () => {
  test('on a plane is one section, with its angle and aspect in every band', () => {
    const { sections, rose } = steepGroundOf(tourAlong([START, NORTH]), groundFrom(southFace(35)));
    expect(sections).toMatchObject([
      { leg: 'ascent', fromM: 0, lowestM: 2000, highestM: 2710, slopeDeg: 35, aspect: 'S' },
    ]);
    expect(rose).toEqual(
      [2000, 2200, 2400, 2600].map((fromM) => ({
        fromM,
        toM: fromM + 200,
        steepestDeg: { S: 35 },
      })),
    );
  });

  test.each([
    [29, 0],
    [30, 1],
  ])('on a plane of %i° is %i sections', (slopeDeg, count) => {
    const ground = groundFrom(southFace(slopeDeg));
    expect(steepGroundOf(tourAlong([START, NORTH]), ground).sections).toHaveLength(count);
  });

  test('on a cone has the aspects of both the ascent and the descent', () => {
    const tour = tourAlong(
      [
        [-700, 700],
        [-100, 100],
      ],
      { down: [[150, 0], EAST] },
    );
    const { sections, rose } = steepGroundOf(tour, groundFrom(cone(40)));
    expect(sections).toMatchObject([
      { leg: 'ascent', aspect: 'NW', slopeDeg: 40 },
      { leg: 'descent', aspect: 'E', slopeDeg: 40 },
    ]);
    expect(rose.map(({ steepestDeg }) => steepestDeg)).toEqual(Array(4).fill({ NW: 40, E: 40 }));
  });

  test('is parted where the line turns on to another side of the mountain', () => {
    const halfCircle = [0, 30, 60, 90, 120, 150, 180].map((deg) => [
      500 * Math.sin(deg * RADIANS),
      500 * Math.cos(deg * RADIANS),
    ]);
    const { sections } = steepGroundOf(tourAlong(halfCircle), groundFrom(cone(40)));
    expect(sections.map(({ aspect }) => aspect)).toEqual(['N', 'E']);
  });

  test('counts a bank beside the line, but not one beyond the corridor', () => {
    const sectionsWithBankAt = (eastM) =>
      steepGroundOf(
        tourAlong([START, NORTH]),
        groundFrom((east) => pitch(45, eastM, 500, east)),
      ).sections;
    expect(sectionsWithBankAt(20)).toMatchObject([{ slopeDeg: 45, aspect: 'W' }]);
    expect(sectionsWithBankAt(40)).toEqual([]);
  });

  test('lists pitches apart, each where it is', () => {
    const ground = groundFrom(
      (_east, north) => pitch(33, 100, 200, north) + pitch(44, 700, 750, north),
    );
    const { sections } = steepGroundOf(tourAlong([START, NORTH]), ground);
    const near = (metres) => expect.closeTo(metres, -1.3);
    expect(sections).toMatchObject([
      { slopeDeg: 33, fromM: near(100), toM: near(200), lowestM: 0, highestM: 70 },
      { slopeDeg: 44, fromM: near(700), toM: near(750) },
    ]);
    expect(ground.steepness(sections[1].point.lat, sections[1].point.lon).slopeDeg).toBeCloseTo(44);
  });

  test.each([
    ['the summit', (_east, north) => north < 990],
    ['part of the descent', (east) => east < 400],
    ['ground beside the line', (east) => east > -20],
  ])('is not known if the fine model lacks %s', (_part, isFine) => {
    const tour = tourAlong([START, NORTH], { down: [NORTH, [500, 500], START] });
    expect(steepGroundOf(tour, groundFrom(southFace(35), isFine))).toBeNull();
  });
});

describe('a sketch', () => {
  test('fits the route into its square, north up', () => {
    expect(SKETCH_SIDE).toBe(112);
    expect(routeSketch(tourAlong([EAST, START, NORTH]), UNKNOWN_GROUND)).toEqual({
      contours: '',
      route: 'M94 94l-76 0 0-76',
    });
  });

  test('adds the descent where it takes another way', () => {
    const tour = tourAlong([START, NORTH], { down: [NORTH, EAST] });
    expect(routeSketch(tour, UNKNOWN_GROUND).route).toBe('M18 94l0-76M18 18l76 76');
  });

  test('of a summit is closed rings, the same from whichever side it is climbed', () => {
    const rings = summitRingsOf(tourAlong([NORTH, START]), groundFrom(cone(30)));
    expect(rings.match(/z/g).length).toBeGreaterThanOrEqual(3);
    expect(summitRingsOf(tourAlong([[3000, 0], START]), groundFrom(cone(30)))).toBe(rings);
  });

  test('stays within a few hundred bytes on rugged ground', () => {
    const rugged = groundFrom((east, north) => 200 * Math.sin(east / 150) * Math.cos(north / 170));
    const { contours } = sketchSchema.parse(routeSketch(tourAlong([START, NORTH]), rugged));
    expect(contours.length).toBeGreaterThan(100);
    expect(contours.length).toBeLessThan(600);
  });

  test('rounds the corners of a contour', () => {
    const square = [
      [0, 0],
      [20, 0],
      [20, 20],
      [0, 20],
      [0, 0],
    ].map(([x, y]) => ({ x, y }));
    expect(curvedPath(square, 1)).toBe('M10 0q10 0 10 10t-10 10-10-10 10-10z');
    expect(curvedPath(square.slice(0, 3), 1)).toBe('M0 0l10 0q10 0 10 10l0 10');
  });
});
