import type { Tour } from '@core/content/tour';
import { pointOf, type GeoPoint, type Line } from '@core/geo/coordinates';
import { measured, pointAlong } from '@core/geo/measuredLine';
import { METRES_PER_LATITUDE, metresFrom, metresPerLongitude } from '@core/geo/sphere';
import { stationsAlong } from '../tours/stations';

const STEP_M = 10;
/** A descent that stays this close to the ascent is the same line, at a picture's scale. */
const SAME_LINE_M = 60;

/** All that a tour's picture depends on, besides the terrain. */
export type ViewInputs = Pick<Tour, 'ascentLine' | 'descentLine'>;

/** A point in metres east and north of the summit, and above the sea. */
export interface ScenePoint {
  eastM: number;
  northM: number;
  altitudeM: number;
}

/** What a picture shows. */
export interface Subject {
  origin: GeoPoint;
  /** NaN outside every model. */
  altitudeAt(eastM: number, northM: number): number;
  ascent: ScenePoint[];
  /** The stretches of the descent that leave the ascent. */
  descents: ScenePoint[][];
}

export const levelGapM = (a: ScenePoint, b: ScenePoint): number =>
  Math.sqrt((a.eastM - b.eastM) ** 2 + (a.northM - b.northM) ** 2);

export function subjectOf(
  lines: ViewInputs,
  altitudeM: (lat: number, lon: number) => number,
): Subject {
  const origin = pointOf(lines.ascentLine.at(-1)!);
  const [perLat, perLon] = [METRES_PER_LATITUDE, metresPerLongitude(origin.lat)];
  const draped = (line: Line) =>
    evenlyAlong(line)
      .map((point) => {
        const [eastM, northM] = metresFrom(origin, point);
        return { eastM, northM, altitudeM: altitudeM(point.lat, point.lon) };
      })
      .filter((point) => !Number.isNaN(point.altitudeM));
  const ascent = draped(lines.ascentLine);
  return {
    origin,
    altitudeAt: (eastM, northM) =>
      altitudeM(origin.lat + northM / perLat, origin.lon + eastM / perLon),
    ascent,
    descents: stretchesApart(draped(lines.descentLine), ascent),
  };
}

function evenlyAlong(line: Line): GeoPoint[] {
  const route = measured(line);
  return stationsAlong(route.lengthM, STEP_M).map((alongM) => pointAlong(route, alongM));
}

/** Each stretch runs from where it leaves the ascent to where it rejoins it. */
function stretchesApart(descent: ScenePoint[], ascent: ScenePoint[]): ScenePoint[][] {
  const isNear = (point: ScenePoint, reachM: number) =>
    ascent.some((other) => levelGapM(point, other) < reachM);
  const stretches: ScenePoint[][] = [[]];
  for (const point of descent) {
    stretches.at(-1)!.push(point);
    if (isNear(point, STEP_M)) stretches.push([point]);
  }
  return stretches.filter((stretch) => stretch.some((point) => !isNear(point, SAME_LINE_M)));
}

/** About `count` of the points, evenly spread. */
export const probesOf = (points: ScenePoint[], count: number): ScenePoint[] =>
  points.filter((_, at) => at % Math.ceil(points.length / count) === 0);
