import { readOpenMeteoReply } from '@core/weather/openMeteoReply';
import { openMeteoAddress } from '@core/weather/openMeteoRequest';
import { spotAt } from '@core/weather/spot';
import { weatherReply } from './weatherReply';

export const TEST_SPOT = spotAt({ lat: 47.03, lon: 11.01 }, 2650);
export const TEST_ZONE = 'Europe/Vienna';

/** The weather host's answer to a request, with no socket. */
export const replyTo = (url: string, now: number) =>
  weatherReply(Object.fromEntries(new URL(url).searchParams), now);

export const replyBodyAt = (now: number, spots = [TEST_SPOT]): unknown =>
  replyTo(openMeteoAddress('https://weather.test/', spots, TEST_ZONE), now).body;

export const forecastFetchedAt = (now: number) =>
  readOpenMeteoReply(JSON.stringify(replyBodyAt(now)), [TEST_SPOT], now)[0]!;
