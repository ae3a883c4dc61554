import type { Services } from '../services/services';
import { MINUTE_MS } from '../time/calendar';
import { withinMs } from '../time/deadline';
import { isGranted } from './fixQuality';
import type { Fix, LocationAccess } from './locator';
import { soleWatch } from './soleWatch';

const RECENT_MS = 10 * MINUTE_MS;
const ANSWER_WITHIN_MS = 10_000;

export interface Whereabouts {
  /** Null until the system has answered. */
  access: LocationAccess | null;
  /** The newest fix, of any age. */
  fix: Fix | null;
  headingDeg: number | null;
}

export type Sensor = 'position' | 'heading';

/** The one reader of the phone's position and compass, shared by every screen. */
export function positionFeed(services: Pick<Services, 'locator' | 'foreground' | 'clock'>) {
  const { locator, foreground, clock } = services;
  const listeners = new Set<() => void>();
  const holders: Record<Sensor, number> = { position: 0, heading: 0 };
  let state: Whereabouts = { access: null, fix: null, headingDeg: null };

  function change(changes: Partial<Whereabouts>) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  /** A distance rather than an age, or a clock that was set back would freeze the position. */
  const msFromNow = (fix: Fix | null) => (fix ? Math.abs(clock.now() - fix.takenAt) : Infinity);

  function offer(fix: Fix | null) {
    if (isGranted(state.access) && msFromNow(fix) < msFromNow(state.fix)) change({ fix });
  }

  function receive(fix: Fix) {
    if (state.fix && fix.takenAt >= state.fix.takenAt) change({ fix });
    else offer(fix);
  }

  const recallLastFix = () => locator.lastFix().then(offer, () => {});

  const watchPosition = soleWatch(async (onError) => {
    await readAccess();
    void recallLastFix();
    // Failing here keeps looking: Android's switch can be turned on without leaving the app.
    if (!state.access?.servicesOn) throw new Error('Location is switched off.');
    return locator.watch(receive, onError);
  });

  const watchHeading = soleWatch(async () => {
    const stop = await locator.watchHeading((headingDeg) => change({ headingDeg }));
    return () => {
      stop();
      change({ headingDeg: null });
    };
  });

  function switchSensors() {
    const allowed = foreground.current() && isGranted(state.access);
    watchPosition(allowed && holders.position > 0);
    watchHeading(allowed && holders.heading > 0);
  }

  function adopt(access: LocationAccess) {
    if (JSON.stringify(access) === JSON.stringify(state.access)) return;
    change({ access, fix: isGranted(access) ? state.fix : null });
    switchSensors();
  }

  const readAccess = () => locator.access().then(adopt, () => {});

  async function findFix() {
    await readAccess();
    if (!isGranted(state.access)) return;
    await recallLastFix();
    if (msFromNow(state.fix) > RECENT_MS && state.access?.servicesOn) offer(await locator.oneFix());
  }

  foreground.subscribe(() => {
    if (foreground.current()) void readAccess();
    switchSensors();
  });
  void readAccess();

  return {
    current: () => state,
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Keeps a sensor running, in the foreground only, until the returned function is called. */
    hold(sensor: Sensor): () => void {
      holders[sensor] += 1;
      switchSensors();
      return () => {
        holders[sensor] -= 1;
        switchSensors();
      };
    },
    requestAccess: (): Promise<void> => locator.requestAccess().then(adopt, readAccess),
    /** A fix of the last few minutes, at the cost of at most one timed request. */
    async recentFix(): Promise<Fix | null> {
      await withinMs(ANSWER_WITHIN_MS, findFix).catch(() => {});
      return msFromNow(state.fix) <= RECENT_MS ? state.fix : null;
    },
  };
}
