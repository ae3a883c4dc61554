import type { Notice } from '../content/notice';
import { dayPlus, type Day } from '../time/calendar';

/** A tour is planned days ahead, so a row also tells of what begins within this time. */
const LEAD_DAYS = 7;

export interface DatedNotice extends Notice {
  standing: (typeof STANDINGS)[number];
}

const STANDINGS = ['inForce', 'soon', 'later'] as const;

const monthAndDay = (day: Day) => day.slice(5);

/** The period that today lies in or, failing that, the next one. */
function nearestPeriod({ from, to, yearly }: Notice, today: Day) {
  if (!yearly || !from || !to) return { from, to };
  const [first, last] = [monthAndDay(from), monthAndDay(to)];
  const endYear = Number(today.slice(0, 4)) + (monthAndDay(today) > last ? 1 : 0);
  return { from: `${first > last ? endYear - 1 : endYear}-${first}`, to: `${endYear}-${last}` };
}

function dated(notice: Notice, today: Day): DatedNotice[] {
  const { from, to } = nearestPeriod(notice, today);
  if (to && to < today) return [];
  if (!from || from <= today) return [{ ...notice, standing: 'inForce' }];
  return [{ ...notice, standing: from <= dayPlus(today, LEAD_DAYS) ? 'soon' : 'later' }];
}

const rank = ({ standing, binding }: DatedNotice) =>
  2 * STANDINGS.indexOf(standing) + (binding ? 0 : 1);

/** The notices that have not ended, the most pressing first. */
export const datedNotices = (notices: readonly Notice[], today: Day): DatedNotice[] =>
  notices.flatMap((notice) => dated(notice, today)).sort((a, b) => rank(a) - rank(b));
