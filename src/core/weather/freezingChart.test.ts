import { layOutFreezingLevel } from './freezingChart';

const layOut = (freezingLevelsM, marksM = []) =>
  layOutFreezingLevel([{ freezingLevelsM }], marksM, { width: 100, height: 140 });

test('the scale holds the summit, the start and a level below the sea', () => {
  const { yOf, lowestM, highestM } = layOut([-200, 800], [2800, 1300]);
  expect([lowestM, highestM]).toEqual([-200, 800]);
  expect([2800, 1300, -200].map(yOf).map(Math.round)).toEqual([20, 70, 120]);
});

test('a missing hour is a gap, not a dip to zero', () => {
  const { line, frost } = layOut([1000, 2000, null, 2000, 1000]);
  expect(line).toBe('M0.0,120.0L25.0,20.0M75.0,20.0L100.0,120.0');
  expect(frost.match(/Z/g)).toHaveLength(2);
});

test('a level that never moves is drawn, and one that is never known is not', () => {
  expect(layOut([1500, 1500], [1500]).line).toBe('M0.0,120.0L100.0,120.0');
  expect(layOut([null, null], [1500])).toBeNull();
});
