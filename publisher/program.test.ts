import { existsSync } from 'node:fs';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { writeGuidebookFolder } from '@testing/publisher/guidebookFolder';
import { servedManifest } from '@testing/publisher/publishedFiles';
import { scratchFolders } from '@testing/scratchFolders';
import { proofCommand } from './commands/proof';
import { pruneCommand } from './commands/prune';
import { publishCommand } from './commands/publish';
import { rollbackCommand } from './commands/rollback';
import { runGuide } from './program';
import { openTerminal } from './terminal';

const COMMANDS = [proofCommand, publishCommand, rollbackCommand, pruneCommand];

const newFolder = scratchFolders();
let folder;
beforeEach(() => {
  folder = newFolder();
});

const writeBook = (contents) => writeGuidebookFolder(path.join(folder, 'book'), contents);

async function guide(line, { language = 'en', isTTY = false } = {}) {
  const [stdout, stderr] = [new PassThrough(), Object.assign(new PassThrough(), { isTTY })];
  const terminal = openTerminal({ language, folder, stdout, stderr });
  await runGuide(COMMANDS, line.split(' '), terminal);
  return {
    code: terminal.exitCode,
    out: String(stdout.read() ?? ''),
    err: String(stderr.read() ?? ''),
  };
}

test('a guide publishes, corrects a text, closes a road, rolls back and prunes', async () => {
  const publish = () => guide('publish book --out content');
  await writeBook();
  expect((await publish()).out).toMatch(
    /^Published version 1\.\n {2}New tours \(1\): Tour nordkar\nFirst download: \d+ KB/,
  );
  expect((await publish()).out).toBe('Nothing has changed. Version 1 stays current.\n');

  await writeBook({ tours: [{ descent_de: 'Links.' }], notices: [{ parking_id: 'talschluss' }] });
  expect((await publish()).out.split('\n').slice(0, 4)).toEqual([
    'Published version 2.',
    '  Changed tours (1): Tour nordkar',
    '  New notice: Die Straße ist gesperrt. (nordkar)',
    expect.stringMatching(/^Update on a phone: \d KB, with Pro \d KB$/),
  ]);

  expect((await guide('rollback --out content')).out).toContain(
    'version 3: the content of version 1',
  );
  expect(servedManifest(path.join(folder, 'content')).notices).toHaveLength(1);
  expect((await guide('rollback --out content --list')).out).toMatch(
    /^Version 3 .*content of version 1 +\(current\)\nVersion 2 .*\nVersion 1 /,
  );
  expect(await guide('prune --out content --keep 0')).toMatchObject({
    code: 0,
    out: expect.stringContaining('none. Kept: 3, 2, 1.'),
  });
});

test("errors are placed and worded in the user's language, and stop a publish", async () => {
  await writeBook({ tours: [{ parking_id: 'nirgends' }] });
  const { code, out, err } = await guide('publish book --out content', { language: 'de' });
  expect(out).toMatch(/^Fehler: tours\.csv, Zeile 2, Spalte parking_id: .*nirgends/m);
  expect([code, err]).toEqual([1, expect.stringContaining('Nichts veröffentlicht')]);
  expect(existsSync(path.join(folder, 'content'))).toBe(false);
});

test.each(['proof', 'publish', 'rollback', 'prune'])(
  '%s has help in both languages',
  async (name) => {
    expect(await guide(`${name} --help`)).toMatchObject({
      code: 0,
      out: expect.stringMatching(/^Usage:.*--out.*--lang/s),
    });
    const german = await guide(`${name} --help`, { language: 'de' });
    expect(german.out).toMatch(/^Aufruf:.*--out.*Zeigt diese Hilfe/s);
    expect(german.out).not.toMatch(/\b(the|default)\b/i);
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
  expect(await guide(line, { language: 'de' })).toMatchObject({
    code: 1,
    err: expect.stringContaining(explanation),
  });
});

test('a terminal gets a progress bar, which stays out of the results', async () => {
  await writeBook();
  const { out, err } = await guide('publish book --out content', { isTTY: true });
  expect(err).toMatch(/[█░]{24} \d+%/);
  expect(out).not.toContain('%');
});
