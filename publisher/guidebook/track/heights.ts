import { ifAllKnown, interpolated } from '@core/numbers';
import { GuideError } from '../../problem';
import type { Ground } from '../../terrain/ground';
import { positionText } from '../regionBounds';
import { distancesAlongM, median, type TrackPoint } from './trackPoint';

const SMOOTHING_REACH_M = 60;
const OUTLIER_REACH_POINTS = 4;
const OUTLIER_M = 25;
/** A rise or dip counts towards the ascent once it exceeds this. */
const NOISE_M = 12;

export function onGround(points: TrackPoint[], ground: Ground): TrackPoint[] {
  return points.map((point) => {
    const altitudeM = ground.altitudeM(point.lat, point.lon);
    if (altitudeM !== null) return { ...point, altitudeM };
    throw new GuideError({
      de: `Der Track liegt bei ${positionText(point)} außerhalb aller Höhenmodelle. Lege ein Modell in den Ordner terrain, das die ganze Tour abdeckt.`,
      en: `The line lies outside every elevation model at ${positionText(point)}. Add a model to the terrain folder that covers the whole tour.`,
    });
  });
}

/** Heights for all points or for none: outliers are dropped and short holes are filled. */
export function withOwnHeights(points: TrackPoint[]): TrackPoint[] {
  const alongM = distancesAlongM(points);
  const given = points.flatMap(({ altitudeM }, at) =>
    altitudeM === null ? [] : { at, altitudeM },
  );
  const sound = given.filter(({ at, altitudeM }, index) => {
    const nearby = given.slice(
      Math.max(0, index - OUTLIER_REACH_POINTS),
      index + OUTLIER_REACH_POINTS + 1,
    );
    // Ground that can be skinned rises less than a metre for each metre along.
    const excessesM = nearby.map(
      (other) => Math.abs(other.altitudeM - altitudeM) - Math.abs(alongM[other.at]! - alongM[at]!),
    );
    return median(excessesM) < OUTLIER_M;
  });
  const varies = sound.some(({ altitudeM }) => altitudeM !== sound[0]!.altitudeM);
  if (!varies || sound.length < 0.75 * points.length) {
    return points.map((point) => ({ ...point, altitudeM: null }));
  }
  let next = 0;
  return points.map((point, at) => {
    while (next < sound.length - 1 && sound[next]!.at < at) next++;
    const [before, after] = [sound[Math.max(0, next - 1)]!, sound[next]!];
    const spanM = alongM[after.at]! - alongM[before.at]!;
    const share = spanM > 0 ? Math.min(1, (alongM[at]! - alongM[before.at]!) / spanM) : 1;
    return { ...point, altitudeM: interpolated(before.altitudeM, after.altitudeM, share) };
  });
}

export const heightsOf = (points: TrackPoint[]): number[] | null =>
  ifAllKnown(points.map(({ altitudeM }) => altitudeM));

/** Averages over the same distance to either side, so that a steady slope and both ends stay put. */
export function withSmoothHeights(points: TrackPoint[]): TrackPoint[] {
  const heightsM = heightsOf(points);
  if (!heightsM) return points;
  const alongM = distancesAlongM(points);
  const sumsM = [0];
  for (const heightM of heightsM) sumsM.push(sumsM.at(-1)! + heightM);
  let [first, last] = [0, 0];
  return points.map((point, at) => {
    const hereM = alongM[at]!;
    const reachM = Math.min(SMOOTHING_REACH_M, hereM, alongM.at(-1)! - hereM);
    while (first < at && alongM[first]! < hereM - reachM) first++;
    while (last < at || (alongM[last + 1] ?? Infinity) <= hereM + reachM) last++;
    return { ...point, altitudeM: (sumsM[last + 1]! - sumsM[first]!) / (last + 1 - first) };
  });
}

/** The rise from the first height to the last, and what every real dip between them adds. */
export function climbedM(heightsM: number[]): number {
  let [lowM, highM, sumM] = [heightsM[0]!, heightsM[0]!, 0];
  for (const heightM of heightsM) {
    highM = Math.max(highM, heightM);
    const hasRisen = highM - lowM > NOISE_M;
    if (hasRisen ? highM - heightM <= NOISE_M : heightM >= lowM) continue;
    if (hasRisen) sumM += highM - lowM;
    lowM = highM = heightM;
  }
  return sumM + highM - lowM;
}
