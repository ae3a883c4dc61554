import { use, useMemo, type ReactNode } from 'react';
import { LookContext } from './look';

/** Holds the system's text size to a limit, for words that share the screen with a map. */
export function TextScaleLimit({ most, children }: { most: number; children: ReactNode }) {
  const look = use(LookContext);
  const limited = useMemo(
    () => ({ ...look, textScale: Math.min(look.textScale, most) }),
    [look, most],
  );
  return <LookContext value={limited}>{children}</LookContext>;
}
