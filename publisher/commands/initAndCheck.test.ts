import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { testPhoto, writeGuidebookFolder } from '@testing/publisher/guidebookFolder';
import { guide } from '@testing/publisher/guideCommand';
import { scratchFolders } from '@testing/scratchFolders';

const newFolder = scratchFolders();

test.each([
  ['en', 'Ready to publish. Tours: 1 (1 free), parkings: 1, notices: 0, warnings: 0.\n'],
  [
    'de',
    'Bereit zum Veröffentlichen. Touren: 1 (1 gratis), Parkplätze: 1, Hinweise: 0, Warnungen: 0.\n',
  ],
])('init in %s writes a guidebook that check finds nothing in', async (language, stdout) => {
  const folder = newFolder();
  expect(await guide(folder, 'init book', { language })).toMatchObject({ exitCode: 0 });
  expect(await guide(folder, 'check book', { language })).toMatchObject({ stdout, exitCode: 0 });
});

test("init leaves a guide's existing files alone", async () => {
  const folder = newFolder();
  await writeGuidebookFolder(folder, { files: { 'tours.csv': 'mine' } });
  expect(await guide(folder, 'init .')).toMatchObject({
    stderr: expect.stringContaining('is not empty'),
    exitCode: 1,
  });
  expect(readFileSync(path.join(folder, 'tours.csv'), 'utf8')).toBe('mine');
});

test("check --json prints only JSON, in the book's language, and writes nothing", async () => {
  const folder = newFolder();
  await writeGuidebookFolder(folder, {
    tours: [{ duration_h: '1', teaser_en: 'English teaser.' }],
    notices: [{ parking_id: 'talschluss' }],
  });
  const before = readdirSync(folder, { recursive: true });
  const { stdout, exitCode } = await guide(folder, 'check . --json');
  const report = JSON.parse(stdout);

  expect(exitCode).toBe(0);
  expect(Object.keys(report)).toEqual(['tours', 'parkings', 'problems']);
  expect(report.tours).toMatchObject([
    {
      id: 'nordkar',
      summitAltitudeM: 2500,
      teaser: 'Kurztext zu nordkar.',
      descentText: 'Abfahrt zu nordkar.',
      startPoint: { lat: 47.2, lon: 11.1 },
      parkingId: 'talschluss',
      notices: [{ kind: 'road_closed', text: 'Die Straße ist gesperrt.' }],
    },
  ]);
  expect(report.parkings).toEqual([
    {
      id: 'talschluss',
      name: 'Talschluss',
      lat: 47.2,
      lon: 11.1,
      notes: 'Gebührenpflichtig, 40 Plätze.',
    },
  ]);
  expect(report.problems).toEqual([
    {
      level: 'warning',
      file: 'tours.csv',
      row: 2,
      column: 'duration_h',
      message: expect.stringContaining('very fast'),
    },
  ]);
  expect(readdirSync(folder, { recursive: true })).toEqual(before);
});

test('check --json reports a missing folder as JSON too', async () => {
  const { stdout, exitCode } = await guide(newFolder(), 'check nowhere --json');
  expect(JSON.parse(stdout).problems).toMatchObject([
    { message: expect.stringContaining('nowhere') },
  ]);
  expect(exitCode).toBe(1);
});

test('check finds a photo that was copied only in part', async () => {
  const folder = newFolder();
  await writeGuidebookFolder(folder, {
    tours: [{ photo: 'a.jpg', photo_credit: 'Archiv' }],
    files: { 'photos/a.jpg': (await testPhoto()).subarray(0, -200) },
  });
  const { stdout, exitCode } = await guide(folder, 'check .');
  expect(stdout).toMatch(/^Error: tours.csv, row 2, column photo: a.jpg is damaged/);
  expect(exitCode).toBe(1);
});
