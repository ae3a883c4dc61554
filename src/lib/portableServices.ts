import type { Services } from '@core/services/services';
import { getLocales } from 'expo-localization';
import { nativeSha256 } from './digest';
import { phoneLocator } from './phoneLocator';
import { holdScreenAwake } from './screenAwake';
import { appInFront, systemTextScale, watchNetwork } from './signals';
import { sqliteDatabases } from './sqlite';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** The services whose libraries run wherever Expo does. */
export const portableServices = () =>
  ({
    databases: sqliteDatabases,
    keyValues: AsyncStorage,
    sha256: nativeSha256,
    // No cookie that a host sets may come back to it as an identifier.
    fetch: (url, init) => fetch(url, { ...init, credentials: 'omit' }),
    online: watchNetwork(),
    foreground: appInFront,
    textScale: systemTextScale,
    clock: { now: () => Date.now(), ticks: () => performance.now() },
    deviceLanguages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    locator: phoneLocator,
    keepAwake: holdScreenAwake,
  }) satisfies Partial<Services>;
