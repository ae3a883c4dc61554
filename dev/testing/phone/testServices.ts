import type { Fetch } from '@core/services/services';
import { queryClientOf } from '@state/queries';
import type { AppServices } from '@state/services';
import { sha256 } from '../../../publisher/sha256';
import { storeAnswering } from '../../store/storeAnswering';
import { openStoreSwitches } from '../../store/storeSwitches';
import { emptyDisk, memoryDatabases, memoryFiles, memoryKeyValues } from './memoryStorage';
import { powerSupply } from './powerSupply';
import {
  recordingLinks,
  recordingSharing,
  scriptedLocator,
  settableClock,
  settableSignal,
} from './testDevice';

type Overrides = Partial<AppServices>;

/** What outlasts a restart of the app. */
const newPhone = () => ({ disk: emptyDisk(), clock: settableClock(), store: openStoreSwitches() });

const Blank = () => null;

function standIns(phone: ReturnType<typeof newPhone>, isOnline: boolean) {
  const power = powerSupply();
  return {
    ...phone,
    power,
    databases: memoryDatabases(phone.disk, power),
    keyValues: memoryKeyValues(phone.disk, power),
    files: memoryFiles(phone.disk, power),
    online: settableSignal(isOnline),
    foreground: settableSignal(true),
    textScale: settableSignal(1),
    locator: scriptedLocator(),
    billing: storeAnswering({ switches: phone.store, clock: phone.clock }),
    links: recordingLinks(),
    sharing: recordingSharing(),
    /** Every request of this run, whether or not it got through. */
    requests: [] as { url: string; headers: Record<string, string> }[],
  };
}

export type TestServices = AppServices &
  ReturnType<typeof standIns> & {
    /** Kills this run of the app, and gives the services of the next on the same phone. */
    restart(overrides?: Overrides): TestServices;
  };

function boot(parts: ReturnType<typeof standIns>, overrides: Overrides): TestServices {
  const fetch: Fetch = async (url, init) => {
    parts.requests.push({ url, headers: init.headers ?? {} });
    const isCutOff = !services.online.current() || parts.power.isOff() || init.signal.aborted;
    if (isCutOff || !overrides.fetch) throw new Error('fetch failed');
    return overrides.fetch(url, init);
  };
  const plain: Omit<AppServices, keyof typeof parts> = {
    setup: {
      serverUrl: 'https://guide.test',
      weatherUrl: 'https://weather.test/v1/forecast',
      platform: 'ios',
      appId: 'test.firnspur',
      appVersion: '1.0.0',
    },
    fetch,
    sha256: async (bytes) => sha256(bytes),
    deviceLanguages: () => ['en'],
    keepAwake: () => () => {},
    views: { GoogleMap: null, OfflineMap: Blank, Bulletin: Blank },
  };
  const restart = (changes?: Overrides) => {
    parts.power.kill();
    return boot(standIns(parts, services.online.current()), { ...overrides, ...changes });
  };
  const services = { ...plain, ...parts, ...overrides, fetch, restart } as TestServices;

  // The timers that expire unused queries would keep jest from ending.
  queryClientOf(services).setQueryDefaults([], { gcTime: Infinity });
  return services;
}

/** A new phone with real SQLite, files in memory, the fake store, and no server unless given one. */
export const testServices = (overrides: Overrides = {}): TestServices =>
  boot(standIns(newPhone(), true), overrides);
