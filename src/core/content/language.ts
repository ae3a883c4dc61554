import * as z from 'zod/mini';

export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A text of the book, in the languages that the guide wrote it in. */
export const bookTextSchema = z.object({ de: z.optional(z.string()), en: z.optional(z.string()) });
export type BookText = z.infer<typeof bookTextSchema>;

export interface ChosenText {
  text: string;
  /** Differs from the language asked for where the guide gave no translation. */
  language: Language;
}

export function chooseText(texts: BookText, wanted: Language): ChosenText {
  const language = [wanted, ...LANGUAGES].find((candidate) => texts[candidate]) ?? wanted;
  return { text: texts[language] ?? '', language };
}
