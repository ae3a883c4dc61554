import type { Billing, StoreEntitlement } from '@core/pro/billing';
import type { Clock } from '@core/services/device';
import { afterPayment, STOREFRONTS, TEST_PLANS, type StoreSwitches } from './storeSwitches';
import { testReceipt } from './testReceipts';

const SLOW_ANSWER_MS = 20_000;

interface Surroundings {
  switches: {
    getState(): StoreSwitches;
    setState(changes: Partial<StoreSwitches>): unknown;
    subscribe(listener: (next: StoreSwitches, last: StoreSwitches) => void): () => void;
  };
  clock: Pick<Clock, 'now'>;
  /** Asked before each call. */
  reachable?(): Promise<boolean>;
}

function entitlementIn(switches: StoreSwitches, now: number): StoreEntitlement {
  const { subscription, awaitsRestore } = switches;
  if (!subscription || awaitsRestore) {
    return { state: 'none', productId: null, expiresAt: null, receipt: null };
  }
  const { productId, expiresAt, frozen } = subscription;
  const state = !frozen && Date.parse(expiresAt) <= now ? 'expired' : subscription.state;
  const receipt = state === 'expired' ? null : testReceipt(subscription);
  return { state, productId, expiresAt, receipt };
}

/** An app store that answers as its switches say. */
export function storeAnswering({ switches, clock, reachable }: Surroundings): Billing {
  const entitlement = () => entitlementIn(switches.getState(), clock.now());

  /** Fails in the end, or the app would wait out its limit before it asked the store again. */
  const hangUntilSwitched = () =>
    new Promise((_, reject) => {
      const stop = switches.subscribe(({ answer }) => {
        if (answer === 'hang') return;
        stop();
        reject(new Error('The store dropped the request.'));
      });
    });

  async function connect(): Promise<StoreSwitches> {
    if (reachable && !(await reachable())) throw new Error('The store cannot be reached.');
    const { answer } = switches.getState();
    if (answer === 'fail') throw new Error('The store refused the request.');
    if (answer === 'hang') await hangUntilSwitched();
    if (answer === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_ANSWER_MS));
    return switches.getState();
  }

  return {
    async getProducts() {
      const prices = STOREFRONTS[(await connect()).storefront];
      return TEST_PLANS.map(({ id, period }) => ({ id, period, localisedPrice: prices[period] }));
    },
    async purchase(productId) {
      const { answer } = await connect();
      if (answer === 'cancel') return { status: 'cancelled' };
      if (answer === 'pending') {
        switches.setState({ pendingProductId: productId });
        return { status: 'pending' };
      }
      switches.setState(afterPayment(productId, clock.now()));
      return { status: 'purchased', entitlement: entitlement() };
    },
    async restore() {
      await connect();
      switches.setState({ awaitsRestore: false });
      return entitlement();
    },
    async getEntitlement() {
      await connect();
      return entitlement();
    },
    onChange: (listener) =>
      switches.subscribe((next, last) => {
        if (next.subscription !== last.subscription) listener(entitlement());
      }),
  };
}
