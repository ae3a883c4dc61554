import { clamped, interpolated } from '../numbers';
import { pointOf, type GeoPoint, type Line } from './coordinates';
import { greatCircleM } from './sphere';

export interface MeasuredLine {
  line: Line;
  /** The distance from the start to each vertex. */
  alongM: number[];
  lengthM: number;
}

export function measured(line: Line): MeasuredLine {
  let lengthM = 0;
  const alongM = line.map((vertex, at) => {
    if (at > 0) lengthM += greatCircleM(pointOf(line[at - 1]!), pointOf(vertex));
    return lengthM;
  });
  return { line, alongM, lengthM };
}

/** The point at a distance from the start; beyond either end, that end. */
export function pointAlong({ line, alongM }: MeasuredLine, distanceM: number): GeoPoint {
  let before = 0;
  let after = line.length - 1;
  while (after - before > 1) {
    const middle = (before + after) >> 1;
    if (alongM[middle]! <= distanceM) before = middle;
    else after = middle;
  }
  const stepM = alongM[after]! - alongM[before]!;
  const share = stepM === 0 ? 0 : clamped((distanceM - alongM[before]!) / stepM, 0, 1);
  const [from, to] = [line[before]!, line[after]!];
  return { lat: interpolated(from[0], to[0], share), lon: interpolated(from[1], to[1], share) };
}
