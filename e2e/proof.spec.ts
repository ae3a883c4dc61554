import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { testPhoto, writeGuidebookFolder } from '@testing/publisher/guidebookFolder';
import { PROJECT_ROOT } from '../dev/scripts/projectPaths';
import { chromiumPath } from './support/chromium';

test.use({ launchOptions: { executablePath: chromiumPath() } });

const SENTENCE = 'Über mäßig steile Hänge zur Scharte, dann links am Grat entlang zum Skidepot. ';

const tourOf = (sentences) => ({
  id: `length-${sentences}`,
  photo: 'top.jpg',
  ...Object.fromEntries(
    ['description', 'ascent', 'descent'].flatMap((text) =>
      ['de', 'en'].map((language) => [`${text}_${language}`, SENTENCE.repeat(sentences)]),
    ),
  ),
});

test('the proof prints one tour to a page, short or long', async ({ page }, { outputDir }) => {
  const [book, out] = [path.join(outputDir, 'book'), path.join(outputDir, 'proof')];
  const tours = [1, 3, 5, 7, 9, 11, 13, 15].map(tourOf);
  await writeGuidebookFolder(book, { tours, files: { 'photos/top.jpg': await testPhoto() } });
  const guide = ['--import', 'tsx', 'publisher/main.ts'];
  execFileSync(process.execPath, [...guide, 'proof', book, '--out', out, '--lang', 'en'], {
    cwd: PROJECT_ROOT,
  });

  await page.goto(pathToFileURL(path.join(out, 'index.html')).href);
  await page.getByRole('link', { name: 'Whole book, for printing' }).click();
  await expect(page.getByRole('article')).toHaveCount(tours.length);
  await page.waitForLoadState();
  await page.evaluate(() => document.fonts.ready);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(tours.length);
});
