import { aspectOf, type Aspect } from '@core/geo/aspect';
import { RADIANS } from '@core/geo/sphere';
import { sumOf } from '@core/numbers';
import type { Raster } from '../land/raster';
import type { NamedSpot, Places } from '../places/places';
import { closestTo, courseDeg, gapM, trailLengthM, type Spot } from '../plane';
import { steepestStretch } from '../routes/pitch';
import type { SampleRoute } from '../routes/routes';

const PASSING_M = 170;
const LAKESIDE_M = 330;
const FLANK_M = 60;
const RIDGE_BULGE_M = 16;
const MIDWAY_SHARE = 0.6;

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
  midway: { altitudeM: number; heading: Aspect; shape: 'spur' | 'hollow' | 'slope' };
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
    midway: midwayOf(ascent, heights),
    finish: {
      side: towards(summit, lastStretch),
      isRidge: bulgeM(lastStretch, summit, heights) > RIDGE_BULGE_M,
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
  const { spots, slopeDeg } = steepestStretch(line, heights);
  const altitudeM = Math.floor(heights.on(spots[spots.length >> 1]!) / 50) * 50;
  return { slopeDeg, altitudeM, aspect: facing(spots, heights) };
}

function midwayOf(ascent: Spot[], heights: Raster): RouteSurvey['midway'] {
  const at = Math.floor(ascent.length * MIDWAY_SHARE);
  const spot = ascent[at]!;
  const bulge = bulgeM(spot, ascent[at + 20]!, heights);
  const shape = bulge > 3 ? 'spur' : bulge < -3 ? 'hollow' : 'slope';
  return { altitudeM: heights.on(spot), heading: headingAt(ascent, at), shape };
}

function facing(spots: Spot[], heights: Raster): Aspect {
  const angles = spots.map((spot) => heights.aspectDeg(spot) * RADIANS);
  return aspectOf(Math.atan2(sumOf(angles.map(Math.sin)), sumOf(angles.map(Math.cos))) / RADIANS);
}

/** How far a spot stands above the ground to both sides of the way: negative in a hollow. */
function bulgeM(spot: Spot, ahead: Spot, heights: Raster): number {
  const scale = FLANK_M / gapM(spot, ahead);
  const [acrossX, acrossY] = [(ahead.y - spot.y) * scale, (spot.x - ahead.x) * scale];
  const besideM = (side: number) => heights.at(spot.x + side * acrossX, spot.y + side * acrossY);
  return heights.on(spot) - (besideM(1) + besideM(-1)) / 2;
}
