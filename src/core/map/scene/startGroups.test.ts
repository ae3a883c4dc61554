import fc from 'fast-check';
import { isInside } from '../../geo/coordinates';
import { movedBy } from '../../geo/sphere';
import { pointAtOffset, screenOffset } from '../camera/camera';
import { cellOf, surroundingsOf } from '../camera/cameraCell';
import { groupStarts, MARKER_SPACING_DP, startsOf } from './startGroups';

const VILLAGE = { lat: 46.8, lon: 9.83 };
const WORLD = { west: -180, south: -85, east: 180, north: 85 };

const toursAt = (points) => points.map((startPoint, at) => ({ id: `tour-${at}`, startPoint }));

const idsOf = (tours) => tours.map(({ id }) => id).sort();

const metres = fc.integer({ min: -100, max: 100 }).map((hundreds) => hundreds * 100);
const catalogues = fc
  .array(fc.tuple(metres, metres), { maxLength: 60, size: 'max' })
  .map((steps) => toursAt(steps.map(([eastM, northM]) => movedBy(VILLAGE, eastM, northM))));
const zooms = fc.integer({ min: 7, max: 15 });
const always = (check) =>
  fc.assert(fc.property(catalogues, zooms, check), { seed: 9, numRuns: 60 });

test('every tour is in exactly one marker, and no two markers touch', () => {
  always((tours, zoom) => {
    const groups = groupStarts(tours)(WORLD, zoom);
    expect(idsOf(groups.flatMap(startsOf))).toEqual(idsOf(tours));
    const gapsDp = groups.flatMap(({ point: centre }, at) =>
      groups.slice(at + 1).map(({ point }) => {
        const { x, y } = screenOffset({ centre, zoom, bearingDeg: 0 }, point);
        return Math.hypot(x, y);
      }),
    );
    expect(Math.min(...gapsDp)).toBeGreaterThanOrEqual(MARKER_SPACING_DP);
  });
});

test('a cluster holds together until its split zoom, and falls apart there', () => {
  always((tours, zoom) => {
    const groupsIn = groupStarts(tours);
    for (const { point, count, splitZoom } of groupsIn(WORLD, zoom)) {
      const countAt = (at) => groupsIn(WORLD, at).find((group) => group.point === point).count;
      expect(countAt((splitZoom ?? 17) - 1)).toBe(count);
      if (splitZoom) expect(countAt(splitZoom)).toBeLessThan(count);
    }
  });
});

test('a part of the map gives exactly the markers inside it', () => {
  const part = { west: 9.78, south: 46.77, east: 9.9, north: 46.85 };
  always((tours, zoom) => {
    const groupsIn = groupStarts(tours);
    const inside = groupsIn(WORLD, zoom).filter(({ point }) => isInside(point, part));
    expect(groupsIn(part, zoom)).toEqual(inside);
  });
});

test('tours from one car park never split, and their marker stands on it at every zoom', () => {
  const points = [movedBy(VILLAGE, -900, 0), movedBy(VILLAGE, -20, 0), ...Array(19).fill(VILLAGE)];
  const groupsIn = groupStarts(toursAt(points));
  expect(groupsIn(WORLD, 3)).toMatchObject([{ point: VILLAGE, splitZoom: 12 }]);
  expect(groupsIn(WORLD, 16).at(-1)).toMatchObject({ point: VILLAGE, count: 20, splitZoom: null });
});

test('the surroundings of a camera reach every corner of a turned map', () => {
  for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += 15) {
    const camera = {
      centre: movedBy(VILLAGE, bearingDeg * 37, bearingDeg * 23),
      zoom: 12,
      bearingDeg,
    };
    const around = surroundingsOf(cellOf(camera), Math.hypot(390, 844));
    expect(isInside(pointAtOffset(camera, { x: 195, y: 422 }), around)).toBe(true);
  }
});
