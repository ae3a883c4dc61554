import type { Fix, LocationAccess, Locator } from '@core/position/locator';
import { simulatedClock } from './clock';
import { controls, useControls } from './controls';

const FIX_EVERY_MS = 1000;

let lastFix: Fix | null = null;

function takeFix(): Fix | null {
  const { position, altitudeM, accuracyM, gpsSilent, locationAccess } = controls();
  if (gpsSilent) return null;
  lastFix = {
    lat: position.lat,
    lon: position.lon,
    takenAt: simulatedClock.now(),
    accuracyM: locationAccess === 'approximate' ? 2000 : accuracyM,
    altitude: altitudeM === null ? null : { metres: altitudeM, above: 'sea' },
  };
  return lastFix;
}

async function access(): Promise<LocationAccess> {
  const status = controls().locationAccess;
  return { status, canAsk: status === 'unasked', servicesOn: true };
}

async function repeat(report: () => void): Promise<() => void> {
  report();
  const timer = setInterval(report, FIX_EVERY_MS);
  return () => clearInterval(timer);
}

const simulated: Locator = {
  access,
  requestAccess() {
    if (controls().locationAccess === 'unasked')
      useControls.setState({ locationAccess: 'precise' });
    return access();
  },
  lastFix: async () => takeFix() ?? lastFix,
  oneFix: async () => takeFix() ?? new Promise<Fix>(() => {}),
  watch: (onFix) =>
    repeat(() => {
      const fix = takeFix();
      if (fix) onFix(fix);
    }),
  watchHeading: (onHeading) => repeat(() => onHeading(controls().headingDeg)),
};

/** The device's position or the panel's, as chosen when a call is made. */
export function switchableLocator(device: Locator): Locator {
  const chosen = () => (controls().positionSource === 'device' ? device : simulated);
  return {
    access: () => chosen().access(),
    requestAccess: () => chosen().requestAccess(),
    lastFix: () => chosen().lastFix(),
    oneFix: () => chosen().oneFix(),
    watch: (onFix, onError) => chosen().watch(onFix, onError),
    watchHeading: (onHeading) => chosen().watchHeading(onHeading),
  };
}
