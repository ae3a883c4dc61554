import { seriousFindings } from './support/axe';
import { shown, tap } from './support/onScreen';
import { expect, test } from './support/test';

test('a first launch with no network explains itself, and starts when the network comes', async ({
  phone,
  server,
}) => {
  const page = await phone.launch({ online: false });
  await expect(shown(page, /20\scm from your transceiver/)).toBeVisible();
  expect(await seriousFindings(page)).toEqual([]);
  await tap(page, 'I understand');
  await expect(shown(page, 'uses your location only while the app is open')).toBeVisible();
  await tap(page, 'Allow location');

  await expect(shown(page, 'Connect once to get the tours')).toBeVisible();
  await tap(page, 'Emergency card');
  await expect(shown(page, /112/).first()).toBeVisible();
  await tap(page, 'Back');

  await phone.setOnline(true);
  await expect(shown(page, `${server.manifest().tourIds.length} tours`)).toBeVisible();
});

test('the safety notice can be read and accepted in the largest German text on a small phone', async ({
  phone,
}) => {
  const page = await phone.launch({ language: 'de', width: 320, height: 568, online: false });
  const accept = page.getByRole('button', { name: 'Verstanden' });
  await accept.waitFor();

  for (const textScale of [2, 3.1]) {
    await phone.setControls({ textScale });
    for (const part of [
      shown(page, 'nur eine Orientierung'),
      shown(page, 'Bei der Suche'),
      accept,
    ]) {
      await part.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await expect(part).toBeInViewport({ ratio: 1 });
    }
  }
  await accept.click();
  await tap(page, 'Jetzt nicht');
  await expect(page.getByRole('tab', { name: 'Liste' })).toBeVisible();
});
