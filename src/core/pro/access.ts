import { HOUR_MS } from '../time/calendar';
import type { Entitlement } from './entitlement';

const OFFLINE_TRUST_MS = 72 * HOUR_MS;

export type LockReason =
  | 'unsubscribed'
  /** The store confirmed that the subscription has ended. */
  | 'expired'
  /** It ran out while the store could not be asked, and may have been renewed. */
  | 'unconfirmed'
  | 'refused';

export type ProAccess =
  /** `holdsUntil` is the last moment at which Pro opens with no word from the store. */
  { isPro: true; holdsUntil: number } | { isPro: false; why: LockReason };

interface Circumstances {
  now: number;
  /** The phone is online, and the store has left no question unanswered. */
  storeInReach: boolean;
}

export function decideAccess(
  { state, expiresAt, lastCheckedAt, refused }: Entitlement,
  { now, storeInReach }: Circumstances,
): ProAccess {
  if (state === 'none') return { isPro: false, why: 'unsubscribed' };
  if (state === 'expired') return { isPro: false, why: 'expired' };
  if (refused) return { isPro: false, why: 'refused' };

  // While the store can be asked, its word ends a subscription and the phone's date does not.
  const holdsUntil = Date.parse(expiresAt ?? lastCheckedAt ?? '') + OFFLINE_TRUST_MS;
  return storeInReach || now <= holdsUntil
    ? { isPro: true, holdsUntil }
    : { isPro: false, why: 'unconfirmed' };
}
