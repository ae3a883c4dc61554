import { RECEIPT_HEADER } from '@core/content/archive';
import { DAY_MS } from '@core/time/calendar';
import { anEdition, aTour } from '@testing/builders';
import { openGuideHost } from '@testing/sync/guideHost';
import { appOn, launched, relaunchedOffline, syncEnded } from '@testing/phone/runningApp';
import { TEST_NOW } from '@testing/phone/testDevice';
import { testServices } from '@testing/phone/testServices';
import { wireFaults } from '@testing/sync/wire';
import { afterPayment } from '../../../dev/store/storeSwitches';
import { contentOf } from '../content/contentStore';
import { openApp } from '../openApp';
import { subscriptionOf } from './subscription';

const editionOf = (revision) =>
  anEdition({
    tours: ['free', 'p1', 'p2'].map((id) => aTour({ id, revision, isFree: id === 'free' })),
    map: true,
  });

let host, line, phone;
beforeAll(async () => {
  host = await openGuideHost([editionOf('old'), editionOf('new')]);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});
afterAll(() => host.close());
beforeEach(async () => {
  line = host.connect();
  phone = await launched(testServices({ fetch: line.fetch }));
});

const buy = () =>
  appOn(phone)
    .purchase('pro.monthly')
    .finally(() => syncEnded(phone));
const readable = (services = phone) =>
  appOn(services).listed.map(({ card, locked, downloaded }) =>
    locked ? 'locked' : downloaded && card.revision,
  );

const challengeForPro = (contentType) => ({
  fault: (request) =>
    request.url.includes('/pro/') ? wireFaults.page(403, contentType)(request) : undefined,
});

async function restartWatchingForLocks() {
  phone = phone.restart();
  await openApp(phone);
  const seen = readable();
  contentOf(phone).store.subscribe(() => seen.push(...readable()));
  return seen;
}

test('every Pro tour opens after buying, downloading and restarting offline', async () => {
  expect(await buy()).toBe('purchased');
  const withReceipt = phone.requests.filter(({ headers }) => RECEIPT_HEADER in headers);
  expect(withReceipt).toEqual(phone.requests.filter(({ url }) => url.includes('/pro/')));

  const app = appOn(await relaunchedOffline(phone));
  for (const id of ['p1', 'p2']) expect((await app.read(id)).tour.descentText.en).toContain(id);
});

test.each([
  ['cancel', 'cancelled'],
  ['pending', 'pending'],
  ['fail', 'failed'],
  ['hang', 'failed'],
])('a store set to %s ends a purchase as %s, and nothing unlocks', async (answer, outcome) => {
  phone.store.setState({ answer });
  const buying = buy();
  await jest.advanceTimersByTimeAsync(120_000);
  expect([await buying, ...readable()]).toEqual([outcome, 'old', 'locked', 'locked']);
});

test('a pending purchase unlocks and downloads when the store reports it paid', async () => {
  phone.store.setState(afterPayment('pro.yearly', TEST_NOW));
  await syncEnded(phone);
  expect(readable()).toEqual(['old', 'old', 'old']);
});

test('a double tap buys once', async () => {
  const purchase = jest.spyOn(phone.billing, 'purchase');
  expect(await Promise.all([buy(), buy()])).toEqual(['purchased', 'purchased']);
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('an answer that the store began before a purchase does not undo it', async () => {
  let answerLate;
  const getEntitlement = () => new Promise((resolve) => (answerLate = resolve));
  phone = await launched(phone.restart({ billing: { ...phone.billing, getEntitlement } }));
  await buy();

  answerLate({ state: 'expired', productId: null, expiresAt: null, receipt: null });
  await jest.advanceTimersByTimeAsync(0);
  expect(appOn(phone).access.isPro).toBe(true);
});

test('a restore finds the subscription of an earlier installation, or says there is none', async () => {
  expect(await appOn(phone).restore()).toBe('nothing');
  phone.store.setState({ ...afterPayment('pro.yearly', TEST_NOW), awaitsRestore: true });
  expect(appOn(phone).access.isPro).toBe(false);

  expect(await appOn(phone).restore()).toBe('restored');
  await syncEnded(phone);
  expect(readable()).toEqual(['old', 'old', 'old']);
});

test('a subscriber on an empty phone gets the list and the map although the Pro archive is down', async () => {
  phone = testServices({ fetch: line.fetch });
  phone.store.setState(afterPayment('pro.yearly', TEST_NOW));
  line.verifier = 'down';
  expect(readable(await launched(phone))).toEqual(['old', false, false]);
  expect(appOn(phone)).toMatchObject({ mapArchive: expect.anything(), failure: { status: 503 } });
});

describe('a subscriber', () => {
  beforeEach(buy);

  test.each(['fail', 'hang', 'slow'])(
    'sees no lock at any moment with a store set to %s',
    async (answer) => {
      phone.store.setState({ answer });
      const seen = await restartWatchingForLocks();
      await syncEnded(phone);
      await jest.advanceTimersByTimeAsync(30_000);
      expect(new Set(seen)).toEqual(new Set(['old']));
    },
  );

  test('who was renewed while the app was closed for weeks sees no lock', async () => {
    phone.power.kill();
    phone.clock.advance(45 * DAY_MS);
    phone.store.setState(afterPayment('pro.monthly', TEST_NOW + 30 * DAY_MS));
    const seen = await restartWatchingForLocks();
    await syncEnded(phone);
    expect(new Set(seen)).toEqual(new Set(['old']));
  });

  test('four days past the expiry is locked once the store has stayed silent', async () => {
    phone.store.setState({ answer: 'hang' });
    phone.clock.advance(34 * DAY_MS);
    subscriptionOf(phone).followClock();
    await jest.advanceTimersByTimeAsync(5000);
    expect(appOn(phone).access).toEqual({ isPro: false, why: 'unconfirmed' });
  });

  test('four days past the expiry is locked from the first screen, though the system is slow to report flight mode', async () => {
    phone.clock.advance(34 * DAY_MS);
    phone = phone.restart();
    let report;
    phone.online.known = new Promise((resolve) => (report = resolve));
    const firstScreen = openApp(phone).then(() => readable());
    await jest.advanceTimersByTimeAsync(100);
    phone.online.set(false);
    report();
    expect(await firstScreen).toEqual(['old', 'locked', 'locked']);
  });

  test('whose renewal the store cannot report is not locked for sending the old receipt', async () => {
    phone.store.setState({ answer: 'fail' });
    phone.clock.advance(31 * DAY_MS);
    Object.assign(line, { version: 2, verifier: 'refusing' });
    expect(readable(await launched(phone.restart()))).toEqual(['new', 'old', 'old']);
  });

  test('who deleted the offline data gets a free tour although the Pro archive is down', async () => {
    await appOn(phone).deleteOfflineData();
    line.verifier = 'down';
    await appOn(phone).downloadTour('free');
    expect(readable()).toEqual(['old', false, false]);
  });

  test('gains nothing by setting the clock back, and keeps the files for a renewal', async () => {
    phone.clock.advance(34 * DAY_MS);
    phone = await relaunchedOffline(phone);
    phone.clock.set(TEST_NOW);
    phone = await relaunchedOffline(phone);
    expect(appOn(phone).access).toEqual({ isPro: false, why: 'unconfirmed' });

    phone.store.setState(afterPayment('pro.yearly', TEST_NOW));
    expect(readable()).toEqual(['old', 'old', 'old']);
  });

  test('whose phone once had a date far ahead is Pro again after being online', async () => {
    phone.clock.set('2040-01-01');
    phone = await relaunchedOffline(phone);
    phone.clock.set(TEST_NOW);
    phone.online.set(true);
    await syncEnded(phone);
    expect(readable(await relaunchedOffline(phone))).toEqual(['old', 'old', 'old']);
  });

  test.each([
    ['a web page with a 403', challengeForPro('text/html'), { kind: 'portal' }],
    ['a mislabelled page with a 403', challengeForPro('text/plain'), { kind: 'portal' }],
    ['an outage of the receipt check', { verifier: 'down' }, { kind: 'server', status: 503 }],
  ])('stays unlocked through %s, and neither archive swaps alone', async (_, switches, failure) => {
    Object.assign(line, { version: 2, ...switches });
    await appOn(phone).retry();
    expect([appOn(phone).failure, ...readable()]).toEqual([failure, 'old', 'old', 'old']);
  });

  test('is locked by our 403 until a request is accepted, while free tours advance', async () => {
    const proFiles = () => [...phone.disk.files.keys()].filter((path) => path.includes('/pro/'));
    const before = proFiles();
    Object.assign(line, { version: 2, verifier: 'refusing' });
    await appOn(phone).retry();
    expect(appOn(phone)).toMatchObject({
      failure: { kind: 'refused' },
      access: { why: 'refused' },
    });
    phone = await relaunchedOffline(phone);
    expect([proFiles(), ...readable()]).toEqual([before, 'new', 'locked', 'locked']);

    line.verifier = 'honest';
    phone.online.set(true);
    await syncEnded(phone);
    expect(readable()).toEqual(['new', 'new', 'new']);
  });

  test('who lapsed and renews offline reads the cached tours, card and all, as they were', async () => {
    phone.clock.advance(31 * DAY_MS);
    line.version = 2;
    phone = await launched(phone.restart());
    expect([appOn(phone).access.why, ...readable()]).toEqual([
      'expired',
      'new',
      'locked',
      'locked',
    ]);

    phone.online.set(false);
    await buy();
    expect(readable()).toEqual(['new', 'old', 'old']);
  });
});
