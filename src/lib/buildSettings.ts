import { buildExtraSchema } from '@core/services/buildExtra';
import type { AppSetup } from '@core/services/services';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** What app.config.ts put into this build. */
export function readBuildSettings(): { setup: AppSetup; hasGoogleKey: boolean } {
  const { hasGoogleKey, ...settings } = buildExtraSchema.parse(Constants.expoConfig?.extra);
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  return { setup: { ...settings, platform }, hasGoogleKey: hasGoogleKey[platform] };
}
