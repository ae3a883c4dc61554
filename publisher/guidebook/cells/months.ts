import { plainSpelling } from '../spelling';
import { unreadableCell } from './text';

const MONTH_NAMES = [
  ['january', 'januar', 'jaenner'],
  ['february', 'februar', 'feber'],
  ['march', 'maerz', 'mrz'],
  ['april'],
  ['may', 'mai'],
  ['june', 'juni'],
  ['july', 'juli'],
  ['august'],
  ['september'],
  ['october', 'oktober'],
  ['november'],
  ['december', 'dezember'],
];
const ROMAN_MONTHS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii'];

/** 1 to 12 for a German or English name or its first letters, otherwise 0. */
export const monthNamed = (word: string): number =>
  word.length < 3
    ? 0
    : MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;

const NOTATIONS = [
  monthNamed,
  (word: string) => ROMAN_MONTHS.indexOf(word) + 1,
  (word: string) => (/^(0?[1-9]|1[0-2])$/.test(word) ? Number(word) : 0),
];

/** Months and ranges of months, in the order of the season. */
export function seasonFrom(text: string): number[] {
  const spans = plainSpelling(text)
    .replace(/\s+/g, ' ')
    .replace(/^(ganzjaehrig|all year)$/, 'jan-dec')
    .replace(/\.(?!\w)/g, '')
    .replace(/ ?[-‐‑–—−] ?| (bis|to) /g, '-')
    .split(/ (?:und|and) |[,;+& ]+/)
    .filter(Boolean);
  // All in one notation, since "04-Dec" and "12. Apr" are the dates that Excel makes of "12-4".
  for (const notation of NOTATIONS) {
    const months = spans.map((span) =>
      span.includes('/')
        ? neighbouringMonths(span.split('/').map(notation))
        : rangeOfMonths(span.split('-').map(notation)),
    );
    if (months.length > 0 && months.every((some) => some[0])) return [...new Set(months.flat())];
  }
  throw unreadableCell(text, {
    de: 'Nenne ganze Monate mit Namen, etwa „Dez–Apr“ oder „Jän, Feb“. Aus Zahlen macht Excel ein Datum.',
    en: 'Give whole months by name, such as "Dec–Apr" or "Jan, Feb". Excel turns numbers into a date.',
  });
}

function rangeOfMonths([first, last = first, ...more]: number[]): number[] {
  if (!first || !last || more.length > 0) return [];
  const length = ((last - first + 12) % 12) + 1;
  return Array.from({ length }, (_, passed) => ((first + passed - 1) % 12) + 1);
}

/** "März/April" is clear; "Dez/Apr" could be two months or five. */
const neighbouringMonths = (months: number[]): number[] =>
  months.slice(1).every((month, at) => month === (months[at]! % 12) + 1) ? months : [];
