import { DAY_MS, MINUTE_MS } from '@core/time/calendar';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { aRegion, aTour } from '@testing/builders';
import { renderApp, settled } from '@testing/phone/renderApp';
import { servicesWithContent } from '@testing/phone/servicesWithContent';
import { afterPayment } from '../../../dev/store/storeSwitches';
import { manageSubscriptionUrl } from './storeLinks';

const tours = [
  aTour(),
  aTour({ id: 'second', isFree: false }),
  aTour({ id: 'third', isFree: false }),
];

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function pressText(text) {
  await settled(() => fireEvent.press(screen.getByText(text)));
  await settled();
}

async function openSettings(content = {}) {
  const services = await servicesWithContent({ tours, ...content });
  await renderApp(services, '/settings');
  return services;
}

async function openPaywall(content) {
  const services = await openSettings(content);
  await pressText('Unlock with Pro');
  return services;
}

test('the offer has real counts, and a double tap buys the chosen plan once', async () => {
  const { store } = await openPaywall();
  shows('All 3 tours instead of 1');
  shows(/Renews automatically.*Without Pro, 1 tour,/);
  const bought = [];
  store.subscribe(({ subscription }) => bought.push(subscription.productId));

  await pressText('Yearly');
  const button = screen.getByText(/^Subscribe for €.24,99 a year$/);
  await settled(() => [fireEvent.press(button), fireEvent.press(button)]);
  expect(bought).toEqual(['pro.yearly']);
  shows('Paid until 6 Feb 2028');
});

test('cancelling is silent, failure and silence are told, and a late approval unlocks', async () => {
  const { store, clock } = await openPaywall();
  const failed = "The store didn't confirm the purchase";
  function buyWhile(answer) {
    store.setState({ answer });
    return pressText(/^Subscribe for/);
  }

  await buyWhile('fail');
  shows(failed);
  await buyWhile('cancel');
  expect(screen.queryByText(failed)).toBeNull();
  await buyWhile('hang');
  expect(screen.getByRole('button', { name: 'Close' })).toBeEnabled();
  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));
  shows(failed);
  await buyWhile('pending');
  shows('The purchase awaits approval');

  await settled(() => store.setState(afterPayment('pro.monthly', clock.now())));
  shows('Pro – active');
});

test('a purchase with no network blames the connection, and speaks of no charge', async () => {
  const { store, online } = await openPaywall();
  store.setState({ answer: 'fail' });
  await settled(() => online.set(false));
  await pressText(/^Subscribe for/);
  shows("Couldn't reach the store");
  expect(screen.queryByText(/If you were charged/)).toBeNull();
});

test('a store that refuses gives an error and a way to try again', async () => {
  const { store } = await openSettings();
  store.setState({ answer: 'fail' });
  await pressText('Unlock with Pro');
  shows('The store is unavailable');
  await pressText('Restore purchases');
  shows("Couldn't reach the store");

  store.setState({ answer: 'succeed', storefront: 'GB' });
  await pressText('Try again');
  shows('£4.49');
  await pressText('Restore purchases');
  shows('No active subscription found');
});

test("the legal links are the publisher's", async () => {
  const { links } = await openPaywall();
  await pressText('Terms of use');
  await pressText('Privacy policy');
  expect(links.opened).toEqual(['https://guide.test/terms', 'https://guide.test/privacy']);
});

test("without an imprint they are the store's terms and the app's privacy page", async () => {
  const { links } = await openPaywall({ region: aRegion({ sample: true, publisher: null }) });
  await pressText('Terms of use');
  await pressText('Privacy policy');
  expect(links.opened).toEqual([expect.stringContaining('https://www.apple.com/legal/')]);
  shows('We collect nothing about you');
  shows('bulletin.test');
});

test('Settings follows a subscription through grace, the offline days and its end', async () => {
  const { store, clock, online } = await openSettings({ pro: true });

  await settled(() =>
    store.setState({ subscription: { ...store.getState().subscription, state: 'grace' } }),
  );
  shows(/Check your payment method by 8 Mar 2027/);
  await settled(() => [online.set(false), clock.advance(31 * DAY_MS)]);
  shows(/^Go online by 1\d Mar/);
  await settled(() => clock.advance(3 * DAY_MS));
  shows('Reconnect to confirm subscription');
  expect(screen.queryByText('Unlock with Pro')).toBeNull();
  await settled(() => online.set(true));
  shows('Pro – expired');
  shows('Unlock with Pro');
});

test.each([
  ['ios', 'pro.yearly', 'https://apps.apple.com/account/subscriptions'],
  ['android', null, 'https://play.google.com/store/account/subscriptions'],
  [
    'android',
    'a&b',
    'https://play.google.com/store/account/subscriptions?package=app.id&sku=a%26b',
  ],
])('on %s, %s is managed at %s', (platform, productId, url) => {
  expect(manageSubscriptionUrl({ platform, appId: 'app.id' }, productId)).toBe(url);
});
