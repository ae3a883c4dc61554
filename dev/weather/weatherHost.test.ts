import Fastify from 'fastify';
import { weatherHost } from './weatherHost';

const server = Fastify().register(weatherHost);
beforeAll(() => server.listen({ host: '127.0.0.1', port: 0 }));
afterAll(() => server.close());

function ask(changes) {
  const query = new URLSearchParams({ latitude: '47.03', longitude: '11.01', ...changes });
  return fetch(`${server.listeningOrigin}/v1/forecast?${query}`, {
    headers: { 'x-simulated-now': Date.parse('2027-03-27T09:20:00Z') },
  });
}

test.each([
  [{ daily: 'freezing_level_height' }, /invalid String value freezing_level_height/],
  [{ hourly: 'temperature_2m,snow' }, /invalid String value snow/],
  [{ current: 'constructor' }, /invalid String value constructor/],
  [{ latitude: '999' }, /Latitude must be in range of -90 to 90°/],
  [{ latitude: '47,46' }, /same number of elements/],
  [{ elevation: '1,2' }, /same number of elements/],
  [{ forecast_days: '17' }, /Forecast days/],
  [{ timezone: 'Europe/Nowhere' }, /time zone/],
])('refuses %j with a reason', async (query, reason) => {
  const reply = await ask(query);
  expect(reply.status).toBe(400);
  expect(await reply.json()).toEqual({ error: true, reason: expect.stringMatching(reason) });
});

test('counts days from the simulated today and keeps one offset across the change of clocks', async () => {
  const reply = await ask({
    current: 'temperature_2m',
    hourly: 'freezing_level_height',
    daily: 'snowfall_sum',
    past_days: '1',
    forecast_days: '3',
    timezone: 'Europe/Vienna',
  });
  const { utc_offset_seconds, current, daily, daily_units, hourly } = await reply.json();
  expect(utc_offset_seconds).toBe(3600);
  expect(current.time).toBe('2027-03-27T10:15');
  expect(daily.time).toEqual(['2027-03-26', '2027-03-27', '2027-03-28', '2027-03-29']);
  expect(daily_units.snowfall_sum).toBe('cm');
  expect(hourly.freezing_level_height).toHaveLength(96);
});

test('gives a list for several places, with a winter that is colder higher up', async () => {
  const reply = await ask({
    latitude: '47.03,47.03',
    longitude: '11.01,11.01',
    elevation: '2000,3000',
    daily: 'temperature_2m_min,snowfall_sum',
    past_days: '60',
  });
  const [low, high] = await reply.json();
  expect([low.location_id, high.location_id]).toEqual([undefined, 1]);
  expect(low.daily.temperature_2m_min[0] - high.daily.temperature_2m_min[0]).toBeCloseTo(6.5, 0);
  expect(Math.min(...high.daily.temperature_2m_min)).toBeGreaterThan(-25);
  expect(Math.min(...high.daily.snowfall_sum)).toBe(0);
  expect(Math.max(...high.daily.snowfall_sum)).toBeGreaterThan(15);
  expect(Math.max(...high.daily.snowfall_sum)).toBeLessThan(60);
});
