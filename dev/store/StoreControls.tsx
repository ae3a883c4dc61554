import { DAY_MS, MINUTE_MS } from '@core/time/calendar';
import { useQueryClient } from '@tanstack/react-query';
import { PillButton } from '@ui/PillButton';
import { Section } from '@ui/Section';
import { useState } from 'react';
import { Choice } from '../controls/Choice';
import { simulatedClock } from '../controls/clock';
import { useStoreSwitches } from './fakeStore';
import {
  afterPayment,
  TEST_PLANS,
  type StoreSwitches,
  type TestSubscription,
} from './storeSwitches';

const MONTH_MS = 30 * DAY_MS;

function SubscriptionControls() {
  const subscription = useStoreSwitches((switches) => switches.subscription);
  const [chosen, setChosen] = useState<{ leftMs: number; expiresAt: string } | null>(null);

  function subscribe(state: TestSubscription['state'] | null, leftMs: number) {
    // The app takes a bare "none" for a signed-out account, and keeps the time that was paid for.
    if (state === null && subscription) subscribe('expired', -DAY_MS);
    const expiresAt = new Date(simulatedClock.now() + leftMs).toISOString();
    const productId = subscription?.productId ?? TEST_PLANS[0].id;
    setChosen({ leftMs, expiresAt });
    useStoreSwitches.setState({
      subscription: state && { state, productId, expiresAt, frozen: leftMs < 0 },
      awaitsRestore: false,
    });
  }

  return (
    <>
      <Choice<TestSubscription['state'] | null>
        label="Subscription"
        options={[
          ['None', null],
          ['Active', 'active'],
          ['Grace', 'grace'],
          ['Expired', 'expired'],
        ]}
        value={subscription?.state ?? null}
        onChange={(state) => subscribe(state, state === 'expired' ? -DAY_MS : MONTH_MS)}
      />
      {subscription && (
        <Choice
          label={`Expiry: ${subscription.expiresAt}`}
          options={[
            ['In 30 days', MONTH_MS],
            ['In 1 minute', MINUTE_MS],
            ['Yesterday', -DAY_MS],
            ['4 days ago', -4 * DAY_MS],
          ]}
          value={chosen?.expiresAt === subscription.expiresAt ? chosen.leftMs : 0}
          onChange={(leftMs) => subscribe(subscription.state, leftMs)}
        />
      )}
    </>
  );
}

export function StoreControls() {
  const { answer, storefront, pendingProductId } = useStoreSwitches();
  const set = useStoreSwitches.setState;
  const queries = useQueryClient();
  return (
    <Section title="App store">
      <Choice<StoreSwitches['answer']>
        label="The store's answer"
        options={[
          ['Succeeds', 'succeed'],
          ['After 20 s', 'slow'],
          ['Fails', 'fail'],
          ['User cancels', 'cancel'],
          ['Stays pending', 'pending'],
          ['Never answers', 'hang'],
        ]}
        value={answer}
        onChange={(next) => set({ answer: next })}
      />
      {pendingProductId !== null && (
        <PillButton
          label="Approve the pending purchase"
          variant="outlined"
          onPress={() => set(afterPayment(pendingProductId, simulatedClock.now()))}
        />
      )}
      <SubscriptionControls />
      <Choice<StoreSwitches['storefront']>
        label="Prices for"
        options={[
          ['Austria', 'AT'],
          ['Switzerland', 'CH'],
          ['Britain', 'GB'],
        ]}
        value={storefront}
        onChange={(next) => {
          set({ storefront: next });
          void queries.invalidateQueries({ queryKey: ['products'] });
        }}
      />
    </Section>
  );
}
