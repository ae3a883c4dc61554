import type { StateStorage } from 'zustand/middleware';

/** Lies among the app's own data, so a reinstall removes it while the switches stay. */
const INSTALLATION_MARK = 'fake-store:installation';

/** Storage for the store's switches, which notices that the app has been installed anew. */
export const storeMemory = (storage: StateStorage): StateStorage => ({
  ...storage,
  async getItem(key) {
    const [saved, mark] = await Promise.all([
      storage.getItem(key),
      storage.getItem(INSTALLATION_MARK),
    ]);
    if (mark) return saved;
    const { state }: { state?: { wasInstalled?: boolean } } = JSON.parse(saved ?? '{}');
    const awaitsRestore = state?.wasInstalled && { awaitsRestore: true };
    const text = JSON.stringify({ state: { ...state, ...awaitsRestore, wasInstalled: true } });
    await Promise.all([storage.setItem(key, text), storage.setItem(INSTALLATION_MARK, 'seen')]);
    return text;
  },
});
