import { DAY_MS } from '@core/time/calendar';
import { createStore } from 'zustand/vanilla';

export const STOREFRONTS = {
  AT: { monthly: '€\u00a04,99', yearly: '€\u00a024,99' },
  CH: { monthly: 'CHF\u00a05.00', yearly: 'CHF\u00a025.00' },
  GB: { monthly: '£4.49', yearly: '£21.99' },
};

export const TEST_PLANS = [
  { id: 'pro.monthly', period: 'monthly', days: 30 },
  { id: 'pro.yearly', period: 'yearly', days: 365 },
] as const;

export interface TestSubscription {
  state: 'active' | 'grace' | 'expired';
  productId: string;
  expiresAt: string;
  /** Reported in its state even past its expiry, as by a store that has heard no news. */
  frozen?: boolean;
}

export interface StoreSwitches {
  answer: 'succeed' | 'slow' | 'fail' | 'cancel' | 'pending' | 'hang';
  storefront: keyof typeof STOREFRONTS;
  subscription: TestSubscription | null;
  /** A purchase that awaits approval. */
  pendingProductId: string | null;
  /** A new installation learns of the subscription only by a restore. */
  awaitsRestore: boolean;
}

export const untouchedStore: StoreSwitches = {
  answer: 'succeed',
  storefront: 'AT',
  subscription: null,
  pendingProductId: null,
  awaitsRestore: false,
};

/** Switches that live in memory, for tests. */
export const openStoreSwitches = (overrides: Partial<StoreSwitches> = {}) =>
  createStore<StoreSwitches>(() => ({ ...untouchedStore, ...overrides }));

/** What changes in the store when a product has been paid for. */
export function afterPayment(productId: string, now: number): Partial<StoreSwitches> {
  const plan = TEST_PLANS.find(({ id }) => id === productId);
  if (!plan) throw new Error(`The store sells no product "${productId}".`);
  const expiresAt = new Date(now + plan.days * DAY_MS).toISOString();
  return {
    subscription: { state: 'active', productId, expiresAt },
    pendingProductId: null,
    awaitsRestore: false,
  };
}
