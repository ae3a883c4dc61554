const RETRY_AFTER_MS = 3000;

type Stop = () => void;

/**
 * Runs at most one of a watch that takes time to start and may fail. Returns its switch.
 * A watch that arrives after it was switched off is stopped at once; one that fails starts again.
 */
export function soleWatch(start: (onError: () => void) => Promise<Stop>): (on: boolean) => void {
  let wanted = false;
  let starting = false;
  let stop: Stop | null = null;
  let pause: ReturnType<typeof setTimeout> | null = null;

  function endPause() {
    if (pause !== null) clearTimeout(pause);
    pause = null;
  }

  function fail() {
    pause ??= setTimeout(() => {
      endPause();
      settle();
    }, RETRY_AFTER_MS);
    settle();
  }

  async function begin() {
    starting = true;
    stop = await start(fail).catch(() => null);
    starting = false;
    if (stop) settle();
    else fail();
  }

  function settle() {
    if (!wanted) endPause();
    if (starting) return;
    if (wanted && pause === null) {
      if (!stop) void begin();
    } else {
      stop?.();
      stop = null;
    }
  }

  return (on) => {
    wanted = on;
    settle();
  };
}
