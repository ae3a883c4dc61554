import { LANGUAGES, type Language } from '@core/content/language';
import { likelyMeant, plainSpelling } from '../spelling';

export interface TableLayout<Value extends string, Text extends string> {
  /** The file's name without its extension. */
  name: string;
  /** Each column with the other headings that it goes by. */
  values: Record<Value, string[]>;
  /** These have a column for each language, such as teaser_de and teaser_en. */
  texts: Record<Text, string[]>;
  optional: NoInfer<Value | Text>[];
  /** The table may have no entries, or be missing. */
  mayBeEmpty?: boolean;
}

const LONGEST_HEADING = 60;

const LANGUAGE_NAMES: Record<Language, string[]> = {
  de: ['de', 'deutsch', 'german'],
  en: ['en', 'englisch', 'english'],
};

const headingKey = (heading: string): string =>
  plainSpelling(heading.slice(0, LONGEST_HEADING)).replace(/[^a-z0-9]/g, '');

/** Knows which column a heading stands for, whatever its case, spacing and language. */
export class Columns {
  readonly required: string[] = [];
  private readonly byHeading = new Map<string, string>();

  constructor({ values, texts, optional }: TableLayout<string, string>, bookLanguage: Language) {
    for (const [column, others] of Object.entries(values)) {
      this.add(column, [column, ...others]);
      if (!optional.includes(column)) this.required.push(column);
    }
    for (const [text, others] of Object.entries(texts)) {
      const stems = [text, ...others];
      for (const language of LANGUAGES) {
        const names = LANGUAGE_NAMES[language];
        const headings = stems.flatMap((stem) => names.map((name) => stem + name));
        this.add(`${text}_${language}`, headings);
      }
      this.add(`${text}_${bookLanguage}`, stems);
      if (!optional.includes(text)) this.required.push(`${text}_${bookLanguage}`);
    }
  }

  under(heading: string): string | undefined {
    return this.byHeading.get(headingKey(heading));
  }

  countAmong(headings: string[]): number {
    return new Set(headings.flatMap((heading) => this.under(heading) ?? [])).size;
  }

  /** The column, among those that are not there, that an unknown heading is a slip for. */
  meantBy(heading: string, isPresent: (column: string) => boolean): string | undefined {
    const absent = [...this.byHeading].flatMap(([key, column]) => (isPresent(column) ? [] : key));
    const meant = likelyMeant(headingKey(heading), absent);
    return meant && this.byHeading.get(meant);
  }

  private add(column: string, headings: string[]): void {
    for (const heading of headings) this.byHeading.set(headingKey(heading), column);
  }
}
