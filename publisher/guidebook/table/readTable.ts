import type { Language } from '@core/content/language';
import { GuideError } from '../../problem';
import type { BookSource } from '../bookSource';
import { LIMITS } from '../limits';
import type { Reporter } from '../reporter';
import { bytesOf, textOf, type SourceFile, type SourceFolder } from '../sourceFolder';
import { Columns, type TableLayout } from './columns';
import { csvGrid } from './csvGrid';
import { filledCount, type CellGrid } from './grid';
import { checkHeadings, findSheet, type Sheet } from './header';
import { isEntry } from './rowShape';
import { TableRow } from './tableRow';

export interface TableSource extends BookSource {
  language: Language;
}

/** The rows of a table that hold entries, or undefined once it is reported as unreadable. */
export function readTable<Value extends string, Text extends string>(
  layout: TableLayout<Value, Text>,
  { folder, language, report: bookReport }: TableSource,
): Promise<TableRow<Value, Text>[] | undefined> {
  const name = `${layout.name}.${folder.has(`${layout.name}.xlsx`) ? 'xlsx' : 'csv'}`;
  const report = bookReport.at({ file: name });
  return report.attemptAsync(async () => {
    if (layout.mayBeEmpty && filesOfTable(layout.name, folder).length === 0) return [];
    requireOneReadableFile(layout.name, folder);
    const columns = new Columns(layout, language);
    const grids = await gridsOf(folder.file(name, LIMITS.tableMb), columns, report);
    if (!grids) return undefined;
    const sheet = findSheet(grids, columns);
    if (!checkHeadings(sheet, columns, report.at({ row: sheet.headerIndex + 1 }))) return undefined;
    if (!layout.mayBeEmpty) requireEntries(sheet);
    return sheet.grid.flatMap((cells, index) => {
      const here = report.at({ row: index + 1 });
      return isEntry(sheet, index, here) ? new TableRow(index + 1, cells, sheet, here) : [];
    });
  });
}

/** The files that are named like a table, in whatever format. */
const filesOfTable = (table: string, folder: SourceFolder): string[] =>
  folder.namesIn('').filter((name) => name.startsWith(`${table}.`) && !/(\.bak|~)$/.test(name));

function requireOneReadableFile(table: string, folder: SourceFolder): void {
  const [csv, xlsx] = [`${table}.csv`, `${table}.xlsx`];
  const files = filesOfTable(table, folder);
  const readable = files.filter((name) => name === csv || name === xlsx);
  if (readable.length > 1) {
    throw new GuideError({
      de: `Es gibt ${csv} und ${xlsx}. Lass nur die Datei im Ordner, die gelten soll.`,
      en: `There is both ${csv} and ${xlsx}. Keep only the one that counts in the folder.`,
    });
  }
  if (readable.length === 0 && files.length > 0) {
    throw new GuideError({
      de: `${files[0]} kann nicht gelesen werden. Speichere die Tabelle als ${xlsx} oder ${csv}.`,
      en: `${files[0]} cannot be read. Save the table as ${xlsx} or ${csv}.`,
    });
  }
}

function requireEntries({ grid, headerIndex }: Sheet): void {
  if (grid.slice(headerIndex + 1).some(filledCount)) return;
  throw new GuideError({
    de: 'Unter den Spaltenüberschriften steht kein Eintrag.',
    en: 'There is no entry below the column headings.',
  });
}

async function gridsOf(
  file: SourceFile,
  columns: Columns,
  report: Reporter,
): Promise<CellGrid[] | undefined> {
  if (file.name.endsWith('.xlsx')) {
    const { xlsxGrids } = await import('./xlsxGrids');
    return xlsxGrids(bytesOf(file), report);
  }
  const grid = csvGrid(textOf(file), (texts) => columns.countAmong(texts), report);
  return grid && [grid];
}
