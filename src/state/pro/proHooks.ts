import type { ProAccess } from '@core/pro/access';
import { isSubscribed, type Entitlement } from '@core/pro/entitlement';
import { MINUTE_MS } from '@core/time/calendar';
import { withinMs } from '@core/time/deadline';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useLocksFollowClock } from '../content/catalogue';
import { oncePerApp, useServices } from '../services';
import { syncControlOf } from '../sync/syncControl';
import { subscriptionOf } from './subscription';

const PRODUCTS_LIMIT_MS = 10_000;
/** The store's own sheet may be asking for a password or a card. */
const STORE_SHEET_LIMIT_MS = 2 * MINUTE_MS;

/** A second tap joins the first. Work that outlasts the limit still takes effect when it ends. */
function oneStoreSheet<Args extends unknown[], Outcome>(work: (...args: Args) => Promise<Outcome>) {
  let open: Promise<Outcome | 'failed'> | null = null;
  return (...args: Args) =>
    (open ??= withinMs(STORE_SHEET_LIMIT_MS, () => work(...args))
      .catch(() => 'failed' as const)
      .finally(() => (open = null)));
}

export const proActionsOf = oncePerApp((services) => {
  const { takeAnswer } = subscriptionOf(services);
  const download = () => void syncControlOf(services).actions.retry();
  return {
    purchase: oneStoreSheet(async (productId: string) => {
      const answer = await services.billing.purchase(productId);
      if (answer.status === 'purchased') {
        await takeAnswer(answer.entitlement, { isNewPurchase: true });
        download();
      }
      return answer.status;
    }),
    restore: oneStoreSheet(async () => {
      const answer = await services.billing.restore();
      await takeAnswer(answer);
      if (!isSubscribed(answer)) return 'nothing' as const;
      download();
      return 'restored' as const;
    }),
  };
});

export const useProActions = () => proActionsOf(useServices());

export function useProAccess(): ProAccess {
  useLocksFollowClock();
  return useStore(subscriptionOf(useServices()).store, ({ access }) => access);
}

export const useEntitlement = (): Entitlement =>
  useStore(subscriptionOf(useServices()).store, ({ entitlement }) => entitlement);

export function useProducts() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => withinMs(PRODUCTS_LIMIT_MS, () => billing.getProducts()),
  });
}
