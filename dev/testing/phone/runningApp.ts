import { contentOf } from '@state/content/contentStore';
import { favouritesOf } from '@state/favourites';
import { openApp } from '@state/openApp';
import { proActionsOf } from '@state/pro/proHooks';
import { subscriptionOf } from '@state/pro/subscription';
import { syncControlOf } from '@state/sync/syncControl';
import { readListedTour } from '@state/content/tour';
import type { TestServices } from './testServices';

/** Resolves once no sync is under way or waiting, or the app has been killed. */
export function syncEnded(services: TestServices): Promise<void> {
  const { store } = syncControlOf(services);
  const ended = new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe(check);
    function check() {
      if (!['idle', 'cancelled'].includes(store.getState().phase)) return;
      unsubscribe();
      resolve();
    }
    check();
  });
  return Promise.race([ended, services.power.killed]);
}

/** Opens the app and lets its first sync run to the end. */
export async function launched<Phone extends TestServices>(services: Phone): Promise<Phone> {
  await Promise.race([openApp(services), services.power.killed]);
  await syncEnded(services);
  return services;
}

export function relaunchedOffline(services: TestServices): Promise<TestServices> {
  const next = services.restart();
  next.online.set(false);
  return launched(next);
}

/** What screens would show and do, without React. */
export function appOn(services: TestServices) {
  const content = contentOf(services).store.getState();
  const read = (tourId: string) => readListedTour(services, content.listedById.get(tourId)!);
  return {
    ...content,
    ...subscriptionOf(services).store.getState(),
    ...syncControlOf(services).store.getState(),
    ...syncControlOf(services).actions,
    ...favouritesOf(services).actions,
    ...proActionsOf(services),
    version: content.edition?.version ?? 0,
    starred: [...favouritesOf(services).store.getState().tourIds].sort(),
    downloaded: content.listed.filter(({ downloaded }) => downloaded).map(({ card }) => card.id),
    read,
    fileAt: (address: string) =>
      services.disk.files.get(address.replace(`${services.disk.root}/`, '')),
  };
}
