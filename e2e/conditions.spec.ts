import { HOUR_MS } from '@core/time/calendar';
import { seriousFindings } from './support/axe';
import { clockFrom } from './support/clock';
import { openTab, shown, tap } from './support/onScreen';
import { publishShortEdition } from './support/shortEdition';
import { expect, test } from './support/test';

test.beforeEach(({ server }) => publishShortEdition(server));

/** Saturday morning in the Alps, while New York still has Friday. */
const EARLY_SATURDAY = Date.parse('2027-02-06T02:00:00Z');

const weatherQueries = (server) =>
  server.requests
    .filter(({ url }) => url.startsWith('/v1/forecast'))
    .map(({ url }) => new URL(url, server.url).searchParams);

test('acceptance check 7: cached weather offline', async ({ phone, server }) => {
  let page = await phone.install({
    timeZone: 'America/New_York',
    controls: clockFrom(EARLY_SATURDAY),
  });
  await openTab(page, 'Conditions');
  await expect(shown(page, /^Now$/)).toBeVisible();
  await expect(page.getByRole('columnheader')).toHaveText([
    /^Today6 Feb/,
    /^Sun7 Feb/,
    /^Mon8 Feb/,
    /^Tue9 Feb/,
  ]);
  const values = await page.getByRole('cell').allTextContents();

  page = await phone.restart({ online: false, controls: clockFrom(EARLY_SATURDAY + 2 * HOUR_MS) });
  await openTab(page, 'Conditions');
  await expect(shown(page, "Couldn't update")).toBeVisible();
  await expect(shown(page, /Fetched at 03:0\d · 2\shours\sago/)).toBeVisible();
  await expect(page.getByRole('cell')).toHaveText(values);
  await expect(shown(page, /^Now$/)).toHaveCount(0);
  expect(await seriousFindings(page)).toEqual([]);

  await phone.setOnline(true);
  await expect(shown(page, /^Now$/)).toBeVisible();
  expect(weatherQueries(server)).toHaveLength(2);
});

test('acceptance check 8: bulletin offline', async ({ phone, server }) => {
  const page = await phone.install();
  const button = page.getByRole('button', { name: 'Avalanche bulletin' });
  const officialPage = shown(page, server.manifest().region.bulletinUrl.en);
  await phone.setOnline(false);
  await openTab(page, 'Conditions');
  await button.click();
  await expect(button).toContainText('Needs connection');
  await expect(shown(page, 'The bulletin is never saved')).toBeVisible();
  await expect(page).toHaveURL(/\/conditions$/);

  await phone.setOnline(true);
  await expect(button).toContainText('Official page');
  await button.click();
  await expect(officialPage).toBeVisible();
  await phone.setOnline(false);
  await expect(page.getByRole('heading', { name: 'Needs connection' })).toBeVisible();
  await expect(officialPage).toHaveCount(0);
});

test('the weather is for a tour from its page or from the picker, favourites first', async ({
  phone,
  server,
}) => {
  const tours = server.tours();
  const free = tours.findLast(({ isFree }) => isFree);
  const locked = tours.find(({ isFree }) => !isFree);
  const page = await phone.install();
  const place = page.getByRole('button', { name: 'Change the place' });

  await phone.open(`/tour/${free.id}`);
  await page.getByRole('switch', { name: `Favourite: ${free.name}` }).click();
  await tap(page, /^Conditions$/);
  await expect(shown(page, free.name)).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Freezing level between .*Summit.*Start/ }),
  ).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open-Meteo.com' })).toBeVisible();

  await tap(page, /^Back$/);
  await expect(page.getByRole('heading', { name: free.name })).toBeVisible();
  await tap(page, /^Back$/);
  await openTab(page, 'Conditions');
  await place.click();
  await expect(page.getByRole('radio').nth(1)).toContainText(free.name);
  expect(await seriousFindings(page)).toEqual([]);
  await page.getByRole('searchbox').fill(locked.name.toUpperCase());
  await page.getByRole('radio').getByText(locked.name, { exact: true }).click();
  await expect(place).toContainText(locked.name);
  await expect
    .poll(() => weatherQueries(server).map((query) => Number(query.get('elevation'))))
    .toContain(locked.summitAltitudeM);

  await place.click();
  await page.getByRole('radio', { name: 'Region centre' }).click();
  await expect(place).toContainText('Region centre');
});
