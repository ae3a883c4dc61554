import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

// The phone's native libraries fail on import in a browser, so only one side may be evaluated.
const { DevApp }: { DevApp: ComponentType } =
  Platform.OS === 'web' ? require('./browser/DevApp') : require('./phone/DevApp');

registerRootComponent(DevApp);
