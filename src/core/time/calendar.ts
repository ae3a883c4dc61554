export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar day as YYYY-MM-DD. It belongs to no time zone, and sorts as text. */
export type Day = string;

const dayFormats = new Map<string | undefined, Intl.DateTimeFormat>();

/** The day that a moment falls on in a time zone; without one, in the phone's. */
export function dayAt(moment: number, timeZone: string | undefined): Day {
  let format = dayFormats.get(timeZone);
  if (!format) {
    const digits = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    format = new Intl.DateTimeFormat('en-US', { ...digits, timeZone });
    dayFormats.set(timeZone, format);
  }
  const [month, day, year] = format.format(moment).split('/');
  return `${year}-${month}-${day}`;
}

export const dayPlus = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
