import { existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { updateDatesIn } from '@core/content/manifest';
import { DAY_MS } from '@core/time/calendar';
import { anEdition, aNotice, aTour } from '@testing/builders';
import { archiveFileAt, fileHashesIn, servedManifest } from '@testing/publisher/publishedFiles';
import { scratchFolders } from '@testing/scratchFolders';
import { versionFile } from './history';
import { pruneVersions } from './pruneVersions';
import { publishEdition } from './publishEdition';
import { rollBack } from './rollBack';
import { addressesIn } from './storedArchives';

const newFolder = scratchFolders();
let out;
beforeEach(() => {
  out = newFolder();
});

const onDay = (day) => Date.UTC(2027, 1, 1) + day * DAY_MS;
const alm = (revision) => aTour({ id: 'alm', revision });
const KAR = aTour({ id: 'kar', isFree: false });

const publish = async (day, tours, notices = []) =>
  (
    await publishEdition(anEdition({ tours, notices, map: true }), {
      out,
      now: onDay(day),
      allowRemovals: true,
    })
  ).manifest;

const canBeDownloaded = (manifest) =>
  addressesIn(manifest).every((address) => existsSync(archiveFileAt(out, address)));

describe('a rollback', () => {
  test('is a higher version with the earlier archives and the current notices', async () => {
    const closure = aNotice({ tourIds: ['alm', 'kar'] });
    const first = await publish(
      0,
      [alm('good'), KAR],
      [aNotice({ tourIds: ['kar'], kind: 'other' })],
    );
    await publish(1, [alm('bad'), KAR], [closure]);
    const { changes, restoredVersion } = await rollBack({ out, now: onDay(2) });

    const served = servedManifest(out);
    expect(served).toMatchObject({ version: 3, notices: [closure] });
    expect(addressesIn(served)).toEqual(addressesIn(first));
    expect([restoredVersion, changes.revised.map(({ id }) => id)]).toEqual([1, ['alm']]);
    expect([...updateDatesIn(served).values()].map(Date.parse)).toEqual([onDay(2), onDay(0)]);
  });

  test('goes one step further back each time, and never to what was rolled back', async () => {
    for (const [day, revision] of ['a', 'b', 'bad'].entries()) await publish(day, [alm(revision)]);
    const stepBack = async () => (await rollBack({ out })).manifest.restores;
    expect(await stepBack()).toBe(2);
    await publish(3, [alm('worse')]);
    expect([await stepBack(), await stepBack()]).toEqual([2, 1]);
    await expect(stepBack()).rejects.toThrow(/no earlier version.*--to/);
  });

  test('drops a tour only when told to, and then takes it out of the notices', async () => {
    await publish(0, [alm('a')]);
    await publish(
      1,
      [alm('a'), KAR],
      [aNotice({ tourIds: ['alm', 'kar'] }), aNotice({ tourIds: ['kar'] })],
    );
    await expect(rollBack({ out })).rejects.toThrow('--allow-removals');
    expect(servedManifest(out).version).toBe(2);
    const { manifest } = await rollBack({ out, allowRemovals: true });
    expect(manifest).toMatchObject({ tourIds: ['alm'], notices: [{ tourIds: ['alm'] }] });
  });

  test('brings a removed tour back with its notices', async () => {
    const zone = aNotice({ tourIds: ['kar'], kind: 'wildlife' });
    await publish(0, [alm('a'), KAR], [zone]);
    await publish(1, [alm('a')]);
    expect((await rollBack({ out })).manifest.notices).toEqual([zone]);
  });

  test('makes no version when only notices differ, but can go further back', async () => {
    const first = await publish(0, [alm('good')]);
    await publish(1, [alm('bad')]);
    await publish(2, [alm('bad')], [aNotice({ tourIds: ['alm'] })]);
    expect(await rollBack({ out })).toMatchObject({ changes: null, manifest: { version: 3 } });
    const { manifest } = await rollBack({ out, to: 1 });
    expect(manifest).toMatchObject({ version: 4, freeContentUrl: first.freeContentUrl });
  });

  test('is refused for a version that is unknown, damaged or was never served', async () => {
    await expect(rollBack({ out: path.join(out, 'typo') })).rejects.toThrow(
      'Nothing has been published',
    );
    const first = await publish(0, [alm('a')]);
    await expect(rollBack({ out })).rejects.toThrow('no earlier version');
    await publish(1, [alm('b')]);
    writeFileSync(versionFile(out, 3), JSON.stringify({ ...first, version: 3 }));
    await expect(rollBack({ out, to: 3 })).rejects.toThrow('you can choose: 1.');
    rmSync(archiveFileAt(out, first.freeContentUrl));
    await expect(rollBack({ out })).rejects.toThrow('missing or damaged');
    expect(servedManifest(out).version).toBe(2);
  });
});

describe('pruning', () => {
  test('spares a version for a day after it was replaced, however old it is', async () => {
    const versions = [
      await publish(0, [alm('a')]),
      await publish(1, [alm('b')]),
      await publish(90, [alm('c')]),
    ];
    expect(await pruneVersions({ out, keep: 0, now: onDay(90.9) })).toMatchObject({
      kept: [3, 2],
      dropped: [1],
    });
    expect(versions.map(canBeDownloaded)).toEqual([false, true, true]);
    await pruneVersions({ out, keep: 0, now: onDay(91.1) });
    expect(versions.map(canBeDownloaded)).toEqual([false, false, true]);
  });

  test('keeps archives that a rollback serves again, and as many versions as asked', async () => {
    for (const [day, revision] of ['a', 'b', 'c'].entries()) await publish(day, [alm(revision)]);
    const { manifest } = await rollBack({ out, to: 1, now: onDay(3) });
    expect(await pruneVersions({ out, keep: 1, now: onDay(30) })).toMatchObject({
      dropped: [2, 1],
    });
    expect(canBeDownloaded(manifest)).toBe(true);
    expect(await rollBack({ out, to: 3 })).toMatchObject({
      restoredVersion: 3,
      manifest: { version: 5 },
    });
  });

  test("deletes what a killed run left behind, and nobody else's files", async () => {
    const { proContentUrl } = await publish(0, [KAR]);
    writeFileSync(path.join(out, 'public', 'archives', 'brochure.zip'), 'mine');
    const before = fileHashesIn(out);
    writeFileSync(`${archiveFileAt(out, proContentUrl)}.${crypto.randomUUID()}.part`, 'half');
    writeFileSync(archiveFileAt(out, `/archives/free-${'0'.repeat(24)}.zip`), 'unused');
    expect((await pruneVersions({ out, keep: 5 })).freedBytes).toBe(10);
    expect(fileHashesIn(out)).toEqual(before);
  });
});
