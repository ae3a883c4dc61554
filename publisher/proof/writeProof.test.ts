import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { anEdition } from '@testing/builders';
import { testPhoto, writeGuidebookFolder } from '@testing/publisher/guidebookFolder';
import { scratchFolders } from '@testing/scratchFolders';
import { noProgress } from '../progress';
import { publishEdition } from '../release/publishEdition';
import { writeProof } from './writeProof';

const newFolder = scratchFolders();

async function proof(contents, { out = newFolder(), language = 'en' } = {}) {
  const folder = newFolder();
  await writeGuidebookFolder(folder, contents);
  await writeProof(folder, { out, language, progress: noProgress });
  return { out, page: (name) => readFileSync(path.join(out, name), 'utf8') };
}

test("a tour's page has its picture, map, profile, numbers, both texts, notices and problems", async () => {
  const { out, page } = await proof({
    tours: [
      { photo: 'top.jpg', photo_credit: 'Club archive', duration_h: '1', descent_en: 'Keep left.' },
      { id: 'index' },
    ],
    notices: [{ tour_id: 'nordkar', from: '2026-12-20', to: '2027-04-30', yearly: 'yes' }],
    files: { 'photos/top.jpg': await testPhoto() },
  });
  for (const part of [
    'Club archive',
    'Map of the tour',
    'Elevation profile',
    '2,500\u00a0m',
    'Moderate (WS+)',
    'Dec–Apr',
    'Abfahrt zu nordkar.',
    'Keep left.',
    'binding, from 20 Dec, until 30 Apr, every year',
    'tours.csv, row 2, column duration_h',
    'Steep ground: not known',
  ]) {
    expect(page('tour-nordkar.html')).toContain(part);
  }
  expect(page('tour-nordkar.html')).not.toContain('35°');
  expect(page('tour-index.html')).not.toMatch(/duration_h|binding/);
  expect(page('book.html').match(/<article/g)).toHaveLength(2);

  const links = (page('index.html') + page('tour-nordkar.html')).matchAll(
    /(?:href|src)="([^":]+)"/g,
  );
  expect([...links].filter(([, name]) => !existsSync(path.join(out, name)))).toEqual([]);
});

test("the guide's text stays text", async () => {
  const text = '"><script>alert(1)</script> & Joch';
  const { page } = await proof({
    settings: { name: { de: text }, credits: [text] },
    tours: [
      { name: text, summit: text, descent_de: text },
      { id: 'odd', aspect: text },
    ],
  });
  for (const name of ['index.html', 'book.html', 'tour-nordkar.html']) {
    expect(page(name)).not.toContain('<script');
    expect(page(name)).toContain('&#60;/script&#62; &#38; Joch');
  }
});

test('a tour with an error loses its page, and the overview says why', async () => {
  const { out } = await proof({ tours: [{}, { id: 'lost' }] });
  const { page } = await proof(
    { tours: [{}, { id: 'lost', track: 'gone.gpx' }] },
    { out, language: 'de' },
  );
  expect(readdirSync(out).filter((name) => name.startsWith('tour-'))).toEqual([
    'tour-nordkar.html',
  ]);
  expect(page('index.html')).toMatch(/gone\.gpx.*tours\.csv, Zeile 3, Spalte track/s);
});

test('it is written neither among other files nor where a content folder is public', async () => {
  const documents = newFolder();
  writeFileSync(path.join(documents, 'index.html'), 'My own page');
  await expect(proof({}, { out: documents })).rejects.toThrow('holds other files');

  const content = newFolder();
  await publishEdition(anEdition(), { out: content });
  await expect(proof({}, { out: path.join(content, 'public', 'proof') })).rejects.toThrow(
    'public part',
  );
});

test('a photo that was cut short is placed in its row, and the other tours are proofed', async () => {
  const { out, page } = await proof({
    tours: [{ photo: 'cut.jpg' }, { id: 'sound' }],
    files: { 'photos/cut.jpg': (await testPhoto()).subarray(0, -200) },
  });
  expect(page('index.html')).toMatch(/cut.jpg is damaged.*tours.csv, row 2, column photo/s);
  expect(readdirSync(out)).toContain('tour-sound.html');
});
