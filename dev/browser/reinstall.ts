import { DEV_KEY_PREFIX } from '../controls/storageKeys';

const ORDERED = `${DEV_KEY_PREFIX}reinstall`;

/** The database cannot be removed while it is open, so the wipe waits for the next start. */
export function reinstall(): void {
  sessionStorage.setItem(ORDERED, 'yes');
  location.assign('/');
}

export async function wipeIfReinstalled(): Promise<void> {
  if (!sessionStorage.getItem(ORDERED)) return;
  sessionStorage.removeItem(ORDERED);
  for (const key of Object.keys(localStorage)) {
    if (!key.startsWith(DEV_KEY_PREFIX)) localStorage.removeItem(key);
  }
  const root = await navigator.storage.getDirectory();
  for (const name of await Array.fromAsync(root.keys())) {
    await root.removeEntry(name, { recursive: true });
  }
}
