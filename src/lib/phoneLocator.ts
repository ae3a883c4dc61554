import type { Fix, LocationAccess, Locator } from '@core/position/locator';
import { datingByPhone } from '@core/position/receiverClock';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

/** Android would otherwise ask to turn on network location, and fail if the user declines. */
const NO_DIALOG = { mayShowUserSettingsDialog: false };

/** Below this level the compass may be more than 35° out. */
const CALIBRATED = 2;

export function fixFrom({ coords, timestamp }: Location.LocationObject, system: string): Fix {
  const { latitude, longitude, accuracy, altitude, altitudeAccuracy } = coords;
  const hasAltitude = altitude !== null && (altitudeAccuracy ?? 0) > 0;
  return {
    lat: latitude,
    lon: longitude,
    takenAt: timestamp,
    // Android gives 0, and iOS a negative number, for an accuracy that it does not know.
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
    altitude: hasAltitude
      ? { metres: altitude, above: system === 'ios' ? 'sea' : 'ellipsoid' }
      : null,
  };
}

export function accessStatus(
  answer: Location.LocationPermissionResponse,
): LocationAccess['status'] {
  if (answer.status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  if (!answer.granted) return 'denied';
  const approximate = answer.ios?.accuracy === 'reduced' || answer.android?.accuracy === 'coarse';
  return approximate ? 'approximate' : 'precise';
}

const accessFrom = async (
  answer: Location.LocationPermissionResponse,
): Promise<LocationAccess> => ({
  status: accessStatus(answer),
  canAsk: answer.canAskAgain,
  servicesOn: await Location.hasServicesEnabledAsync(),
});

export const phoneLocator: Locator = {
  access: () => Location.getForegroundPermissionsAsync().then(accessFrom),
  requestAccess: () => Location.requestForegroundPermissionsAsync().then(accessFrom),
  async lastFix() {
    const last = await Location.getLastKnownPositionAsync();
    return last && fixFrom(last, Platform.OS);
  },
  async oneFix() {
    const options = { ...NO_DIALOG, accuracy: Location.Accuracy.Balanced };
    return fixFrom(await Location.getCurrentPositionAsync(options), Platform.OS);
  },
  async watch(onFix, onError) {
    const dated = datingByPhone();
    const watch = await Location.watchPositionAsync(
      // Without a distance of 0, Android reports nothing until the user has moved 25 m.
      {
        ...NO_DIALOG,
        accuracy: Location.Accuracy.Highest,
        distanceInterval: 0,
        timeInterval: 2000,
      },
      (location) => onFix(dated(fixFrom(location, Platform.OS), Date.now())),
      onError,
    );
    return watch.remove;
  },
  async watchHeading(onHeading) {
    const watch = await Location.watchHeadingAsync(
      ({ trueHeading, magHeading, accuracy }) => {
        const degrees = trueHeading >= 0 ? trueHeading : magHeading;
        onHeading(accuracy >= CALIBRATED ? degrees : null);
      },
      () => onHeading(null),
    );
    return watch.remove;
  },
};
