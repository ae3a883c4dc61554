import { closest, distance } from 'fastest-levenshtein';
import type { Words } from '../problem';

const SPELT_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };
const SHOWN_CHARACTERS = 60;

/** Lower case, with umlauts spelt out. */
export const plainSpelling = (text: string): string =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüß]/g, (letter) => SPELT_OUT[letter]!);

/** The known word that a typed one is most likely a slip for. */
export function likelyMeant(typed: string, known: string[]): string | undefined {
  const slips = typed.length < 7 ? 1 : 2;
  const similar = known.filter((word) => Math.abs(word.length - typed.length) <= slips);
  if (typed.length < 3 || similar.length === 0) return undefined;
  const best = closest(typed, similar);
  return distance(typed, best) <= slips ? best : undefined;
}

/** The start of a value, on one line, for quoting in a message. */
export function excerpt(text: string): string {
  const start = text.slice(0, SHOWN_CHARACTERS).replace(/[\s\p{Cc}]+/gu, ' ');
  return text.length > SHOWN_CHARACTERS ? `${start}…` : start;
}

export const withSuggestion = (message: Words, meant: string | undefined): Words =>
  meant === undefined
    ? message
    : { de: `${message.de} Ist „${meant}“ gemeint?`, en: `${message.en} Did you mean "${meant}"?` };
