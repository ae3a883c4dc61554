import { decideAccess, type ProAccess } from '@core/pro/access';
import type { StoreEntitlement } from '@core/pro/billing';
import {
  afterStoreAnswer,
  isPastExpiry,
  isSubscribed,
  NO_ENTITLEMENT,
  type Entitlement,
} from '@core/pro/entitlement';
import { trustedClock } from '@core/pro/trustedTime';
import { MINUTE_MS } from '@core/time/calendar';
import { withinMs } from '@core/time/deadline';
import { readRecord, writeRecord } from '@data/database/records';
import type { ProClaim } from '@data/sync/syncJob';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { databaseOf } from '../database';
import { oncePerApp } from '../services';

/** A silent store then counts as offline. A later answer is still taken. */
const STORE_LIMIT_MS = 5000;

/** The app's knowledge of the subscription, and the access that follows from it. */
export const subscriptionOf = oncePerApp((services) => {
  const { billing, clock, online, foreground } = services;
  const database = databaseOf(services);
  const time = trustedClock(clock);
  const store = createStore<{ entitlement: Entitlement; access: ProAccess }>(() => ({
    entitlement: NO_ENTITLEMENT,
    access: { isPro: false, why: 'unsubscribed' },
  }));
  const known = () => store.getState().entitlement;
  const isMinuteSince = (moment: number) => Math.abs(clock.now() - moment) >= MINUTE_MS;

  let storeInReach = online.current();
  let asking = Promise.resolve();
  let askedAt = clock.now();
  let savedAt = -Infinity;
  let answersTaken = 0;

  function decide(entitlement = known()): void {
    const { access: before } = store.getState();
    const after = decideAccess(entitlement, { now: time.read().trustedAt, storeInReach });
    const access = shallow(before, after) ? before : after;
    if (entitlement !== known() || access !== before) store.setState({ entitlement, access });
  }

  /** What could not be saved holds for this run, and is saved again a minute later. */
  async function save(): Promise<void> {
    savedAt = clock.now();
    await database
      .transaction(async (sql) => {
        await writeRecord(sql, 'entitlement', known());
        await writeRecord(sql, 'trustedTime', time.read());
      })
      .catch(() => {});
  }

  function takeAnswer(answer: StoreEntitlement, { isNewPurchase = false } = {}): Promise<void> {
    answersTaken += 1;
    storeInReach = online.current();
    // Once the store has judged the subscription, a wrong date that the phone had is forgotten.
    if (answer.state !== 'none') time.trustClock();
    const entitlement = afterStoreAnswer(known(), answer, time.read().trustedAt);
    decide({ ...entitlement, refused: entitlement.refused && !isNewPurchase });
    return save();
  }

  function askStore(): void {
    if (!online.current()) return;
    askedAt = clock.now();
    // A slow answer must not undo a purchase that was made meanwhile.
    const answersBefore = answersTaken;
    const isStillOpen = () => answersTaken === answersBefore;
    asking = withinMs(STORE_LIMIT_MS, async () => {
      const answer = await billing.getEntitlement();
      if (isStillOpen()) void takeAnswer(answer);
    }).catch(() => {
      if (isStillOpen()) storeInReach = false;
      decide();
    });
  }

  const isOverdue = () => isSubscribed(known()) && isPastExpiry(known(), time.read().trustedAt);

  function followClock(): void {
    decide();
    if (isSubscribed(known()) && isMinuteSince(savedAt)) void save();
    if (isOverdue() && isMinuteSince(askedAt)) askStore();
  }

  async function load(): Promise<void> {
    const [entitlement, lastTime] = await Promise.all([
      readRecord(database, 'entitlement'),
      readRecord(database, 'trustedTime'),
    ]);
    if (lastTime) time.resumeFrom(lastTime);
    storeInReach = online.current();
    decide(entitlement ?? NO_ENTITLEMENT);
  }

  function watch(): void {
    const onNetworkChange = () => {
      storeInReach &&= online.current();
      askStore();
      followClock();
    };
    billing.onChange((answer) => void takeAnswer(answer));
    online.subscribe(onNetworkChange);
    foreground.subscribe(() => {
      if (foreground.current()) askStore();
      followClock();
    });
    onNetworkChange();
  }

  async function claimForSync(): Promise<ProClaim | null> {
    // The receipt of a period that has ended would be refused, even if it has been renewed.
    followClock();
    if (isOverdue()) await asking;
    if (isOverdue() && !storeInReach) return null;
    const { receipt, refused } = known();
    if (receipt === null || !isSubscribed(known())) return null;
    if (!refused && !store.getState().access.isPro) return null;
    return {
      receipt,
      wasRefused: refused,
      async onVerdict(verdict) {
        if (known().receipt !== receipt) return;
        decide({ ...known(), refused: verdict === 'refused' });
        await save();
      },
    };
  }

  return { store, load, watch, followClock, takeAnswer, claimForSync };
});
