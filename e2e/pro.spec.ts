import { sumOf } from '@core/numbers';
import { DAY_MS, HOUR_MS } from '@core/time/calendar';
import { TEST_NOW } from '@testing/phone/testDevice';
import { seriousFindings } from './support/axe';
import { clockFrom } from './support/clock';
import { openTab, shown, tap } from './support/onScreen';
import { rangesAsked } from './support/rangesAsked';
import { subscribedStore } from './support/subscriber';
import { publishShortEdition } from './support/shortEdition';
import { expect, test } from './support/test';

test.beforeEach(({ server }) => publishShortEdition(server));

const proTour = (server) => server.tours().find(({ isFree }) => !isFree);
const descentOf = (page, tour) => shown(page, tour.descentText.en.split('\n')[0]);

test('acceptance check 2: purchase unlocks the tour', async ({ phone, server }) => {
  const tour = proTour(server);
  const page = await phone.install();
  await phone.open(`/tour/${tour.id}`);
  await tap(page, 'Unlock with Pro');
  await expect(shown(page, `All ${server.manifest().tourIds.length} tours`)).toBeVisible();
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  expect(await seriousFindings(page)).toEqual([]);

  await tap(page, /^Subscribe for .* a month/);
  await expect(descentOf(page, tour)).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/tour/${tour.id}$`));
  await tap(page, /^Back$/);
  await openTab(page, 'Settings');
  await expect(shown(page, 'Pro – active')).toBeVisible();
});

test('acceptance check 10: restore on reinstall', async ({ phone, server }) => {
  const tour = proTour(server);
  const before = await phone.launch({ store: subscribedStore(), online: false });
  await expect(before.getByRole('button', { name: 'I understand' })).toBeVisible();
  await phone.uninstall();

  const page = await phone.install({ online: true });
  await phone.open(`/tour/${tour.id}`);
  await tap(page, 'Unlock with Pro');
  await tap(page, 'Restore purchases');
  await expect(descentOf(page, tour)).toBeVisible();
});

test('acceptance check 12: entitlement expires offline', async ({ phone, server }) => {
  const tour = proTour(server);
  const pastExpiry = (ms) => phone.setControls(clockFrom(TEST_NOW + 30 * DAY_MS + ms));
  let page = await phone.install({ store: subscribedStore() });
  await phone.setOnline(false);

  await test.step('the lock follows the clock while the tour is open', async () => {
    await pastExpiry(71 * HOUR_MS);
    await phone.open(`/tour/${tour.id}`);
    await expect(descentOf(page, tour)).toBeVisible();
    await pastExpiry(4 * DAY_MS);
    await expect(shown(page, 'Reconnect to confirm subscription')).toBeVisible();
    await expect(descentOf(page, tour)).toHaveCount(0);
    await expect(shown(page, 'Unlock with Pro')).toHaveCount(0);
  });

  await test.step('a restart keeps it, and the store then confirms the end', async () => {
    page = await phone.restart({}, `/tour/${tour.id}`);
    await expect(shown(page, 'Reconnect to confirm subscription')).toBeVisible();
    await phone.setOnline(true);
    await expect(shown(page, 'Unlock with Pro')).toBeVisible();
  });
});

test('a 503 offers a retry, and a 403 locks Pro but keeps its files', async ({ phone, server }) => {
  const tour = proTour(server);
  const page = await phone.install();
  await server.setReceipts('outage');
  await phone.open(`/tour/${tour.id}`);
  await tap(page, 'Unlock with Pro');
  await tap(page, /^Subscribe for/);
  await expect(shown(page, 'The server has a fault')).toBeVisible();
  await expect(shown(page, 'Unlock with Pro')).toHaveCount(0);

  await server.setReceipts('check');
  await tap(page, 'Try again');
  await expect(descentOf(page, tour)).toBeVisible();

  await phone.setOnline(false);
  await server.setReceipts('refuse');
  await server.publish((edition) => {
    edition.tours.findLast(({ tour: { isFree } }) => !isFree).tour.ascentText.en = 'Revised.';
    return edition;
  });
  server.requests.length = 0;
  await phone.setOnline(true);
  await expect(shown(page, "Your subscription wasn't accepted")).toBeVisible();
  await expect(descentOf(page, tour)).toHaveCount(0);

  await server.setReceipts('check');
  await tap(page, 'Restore purchases');
  await expect(descentOf(page, tour)).toBeVisible();
  await phone.downloaded();
  const { proContentUrl, archives } = server.manifest();
  const askedBytes = sumOf(rangesAsked(server, proContentUrl).map(({ start, end }) => end - start));
  expect(askedBytes).toBeLessThan(archives.pro.bytes / 10);
});

test('the paywall can be used at 320 dp in German with the largest text', async ({ phone }) => {
  const page = await phone.install({ language: 'de', width: 320, height: 568 });
  await phone.open('/paywall');
  const buy = page.getByRole('button', { name: /abonnieren$/ });
  const controls = [
    page.getByRole('button', { name: 'Schließen' }),
    page.getByRole('radio', { name: /^Monatlich/ }),
    page.getByRole('radio', { name: /^Jährlich/ }),
    buy,
    page.getByRole('button', { name: /^Käufe/ }),
    page.getByRole('link', { name: /^Nutzungs/ }),
    page.getByRole('link', { name: /^Datenschutz/ }),
  ];
  for (const textScale of [2, 3.1]) {
    await phone.setControls({ textScale });
    for (const control of controls) {
      await control.scrollIntoViewIfNeeded();
      await expect(control).toBeInViewport({ ratio: 0.99 });
    }
  }
  await buy.click();
  await expect(page.getByRole('tab', { name: 'Liste' })).toBeVisible();
});
