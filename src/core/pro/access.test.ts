import { settableClock } from '@testing/phone/testDevice';
import { DAY_MS, HOUR_MS } from '../time/calendar';
import { decideAccess } from './access';
import { afterStoreAnswer, NO_ENTITLEMENT } from './entitlement';
import { trustedClock } from './trustedTime';

// Summer time begins within the three days after it.
const expiresAt = '2027-03-26T12:00:00.000Z';
const expiry = Date.parse(expiresAt);
const known = (state, more = {}) => ({ ...NO_ENTITLEMENT, state, expiresAt, ...more });

test.each`
  state        | sinceExpiryMs       | storeInReach | refused  | outcome
  ${'none'}    | ${-DAY_MS}          | ${true}      | ${false} | ${'unsubscribed'}
  ${'active'}  | ${-DAY_MS}          | ${true}      | ${false} | ${'pro'}
  ${'active'}  | ${-DAY_MS}          | ${false}     | ${false} | ${'pro'}
  ${'active'}  | ${72 * HOUR_MS}     | ${false}     | ${false} | ${'pro'}
  ${'active'}  | ${72 * HOUR_MS + 1} | ${false}     | ${false} | ${'unconfirmed'}
  ${'active'}  | ${4 * DAY_MS}       | ${false}     | ${false} | ${'unconfirmed'}
  ${'active'}  | ${900 * DAY_MS}     | ${true}      | ${false} | ${'pro'}
  ${'grace'}   | ${-DAY_MS}          | ${true}      | ${false} | ${'pro'}
  ${'grace'}   | ${72 * HOUR_MS}     | ${false}     | ${false} | ${'pro'}
  ${'grace'}   | ${72 * HOUR_MS + 1} | ${false}     | ${false} | ${'unconfirmed'}
  ${'expired'} | ${1}                | ${false}     | ${false} | ${'expired'}
  ${'expired'} | ${-DAY_MS}          | ${true}      | ${false} | ${'expired'}
  ${'expired'} | ${DAY_MS}           | ${true}      | ${true}  | ${'expired'}
  ${'active'}  | ${-DAY_MS}          | ${true}      | ${true}  | ${'refused'}
  ${'grace'}   | ${-DAY_MS}          | ${false}     | ${true}  | ${'refused'}
`(
  '$state, $sinceExpiryMs ms after expiry, store in reach: $storeInReach, refused: $refused → $outcome',
  ({ state, sinceExpiryMs, storeInReach, refused, outcome }) => {
    const now = expiry + sinceExpiryMs;
    expect(decideAccess(known(state, { refused }), { now, storeInReach })).toEqual(
      outcome === 'pro'
        ? { isPro: true, holdsUntil: expiry + 72 * HOUR_MS }
        : { isPro: false, why: outcome },
    );
  },
);

test('a subscription with no stated expiry holds offline for three days after its last check', () => {
  const undated = known('active', { expiresAt: null, lastCheckedAt: expiresAt });
  const isProAfter = (days) =>
    decideAccess(undated, { now: expiry + days * DAY_MS, storeInReach: false }).isPro;
  expect([isProAfter(3), isProAfter(4)]).toEqual([true, false]);
});

test.each`
  before       | answer       | sinceExpiryMs | after
  ${'none'}    | ${'active'}  | ${-1}         | ${'active'}
  ${'none'}    | ${'none'}    | ${1}          | ${'none'}
  ${'active'}  | ${'grace'}   | ${1}          | ${'grace'}
  ${'grace'}   | ${'active'}  | ${-1}         | ${'active'}
  ${'active'}  | ${'expired'} | ${1}          | ${'expired'}
  ${'grace'}   | ${'expired'} | ${1}          | ${'expired'}
  ${'active'}  | ${'none'}    | ${-1}         | ${'active'}
  ${'active'}  | ${'none'}    | ${1}          | ${'expired'}
  ${'expired'} | ${'none'}    | ${1}          | ${'expired'}
  ${'expired'} | ${'active'}  | ${-1}         | ${'active'}
`(
  '$before becomes $after when the store says $answer, $sinceExpiryMs ms after expiry',
  ({ before, answer, sinceExpiryMs, after }) => {
    expect(afterStoreAnswer(known(before), known(answer), expiry + sinceExpiryMs).state).toBe(
      after,
    );
  },
);

describe('the trusted clock', () => {
  function started() {
    const clock = settableClock();
    const time = trustedClock(clock);
    const start = clock.now();
    const daysGoneAt = (day) => {
      clock.set(start + day * DAY_MS);
      return (time.read().trustedAt - start) / DAY_MS;
    };
    return { clock, daysGoneAt };
  }

  test('follows the date forwards and never backwards', () => {
    expect([2, 5, 1].map(started().daysGoneAt)).toEqual([2, 5, 5]);
  });

  test('counts the days on a clock that was set back and left there', () => {
    expect([-365, -360, -350].map(started().daysGoneAt)).toEqual([0, 5, 15]);
  });

  test('counts running time while the date is held still', () => {
    const { clock, daysGoneAt } = started();
    clock.advance(DAY_MS);
    expect(daysGoneAt(0)).toBe(1);
  });

  test('loses no time when a cold battery resets the date and it is put right', () => {
    expect([-20_000, -1, 1].map(started().daysGoneAt)).toEqual([0, 0, 1]);
  });
});
