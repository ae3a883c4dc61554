import { create } from 'zustand';

const LOCK = 'firnspur';
/** After a reload, the page before may take a moment to let go. */
const HANDOVER_MS = 500;

export const useWaitsForOtherTab = create(() => false);

/** Resolves once no other tab runs the app: two cannot share its database and files. */
export function becomeSoleTab(): Promise<void> {
  const timer = setTimeout(() => useWaitsForOtherTab.setState(true), HANDOVER_MS);
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      resolve();
      // The lock is held until the page goes.
      return new Promise(() => {});
    });
  });
}
