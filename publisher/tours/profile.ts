import type { Leg, LegProfile, TourProfile } from '@core/content/terrain';
import { pointOf, type GeoPoint } from '@core/geo/coordinates';
import { measured, pointAlong, type MeasuredLine } from '@core/geo/measuredLine';
import { greatCircleM } from '@core/geo/sphere';
import { ifAllKnown, interpolated } from '@core/numbers';
import type { Ground } from '../terrain/ground';
import { stationsAlong } from './stations';
import { SAME_HEIGHT_M, type TourShape } from './tourShape';

const SHORTEST_STEP_M = 20;
/** About one for each point of a phone's width. */
const MOST_STEPS = 300;
const SLOPE_READING_EVERY_M = 5;

/** How far a coarse model can miss the height of a sharp summit. */
const WORST_ERROR_M = 160;

/** Heights come from the terrain where it covers both lines, or else from the track. */
export function profileOf(tour: TourShape, ground: Ground): TourProfile | null {
  const ascent = sampled(tour, 'ascent', ground);
  const descent = sampled(tour, 'descent', ground);
  const source = ascent.heightsM.model && descent.heightsM.model ? 'model' : 'track';
  const [upM, downM] = [ascent.heightsM[source], descent.heightsM[source]];
  if (!upM || !downM) return null;

  const corrected = towardsStatedSummit(tour, upM.at(-1)!);
  const legProfile = ({ points, slopesDeg }: typeof ascent, heightsM: number[]): LegProfile => ({
    altitudesM: heightsM.map((heightM, at) => Math.round(corrected(heightM, points[at]!))),
    slopesDeg,
  });
  return { ascent: legProfile(ascent, upM), descent: legProfile(descent, downM) };
}

function sampled(tour: TourShape, leg: Leg, ground: Ground) {
  const line = measured(tour[`${leg}Line`]);
  const stationsM = stationsAlong(
    line.lengthM,
    Math.max(SHORTEST_STEP_M, line.lengthM / MOST_STEPS),
  );
  const points = stationsM.map((alongM) => pointAlong(line, alongM));
  const reachM = stationsM[1]! / 2;
  const recordedM = tour.trackAltitudesM?.[leg];
  return {
    points,
    heightsM: {
      model: ifAllKnown(points.map(({ lat, lon }) => ground.altitudeM(lat, lon))),
      track: recordedM && resampled(recordedM, line, stationsM),
    },
    slopesDeg: stationsM.map((alongM) => steepestAround(line, alongM, reachM, ground)),
  };
}

/** A sample stands for its whole step, so that a short steep pitch cannot fall between two. */
function steepestAround(line: MeasuredLine, alongM: number, reachM: number, ground: Ground) {
  const readings = stationsAlong(2 * reachM, SLOPE_READING_EVERY_M).map((offsetM) => {
    const { lat, lon } = pointAlong(line, alongM - reachM + offsetM);
    return ground.steepness(lat, lon)?.slopeDeg ?? null;
  });
  const slopesDeg = ifAllKnown(readings);
  return slopesDeg && Math.round(Math.max(...slopesDeg));
}

function resampled(atVertices: number[], { alongM }: MeasuredLine, stationsM: number[]): number[] {
  let next = 1;
  return stationsM.map((stationM) => {
    while (next < alongM.length - 1 && alongM[next]! < stationM) next++;
    const share = (stationM - alongM[next - 1]!) / (alongM[next]! - alongM[next - 1]! || 1);
    return interpolated(atVertices[next - 1]!, atVertices[next]!, share);
  });
}

/**
 * The guide's summit height wins. Models round summits off, so the difference is made up nearby.
 * A line that falls short may end at a ski depot, so it is lifted only if it is known not to.
 */
function towardsStatedSummit(
  { ascentLine, summitAltitudeM, endsOnSummit }: TourShape,
  topM: number,
) {
  const top = pointOf(ascentLine.at(-1)!);
  const missingM = summitAltitudeM - topM;
  const mostLiftM = endsOnSummit ? WORST_ERROR_M : SAME_HEIGHT_M;
  const isMismeasured = missingM <= mostLiftM && missingM >= -WORST_ERROR_M;
  const reachM = 100 + 5 * Math.abs(missingM);
  return (heightM: number, point: GeoPoint): number => {
    const nearness = 1 - greatCircleM(point, top) / reachM;
    if (!isMismeasured || nearness <= 0) return heightM;
    const liftM = nearness * Math.min(missingM, summitAltitudeM - heightM);
    return Math.min(heightM + liftM, summitAltitudeM);
  };
}
