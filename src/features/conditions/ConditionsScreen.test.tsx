import { DAY_MS, HOUR_MS, MINUTE_MS } from '@core/time/calendar';
import { BulletinWebView } from '@lib/bulletin/BulletinWebView';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { aRegion, aTour } from '@testing/builders';
import { renderApp, settled } from '@testing/phone/renderApp';
import { servicesWithContent } from '@testing/phone/servicesWithContent';
import { NativeModules } from 'react-native';
import { replyTo } from '../../../dev/weather/weatherForTests';

/** Each second lets one more step of reading, fetching and retrying reach the screen. */
async function fullySettled(change) {
  await settled(change);
  for (let step = 0; step < 2; step++) await settled();
}

async function openConditions({ at, link = '/conditions', answer, ...content } = {}) {
  const weather = { answer };
  const fetch = async (url) => {
    const { body } = replyTo(url, services.clock.now());
    const { status = 200, text = JSON.stringify(body) } = (await weather.answer?.(body)) ?? {};
    return { status, ok: status === 200, text: async () => text };
  };
  const services = await servicesWithContent(content, {
    fetch,
    views: { Bulletin: BulletinWebView },
  });
  if (at) services.clock.set(at);
  await renderApp(services, link);
  await fullySettled();
  return { ...services, weather };
}

describe('the weather', () => {
  test.each(['Europe/Vienna', 'America/New_York', 'Pacific/Auckland'])(
    "keeps the days of a region in %s, whatever the phone's zone",
    async (timeZone) => {
      await openConditions({ region: aRegion({ timeZone }), at: '2027-02-06T05:30:00Z' });
      const [today, , , last] = screen.getAllByRole('columnheader');
      expect(today).toHaveTextContent(/^Today6 Feb/);
      expect(last).toHaveTextContent(/^Tue9 Feb/);
      expect(screen.getByLabelText(/^Sat,? 6 Feb, Snowfall/)).toBeOnTheScreen();
    },
  );

  test("of Thursday shows real dates and no 'now' on Saturday, and is out of date a week later", async () => {
    const { online, clock } = await openConditions({ at: '2027-02-04T13:20:00Z' });
    expect(screen.getByText('Now')).toBeOnTheScreen();

    await fullySettled(() => [online.set(false), clock.advance(2 * DAY_MS)]);
    expect(screen.getByText('Fetched at 14:20 on 4 Feb · 2 days ago')).toBeOnTheScreen();
    expect(screen.getAllByRole('columnheader')[0]).toHaveTextContent(/^Today6 Feb/);
    expect(screen.queryByText(/^(Now|At \d.*|5 Feb|Snowfall, last 3 days)$/)).toBeNull();

    await fullySettled(() => clock.advance(7 * DAY_MS));
    expect(screen.getByText('This forecast is out of date')).toBeOnTheScreen();
    expect(screen.queryByRole('cell')).toBeNull();
  });

  test.each([
    ['429', { status: 429, text: '{"error":true}' }, 1],
    ['500', { status: 500, text: '' }, 2],
    ['a login page', { text: '<html></html>' }, 1],
    ['silence', new Promise(() => {}), 1],
  ])('stays, with "Couldn\'t update", when its renewal meets %s', async (_, answer, tries) => {
    const { clock, weather, requests } = await openConditions();
    weather.answer = () => answer;
    await fullySettled(() => clock.advance(2 * HOUR_MS));
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
    expect(screen.getByText("Couldn't update")).toBeOnTheScreen();
    expect(screen.getByText('Fetched at 09:00 · 2 hours ago')).toBeOnTheScreen();
    expect(requests).toHaveLength(1 + tries);

    weather.answer = undefined;
    await fullySettled(() => fireEvent.press(screen.getByText('Try again')));
    expect(screen.getByText('Fetched at 11:00 · just now')).toBeOnTheScreen();
    expect(screen.queryByText("Couldn't update")).toBeNull();
  });

  test('is unavailable without a cache, and comes by itself on reconnect', async () => {
    const { online, weather } = await openConditions({ answer: () => ({ status: 400 }) });
    expect(screen.getByText('Weather unavailable – try again')).toBeOnTheScreen();
    weather.answer = undefined;
    await fullySettled(() => online.set(false));
    await fullySettled(() => online.set(true));
    expect(screen.getByText('Now')).toBeOnTheScreen();
  });

  test('shows a dash for a missing value, and a trace of snow as more than none', async () => {
    await openConditions({
      answer: ({ daily }) => void (daily.snowfall_sum = [null, 5, 5, null, 0, 0.28, 12.4, 0]),
    });
    const cells = screen.getAllByLabelText(/Snowfall:/);
    ['–', '0', '0.3', '12'].forEach((text, at) => expect(cells[at]).toHaveTextContent(text));
    expect(screen.getAllByText('–')).toHaveLength(2);
  });

  test("of a locked tour is its summit's, with no guess at the start", async () => {
    const ascent = { altitudesM: [1480, 2650], slopesDeg: [null, null] };
    const tours = [
      aTour(),
      aTour({ id: 'paid', isFree: false, profile: { ascent, descent: ascent } }),
    ];
    const { requests } = await openConditions({ tours, link: '/conditions?tour=paid' });
    expect(requests[0].url).toContain('latitude=47.03&longitude=11.01&elevation=2650');
    expect(screen.getByLabelText(/^Freezing level between .*\. Summit 2,650.m$/)).toBeOnTheScreen();
  });
});

describe('the bulletin', () => {
  const webView = () => screen.root.findAll(({ type }) => type === 'RNCWebView')[0];
  const report = (event, nativeEvent) =>
    fullySettled(() =>
      webView().props[event]({ nativeEvent, persist() {}, isDefaultPrevented: () => false }),
    );

  async function openBulletin(language = 'en') {
    return openConditions({ link: '/bulletin', preferences: { language } });
  }

  test("opens in the app's language, in a web view that keeps nothing", async () => {
    await openBulletin('de');
    expect(webView().props).toMatchObject({
      newSource: { uri: 'https://bulletin.test/de' },
      incognito: true,
      cacheEnabled: false,
      cacheMode: 'LOAD_NO_CACHE',
    });
  });

  test('goes in the background and offline, and is loaded anew after each', async () => {
    const { foreground, online } = await openBulletin();
    for (const signal of [foreground, online]) {
      await report('onLoadingFinish', {});
      expect(screen.queryByText('Loading the bulletin…')).toBeNull();
      await fullySettled(() => signal.set(false));
      expect(webView()).toBeUndefined();
      expect(screen.queryByText('Needs connection') !== null).toBe(signal === online);
      await fullySettled(() => signal.set(true));
      expect(screen.getByText('Loading the bulletin…')).toBeOnTheScreen();
    }
  });

  test('is covered after any failure, even one that follows "loaded"', async () => {
    await openBulletin();
    for (const failure of ['onLoadingError', 'onHttpError', 'onContentProcessDidTerminate']) {
      await report('onLoadingFinish', {});
      await report(failure, {});
      expect(screen.getByText("Couldn't load the bulletin")).toBeOnTheScreen();
      expect(webView()).toBeUndefined();
      fireEvent.press(screen.getByText('Try again'));
    }
  });

  test('sends other hosts and new windows out of the app', async () => {
    const verdicts = [];
    NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier = (loads) =>
      verdicts.push(loads);
    const { links } = await openBulletin();
    for (const url of [
      'https://bulletin.test/map',
      'https://bulletin.test.other.test/',
      'app://x',
    ]) {
      await report('onShouldStartLoadWithRequest', { url });
    }
    await report('onOpenWindow', { targetUrl: 'https://bulletin.test/print.pdf' });
    expect(verdicts).toEqual([true, false, false]);
    expect(links.opened).toEqual([
      'https://bulletin.test.other.test/',
      'https://bulletin.test/print.pdf',
    ]);
  });
});
