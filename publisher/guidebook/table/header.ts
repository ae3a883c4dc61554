import { GuideError } from '../../problem';
import type { Reporter } from '../reporter';
import { excerpt, withSuggestion } from '../spelling';
import type { Columns } from './columns';
import type { CellGrid } from './grid';

const FEWEST_HEADINGS = 2;

export interface Sheet {
  grid: CellGrid;
  headerIndex: number;
  headings: string[];
  /** Where each known column stands. */
  positions: Map<string, number>;
}

/** The sheet that holds the table. Numbers, for one, puts a summary sheet in front of it. */
export function findSheet(grids: CellGrid[], columns: Columns): Sheet {
  const sheets = grids.map((grid) => sheetOf(grid, columns));
  const [best, second] = sheets.sort((a, b) => b.positions.size - a.positions.size);
  if (!best || best.positions.size < FEWEST_HEADINGS) {
    throw new GuideError({
      de: `Die Zeile mit den Spaltenüberschriften fehlt. Nötig sind: ${columns.required.join(', ')}.`,
      en: `The row of column headings is missing. It needs: ${columns.required.join(', ')}.`,
    });
  }
  if (second && columns.required.every((column) => second.positions.has(column))) {
    throw new GuideError({
      de: 'Mehrere Blätter der Arbeitsmappe enthalten diese Tabelle. Führe sie auf einem Blatt zusammen.',
      en: 'Several sheets of the workbook hold this table. Put them together on one sheet.',
    });
  }
  return best;
}

function sheetOf(grid: CellGrid, columns: Columns): Sheet {
  const rows = grid.map((cells) => cells.map(({ text }) => text));
  const counts = rows.map((texts) => columns.countAmong(texts));
  const headerIndex = counts.indexOf(Math.max(...counts));
  const headings = rows[headerIndex] ?? [];
  const positions = new Map<string, number>();
  headings.forEach((heading, position) => {
    const column = columns.under(heading);
    if (column && !positions.has(column)) positions.set(column, position);
  });
  return { grid, headerIndex, headings, positions };
}

/** Reports repeated, misspelt, unknown and missing headings. False if the rows cannot be read. */
export function checkHeadings(sheet: Sheet, columns: Columns, report: Reporter): boolean {
  const { headings, positions } = sheet;
  const missing = new Set(columns.required.filter((column) => !positions.has(column)));
  const isComplete = missing.size === 0;
  headings.forEach((heading, position) => {
    if (!heading) return;
    const here = report.at({ column: excerpt(heading) });
    const column = columns.under(heading);
    if (column) {
      const first = positions.get(column)!;
      if (first !== position) here.error(repeatedHeading(column, excerpt(headings[first]!)));
      return;
    }
    const meant = columns.meantBy(heading, (known) => positions.has(known));
    if (meant === undefined) return here.warn(UNKNOWN_HEADING);
    missing.delete(meant);
    here.error(withSuggestion(UNKNOWN_HEADING, meant));
  });
  for (const column of missing) {
    report.at({ column }).error({
      de: `Die Spalte „${column}“ fehlt.`,
      en: `The column "${column}" is missing.`,
    });
  }
  return isComplete;
}

const UNKNOWN_HEADING = {
  de: 'Diese Überschrift ist unbekannt, die Spalte wird nicht gelesen.',
  en: 'This heading is unknown, so the column is not read.',
};

const repeatedHeading = (column: string, first: string) => ({
  de: `Die Spalte „${column}“ kommt zweimal vor, weiter links als „${first}“. Lösche eine oder benenne sie um.`,
  en: `The column "${column}" appears twice, further left as "${first}". Delete or rename one.`,
});
