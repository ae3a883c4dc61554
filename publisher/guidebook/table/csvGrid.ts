import { CsvError, parse } from 'csv-parse/sync';
import { LIMITS } from '../limits';
import type { Reporter } from '../reporter';
import { requireGridSize, textCell, type CellGrid } from './grid';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_SEARCHED_FOR_HEADINGS = 200;

const UNCLOSED_QUOTE = {
  de: 'Ein Anführungszeichen (") am Anfang einer Zelle wird nicht richtig geschlossen und verschluckt, was danach kommt. Setze die ganze Zelle in Anführungszeichen und verdopple jene im Text ("").',
  en: 'A quotation mark (") at the start of a cell is not closed properly and swallows what follows. Put the whole cell in quotation marks and double those inside it ("").',
};

type CountHeadings = (texts: string[]) => number;

export function csvGrid(
  source: string,
  countHeadings: CountHeadings,
  report: Reporter,
): CellGrid | undefined {
  // Excel hides a first line such as "sep=;", so it counts as no row.
  const text = source.replace(/\r\n?/g, '\n').replace(/^sep=.\n/i, '');
  const delimiter = delimiterOf(text, countHeadings);
  requireCellCount(text, delimiter);
  const records = recordsOf(text, delimiter, report);
  if (!records) return undefined;
  requireGridSize(records.length, Math.max(0, ...records.map((record) => record.length)));
  const broken = records.findIndex((record) =>
    record.some((cell) => isClosedEarly(cell, text) || holdsRows(cell, delimiter, record.length)),
  );
  if (broken < 0) return records.map((record) => record.map(textCell));
  report.at({ row: broken + 1 }).error(UNCLOSED_QUOTE);
  return undefined;
}

/** The one that splits some line into the most known headings. Texts are full of commas. */
function delimiterOf(text: string, countHeadings: CountHeadings): string {
  const lines = text.split('\n', LINES_SEARCHED_FOR_HEADINGS);
  const counts = DELIMITERS.map((delimiter) =>
    Math.max(...lines.map((line) => countHeadings(line.split(delimiter, LIMITS.tableColumns)))),
  );
  return DELIMITERS[counts.indexOf(Math.max(...counts))]!;
}

/** Parsing stops at the limit for rows, but would work through one endless row. */
function requireCellCount(text: string, delimiter: string): void {
  const { tableRows, tableColumns } = LIMITS;
  const cells = text.split(delimiter, tableRows * tableColumns + 1).length;
  requireGridSize(tableRows, cells / tableRows);
}

function recordsOf(text: string, delimiter: string, report: Reporter): string[][] | undefined {
  try {
    return parse(text, {
      delimiter,
      relax_column_count: true,
      relax_quotes: true,
      to: LIMITS.tableRows + 1,
      trim: true,
    });
  } catch (fault) {
    if (!(fault instanceof CsvError)) throw fault;
    report.at({ row: Number(fault.records) + 1 }).error(UNCLOSED_QUOTE);
    return undefined;
  }
}

/**
 * Relaxed quoting lets a typed `Gasthof "Post"` pass, but also a quoted cell that runs on into the
 * next. Such a cell keeps its opening mark, yet stands nowhere in the file in proper quoting.
 */
const isClosedEarly = (cell: string, text: string): boolean =>
  cell.startsWith('"') && !text.includes(`"${cell.replaceAll('"', '""')}"`);

/** Two stray marks can enclose whole rows. In prose, a space or a decimal follows a delimiter. */
function holdsRows(cell: string, delimiter: string, columns: number): boolean {
  if (!cell.includes('\n')) return false;
  const bare =
    cell.match(new RegExp(`[${delimiter}](?![ \\n-]|(?<=\\d,)\\d+(?!\\.?\\d))`, 'g')) ?? [];
  return bare.length >= Math.max(4, columns / 2);
}
