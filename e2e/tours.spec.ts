import { seriousFindings } from './support/axe';
import { shown, tap } from './support/onScreen';
import { expect, test } from './support/test';

const opening = (text) => text.en.split('\n')[0];

async function findRow(page, { name }) {
  await page.getByRole('searchbox').fill(name);
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
}

test('acceptance check 1: free user opens a locked tour', async ({ phone, server }) => {
  const tour = server.tours().find(({ isFree }) => !isFree);
  const page = await phone.launch();
  await tap(page, 'I understand');
  await tap(page, 'Not now');

  const row = await findRow(page, tour);
  await expect(row).toHaveAccessibleName(/Needs Pro/);
  expect(await seriousFindings(page)).toEqual([]);
  await row.click();

  await expect(shown(page, opening(tour.teaser))).toBeVisible();
  await expect(page.getByRole('button', { name: 'Unlock with Pro' })).toBeVisible();
  await expect(page.getByText(opening(tour.descentText))).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Descent' })).toHaveCount(0);
});

test('acceptance check 3: offline access to a free tour', async ({ phone, server }) => {
  const tour = server
    .tours()
    .find(({ isFree, steepGround }) => isFree && steepGround?.sections.length);
  const page = await phone.install();
  await phone.setOnline(false);
  phone.requests.length = 0;
  await (await findRow(page, tour)).click();

  for (const text of [tour.description, tour.ascentText, tour.descentText, tour.parking.notes]) {
    await expect(shown(page, opening(text))).toBeVisible();
  }
  await expect(page.getByText(tour.parking.name, { exact: true })).toBeVisible();

  await test.step('its picture is there too, credited as drawn', async () => {
    await expect(page.getByRole('img', { name: /^Drawing of/ })).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
    await expect(shown(page, 'Drawn from the terrain model')).toBeVisible();
  });

  await test.step('dragging the profile to its end reads the top of the ascent', async () => {
    const profile = page.getByRole('slider', { name: /^Elevation profile/ });
    await profile.hover();
    const { x, y, width, height } = await profile.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width, y + height / 2, { steps: 4 });
    await page.mouse.up();
    const top = tour.profile.ascent.altitudesM.at(-1).toLocaleString('en-GB');
    await expect(shown(page, `km · ${top} m`)).toBeVisible();
  });

  await shown(page, 'Ready to go?').scrollIntoViewIfNeeded();
  await expect(shown(page, 'Tour files verified')).toBeVisible();
  expect(await seriousFindings(page)).toEqual([]);
  expect(phone.requests.map((request) => request.url())).toEqual([]);
});
