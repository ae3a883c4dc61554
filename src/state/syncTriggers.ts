import type { Services } from '@core/services/services';
import { MINUTE_MS } from '@core/time/calendar';
import { contentOf } from './content';
import { subscriptionOf } from './subscription';
import { syncControlOf } from './syncControl';

const FOREGROUND_PAUSE_MS = 15 * MINUTE_MS;
/** Keeps a disk that spoils every write from being repaired in a loop. */
const REPAIR_PAUSE_MS = MINUTE_MS;

/** Syncs now, and from then on whenever there may be something to fetch. */
export function startSyncing(services: Services): void {
  const { online, foreground, clock } = services;
  const control = syncControlOf(services);
  const hasPassed = (pauseMs: number, since: number) => Math.abs(clock.now() - since) >= pauseMs;
  let syncedAt = -Infinity;
  let repairedAt = -Infinity;

  function sync(): void {
    syncedAt = clock.now();
    void control.request();
  }

  online.subscribe(() => (online.current() ? sync() : control.interrupt()));

  foreground.subscribe(() => {
    // The system cuts the connections of an app that it suspends.
    const wasCutOff = control.store.getState().failure?.kind === 'connection';
    if (foreground.current() && (wasCutOff || hasPassed(FOREGROUND_PAUSE_MS, syncedAt))) sync();
  });

  subscriptionOf(services).store.subscribe((now, before) => {
    const { receipt } = now.entitlement;
    const hasNewReceipt = receipt !== null && receipt !== before.entitlement.receipt;
    if (hasNewReceipt || (now.access.isPro && !before.access.isPro)) sync();
  });

  contentOf(services).store.subscribe(({ damage }, before) => {
    const isNew = damage !== before.damage && (damage.rows ?? damage.files);
    if (!isNew || !hasPassed(REPAIR_PAUSE_MS, repairedAt)) return;
    repairedAt = clock.now();
    sync();
  });

  void control.sweep();
  sync();
}
