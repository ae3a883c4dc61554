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
