import type { GeoPoint } from '@core/geo/coordinates';
import type { LocationAccess } from '@core/position/locator';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { HOME_PARKING } from '../sample/homeParking';
import { CONTROLS_KEY } from './storageKeys';

/** The state of the simulated phone and its surroundings. */
export interface Controls {
  network: 'on' | 'slow' | 'hanging' | 'off';
  /** Another server than the one that `npm run dev` starts. */
  serverUrl: string | null;
  liveWeather: boolean;
  positionSource: 'simulated' | 'device';
  locationAccess: LocationAccess['status'];
  position: GeoPoint;
  /** Above the sea. */
  altitudeM: number | null;
  accuracyM: number | null;
  headingDeg: number | null;
  gpsSilent: boolean;
  clockOffsetMs: number;
  /** Null leaves the real value. */
  freeBytes: number | null;
  textScale: number | null;
}

export const useControls = create<Controls>()(
  persist(
    (): Controls => ({
      network: 'on',
      serverUrl: null,
      liveWeather: false,
      positionSource: Platform.OS === 'web' ? 'simulated' : 'device',
      locationAccess: 'unasked',
      position: HOME_PARKING,
      altitudeM: null,
      accuracyM: 8,
      headingDeg: null,
      gpsSilent: false,
      clockOffsetMs: 0,
      freeBytes: null,
      textScale: null,
    }),
    { name: CONTROLS_KEY, storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export const controls = useControls.getState;
