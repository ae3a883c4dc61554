import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { lock } from 'proper-lockfile';
import { GuideError } from '../problem';
import type { ReportProgress } from '../progress';

/** A running tool renews its lock. One that is this old belongs to a run that was killed. */
const ABANDONED_AFTER_MS = 10_000;
const RETRY_EVERY_MS = 200;
const RETRIES = 300;

const WAITING = { de: 'Warte auf einen anderen Lauf', en: 'Waiting for another run' };

/** Lets one run at a time change a content folder; a second one waits its turn. */
export async function withFolderLock<Result>(
  { out, progress }: { out: string; progress?: ReportProgress },
  work: () => Promise<Result>,
): Promise<Result> {
  let isHeld = true;
  const options = {
    lockfilePath: path.join(out, 'publish.lock'),
    stale: ABANDONED_AFTER_MS,
    // A run that was overtaken, say while the computer slept, notices when it comes to commit.
    onCompromised: () => (isHeld = false),
  };
  for (let retry = 0; retry < RETRIES; retry++) {
    const release = await lock(out, options).catch(nullIfLocked);
    if (release) return work().finally(() => isHeld && release());
    progress?.(WAITING, retry, RETRIES);
    await pause(RETRY_EVERY_MS);
  }
  throw new GuideError({
    de: `Ein anderer Lauf arbeitet noch in ${out}. Versuch es erneut, wenn er fertig ist.`,
    en: `Another run is still at work in ${out}. Try again when it has finished.`,
  });
}

function nullIfLocked(error: NodeJS.ErrnoException): null {
  if (error.code === 'ELOCKED') return null;
  throw error;
}
