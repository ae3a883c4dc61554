import { chooseText, type BookText, type Language } from '@core/content/language';
import { remembered } from '@core/remembered';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Day } from '@core/time/calendar';
import { hoursAndMinutes } from '@core/time/duration';
import type { i18n } from 'i18next';

/** Stands for a value that is not known. */
export const DASH = '–';

const LOCALES: Record<Language, string> = { de: 'de-DE', en: 'en-GB' };

const DATE_STYLES = {
  time: { hour: '2-digit', minute: '2-digit' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  dateTime: { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' },
  month: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export function formatsFor(translator: i18n) {
  const language = translator.language as Language;
  // Hermes builds an Intl formatter in native code, which is too slow to repeat for each row.
  const numberFormat = remembered(
    (digits: number) =>
      new Intl.NumberFormat(LOCALES[language], {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  const dateFormat = remembered(
    (style: DateStyle, timeZone?: string) =>
      new Intl.DateTimeFormat(LOCALES[language], { ...DATE_STYLES[style], timeZone }),
  );

  function number(value: number | null, digits = 0): string {
    if (value === null) return DASH;
    const text = numberFormat(digits).format(Math.abs(value));
    return value < 0 && /[1-9]/.test(text) ? `−${text}` : text;
  }

  const quantity = (value: number | null, unit: string, digits = 0): string =>
    value === null ? DASH : `${number(value, digits)}\u00a0${unit}`;

  return {
    language,
    number,
    quantity,
    metres: (metres: number | null) => quantity(metres, 'm'),
    metresBetween: (fromM: number, toM: number) => `${number(fromM)}–${quantity(toM, 'm')}`,
    /** To 10 m below a kilometre, to 100 m above. */
    distance: (metres: number) =>
      metres < 995 ? quantity(Math.round(metres / 10) * 10, 'm') : quantity(metres / 1000, 'km', 1),
    hours: (hours: number) => `${hoursAndMinutes(hours)}\u00a0h`,
    megabytes: (bytes: number) => quantity(bytes / 1e6, 'MB', 1),
    /** A moment in a time zone; without one, in the phone's. */
    moment: (moment: number, style: DateStyle, timeZone?: string) =>
      dateFormat(style, timeZone).format(moment),
    day: (day: Day, style: Exclude<DateStyle, 'time' | 'dateTime'>) =>
      dateFormat(style, 'UTC').format(Date.parse(day)),
    /** An age well below zero means that the clock was changed, so the true age is not known. */
    age(ageMs: number): string {
      const { t } = translator;
      if (ageMs < -2 * MINUTE_MS) return t('age.unknown');
      if (ageMs < MINUTE_MS) return t('age.now');
      if (ageMs < HOUR_MS) return t('age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < 2 * DAY_MS) return t('age.hours', { count: Math.round(ageMs / HOUR_MS) });
      return t('age.days', { count: Math.round(ageMs / DAY_MS) });
    },
    /** For a name or a label. Running text must say when it falls back: see `chooseText`. */
    bookText: (texts: BookText) => chooseText(texts, language).text,
  };
}

export type Formats = ReturnType<typeof formatsFor>;
