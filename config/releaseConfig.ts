import type { ExpoConfig } from 'expo/config';
import { themeColours } from '../src/ui/tokens';
import { buildExtra, buildNumberIn, httpsSetting, NO_SERVER } from './environment';
import { privacyManifest } from './privacyManifest';
import { withBackupRules } from './withBackupRules';

const LOCATION_REASON = {
  en: 'Firnspur shows your position on the map, along a tour and on the emergency card, and sorts tours by distance. We never receive it.',
  de: 'Firnspur zeigt deinen Standort auf der Karte, auf Tour und auf der Notfallkarte und sortiert Touren nach Entfernung. Wir erhalten ihn nie.',
};

/** Never shown. Apple refuses a build without it, because expo-location links the motion API. */
const MOTION_REASON = 'Firnspur does not read motion or fitness data.';

/** Added by Expo's template or by libraries, and of no use to the app. */
const UNWANTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

export function releaseConfig(env: NodeJS.ProcessEnv): ExpoConfig {
  // Expo bundles every release in production mode. A development build needs no address.
  const placeholder = env.NODE_ENV === 'production' ? undefined : NO_SERVER;
  const extra = buildExtra(env, httpsSetting(env, 'SERVER_URL', placeholder));
  const buildNumber = buildNumberIn(env);
  const { light, dark } = themeColours;

  return withBackupRules({
    name: 'Firnspur',
    slug: 'firnspur',
    scheme: 'firnspur',
    version: extra.appVersion,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    updates: { enabled: false },
    locales: {
      en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_REASON.en } },
      de: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_REASON.de } },
    },
    ios: {
      bundleIdentifier: extra.appId,
      buildNumber: String(buildNumber),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: privacyManifest,
    },
    android: {
      package: extra.appId,
      versionCode: buildNumber,
      blockedPermissions: UNWANTED_PERMISSIONS.map((name) => `android.permission.${name}`),
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: light.slate,
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-localization', { supportedLocales: ['en', 'de'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_REASON.en,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: MOTION_REASON,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 160,
          backgroundColor: light.ground,
          dark: { image: './assets/splash-dark.png', backgroundColor: dark.ground },
        },
      ],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: env.GOOGLE_MAPS_KEY_IOS,
          androidGoogleMapsApiKey: env.GOOGLE_MAPS_KEY_ANDROID,
        },
      ],
      '@maplibre/maplibre-react-native',
    ],
    extra,
  });
}
