import { RECEIPT_HEADER } from '@core/content/archive';
import { spotAt, summitSpot } from '@core/weather/spot';
import { HOME_PARKING } from '../dev/sample/homeParking';
import { seriousFindings } from './support/axe';
import { openTab, shown, tap } from './support/onScreen';
import { expect, test } from './support/test';

/** What Chromium adds to every request by itself. */
const BROWSER_HEADER = /^(accept.*|connection|host|origin|pragma|referer|user-agent|sec-.*)$/;
/** The last is the dev entry's, and tells the weather host the simulated time. */
const OUR_HEADERS = ['range', 'cache-control', 'if-none-match', 'x-simulated-now'];
const WEATHER_PARAMETERS =
  'latitude longitude elevation current daily hourly past_days forecast_days timezone timeformat'.split(
    ' ',
  );

async function walkThroughTheApp(phone, tour) {
  const position = { lat: HOME_PARKING.lat + 0.00123, lon: HOME_PARKING.lon + 0.00321 };
  const page = await phone.launch({ controls: { position } });
  const dot = page.getByRole('img', { name: 'Your position' });
  await tap(page, 'I understand');
  await tap(page, 'Allow location');
  await phone.downloaded();

  await tap(page, /^Sort by/);
  await page.getByRole('radio', { name: /^Distance/ }).click();
  await openTab(page, 'Conditions');
  await expect(shown(page, /^Now$/)).toBeVisible();
  await tap(page, 'Avalanche bulletin');
  await tap(page, /^Back$/);

  await phone.open(`/tour/${tour.id}`);
  await page.getByRole('switch', { name: `Favourite: ${tour.name}` }).click();
  await tap(page, 'Unlock with Pro');
  await tap(page, /^Subscribe for/);
  await tap(page, /^Follow/);
  await expect(dot).toBeVisible();
  await tap(page, 'End tour');
  await tap(page, 'Show on map');
  await expect(dot).toBeVisible();
  await tap(page, /^Back$/);
  await expect(dot).toBeHidden();
  await tap(page, /^Back$/);
  await openTab(page, 'Favourites');
  await phone.open(`/conditions?tour=${tour.id}`);
  await expect(page.getByRole('img', { name: /^Freezing level.*Summit/ })).toBeVisible();

  await openTab(page, 'Settings');
  for (const title of ['Safety notice', 'Emergency', 'About and imprint', 'Privacy']) {
    await tap(page, title);
    await expect(page.getByRole('heading', { name: title }).first()).toBeVisible();
    if (/About|Privacy/.test(title)) expect(await seriousFindings(page)).toEqual([]);
    await tap(page, /^Back$/);
  }
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
}

test('a walk through the whole app sends no position, and no identifier but the receipt', async ({
  phone,
  server,
}) => {
  const tour = server.tours().find(({ isFree }) => !isFree);
  await walkThroughTheApp(phone, tour);

  // The weather host shares our server's address here.
  const targets = phone.requests.map(
    (request) => `${request.method()} ${new URL(request.url()).origin}`,
  );
  expect(new Set(targets)).toEqual(new Set([`GET ${server.url}`]));

  const { freeContentUrl, proContentUrl, mapContentUrl, region } = server.manifest();
  const contentUrls = new Set();
  const weatherPlaces = new Set();
  for (const { url, headers } of server.requests) {
    const others = Object.keys(headers).filter(
      (name) => !BROWSER_HEADER.test(name) && !OUR_HEADERS.includes(name),
    );
    expect(others).toEqual(url === proContentUrl ? [RECEIPT_HEADER] : []);

    const { pathname, searchParams } = new URL(url, server.url);
    if (pathname === '/v1/forecast') {
      expect([...searchParams.keys()]).toEqual(WEATHER_PARAMETERS);
      weatherPlaces.add([...searchParams.values()].slice(0, 3).join());
    } else {
      contentUrls.add(url);
    }
  }

  const spots = [spotAt(region.centre, region.centre.altitudeM), summitSpot(tour)];
  expect(weatherPlaces).toEqual(
    new Set(spots.map(({ lat, lon, altitudeM }) => `${lat},${lon},${altitudeM}`)),
  );
  expect(contentUrls).toEqual(new Set(['/manifest', freeContentUrl, proContentUrl, mapContentUrl]));
});
