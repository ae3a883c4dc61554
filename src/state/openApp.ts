import { contentOf } from './content/contentStore';
import { favouritesOf } from './favourites';
import { preferencesOf } from './preferences';
import { subscriptionOf } from './pro/subscription';
import { oncePerApp } from './services';
import { syncTriggersOf } from './sync/syncTriggers';

/**
 * Resolves once all that the first screen shows has been read from the phone. It waits for neither
 * the network nor the store, and a part that cannot be read stays empty.
 */
export const openApp = oncePerApp(async (services): Promise<void> => {
  const parts = [preferencesOf, subscriptionOf, contentOf, favouritesOf];
  const reads = parts.map((partOf) => partOf(services).load());
  // Whether the phone is offline decides whether an overdue subscription still opens.
  await Promise.allSettled([...reads, services.online.known]);
  syncTriggersOf(services).watch();
  subscriptionOf(services).watch();
});
