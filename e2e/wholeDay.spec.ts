import { measured, pointAlong } from '@core/geo/measuredLine';
import { retracesAscent } from '@core/geo/retrace';
import { openTab, tap } from './support/onScreen';
import { expect, test } from './support/test';

test('a whole day: star, ready check, flight mode, up, restart, down, emergency card', async ({
  phone,
  server,
}) => {
  const tour = server
    .tours()
    .find((one) => one.isFree && retracesAscent(one) && measured(one.ascentLine).lengthM > 2500);
  const track = measured(tour.ascentLine);
  const standAt = (alongM, altitudeM) =>
    phone.setControls({ position: pointAlong(track, alongM), altitudeM });
  const toGo = (name) => phone.page.getByRole('group', { name });

  await test.step('the night before', async () => {
    const page = await phone.install({ controls: { position: tour.startPoint } });
    await page.getByRole('searchbox').fill(tour.name);
    await page.getByRole('switch', { name: new RegExp(`: ${tour.name}$`) }).click();
    await openTab(page, 'Favourites');
    await expect(page.getByText('This phone is set for no signal')).toBeVisible();
  });

  const requestsAtHome = server.requests.length;

  await test.step('to the summit, in flight mode', async () => {
    const page = await phone.restart({ online: false }, '/favourites');
    await page.getByText(tour.name, { exact: true }).click();
    await tap(page, 'Follow tour');
    await expect(toGo('To the summit')).toContainText(`${(track.lengthM / 1000).toFixed(1)} km`);

    await standAt(track.lengthM - 1200, 1900);
    await expect(toGo('To the summit')).toContainText('1.2 km');
    await expect(page.getByText('Altitude 1,900 m')).toBeVisible();

    await standAt(track.lengthM, tour.summitAltitudeM);
    await expect(toGo('To the parking')).toBeVisible();
  });

  await test.step('down again, after the cold has switched the phone off', async () => {
    await phone.restart();
    await expect(toGo('To the parking')).toContainText('km');
    await standAt(1100, 1750);
    await expect(toGo('To the parking')).toContainText('1.1 km');
  });

  await test.step('the emergency card', async () => {
    const { page } = phone;
    await tap(page, 'Emergency card');
    await expect(page.getByText(`${pointAlong(track, 1100).lat.toFixed(5)}° N`)).toBeVisible();
    await expect(page.getByText(/^(Near |[\d.]+\sk?m [a-z-]+ of )/)).toBeVisible();
    await tap(page, 'Call 112');
    await expect(page.getByRole('dialog')).toContainText('tel:112');
  });

  expect(server.requests).toHaveLength(requestsAtHome);
});
