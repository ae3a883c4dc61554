import { GuideError } from '../../problem';
import { unreadableCell } from './text';

const LOWEST_M = 10;
const HIGHEST_M = 9_000;
const LONGEST_H = 24;

const METRE_UNIT = / ?(h?m\.?|meter|metres|meters|höhenmeter|m ?ü\.? ?[ma]\.?)$/i;
/** Exactly three digits after a mark are thousands: no tour climbs a metre and a quarter. */
const GROUPED_METRES = /^(\d{1,3})([.,'’‘`´ ])(\d{3})(?:(?!\2)[.,](\d+))?$/;
const CLIPPED_THOUSANDS = /^[1-8][.,]\d\d?$/;
const DECIMAL = /^\d+([.,]\d+)?$/;

const HOUR_UNIT = String.raw`(?:h|hrs?|hours?|std|stunden?)\.?`;
const MINUTE_UNIT = String.raw`(?:m|min|minutes|minuten)\.?`;
const CLOCK_HOURS = new RegExp(String.raw`^(\d+):([0-5]\d)(?::00)?(?:${HOUR_UNIT})?$`);
/** An American spreadsheet saves a typed 3:30 as a time of day. */
const MORNING_CLOCK = /^(?:12|(0?[1-9]|1[01])):([0-5]\d)(?::00)?am$/;
const SPELT_HOURS = new RegExp(String.raw`^(\d+)${HOUR_UNIT}([0-5]?\d)(?:${MINUTE_UNIT})?$`);
const BARE_MINUTES = /^()(\d+)min(?:utes|uten|\.)?$/;
const FRACTIONS: [RegExp, string][] = [
  [/¼| 1\/4/, '.25'],
  [/½| 1\/2/, '.5'],
  [/¾| 3\/4/, '.75'],
];

/** With a decimal point or comma. NaN for anything else. */
export const decimalOf = (text: string): number =>
  DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;

export function metresFrom(text: string): number {
  const digits = text.replace(/\s+/g, ' ').replace(METRE_UNIT, '');
  const [grouped, thousands, , rest, fraction = '0'] = GROUPED_METRES.exec(digits) ?? [];
  const metres = Math.round(decimalOf(grouped ? `${thousands}${rest}.${fraction}` : digits));
  if (metres >= LOWEST_M && metres <= HIGHEST_M) return metres;
  if (CLIPPED_THOUSANDS.test(digits)) {
    const meantM = Math.round(decimalOf(digits) * 1000);
    throw unreadableCell(text, {
      de: `Falls ${meantM} m gemeint sind, hat das Tabellenprogramm das Tausenderzeichen als Komma gelesen. Tippe die Meter ohne Trennzeichen ein.`,
      en: `If ${meantM} m is meant, the spreadsheet took the thousands mark for a decimal point. Type the metres without a mark.`,
    });
  }
  throw unreadableCell(text, {
    de: `Erwartet sind Meter zwischen ${LOWEST_M} und ${HIGHEST_M}, etwa 1250.`,
    en: `Give metres between ${LOWEST_M} and ${HIGHEST_M}, such as 1250.`,
  });
}

export function hoursFrom(text: string): number {
  const compact = FRACTIONS.reduce((typed, [sign, digits]) => typed.replace(sign, digits), text)
    .toLowerCase()
    .replace(/(?<!\d)\s|\s(?!\d)/g, '')
    .replace(/^\./, '0.');
  const clock = [CLOCK_HOURS, MORNING_CLOCK, SPELT_HOURS, BARE_MINUTES]
    .map((spelling) => spelling.exec(compact))
    .find(Boolean);
  const minutes = clock
    ? Number(clock[1] ?? 0) * 60 + Number(clock[2])
    : Math.round(decimalHours(compact.replace(new RegExp(`${HOUR_UNIT}$`), '')) * 60);
  if (minutes > 0 && minutes <= LONGEST_H * 60) return minutes / 60;
  throw unreadableCell(text, {
    de: `Erwartet ist eine einzelne Aufstiegszeit bis ${LONGEST_H} Stunden, etwa 3,5 oder 3:30.`,
    en: `Give one ascent time of up to ${LONGEST_H} hours, such as 3.5 or 3:30.`,
  });
}

/** Printed guidebooks write three and a half hours as "3.30", which as a decimal is 3:18. */
function decimalHours(digits: string): number {
  const [, hours, minutes] = /^(\d+)[.,](05|10|15|20|30|35|40|45|55)$/.exec(digits) ?? [];
  if (!minutes) return decimalOf(digits);
  throw new GuideError({
    de: `„${digits}“ ist nicht eindeutig: Dezimalzahl oder Stunden und Minuten? Schreibe die Zeit mit Doppelpunkt, etwa ${hours}:${minutes}.`,
    en: `"${digits}" is ambiguous: a decimal, or hours and minutes? Write the time with a colon, such as ${hours}:${minutes}.`,
  });
}
