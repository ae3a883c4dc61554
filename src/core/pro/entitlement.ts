import * as z from 'zod/mini';
import { ENTITLEMENT_STATES, type StoreEntitlement } from './billing';

/** The store's last answer. Whether it gives Pro depends on the time, so that is never saved. */
export const entitlementSchema = z.object({
  state: z.enum(ENTITLEMENT_STATES),
  productId: z.nullable(z.string()),
  expiresAt: z.nullable(z.string()),
  receipt: z.nullable(z.string()),
  lastCheckedAt: z.nullable(z.string()),
  /** Our server turned the receipt down, and has accepted none since. */
  refused: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  state: 'none',
  productId: null,
  expiresAt: null,
  receipt: null,
  lastCheckedAt: null,
  refused: false,
};

export const isSubscribed = ({ state }: StoreEntitlement): boolean =>
  state === 'active' || state === 'grace';

export const isPastExpiry = ({ expiresAt }: StoreEntitlement, now: number): boolean =>
  expiresAt === null || now > Date.parse(expiresAt);

export function afterStoreAnswer(
  known: Entitlement,
  { state, productId, expiresAt, receipt }: StoreEntitlement,
  now: number,
): Entitlement {
  const checked = { ...known, lastCheckedAt: new Date(now).toISOString() };
  if (state !== 'none') return { ...checked, state, productId, expiresAt, receipt };

  // A store knows of no purchase while its account is signed out. Time that was paid for stands.
  const hasRunOut = isSubscribed(known) && isPastExpiry(known, now);
  return hasRunOut ? { ...checked, state: 'expired' } : checked;
}
