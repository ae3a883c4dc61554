import { DESCENT_TIME_SHARE } from '../follow/pace';
import { dayAt, dayPlus, MINUTE_MS, type Day } from '../time/calendar';

const STEP_MIN = 30;
const DAY_MIN = 24 * 60;
const USUAL_START_MIN = 8 * 60;
const NIGHT_ENDS_MIN = 4 * 60;
const LAST_USUAL_START_MIN = 13 * 60;
const RESTS_MIN = 60;

/** As clocks in the region show it. */
export interface DayPlan {
  day: Day;
  /** Since the day's midnight. */
  startMin: number;
  outMin: number;
}

export const PLAN_PARTS = ['day', 'start', 'back'] as const;
export type PlanPart = (typeof PLAN_PARTS)[number];

const upToStep = (minutes: number) => Math.ceil(minutes / STEP_MIN) * STEP_MIN;

function minutesSinceMidnight(now: number, timeZone: string): number {
  const style = { hour: '2-digit', minute: '2-digit', timeZone } as const;
  const [hours, minutes] = new Intl.DateTimeFormat('de-DE', style).format(now).split(':');
  return Number(hours) * 60 + Number(minutes);
}

/** A first proposal, for the user to adjust. From the afternoon on, it is for the next morning. */
export function proposedPlan(ascentH: number, now: number, timeZone: string): DayPlan {
  const day = dayAt(now, timeZone);
  const soonMin = upToStep(minutesSinceMidnight(now, timeZone));
  const outMin = upToStep(ascentH * 60 * (1 + DESCENT_TIME_SHARE) + RESTS_MIN);
  if (soonMin > LAST_USUAL_START_MIN) {
    return { day: dayPlus(day, 1), startMin: USUAL_START_MIN, outMin };
  }
  return { day, startMin: soonMin >= NIGHT_ENDS_MIN ? soonMin : USUAL_START_MIN, outMin };
}

/** The plan with one part a step earlier or later; null where that makes no sense. */
export function steppedPlan(plan: DayPlan, part: PlanPart, by: 1 | -1, today: Day): DayPlan | null {
  const day = part === 'day' ? dayPlus(plan.day, by) : plan.day;
  const startMin = plan.startMin + (part === 'start' ? by * STEP_MIN : 0);
  const outMin = plan.outMin + (part === 'back' ? by * STEP_MIN : 0);
  const possible = day >= today && startMin >= 0 && startMin < DAY_MIN && outMin > 0;
  return possible ? { day, startMin, outMin } : null;
}

/** Moments that, written in UTC, read as the region's clocks will. */
export function planReadings({ day, startMin, outMin }: DayPlan) {
  const start = Date.parse(day) + startMin * MINUTE_MS;
  return { start, back: start + outMin * MINUTE_MS };
}
