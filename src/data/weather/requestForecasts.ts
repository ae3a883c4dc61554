import type { Services } from '@core/services/services';
import { withinMs } from '@core/time/deadline';
import type { WeatherCache } from '@core/weather/forecast';
import { readOpenMeteoReply } from '@core/weather/openMeteoReply';
import { openMeteoAddress } from '@core/weather/openMeteoRequest';
import type { Spot } from '@core/weather/spot';

const DEADLINE_MS = 10_000;

/** The service is in trouble, so a second try may succeed. After a 4xx it never would. */
export class WeatherOutage extends Error {}

export function requestForecasts(
  { fetch, setup, clock }: Pick<Services, 'fetch' | 'setup' | 'clock'>,
  spots: Spot[],
  timeZone: string,
): Promise<WeatherCache[]> {
  return withinMs(DEADLINE_MS, async (signal) => {
    const reply = await fetch(openMeteoAddress(setup.weatherUrl, spots, timeZone), { signal });
    if (!reply.ok) {
      const message = `The weather service answered ${reply.status}.`;
      throw reply.status >= 500 ? new WeatherOutage(message) : new Error(message);
    }
    return readOpenMeteoReply(await reply.text(), spots, clock.now());
  });
}
