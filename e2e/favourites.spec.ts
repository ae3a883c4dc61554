import { seriousFindings } from './support/axe';
import { clockFrom } from './support/clock';
import { openTab, shown, tap } from './support/onScreen';
import { expect, test } from './support/test';

const EMPTY = 'No favourites yet – tap the star on a tour';

/** Stars the first tour of the list, and gives its name. */
async function starATour(page) {
  const star = page.getByRole('switch').first();
  await star.click();
  await expect(star).toBeChecked();
  return (await star.getAttribute('aria-label')).replace('Favourite: ', '');
}

const savedRow = (page) => page.getByRole('button', { name: /Added/ });

async function swipeLeft(page, distance) {
  await savedRow(page).hover({ position: { x: 300, y: 30 } });
  const { y } = await savedRow(page).boundingBox();
  await page.mouse.down();
  await page.mouse.move(300 - distance, y + 30, { steps: 24 });
  await page.mouse.up();
}

test('acceptance check 5: favourite survives a restart', async ({ phone }) => {
  // Half past midnight in Vienna, when it is still the day before in UTC.
  const controls = clockFrom(Date.parse('2027-02-06T00:30+01:00'));
  let page = await phone.install({ timeZone: 'Europe/Vienna', controls });
  await expect(page.getByRole('checkbox', { name: 'Favourites, 0' })).toBeVisible();
  const name = await starATour(page);
  // Writes take turns, so the star has been saved once the forecast has.
  await openTab(page, 'Favourites');
  await tap(page, 'Ready to go?');
  await expect(shown(page, 'Forecast saved')).toBeVisible();

  page = await phone.restart();
  await openTab(page, 'Favourites');
  await expect(savedRow(page)).toContainText(name);
  await expect(savedRow(page)).toContainText('Added 6 Feb 2027');
  expect(await seriousFindings(page)).toEqual([]);
});

test('acceptance check 6: favourites empty state', async ({ phone }) => {
  const page = await phone.install();
  const name = await starATour(page);
  await openTab(page, 'Favourites');

  await swipeLeft(page, 24);
  await expect(savedRow(page), 'a slip neither opens nor removes the tour').toBeVisible();
  await swipeLeft(page, 240);
  await expect(shown(page, EMPTY)).toBeVisible();

  await tap(page, 'Undo');
  await expect(savedRow(page)).toContainText(name);
});
