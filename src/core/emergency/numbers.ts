import type { BookText } from '../content/language';
import type { Region } from '../content/region';

const EUROPEAN_NUMBER = '112';

/** The region's own numbers first. 112 is always there, even with no guidebook on the phone. */
export function numbersToDial(region: Region | null): { number: string; label: BookText | null }[] {
  const regional = region?.emergencyNumbers.filter(({ number }) => number !== EUROPEAN_NUMBER);
  return [...(regional ?? []), { number: EUROPEAN_NUMBER, label: null }];
}

export const dialLink = (number: string): string => `tel:${number.replaceAll(' ', '')}`;
