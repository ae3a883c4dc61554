import { DAY_MS } from '@core/time/calendar';
import { settableClock } from '@testing/phone/testDevice';
import { storeAnswering } from './storeAnswering';
import { storeMemory } from './storeMemory';
import { afterPayment, openStoreSwitches } from './storeSwitches';
import { verifyTestReceipt } from './testReceipts';

function open(overrides = {}, reachable = true) {
  const switches = openStoreSwitches(overrides);
  const clock = settableClock();
  return {
    switches,
    clock,
    store: storeAnswering({ switches, clock, reachable: async () => reachable }),
  };
}

afterEach(() => jest.useRealTimers());

test('sells two plans at the prices of the chosen country', async () => {
  expect(await open({ storefront: 'GB' }).store.getProducts()).toEqual([
    { id: 'pro.monthly', period: 'monthly', localisedPrice: '£4.49' },
    { id: 'pro.yearly', period: 'yearly', localisedPrice: '£21.99' },
  ]);
});

test('a purchase gives a receipt that verifies, and lapses with its period', async () => {
  const { store, clock } = open();
  const { entitlement } = await store.purchase('pro.monthly');
  expect(entitlement).toMatchObject({ state: 'active', expiresAt: '2027-03-08T08:00:00.000Z' });
  expect(await verifyTestReceipt(entitlement.receipt)).toBe(true);
  expect(await verifyTestReceipt(entitlement.receipt.slice(0, -1))).toBe(false);

  clock.advance(30 * DAY_MS);
  expect(await store.getEntitlement()).toMatchObject({ state: 'expired', receipt: null });
});

test.each(['active', 'grace'])('can report %s with an expiry in the past', async (state) => {
  const subscription = { state, productId: 'pro.yearly', expiresAt: '2027-02-02T08:00:00Z' };
  const { store } = open({ subscription: { ...subscription, frozen: true } });
  expect(await store.getEntitlement()).toMatchObject(subscription);
});

test('a failed, unreachable or cancelled purchase buys nothing', async () => {
  const tries = [open({ answer: 'fail' }), open({}, false), open({ answer: 'cancel' })];
  const results = await Promise.allSettled(tries.map(({ store }) => store.purchase('pro.yearly')));
  expect(results.map(({ value }) => value?.status)).toEqual([undefined, undefined, 'cancelled']);
  expect(tries.map(({ switches }) => switches.getState().subscription)).toEqual([null, null, null]);
});

test('a pending purchase is reported once it is approved', async () => {
  const { store, switches, clock } = open({ answer: 'pending' });
  const heard = [];
  store.onChange(({ state }) => heard.push(state));
  expect(await store.purchase('pro.yearly')).toEqual({ status: 'pending' });
  expect(heard).toEqual([]);
  switches.setState(afterPayment(switches.getState().pendingProductId, clock.now()));
  expect(heard).toEqual(['active']);
});

test('a slow store answers after 20 seconds and a hanging one never does', async () => {
  jest.useFakeTimers();
  const answered = [];
  for (const answer of ['slow', 'hang']) {
    open({ answer })
      .store.getEntitlement()
      .then(() => answered.push(answer));
  }
  await jest.advanceTimersByTimeAsync(19_999);
  expect(answered).toEqual([]);
  await jest.advanceTimersByTimeAsync(DAY_MS);
  expect(answered).toEqual(['slow']);
});

test('a reinstall needs a restore, while a first install and a restart do not', async () => {
  let items = new Map();
  const memory = storeMemory({
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, text) => items.set(key, text),
  });
  const awaitsRestore = async () => JSON.parse(await memory.getItem('store')).state.awaitsRestore;
  expect([await awaitsRestore(), await awaitsRestore()]).toEqual([undefined, undefined]);

  items = new Map([['store', items.get('store')]]);
  expect([await awaitsRestore(), await awaitsRestore()]).toEqual([true, true]);
});

test('a request that hangs is dropped once the store answers again', async () => {
  const switches = openStoreSwitches({ answer: 'hang' });
  const restoring = storeAnswering({ switches, clock: { now: () => 0 } }).restore();
  switches.setState({ answer: 'succeed' });
  await expect(restoring).rejects.toThrow('dropped');
});
