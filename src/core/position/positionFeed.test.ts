import fc from 'fast-check';
import { MINUTE_MS } from '../time/calendar';
import { positionFeed } from './positionFeed';

const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const fixAged = (ageMs, lat = 47) => ({
  lat,
  lon: 11,
  takenAt: Date.now() - ageMs,
  accuracyM: 8,
  altitude: null,
});

/** A phone whose receiver runs from the call on, but hands over its stop only a second later. */
function slowPhone(overrides = {}) {
  const phone = { status: 'precise', servicesOn: true, inFront: true, running: [], mostRunning: 0 };
  let onForeground;
  const locator = {
    access: async () => ({ status: phone.status, servicesOn: phone.servicesOn, canAsk: true }),
    requestAccess: jest.fn(() => locator.access()),
    lastFix: async () => null,
    oneFix: jest.fn(async () => fixAged(0)),
    watchHeading: async (onHeading) => (onHeading(90), () => {}),
    async watch(emit, fail) {
      const watcher = { emit, fail };
      phone.mostRunning = Math.max(phone.mostRunning, phone.running.push(watcher));
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return () => (phone.running = phone.running.filter((other) => other !== watcher));
    },
    ...overrides,
  };
  const feed = positionFeed({
    locator,
    clock: { now: Date.now },
    foreground: {
      current: () => phone.inFront,
      subscribe: (listener) => (onForeground = listener),
    },
  });
  const bringToFront = (inFront) => {
    phone.inFront = inFront;
    onForeground();
  };
  return { phone, locator, feed, bringToFront };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the receiver', () => {
  test('is never doubled or left on, however screens and the app come and go', async () => {
    const step = fc.constantFrom('open', 'leave', 'lock', 'unlock', 'error', 0, 400, 4000);
    const history = fc.array(step, { minLength: 20, maxLength: 30 });
    const property = fc.asyncProperty(history, async (steps) => {
      const { phone, feed, bringToFront } = slowPhone();
      const screens = [];
      const actions = {
        open: () => screens.push(feed.hold('position')),
        leave: () => screens.pop()?.(),
        lock: () => bringToFront(false),
        unlock: () => bringToFront(true),
        error: () => phone.running[0]?.fail(),
      };
      for (const next of steps) await (actions[next] ?? settle)(next);
      await settle(10_000);
      expect(phone.running).toHaveLength(phone.inFront && screens.length > 0 ? 1 : 0);

      screens.forEach((leave) => leave());
      expect(phone.running).toHaveLength(0);
      expect(phone.mostRunning).toBeLessThanOrEqual(1);
      expect(jest.getTimerCount()).toBe(0);
    });
    await fc.assert(property, { seed: 17, numRuns: 40 });
  });

  test('stops when the screen was left before it had started, twenty times over', async () => {
    const { phone, feed } = slowPhone();
    for (let visit = 0; visit < 20; visit++) {
      const leave = feed.hold('position');
      await settle(300);
      leave();
    }
    await settle(1000);
    expect(phone).toMatchObject({ running: [], mostRunning: 1 });
  });

  test('starts by itself once location is switched on', async () => {
    const { phone, feed } = slowPhone();
    phone.servicesOn = false;
    feed.hold('position');
    await settle(10_000);
    expect(phone.running).toHaveLength(0);

    phone.servicesOn = true;
    await settle(5000);
    expect(phone.running).toHaveLength(1);
  });
});

describe('the fix', () => {
  test('is the last known one, with its own time, until a newer one comes', async () => {
    const known = fixAged(10 * MINUTE_MS);
    const { phone, feed } = slowPhone({ lastFix: async () => known });
    feed.hold('position');
    await settle(1000);
    expect(feed.current().fix).toBe(known);

    const live = fixAged(0);
    phone.running[0].emit(live);
    phone.running[0].emit(known);
    expect(feed.current().fix).toBe(live);
  });

  test('keeps moving after the clock is set back', async () => {
    const { phone, feed } = slowPhone();
    feed.hold('position');
    await settle(1000);
    phone.running[0].emit(fixAged(0));
    jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
    phone.running[0].emit(fixAged(0, 47.1));
    expect(feed.current().fix.lat).toBe(47.1);
  });

  test('goes when access is withdrawn in the system settings, and nobody is asked', async () => {
    const { phone, locator, feed, bringToFront } = slowPhone({ lastFix: async () => fixAged(0) });
    feed.hold('position');
    await settle(1000);
    bringToFront(false);
    phone.status = 'denied';
    bringToFront(true);
    await settle(2000);
    expect(feed.current()).toMatchObject({ access: { status: 'denied' }, fix: null });
    expect(phone.running).toHaveLength(0);
    expect(locator.requestAccess).not.toHaveBeenCalled();
  });
});

test('the heading is forgotten when the compass stops', async () => {
  const { feed } = slowPhone();
  const release = feed.hold('heading');
  await settle();
  expect(feed.current().headingDeg).toBe(90);
  release();
  expect(feed.current().headingDeg).toBeNull();
});

describe('a recent fix', () => {
  test('costs no request where the phone has one', async () => {
    const known = fixAged(2 * MINUTE_MS);
    const { locator, feed } = slowPhone({ lastFix: async () => known });
    expect(await feed.recentFix()).toBe(known);
    expect(locator.oneFix).not.toHaveBeenCalled();
  });

  test('is requested once where the last one is old', async () => {
    const { locator, feed } = slowPhone({ lastFix: async () => fixAged(60 * MINUTE_MS) });
    expect(await feed.recentFix()).toMatchObject({ takenAt: Date.now() });
    expect(locator.oneFix).toHaveBeenCalledTimes(1);
  });

  test('is given up when the request hangs, and an old one is no substitute', async () => {
    const { feed } = slowPhone({
      lastFix: async () => fixAged(60 * MINUTE_MS),
      oneFix: () => new Promise(() => {}),
    });
    const found = feed.recentFix();
    await settle(10_000);
    expect(await found).toBeNull();
  });
});
