import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { buildExtra } from '../config/environment';

const config: ExpoConfig = {
  name: 'Firnspur',
  slug: 'firnspur',
  scheme: 'firnspur',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', favicon: '../assets/icon.png' },
  // The start script names the port. On a phone, the app puts in the computer's address.
  extra: buildExtra(process.env, `http://localhost:${process.env.DEV_SERVER_PORT ?? 8082}`),
};

export default config;
