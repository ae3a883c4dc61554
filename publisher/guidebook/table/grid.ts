import { GuideError } from '../../problem';
import { visibleText } from '../cells/text';
import { LIMITS } from '../limits';

export interface Cell {
  text: string;
  /** Where a spreadsheet stored it as a day (YYYY-MM-DD) or as a time (h:mm). */
  storedAs?: 'day' | 'time';
}

/** The rows of a sheet from its first, empty ones included. */
export type CellGrid = Cell[][];

export const textCell = (raw: string): Cell => ({ text: visibleText(raw) });

export const filledCount = (cells: Cell[]): number => cells.filter(({ text }) => text).length;

export function requireGridSize(rows: number, columns: number): void {
  if (rows <= LIMITS.tableRows && columns <= LIMITS.tableColumns) return;
  throw new GuideError({
    de: `Die Tabelle hat mehr als die erlaubten ${LIMITS.tableRows} Zeilen oder ${LIMITS.tableColumns} Spalten, leere mitgezählt.`,
    en: `The table has more than the limit of ${LIMITS.tableRows} rows or ${LIMITS.tableColumns} columns, counting empty ones.`,
  });
}
