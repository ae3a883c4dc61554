import { plainSpelling } from '../../../publisher/guidebook/spelling';
import type { Settlement } from '../places/places';
import { closestTo, SIDE_M } from '../plane';
import type { SampleRoute } from '../routes/routes';
import { steepestDeg } from './ratings';
import { surveyRoute, type Country, type RouteSurvey } from './survey';

const FREE_AT_HOME = 4;
const FREE_ELSEWHERE = 12;

/** One tour of the book. */
export interface Chapter {
  id: string;
  name: string;
  isFree: boolean;
  route: SampleRoute;
  survey: RouteSurvey;
}

export interface SampleBook {
  chapters: Chapter[];
  /** A start near the middle of the massif, with both free and locked tours. */
  home: Settlement;
}

export const idFromName = (name: string): string => plainSpelling(name).replace(/[^a-z]+/g, '-');

export function compileBook(routes: SampleRoute[], country: Country): SampleBook {
  const chapters = routes.map((route) => {
    const { summit, start } = route;
    const hasSibling = routes.some((other) => other !== route && other.summit === summit);
    const name = hasSibling ? `${summit.name} von ${start.name}` : summit.name;
    return {
      id: idFromName(name),
      name,
      isFree: false,
      route,
      survey: surveyRoute(route, country),
    };
  });
  const from = (start: Settlement) => chapters.filter(({ route }) => route.start === start);
  const busyStarts = country.places.settlements.filter(
    (start) => from(start).length > FREE_AT_HOME,
  );
  const home = closestTo({ x: SIDE_M / 2, y: SIDE_M / 2 }, busyStarts);
  const elsewhere = chapters.filter(({ route }) => route.start !== home);
  for (const chapter of [
    ...crossSection(from(home), FREE_AT_HOME),
    ...crossSection(elsewhere, FREE_ELSEWHERE),
  ]) {
    chapter.isFree = true;
  }
  return { chapters: chapters.sort((a, b) => (a.id < b.id ? -1 : 1)), home };
}

/** From gentle to steep, with and without a descent of their own: the book's whole range. */
function crossSection(chapters: Chapter[], count: number): Chapter[] {
  const ranked = [...chapters].sort((a, b) => steepestDeg(a.survey) - steepestDeg(b.survey));
  const bandSize = ranked.length / count;
  return Array.from({ length: count }, (_, at) => {
    const band = ranked.slice(at * bandSize, (at + 1) * bandSize);
    const wantsDescent = at % 2 === 1;
    return band.find(({ route }) => Boolean(route.descent) === wantsDescent) ?? band[0]!;
  });
}
