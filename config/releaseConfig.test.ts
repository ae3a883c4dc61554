import { execFileSync } from 'node:child_process';
import { releaseConfig } from './releaseConfig';

const SERVER_URL = 'https://tours.example.org/';

test('a release without the server address, or with an unencrypted one, fails and says why', () => {
  expect(() => releaseConfig({ NODE_ENV: 'production' })).toThrow('SERVER_URL is not set');
  expect(() => releaseConfig({ SERVER_URL: 'http://example.org' })).toThrow(
    'must be an https address',
  );
});

test('an empty build number counts as 1, and one that the stores would refuse fails', () => {
  expect(releaseConfig({ BUILD_NUMBER: '' }).android.versionCode).toBe(1);
  expect(releaseConfig({ BUILD_NUMBER: '12' }).ios.buildNumber).toBe('12');
  expect(() => releaseConfig({ BUILD_NUMBER: '1.0.2' })).toThrow('must be a whole number');
});

test('the app learns which platform has a Google key, but not the key', () => {
  const { extra } = releaseConfig({ SERVER_URL, GOOGLE_MAPS_KEY_IOS: 'secret' });
  expect(extra).toMatchObject({
    serverUrl: 'https://tours.example.org',
    weatherUrl: 'https://api.open-meteo.com/v1/forecast',
    hasGoogleKey: { ios: true, android: false },
  });
  expect(JSON.stringify(extra)).not.toContain('secret');
});

test('the native projects that Expo generates ask for foreground location and nothing more', () => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, SERVER_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { ios, android } = JSON.parse(execFileSync(process.execPath, args, { env }))._internal
    .modResults;

  // The development launcher removes its own entry from a release build.
  const reasons = Object.keys(ios.infoPlist).filter((key) =>
    /(?<!LocalNetwork)UsageDescription/.test(key),
  );
  expect(reasons).toEqual(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription']);
  expect(ios.infoPlist.NSMotionUsageDescription).toContain('does not read');
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();

  const { 'uses-permission': permissions, application } = android.manifest.manifest;
  const granted = permissions
    .filter(({ $ }) => !$['tools:node'])
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(granted.sort()).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET']);
  expect(application[0].$['android:dataExtractionRules']).toBe('@xml/extraction_rules');
});
