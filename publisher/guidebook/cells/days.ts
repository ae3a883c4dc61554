import type { Day } from '@core/time/calendar';
import { GuideError } from '../../problem';
import { plainSpelling } from '../spelling';
import { monthNamed } from './months';
import { unreadableCell } from './text';

/** Stands in where the year does not count. It has a 29 February. */
const ANY_YEAR = '2000';

const WEEKDAY = /^(mo|di|mi|do|fr|sa|so|su|tu|we|th)[a-z]*\.?,? /;
/** A time in a named zone could fall on another day in the region, so only midnight passes. */
const TIME = /(,? |t)(00:00(:00(\.0+)?)?(z|[+-]\d\d:?\d\d)|\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?)$/;

const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th)?`;
const MONTH = String.raw`(?<month>\d\d?)`;
const NAME = String.raw`(?<month>[a-z]{3,})\.?`;
const YEAR = String.raw`(?<year>\d{4}|\d\d)`;
const FULL_YEAR = String.raw`(?<year>\d{4})`;

/** Every spelling is tried, so that one which can be read in two ways is noticed. */
const SPELLINGS = [
  `${FULL_YEAR}[-/.]${MONTH}[-/.]${DAY}`,
  String.raw`${FULL_YEAR}(?<month>\d\d)(?<day>\d\d)`,
  String.raw`${DAY}\. ?${MONTH}\.(?: ?${YEAR})?`,
  String.raw`${DAY}\.?[ -]?${NAME}(?:,?[ -]${YEAR})?`,
  `${NAME} ${DAY},? ${FULL_YEAR}`,
  `${DAY}[-/]${MONTH}(?:[-/]${YEAR})?`,
  `${MONTH}[-/]${DAY}(?:[-/]${YEAR})?`,
  `${YEAR}-${MONTH}-${DAY}`,
].map((spelling) => new RegExp(`^${spelling}$`));

export const dayFrom = (text: string): Day => readDay(text, undefined);

/** A day that recurs, so that its year may be left out. */
export const yearlyDayFrom = (text: string): Day => readDay(text, ANY_YEAR);

function readDay(text: string, defaultYear: string | undefined): Day {
  const plain = plainSpelling(text).replace(/\s+/g, ' ').replace(WEEKDAY, '').replace(TIME, '');
  if (/^\d{5}$/.test(plain)) {
    throw unreadableCell(text, {
      de: 'So zählt Excel Tage intern. Formatiere die Spalte als Datum.',
      en: 'That is how Excel counts days internally. Format the column as a date.',
    });
  }
  const readings = SPELLINGS.flatMap((spelling) => {
    const { year = defaultYear, month, day } = spelling.exec(plain)?.groups ?? {};
    return (year && month && day && calendarDay(year, month, day)) || [];
  });
  const [first, second] = new Set(readings);
  if (first && !second) return first;
  if (first && second) {
    const [one, other] = [first, second].map((day) => day.replace(`${ANY_YEAR}-`, ''));
    const dotted = [one, other].map((day) => day!.split('-').reverse().join('.'));
    throw new GuideError({
      de: `„${text}“ ist nicht eindeutig: ${dotted[0]} oder ${dotted[1]}? Schreibe das Datum mit Punkten: Tag.Monat.Jahr.`,
      en: `"${text}" is ambiguous: ${one} or ${other}? Write the date as year-month-day, with four digits for the year.`,
    });
  }
  throw unreadableCell(text, {
    de: 'Erwartet ist ein gültiges Datum mit Jahr, etwa 20.12.2026 oder 2026-12-20.',
    en: 'Give a valid date with its year, such as 2026-12-20 or 20 Dec 2026.',
  });
}

function calendarDay(typedYear: string, typedMonth: string, typedDay: string): Day | null {
  const year = Number(typedYear.padStart(4, '20'));
  const month = Number(typedMonth) || monthNamed(typedMonth);
  const date = new Date(Date.UTC(year, month - 1, Number(typedDay)));
  const exists = date.getUTCMonth() === month - 1 && year >= 2000 && year < 2100;
  return exists ? date.toISOString().slice(0, 10) : null;
}
