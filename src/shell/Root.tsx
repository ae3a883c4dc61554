import { openApp } from '@state/openApp';
import { ServicesContext, type AppServices } from '@state/services';
import { loadTypefaces } from '@ui/typeface';
import { ExpoRoot } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

const routes = require.context('../../app', true, /\.tsx$/);

void preventAutoHideAsync();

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
    <ServicesContext value={services}>{ready && <ExpoRoot context={routes} />}</ServicesContext>
  );
}
