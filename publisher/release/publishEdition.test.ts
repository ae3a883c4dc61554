import { existsSync, mkdirSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { contentPaths } from '@core/content/contentFolder';
import { updateDatesIn } from '@core/content/manifest';
import { anEdition, aNotice, aRegion, aTour } from '@testing/builders';
import {
  archiveFileAt,
  fileHashesIn,
  servedManifest,
  unzippedAt,
} from '@testing/publisher/publishedFiles';
import { scratchFolders } from '@testing/scratchFolders';
import { publishEdition } from './publishEdition';
import { addressesIn } from './storedArchives';

const FREE = aTour({ id: 'alm' });
const PRO = aTour({ id: 'kar', name: 'Nordkar', isFree: false });
const REWORDED = { ...PRO, descentText: { de: 'Links halten.' }, revision: 'second' };
const [MONDAY, TUESDAY] = ['2027-02-01T08:00:00.000Z', '2027-02-02T08:00:00.000Z'];

const newFolder = scratchFolders();
let out;
beforeEach(() => {
  out = newFolder();
});

const publish = (outline = {}, options = {}) =>
  publishEdition(anEdition({ tours: [FREE, PRO], map: true, ...outline }), {
    out,
    now: Date.parse(MONDAY),
    ...options,
  });
const manifestFile = () => path.join(out, contentPaths.manifest);

test('the archives are ordinary zip files, and Pro lies outside the public folder', async () => {
  const { manifest } = await publish();
  expect(Object.keys(unzippedAt(out, manifest.freeContentUrl))).toEqual([
    'cards/alm.json',
    'cards/kar.json',
    'photos/alm.jpg',
    'places.json',
    'tours/alm.json',
    'index.json',
  ]);
  expect(Object.keys(unzippedAt(out, manifest.proContentUrl))).toEqual([
    'photos/kar.jpg',
    'tours/kar.json',
    'index.json',
  ]);
  expect(Object.keys(fileHashesIn(path.join(out, 'public'))).sort()).toEqual([
    manifest.freeContentUrl.slice(1),
    manifest.mapContentUrl.slice(1),
    'manifest.json',
  ]);
});

test('an edition with no Pro tour and no map is published too', async () => {
  const { manifest } = await publish({ tours: [FREE], map: false });
  expect(manifest.mapContentUrl).toBeNull();
  expect(Object.keys(unzippedAt(out, manifest.proContentUrl))).toEqual(['index.json']);
});

test('the same tours give the same bytes on another day, in another order and folder', async () => {
  const first = await publish();
  const second = await publish(
    { tours: [PRO, FREE] },
    { out: newFolder(), now: Date.parse(TUESDAY) },
  );
  expect(addressesIn(second.manifest)).toEqual(addressesIn(first.manifest));
});

test('with no change there is no new version', async () => {
  await publish();
  const before = fileHashesIn(out);
  expect(await publish({}, { now: Date.parse(TUESDAY) })).toMatchObject({
    changes: null,
    manifest: { version: 1 },
  });
  expect(fileHashesIn(out)).toEqual(before);
});

test('a changed text dates that tour alone, and costs no photo or map', async () => {
  const first = await publish({ photoBytes: 50_000 });
  const { manifest, changes } = await publish(
    { tours: [FREE, REWORDED], photoBytes: 50_000 },
    { now: Date.parse(TUESDAY) },
  );
  expect(manifest).toMatchObject({ version: 2, mapContentUrl: first.manifest.mapContentUrl });
  expect(Object.fromEntries(updateDatesIn(manifest))).toEqual({ alm: MONDAY, kar: TUESDAY });
  expect(changes).toMatchObject({
    added: [],
    touched: [],
    revised: [{ name: 'Nordkar' }],
    downloadBytes: { map: 0 },
  });
  expect(changes.downloadBytes.free + changes.downloadBytes.pro).toBeLessThan(3000);
});

test('a new notice changes no archive', async () => {
  const first = await publish();
  const notice = aNotice({ tourIds: ['kar'] });
  const { manifest, changes } = await publish({ notices: [notice] });
  expect(addressesIn(manifest)).toEqual(addressesIn(first.manifest));
  expect(changes).toMatchObject({
    noticesAdded: [notice],
    downloadBytes: { free: 0, pro: 0, map: 0 },
  });
});

test('a tour is removed only when that is asked for', async () => {
  await publish();
  const before = fileHashesIn(out);
  await expect(publish({ tours: [FREE] })).rejects.toThrow(/kar \(Nordkar\).*--allow-removals/s);
  expect(fileHashesIn(out)).toEqual(before);
  expect((await publish({ tours: [FREE] }, { allowRemovals: true })).manifest.tourIds).toEqual([
    'alm',
  ]);
});

test.each([
  [
    'tours/kar.json',
    {
      tours: [
        FREE,
        {
          ...PRO,
          ascentLine: [
            [470, 11],
            [47, 11],
          ],
        },
      ],
    },
  ],
  ['cards/alm.json', { tours: [{ ...FREE, ascentM: NaN }, PRO] }],
  ['region.timeZone', { region: aRegion({ timeZone: 'Alps/Firntal' }) }],
  ['map.json', { map: [{ name: 'map.json', bytes: Buffer.from('{}') }] }],
])(
  'what the app could not read is refused, naming %s, and nothing is written',
  async (name, outline) => {
    await expect(publish(outline)).rejects.toThrow(name);
    expect(fileHashesIn(out)).toEqual({});
  },
);

describe('the served version stays whole', () => {
  test('whichever write of a publish fails, and the next run completes it', async () => {
    await publish();
    const before = fileHashesIn(out);
    await publish({ tours: [FREE, REWORDED] });
    const after = fileHashesIn(out);
    const written = Object.keys(after).filter((name) => !before[name]);
    expect(written).toHaveLength(3);

    for (const name of written) {
      out = newFolder();
      await publish();
      // Put in the way once the run has read the folder: no file can replace a folder.
      const progress = () => mkdirSync(path.join(out, name), { recursive: true });
      await expect(publish({ tours: [FREE, REWORDED] }, { progress })).rejects.toThrow('rename');
      expect(fileHashesIn(out)).toMatchObject(before);
      rmSync(path.join(out, name), { recursive: true });
      await publish({ tours: [FREE, REWORDED] });
      expect(fileHashesIn(out)).toEqual(after);
    }
  });

  test('when two runs start at once, as they take turns', async () => {
    const releases = await Promise.all([publish(), publish({ tours: [FREE, REWORDED] })]);
    const manifests = releases
      .map(({ manifest }) => manifest)
      .sort((a, b) => a.version - b.version);
    expect(manifests.map(({ version }) => version)).toEqual([1, 2]);
    expect(servedManifest(out)).toEqual(manifests[1]);
    expect(
      manifests.flatMap(addressesIn).every((address) => existsSync(archiveFileAt(out, address))),
    ).toBe(true);
  });

  test('when a run that was overtaken comes to finish', async () => {
    const { manifest } = await publish();
    const overtaking = { ...manifest, version: 2 };
    const progress = () => writeFileSync(manifestFile(), JSON.stringify(overtaking));
    await expect(publish({ tours: [FREE, REWORDED] }, { progress })).rejects.toThrow(
      'in the meantime',
    );
    expect(servedManifest(out)).toEqual(overtaking);
  });
});

test('the lock of a killed run is taken over', async () => {
  const lock = path.join(out, 'publish.lock');
  const killedAt = new Date(Date.now() - 11_000);
  mkdirSync(lock);
  utimesSync(lock, killedAt, killedAt);
  const steps = new Set();
  await publish({}, { progress: (step) => steps.add(step.en) });
  expect([...steps]).toEqual(['Packing the archives']);
  expect(existsSync(lock)).toBe(false);
});

test('publishing again restores lost and damaged files, under the same version', async () => {
  await publish();
  const { manifest } = await publish({ tours: [FREE, REWORDED] });
  const before = fileHashesIn(out);
  rmSync(archiveFileAt(out, manifest.proContentUrl));
  writeFileSync(archiveFileAt(out, manifest.freeContentUrl), 'damaged');
  writeFileSync(manifestFile(), readFileSync(manifestFile()).subarray(0, 50));
  expect((await publish({ tours: [FREE, REWORDED] })).changes).toBeNull();
  expect(fileHashesIn(out)).toEqual(before);
});

test("a newer tool's manifest is never replaced", async () => {
  const { manifest } = await publish();
  writeFileSync(manifestFile(), JSON.stringify({ ...manifest, schema: 2, version: 2 }));
  await expect(publish()).rejects.toThrow('newer release');
});
