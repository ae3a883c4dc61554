import type { Signal } from '@core/services/device';
import { withinMs } from '@core/time/deadline';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, Dimensions } from 'react-native';
import { createStore } from 'zustand';

const FIRST_READING_MS = 500;

/** iOS is merely "inactive" behind its own dialogs, such as a purchase: that is still in front. */
export const appInFront: Signal<boolean> = {
  current: () => AppState.currentState !== 'background',
  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};

export const systemTextScale: Signal<number> = {
  current: () => Dimensions.get('window').fontScale,
  subscribe(onChange) {
    const subscription = Dimensions.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};

/** Counts as online until the system says otherwise. */
export function watchNetwork(): Signal<boolean> {
  const online = createStore(() => true);
  const take = ({ isConnected }: NetworkState) => online.setState(isConnected !== false);
  const read = () => getNetworkStateAsync().then(take, () => take({}));
  addNetworkStateListener(take);
  // A suspended app misses changes.
  appInFront.subscribe(read);
  const known = withinMs(FIRST_READING_MS, read).catch(() => {});
  return { current: online.getState, subscribe: online.subscribe, known };
}
