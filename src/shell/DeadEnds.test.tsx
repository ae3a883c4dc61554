import { press, renderApp } from '@testing/phone/renderApp';
import { servicesWithContent } from '@testing/phone/servicesWithContent';
import { screen } from 'expo-router/testing-library';

function Broken() {
  throw new Error('The native view failed.');
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Back to the tours', '/'],
  ['Emergency card', '/emergency'],
])('from a screen that throws, "%s" still works', async (way, pathname) => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp(await servicesWithContent({}, { views: { Bulletin: Broken } }), '/bulletin');
  expect(screen.getByText('This screen failed')).toBeVisible();
  expect(screen.queryByText(/native view/)).toBeNull();

  await press(way);
  expect(screen).toHavePathname(pathname);
});

test('an unknown link leads back to the tours', async () => {
  await renderApp(await servicesWithContent(), '/no/such/screen');
  await press('Back to the tours');
  expect(screen).toHavePathname('/');
});
