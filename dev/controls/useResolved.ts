import { useEffect, useState } from 'react';

/** Null until the promise resolves. Suspense would hold the first screen back by 300 ms. */
export function useResolved<Value>(promise: Promise<Value>): Value | null {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => void promise.then(setValue), [promise]);
  return value;
}
