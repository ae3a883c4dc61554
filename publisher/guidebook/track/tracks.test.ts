import alea from 'alea';
import fc from 'fast-check';
import { pointOf } from '@core/geo/coordinates';
import { measured, pointAlong } from '@core/geo/measuredLine';
import { greatCircleM, movedBy } from '@core/geo/sphere';
import { TEST_ASCENT, TEST_PARKING, testGpx } from '@testing/publisher/guidebookFolder';
import { guidebookReader, like } from '@testing/publisher/guidebookReader';
import { LIMITS } from '../limits';

const read = guidebookReader();

async function readGpx(gpx, cells = {}, descent = null) {
  const { tours, problems } = await read({
    tours: [{ descent_track: descent ? 'down.gpx' : '', ...cells }],
    files: { 'tracks/nordkar.gpx': gpx, 'tracks/down.gpx': descent },
  });
  return { ...tours[0], problems };
}

const placeOf = ([eastM, northM]) => movedBy(TEST_PARKING, eastM, northM);
const SUMMIT = placeOf(TEST_ASCENT.at(-1));
const TRUE_LINE = measured(TEST_ASCENT.map(placeOf).map(({ lat, lon }) => [lat, lon]));
const TRUE_POINTS = Array.from({ length: 880 }, (_, at) => pointAlong(TRUE_LINE, at * 4));
const OTHER_WAY_DOWN = [TEST_ASCENT.at(-1), [600, 2000, 2100], [500, 900, 1800], [0, 0, 1500]];
const withoutHeights = (points) => points.map(([eastM, northM]) => [eastM, northM]);

const farthestOffM = (line) =>
  Math.max(
    ...line.map((at) => Math.min(...TRUE_POINTS.map((on) => greatCircleM(on, pointOf(at))))),
  );

/** Repeatable noise between -1 and 1. */
function noiseFrom(seed) {
  const random = alea(seed);
  return () => 2 * random() - 1;
}

/** What a watch records along a line: 3 m a fix going up, and 25 m going down. */
function recorded(corners) {
  const fixes = corners.slice(1).flatMap((to, at) => {
    const from = corners[at];
    const length = Math.ceil(
      Math.hypot(to[0] - from[0], to[1] - from[1]) / (to[2] < from[2] ? 25 : 3),
    );
    return Array.from({ length }, (_, step) =>
      from.map((m, axis) => m + ((to[axis] - m) * step) / length),
    );
  });
  return [...fixes, corners.at(-1)];
}
const timed = (fixes) => fixes.map((fix, at) => [...fix, at * 5]);

describe('a planned line', () => {
  const gpx = testGpx(TEST_ASCENT);

  test('is kept as drawn, and reversed for the descent', async () => {
    const tour = await readGpx(gpx);
    expect(tour).toMatchObject({ startPoint: TEST_PARKING, problems: [] });
    expect(tour.descentLine).toEqual(tour.ascentLine.toReversed());
    expect(tour.trackAltitudesM.ascent).toEqual(TEST_ASCENT.map((point) => point[2]));
  });

  test.each([
    ['as GPX 1.0', gpx.replace('1.1', '1.0').replace('GPX/1/1', 'GPX/1/0')],
    ['as a route', gpx.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte')],
    ['beside a rough route', gpx.replace('<trk>', '<rte><rtept lat="1" lon="2"/></rte>$&')],
    ['in segments', testGpx(TEST_ASCENT.slice(0, 8), [], TEST_ASCENT.slice(7))],
    ['drawn from the top', testGpx(TEST_ASCENT.toReversed())],
    ['with prefixed tags', gpx.replace(/<(\/?)(?=\w)/g, '<$1g:')],
    ['with decimal commas', gpx.replace(/(\d\d)\.(\d)/g, '$1,$2')],
    ['with a fix at 0, 0', gpx.replace('<trkpt', '<trkpt lat="0" lon="0"/>$&')],
    ['with a point in a comment', gpx.replace('<trk>', '<!-- <trkpt lat="1" lon="2"/> -->$&')],
    ['with names in Latin-1', Buffer.from(gpx, 'latin1')],
  ])('reads the same %s', async (_, other) => {
    expect(await readGpx(other)).toEqual(await readGpx(gpx));
  });

  test('may take a long straight step, even with made-up times', async () => {
    const stepped = TEST_ASCENT.toSpliced(5, 5);
    const { alongM } = measured(stepped.map(placeOf).map(({ lat, lon }) => [lat, lon]));
    const paced = stepped.map((point, at) => [...point, Math.round(alongM[at] * 2)]);
    expect((await readGpx(testGpx(stepped))).problems).toEqual([]);
    expect((await readGpx(testGpx(paced))).problems).toEqual([]);
  });

  test('keeps a leap there and back, which may be a summit, and says so', async () => {
    const tour = await readGpx(testGpx(TEST_ASCENT.toSpliced(9, 0, [900, 1250, 1930])));
    expect(tour.problems).toEqual(like(/^Warning.*leaps to 47.211.*stays as drawn/));
    expect(tour.ascentLine).toHaveLength(TEST_ASCENT.length + 1);
  });

  test('counts a dip on the way into a computed ascent, but a stated ascent wins', async () => {
    const gpx = testGpx([
      [0, 0, 1500],
      [0, 1000, 2000],
      [0, 1500, 1900],
      [0, 2900, 2500],
    ]);
    expect(await readGpx(gpx, { ascent_m: '' })).toMatchObject({
      ascentM: 1100,
      trackAltitudesM: { ascent: [1500, 2000, 1900, 2500] },
    });
    expect(await readGpx(gpx, { ascent_m: '1040' })).toMatchObject({ ascentM: 1040 });
  });

  test('that goes up and down twice is reported', async () => {
    const lap = [...TEST_ASCENT, ...OTHER_WAY_DOWN];
    expect((await readGpx(testGpx(lap))).problems).toEqual([]);
    expect((await readGpx(testGpx(lap, lap))).problems).toEqual(like(/^Warning.*another 1000 m/));
  });

  test('from a lift keeps its short climb and long descent', async () => {
    const gpx = testGpx([[0, 2600, 2380], ...OTHER_WAY_DOWN]);
    const stated = await readGpx(gpx, { ascent_m: '120' });
    expect(stated.trackAltitudesM).toEqual({
      ascent: [2380, 2500],
      descent: [2500, 2100, 1800, 1500],
    });
    const unstated = await readGpx(gpx, { ascent_m: '' });
    expect(unstated.problems[0]).toMatch(/^Warning.*taken as drawn from the top/);
  });

  test('without heights starts at its parking, and says what it lacks', async () => {
    const gpx = testGpx(withoutHeights(TEST_ASCENT.toReversed()));
    expect(await readGpx(gpx)).toMatchObject({
      startPoint: TEST_PARKING,
      trackAltitudesM: null,
      problems: like(/^Warning.*no profile/),
    });
    expect((await readGpx(gpx, { ascent_m: '' })).problems).toEqual(
      like(/^Error.*Fill in the ascent/),
    );
    const loop = testGpx(withoutHeights([...TEST_ASCENT, ...OTHER_WAY_DOWN]));
    expect((await readGpx(loop)).problems).toEqual(like(/^Error.*top cannot be found/));
  });

  test.each([
    ['drawn downwards', OTHER_WAY_DOWN],
    ['drawn upwards', OTHER_WAY_DOWN.toReversed()],
    ['that holds the way up too', [...TEST_ASCENT, ...OTHER_WAY_DOWN.slice(1)]],
  ])('takes a descent %s', async (_, descent) => {
    expect(await readGpx(gpx, {}, testGpx(descent))).toMatchObject({
      trackAltitudesM: { descent: [2500, 2100, 1800, 1500] },
      problems: [],
    });
  });
});

describe('a recording', () => {
  const fixes = recorded(TEST_ASCENT);

  test('is simplified to within about 3 m', async () => {
    const { ascentLine } = await readGpx(testGpx(timed(fixes)));
    expect(ascentLine.length).toBeLessThan(30);
    const corners = TEST_ASCENT.map(placeOf);
    const missM = (corner) =>
      Math.min(...ascentLine.map((at) => greatCircleM(corner, pointOf(at))));
    expect(Math.max(...corners.map(missM))).toBeLessThan(4);
  });

  test('gives the true line and ascent whatever its noise, rests and spikes', async () => {
    const somewhere = fc.integer({ min: 20, max: fixes.length - 20 });
    const day = fc.record({
      seed: fc.integer({ min: 1, max: 1e9 }),
      restAt: somewhere,
      spike: fc.tuple(
        somewhere,
        fc.integer({ min: 1, max: 3 }),
        fc.integer({ min: 130, max: 5000 }),
      ),
      heightSpikeAt: somewhere,
      hasTimes: fc.boolean(),
      wayDown: fc.constantFrom([], recorded(OTHER_WAY_DOWN), recorded(TEST_ASCENT.toReversed())),
    });
    const property = fc.asyncProperty(day, async ({ seed, restAt, spike, ...day }) => {
      const noise = noiseFrom(seed);
      const jittered = (m) => (fix) => [
        fix[0] + noise() * m,
        fix[1] + noise() * m,
        fix[2] + noise() * 10,
      ];
      const rest = (fix) => Array.from({ length: 120 }, () => jittered(9)(fix));
      const up = fixes.map(jittered(2)).toSpliced(restAt, 0, ...rest(fixes[restAt]));
      up.slice(spike[0], spike[0] + spike[1]).forEach((fix) => (fix[0] += spike[2]));
      up[day.heightSpikeAt][2] += 1200;
      const all = [...up, ...rest(fixes.at(-1)), ...day.wayDown.map(jittered(2))];
      const tour = await readGpx(testGpx(day.hasTimes ? timed(all) : all), { ascent_m: '' });

      expect(tour.problems).toEqual(day.hasTimes ? [] : like(/^Warning.*spike is left out/));
      expect(Math.abs(tour.ascentM - 1000)).toBeLessThanOrEqual(30);
      expect(farthestOffM(tour.ascentLine)).toBeLessThan(20);
      expect(Math.abs(measured(tour.ascentLine).lengthM - TRUE_LINE.lengthM)).toBeLessThan(300);
      expect(greatCircleM(pointOf(tour.descentLine[0]), SUMMIT)).toBeLessThan(30);
      expect(greatCircleM(pointOf(tour.descentLine.at(-1)), TEST_PARKING)).toBeLessThan(5);
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });

  test('drops the old position that a device starts with', async () => {
    const tour = await readGpx(testGpx(timed([[40_000, 0, 600], [40_001, 0, 600], ...fixes])));
    expect(tour).toMatchObject({ startPoint: TEST_PARKING, problems: [] });
  });

  test('fills in heights that the device gave as 0', async () => {
    const holed = fixes.map((fix, at) => (at % 100 > 89 ? [fix[0], fix[1], 0] : fix));
    expect(await readGpx(testGpx(timed(holed)), { ascent_m: '' })).toMatchObject({ ascentM: 1000 });
  });

  test.each([
    [
      'a short loss of signal',
      [timed(fixes).toSpliced(300, 100)],
      /^Warning.*gap of 2\d\d m at 47.2/,
    ],
    ['a long loss of signal', [timed(fixes).toSpliced(300, 300)], /^Error.*gap of 7\d\d m/],
    ['a jump', [timed(fixes.toSpliced(300, 300))], /^Error.*gap of 7\d\d m/],
    ['a hole where there are no times', [fixes.toSpliced(300, 300)], /^Warning.*gap of 7\d\d m/],
    ['a watch left paused', [fixes.slice(0, 300), fixes.slice(330)], /^Warning.*gap of 9\d m/],
    ['a way down alone', [timed(fixes.toReversed())], /^Warning.*only on the way down/],
    [
      'the drive home',
      [timed(recorded([...TEST_ASCENT, ...OTHER_WAY_DOWN, [3000, 0, 1300]]))],
      /^Warning.*passes the parking and ends 3000 m away/,
    ],
    ['a second tour in the file', [TEST_ASCENT, TEST_ASCENT], /^Error.*gap of 3000 m/],
  ])('reports %s', async (_, segments, problem) => {
    expect((await readGpx(testGpx(...segments))).problems).toEqual(like(problem));
  });
});

describe('a bad track', () => {
  const gpx = testGpx(TEST_ASCENT);
  const entity = gpx.replace('<gpx', '<!DOCTYPE gpx [<!ENTITY here "47.2">]>$&');

  test.each([
    ['cut short', gpx.slice(0, 900), /damaged or incomplete/],
    ['with a lost closing tag', gpx.replace('</trkpt>', ''), /damaged or incomplete/],
    ['of waypoints only', '<gpx><wpt lat="47.2" lon="11.1"/></gpx>', /holds no line/],
    ['with swapped coordinates', gpx.replace(/lat(=".*?") lon/g, 'lon$1 lat'), /are swapped/],
    ['from another region', gpx.replaceAll('lat="47', 'lat="46'), /outside the region at 46.2/],
    ['whose entity would have to be expanded', entity.replace('47.2000000', '&here;'), /Point 1 /],
    ['that is really KML', '<kml><Placemark/></kml>', /Export the track as GPX/],
    [
      'beyond the limit',
      `<gpx>${'<trkpt />'.repeat(LIMITS.trackPoints + 1)}</gpx>`,
      /200000 points/,
    ],
  ])('%s is named with its cause', async (_, bad, cause) => {
    const { problems } = await readGpx(bad);
    expect(problems).toEqual(like(/^Error: tours.csv, row 2, column track: tracks\/nordkar.gpx: /));
    expect(problems[0]).toMatch(cause);
  });

  test.each(['fit', 'kml'])('in the format %s gets a request for GPX', async (format) => {
    const track = `watch.${format}`;
    const { problems } = await read({ tours: [{ track }], files: { [`tracks/${track}`]: '\x0e' } });
    expect(problems).toEqual(like(`a ${format.toUpperCase()} file. Export the track as GPX`));
  });

  test('with any piece of its markup lost is refused or still has all its points', async () => {
    const { ascentLine } = await readGpx(gpx);
    const pieces = fc.constantFrom(...gpx.matchAll(/[<>"/=]|<\/?\w+>?/g));
    const property = fc.asyncProperty(pieces, async ({ 0: piece, index }) => {
      const tour = await readGpx(gpx.slice(0, index) + gpx.slice(index + piece.length));
      if (tour.problems.length === 0) expect(tour.ascentLine).toEqual(ascentLine);
    });
    await fc.assert(property, { seed: 1, numRuns: 80 });
  });
});
