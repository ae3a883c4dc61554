import { noiseBytes } from '@testing/builders';
import { seriousFindings } from './support/axe';
import { openTab, shown, tap } from './support/onScreen';
import { rangesAsked } from './support/rangesAsked';
import { subscribedStore } from './support/subscriber';
import { publishShortEdition } from './support/shortEdition';
import { expect, test } from './support/test';

const REVISED = 'The descent as it was revised.';

/** Gives each Pro tour a new descent and a larger picture: over 2 MB to download. */
function revise(edition) {
  for (const entry of edition.tours.filter(({ tour }) => !tour.isFree)) {
    entry.tour.descentText.en = REVISED;
    entry.photo = Buffer.concat([entry.photo, noiseBytes(entry.tour.id, 100_000)]);
  }
  return edition;
}

test('acceptance check 11: interrupted content download', async ({ phone, server }) => {
  await publishShortEdition(server);
  const tour = server.tours().find(({ isFree }) => !isFree);
  await phone.install({ store: subscribedStore() });
  const { manifest } = await server.publish(revise);

  server.relay.cutAfter(1_400_000);
  let page = await phone.restart({}, '/settings');
  await expect(shown(page, "Couldn't reach the server")).toBeVisible();
  expect(server.relay.isCut).toBe(true);
  // Chromium logs a dropped loopback connection as a refused permission.
  expect(phone.complaints.splice(0).filter((line) => !line.includes('`loopback`'))).toEqual([]);
  const finished = rangesAsked(server, manifest.proContentUrl);
  const cut = finished.pop();
  expect(finished.length).toBeGreaterThanOrEqual(3);

  page = await phone.restart({ online: false }, `/tour/${tour.id}`);
  await expect(shown(page, tour.descentText.en.split('\n')[0])).toBeVisible();

  server.requests.length = 0;
  server.relay.mend();
  await phone.setOnline(true);
  await expect(shown(page, REVISED)).toBeVisible();

  const resumed = rangesAsked(server, manifest.proContentUrl);
  const overlaps = (a) => (b) => a.start < b.end && b.start < a.end;
  expect(resumed.filter((range) => finished.some(overlaps(range)))).toEqual([]);
  expect(resumed.some(overlaps(cut))).toBe(true);
});

test('offline data is deleted, refused for lack of space, cancelled and downloaded again', async ({
  phone,
  server,
}) => {
  const tours = server.tours();
  const page = await phone.install();
  const allFree = shown(page, `${tours.filter(({ isFree }) => isFree).length}/${tours.length}`);
  const none = shown(page, new RegExp(`^0/${tours.length}$`));
  const question = page.getByRole('alertdialog');
  await openTab(page, 'Settings');
  await expect(allFree).toBeVisible();
  expect(await seriousFindings(page)).toEqual([]);

  await test.step('deleting asks first', async () => {
    await tap(page, 'Delete offline data');
    await question.getByRole('button', { name: 'Cancel' }).click();
    await expect(question).toBeHidden();
    await expect(allFree).toBeVisible();
    await tap(page, 'Delete offline data');
    await question.getByRole('button', { name: 'Delete' }).click();
    await expect(shown(page, 'Offline data deleted')).toBeVisible();
    await expect(none).toBeVisible();
    await expect(shown(page, 'Not downloaded')).toBeVisible();
  });

  await test.step('with less than 50 MB free, nothing is fetched', async () => {
    await phone.setControls({ freeBytes: 49_000_000 });
    server.requests.length = 0;
    await tap(page, 'Download all');
    await expect(shown(page, /needs 50.0.MB free, and the phone has 49.0.MB/)).toBeVisible();
    expect(server.requests).toEqual([]);
  });

  await test.step('a download shows its progress, and can be cancelled and resumed', async () => {
    await phone.setControls({ freeBytes: null, network: 'slow' });
    await tap(page, 'Try again');
    await expect(page.getByRole('progressbar', { name: /^Downloading/ })).toBeVisible();
    await tap(page, 'Cancel');
    await expect(shown(page, 'Download stopped')).toBeVisible();
    await expect(shown(page, 'Not downloaded')).toBeVisible();

    await phone.setControls({ network: 'on' });
    await tap(page, 'Resume');
    await expect(shown(page, 'All free tours are on this phone.')).toBeVisible();
    await expect(allFree).toBeVisible();
  });
});
