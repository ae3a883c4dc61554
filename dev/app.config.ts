import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { buildExtra, NO_SERVER } from '../config/environment';

const config: ExpoConfig = {
  name: 'Firnspur',
  slug: 'firnspur',
  scheme: 'firnspur',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', favicon: require.resolve('../assets/icon.png') },
  extra: buildExtra(process.env, NO_SERVER),
};

export default config;
