import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { useResolved } from './controls/useResolved';

// The phone's native libraries fail on import in a browser, so only one side may be loaded.
const loading = Platform.OS === 'web' ? import('./browser/DevApp') : import('./phone/DevApp');

registerRootComponent(function DevEntry() {
  const side = useResolved(loading);
  return side && <side.DevApp />;
});
