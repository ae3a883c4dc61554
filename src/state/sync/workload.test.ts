import { anEdition, aTour } from '@testing/builders';
import { memoryServer } from '@testing/sync/memoryServer';
import { appOn, launched } from '@testing/phone/runningApp';
import { testServices } from '@testing/phone/testServices';
import { databaseOf } from '../database';
import { openApp } from '../openApp';

const TOUR_COUNT = 80;
const editionOf = (revision) =>
  anEdition({
    tours: Array.from({ length: TOUR_COUNT }, (_, at) => aTour({ id: `t${at}`, revision })),
  });

let server, phone;
beforeEach(async () => {
  server = memoryServer();
  await server.publish(editionOf('old'));
  phone = testServices({ fetch: server.fetch });
});
afterEach(() => jest.restoreAllMocks());

test('a start reads no text, line or sketch, and makes no query for each tour', async () => {
  const next = (await launched(phone)).restart();
  const all = jest.spyOn(databaseOf(next), 'all');
  await openApp(next);
  const reads = all.mock.results.map(({ value }) => value);

  expect(appOn(next).listed).toHaveLength(TOUR_COUNT);
  expect(reads.length).toBeLessThan(10);
  expect(JSON.stringify(await Promise.all(reads))).not.toMatch(/Teaser of|ascentLine|contours/);
});

test('an install and an update give way within every 50 ms, were each file to cost one', async () => {
  for (const call of ['write', 'readBytes', 'readText', 'remove']) {
    const real = phone.files[call];
    phone.files[call] = (...values) => real(...values).finally(() => phone.clock.advance(1));
  }
  const turns = [0];
  const realTimeout = setTimeout;
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((run, delayMs) => {
    if (delayMs === 0) turns.push(phone.clock.ticks());
    return realTimeout(run, delayMs);
  });

  await launched(phone);
  await server.publish(editionOf('new'));
  await appOn(phone).retry();

  const blocks = [...turns.slice(1), phone.clock.ticks()].map((end, at) => end - turns[at]);
  expect(appOn(phone).version).toBe(2);
  expect(Math.max(...blocks)).toBeLessThanOrEqual(50);
});

test('a tour that is opened during an import waits for only a few rows, and is the old one', async () => {
  await launched(phone);
  await server.publish(editionOf('new'));
  const { readText } = phone.files;
  let imported = 0;
  let opening;
  phone.files.readText = (path) => {
    if (path.includes('/tours/') && ++imported === 15) {
      opening = appOn(phone)
        .read('t0')
        .then(({ tour }) => ({ revision: tour.revision, imported }));
    }
    return readText(path);
  };
  await appOn(phone).retry();

  expect(await opening).toMatchObject({ revision: 'old' });
  expect((await opening).imported).toBeLessThan(30);
  expect(imported).toBe(TOUR_COUNT);
});
