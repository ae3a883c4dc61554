import { DAY_MS, MINUTE_MS } from '@core/time/calendar';
import { favouritesOf } from '@state/favourites';
import { preferencesOf } from '@state/preferences';
import { syncControlOf } from '@state/sync/syncControl';
import { aNotice, aRegion, aTour } from '@testing/builders';
import { press, renderApp, settled } from '@testing/phone/renderApp';
import { launched } from '@testing/phone/runningApp';
import { servicesWithContent } from '@testing/phone/servicesWithContent';
import { TEST_NOW } from '@testing/phone/testDevice';
import { fireEvent, screen } from '@testing-library/react-native';
import { weatherReply } from '../../../dev/weather/weatherReply';

const LINK = '/tour/firnkogel';
const seen = async (text) => expect(await screen.findByText(text)).toBeVisible();

async function scrollTo(name) {
  const heading = await screen.findByRole('heading', { name });
  fireEvent(heading, 'layout', { nativeEvent: { layout: { width: 360, y: 2500 } } });
  fireEvent.scroll(heading, {
    nativeEvent: { contentOffset: { y: 2000 }, layoutMeasurement: { height: 800 } },
  });
}

describe('a tour that cannot be read', () => {
  const tours = [aTour({ isFree: false })];

  test('shows its numbers, teaser and notices when locked, and nothing more', async () => {
    const notices = [aNotice({ from: '2020-12-20', to: '2021-04-30', yearly: true })];
    await renderApp(await servicesWithContent({ tours, notices }), LINK);
    for (const text of [
      '2,650 m',
      '1,150 m',
      'Ascent time',
      '3:30 h',
      'Moderate (WS)',
      'North',
      'Dec–Apr',
    ])
      await seen(text);
    await seen('Teaser of firnkogel.');
    await seen('Road closed · binding');
    await seen('Every year 20 Dec – 30 Apr · Concerns the parking');
    await seen('Last checked for new notices: just now');
    await seen('Unlock with Pro');
    expect(screen.queryByText(/Description of|Descent of|Talschluss|GPX/)).toBeNull();
  });

  test('locks while it is open once Pro cannot be confirmed, and asks for no payment', async () => {
    const services = await servicesWithContent({ tours, pro: true });
    services.online.set(false);
    await renderApp(services, LINK);
    await scrollTo('Ready to go?');
    await seen(/^Pro holds offline until \d+ Mar 2027/);

    await settled(() => services.clock.advance(34 * DAY_MS));
    await seen('Reconnect to confirm subscription');
    expect(screen.queryByText(/Descent of|Unlock with Pro/)).toBeNull();
  });

  test('is fetched again after a deletion as soon as there is a network, with a retry', async () => {
    const services = await servicesWithContent({ tours, pro: true });
    await syncControlOf(services).actions.deleteOfflineData();
    services.online.set(false);
    await renderApp(services, LINK);
    await seen('Not on this phone yet');
    expect(screen.queryByText('Unlock with Pro')).toBeNull();

    services.power.failAfterWrites(0, 'diskFull');
    await settled(() => services.online.set(true));
    await seen("Couldn't save the download");
    services.power.mend();
    await press('Try again');
    await seen('Descent of firnkogel.');
  });

  test('leads back to the list from an unknown id', async () => {
    const app = await renderApp(await servicesWithContent(), '/tour/withdrawn');
    await seen('Tour not found');
    await press('Back to the tours');
    expect(app.getPathname()).toBe('/');
  });
});

describe('an open tour', () => {
  const leg = { altitudesM: [1500, 2000, 2650], slopesDeg: [12, 36, null] };
  const profile = { ascent: leg, descent: leg };

  test("falls back to the book's language and says so, and calls unknown ground unknown", async () => {
    const tours = [aTour({ descentText: { de: 'Wie Aufstieg.' }, profile })];
    await renderApp(await servicesWithContent({ tours }), LINK);
    await seen('Wie Aufstieg.');
    await seen('Shown in German where the guide gave no translation.');
    await seen('Not known');
    expect(screen.queryByText('Steepest section')).toBeNull();

    const chart = screen.getByRole('adjustable', { name: /^Elevation profile from 1,500 m/ });
    const step = () =>
      fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    step();
    expect(chart).toHaveAccessibilityValue({ text: /^1.7\skm · 2,000\sm · Ground 36°$/ });
    step();
    expect(chart).toHaveAccessibilityValue({ text: /2,650\sm · Slope not known$/ });
  });

  test('tells its rose in words, and opens a steep section under slope shading', async () => {
    const section = {
      leg: 'ascent',
      fromM: 2100,
      toM: 2400,
      lowestM: 2200,
      highestM: 2350,
      slopeDeg: 38,
      aspect: 'NE',
      point: { lat: 47.02, lon: 11.005 },
    };
    const rose = [
      { fromM: 1500, toM: 2100, steepestDeg: {} },
      { fromM: 2100, toM: 2700, steepestDeg: { NE: 38, N: 31 } },
    ];
    const tours = [aTour({ profile, steepGround: { corridorM: 30, rose, sections: [section] } })];
    const services = await servicesWithContent({ tours });
    const app = await renderApp(services, LINK);
    await seen('Both ways at km 2.1–2.4');
    const spoken = '2,100–2,700 m: North 31°, North-east 38°. 1,500–2,100 m: none';
    expect(screen.getByRole('img', { name: spoken })).toBeVisible();

    await press('North-east · 2,200–2,350 m');
    expect(app.getPathname()).toBe(`${LINK}/map`);
    expect(preferencesOf(services).store.getState().slopeShading).toBe(true);
  });

  test.each([
    ['Show on map', 'map', 'Back'],
    ['Show on map', 'map', /^Firnkogel/],
    ['Conditions', 'conditions', 'Back'],
  ])('"%s" opens its %s above the page, and %s returns there', async (button, part, wayBack) => {
    const app = await renderApp(await servicesWithContent(), LINK);
    await seen('Show on map');
    await press(button);
    expect(app.getPathname()).toBe(`${LINK}/${part}`);
    await press(wayBack);
    expect(app.getPathname()).toBe(LINK);
    await press('Back');
    expect(app.getPathname()).toBe('/');
  });

  test('exports, navigates and shares in German with decimal points', async () => {
    const parking = { ...aTour().parking, name: 'P2 (Alm) & See', lat: 47.25 };
    const services = await servicesWithContent({
      tours: [aTour({ name: 'Kar & Joch <Nord>', parking })],
      region: aRegion({ sample: true }),
      preferences: { language: 'de' },
    });
    services.setup.platform = 'android';
    await renderApp(services, LINK);
    await seen('GPX exportieren');

    await press('GPX exportieren');
    expect(services.sharing.files[0].text).toContain('<trkpt lat="47.015000" lon="11.002000"');
    expect(services.sharing.files[0].text).toContain('Musterausgabe – nicht zur Navigation');
    await press('Anfahrt zum Parkplatz');
    expect(services.links.opened).toEqual([
      'geo:0,0?q=47.25000,11.00000(P2%20%28Alm%29%20%26%20See)',
    ]);

    await press('Plan teilen');
    await press('Zurück bis: später');
    await press('Teilen');
    expect(services.sharing.texts[0].split('\n')).toEqual([
      'Skitour: Kar & Joch <Nord>',
      'Gipfel: Firnkogel, 2.650\u00a0m (Firntal)',
      'Start: Sa., 6. Feb., 09:00',
      'Geplante Rückkehr: Sa., 6. Feb., 16:00',
      'Parkplatz: P2 (Alm) & See',
      'https://www.google.com/maps/dir/?api=1&destination=47.25000,11.00000',
      'Musterausgabe – nicht zur Navigation',
    ]);
  });
});

describe('ready to go', () => {
  const tours = [aTour(), aTour({ id: 'zirm', name: 'Zirm', summitAltitudeM: 2100 })];

  async function withFavourites(overrides) {
    const services = await servicesWithContent({ tours, map: true }, overrides);
    for (const { id } of tours) await favouritesOf(services).actions.toggle(id);
    return services;
  }

  async function weatherHost(url) {
    const { status, body } = weatherReply(Object.fromEntries(new URL(url).searchParams), TEST_NOW);
    return new Response(JSON.stringify(body), { status });
  }

  test('names a lost and a truncated photo offline, opens the text, and mends them online', async () => {
    const before = await withFavourites();
    const { files } = before.disk;
    const [lost, cut] = [...files.keys()].filter((path) => path.endsWith('.jpg'));
    files.delete(lost);
    files.set(cut, files.get(cut).slice(0, 100));
    before.online.set(false);
    const services = await launched(before.restart());

    await renderApp(services, '/favourites');
    await press('Ready to go?');
    await seen('Picture is missing or damaged');
    await seen('Firnkogel, Zirm');
    await press('Zirm');
    await seen('Descent of zirm.');
    expect(screen.queryByText('Picture is missing or damaged')).toBeNull();
    await scrollTo('Ready to go?');
    await seen('Picture is missing or damaged');

    await settled(() => services.online.set(true));
    await seen('Tour files verified');
    await seen('Offline map verified');
  });

  test("fetches the favourites' forecasts in one request an hour, and mends with one tap", async () => {
    const services = await withFavourites({ fetch: weatherHost });
    const asked = () => services.requests.filter(({ url }) => url.includes('/forecast')).length;
    const returnAfter = async (minutes) => {
      await settled(() => services.foreground.set(false));
      services.clock.advance(minutes * MINUTE_MS);
      await settled(() => services.foreground.set(true));
      await settled();
    };
    services.locator.setAccess({ status: 'unasked' });
    await renderApp(services, '/favourites');
    await seen('1 thing to do on this phone');
    await press('Turn on');
    await seen('This phone is set for no signal');
    await press('Ready to go?');
    await seen('Read the avalanche bulletin');

    await returnAfter(59);
    await seen('Forecast saved: 59 min ago');
    expect(asked()).toBe(1);
    await returnAfter(2);
    expect(asked()).toBe(2);
  });
});
