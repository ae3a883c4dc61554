import { openApp } from '@state/openApp';
import { ServicesContext, type AppServices } from '@state/services';
import { themeColours } from '@ui/tokens';
import { loadTypefaces } from '@ui/typeface';
import { ExpoRoot } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useColorScheme, View } from 'react-native';

const routes = require.context('../../app', true, /\.tsx$/);

void preventAutoHideAsync();

/** The whole app. The splash screen stays up for local reads alone, never for the network. */
export function Root({ services }: { services: AppServices }) {
  const [ready, setReady] = useState(false);
  // The router draws nothing until the system has told it the link and the safe area.
  const { ground } = themeColours[useColorScheme() === 'dark' ? 'dark' : 'light'];

  useEffect(() => {
    void Promise.allSettled([openApp(services), loadTypefaces()]).then(() => setReady(true));
  }, [services]);

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return (
    <View style={{ flex: 1, backgroundColor: ground }}>
      <ServicesContext value={services}>{ready && <ExpoRoot context={routes} />}</ServicesContext>
    </View>
  );
}
