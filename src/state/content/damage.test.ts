import { DATABASE_NAME } from '@data/database/database';
import { aNotice, aTour } from '@testing/builders';
import { appOn, launched, relaunchedOffline, syncEnded } from '@testing/phone/runningApp';
import { servicesWithContent } from '@testing/phone/servicesWithContent';
import { testServices } from '@testing/phone/testServices';
import { databaseOf } from '../database';
import { openApp } from '../openApp';
import { checkMapFiles, checkTourFiles } from './fileChecks';

const ids = ['a', 'b', 'p'];
const toursOf = (revision) => ids.map((id) => aTour({ id, revision, isFree: id !== 'p' }));

let phone, publish;
beforeEach(async () => {
  phone = await servicesWithContent({
    tours: toursOf('old'),
    notices: [aNotice()],
    map: true,
    pro: true,
  });
  publish = phone.publish;
  await appOn(phone).toggle('a');
});

const revisions = async () =>
  (await Promise.all(ids.map(appOn(phone).read))).map(({ tour }) => tour?.revision).join();
const findings = async () => [
  ...(await Promise.all(appOn(phone).listed.map((tour) => checkTourFiles(phone, tour)))),
  await checkMapFiles(phone),
];
const SOUND = [[], [], [], 'verified'];

function closedDatabaseFile() {
  phone.power.kill();
  const bytes = phone.disk.databases.get(DATABASE_NAME).export();
  phone.disk.databases.set(DATABASE_NAME, bytes);
  return bytes;
}

describe('files', () => {
  test('that vanished or shrank leave the text open, are named, and are repaired online', async () => {
    const [a, b] = [...phone.disk.files.keys()].filter((path) => path.endsWith('.jpg'));
    phone.disk.files.delete(a);
    phone.disk.files.set(b, phone.disk.files.get(b).subarray(0, 10));
    phone = await relaunchedOffline(phone);
    expect(await revisions()).toBe('old,old,old');
    expect(await findings()).toEqual([['photo'], ['photo'], [], 'verified']);

    phone.online.set(true);
    await syncEnded(phone);
    expect(await findings()).toEqual(SOUND);
  });

  test('open after the system has moved the documents folder', async () => {
    phone.disk.root = 'file:///moved';
    phone = await relaunchedOffline(phone);
    const { read, fileAt, mapArchive } = appOn(phone);
    expect(fileAt((await read('p')).photoAddress)).toHaveLength(1000);
    expect(fileAt(`${mapArchive.address}/map.json`)).toBeDefined();
  });

  test('come back unasked on a phone restored from a backup, which has only the database', async () => {
    phone.disk.files.clear();
    phone = await relaunchedOffline(phone);
    expect([await revisions(), appOn(phone).mapArchive]).toEqual(['old,old,old', null]);

    phone.online.set(true);
    await syncEnded(phone);
    expect(appOn(phone).mapArchive).not.toBeNull();
    expect(await findings()).toEqual(SOUND);
  });
});

describe('an update', () => {
  beforeEach(() => publish({ tours: toursOf('new') }));

  test.each(['kill', 'diskFull'])(
    'is wholly old or wholly new after a %s at each of its writes',
    async (fault) => {
      const [database, files] = [closedDatabaseFile(), new Map(phone.disk.files)];
      const outcomes = new Set();
      for (let writes = 0, isComplete = false; !isComplete; writes++) {
        Object.assign(phone.disk, {
          files: new Map(files),
          databases: new Map([[DATABASE_NAME, database.slice()]]),
        });
        phone = phone.restart();
        phone.online.set(true);
        phone.power.failAfterWrites(writes, fault);
        const { phase, failure } = appOn(await launched(phone));
        isComplete = phase === 'idle' && !failure && !phone.power.isOff();

        phone = await relaunchedOffline(phone);
        const { version, listed } = appOn(phone);
        outcomes.add(`${version}: ${listed[0].card.revision}, ${await revisions()}`);
        expect([appOn(phone).starred, await findings()]).toEqual([['a'], SOUND]);
      }
      expect([...outcomes]).toEqual(['1: old, old,old,old', '2: new, new,new,new']);
    },
  );

  test('that is rolled back keeps a star tapped during its import', async () => {
    let starring;
    const { readText } = phone.files;
    phone.files.readText = (path) => {
      if (!path.includes('/tours/')) return readText(path);
      starring = appOn(phone).toggle('b');
      return Promise.reject(new Error('I/O error'));
    };
    await appOn(phone).retry();
    await starring;

    expect(appOn(await relaunchedOffline(phone))).toMatchObject({
      version: 1,
      starred: ['a', 'b'],
    });
  });
});

describe('a star', () => {
  test('that cannot be saved is taken back, and the caller is told', async () => {
    phone.power.failAfterWrites(0, 'diskFull');
    const starring = appOn(phone).toggle('b');
    expect(appOn(phone).starred).toEqual(['a', 'b']);
    await expect(starring).rejects.toThrow('full');
    expect(appOn(phone).starred).toEqual(['a']);
  });

  test('ends as the last of many quick taps left it', async () => {
    await Promise.all(['a', 'b', 'b', 'b'].map(appOn(phone).toggle));
    expect(appOn(await relaunchedOffline(phone)).starred).toEqual(['b']);
  });
});

describe('the database', () => {
  test('lists the other tours past a damaged row, and gets that one back with no network', async () => {
    await databaseOf(phone).run(`UPDATE listings SET summary = '{"id":"a"}' WHERE tour_id = 'a'`);
    phone.online.set(false);
    phone = phone.restart();
    await openApp(phone);
    expect(appOn(phone).downloaded).toEqual(['b', 'p']);

    await syncEnded(phone);
    expect(appOn(phone)).toMatchObject({ downloaded: ids, starred: ['a'] });
  });

  test('gets a damaged text back from its file when the tour is opened', async () => {
    await databaseOf(phone).run("UPDATE tours SET body = substr(body, 9) WHERE tour_id = 'b'");
    phone = await relaunchedOffline(phone);
    expect(await revisions()).toBe('old,,old');

    await syncEnded(phone);
    expect(await revisions()).toBe('old,old,old');
  });

  test('with any one page overwritten loses at most what that page held', async () => {
    const tables = await databaseOf(phone).all('SELECT name, rootpage FROM sqlite_master');
    const sound = closedDatabaseFile();
    for (const { name, rootpage } of tables) {
      phone.disk.databases.set(
        DATABASE_NAME,
        sound.slice().fill(0xa5, (rootpage - 1) * 4096, rootpage * 4096),
      );
      phone = await relaunchedOffline(phone);
      await revisions();
      await syncEnded(phone);

      expect([name, await revisions(), appOn(phone).starred]).toEqual([
        name,
        name === 'records' ? 'old,old,' : 'old,old,old',
        name === 'favourites' ? [] : ['a'],
      ]);
    }
  });

  test('is found to be damaged even where the driver hides what SQLite said', async () => {
    const [{ rootpage }] = await databaseOf(phone).all(
      "SELECT rootpage FROM sqlite_master WHERE name = 'listings'",
    );
    closedDatabaseFile().fill(0xa5, (rootpage - 1) * 4096, rootpage * 4096);
    phone.online.set(false);
    phone = phone.restart();
    const { open } = phone.databases;
    phone.databases.open = async (name) => {
      const connection = await open(name);
      const hide = () => Promise.reject(new Error('Error finalizing statement'));
      return { ...connection, all: (...query) => connection.all(...query).catch(hide) };
    };

    expect(appOn(await launched(phone))).toMatchObject({ downloaded: ids, starred: ['a'] });
  });

  test('that is wholly unreadable is rebuilt from the files, and Pro returns with the store', async () => {
    closedDatabaseFile().fill(7);
    phone = await relaunchedOffline(phone);
    expect([await revisions(), await checkMapFiles(phone)]).toEqual(['old,old,', 'verified']);
    expect(appOn(phone).announced).toMatchObject({ notices: [aNotice()], checkedAt: null });

    phone.online.set(true);
    await syncEnded(phone);
    expect(await revisions()).toBe('old,old,old');
    expect(phone.requests.filter(({ url }) => url.endsWith('.zip'))).toEqual([]);
  });

  test('keeps its favourites if the app is killed at any point of replacing it', async () => {
    await databaseOf(phone).run('DROP TABLE listings');
    const damaged = closedDatabaseFile();
    for (let writes = 0; writes < 16; writes++) {
      phone.disk.databases.set(DATABASE_NAME, damaged.slice());
      phone = phone.restart();
      phone.power.failAfterWrites(writes, 'kill');
      phone = await relaunchedOffline(await launched(phone));
      expect(appOn(phone)).toMatchObject({ starred: ['a'], downloaded: ids });
    }
  });

  test('that is merely locked stops no start, and is left as it is', async () => {
    const locked = testServices({
      databases: {
        ...phone.databases,
        open: () => Promise.reject(new Error('database is locked')),
      },
      files: phone.files,
      fetch: phone.fetch,
    });
    expect(appOn(await launched(locked))).toMatchObject({
      listed: [],
      failure: { kind: 'storage' },
    });

    phone = await relaunchedOffline(phone);
    expect([appOn(phone).starred, await findings()]).toEqual([['a'], SOUND]);
  });
});
