import { sumOf } from '@core/numbers';
import { MINUTE_MS } from '@core/time/calendar';
import { anEdition, aNotice, aTour } from '@testing/builders';
import { openGuideHost } from '@testing/sync/guideHost';
import { appOn, launched, relaunchedOffline, syncEnded } from '@testing/phone/runningApp';
import { testServices } from '@testing/phone/testServices';
import { wireFaults } from '@testing/sync/wire';
import { openApp } from '../openApp';
import { syncControlOf } from './syncControl';
import { syncTriggersOf } from './syncTriggers';

const PHOTO_BYTES = 200_000;
const ids = ['a', 'b', 'c', 'd', 'e'];
const toursOf = (revision) =>
  ids.map((id) => aTour({ id, revision, photo: { ...aTour({ id }).photo, credit: revision } }));
const edition = (tours, notices = []) =>
  anEdition({ tours, notices, map: true, photoBytes: PHOTO_BYTES });
const oneTextFixed = toursOf('old').map((tour) =>
  tour.id === 'c' ? { ...tour, revision: 'fixed' } : tour,
);
const [NOTICE_ADDED, TEXT_FIXED, ALL_NEW, ALL_NEWER] = [2, 3, 4, 5];

let host, line, phone;
beforeAll(async () => {
  host = await openGuideHost([
    edition(toursOf('old')),
    edition(toursOf('old'), [aNotice()]),
    edition(oneTextFixed),
    edition(toursOf('new'), [aNotice()]),
    edition(toursOf('newer').slice(1)),
  ]);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});
afterAll(() => host.close());
beforeEach(() => {
  line = host.connect();
  phone = testServices({ fetch: line.fetch });
});

async function installedBefore(version) {
  await launched(phone);
  Object.assign(line, { version, sent: [] });
}

async function revisionsOn(services) {
  const { listed, read } = appOn(services);
  const tours = await Promise.all(listed.map(({ card }) => read(card.id)));
  return [...new Set(tours.map(({ tour }) => tour.revision))].join();
}

const on = (part, fault) => (request) => (request.url.includes(part) ? fault(request) : undefined);
const pastTheIndex = (fault) => (request) => (line.sent.length >= 2 ? fault(request) : undefined);
const flipInPhotos = async (request) => {
  const reply = await request.ask();
  return reply.body.length < PHOTO_BYTES ? reply : wireFaults.flipBit(0.3)(request);
};
const bytesSent = () => sumOf(line.sent.map(({ bytes }) => bytes));
const photosOnDisk = () => [...phone.disk.files.keys()].filter((path) => path.endsWith('.jpg'));
const moveDate = (ms) => phone.clock.set(phone.clock.now() + ms);
const nextTurn = () => new Promise(setImmediate);

describe('a first launch', () => {
  test('shows progress, and lists the tours before the map has arrived', async () => {
    const seen = [];
    syncControlOf(phone).store.subscribe(({ progress }) => {
      const { part, doneBytes, totalBytes } = progress ?? {};
      if (progress) seen.push([part, doneBytes / totalBytes, appOn(phone).listed.length]);
    });
    await launched(phone);

    expect(seen.filter(([, share]) => share % 1 === 0)).toEqual([
      ['tours', 0, 0],
      ['tours', 1, 0],
      ['map', 0, 5],
      ['map', 1, 5],
    ]);
    expect(Math.max(...line.sent.map(({ bytes }) => bytes))).toBeLessThanOrEqual(512 * 1024);
  });

  test('aborts no request that ends well, so that its connection can serve the next', async () => {
    const signals = [];
    line.fault = ({ signal }) => void signals.push(signal);
    await launched(phone);
    expect(new Set(signals.map(({ aborted }) => aborted))).toEqual(new Set([false]));
  });

  test('with no network says so, and starts by itself when the network comes', async () => {
    phone.online.set(false);
    expect(appOn(await launched(phone)).failure).toEqual({ kind: 'offline' });

    phone.online.set(true);
    await syncEnded(phone);
    expect(appOn(phone)).toMatchObject({ failure: null, downloaded: ids });
  });

  test('behind a Wi-Fi login is tried again after growing pauses', async () => {
    line.fault = wireFaults.page(200);
    await launched(phone);
    for (let seconds = 1; seconds <= 105; seconds++) {
      if (seconds === 60) line.fault = null;
      moveDate(1000);
      syncTriggersOf(phone).retryIfDue();
      await syncEnded(phone);
    }
    expect(line.sent.filter(({ url }) => url === '/manifest')).toHaveLength(4);
    expect(appOn(phone).downloaded).toEqual(ids);
  });
});

describe('an update', () => {
  test.each([1, NOTICE_ADDED])(
    'with the same archives costs one request and no file (%i)',
    async (version) => {
      await installedBefore(version);
      const write = jest.spyOn(phone.files, 'write');
      await appOn(phone).retry();

      expect([line.sent.length, write.mock.calls.length, appOn(phone).version]).toEqual([
        1,
        0,
        version,
      ]);
    },
  );

  test('of one text fetches that tour alone, and dates it alone', async () => {
    await installedBefore(TEXT_FIXED);
    await appOn(phone).retry();

    expect(bytesSent()).toBeLessThan(5000);
    expect(photosOnDisk()).toHaveLength(5);
    expect((await appOn(phone).read('b')).updatedAt).toBe(host.manifests[0].publishedAt);
    expect((await appOn(phone).read('c')).updatedAt).toBe(host.manifests[2].publishedAt);
  });

  test('is looked for on return to the foreground, at most every 15 minutes', async () => {
    await installedBefore(TEXT_FIXED);
    const versionAfter = async (minutes) => {
      phone.foreground.set(false);
      moveDate(minutes * MINUTE_MS);
      phone.foreground.set(true);
      await syncEnded(phone);
      return appOn(phone).version;
    };
    expect([await versionAfter(14), await versionAfter(1)]).toEqual([1, TEXT_FIXED]);
  });

  test.each([
    ['no bytes', wireFaults.cut(0), 'connection'],
    ['half of the bytes', wireFaults.cut(0.5), 'connection'],
    ['a flipped bit', wireFaults.flipBit(0.9), 'damaged'],
    ['a flipped bit in a photo, which only its hash shows', flipInPhotos, 'damaged'],
    ['a server error', wireFaults.status(500), 'server'],
  ])(
    'that arrives with %s is refused: the old version opens, with the new notice',
    async (_, fault, kind) => {
      await installedBefore(ALL_NEW);
      line.fault = pastTheIndex(fault);
      await appOn(phone).retry();

      expect(appOn(phone)).toMatchObject({ version: 1, failure: { kind } });
      const restarted = await relaunchedOffline(phone);
      expect(await revisionsOn(restarted)).toBe('old');
      expect(appOn(restarted).announced.notices).toEqual([aNotice()]);
    },
  );

  test.each([
    ['a login page', () => wireFaults.page(200), 'portal'],
    ['a page that claims to be JSON', () => wireFaults.page(200, 'application/json'), 'damaged'],
    ['half a manifest', () => wireFaults.cut(0.5), 'connection'],
    ['a manifest of no tours', (real) => wireFaults.json({ ...real, tourIds: [] }), 'damaged'],
    ['a newer format', (real) => wireFaults.json({ ...real, schema: 2 }), 'appTooOld'],
    ['a stale cache', () => on('manifest', wireFaults.json(host.manifests[0])), 'damaged'],
  ])('answered by %s replaces nothing, and does not count as a sync', async (_, faultFor, kind) => {
    line.version = NOTICE_ADDED;
    await installedBefore(ALL_NEW);
    await appOn(phone).toggle('a');
    const { version, lastSyncAt, announced, starred } = appOn(phone);
    line.fault = faultFor(host.manifests[ALL_NEW - 1]);
    moveDate(MINUTE_MS);

    const app = appOn(await launched(phone.restart()));
    expect(app).toMatchObject({ version, lastSyncAt, announced, starred, failure: { kind } });
  });

  test('that was pruned meanwhile gives way to the newest, which drops a removed favourite', async () => {
    await installedBefore(ALL_NEW);
    await Promise.all(['a', 'b'].map(appOn(phone).toggle));
    line.fault = pastTheIndex((request) => {
      Object.assign(line, { version: ALL_NEWER, fault: null });
      return wireFaults.status(404)(request);
    });
    await appOn(phone).retry();

    expect(appOn(phone)).toMatchObject({ version: ALL_NEWER, failure: null, starred: ['b'] });
  });
});

test.each([
  ['206', ALL_NEW, null, 'new', 3],
  ['200', ALL_NEW, wireFaults.ignoreRange(), 'new', 5],
  ['416', ALL_NEW, (request) => request.headers.range && wireFaults.status(416)(request), 'new', 5],
  ['a newer version', ALL_NEWER, null, 'newer', 4],
])(
  'a download killed at 40%% completes when its resume meets %s',
  async (_, version, fault, revision, photos) => {
    await installedBefore(ALL_NEW);
    syncControlOf(phone).store.subscribe(({ progress }) => {
      if (progress?.doneBytes >= 2 * PHOTO_BYTES) phone.power.kill();
    });
    await Promise.race([appOn(phone).retry(), phone.power.killed]);
    const between = await relaunchedOffline(phone);
    expect(await revisionsOn(between)).toBe('old');

    Object.assign(line, { version, fault, sent: [] });
    const resumed = await launched(phone.restart());

    expect(await revisionsOn(resumed)).toBe(revision);
    expect(Math.round(bytesSent() / PHOTO_BYTES)).toBe(photos);
    expect(photosOnDisk()).toHaveLength(appOn(resumed).listed.length);
  },
);

describe('on a weak signal', () => {
  test('the list and a saved tour open without waiting for a server that never answers', async () => {
    await installedBefore(ALL_NEW);
    line.fault = wireFaults.hang();
    phone = phone.restart();
    await openApp(phone);
    expect(appOn(phone).downloaded).toEqual(ids);
    expect(phone.requests).toEqual([]);

    await nextTurn();
    const { photoAddress } = await appOn(phone).read('a');
    expect(appOn(phone).fileAt(photoAddress)).toHaveLength(PHOTO_BYTES);
    expect(phone.requests.map(({ url }) => url)).toEqual(['https://guide.test/manifest']);

    await jest.advanceTimersByTimeAsync(10_000);
    expect(appOn(phone).failure).toEqual({ kind: 'connection' });
  });

  test.each([
    [19_000, null],
    [21_000, { kind: 'connection' }],
  ])(
    'a download with %i ms between its packets ends in the failure %j',
    async (pauseMs, failure) => {
      const slowly = async (url, init) => {
        const response = await line.fetch(url, init);
        const { read } = response.body.getReader();
        const readLate = () =>
          nextTurn()
            .then(() => jest.advanceTimersByTime(pauseMs))
            .then(read);
        return { ...response, body: { getReader: () => ({ read: readLate }) } };
      };
      expect(appOn(await launched(testServices({ fetch: slowly }))).failure).toEqual(failure);
    },
  );

  test('a download that is cut again and again goes on for as long as it gets further', async () => {
    line.fault = ({ ask }) =>
      ask().then((reply) => ({ ...reply, body: reply.body.subarray(0, 1.1 * PHOTO_BYTES) }));

    expect(appOn(await launched(phone))).toMatchObject({ failure: null, downloaded: ids });
    expect(bytesSent()).toBeLessThan(5.6 * PHOTO_BYTES);
  });
});
