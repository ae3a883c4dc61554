import { LookContext } from '@ui/look';
import { use, useMemo, type ReactNode } from 'react';

/** Any larger, and banners would hide the map, and a panel's figures its own buttons. */
const LARGEST_TEXT_SCALE = 1.25;

/** Limits the system's text size for words that share the screen with a map. */
export function OverMapText({ children }: { children: ReactNode }) {
  const { dark, textScale } = use(LookContext);
  const look = useMemo(
    () => ({ dark, textScale: Math.min(textScale, LARGEST_TEXT_SCALE) }),
    [dark, textScale],
  );
  return <LookContext value={look}>{children}</LookContext>;
}
