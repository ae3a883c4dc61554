import { openMeteoAddress } from './openMeteoRequest';
import { spotAt } from './spot';

const spots = [
  spotAt({ lat: 47.0349, lon: 11.096 }, 2650.4),
  spotAt({ lat: 46.8, lon: -0.001 }, 900),
];
const queryOf = (endpoint) =>
  Object.fromEntries(new URL(openMeteoAddress(endpoint, spots, 'Europe/Vienna')).searchParams);

test('places are rounded to two decimals and sent with their altitudes', () => {
  expect(spots.map(({ key }) => key)).toEqual(['47.03,11.10', '46.80,0.00']);
  expect(queryOf('https://weather.test/v1/forecast')).toMatchObject({
    latitude: '47.03,46.8',
    longitude: '11.1,0',
    elevation: '2650,900',
    timezone: 'Europe/Vienna',
  });
});

test('a place counts as one call: ten variables and fourteen days at most', () => {
  const { current, hourly, daily, past_days, forecast_days } = queryOf('https://weather.test/');
  expect([current, hourly, daily].join().split(',')).toHaveLength(10);
  expect(Number(past_days) + Number(forecast_days)).toBeLessThanOrEqual(14);
});

test('an endpoint keeps its own query', () => {
  expect(queryOf('https://weather.test/?apikey=k')).toMatchObject({
    apikey: 'k',
    latitude: '47.03,46.8',
  });
});
