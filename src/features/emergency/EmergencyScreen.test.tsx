import { MINUTE_MS } from '@core/time/calendar';
import { openApp } from '@state/openApp';
import { aFix } from '@testing/builders';
import { press, renderApp, settled } from '@testing/phone/renderApp';
import { servicesWithContent } from '@testing/phone/servicesWithContent';
import { TEST_NOW } from '@testing/phone/testDevice';
import { testServices } from '@testing/phone/testServices';
import { screen } from 'expo-router/testing-library';

const landmarks = [{ name: 'Firnkogel', kind: 'summit', altitudeM: 2650, lat: 47, lon: 11 }];
const onAndroid = { altitude: { metres: 2048, above: 'ellipsoid' } };

test('with no content installed it dials 112 and gives coordinates, but no uncorrected altitude', async () => {
  const services = testServices();
  await openApp(services);
  await renderApp(services, '/emergency');
  await settled(() => services.locator.emit(aFix(onAndroid)));

  expect(screen.getByText('47.00000° N')).toBeVisible();
  expect(screen.queryByText(/2,0\d\d m/)).toBeNull();
  await press(/Call 112/);
  expect(services.links.opened).toEqual(['tel:112']);
});

test('a fix from ten minutes ago is shown and described, and marked as old', async () => {
  const services = await servicesWithContent({ landmarks });
  services.locator.emit(aFix({ lat: 47.0054, takenAt: TEST_NOW - 10 * MINUTE_MS }));
  await renderApp(services, '/emergency');

  expect(screen.getByText('Old position: 10 min ago')).toBeVisible();
  expect(screen.getByText('47.00540° N')).toBeVisible();
  expect(await screen.findByText('600 m north of Firnkogel (2,650 m)')).toBeVisible();
});

test('the German message keeps decimal points, and has the corrected altitude and the time', async () => {
  const services = await servicesWithContent({ landmarks, preferences: { language: 'de' } });
  await renderApp(services, '/emergency');
  await settled(() => services.locator.emit(aFix({ lat: 47.0054, ...onAndroid })));
  await screen.findByText(/nördlich/);
  await press('Als Nachricht teilen');

  expect(services.sharing.texts[0].split('\n')).toEqual([
    'Notfall auf Skitour. Bitte ruf die Bergrettung (140, 112) und gib diesen Standort durch.',
    'WGS84: Breite 47.00540° N, Länge 11.00000° E',
    "Breite 47° 00.324' N, Länge 11° 00.000' E",
    '600 m nördlich von Firnkogel (2.650 m)',
    'Höhe 2.000 m, Genauigkeit ±8 m',
    'Standort vom 6. Feb., 09:00, gerade eben',
  ]);
});

test('the card runs its own watch, and only while it is in front', async () => {
  const services = await servicesWithContent();
  await renderApp(services, '/emergency');
  expect(services.locator.watchers).toBe(1);
  await press('Back');
  expect(services.locator.watchers).toBe(0);
});

test('says so when no call was started', async () => {
  const links = { open: () => Promise.reject(new Error('Cancelled')) };
  await renderApp(await servicesWithContent({}, { links }), '/emergency');
  await press(/Call 112/);
  expect(screen.getByText('No call was started.')).toBeOnTheScreen();
});
