import { offlineStateOf } from '@core/sync/status';
import { contentOf } from '@state/content/contentStore';
import { openApp } from '@state/openApp';
import { preferencesOf } from '@state/preferences';
import type { AppServices } from '@state/services';
import { syncControlOf } from '@state/sync/syncControl';
import { router } from 'expo-router';
import { useControls } from '../controls/controls';
import { useStoreSwitches } from '../store/fakeStore';

const PATIENCE_MS = 90_000;

/** `firnspur` in the page, for browser tests and for the console. */
export const consoleHandle = (starting: Promise<AppServices>) => ({
  controls: useControls,
  store: useStoreSwitches,
  open: (link: string) => router.navigate(link),

  async skipWelcome(): Promise<void> {
    const services = await starting;
    await openApp(services);
    await preferencesOf(services).change({ safetyNoticeSeen: true, locationPrompted: true });
  },

  /** Resolves once all that the user may read is installed and no sync is running. */
  async downloaded(patienceMs = PATIENCE_MS): Promise<void> {
    const services = await starting;
    const sync = syncControlOf(services).store;
    function isDone(): boolean {
      const content = contentOf(services).store.getState();
      const { complete } = offlineStateOf({ ...content, mapOpens: content.mapArchive !== null });
      return complete && sync.getState().phase === 'idle';
    }
    const giveUpAt = performance.now() + patienceMs;
    while (!isDone()) {
      if (performance.now() > giveUpAt) {
        throw new Error(`The download is stuck: ${JSON.stringify(sync.getState())}`);
      }
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  },
});

export type ConsoleHandle = ReturnType<typeof consoleHandle>;
