import { aspectOf, type Aspect } from '@core/geo/aspect';
import { RADIANS } from '@core/geo/sphere';
import type { Raster } from '../land/raster';
import type { NamedSpot, Places } from '../places/places';
import { closestTo, courseDeg, gapM, trailLengthM, type Spot } from '../plane';
import type { SampleRoute } from '../routes/routes';

const PASSING_M = 170;
const LAKESIDE_M = 330;
/** Over how many points of a line a slope must last to count as a pitch. */
const PITCH_POINTS = 12;
const RIDGE_FLANK_M = 60;

export interface Pitch {
  slopeDeg: number;
  /** Rounded down to 50 m, so that it never lies above the summit. */
  altitudeM: number;
  aspect: Aspect;
}

export interface Waymark {
  place: NamedSpot;
  kind: 'pasture' | 'hut' | 'lake' | 'pass';
  altitudeM: number;
  /** Where the line heads from there. */
  onwards: Aspect;
}

/** What can be said of one line, up or down. */
export interface LineSurvey {
  setsOff: Aspect;
  steepest: Pitch;
  waymarks: Waymark[];
  /** Null where the line hardly touches forest. */
  treeLineM: number | null;
}

/** The facts of a route, read from the land, that its numbers and texts are made of. */
export interface RouteSurvey extends Pick<SampleRoute, 'start' | 'summit'> {
  startM: number;
  summitM: number;
  climbM: number;
  lengthM: number;
  onFootM: number;
  /** Which way the upper half faces. */
  aspect: Aspect;
  kickTurns: number;
  /** How far the ascent keeps to the valley floor. */
  walkInM: number;
  finish: { side: Aspect; isRidge: boolean };
  neighbour: { summit: NamedSpot; towards: Aspect };
  up: LineSurvey;
  down: LineSurvey | null;
}

export interface Country {
  heights: Raster;
  forest: Raster;
  places: Places;
}

export function surveyRoute(route: SampleRoute, country: Country): RouteSurvey {
  const { start, summit, skinTrack, ascent, descent } = route;
  const { heights, places } = country;
  const startM = heights.on(start.parking);
  const neighbour = closestTo(
    summit,
    places.summits.filter((other) => other !== summit),
  );
  const lastStretch = ascent.find((spot) => gapM(spot, summit) < 160)!;
  const valleyFloor = ascent.slice(
    0,
    ascent.findIndex((spot) => heights.slopeDeg(spot) > 18),
  );
  return {
    start,
    summit,
    startM,
    summitM: Math.round(heights.on(summit)),
    climbM: Math.round(heights.gainAlong(ascent) / 10) * 10,
    lengthM: trailLengthM(ascent),
    onFootM: heights.on(summit) - heights.on(skinTrack.trail.at(-1)!),
    aspect: facing(ascent.slice(ascent.length / 2), heights),
    kickTurns: skinTrack.kickTurns.length,
    walkInM: trailLengthM(valleyFloor),
    finish: {
      side: towards(summit, lastStretch),
      isRidge: isOnRidge(lastStretch, summit, heights),
    },
    neighbour: { summit: neighbour, towards: towards(summit, neighbour) },
    up: surveyLine(skinTrack.trail, country),
    down: descent && surveyLine(descent.slice(ascent.length - skinTrack.trail.length), country),
  };
}

const towards = (from: Spot, to: Spot) => aspectOf(courseDeg(from, to));

const headingAt = (line: Spot[], at: number) => towards(line[at]!, line[at + 50] ?? line.at(-1)!);

function surveyLine(line: Spot[], { heights, forest, places }: Country): LineSurvey {
  const wooded = line.filter((spot) => forest.on(spot) > 0).map((spot) => heights.on(spot));
  const kinds = {
    pasture: places.pastures,
    hut: places.huts,
    lake: places.lakes,
    pass: places.passes,
  };
  const waymarks = (Object.entries(kinds) as [Waymark['kind'], NamedSpot[]][])
    .flatMap(([kind, list]) =>
      list.map((place) => ({ kind, place, at: line.indexOf(closestTo(place, line)) })),
    )
    .filter(
      ({ kind, place, at }) => gapM(place, line[at]!) < (kind === 'lake' ? LAKESIDE_M : PASSING_M),
    )
    .sort((a, b) => a.at - b.at)
    .map(({ kind, place, at }) => ({
      kind,
      place,
      altitudeM: Math.round(heights.on(place)),
      onwards: headingAt(line, at),
    }));
  return {
    setsOff: headingAt(line, 0),
    steepest: steepestPitch(line, heights),
    waymarks,
    treeLineM: wooded.length > 20 ? Math.max(...wooded) : null,
  };
}

function steepestPitch(line: Spot[], heights: Raster): Pitch {
  const slopes = line.map((spot) => heights.slopeDeg(spot));
  const sums = slopes.map((_, at) => slopes.slice(at, at + PITCH_POINTS).reduce((a, b) => a + b));
  const first = sums.indexOf(Math.max(...sums));
  const pitch = line.slice(first, first + PITCH_POINTS);
  return {
    slopeDeg: sums[first]! / PITCH_POINTS,
    altitudeM: Math.floor(heights.on(pitch[pitch.length >> 1]!) / 50) * 50,
    aspect: facing(pitch, heights),
  };
}

function facing(spots: Spot[], heights: Raster): Aspect {
  const angles = spots.map((spot) => heights.aspectDeg(spot) * RADIANS);
  const sumOf = (part: (angle: number) => number) =>
    angles.reduce((sum, angle) => sum + part(angle), 0);
  return aspectOf(Math.atan2(sumOf(Math.sin), sumOf(Math.cos)) / RADIANS);
}

/** Whether the ground falls away on both sides of the way to the summit. */
function isOnRidge(spot: Spot, summit: Spot, heights: Raster): boolean {
  const scale = RIDGE_FLANK_M / gapM(spot, summit);
  const [acrossX, acrossY] = [(summit.y - spot.y) * scale, (spot.x - summit.x) * scale];
  return [1, -1].every(
    (side) => heights.at(spot.x + side * acrossX, spot.y + side * acrossY) < heights.on(spot) - 8,
  );
}
