import { failureOf, type SyncFailure } from '@core/sync/failure';
import { selectingTour } from '@core/sync/selection';
import { DOWNLOAD_ALL_FLOOR_BYTES, requireSpace } from '@core/sync/space';
import { percentDone, type SyncProgress, type SyncStatus } from '@core/sync/status';
import { deleteDownloads } from '@data/content/deleteDownloads';
import { sweepLeftovers } from '@data/content/sweep';
import { readSelection, writeRecord } from '@data/database/records';
import { takingTurns } from '@data/takingTurns';
import { createStore } from 'zustand';
import { contentOf } from '../content/contentStore';
import { depotOf } from '../database';
import { queryClientOf } from '../queries';
import { oncePerApp } from '../services';
import { refreshNotices, runSync } from './syncRun';

/** Runs syncs one at a time, and takes the user's orders about them. */
export const syncControlOf = oncePerApp((services) => {
  const depot = depotOf(services);
  const store = createStore<SyncStatus>(() => ({ phase: 'idle', progress: null, failure: null }));
  const inTurn = takingTurns();
  let running: AbortController | null = null;
  let waiting: { stopper: AbortController; ended: Promise<void> } | null = null;
  let wantsEverything = false;

  const isCancelled = () => store.getState().phase === 'cancelled';

  function endCancellation(): void {
    if (isCancelled()) store.setState({ phase: 'idle' });
  }

  function show(phase: SyncStatus['phase'], details?: Partial<SyncStatus>): void {
    if (!isCancelled()) store.setState({ phase, progress: null, failure: null, ...details });
  }

  const listeners = {
    onInstalling: () => show('installing'),
    onProgress(progress: SyncProgress) {
      const hasMoved = percentDone(progress) !== percentDone(store.getState().progress);
      if (hasMoved) show('downloading', { progress });
    },
  };

  function failureToShow(error: unknown, signal: AbortSignal): SyncFailure | null {
    const failure = failureOf(error);
    if (failure.kind !== 'connection') return failure;
    if (!services.online.current()) return { kind: 'offline' };
    return signal.aborted ? null : failure;
  }

  async function run(stopper: AbortController): Promise<void> {
    const { signal } = stopper;
    if (signal.aborted) return;
    waiting = null;
    running = stopper;
    if (isCancelled()) return refreshNotices(services, signal).catch(() => {});

    show('checking');
    const failure = await runSync(services, { signal, wantsEverything, ...listeners }).then(
      () => null,
      (error) => failureToShow(error, signal),
    );
    if (waiting) return;
    if (!failure || failure.kind === 'noSpace') wantsEverything = false;
    show('idle', { failure });
  }

  /** Requests made during a run share one more run after it. */
  function request(): Promise<void> {
    if (store.getState().phase === 'idle') show('checking');
    const stopper = new AbortController();
    waiting ??= { stopper, ended: inTurn(() => run(stopper)) };
    return waiting.ended;
  }

  /** What the user asks for ends a cancellation, and goes ahead of the map, which resumes after. */
  async function requestForUser(prepare?: () => Promise<void>): Promise<void> {
    endCancellation();
    try {
      await prepare?.();
    } catch (error) {
      return inTurn(async () => show('idle', { failure: failureOf(error) }));
    }
    if (store.getState().progress?.part === 'map') running?.abort();
    return request();
  }

  function cancel(): void {
    wantsEverything = false;
    show('cancelled');
    running?.abort();
    waiting?.stopper.abort();
    waiting = null;
  }

  async function deleteEverything(): Promise<void> {
    await deleteDownloads(depot);
    await contentOf(services).load();
    void queryClientOf(services).resetQueries({ queryKey: ['forecast'] });
    await sweepLeftovers(depot);
  }

  const actions = {
    cancel,
    retry: () => requestForUser(),
    downloadAll: () =>
      requestForUser(async () => {
        requireSpace(DOWNLOAD_ALL_FLOOR_BYTES, await depot.files.freeBytes());
        wantsEverything = true;
      }),
    downloadTour: (tourId: string) =>
      requestForUser(() =>
        depot.database.transaction(async (sql) =>
          writeRecord(sql, 'selection', selectingTour(await readSelection(sql), tourId)),
        ),
      ),
    deleteOfflineData(): Promise<void> {
      cancel();
      return inTurn(() => deleteEverything().finally(endCancellation));
    },
  };

  return {
    store,
    actions,
    request,
    interrupt: () => running?.abort(),
    sweep: (resumable: string[]) => inTurn(() => sweepLeftovers(depot, resumable)).catch(() => {}),
  };
});
