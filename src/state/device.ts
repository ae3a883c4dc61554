import type { Signal } from '@core/services/device';
import { useSyncExternalStore } from 'react';
import { oncePerApp, useServices } from './services';

const useSignal = <Value>({ subscribe, current }: Signal<Value>) =>
  useSyncExternalStore(subscribe, current);

export const useOnline = (): boolean => useSignal(useServices().online);

export const useForeground = (): boolean => useSignal(useServices().foreground);

export const useTextScale = (): number => useSignal(useServices().textScale);

/** One timer for all who follow the clock. It runs only while somebody does. */
export const everySecond = oncePerApp(({ foreground }) => {
  const listeners = new Set<() => void>();
  const tick = () => listeners.forEach((listener) => listener());
  let timer: ReturnType<typeof setInterval> | undefined;
  foreground.subscribe(tick);

  return (listener: () => void) => {
    if (listeners.size === 0) timer = setInterval(tick, 1000);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) clearInterval(timer);
    };
  };
});

/** Something derived from the time. The component renders again only when the result changes. */
export function useClock<Value extends string | number | boolean | null>(
  derive: (now: number) => Value,
): Value {
  const services = useServices();
  return useSyncExternalStore(everySecond(services), () => derive(services.clock.now()));
}

/** The time, rounded down to a step of a second or more. */
export const useNow = (stepMs: number): number =>
  useClock((now) => Math.floor(now / stepMs) * stepMs);
