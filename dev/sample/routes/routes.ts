import { chanceFor } from '../chance';
import type { Massif } from '../land/massif';
import type { Raster } from '../land/raster';
import type { NamedSpot, Places, Settlement } from '../places/places';
import { ironed, isWithin, subdivided, trailLengthM, type Spot } from '../plane';
import { awayFrom, climbingEffort, skiingEffort } from './efforts';
import { steepestStretch } from './pitch';
import { laySkinTrack, STRIDE_M, type SkinTrack } from './skinTrack';
import { waysFrom, type Effort, type Ways } from './wayfinder';

const TOUR_COUNT = 128;
/** From how many car parks each summit is tried. */
const APPROACHES = 3;
const DESCENT_ATTEMPTS = 36;
const LEAST_CLIMB_M = 400;
const MOST_HEIGHT_LOST_M = 70;
const STEEPEST_DEG = 44;
/** A descent of its own shares little with the ascent, and hardly climbs. */
const OWN_DESCENT = { mostShared: 0.6, mostClimbM: 15 };
/** Skis stay behind where the last stretch climbs more steeply than this. */
const ON_FOOT_GRADIENT = 0.55;

export interface SampleRoute {
  start: Settlement;
  summit: NamedSpot;
  skinTrack: SkinTrack;
  /** The skin track, and from its end the stretch on foot, if there is one. */
  ascent: Spot[];
  /** Null where the descent follows the ascent. */
  descent: Spot[] | null;
}

export interface RouteNetwork {
  routes: SampleRoute[];
  /** Summer ways, for the map. */
  footpaths: Spot[][];
  farmTracks: Spot[][];
}

interface Approach {
  start: Settlement;
  goal: NamedSpot;
  way: Spot[];
}

export function findRoutes(massif: Massif, places: Places, forest: Raster): RouteNetwork {
  const { heights, overview } = massif;
  const climbing = climbingEffort(massif, forest);
  const starts = new Map(
    places.settlements.map((start) => [start, waysFrom(start.parking, overview, climbing)]),
  );
  const candidates = places.summits.map((summit) =>
    approachesTo(summit, starts, APPROACHES).filter(({ way }) => isWorthClimbing(way, heights)),
  );
  const routes = mostDistinct(candidates).map((approach) => climb(approach, heights));

  const skiing = skiingEffort(massif, forest, climbing);
  for (const route of chanceFor('descents').shuffled(routes).slice(0, DESCENT_ATTEMPTS)) {
    route.descent = ownDescent(route, overview, skiing);
  }
  const waysTo = (goals: NamedSpot[]) =>
    goals.flatMap((goal) => approachesTo(goal, starts, 1)).map(({ way }) => way);
  return {
    routes,
    footpaths: waysTo([...places.huts, ...places.passes]),
    farmTracks: waysTo(places.pastures),
  };
}

/** Easiest first. */
function approachesTo(goal: NamedSpot, starts: Map<Settlement, Ways>, count: number): Approach[] {
  return [...starts]
    .filter(([, ways]) => ways.costTo(goal) < Infinity)
    .sort(([, a], [, b]) => a.costTo(goal) - b.costTo(goal))
    .slice(0, count)
    .map(([start, ways]) => ({ start, goal, way: ways.wayTo(goal) }));
}

function isWorthClimbing(way: Spot[], heights: Raster): boolean {
  const netM = heights.on(way.at(-1)!) - heights.on(way[0]!);
  const lostM = heights.gainAlong(way) - netM;
  return netM > LEAST_CLIMB_M && lostM < MOST_HEIGHT_LOST_M && isSkiable(way, heights);
}

const isSkiable = (way: Spot[], heights: Raster) =>
  steepestStretch(way, heights).slopeDeg < STEEPEST_DEG;

/** Every summit's normal route, then the routes that share least with an easier one. */
function mostDistinct(bySummit: Approach[][]): Approach[] {
  return bySummit
    .flatMap((approaches) =>
      approaches.map((approach, at) => {
        const easier = approaches.slice(0, at).flatMap(({ way }) => way);
        return { approach, shared: sharedWith(easier, approach.way) };
      }),
    )
    .sort((a, b) => a.shared - b.shared)
    .slice(0, TOUR_COUNT)
    .map(({ approach }) => approach);
}

function sharedWith(others: Spot[], way: Spot[]): number {
  const probes = way.filter((_, at) => at % 10 === 0);
  return probes.filter((probe) => isWithin(150, probe, others)).length / probes.length;
}

function climb({ start, goal, way }: Approach, heights: Raster): SampleRoute {
  const depot = skiDepot(way, heights);
  const skinTrack = laySkinTrack(way.slice(0, depot + 1), heights);
  const onFoot = subdivided(way.slice(depot), STRIDE_M).slice(1);
  return { start, summit: goal, skinTrack, ascent: [...skinTrack.trail, ...onFoot], descent: null };
}

/** The index of the point where the summit's last steep step begins. */
function skiDepot(way: Spot[], heights: Raster): number {
  for (let at = way.length - 14; at < way.length - 3; at++) {
    const rest = way.slice(at);
    if (heights.gainAlong(rest) / trailLengthM(rest) > ON_FOOT_GRADIENT) return at;
  }
  return way.length - 1;
}

function ownDescent(route: SampleRoute, heights: Raster, skiing: Effort): Spot[] | null {
  const { start, skinTrack, ascent } = route;
  const ways = waysFrom(skinTrack.trail.at(-1)!, heights, awayFrom(ascent, skiing), start.parking);
  if (ways.costTo(start.parking) === Infinity) return null;
  const run = subdivided(ironed(ways.wayTo(start.parking), 8), STRIDE_M * 2);
  if (sharedWith(ascent, run) > OWN_DESCENT.mostShared) return null;
  if (heights.gainAlong(run) > OWN_DESCENT.mostClimbM || !isSkiable(run, heights)) return null;
  return [...ascent.slice(skinTrack.trail.length).reverse(), ...run];
}
