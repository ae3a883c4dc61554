import { useState } from 'react';

/** Whether some work is running, and the function that starts it. */
export function useBusy(work: () => Promise<unknown>) {
  const [busy, setBusy] = useState(false);
  function start() {
    setBusy(true);
    void work().finally(() => setBusy(false));
  }
  return [busy, start] as const;
}
