import { openApp } from '@state/openApp';
import { syncControlOf } from '@state/syncControl';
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
