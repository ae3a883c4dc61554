import { greatCircleM } from '@core/geo/sphere';
import { distancesAlongM, median, secondsBetween, type TrackPoint } from './trackPoint';

/** How far apart the fixes of a device that lies still may be. */
const WANDER_M = 40;
const SAME_SPOT_M = 8;
const SHORTEST_PAUSE_S = 150;
/** Stands in for the time where a recording has none. No kick turn takes this long to return. */
const SHORTEST_SCRIBBLE_M = 150;

const JITTER_POINTS = 5;
const JITTER_S = 10;
const JITTER_M = 15;

/** A recording with one point in place of the scribble that each rest leaves. */
export function withoutPauses(points: TrackPoint[]): TrackPoint[] {
  const stays: TrackPoint[][] = [];
  let centre = { lat: NaN, lon: NaN };
  for (const point of points) {
    if (greatCircleM(centre, point) <= WANDER_M) {
      const share = 1 / stays.at(-1)!.push(point);
      centre.lat += (point.lat - centre.lat) * share;
      centre.lon += (point.lon - centre.lon) * share;
    } else {
      stays.push([point]);
      centre = { lat: point.lat, lon: point.lon };
    }
  }
  return stays.flatMap(withoutRest);
}

/** Keeps the way to the resting place and the way on from it. */
function withoutRest(stay: TrackPoint[]): TrackPoint[] {
  const spot = {
    lat: median(stay.map(({ lat }) => lat)),
    lon: median(stay.map(({ lon }) => lon)),
  };
  const isThere = (point: TrackPoint) => greatCircleM(point, spot) <= SAME_SPOT_M;
  const [arrival, departure] = [stay.findIndex(isThere), stay.findLastIndex(isThere)];
  if (departure - arrival < 2) return stay;
  const seconds = secondsBetween(stay[arrival]!, stay[departure]!);
  const isRest = seconds
    ? seconds >= SHORTEST_PAUSE_S
    : distancesAlongM(stay.slice(arrival, departure + 1)).at(-1)! >= SHORTEST_SCRIBBLE_M;
  if (!isRest) return stay;
  const atSpot = [arrival, departure].map((at) => ({ ...stay[at]!, ...spot }));
  return [...stay.slice(0, arrival), ...atSpot, ...stay.slice(departure + 1)];
}

/** A watch records every second, and uphill its jitter is larger than a second's progress. */
export function withoutJitter(points: TrackPoint[]): TrackPoint[] {
  return points.map((point, at) => {
    const isClose = (other: TrackPoint | undefined) =>
      other && secondsBetween(point, other) <= JITTER_S && greatCircleM(point, other) <= JITTER_M;
    let [latSum, lonSum, count] = [point.lat, point.lon, 1];
    for (let reach = 1; reach <= JITTER_POINTS; reach++) {
      const [before, after] = [points[at - reach], points[at + reach]];
      if (!isClose(before) || !isClose(after)) continue;
      latSum += before!.lat + after!.lat;
      lonSum += before!.lon + after!.lon;
      count += 2;
    }
    return { ...point, lat: latSum / count, lon: lonSum / count };
  });
}
