import { altitudeAtShare, groundStretches } from './legProfile';
import { profilePlot } from './profilePlot';
import { rosePlot } from './rosePlot';

const kindOf = ({ ground }) => ground.fromDeg ?? ground;

describe('a profile', () => {
  const profile = { altitudesM: [1450, 1600, 1800, 2000, 2210], slopesDeg: [29, 30, 34, null, 45] };

  test('gives the altitude between its samples, and none beyond its ends', () => {
    expect([-1, 0.375, 1, 2].map((share) => altitudeAtShare(profile, share))).toEqual([
      1450, 1700, 2210, 2210,
    ]);
  });

  test('never counts unknown ground as gentle', () => {
    expect(groundStretches(profile).map(kindOf)).toEqual(['belowSteep', 30, 'unknown', 45]);
    expect(groundStretches({ ...profile, slopesDeg: [] }).map(kindOf)).toEqual(['unknown']);
  });

  test('is filled from edge to edge, and a single steep sample has a width', () => {
    const spans = profilePlot(profile, 400, 100).areas.map(({ path }) => {
      const xs = [...path.matchAll(/[ML]([\d.]+)/g)].map(([, x]) => Number(x));
      return [xs[0], xs.at(-1)];
    });
    expect(spans).toEqual([
      [0, 50],
      [50, 250],
      [250, 350],
      [350, 400],
    ]);
  });

  test('fits its box, with round levels', () => {
    const { levelsM, yOf } = profilePlot(profile, 400, 100);
    expect(levelsM).toEqual([1600, 1800, 2000, 2200]);
    expect(yOf(2210)).toBeGreaterThan(0);
    expect(yOf(1450)).toBeLessThan(100);
  });

  test('may be flat', () => {
    const flat = { altitudesM: [900, 900], slopesDeg: [0, 0] };
    expect(profilePlot(flat, 400, 100).line).toBe('M0.0 86.0L400.0 86.0');
  });
});

describe('a rose', () => {
  const { cells, circles } = rosePlot(
    [
      { fromM: 1500, toM: 2000, steepestDeg: { E: 32 } },
      { fromM: 2000, toM: 2400, steepestDeg: { N: 41 } },
    ],
    100,
  );

  test('has north up, east to the right and the highest band inside', () => {
    const [east, north] = cells.filter(({ slopeDeg }) => slopeDeg);
    expect([east, north].map(kindOf)).toEqual([30, 40]);
    expect(east.middle).toEqual({ x: expect.closeTo(79.5), y: expect.closeTo(0) });
    expect(north.middle).toEqual({ x: expect.closeTo(0), y: expect.closeTo(-38.5) });
  });

  test('names the altitude of each circle, from the rim inwards', () => {
    expect(circles).toEqual([
      { altitudeM: 1500, reach: 100 },
      { altitudeM: 2000, reach: 59 },
      { altitudeM: 2400, reach: 18 },
    ]);
  });
});
