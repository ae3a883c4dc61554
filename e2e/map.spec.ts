import { measured, pointAlong } from '@core/geo/measuredLine';
import { seriousFindings } from './support/axe';
import { expectDrawn, expectTerrain } from './support/mapPixels';
import { openTab, shown, tap } from './support/onScreen';
import { publishShortEdition } from './support/shortEdition';
import { expect, test } from './support/test';

const OFFLINE_BANNER = 'Offline – base map may be missing';

function halfwayUp({ ascentLine }) {
  const ascent = measured(ascentLine);
  return pointAlong(ascent, ascent.lengthM / 2);
}

async function openFromList(page, tour) {
  await page.getByRole('searchbox').fill(tour.name);
  await page
    .getByRole('button', { name: `${tour.name} Summit` })
    .first()
    .click();
}

/** The start markers that are in sight and under no control. */
const markerHeads = (page) =>
  page.getByRole('button', { name: /^(\d+ tours$|Start of)/ }).evaluateAll((markers) =>
    markers.flatMap((marker) => {
      const { left, top, width } = marker.getBoundingClientRect();
      const count = Number(marker.textContent) || 1;
      const head = { x: left + width / 2, y: top + width / 2, count };
      return marker.contains(document.elementFromPoint(head.x, head.y)) ? [head] : [];
    }),
  );

/** Taps the largest cluster in sight, again and again, until one lists its tours. */
async function descendClusters(page) {
  const sharedStart = page.getByRole('dialog', { name: /tours start here/ });
  await expect(async () => {
    const heads = await markerHeads(page);
    const [largest] = heads.sort((a, b) => b.count - a.count);
    if (largest) await page.mouse.click(largest.x, largest.y);
    await expect(sharedStart).toBeVisible({ timeout: 1000 });
  }).toPass({ intervals: [0], timeout: 90_000 });
  await sharedStart.getByRole('button', { name: 'Close', exact: true }).click();
}

async function dragEastwards(page) {
  const ring = page.getByRole('img', { name: 'Marked place' });
  const { x, y } = await ring.boundingBox();
  await page.mouse.move(x - 100, y + 100);
  await page.mouse.down();
  await page.mouse.move(x, y + 100, { steps: 4 });
  await expect.poll(async () => (await ring.boundingBox()).x).toBeGreaterThan(x + 50);
  await page.mouse.up();
}

/** From the overview to a single slope, and to the outermost summits on all four sides. */
async function roamRegion(phone, tours) {
  const { page } = phone;
  await openTab(page, 'Map');
  await expect(page.getByRole('img', { name: /^Scale: \d+\skm/ })).toBeVisible();
  await expectTerrain(page);
  await descendClusters(page);

  const tops = tours.map(({ ascentLine }) => ascentLine.at(-1));
  const outermost = [0, 1].flatMap((axis) => {
    const inOrder = tops.toSorted((a, b) => a[axis] - b[axis]);
    return [inOrder[0], inOrder.at(-1)];
  });
  const slopeScale = page.getByRole('img', { name: 'Scale: 200 m' });
  for (const [lat, lon] of outermost) {
    await page.getByRole('button', { name: 'Zoom out' }).dblclick();
    await expect(slopeScale).toBeHidden();
    await phone.open(`/map?lat=${lat}&lon=${lon}`);
    await expect(slopeScale).toBeVisible();
    await expectTerrain(page);
  }
  await dragEastwards(page);
}

test('acceptance check 4: map with no network', async ({ phone, server }) => {
  const tour = server.tours().find(({ isFree }) => isFree);
  const position = halfwayUp(tour);
  const page = await phone.install({ controls: { position } });
  await phone.setOnline(false);

  await openFromList(page, tour);
  await tap(page, 'Show on map');
  await expect(shown(page, OFFLINE_BANNER)).toBeVisible();
  await expectDrawn(page, tour, position);
  expect(await seriousFindings(page)).toEqual([]);

  await tap(page, 'Map layers');
  await page.getByRole('radio', { name: 'Standard' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expectDrawn(page, tour, position);
});

test('acceptance check 9: location denied', async ({ phone, server }) => {
  // Without a base map too, which the lines and the dot must not need.
  await server.publish((edition) => ({ ...edition, map: null }));
  const tour = server.tours().find(({ isFree }) => isFree);
  const position = halfwayUp(tour);
  const page = await phone.install({ controls: { position, locationAccess: 'denied' } });

  await page.getByRole('button', { name: /^Sort by/ }).click();
  await expect(page.getByRole('radio', { name: /^Distance/ })).toBeDisabled();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await openTab(page, 'Map');
  await expect(page.getByRole('button', { name: /^\d+ tours$/ }).first()).toBeVisible();
  await expect(page.getByRole('img', { name: /position/ })).toHaveCount(0);
  await tap(page, 'No access to your location Open settings');
  await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible();

  await phone.setControls({ locationAccess: 'precise' });
  await expect(page.getByRole('img', { name: 'Your position' })).toBeVisible();

  const allowed = await phone.restart({}, `/map?tour=${tour.id}`);
  await expectDrawn(allowed, tour, position);
});

test('the whole sample region pans and zooms with no request made', async ({ phone, server }) => {
  const page = await phone.install();
  await phone.setOnline(false);
  phone.requests.length = 0;
  await roamRegion(phone, server.tours());

  await page.getByRole('switch', { name: 'Slope shading' }).click();
  await expect(page.getByRole('img', { name: /^Slope angles/ })).toBeVisible();
  expect(await seriousFindings(page)).toEqual([]);
  expect(phone.requests.map((request) => request.url())).toEqual([]);
});

test('on the move on a small phone, no button covers the scale or the credits', async ({
  phone,
  server,
}) => {
  await publishShortEdition(server);
  const tour = server.tours().find(({ isFree }) => isFree);
  const controls = { position: halfwayUp(tour), textScale: 3.1 };
  const page = await phone.install({ width: 320, height: 568, controls });
  await phone.open(`/follow/${tour.id}`);
  await tap(page, 'Map layers');
  await shown(page, 'Slope shading').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  const buttons = page.getByRole('button', { name: /^(Back$|SOS|Map layers|Centre on|Zoom)/ });
  const credits = page.getByRole('button', { name: 'Map data' });
  async function clearanceDp() {
    const bottoms = await buttons.evaluateAll((all) =>
      all.map((button) => button.getBoundingClientRect().bottom),
    );
    return (await credits.boundingBox()).y - Math.max(...bottoms);
  }
  await expect(buttons).toHaveCount(6);
  await expect.poll(clearanceDp).toBeGreaterThanOrEqual(0);
  await phone.setOnline(false);
  await expect(shown(page, OFFLINE_BANNER)).toBeVisible();
  await expect.poll(clearanceDp).toBeGreaterThanOrEqual(0);
});

test.describe('Davos', () => {
  test.use({ edition: 'davos' });

  test('after a restart with no network, the whole region is there and Sulzfluh opens in full', async ({
    phone,
    server,
  }, testInfo) => {
    const tours = server.tours();
    const tour = tours.find(({ name }) => name === 'Sulzfluh');
    const position = halfwayUp(tour);
    await phone.install({ controls: { position } });
    const page = await phone.restart({ online: false });
    await expect(page.getByText('153 tours').first()).toBeVisible();

    phone.requests.length = 0;
    await roamRegion(phone, tours);
    expect(phone.requests.map((request) => request.url())).toEqual([]);

    await openTab(page, 'List');
    await openFromList(page, tour);
    for (const text of [tour.description.en, tour.ascentText.en, tour.descentText.en]) {
      for (const paragraph of text.split(/\n+/))
        await expect(page.getByText(paragraph).first()).toBeVisible();
    }
    await expect(page.getByText(tour.parking.name, { exact: true })).toBeVisible();
    await page.screenshot({ path: testInfo.outputPath('tour.png') });

    await tap(page, 'Show on map');
    await expect(shown(page, OFFLINE_BANNER)).toBeVisible();
    await expectDrawn(page, tour, position);
    await page.screenshot({ path: testInfo.outputPath('map.png') });
  });
});
