import { usePreference } from '@state/preferences';
import { useColours, useDark } from '@ui/look';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { Providers } from './Providers';

/** iOS 26 would go back on a swipe from anywhere, also one meant for the profile or the map. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function useNavigationTheme() {
  const base = useDark() ? DarkTheme : DefaultTheme;
  const { ground } = useColours();
  return useMemo(
    () => ({ ...base, colors: { ...base.colors, background: ground } }),
    [base, ground],
  );
}

function Screens() {
  const safetyNoticeSeen = usePreference('safetyNoticeSeen');
  const welcomed = usePreference('locationPrompted') && safetyNoticeSeen;
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <StatusBar style="auto" />
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Protected guard={welcomed}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="tour/[id]" />
          <Stack.Screen name="tour/[id]/map" />
          <Stack.Screen name="tour/[id]/conditions" />
          <Stack.Screen name="follow/[id]" />
          <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
        </Stack.Protected>
        <Stack.Protected guard={!welcomed}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

export function AppStack() {
  return (
    <Providers>
      <Screens />
    </Providers>
  );
}
