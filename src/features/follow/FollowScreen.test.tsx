import { DAY_MS, HOUR_MS } from '@core/time/calendar';
import { preferencesOf } from '@state/preferences';
import { aFix, aTour } from '@testing/builders';
import { press, renderApp, settled } from '@testing/phone/renderApp';
import { servicesWithContent } from '@testing/phone/servicesWithContent';
import { TEST_NOW } from '@testing/phone/testDevice';
import { screen } from 'expo-router/testing-library';

const following = (services) => preferencesOf(services).store.getState().following;

async function followHalfway(overrides) {
  const services = await servicesWithContent({}, overrides);
  await renderApp(services, '/follow/firnkogel');
  const altitude = { metres: 2048, above: 'ellipsoid' };
  await settled(() => services.locator.emit(aFix({ lat: 47.015, lon: 11.002, altitude })));
  return services;
}

test('shows the corrected altitude, what is left, the arrival and the daylight', async () => {
  await followHalfway();
  expect(screen.getByText('Altitude 2,000 m')).toBeVisible();
  expect(screen.getByLabelText('To the summit')).toHaveTextContent(/1\.8 km.*1:50 h/);
  expect(screen.getByText("Arrival about 10:50 at the guide's pace")).toBeVisible();
  expect(screen.getByText(/^Daylight left 8:2\d h · sunset 17:2\d/)).toBeVisible();
});

test('derives nothing from a fix that has grown old, or from a rough one', async () => {
  const services = await followHalfway();
  await settled(() => services.clock.advance(31_000));
  expect(screen.getByText('GPS lost')).toBeVisible();
  expect(screen.getByText('Altitude –')).toBeVisible();
  expect(screen.getByLabelText('To the summit')).not.toHaveTextContent(/\d/);

  await settled(() =>
    services.locator.emit(aFix({ accuracyM: 101, takenAt: services.clock.now() })),
  );
  expect(screen.getByText('GPS ±101 m')).toBeVisible();
  expect(screen.getByLabelText('To the summit')).not.toHaveTextContent(/\d/);
});

test('turning round counts to the parking and is saved; ending forgets the tour', async () => {
  const services = await followHalfway();
  await press('Turn round');
  expect(screen.getByLabelText('To the parking')).toHaveTextContent(/1\.7 km/);
  expect(following(services)).toMatchObject({ tourId: 'firnkogel', leg: 'retreat' });

  await press('End tour');
  expect(following(services)).toBeNull();
});

test('leaving the screen stops GPS and lets the phone sleep, and leaves a way back', async () => {
  let holds = 0;
  const keepAwake = () => {
    holds += 1;
    return () => (holds -= 1);
  };
  const services = await followHalfway({ keepAwake });
  expect(holds).toBe(0);
  await press('Keep the screen on', 'switch');
  expect([holds, services.locator.watchers]).toEqual([1, 1]);

  await press('Back');
  expect([holds, services.locator.watchers]).toEqual([0, 0]);
  await press('Following Firnkogel');
  expect(screen).toHavePathname('/follow/firnkogel');
});

test.each([
  [2 * HOUR_MS, '/follow/firnkogel'],
  [7 * DAY_MS, '/'],
])('a start %d ms after the last fix on a tour opens %s', async (sinceMs, pathname) => {
  const outing = { tourId: 'firnkogel', leg: 'descent', alongM: 400, at: TEST_NOW - sinceMs };
  await renderApp(await servicesWithContent({ preferences: { following: outing } }));
  expect(screen).toHavePathname(pathname);
});

test('warns before a Pro tour that could lock within a day, and locks it on time', async () => {
  const services = await servicesWithContent({ tours: [aTour({ isFree: false })], pro: true });
  const expiry = Date.parse(services.store.getState().subscription.expiresAt);
  services.online.set(false);
  services.clock.advance(expiry - TEST_NOW + 70 * HOUR_MS);
  await renderApp(services, '/follow/firnkogel');
  expect(await screen.findByText('Pro could lock during this tour')).toBeVisible();
  expect(following(services)).toBeNull();

  await press('Start anyway');
  expect(screen.getByLabelText('To the summit')).toBeVisible();
  await settled(() => services.clock.advance(3 * HOUR_MS));
  expect(await screen.findByText('Reconnect to confirm subscription')).toBeVisible();
  expect(screen.queryByLabelText('To the summit')).toBeNull();
  expect(screen.getByRole('button', { name: /Emergency card/ })).toBeVisible();
});
