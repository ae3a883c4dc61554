import { summaryOf } from '@core/content/listedTour';
import { tourSchema } from '@core/content/tour';
import { folderInUse } from '@core/sync/installedEdition';
import { DAY_MS } from '@core/time/calendar';
import { readFavourites } from '@data/favourites';
import { openGuideHost } from '@testing/sync/guideHost';
import { appOn, launched, relaunchedOffline, syncEnded } from '@testing/phone/runningApp';
import { HISTORY_EDITIONS, syncHistories } from '@testing/sync/syncHistories';
import { testServices } from '@testing/phone/testServices';
import { wireFaults } from '@testing/sync/wire';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { archiveFiles } from '../../../publisher/release/archiveFiles';
import { databaseOf } from '../database';
import { subscriptionOf } from '../pro/subscription';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 1);

let host;
beforeAll(async () => {
  host = await openGuideHost(HISTORY_EDITIONS);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});
afterAll(() => host.close());

const idsIn = (edition) => edition.tours.map(({ tour }) => tour.id);
const sameBytes = (held, published) => held !== undefined && Buffer.compare(held, published) === 0;

/** The edition that the phone's copy of an archive comes from. */
function editionHeld({ edition }, kind) {
  const held = edition?.pointers[kind]?.seal.index.sha256;
  const at = host.manifests.findIndex(({ archives }) => archives[kind]?.index.sha256 === held);
  return held ? HISTORY_EDITIONS[at] : null;
}

/** The real app and server, beside what a user may expect of them. `pro` is null if either is right. */
function newWorld() {
  const line = host.connect();
  const phone = testServices({ fetch: line.fetch });
  return { line, phone, version: 0, stars: new Map(), pro: false, everPaid: false, pending: [] };
}

const actions = {
  restart: () => {},
  publish({ line, phone }) {
    line.version = Math.min(line.version + 1, HISTORY_EDITIONS.length);
    return appOn(phone).retry();
  },
  buy(world) {
    Object.assign(world, { pro: true, everPaid: true });
    return appOn(world.phone).purchase('pro.monthly');
  },
  lapse(world) {
    const { subscription } = world.phone.store.getState();
    if (!subscription) return;
    world.phone.store.setState({ subscription: { ...subscription, state: 'expired' } });
    world.pro = false;
  },
  async star({ phone, stars }, tourId) {
    const { listedById, starred, toggle } = appOn(phone);
    if (!listedById.has(tourId)) return;
    // Until the app has answered, either outcome is right.
    stars.delete(tourId);
    await toggle(tourId).then(
      () => stars.set(tourId, !starred.includes(tourId)),
      () => {},
    );
  },
  jumpClock(world, days) {
    const { clock, store, online } = world.phone;
    const { subscription } = store.getState();
    clock.set(clock.now() + days * DAY_MS);
    subscriptionOf(world.phone).followClock();
    const isLongOverdue = clock.now() > Date.parse(subscription?.expiresAt) + 3 * DAY_MS;
    const staysLocked = world.pro === false && !online.current();
    world.pro = subscription?.state !== 'active' || isLongOverdue || staysLocked ? false : null;
  },
  openTour: ({ phone }, tourId) => appOn(phone).downloadTour(tourId),
  deleteData: ({ phone }) =>
    appOn(phone)
      .deleteOfflineData()
      .catch(() => {}),
  downloadAll: ({ phone }) => appOn(phone).downloadAll(),
  cancel: ({ phone }) => appOn(phone).cancel(),
  loseSignal: ({ phone }) => phone.online.set(false),
};

function armNetwork(world, { atRequest, fault: [name, ...values] }) {
  let requests = 0;
  world.line.fault = (request) => {
    if (requests++ !== atRequest) return;
    if (name === 'verifier') world.line.verifier = values[0];
    if (name === 'meanwhile') world.pending.push(actions[values[0]](world));
    const reply = wireFaults[name]?.(...values)(request);
    const letDeadlinesPass = () => setImmediate(() => jest.advanceTimersByTime(20_000));
    if (name === 'hang') letDeadlinesPass();
    if (values[1] === 'silence') reply.then(letDeadlinesPass);
    return reply;
  };
}

function armStorage(world, { atWrite, fault, star }) {
  const { power } = world.phone;
  power.failAfterWrites(atWrite, fault);
  if (star) power.afterWrites(atWrite - 3, () => world.pending.push(actions.star(world, star)));
}

async function comeToRest({ phone, pending }) {
  const unlessKilled = (work) => Promise.race([work, phone.power.killed]);
  do {
    await unlessKilled(Promise.all(pending.splice(0)));
    await syncEnded(phone);
    await new Promise(setImmediate);
  } while (
    !phone.power.isOff() &&
    (pending.length > 0 || !/idle|cancelled/.test(appOn(phone).phase))
  );
}

async function takeStep(world, { action: [name, value], online, network, storage }) {
  if (name === 'restart') world.phone = world.phone.restart();
  const { phone, line } = world;
  if (network) armNetwork(world, network);
  if (storage) armStorage(world, storage);
  // A subscription that the clock had ended is the store's to judge again.
  const isPaying = phone.store.getState().subscription?.state === 'active';
  if (online && isPaying && world.pro === false) world.pro = null;

  phone.online.set(online);
  world.pending.push(launched(phone), actions[name](world, value));
  await comeToRest(world);

  if (world.everPaid && (storage || line.verifier === 'refusing')) world.pro = null;
  Object.assign(line, { fault: null, verifier: 'honest' });
  world.pending.length = 0;
  phone.power.mend();
  if (phone.power.isOff()) world.phone = await relaunchedOffline(phone);
}

async function checkTour(app, listed, published) {
  const read = await app.read(listed.card.id);
  assert.equal(listed.locked, !published.tour.isFree && !app.access.isPro);
  assert.equal(read.status, listed.downloaded && !listed.locked ? 'open' : 'absent');

  const isCachedPro = read.status === 'open' && !published.tour.isFree;
  const { tour, photo } = isCachedPro
    ? editionHeld(app, 'pro').tours.find((each) => each.tour.id === listed.card.id)
    : published;
  assert.equal(JSON.stringify(listed.card), JSON.stringify(summaryOf(tour)));
  if (listed.locked) assert.doesNotMatch(JSON.stringify(read), /Ascent of|Line|"route":"|jpg/);
  if (read.status !== 'open') return;
  assert.equal(JSON.stringify(read.tour), JSON.stringify(tourSchema.parse(tour)));
  assert.ok(sameBytes(app.fileAt(read.photoAddress), photo), 'The photo is not the published one.');
}

async function checkContent(app) {
  const edition = HISTORY_EDITIONS[app.version - 1] ?? { tours: [] };
  assert.equal(app.listed.map(({ card }) => card.id).join(), idsIn(edition).join());
  for (const [at, listed] of app.listed.entries()) await checkTour(app, listed, edition.tours[at]);
  for (const { name, bytes } of editionHeld(app, 'map')?.map ?? []) {
    assert.ok(
      sameBytes(app.fileAt(`${app.mapArchive.address}/${name}`), bytes),
      `${name} differs.`,
    );
  }
}

async function checkFavourites({ phone, stars, version }, app) {
  const saved = (await readFavourites(databaseOf(phone))).map(({ tourId }) => tourId);
  const installedSince = HISTORY_EDITIONS.slice(version, app.version);
  for (const [tourId, isStarred] of stars) {
    if (installedSince.some((edition) => !idsIn(edition).includes(tourId))) stars.delete(tourId);
    if (!stars.has(tourId)) continue;
    assert.equal(saved.includes(tourId), isStarred, `The star of ${tourId} was not kept.`);
    assert.equal(app.starred.includes(tourId), isStarred, `The star of ${tourId} is not shown.`);
  }
}

async function checkWorld(world) {
  const app = appOn(world.phone);
  await checkContent(app);
  await checkFavourites(world, app);
  assert.ok(app.version >= world.version, 'The phone went back a version.');
  assert.equal(app.access.isPro, world.pro ?? app.access.isPro, 'Access is wrong.');
  assert.ok(world.everPaid || !world.line.sent.some(({ url }) => url.startsWith('/pro/')));
  world.version = app.version;
}

async function checkConvergence(world) {
  await takeStep(world, { action: ['downloadAll'], online: true });
  await checkWorld(world);
  const app = appOn(world.phone);
  assert.equal(app.failure, null);
  assert.equal(app.version, world.line.version);
  assert.ok(app.listed.every(({ locked, downloaded }) => locked || downloaded));

  const { archives } = host.manifests[app.version - 1];
  const expected = ['free', 'pro', 'map'].flatMap((kind) => {
    const held = app.edition.pointers[kind]?.seal.index.sha256;
    if (kind !== 'pro' || app.access.isPro) assert.equal(held, archives[kind]?.index.sha256);
    if (!held) return [];
    const names = archiveFiles(editionHeld(app, kind))[kind].map(({ name }) => name);
    const folder = folderInUse(app.edition, kind);
    return [...names, 'index.json', '.manifest.json'].map((name) => `${folder}/${name}`);
  });
  const leftovers = [...world.phone.disk.files.keys()].filter((path) => !expected.includes(path));
  assert.equal(leftovers.join(), '');
}

test(
  'through any history the content is one version, stars and locks hold, and sync converges',
  async () => {
    const holdsThroughout = fc.asyncProperty(syncHistories, async (steps) => {
      const world = newWorld();
      world.phone.online.set(false);
      await launched(world.phone);
      for (const step of steps) {
        await takeStep(world, step);
        await checkWorld(world);
      }
      await checkConvergence(world);
      world.phone.power.kill();
      world.phone.disk.databases.forEach((database) => database.close());
      jest.clearAllTimers();
    });
    await fc.assert(holdsThroughout, {
      numRuns: HISTORIES,
      seed: SEED,
      includeErrorInReport: true,
    });
  },
  HISTORIES * 1000,
);
