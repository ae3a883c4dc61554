/** Letters that Unicode does not take apart, and the apostrophes that keyboards put in. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  '’': "'",
  '‘': "'",
  '´': "'",
  '`': "'",
};
const SPECIAL = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const ACCENTS = /[\u0300-\u036f]/g;
const UMLAUTS = /([aou])\u0308/g;
const BETWEEN_WORDS = /[\s.,()/–-]+/;

/**
 * "Kühtai" as "kuhtai" and as "kuehtai". Both are kept, since turning every "ue" into "u" would
 * also change names such as "Büelenhorn" and "Mauer".
 */
function spellings(text: string): string[] {
  const apart = text
    .toLowerCase()
    .normalize('NFD')
    .replace(SPECIAL, (letter) => PLAIN_FORMS[letter]!);
  const both = [apart, apart.replace(UMLAUTS, '$1e')];
  return [...new Set(both.map((spelling) => spelling.replace(ACCENTS, '')))];
}

/** What a tour is found by. It starts with the plain name, so it also sorts tours by name. */
export const searchColumn = (name: string, summit: string): string =>
  [...spellings(name), ...(name.includes(summit) ? [] : spellings(summit))].join('\n');

/** The spellings of each word that was typed. */
export function searchWords(query: string): string[][] {
  const words = query.split(BETWEEN_WORDS).filter(Boolean);
  return (words.length > 0 ? words : [query.trim()]).map(spellings);
}

/** True where every word occurs, in any order. */
export const matchesSearch = (column: string, words: string[][]): boolean =>
  words.every((word) => word.some((spelling) => column.includes(spelling)));
