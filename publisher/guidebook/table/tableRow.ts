import { LANGUAGES, type BookText, type Language } from '@core/content/language';
import { GuideError } from '../../problem';
import { yesOrNoFrom } from '../cells/choices';
import { paragraphsFrom, requireIntact } from '../cells/text';
import type { Reporter } from '../reporter';
import { excerpt } from '../spelling';
import type { Cell } from './grid';
import type { Sheet } from './header';

type Parse<T> = (text: string) => T;

/** A row of a table. Each reading gives undefined once it has reported why the cell is no good. */
export class TableRow<Value extends string, Text extends string> {
  constructor(
    /** As a spreadsheet shows it. */
    readonly number: number,
    private readonly cells: Cell[],
    private readonly sheet: Pick<Sheet, 'headings' | 'positions'>,
    private readonly report: Reporter,
  ) {}

  /** The same row, with its problems shown on a tour's proof page. */
  ofTour(tourId: string | undefined): TableRow<Value, Text> {
    return new TableRow(this.number, this.cells, this.sheet, this.report.at({ tourId }));
  }

  at(column: Value | `${Text}_${Language}`): Reporter {
    const heading = this.sheet.headings[this.sheet.positions.get(column) ?? -1];
    return this.report.at({ column: excerpt(heading ?? column) });
  }

  /** Null for an empty cell. A stored day or time passes only where the column `takes` one. */
  optional<T>(
    column: Value | `${Text}_${Language}`,
    parse: Parse<T>,
    takes?: Cell['storedAs'],
  ): T | null | undefined {
    const cell = this.cells[this.sheet.positions.get(column) ?? -1];
    if (!cell || /^[-–—]?$/.test(cell.text)) return null;
    return this.at(column).attempt(() => {
      if (cell.storedAs && cell.storedAs !== takes) throw turnedIntoDate(cell.text);
      requireIntact(cell.text);
      return parse(cell.text);
    });
  }

  required<T>(
    column: Value | `${Text}_${Language}`,
    parse: Parse<T>,
    takes?: Cell['storedAs'],
  ): T | undefined {
    const value = this.optional(column, parse, takes);
    if (value !== null) return value;
    this.at(column).error({ de: 'Hier fehlt ein Eintrag.', en: 'This cell must be filled in.' });
    return undefined;
  }

  /** An empty cell is a no. */
  ticked(column: Value): boolean | undefined {
    const answer = this.optional(column, yesOrNoFrom);
    return answer === null ? false : answer;
  }

  texts(text: Text, requiredIn: Language | null): BookText | undefined {
    const entries = LANGUAGES.map((language) => {
      const read = language === requiredIn ? 'required' : 'optional';
      return [language, this[read](`${text}_${language}`, paragraphsFrom)] as const;
    });
    if (entries.some(([, written]) => written === undefined)) return undefined;
    return Object.fromEntries(entries.filter(([, written]) => written !== null));
  }
}

const turnedIntoDate = (text: string): GuideError =>
  new GuideError({
    de: `Das Tabellenprogramm hat aus der Eingabe ein Datum oder eine Uhrzeit gemacht (${text}). Formatiere die Zelle als Text und tippe den Wert neu ein.`,
    en: `The spreadsheet has turned what was typed into a date or time (${text}). Format the cell as text and type the value again.`,
  });
