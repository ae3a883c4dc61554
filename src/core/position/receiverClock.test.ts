import { aFix } from '@testing/builders';
import { datingByPhone } from './receiverClock';

/** The age of each fix on arrival, from when it was taken and when it arrived. All in seconds. */
function agesOf(...deliveries) {
  const dated = datingByPhone();
  return deliveries.map(
    ([taken, arrived]) =>
      arrived - dated(aFix({ takenAt: taken * 1000 }), arrived * 1000).takenAt / 1000,
  );
}

test.each([300, -300])('live fixes count as new on a phone whose clock is %i s wrong', (wrong) => {
  const deliveries = [1000, 1002, 1004].map((taken) => [taken, taken + wrong]);
  expect(agesOf(...deliveries)).toEqual([wrong, 0, 0]);
});

test('a fix that is delivered late keeps its age, also on a wrong clock', () => {
  expect(agesOf([0, 300], [2, 302], [4, 364]).at(-1)).toBe(60);
});

test('cached fixes stay old, whether they come in a burst or are repeated', () => {
  expect(agesOf([0, 1200], [2, 1200], [2, 1202], [2, 1202])).toEqual([1200, 1198, 1200, 1200]);
});

test('on a right clock, and once a wrong one is put right, times are left as they are', () => {
  expect(agesOf([0, 1], [2, 3])).toEqual([1, 1]);
  expect(agesOf([0, 300], [2, 302], [4, 5], [6, 7]).at(-1)).toBe(1);
});
