import { openApp } from '@state/openApp';
import { ServicesContext, type AppServices } from '@state/services';
import { themeColours } from '@ui/tokens';
import { loadTypefaces } from '@ui/typeface';
import { ExpoRoot } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

const routes = require.context('../../app', true, /\.tsx$/);

void preventAutoHideAsync();

/**
 * Shows until the system has told the router the link and the safe area. It follows the theme by
 * itself, since a router that is rendered again mounts every screen anew.
 */
function Ground({ children }: { children: ReactNode }) {
  const { ground } = themeColours[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return <View style={{ flex: 1, backgroundColor: ground }}>{children}</View>;
}

/** The whole app. The splash screen stays up for local reads alone, never for the network. */
export function Root({ services }: { services: AppServices }) {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([openApp(services), loadTypefaces()]).then(() => setReady(true));
  }, [services]);

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return (
    <Ground>
      <ServicesContext value={services}>{ready && <ExpoRoot context={routes} />}</ServicesContext>
    </Ground>
  );
}
