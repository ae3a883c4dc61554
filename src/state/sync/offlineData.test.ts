import { offlineStateOf } from '@core/sync/status';
import { anEdition, aNotice, aTour, noiseBytes } from '@testing/builders';
import { openGuideHost } from '@testing/sync/guideHost';
import { appOn, launched, syncEnded } from '@testing/phone/runningApp';
import { testServices } from '@testing/phone/testServices';
import { wireFaults } from '@testing/sync/wire';
import { databaseOf } from '../database';

const description = { de: Buffer.from(noiseBytes('long', 20_000)).toString('hex') };
const toursOf = (revision) =>
  ['a', 'b', 'p'].map((id) => aTour({ id, revision, description, isFree: id !== 'p' }));

let host, line, phone;
beforeAll(async () => {
  host = await openGuideHost([
    anEdition({ tours: toursOf('old'), map: true }),
    anEdition({ tours: toursOf('new'), map: true }),
    anEdition({ tours: toursOf('new'), map: true, notices: [aNotice()] }),
  ]);
});
afterAll(() => host.close());
beforeEach(async () => {
  line = host.connect();
  phone = await launched(testServices({ fetch: line.fetch }));
});

const offlineState = () =>
  offlineStateOf({ ...appOn(phone), mapOpens: appOn(phone).mapArchive !== null });
const heavyFiles = () =>
  [...phone.disk.files.keys()].filter((path) => /\/(tours|photos|map|pro)\//.test(path));
const countOf = async (select) => Object.values((await databaseOf(phone).all(select))[0])[0];

/** Starts an update and acts while its download hangs. */
async function duringDownload(act) {
  line.version = 2;
  await new Promise((resolve) => {
    line.fault = (request) => {
      if (!request.headers.range) return;
      line.fault = null;
      resolve();
      return wireFaults.hang()(request);
    };
    void appOn(phone).retry();
  });
  await act();
}

test('"Download all" gives a free user the free tours and the map', async () => {
  await appOn(phone).downloadAll();
  expect(offlineState()).toMatchObject({
    contentVersion: 1,
    downloadedTourIds: ['a', 'b'],
    tourCount: 3,
    map: 'installed',
    complete: true,
  });
});

test('deleting frees the space and keeps the list, the favourites and Pro', async () => {
  await appOn(phone).purchase('pro.yearly');
  await syncEnded(phone);
  await appOn(phone).toggle('p');
  await databaseOf(phone).run("INSERT INTO forecasts VALUES ('47,11', 2000, '', '')");
  const before = { ...offlineState(), pages: await countOf('PRAGMA page_count') };

  await appOn(phone).deleteOfflineData();

  expect(appOn(phone)).toMatchObject({ starred: ['p'], access: { isPro: true }, phase: 'idle' });
  expect(offlineState()).toMatchObject({ tourCount: 3, downloadedTourIds: [], map: 'absent' });
  expect([heavyFiles(), await countOf('SELECT count(*) FROM forecasts')]).toEqual([[], 0]);
  expect(offlineState().bytesUsed).toBeLessThan(before.bytesUsed / 20);
  expect(await countOf('PRAGMA page_count')).toBeLessThan(before.pages / 2);
});

test('deleting ends a download that is under way', async () => {
  await duringDownload(appOn(phone).deleteOfflineData);
  expect([heavyFiles(), appOn(phone).failure]).toEqual([[], null]);
});

test('a cancelled download waits for the user, while notices still arrive', async () => {
  await duringDownload(appOn(phone).cancel);
  line.version = 3;
  phone.online.set(false);
  phone.online.set(true);
  while (appOn(phone).announced.notices.length === 0) await new Promise(setImmediate);
  expect(appOn(phone)).toMatchObject({ phase: 'cancelled', failure: null, version: 1 });

  await appOn(phone).downloadAll();
  expect(appOn(phone)).toMatchObject({ phase: 'idle', failure: null, version: 3 });
});

test('a download that loses the network says so at once, and resumes with it', async () => {
  await duringDownload(() => phone.online.set(false));
  await syncEnded(phone);
  expect(appOn(phone).failure).toEqual({ kind: 'offline' });

  phone.online.set(true);
  await syncEnded(phone);
  expect(appOn(phone).version).toBe(2);
});

test('an update that does not fit is not begun', async () => {
  line.version = 2;
  phone.files.setFreeBytes(100_000);
  const before = heavyFiles();
  await appOn(phone).retry();
  expect([appOn(phone).failure.kind, heavyFiles()]).toEqual(['noSpace', before]);
});

describe('after deleting', () => {
  beforeEach(() => appOn(phone).deleteOfflineData());

  test('only the list follows a new version', async () => {
    line.version = 2;
    phone = await launched(phone.restart());
    expect(await appOn(phone).read('a')).toMatchObject({
      status: 'absent',
      card: { revision: 'new' },
    });
    expect(heavyFiles()).toEqual([]);
  });

  test('opening a tour fetches that tour alone, and it is kept up to date', async () => {
    await appOn(phone).downloadTour('b');
    line.version = 2;
    phone = await launched(phone.restart());
    expect((await appOn(phone).read('b')).tour.revision).toBe('new');
    expect(heavyFiles().map((path) => path.split('/').at(-1))).toEqual(['b.jpg', 'b.json']);
  });

  test.each([50e6, null])(
    '"Download all" brings everything back with %j bytes free',
    async (bytes) => {
      phone.files.setFreeBytes(bytes);
      await appOn(phone).downloadAll();
      expect(offlineState().complete).toBe(true);
    },
  );

  test.each([
    ['under 50 MB', 50e6 - 1, 1000],
    ['less than a large map needs', 60e6, 90e6],
  ])(
    '"Download all" with %s free says so and changes nothing',
    async (_, freeBytes, unpackedBytes) => {
      const [real] = host.manifests;
      const archives = { ...real.archives, map: { ...real.archives.map, unpackedBytes } };
      line.fault = wireFaults.json({ ...real, archives });
      phone.files.setFreeBytes(freeBytes);
      await appOn(phone).downloadAll();
      expect(appOn(phone).failure).toMatchObject({ kind: 'noSpace', freeBytes });

      line.fault = null;
      await launched(phone.restart());
      expect(heavyFiles()).toEqual([]);
    },
  );
});
