import { themeColours } from '@ui/tokens';
import { seriousFindings } from './support/axe';
import { openTab, shown, tap } from './support/onScreen';
import { publishShortEdition } from './support/shortEdition';
import { expect, test } from './support/test';

const LEAST_TARGET_DP = 44;
const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'searchbox'];
/** The map takes a tap near a pin, so a pin's own size does not count. */
const MAP_PIN = '.maplibregl-marker, .maplibregl-marker *';

const smallTargets = (page) =>
  page
    .locator(ROLES.map((role) => `[role="${role}"]:not(${MAP_PIN})`).join())
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls.flatMap((control) => {
          // A tap anywhere on its row flips a switch.
          const target = control.type === 'checkbox' ? control.closest('[tabindex]') : control;
          const { offsetWidth, offsetHeight } = target;
          const name = control.ariaLabel ?? control.textContent;
          return Math.min(offsetWidth, offsetHeight) < least
            ? [`${name}: ${offsetWidth} × ${offsetHeight}`]
            : [];
        }),
      LEAST_TARGET_DP,
    );

async function switchTheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const ground = `rgb(${Buffer.from(themeColours[colorScheme].ground.slice(1), 'hex').join(', ')})`;
  await page.waitForFunction(
    (colour) =>
      [...document.querySelectorAll('div')].some((view) => view.style.backgroundColor === colour),
    ground,
  );
}

/** Checks the screen that shows these words. The dark theme changes nothing but colours. */
async function inspect(page, words) {
  await expect(shown(page, words).first()).toBeVisible();
  expect.soft(await smallTargets(page), `targets at "${words}"`).toEqual([]);
  expect.soft(await seriousFindings(page), `light at "${words}"`).toEqual([]);
  await switchTheme(page, 'dark');
  expect.soft(await seriousFindings(page, ['color-contrast']), `dark at "${words}"`).toEqual([]);
  await switchTheme(page, 'light');
}

async function inspectSheet(page, opener, words, closer = 'Close') {
  const sheet = page.getByRole('dialog').or(page.getByRole('alertdialog'));
  await tap(page, opener);
  await inspect(page, words);
  await sheet.getByRole('button', { name: closer }).click();
  await expect(sheet).toBeHidden();
}

async function inspectScreen(page, opener, words, closer = /^Back$/) {
  await tap(page, opener);
  await inspect(page, words);
  await tap(page, closer);
}

test('no screen or sheet has a serious axe finding or a small target, light or dark', async ({
  phone,
  server,
}) => {
  await publishShortEdition(server);
  const [free, locked] = [true, false].map((wanted) =>
    server.tours().find(({ isFree }) => isFree === wanted),
  );
  const page = await phone.launch({ width: 320, height: 640 });

  await test.step('first launch', async () => {
    await inspect(page, 'Step 1 of 2');
    await tap(page, 'I understand');
    await inspect(page, 'Step 2 of 2');
    await tap(page, 'Allow location');
    await phone.downloaded();
  });

  await test.step('list', async () => {
    await inspect(page, /^\d+ tours/);
    await inspectSheet(page, 'Filters', /^Show \d+ tours/);
    await inspectSheet(page, 'Sort by', 'A to Z');
    await openTab(page, 'Favourites');
    await inspect(page, 'No favourites yet');
  });

  await test.step('a locked tour', async () => {
    await phone.open(`/tour/${locked.id}`);
    await page.getByRole('switch').click();
    await inspect(page, 'Unlock with Pro');
    await inspectScreen(page, 'Unlock with Pro', /^Subscribe for/, /^Close$/);
    await inspectScreen(page, 'Conditions', /^Now$/);
    await tap(page, /^Back$/);
    await tap(page, 'Ready to go?');
    await inspect(page, 'Forecast saved');
  });

  await test.step('conditions', async () => {
    await openTab(page, 'Conditions');
    await inspect(page, /^Now$/);
    await inspectScreen(page, 'Change the place', 'Choose a place');
    await inspectScreen(page, 'Avalanche bulletin', server.manifest().region.bulletinUrl.en);
  });

  await test.step('settings', async () => {
    await openTab(page, 'Settings');
    await inspect(page, 'Storage used');
    await inspectSheet(page, 'Delete offline data', 'Delete offline data?', 'Cancel');
    await inspectScreen(page, 'Safety notice', 'guidance only');
    await inspectScreen(page, 'Emergency card', 'Decimal degrees');
    await inspectScreen(page, 'About and imprint', /^Data credits$/);
    await inspectScreen(page, 'Privacy', 'We collect nothing');
  });

  await test.step('an open tour', async () => {
    await phone.open(`/tour/${free.id}`);
    await page.getByRole('heading', { name: 'Ready to go?' }).scrollIntoViewIfNeeded();
    await inspect(page, 'Tour files verified');
    await inspectScreen(page, 'Show on map', 'SOS');
    await inspectScreen(page, 'Follow tour', 'To the summit');
    await inspectSheet(page, 'Share a plan', 'Expected return');
    await tap(page, /^Back$/);
  });

  await test.step('map', async () => {
    await openTab(page, 'Map');
    await page
      .getByRole('button', { name: /^\d+ tours$/ })
      .first()
      .waitFor();
    await inspect(page, 'SOS');
    await inspectSheet(page, 'Map layers', 'Slope shading');
    await inspectSheet(page, 'Map data', server.manifest().region.credits[0]);
  });
});
