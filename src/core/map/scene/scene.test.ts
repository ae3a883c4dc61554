import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { contrast } from '@testing/contrast';
import { pointOf } from '../../geo/coordinates';
import { azimuthDeg, greatCircleM } from '../../geo/sphere';
import { pointAtOffset } from '../camera/camera';
import { STEEPNESS_CLASSES } from '../slopeClasses';
import { SCENE_INK } from './ink';
import { positionOverlay, routeOverlay } from './overlays';
import { pinUnder, startPin } from './pins';
import { positionMarks } from './positionMarks';
import { routeStrokes } from './strokes';

const fix = { lat: 46.8, lon: 9.83, takenAt: 0, accuracyM: 100, altitude: null };
const marksOf = (changes) =>
  positionMarks({ fix, fresh: true, label: '', heading: null, ...changes });
const ascentLine = [
  [46.8, 9.83],
  [46.81, 9.84],
];
const route = { ascentLine, descentLine: ascentLine.toReversed() };

describe('the position', () => {
  test('has a circle as wide as its accuracy', () => {
    const [{ ring, colour }] = marksOf().patches;
    expect(colour).toBe(SCENE_INK.position);
    expect(ring.at(-1)).toEqual(ring[0]);
    for (const vertex of ring) expect(greatCircleM(fix, pointOf(vertex))).toBeCloseTo(100, 1);
  });

  test('is grey, with no circle, where its accuracy is not known', () => {
    const { dot, patches } = marksOf({ fix: { ...fix, accuracyM: null } });
    expect(dot.paths.at(-1).fill).toBe(SCENE_INK.roughPosition);
    expect(patches).toEqual([]);
  });

  test('has a cone where the phone points', () => {
    const { ring } = marksOf({ heading: { degrees: 10, zoom: 14 } }).patches[1];
    expect(azimuthDeg(fix, pointOf(ring[1]))).toBeCloseTo(340, 1);
    expect(azimuthDeg(fix, pointOf(ring.at(-2)))).toBeCloseTo(40, 1);
  });

  test('is hollow and has no cone once it is old', () => {
    const { dot, patches } = marksOf({ fresh: false, heading: { degrees: 10, zoom: 14 } });
    expect(dot.paths.at(-1).fill).toBe(SCENE_INK.pale);
    expect(dot.key).not.toBe(marksOf().dot.key);
    expect(patches).toMatchObject([{ id: 'accuracy', opacity: 0 }]);
  });
});

describe('the route', () => {
  test('has its dashes on top of the solid ascent, and narrower', () => {
    const [ascent, descent] = routeStrokes(route, false).slice(-2);
    expect(ascent.line).toBe(route.ascentLine);
    expect(ascent.dashDp).toBeUndefined();
    expect(descent).toMatchObject({ line: route.descentLine, dashDp: expect.any(Array) });
    expect(descent.widthDp).toBeLessThan(ascent.widthDp / 2);
    expect(contrast(descent.colour, ascent.colour)).toBeGreaterThan(3);
  });

  test.each(STEEPNESS_CLASSES)('stands clear of the slope class from $fromDeg°', ({ colour }) => {
    const [, edge, ascent, descent] = routeStrokes(route, true);
    const [dotEdge] = marksOf().dot.paths;
    for (const ink of [edge.colour, descent.colour, dotEdge.fill]) {
      expect(contrast(ink, colour)).toBeGreaterThan(3);
    }
    expect(contrast(ascent.colour, edge.colour)).toBeGreaterThan(3);
  });
});

test("the overlays pass MapLibre's validator", () => {
  const overlays = [routeOverlay(routeStrokes(route, true)), positionOverlay(marksOf())];
  const style = {
    version: 8,
    sources: Object.fromEntries(overlays.map(({ id, data }) => [id, { type: 'geojson', data }])),
    layers: overlays.flatMap(({ layers }) => layers),
  };
  expect(validateStyleMin(style)).toEqual([]);
  expect(overlays[0].data.features[2].geometry.coordinates[0]).toEqual([9.83, 46.8]);
});

describe.each([0, 135])('a tap on a map turned by %i°', (bearingDeg) => {
  const camera = { centre: fix, zoom: 12, bearingDeg };
  const at = (x, y) => pointAtOffset(camera, { x, y });
  const look = { count: 1, locked: false, chosen: false };
  const pins = [
    startPin({ point: at(0, 44), label: 'lower' }, look),
    startPin({ point: at(0, 0), label: 'upper' }, look),
  ];

  test.each([
    ['beside a head, as with gloves', 30, -24, 'upper'],
    ["on a head that is nearer to another marker's foot", 0, 15, 'lower'],
    ["reported as a marker's own point", 0, 0, 'upper'],
    ['far from both', 60, 0, undefined],
  ])('%s', (_, x, y, label) => {
    expect(pinUnder(pins, camera, at(x, y))?.label).toBe(label);
  });
});
