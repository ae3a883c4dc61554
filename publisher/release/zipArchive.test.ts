import { Readable } from 'node:stream';
import { unzipSync, zipSync } from 'fflate';
import { noiseBytes } from '@testing/builders';
import { packArchive } from './zipArchive';

const TEXT = { name: 'tours/a.json', bytes: Buffer.from('"Schön"'.repeat(500)) };
const zipOf = async (archive) => Buffer.concat(await Readable.from(archive.pieces()).toArray());

test('an archive is byte for byte the zip that fflate writes of the same files', async () => {
  const photo = noiseBytes('photo', 70_000);
  const archive = await packArchive('pro', [TEXT, { name: 'photos/a.jpg', bytes: photo }]);
  const zip = await zipOf(archive);
  const files = { ...unzipSync(zip), 'photos/a.jpg': [photo, { level: 0 }] };
  expect(Buffer.compare(files[TEXT.name], TEXT.bytes)).toBe(0);
  expect(Buffer.compare(zip, zipSync(files, { mtime: '2000-01-01T12:00:00' }))).toBe(0);
  expect(archive.seal.bytes).toBe(zip.length);
  for (const entry of archive.entries.values()) {
    const data = zip.subarray(entry.start, entry.start + entry.length);
    expect(Buffer.compare(data, await archive.dataAt(entry))).toBe(0);
  }
});

test('a picture is not kept but loaded again when its turn comes to be written', async () => {
  const loaded = [];
  const picture = (name) => ({
    name,
    bytes: async () => loaded.push(name) && noiseBytes(name, 999),
  });
  const archive = await packArchive('pro', [picture('a.jpg'), picture('b.jpg')]);
  loaded.length = 0;
  const loadedByThen = [];
  for await (const { length } of archive.pieces())
    if (length === 999) loadedByThen.push([...loaded]);
  expect(loadedByThen).toEqual([['a.jpg'], ['a.jpg', 'b.jpg']]);
});

test('a picture that has changed since it was packed is not written', async () => {
  let seed = 'first';
  const archive = await packArchive('pro', [
    { name: 'a.jpg', bytes: async () => noiseBytes(seed, 9) },
  ]);
  seed = 'second';
  await expect(zipOf(archive)).rejects.toThrow('a.jpg');
});
