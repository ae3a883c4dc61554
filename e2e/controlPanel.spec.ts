import { shown } from './support/onScreen';
import { publishShortEdition } from './support/shortEdition';
import { expect, test } from './support/test';

test('the app in a wide window, beside its control panel', async ({ phone, server }) => {
  await publishShortEdition(server);
  await server.setReceipts('outage');
  const page = await phone.install({ width: 1280, height: 900 });

  await test.step('the panel shows how the server treats receipts', async () => {
    await expect(page.getByRole('radio', { name: 'Outage (503)' })).toBeChecked();
  });

  await test.step('a double click on "Unlock with Pro" buys nothing', async () => {
    await phone.open(`/tour/${server.tours().find(({ isFree }) => !isFree).id}`);
    await page.getByRole('button', { name: 'Unlock with Pro' }).click();
    await page.getByRole('button', { name: /^Subscribe for €/ }).hover();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
    await page.getByRole('radio', { name: 'Britain' }).click();
    await expect(shown(page, /^Subscribe for £/)).toBeVisible();
  });

  await test.step('a second tab waits until the first is closed', async () => {
    const second = await page.context().newPage();
    await second.goto(new URL(page.url()).origin);
    await expect(shown(second, 'Firnspur is open in another tab')).toBeVisible();
    await page.close();
    await expect(shown(second, `${server.tours().length} tours`)).toBeVisible();
  });
});
