import type { RouteSurvey } from './survey';

/** The SAC scale, by the angle from which each grade applies. */
const GRADES = Object.entries({
  L: 0,
  'L+': 28,
  'WS-': 30,
  WS: 32,
  'WS+': 34,
  'ZS-': 36,
  ZS: 38,
  'ZS+': 40,
  'S-': 42,
  S: 45,
  'S+': 48,
});
/** A long stretch on foot makes a tour as serious as this many degrees more. */
const ON_FOOT_DEG_PER_M = 1 / 60;

const CLIMB_M_PER_H = 350;
const LEVEL_M_PER_H = 4500;

export const steepestDeg = ({ up, down }: RouteSurvey): number =>
  Math.max(up.steepest.slopeDeg, down?.steepest.slopeDeg ?? 0);

export function sacGradeOf(survey: RouteSurvey): string {
  const seriousness = steepestDeg(survey) + survey.onFootM * ON_FOOT_DEG_PER_M;
  return GRADES.findLast(([, fromDeg]) => seriousness >= fromDeg)![0];
}

/** The Alpine clubs' rule: the longer of the two times plus half the shorter, to a quarter hour. */
export function hoursUp({ climbM, lengthM }: RouteSurvey): number {
  const times = [climbM / CLIMB_M_PER_H, lengthM / LEVEL_M_PER_H];
  return Math.round((Math.max(...times) + Math.min(...times) / 2) * 4) / 4;
}

export const isSunny = ({ aspect }: RouteSurvey): boolean => aspect.startsWith('S');
export const isShady = ({ aspect }: RouteSurvey): boolean => aspect.startsWith('N');

/** High and steep tours need more snow to begin, and shady ones keep it longer. */
export function seasonOf(survey: RouteSurvey): string {
  const height = Number(survey.summitM > 2550) + Number(survey.summitM > 2850);
  const first = ['Dec', 'Jan', 'Feb', 'Mar'][height + Number(steepestDeg(survey) > 38)];
  const last = ['Mar', 'Apr', 'Apr', 'May'][height + Number(!isSunny(survey))];
  return `${first}-${last}`;
}
