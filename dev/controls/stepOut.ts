import type { Signal } from '@core/services/device';
import { createStore } from 'zustand';
import { useControls } from './controls';

const AWAY_MS = 100;

const away = createStore(() => false);

/** Leaves the app for a moment, as a user does to change a setting or to drive somewhere else. */
export function stepOut(): void {
  away.setState(true);
  setTimeout(() => away.setState(false), AWAY_MS);
}

/** No phone tells an app of a changed permission: it finds out when it comes to the front again. */
export function withStepsOut(foreground: Signal<boolean>): Signal<boolean> {
  useControls.subscribe(({ locationAccess, positionSource }, last) => {
    if (locationAccess !== last.locationAccess || positionSource !== last.positionSource) stepOut();
  });
  return {
    current: () => foreground.current() && !away.getState(),
    subscribe(onChange) {
      const stops = [foreground.subscribe(onChange), away.subscribe(onChange)];
      return () => stops.forEach((stop) => stop());
    },
  };
}
