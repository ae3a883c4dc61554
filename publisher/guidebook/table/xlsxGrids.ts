import { strFromU8, unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { MINUTE_MS } from '@core/time/calendar';
import { GuideError } from '../../problem';
import { BYTES_PER_MB, LIMITS } from '../limits';
import type { Reporter } from '../reporter';
import { requireGridSize, textCell, type Cell, type CellGrid } from './grid';

/** A bare time is stored as a moment of day zero, in either of Excel's two calendars. */
const DAYS_ZERO = ['1899-12-30', '1904-01-01'];

/** One grid for each sheet of a workbook. */
export async function xlsxGrids(bytes: Buffer, report: Reporter): Promise<CellGrid[]> {
  try {
    for (const xml of sheetSources(bytes)) inspectSheet(xml, report);
    const sheets = await readWorkbook(bytes);
    return sheets.map(({ data }) => data.map((row) => row.map(cellOf)));
  } catch (fault) {
    if (fault instanceof GuideError) throw fault;
    throw new GuideError({
      de: 'Die Datei ist beschädigt, mit einem Kennwort geschützt oder keine .xlsx-Datei. Speichere sie neu als „Excel-Arbeitsmappe (.xlsx)“.',
      en: 'The file is damaged, protected by a password or not an .xlsx file. Save it again as an "Excel Workbook (.xlsx)".',
    });
  }
}

function sheetSources(bytes: Buffer): string[] {
  let unpackedBytes = 0;
  const sheets = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > LIMITS.unpackedTableMb * BYTES_PER_MB) {
        throw new GuideError({
          de: `Die Arbeitsmappe ist entpackt größer als die erlaubten ${LIMITS.unpackedTableMb} MB.`,
          en: `Unpacked, the workbook is larger than the limit of ${LIMITS.unpackedTableMb} MB.`,
        });
      }
      return /worksheets\/[^/]+\.xml$/.test(name);
    },
  });
  return Object.values(sheets).map((sheet) => strFromU8(sheet));
}

/**
 * Looks for what read-excel-file passes over: it fills a sheet up to its farthest cell, and gives
 * failed formulas and the lower part of merged cells as empty.
 */
function inspectSheet(xml: string, report: Reporter): void {
  for (const [tag] of xml.matchAll(/<(?:\w+:)?c [^<>]*[^/]>/g)) {
    const [, letters = '', row = ''] = / r="([A-Z]+)(\d+)"/.exec(tag) ?? [];
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    requireGridSize(Number(row), column);
    if (!tag.includes(' t="e"')) continue;
    report.at({ row: Number(row), column: letters }).error({
      de: 'Die Formel in dieser Zelle ergibt einen Fehler.',
      en: 'The formula in this cell gives an error.',
    });
  }
  for (const [, range, top, bottom] of xml.matchAll(/mergeCell ref="([A-Z]+(\d+):[A-Z]+(\d+))"/g)) {
    if (top === bottom || top === '1') continue;
    report.at({ row: Number(top) }).error({
      de: `Die Zellen ${range} sind über mehrere Zeilen verbunden. Trenne sie und trage den Wert in jede Zeile ein.`,
      en: `The cells ${range} are merged across rows. Unmerge them and put the value in each row.`,
    });
  }
}

function cellOf(value: unknown): Cell {
  if (typeof value === 'number') return { text: String(Number(value.toPrecision(15))) };
  if (!(value instanceof Date)) return textCell(String(value ?? ''));
  const moment = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  const day = moment.slice(0, 10);
  return DAYS_ZERO.includes(day)
    ? { text: moment.slice(11, 16), storedAs: 'time' }
    : { text: day, storedAs: 'day' };
}
