import { contentIdSchema } from '@core/content/tour';
import { GuideError, type Words } from '../../problem';
import { LIMITS } from '../limits';
import { excerpt, plainSpelling } from '../spelling';

/** What is left of umlauts and dashes once UTF-8 was opened as Windows-1252, or the other way. */
const GARBLED = /Ã[¤¶¼„–œŸ©¨]|â€|\ufffd/;
const FORMULA_ERROR = /^(#(REF|BEZUG|VALUE|WERT|DIV\/0|NUM|ZAHL|NULL|ERROR)!|#NAME\?|#N\/?[AV])$/;
const SCIENTIFIC = /^-?\d([.,]\d+)?E[+-]\d+$/;

export const unreadableCell = (text: string, advice: Words): GuideError =>
  new GuideError({
    de: `„${excerpt(text)}“ passt hier nicht. ${advice.de}`,
    en: `"${excerpt(text)}" does not fit here. ${advice.en}`,
  });

/** Refuses what is no good in any column. */
export function requireIntact(text: string): void {
  if (text.length > LIMITS.cellCharacters) {
    throw new GuideError({
      de: `Die Zelle hat mehr als die erlaubten ${LIMITS.cellCharacters} Zeichen.`,
      en: `The cell has more than the limit of ${LIMITS.cellCharacters} characters.`,
    });
  }
  if (FORMULA_ERROR.test(text)) {
    throw unreadableCell(text, {
      de: 'Das ist die Fehlermeldung einer Formel.',
      en: "It is a formula's error message.",
    });
  }
  if (SCIENTIFIC.test(text)) {
    throw unreadableCell(text, {
      de: 'Das Zahlenformat „Wissenschaft“ schneidet Stellen ab. Stelle die Spalte auf „Standard“ um.',
      en: 'The number format "Scientific" cuts digits off. Change the column to "General".',
    });
  }
  const garbledAt = text.search(GARBLED);
  if (garbledAt >= 0) {
    const sample = excerpt(text.slice(Math.max(0, garbledAt - 10), garbledAt + 10));
    throw new GuideError({
      de: `In „${sample}“ sind Umlaute zerstört: Die Datei wurde einmal mit dem falschen Zeichensatz statt mit UTF-8 geöffnet. Berichtige den Text.`,
      en: `Umlauts are garbled in "${sample}": the file was once opened with the wrong encoding instead of UTF-8. Correct the text.`,
    });
  }
}

/** Without the invisible characters that come along when text is pasted from a layout program. */
export const visibleText = (raw: string): string =>
  raw
    .normalize('NFC')
    .replace(/\r\n?|[\v\u2028\u2029]/g, '\n')
    .replace(/[^\P{Cc}\n\t]|[\u00ad\u200b\u200e\u200f\ufeff]/gu, '')
    .trim();

export const oneLineFrom = (text: string): string => text.replace(/\s+/g, ' ');

export function paragraphsFrom(text: string): string {
  if (/^[\d\s.,:'’]+(h?m|h)?$/i.test(text)) {
    throw unreadableCell(text, {
      de: 'In diese Spalte gehört ein Text, keine Zahl.',
      en: 'This column takes a text, not a number.',
    });
  }
  const lines = text.split('\n').map((line) => line.trim());
  return lines.join('\n').replace(/\n{3,}/g, '\n\n');
}

/** Letter case does not count, since spreadsheets capitalise what is typed. */
export function idFrom(text: string): string {
  const id = text.toLowerCase();
  if (contentIdSchema.safeParse(id).success) return id;
  const words = plainSpelling(excerpt(text)).match(/[a-z0-9]+/g);
  const example = words?.join('-') ?? 'nordkar-2';
  throw unreadableCell(text, {
    de: `Eine Kennung besteht aus höchstens 100 Buchstaben (a–z), Ziffern und Bindestrichen, etwa „${example}“.`,
    en: `An id is made of at most 100 letters (a–z), digits and hyphens, such as "${example}".`,
  });
}
