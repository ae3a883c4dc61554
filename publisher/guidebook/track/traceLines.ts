import type { Leg } from '@core/content/terrain';
import { pointOf, type Line } from '@core/geo/coordinates';
import type { Problem } from '../../problem';
import { keptDegrees } from '../cells/degrees';
import type { SourceTour } from '../guidebook';
import { Reporter } from '../reporter';
import type { SourceFile } from '../sourceFolder';
import { climbedM, heightsOf, withSmoothHeights } from './heights';
import { descentOfTrack, legsOfTrack, type LegClues } from './legs';
import { readTrack, type Surroundings } from './readTrack';
import { simplified } from './simplify';
import type { TrackPoint } from './trackPoint';

export interface TourLines extends Pick<
  SourceTour,
  'startPoint' | 'ascentLine' | 'descentLine' | 'trackAltitudesM'
> {
  /** What the heights along the ascent say. Null where there are none. */
  climb: { ascentM: number; endM: number } | null;
}

type TrackRole = 'main' | 'descent';

/** A tour's lines from its track files, and what is wrong with each file. */
export function traceLines(
  files: Record<TrackRole, SourceFile | null | undefined>,
  surroundings: Surroundings,
  clues: LegClues,
): { lines?: TourLines; problems: Record<TrackRole, Problem[]> } {
  const problems = { main: [], descent: [] };
  const [main, own] = (['main', 'descent'] as const).map((role) => {
    const file = files[role];
    if (!file) return null;
    const report = new Reporter(problems[role], { file: file.name });
    const points = report.attempt(() => readTrack(file, surroundings, report));
    return points && { points, report };
  });
  const legs = main?.report.attempt(() => legsOfTrack(main.points, clues, main.report));
  if (!legs || own === undefined) return { problems };
  const descent = own
    ? own.report.attempt(() => descentOfTrack(own.points, legs.ascent.at(-1)!))
    : legs.descent;
  const lines = descent && linesOf({ ascent: legs.ascent, descent }, !surroundings.ground);
  return { lines, problems };
}

function linesOf(legs: Record<Leg, TrackPoint[]>, hasOwnHeights: boolean): TourLines {
  const smoothAscent = withSmoothHeights(legs.ascent);
  const ascent = simplified(smoothAscent, hasOwnHeights);
  // Simplified apart, a descent along the ascent could stray from it by metres.
  const descent = isRetraced(legs)
    ? ascent.toReversed()
    : simplified(withSmoothHeights(legs.descent), hasOwnHeights);
  const [heightsM, upM, downM] = [smoothAscent, ascent, descent].map(heightsOf);
  const ascentLine = publishedLine(ascent);
  return {
    startPoint: pointOf(ascentLine[0]!),
    ascentLine,
    descentLine: publishedLine(descent),
    trackAltitudesM:
      hasOwnHeights && upM && downM
        ? { ascent: upM.map(Math.round), descent: downM.map(Math.round) }
        : null,
    climb: heightsM
      ? { ascentM: Math.round(climbedM(heightsM) / 10) * 10, endM: Math.round(heightsM.at(-1)!) }
      : null,
  };
}

const isRetraced = ({ ascent, descent }: Record<Leg, TrackPoint[]>): boolean =>
  ascent.length === descent.length && descent.every((point, at) => point === ascent.at(-1 - at));

const publishedLine = (points: TrackPoint[]): Line =>
  points.map(({ lat, lon }) => [keptDegrees(lat), keptDegrees(lon)]);
