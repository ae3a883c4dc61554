import { HOUR_MS, MINUTE_MS } from '@core/time/calendar';
import { spotAt } from '@core/weather/spot';
import { testServices } from '@testing/phone/testServices';
import { replyTo, TEST_ZONE } from '../../../dev/weather/weatherForTests';
import { databaseOf } from '../database';
import { queryClientOf } from '../queries';
import { cachedForecastQuery, forecastUpdaterOf } from './forecastCache';

const summit = spotAt({ lat: 47.031, lon: 11.012 }, 2650);
const foresummit = spotAt({ lat: 47.034, lon: 11.008 }, 2250);

function phone() {
  const services = testServices({
    fetch: async (url) => Response.json(replyTo(url, services.clock.now()).body),
  });
  return services;
}

const update = (services, ...spots) => forecastUpdaterOf(services)(spots, TEST_ZONE);
const cached = (services, spot) =>
  queryClientOf(services).fetchQuery(cachedForecastQuery(services, spot));
const altitudesAsked = ({ requests }) =>
  requests.map(({ url }) => new URL(url).searchParams.get('elevation'));

test('summits that share a key each keep their forecast, across a restart', async () => {
  const services = phone();
  await update(services, summit, foresummit, summit);
  expect(altitudesAsked(services)).toEqual(['2650,2250']);

  const restarted = services.restart();
  const [high, low] = [await cached(restarted, summit), await cached(restarted, foresummit)];
  expect(high.forecast.key).toBe(low.forecast.key);
  expect(low.forecast.current.tempC - high.forecast.current.tempC).toBeCloseTo(2.6, 0);
});

test('only forecasts older than 60 minutes are fetched again, and once for all who ask', async () => {
  const services = phone();
  await Promise.all([update(services, summit), update(services, summit)]);
  services.clock.advance(HOUR_MS);
  await update(services, summit, foresummit);
  services.clock.advance(MINUTE_MS);
  await update(services, summit, foresummit);
  expect(altitudesAsked(services)).toEqual(['2650', '2250', '2650']);
});

test('hundreds of favourites go in a few requests of a safe length', async () => {
  const services = phone();
  await update(services, ...Array.from({ length: 160 }, (_, at) => spotAt(summit, 2000 + at)));
  expect(services.requests.map(({ url }) => url.length < 4096)).toEqual([true, true]);
});

test('a failed update leaves the saved forecast, and offline nothing is asked', async () => {
  const services = phone();
  await update(services, summit);
  const before = await cached(services, summit);
  services.clock.advance(2 * HOUR_MS);

  const failing = services.restart({ fetch: async () => new Response('<html></html>') });
  await expect(update(failing, summit)).rejects.toThrow();
  failing.online.set(false);
  await expect(update(failing, summit)).rejects.toThrow('no network');
  expect(failing.requests).toHaveLength(1);
  expect(await cached(failing.restart(), summit)).toEqual(before);
});

test('a damaged record counts as none and is replaced', async () => {
  const services = phone();
  await update(services, summit);
  await databaseOf(services).run(`UPDATE forecasts SET body = '{"daily":7}'`);

  const restarted = services.restart();
  expect(await cached(restarted, summit)).toBeNull();
  await update(restarted, summit);
  expect(await cached(restarted.restart(), summit)).toMatchObject({ isSaved: true });
});

test('a forecast that cannot be saved is shown, but not counted as on the phone', async () => {
  const services = phone();
  await cached(services, summit);
  services.power.failAfterWrites(0, 'diskFull');
  await update(services, summit);
  expect(await cached(services, summit)).toMatchObject({
    forecast: { altitudeM: 2650 },
    isSaved: false,
  });
});
