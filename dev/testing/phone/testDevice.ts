import type { Fix, LocationAccess, Locator } from '@core/position/locator';
import type { SharedFile } from '@core/services/device';

export function settableSignal<Value>(value: Value) {
  const listeners = new Set<() => void>();
  return {
    current: () => value,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set(next: Value): void {
      if (next === value) return;
      value = next;
      [...listeners].forEach((listener) => listener());
    },
  };
}

/** A Saturday morning in winter. */
export const TEST_NOW = Date.parse('2027-02-06T08:00:00Z');

/** Stands still until it is moved. */
export function settableClock() {
  let now = TEST_NOW;
  let ticks = 0;
  return {
    now: () => now,
    ticks: () => ticks,
    /** Time passes. */
    advance(ms: number): void {
      now += ms;
      ticks += ms;
    },
    /** The user sets the date. */
    set(moment: number | string): void {
      now = new Date(moment).getTime();
    },
  };
}

export function scriptedLocator() {
  let access: LocationAccess = { status: 'precise', canAsk: true, servicesOn: true };
  let answer: Partial<LocationAccess> = { status: 'precise' };
  let last: Fix | null = null;
  const awaitingFix: ((fix: Fix) => void)[] = [];
  const watches = new Set<{ onFix(fix: Fix): void; onError(): void }>();
  const compasses = new Set<(degrees: number | null) => void>();

  function joining<Member>(members: Set<Member>, member: Member) {
    members.add(member);
    return () => void members.delete(member);
  }

  const locator: Locator = {
    access: async () => access,
    requestAccess: async () => (access = access.canAsk ? { ...access, ...answer } : access),
    lastFix: async () => last,
    oneFix: () => new Promise((resolve) => awaitingFix.push(resolve)),
    watch: async (onFix, onError) => joining(watches, { onFix, onError }),
    watchHeading: async (onHeading) => joining(compasses, onHeading),
  };
  return {
    // Before the spread, which Babel turns into a copy of all that follows it.
    get watchers() {
      return watches.size;
    },
    ...locator,
    setAccess: (changes: Partial<LocationAccess>) => void (access = { ...access, ...changes }),
    /** What the user will choose in the system's dialog. */
    setAnswer: (choice: Partial<LocationAccess>) => void (answer = choice),
    emit(fix: Fix): void {
      last = fix;
      awaitingFix.splice(0).forEach((resolve) => resolve(fix));
      watches.forEach(({ onFix }) => onFix(fix));
    },
    emitHeading: (degrees: number | null) => compasses.forEach((listener) => listener(degrees)),
  };
}

export function recordingLinks() {
  const opened: string[] = [];
  return {
    opened,
    open: async (url: string) => void opened.push(url),
    openSystemSettings: async () => void opened.push('app-settings:'),
  };
}

export function recordingSharing() {
  const texts: string[] = [];
  const files: SharedFile[] = [];
  return {
    texts,
    files,
    shareText: async (text: string) => void texts.push(text),
    shareFile: async (file: SharedFile) => void files.push(file),
  };
}
