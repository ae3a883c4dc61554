import type { AppServices } from '@state/services';
import { serverBeside } from '../host/ports';
import { fakeStore, useStoreSwitches } from '../store/fakeStore';
import { simulatedClock } from './clock';
import { controls, useControls } from './controls';
import { switchableLocator } from './locator';
import { overruled, simulatedFetch } from './network';
import { withStepsOut } from './stepOut';

/** A device's services, with the fake store and the panel's switches. */
export async function underControl(
  device: Omit<AppServices, 'billing'>,
  appAddress: string,
): Promise<AppServices> {
  await Promise.all([useControls.persist.rehydrate(), useStoreSwitches.persist.rehydrate()]);
  const serverUrl = controls().serverUrl ?? serverBeside(appAddress);
  const weatherUrl = `${serverUrl}/v1/forecast`;
  return {
    ...device,
    setup: { ...device.setup, serverUrl, weatherUrl },
    billing: fakeStore,
    clock: simulatedClock,
    fetch: simulatedFetch(device.fetch, weatherUrl, device.setup.weatherUrl),
    online: overruled(device.online, (online) => online && controls().network !== 'off'),
    foreground: withStepsOut(device.foreground),
    textScale: overruled(device.textScale, (scale) => controls().textScale ?? scale),
    locator: switchableLocator(device.locator),
    files: {
      ...device.files,
      freeBytes: async () => controls().freeBytes ?? device.files.freeBytes(),
    },
  };
}
