import { isPassing } from '@core/sync/failure';
import { MINUTE_MS } from '@core/time/calendar';
import { contentOf } from '../content/contentStore';
import { subscriptionOf } from '../pro/subscription';
import { oncePerApp } from '../services';
import { syncControlOf } from './syncControl';

const FOREGROUND_PAUSE_MS = 15 * MINUTE_MS;
const FIRST_RETRY_PAUSE_MS = 15_000;
/** Keeps a disk that spoils every write from being repaired in a loop. */
const REPAIR_PAUSE_MS = MINUTE_MS;

/** Decides when a sync starts without being asked for. */
export const syncTriggersOf = oncePerApp((services) => {
  const { online, foreground, clock } = services;
  const control = syncControlOf(services);
  const content = contentOf(services).store;
  const hasPassed = (pauseMs: number, since: number) => Math.abs(clock.now() - since) >= pauseMs;
  const sync = () => void control.request();
  let activeAt = -Infinity;
  let repairedAt = -Infinity;
  let retryPauseMs = FIRST_RETRY_PAUSE_MS;

  function isDownloadStuck(): boolean {
    const { failure } = control.store.getState();
    const { edition, isBehind } = content.getState();
    return (!edition || isBehind) && failure !== null && isPassing(failure);
  }

  function retryIfDue(): void {
    if (!isDownloadStuck() || !foreground.current() || !hasPassed(retryPauseMs, activeAt)) return;
    retryPauseMs = Math.min(2 * retryPauseMs, FOREGROUND_PAUSE_MS);
    sync();
  }

  function watchDevice(): void {
    online.subscribe(() => (online.current() ? sync() : control.interrupt()));
    foreground.subscribe(() => {
      // The system cuts the connections of an app that it suspends.
      const isDue = isDownloadStuck() || hasPassed(FOREGROUND_PAUSE_MS, activeAt);
      if (foreground.current() && isDue) sync();
    });
  }

  function watchState(): void {
    control.store.subscribe(({ phase, failure }) => {
      activeAt = clock.now();
      if (phase === 'idle' && !failure) retryPauseMs = FIRST_RETRY_PAUSE_MS;
    });
    subscriptionOf(services).store.subscribe((now, before) => {
      const { receipt } = now.entitlement;
      const hasNewReceipt = receipt !== null && receipt !== before.entitlement.receipt;
      if (hasNewReceipt || (now.access.isPro && !before.access.isPro)) sync();
    });
    content.subscribe(({ damageReports }, before) => {
      if (damageReports <= before.damageReports || !hasPassed(REPAIR_PAUSE_MS, repairedAt)) return;
      repairedAt = clock.now();
      sync();
    });
  }

  /** Syncs now, and from then on whenever there may be something to fetch. */
  function watch(): void {
    watchDevice();
    watchState();
    void control.sweep(content.getState().announced.folders);
    sync();
  }

  return { watch, retryIfDue };
});
