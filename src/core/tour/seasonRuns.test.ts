import { seasonRuns } from './seasonRuns';

test('a season runs across New Year, and a gap parts it', () => {
  expect(seasonRuns([11, 12, 1, 2])).toEqual([{ first: 11, last: 2 }]);
  expect(seasonRuns([12, 3, 4])).toEqual([
    { first: 12, last: 12 },
    { first: 3, last: 4 },
  ]);
  expect(seasonRuns([])).toEqual([]);
});
