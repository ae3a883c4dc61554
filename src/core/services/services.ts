import type { Locator } from '../position/locator';
import type { Billing } from '../pro/billing';
import type { Clock, Links, Sharing, Signal } from './device';
import type { Databases, Files, KeyValues } from './storage';

export interface AppSetup {
  /** Our server, without a closing slash. */
  serverUrl: string;
  /** An endpoint that speaks Open-Meteo's forecast protocol. */
  weatherUrl: string;
  platform: 'ios' | 'android';
  appId: string;
  appVersion: string;
}

export type Fetch = (
  url: string,
  init: { headers?: Record<string, string>; signal: AbortSignal; redirect?: 'error' },
) => Promise<Response>;

/** Everything outside the JavaScript engine. An entry point builds these and hands them in. */
export interface Services {
  setup: AppSetup;
  databases: Databases;
  keyValues: KeyValues;
  files: Files;
  /** As lower-case hex. */
  sha256(bytes: Uint8Array): Promise<string>;
  fetch: Fetch;
  /** False only where the system knows that there is no network. True promises nothing. */
  online: Signal<boolean>;
  foreground: Signal<boolean>;
  /** The system's text size: 1 is normal. */
  textScale: Signal<number>;
  clock: Clock;
  /** The user's languages as two-letter codes, the preferred one first. */
  deviceLanguages(): string[];
  locator: Locator;
  billing: Billing;
  links: Links;
  sharing: Sharing;
  /** Keeps the screen on until the function that it returns is called. */
  keepAwake(): () => void;
}
