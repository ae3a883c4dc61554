import { useOnline } from '@state/device';
import { useProActions } from '@state/pro/proHooks';
import { useState } from 'react';

export type StoreErrand = 'purchase' | 'restore';

/** A purchase shows itself, and cancelling one is silent. */
const AFTER_PURCHASE = {
  purchased: null,
  cancelled: null,
  pending: 'pending',
  failed: 'failed',
} as const;
const AFTER_RESTORE = { restored: 'restored', nothing: 'nothing', failed: 'unreachable' } as const;

export type StoreNews = 'pending' | 'failed' | 'restored' | 'nothing' | 'unreachable';

export function useCheckout() {
  const actions = useProActions();
  const online = useOnline();
  const [running, setRunning] = useState<StoreErrand | null>(null);
  const [news, setNews] = useState<StoreNews | null>(null);

  async function run(errand: StoreErrand, ask: () => Promise<StoreNews | null>) {
    setRunning(errand);
    setNews(null);
    setNews(await ask());
    setRunning(null);
  }

  async function purchase(productId: string) {
    const outcome = await actions.purchase(productId);
    // With no network nobody was charged, and nobody should fear so.
    return outcome === 'failed' && !online ? 'unreachable' : AFTER_PURCHASE[outcome];
  }

  return {
    running,
    news,
    buy: (productId: string) => run('purchase', () => purchase(productId)),
    restore: () => run('restore', async () => AFTER_RESTORE[await actions.restore()]),
  };
}
