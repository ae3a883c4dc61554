import * as z from 'zod/mini';
import type { Clock } from '../services/device';

/** A time that never runs backwards, beside what the phone's clock read at that moment. */
export const trustedTimeSchema = z.object({ trustedAt: z.number(), clockAt: z.number() });
type TrustedTime = z.infer<typeof trustedTimeSchema>;

/** `runMs` is how long the app has run since the last reading, by a clock that cannot be set. */
function advance(last: TrustedTime, clockAt: number, runMs: number): TrustedTime {
  // A clock that was set back still measures the time that passes while the app is closed. A leap
  // that makes up most of its lag is no such time: the clock is being put right.
  const movedMs = clockAt - last.clockAt;
  const lagMs = last.trustedAt - clockAt;
  const passedMs = movedMs < lagMs ? Math.max(movedMs, runMs) : runMs;
  return { trustedAt: Math.max(clockAt, last.trustedAt + passedMs), clockAt };
}

/** The time by which a subscription runs out. Setting the phone's clock back does not move it. */
export function trustedClock(clock: Clock) {
  let time: TrustedTime = { trustedAt: clock.now(), clockAt: clock.now() };
  let readAtTicks = clock.ticks();

  function resumeFrom(reading: TrustedTime): TrustedTime {
    time = reading;
    readAtTicks = clock.ticks();
    return time;
  }

  return {
    resumeFrom,
    read: () => resumeFrom(advance(time, clock.now(), clock.ticks() - readAtTicks)),
    trustClock: () => resumeFrom({ trustedAt: clock.now(), clockAt: clock.now() }),
  };
}
