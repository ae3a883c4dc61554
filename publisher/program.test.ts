import { existsSync } from 'node:fs';
import path from 'node:path';
import { writeGuidebookFolder } from '@testing/publisher/guidebookFolder';
import { guide } from '@testing/publisher/guideCommand';
import { servedManifest } from '@testing/publisher/publishedFiles';
import { scratchFolders } from '@testing/scratchFolders';

const newFolder = scratchFolders();
let folder;
beforeEach(() => {
  folder = newFolder();
});

const writeBook = (contents) => writeGuidebookFolder(path.join(folder, 'book'), contents);

test('a guide publishes, corrects a text, closes a road, rolls back and prunes', async () => {
  const publish = () => guide(folder, 'publish book --out content');
  await writeBook();
  expect((await publish()).stdout).toMatch(
    /^Published version 1\.\n {2}New tours \(1\): Tour nordkar\nFirst download: \d+ KB/,
  );
  expect((await publish()).stdout).toBe('Nothing has changed. Version 1 stays current.\n');

  await writeBook({ tours: [{ descent_de: 'Links.' }], notices: [{ parking_id: 'talschluss' }] });
  expect((await publish()).stdout.split('\n').slice(0, 4)).toEqual([
    'Published version 2.',
    '  Changed tours (1): Tour nordkar',
    '  New notice: Die Straße ist gesperrt. (nordkar)',
    expect.stringMatching(/^Update on a phone: \d KB, with Pro \d KB$/),
  ]);

  expect((await guide(folder, 'rollback --out content')).stdout).toContain(
    'version 3: the content of version 1',
  );
  expect(servedManifest(path.join(folder, 'content')).notices).toHaveLength(1);
  expect((await guide(folder, 'rollback --out content --list')).stdout).toMatch(
    /^Version 3 .*content of version 1 +\(current\)\nVersion 2 .*\nVersion 1 /,
  );
  expect(await guide(folder, 'prune --out content --keep 0')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('none. Kept: 3, 2, 1.'),
  });
});

test("errors are placed and worded in the user's language, and stop a publish", async () => {
  await writeBook({ tours: [{ parking_id: 'nirgends' }] });
  const { exitCode, stdout, stderr } = await guide(folder, 'publish book --out content', {
    language: 'de',
  });
  expect(stdout).toMatch(/^Fehler: tours\.csv, Zeile 2, Spalte parking_id: .*nirgends/m);
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining('Nichts veröffentlicht')]);
  expect(existsSync(path.join(folder, 'content'))).toBe(false);
});

test.each(['proof', 'publish', 'rollback', 'prune'])(
  '%s has help in both languages',
  async (name) => {
    expect(await guide(folder, `${name} --help`)).toMatchObject({
      exitCode: 0,
      stdout: expect.stringMatching(/^Usage:.*--out.*--lang/s),
    });
    const german = await guide(folder, `${name} --help`, { language: 'de' });
    expect(german.stdout).toMatch(/^Aufruf:.*--out.*Zeigt diese Hilfe/s);
    expect(german.stdout).not.toMatch(/\b(the|default)\b/i);
  },
);

test.each([
  ['publish book', 'Die Option „--out <dir>“ fehlt.'],
  ['publish mein buch --out content', 'Anführungszeichen'],
  ['publsh', 'Den Befehl „publsh“ gibt es nicht.'],
  ['prune --out content --keep -1', 'Der Wert für „--keep <count>“ ist ungültig.'],
  ['rollback --out book', 'noch nichts veröffentlicht'],
  ['publish book --out book/tours.csv', 'wo ein Ordner sein müsste'],
])('the slip "%s" is explained', async (line, explanation) => {
  await writeBook();
  expect(await guide(folder, line, { language: 'de' })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(explanation),
  });
});

test('a terminal gets a progress bar, which stays out of the results', async () => {
  await writeBook();
  const { stdout, stderr } = await guide(folder, 'publish book --out content', { isTTY: true });
  expect(stderr).toMatch(/[█░]{24} \d+%/);
  expect(stdout).not.toContain('%');
});
