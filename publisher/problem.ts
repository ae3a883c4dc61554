import type { Language } from '@core/content/language';

/** One message in each language of the tool. */
export type Words = Record<Language, string>;

export interface Problem {
  /** Errors stop a publish; warnings do not. */
  level: 'error' | 'warning';
  /** Relative to the guidebook folder, with forward slashes. */
  file: string;
  /** The row that a spreadsheet shows, and the column's heading. */
  row?: number;
  column?: string;
  /** The tour on whose proof page it belongs. */
  tourId?: string;
  message: Words;
}

/** A fault that the guide can mend, as opposed to a fault of the tool. */
export class GuideError extends Error {
  constructor(readonly words: Words) {
    super(words.en);
  }
}

export const isError = ({ level }: Problem): boolean => level === 'error';

export const LEVEL_NAMES: Record<Problem['level'], Words> = {
  error: { de: 'Fehler', en: 'Error' },
  warning: { de: 'Warnung', en: 'Warning' },
};

/** Such as "tours.csv, row 4, column aspect". */
export function problemPlace({ file, row, column }: Problem, language: Language): string {
  const parts = [file];
  if (row !== undefined) parts.push({ de: `Zeile ${row}`, en: `row ${row}` }[language]);
  if (column) parts.push({ de: `Spalte ${column}`, en: `column ${column}` }[language]);
  return parts.join(', ');
}

/** The guide's text may hold line breaks and control codes, which must not reach the terminal. */
export const oneLine = (text: string): string => text.replace(/\p{Cc}+/gu, ' ');

export function problemLine(problem: Problem, language: Language): string {
  const level = LEVEL_NAMES[problem.level][language];
  return oneLine(`${level}: ${problemPlace(problem, language)}: ${problem.message[language]}`);
}
