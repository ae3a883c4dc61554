import type { Signal } from '@core/services/device';
import type { Fetch } from '@core/services/services';
import { simulatedClock } from './clock';
import { controls, useControls } from './controls';

const SLOW_REQUEST_MS = 1500;

/** A signal of the device that the panel can overrule. */
export function overruled<Value>(
  real: Signal<Value>,
  rule: (value: Value) => Value,
): Signal<Value> {
  const current = () => rule(real.current());
  return {
    ...real,
    current,
    subscribe(onChange) {
      let last = current();
      const check = () => {
        if (current() === last) return;
        last = current();
        onChange();
      };
      const stops = [real.subscribe(check), useControls.subscribe(check)];
      return () => stops.forEach((stop) => stop());
    },
  };
}

/** Switching the network off also cuts the requests that are under way. */
export function simulatedFetch(real: Fetch, devWeatherUrl: string, liveWeatherUrl: string): Fetch {
  let connection = new AbortController();
  useControls.subscribe(({ network }) => {
    if (network !== 'off') return;
    connection.abort();
    connection = new AbortController();
  });

  return async (url, init) => {
    const { network, liveWeather, clockOffsetMs } = controls();
    const signal = AbortSignal.any([init.signal, connection.signal]);
    if (network === 'off') throw new Error('fetch failed: no network');
    if (network === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_REQUEST_MS));
    if (network === 'hanging' && !signal.aborted) {
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    }

    const forWeather = url.startsWith(devWeatherUrl);
    if (forWeather && liveWeather) {
      return real(url.replace(devWeatherUrl, liveWeatherUrl), { ...init, signal });
    }
    const time = forWeather && clockOffsetMs && { 'x-simulated-now': String(simulatedClock.now()) };
    return real(url, { ...init, signal, headers: { ...init.headers, ...time } });
  };
}
