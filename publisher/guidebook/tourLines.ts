import type { Leg } from '@core/content/terrain';
import { pointOf, type Line } from '@core/geo/coordinates';
import { keptDegrees } from './cells/degrees';
import type { SourceTour } from './guidebook';
import type { RowOf, TOURS_LAYOUT } from './layouts';
import { LIMITS } from './limits';
import type { SourceFolder } from './sourceFolder';
import { climbedM, heightsOf, withSmoothHeights } from './track/heights';
import { descentOfTrack, legsOfTrack, type LegClues } from './track/legs';
import { readTrack, type Surroundings } from './track/readTrack';
import { simplified } from './track/simplify';
import type { TrackPoint } from './track/trackPoint';

export interface TourLines extends Pick<
  SourceTour,
  'startPoint' | 'ascentLine' | 'descentLine' | 'trackAltitudesM'
> {
  /** What the heights along the ascent say. Null where there are none. */
  climb: { ascentM: number; endM: number } | null;
}

export function readTourLines(
  row: RowOf<typeof TOURS_LAYOUT>,
  source: Surroundings & { folder: SourceFolder },
  clues: LegClues,
): TourLines | undefined {
  const trackIn = (column: 'track' | 'descent_track') => (name: string) => {
    const file = source.folder.named('tracks', name, LIMITS.trackMb);
    const report = row.at(column).about(file.name);
    const points = report.attempt(() => readTrack(file, source, report));
    return points && { points, report };
  };
  const main = row.required('track', trackIn('track'));
  const legs = main?.report.attempt(() => legsOfTrack(main.points, clues, main.report));
  const own = row.optional('descent_track', trackIn('descent_track'));
  if (!legs || own === undefined) return undefined;
  const descent = own
    ? own.report.attempt(() => descentOfTrack(own.points, legs.ascent.at(-1)!))
    : legs.descent;
  return descent && linesOf({ ascent: legs.ascent, descent }, source.ground === null);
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
