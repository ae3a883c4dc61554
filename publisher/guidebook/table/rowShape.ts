import type { Words } from '../../problem';
import type { Reporter } from '../reporter';
import { excerpt } from '../spelling';
import { filledCount, type Cell } from './grid';
import type { Sheet } from './header';

/** Whether a row is to be read. Titles, empty rows and repeated headings are passed over. */
export function isEntry(sheet: Sheet, index: number, report: Reporter): boolean {
  const { headings, headerIndex, positions } = sheet;
  const cells = sheet.grid[index]!;
  if (index < headerIndex) {
    if (filledCount(cells) > positions.size / 2) report.error(ABOVE_HEADINGS);
    return false;
  }
  if (filledCount(cells) === 0 || cells.every(({ text }, at) => text === headings[at]))
    return false;
  const fault = shapeFault(cells, headings);
  if (fault) report.error(fault);
  else warnOfDoubtfulShape(cells, headings, report);
  return !fault;
}

const ABOVE_HEADINGS: Words = {
  de: 'Diese Zeile sieht aus wie ein Eintrag, steht aber über den Spaltenüberschriften. Verschiebe sie darunter.',
  en: 'This row looks like an entry but stands above the column headings. Move it below them.',
};

function shapeFault(cells: Cell[], headings: string[]): Words | null {
  if (cells.length > headings.length) {
    return {
      de: `Die Zeile hat ${cells.length} Zellen, die Überschriften nur ${headings.length}. Ein Wert, der das Trennzeichen enthält (etwa ein Komma), gehört in Anführungszeichen.`,
      en: `The row has ${cells.length} cells but the headings only ${headings.length}. A value that holds the separator (such as a comma) needs quotation marks.`,
    };
  }
  if (filledCount(cells) > 1) return null;
  const text = excerpt(cells.find((cell) => cell.text)!.text);
  return {
    de: `In dieser Zeile steht nur „${text}“. Fülle sie aus oder lösche sie.`,
    en: `This row holds only "${text}". Fill it in or delete it.`,
  };
}

function warnOfDoubtfulShape(cells: Cell[], headings: string[], report: Reporter): void {
  if (headings.slice(cells.length).some(Boolean)) {
    report.warn({
      de: `Die Zeile hat nur ${cells.length} von ${headings.length} Zellen. Prüfe, ob jeder Wert in seiner Spalte steht.`,
      en: `The row has only ${cells.length} of ${headings.length} cells. Check that each value is in its column.`,
    });
  }
  const stray = cells.find(({ text }, at) => text && !headings[at]);
  if (stray) {
    report.warn({
      de: `„${excerpt(stray.text)}“ steht in einer Spalte ohne Überschrift und wird nicht gelesen.`,
      en: `"${excerpt(stray.text)}" is in a column with no heading and is not read.`,
    });
  }
}
