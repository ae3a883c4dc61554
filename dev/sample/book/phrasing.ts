import type { Aspect } from '@core/geo/aspect';
import type { Words } from '../../../publisher/problem';
import type { PlaceName } from '../places/names';

/** Each phrase's words for a masculine, feminine and neuter name, with the adjective's ending. */
const PHRASES = {
  der: { m: ['der', 'e'], f: ['die', 'e'], n: ['das', 'e'] },
  den: { m: ['den', 'en'], f: ['die', 'e'], n: ['das', 'e'] },
  zum: { m: ['zum', 'en'], f: ['zur', 'en'], n: ['zum', 'en'] },
  am: { m: ['am', 'en'], f: ['an der', 'en'], n: ['am', 'en'] },
} as const;

const declined = (phrase: keyof typeof PHRASES) => (place: PlaceName) => {
  const [article, ending] = PHRASES[phrase][place.gender];
  return [article, place.adjective && place.adjective + ending, place.noun]
    .filter(Boolean)
    .join(' ');
};

/** A name after a German article or preposition, each called by its masculine form. */
export const der = declined('der');
export const den = declined('den');
export const zum = declined('zum');
export const am = declined('am');

/** As in "Nordosthang" and "north-east slope". German adds "en" for "nach Nordosten". */
export const COMPASS_WORDS: Record<Aspect, Words> = {
  N: { de: 'Nord', en: 'north' },
  NE: { de: 'Nordost', en: 'north-east' },
  E: { de: 'Ost', en: 'east' },
  SE: { de: 'Südost', en: 'south-east' },
  S: { de: 'Süd', en: 'south' },
  SW: { de: 'Südwest', en: 'south-west' },
  W: { de: 'West', en: 'west' },
  NW: { de: 'Nordwest', en: 'north-west' },
};

export const roughly = (value: number, step: number): number => Math.round(value / step) * step;

export function inKilometres(metres: number): Words {
  const en = `${(metres / 1000).toFixed(1)} km`;
  return { de: en.replace('.', ','), en };
}

type Optional = Words | false | null | undefined;

function joined(parts: Optional[], separator: string): Words {
  const inLanguage = (language: keyof Words) =>
    parts
      .flatMap((part) => (part && part[language]) || [])
      .map((text) => text[0]!.toUpperCase() + text.slice(1))
      .join(separator);
  return { de: inLanguage('de'), en: inLanguage('en') };
}

export const sentences = (...parts: Optional[]): Words => joined(parts, ' ');
export const paragraphs = (...parts: Optional[]): Words => joined(parts, '\n\n');
