import { ANY_ASCENT, ascentScale, endsOn, withEndAt } from './ascentRange';

const scale = ascentScale([640, 690, 810, 1000]);

test('the scale encloses every tour and counts them step by step', () => {
  expect(scale).toEqual({ fromM: 600, toM: 1100, counts: [2, 0, 1, 0, 1] });
  expect(endsOn(scale, ANY_ASCENT)).toEqual({ fromM: 600, toM: 1100 });
});

test('an end snaps to a step, and opens at the edge of the scale', () => {
  const range = withEndAt(scale, ANY_ASCENT, 'toM', 870);
  expect(range).toEqual({ fromM: null, toM: 900 });
  expect(withEndAt(scale, range, 'toM', 5000)).toEqual(ANY_ASCENT);
  expect(withEndAt(scale, { fromM: 700, toM: null }, 'fromM', -50)).toEqual(ANY_ASCENT);
});

test('the ends never meet or cross', () => {
  const range = { fromM: 700, toM: 900 };
  expect(withEndAt(scale, range, 'fromM', 1100).fromM).toBe(800);
  expect(withEndAt(scale, range, 'toM', 600).toM).toBe(800);
});
