import { aRegion, aTour, noiseBytes } from '@testing/builders';
import fc from 'fast-check';
import { deflateSync } from 'fflate';
import path from 'node:path';
import { sha256 } from '../../../publisher/sha256';
import { SyncError } from '../sync/failure';
import { checkCoverage } from './coverage';
import { parseSummary, summaryOf } from './listedTour';
import { parseCard, parseIndex, parseCatalogueManifest, parseTour } from './readers';
import { unpackEntry } from './unpackEntry';

fc.configureGlobal({ seed: 1, numRuns: 150 });

const span = { start: 40, length: 10, deflated: false, size: 10, sha256: 'a'.repeat(64) };
const seal = { bytes: 1000, unpackedBytes: 10, index: span };
const manifest = {
  schema: 1,
  version: 3,
  publishedAt: '2027-01-15T12:00:00.000Z',
  tourIds: ['a', 'b'],
  tourUpdates: [{ updatedAt: '2027-01-15T12:00:00.000Z', positions: [0, 1] }],
  freeContentUrl: '/archives/free-1.zip',
  proContentUrl: '/pro/pro-1.zip',
  mapContentUrl: null,
  archives: { free: seal, pro: seal, map: null },
  region: aRegion(),
  notices: [],
};
const manifestWith = (changes) =>
  parseCatalogueManifest(JSON.stringify({ ...manifest, ...changes }));
const indexOf = (...entries) => parseIndex(JSON.stringify(entries), seal);

/** Null for a refusal. Any other error fails the test. */
async function unlessRefused(read) {
  try {
    return await read();
  } catch (error) {
    if (error instanceof SyncError) return null;
    throw error;
  }
}

const pathLike = fc
  .array(
    fc.constantFrom('/', '/', '..', '.', '\\', 'a', 'tours', 'C:', '%2e', '@', '\0', '\n', '~'),
  )
  .map((parts) => parts.join(''));

describe('a manifest', () => {
  test('is read as written, ignoring fields that a later publisher adds', () => {
    expect(manifestWith({ later: true })).toEqual(manifest);
  });

  test.each([
    [{ tourIds: [], tourUpdates: [] }, 'tourIds'],
    [{ tourIds: ['a', 'a'] }, 'listed twice'],
    [{ tourIds: ['a', 'b', 'c'] }, 'date each tour once'],
    [{ mapContentUrl: '/archives/map-1.zip' }, 'both an address and a seal'],
    [{ proContentUrl: 'https://elsewhere.test/pro.zip' }, 'proContentUrl'],
    [{ region: aRegion({ timeZone: 'Alps/Nowhere' }) }, 'region.timeZone'],
    [{ schema: 2, archives: 'laid out anew' }, 'appTooOld'],
  ])('is refused with its cause (%#)', (changes, cause) => {
    expect(() => manifestWith(changes)).toThrow(cause);
  });

  test('cut at any place is refused', () => {
    const text = JSON.stringify(manifest);
    return fc.assert(
      fc.asyncProperty(fc.nat(text.length - 1), async (length) => {
        expect(await unlessRefused(() => parseCatalogueManifest(text.slice(0, length)))).toBeNull();
      }),
    );
  });

  test('with any value in any field is refused, or is usable and stays on our server', () => {
    const field = fc.oneof(fc.constantFrom(...Object.keys(manifest)), fc.constant('proContentUrl'));
    return fc.assert(
      fc.asyncProperty(field, fc.oneof(fc.jsonValue(), pathLike), async (key, value) => {
        const read = (await unlessRefused(() => manifestWith({ [key]: value }))) ?? manifest;
        expect(new URL(`https://guide.test${read.proContentUrl}`).host).toBe('guide.test');
        expect([read.tourIds.length, read.version >= 1]).toEqual([2, true]);
      }),
    );
  });
});

describe('an index', () => {
  test('never yields a name that leaves its folder, on any system', () =>
    fc.assert(
      fc.asyncProperty(pathLike, async (name) => {
        if (!(await unlessRefused(() => indexOf({ ...span, name })))) return;
        expect(path.posix.resolve('/in', name)).toBe(`/in/${name}`);
        expect(path.win32.resolve('C:\\in', name)).toBe(`C:\\in\\${name.replaceAll('/', '\\')}`);
      }),
      { examples: [['../a'], ['a/../../a'], ['/a'], ['a\\..\\..\\a'], ['tours/a.json']] },
    ));

  test.each([
    ['one name in two cases', { name: 'A.json', start: 100 }, 'listed twice'],
    ['an entry named like the index', { name: 'index.json', start: 100 }, 'listed twice'],
    ['overlapping entries', { name: 'b.json', start: 45 }, 'no place of its own'],
    ['an entry past the end', { name: 'b.json', start: 995 }, 'no place of its own'],
    ['an entry too large to hold', { name: 'b.json', start: 100, size: 1e9 }, 'size is not valid'],
  ])('with %s is refused', (_, second, cause) =>
    expect(indexOf({ ...span, name: 'a.json' }, { ...span, ...second })).rejects.toThrow(cause),
  );

  test('of arbitrary JSON is refused or empty', () =>
    fc.assert(
      fc.asyncProperty(fc.json(), async (text) => {
        expect((await unlessRefused(() => parseIndex(text, seal))) ?? []).toEqual([]);
      }),
    ));

  test.each([
    ['cards/a tours/a', 'tours/b', 'cards/b.json: the free archive lacks it'],
    ['cards/a cards/b', 'tours/b', 'tours/a.json: exactly one'],
    ['cards/a cards/b tours/a tours/b', 'tours/b', 'tours/b.json: exactly one'],
    ['cards/a cards/b cards/c tours/a', 'tours/b', 'cards/c.json: the manifest does not list'],
  ])('of %s beside %s does not cover the manifest', (free, pro, cause) => {
    const entries = (names) => names.split(' ').map((name) => ({ name: `${name}.json` }));
    expect(() => checkCoverage(manifest, entries(free), entries(pro))).toThrow(cause);
  });
});

describe('an entry', () => {
  const tools = { sha256: async (bytes) => sha256(bytes) };
  const entryFor = (bytes, deflated = true) => ({
    name: 'a.json',
    deflated,
    size: bytes.length,
    sha256: sha256(bytes),
  });
  const textOfSize = (size) =>
    Buffer.from(Buffer.from(noiseBytes(`${size}`, size)).toString('hex'));

  test('unpacks to what was packed, whether in one step or several', () =>
    fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(50_000)), async (size) => {
        const bytes = textOfSize(size);
        const unpacked = await unpackEntry(deflateSync(bytes), entryFor(bytes), tools);
        expect(bytes.equals(unpacked)).toBe(true);
      }),
      { numRuns: 20, examples: [[0]] },
    ));

  test('with any bit flipped never unpacks to other bytes', () => {
    const bytes = textOfSize(200);
    return fc.assert(
      fc.asyncProperty(fc.nat(), fc.boolean(), async (bit, deflated) => {
        const packed = deflated ? deflateSync(bytes) : Uint8Array.from(bytes);
        packed[(bit >> 3) % packed.length] ^= 1 << (bit & 7);
        const read = await unlessRefused(() =>
          unpackEntry(packed, entryFor(bytes, deflated), tools),
        );
        expect(read === null || bytes.equals(read)).toBe(true);
      }),
    );
  });

  test.each([100, 200_000])(
    'that inflates past its stated size is refused at once (%i)',
    async (size) => {
      const bytes = textOfSize(size);
      const giveWay = jest.fn();
      const unpacking = unpackEntry(deflateSync(bytes), entryFor(bytes.subarray(0, 50)), {
        ...tools,
        giveWay,
      });
      await expect(unpacking).rejects.toThrow(/a\.json: .* stated size/);
      expect(giveWay).not.toHaveBeenCalled();
    },
  );

  test('that holds another tour, or names the photo of one, is refused', () => {
    const text = JSON.stringify(aTour({ id: 'a', photo: aTour({ id: 'b' }).photo }));
    expect(() => parseCard('cards/b.json', text)).toThrow('holds another tour');
    expect(() => parseTour('tours/b.json', text)).toThrow('holds another tour');
    expect(() => parseTour('tours/a.json', text)).toThrow('photo belongs to another tour');
  });
});

test('a saved summary that has lost a field counts as damaged', () => {
  const summary = summaryOf(aTour());
  const without = (field) => parseSummary(JSON.stringify({ ...summary, [field]: null }));
  expect(Object.keys(summary).filter(without)).toEqual(['grade']);
});
