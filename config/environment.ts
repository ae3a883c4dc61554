import { version } from '../package.json';
import type { BuildExtra } from '../src/core/services/buildExtra';

type Environment = Record<string, string | undefined>;

const OPEN_METEO = 'https://api.open-meteo.com/v1/forecast';

/** For builds that are never released. The dev entry finds its server at run time. */
export const NO_SERVER = 'https://server.invalid';

export function httpsSetting(env: Environment, name: string, fallback?: string): string {
  const address = env[name]?.trim() || fallback;
  if (!address)
    throw new Error(`${name} is not set. A release build needs it: see docs/release.md.`);
  if (URL.parse(address)?.protocol !== 'https:') {
    throw new Error(`${name} must be an https address, but is "${address}".`);
  }
  return address.replace(/\/+$/, '');
}

export function buildNumberIn(env: Environment): number {
  const text = env.BUILD_NUMBER?.trim() || '1';
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`BUILD_NUMBER must be a whole number from 1, but is "${text}".`);
  }
  return Number(text);
}

export const buildExtra = (env: Environment, serverUrl: string): BuildExtra => ({
  serverUrl,
  weatherUrl: httpsSetting(env, 'WEATHER_URL', OPEN_METEO),
  appId: 'app.firnspur',
  appVersion: version,
  hasGoogleKey: {
    ios: Boolean(env.GOOGLE_MAPS_KEY_IOS),
    android: Boolean(env.GOOGLE_MAPS_KEY_ANDROID),
  },
});
