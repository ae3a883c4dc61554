import type { LocationAccess } from './locator';

export interface LocationShortfall {
  kind: 'unasked' | 'denied' | 'servicesOff' | 'approximate';
  remedy: 'ask' | 'settings';
}

/** What stands between the user and a precise position. Null if nothing, or not yet known. */
export function locationShortfall(access: LocationAccess | null): LocationShortfall | null {
  if (!access) return null;
  // With the phone's switch off, iOS reports every app as denied.
  if (!access.servicesOn) return { kind: 'servicesOff', remedy: 'settings' };
  if (access.status === 'precise') return null;
  // After any answer the system may decline to ask again, and a button that asks would be dead.
  const mayAsk = access.status === 'unasked' && access.canAsk;
  return { kind: access.status, remedy: mayAsk ? 'ask' : 'settings' };
}
