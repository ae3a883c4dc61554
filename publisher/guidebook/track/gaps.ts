import { greatCircleM } from '@core/geo/sphere';
import { GuideError } from '../../problem';
import { positionText } from '../regionBounds';
import type { Reporter } from '../reporter';
import type { Cadence } from './cadence';
import { IMPOSSIBLE_MPS } from './spikes';
import { secondsBetween, type TrackPoint } from './trackPoint';

const BETWEEN_PARTS_M = 50;
const WITHIN_RECORDING_M = 100;
const WITHIN_PLANNED_LINE_M = 1_500;
const GAP_IN_STEPS = 4;
/** Beyond this, a straight line across a certain gap is not published. */
const LONGEST_BRIDGE_M = 500;

interface Gap {
  from: TrackPoint;
  lengthM: number;
  /** False where the guide may have drawn it so. */
  isCertain: boolean;
}

/** Reports where a straight line would stand for ground that the parts of a track leave out. */
export function checkGaps(parts: TrackPoint[][], cadence: Cadence | null, report: Reporter): void {
  const gaps = parts
    .flatMap((points, at) => [
      ...gapBetween(parts[at - 1]?.at(-1), points[0]!),
      ...points.slice(1).flatMap((point, before) => gapWithin(points[before]!, point, cadence)),
    ])
    .sort((a, b) => b.lengthM - a.lengthM);
  const tooLong = gaps.find(({ lengthM, isCertain }) => isCertain && lengthM > LONGEST_BRIDGE_M);
  const gap = tooLong ?? gaps[0];
  if (!gap) return;
  const [lengthM, position, more] = [
    Math.round(gap.lengthM),
    positionText(gap.from),
    gaps.length - 1,
  ];
  const de = `Der Track hat bei ${position} eine Lücke von ${lengthM} m${more ? ` (und ${more} weitere)` : ''}.`;
  const en = `The track has a gap of ${lengthM} m at ${position}${more ? ` (and ${more} more)` : ''}.`;
  if (tooLong) {
    throw new GuideError({
      de: `${de} Zeichne das fehlende Stück in einem Tourenplaner nach oder entferne, was nicht zur Tour gehört.`,
      en: `${en} Draw the missing stretch in a route planner, or remove what is not part of the tour.`,
    });
  }
  report.warn({
    de: `${de} Die Karte zeigt dort eine gerade Linie. Prüfe, ob sie stimmt.`,
    en: `${en} The map shows a straight line there. Check that it is right.`,
  });
}

function gapBetween(from: TrackPoint | undefined, to: TrackPoint): Gap[] {
  if (!from) return [];
  const lengthM = greatCircleM(from, to);
  return lengthM > BETWEEN_PARTS_M ? [{ from, lengthM, isCertain: true }] : [];
}

function gapWithin(from: TrackPoint, to: TrackPoint, cadence: Cadence | null): Gap[] {
  const lengthM = greatCircleM(from, to);
  if (lengthM <= (cadence ? WITHIN_RECORDING_M : WITHIN_PLANNED_LINE_M)) return [];
  const seconds = secondsBetween(from, to);
  const isCertain =
    typeof cadence?.intervalS === 'number' &&
    (seconds > GAP_IN_STEPS * cadence.intervalS || lengthM > IMPOSSIBLE_MPS * seconds);
  const standsOut = lengthM > Math.min(GAP_IN_STEPS * (cadence?.stepM ?? 0), WITHIN_PLANNED_LINE_M);
  return isCertain || standsOut ? [{ from, lengthM, isCertain }] : [];
}
