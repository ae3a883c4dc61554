import { readdirSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolders } from '@testing/scratchFolders';
import { ResultCache } from './resultCache';

const newFolder = scratchFolders();

/** One run of the tool. Returns the results, and the items that it had to make. */
async function run(folder, items) {
  const made = [];
  const cache = new ResultCache(folder);
  await cache.startSaving();
  const results = await cache.resultsFor(items, String, async (missing) => {
    made.push(...missing);
    return missing.map((item) => item.toUpperCase());
  });
  await cache.sweep();
  return { made, results: items.map((item) => results.get(item)) };
}

test('a later run makes only what is new', async () => {
  const folder = newFolder();
  await run(folder, ['a', 'c']);
  expect(await run(folder, ['a', 'b', 'c'])).toEqual({ made: ['b'], results: ['A', 'B', 'C'] });
});

test('results wait in memory until saving starts', async () => {
  const folder = newFolder();
  const cache = new ResultCache(folder);
  await cache.resultOf('a', async () => 'A');
  expect(readdirSync(folder)).toEqual([]);
  await cache.startSaving();
  expect((await run(folder, ['a'])).made).toEqual([]);
});

test('a half-written result is made again', async () => {
  const folder = newFolder();
  await run(folder, ['long']);
  truncateSync(path.join(folder, readdirSync(folder)[0]), 68);
  expect(await run(folder, ['long'])).toEqual({ made: ['long'], results: ['LONG'] });
});

test('results that are no longer used are deleted, and other files are not', async () => {
  const folder = newFolder();
  writeFileSync(path.join(folder, 'notes.txt'), 'mine');
  await run(folder, ['a']);
  await run(folder, []);
  expect(readdirSync(folder)).toEqual(['notes.txt']);
});
