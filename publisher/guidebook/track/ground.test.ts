import { METRES_PER_LATITUDE, movedBy } from '@core/geo/sphere';
import { TEST_PARKING } from '@testing/publisher/guidebookFolder';
import { Reporter } from '../reporter';
import { onGround } from './heights';
import { legsOfTrack } from './legs';

const northOf = ({ lat }) => Math.round((lat - TEST_PARKING.lat) * METRES_PER_LATITUDE);

/** The summit is 3000 m to the north, but this model peaks 120 m before it, and ends beyond it. */
const coarseGround = {
  altitudeM(lat) {
    const northM = northOf({ lat });
    return northM > 3500 ? null : 2460 - Math.abs(northM - 2880) / 3;
  },
};

const lineTo = (northM) =>
  Array.from({ length: northM / 20 + 1 }, (_, step) => ({
    ...movedBy(TEST_PARKING, 0, step * 20),
    altitudeM: 4000 - step,
    timeMs: null,
  }));

const up = lineTo(3000);

test.each([
  ['an ascent', up],
  ['a line drawn from the top', up.toReversed()],
  ['a way up and back', [...up, ...up.toReversed()]],
])('%s reaches the real summit although the model peaks before it', (_, points) => {
  const problems = [];
  const clues = { parking: undefined, statedAscentM: null };
  const legs = legsOfTrack(onGround(points, coarseGround), clues, new Reporter(problems, {}));
  const ends = (leg) => [leg[0], leg.at(-1)].map(northOf);
  expect([...ends(legs.ascent), ...ends(legs.descent)]).toEqual([0, 3000, 3000, 0]);
  expect(problems).toEqual([]);
});

test('a line that leaves every model is refused with the place where it does', () => {
  expect(() => onGround(lineTo(4000), coarseGround)).toThrow(/every elevation model at 47.2316/);
});
