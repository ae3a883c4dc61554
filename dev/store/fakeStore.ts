import type { Billing } from '@core/pro/billing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getNetworkStateAsync } from 'expo-network';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { simulatedClock } from '../controls/clock';
import { controls } from '../controls/controls';
import { STORE_KEY } from '../controls/storageKeys';
import { storeAnswering } from './storeAnswering';
import { storeMemory } from './storeMemory';
import { untouchedStore } from './storeSwitches';

/** The entry point reads the saved switches before it starts the app. */
export const useStoreSwitches = create(
  persist(() => untouchedStore, {
    name: STORE_KEY,
    storage: createJSONStorage(() => storeMemory(AsyncStorage)),
    skipHydration: true,
  }),
);

export const fakeStore: Billing = storeAnswering({
  switches: useStoreSwitches,
  clock: simulatedClock,
  reachable: async () =>
    ['on', 'slow'].includes(controls().network) &&
    (await getNetworkStateAsync()).isConnected !== false,
});
