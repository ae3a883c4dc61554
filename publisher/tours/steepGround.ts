import { LEGS, type Leg, type SteepGround, type SteepSection } from '@core/content/terrain';
import { ASPECTS, type Aspect } from '@core/geo/aspect';
import { retracesAscent } from '@core/geo/retrace';
import type { Ground } from '../terrain/ground';
import { CORRIDOR_M, transectsOf, type Transect } from './corridor';
import type { TourShape } from './tourShape';

/** Steep stretches with less gentle ground than this between them are one section. */
const SHORTEST_BREAK_M = 100;
/** Aspects are compared piece by piece, each up to about 300 m of steep line. */
const TRANSECTS_PER_PIECE = 40;
const MOST_BANDS = 4;
const BAND_ROUNDING_M = 100;

/** Where the ground on and beside a tour reaches 30°. Null unless a fine model covers all of it. */
export function steepGroundOf(tour: TourShape, ground: Ground): SteepGround | null {
  const legs: { leg: Leg; transects: Transect[] }[] = [];
  for (const leg of retracesAscent(tour) ? LEGS.slice(0, 1) : LEGS) {
    const transects = transectsOf(tour[`${leg}Line`], ground);
    if (!transects) return null;
    legs.push({ leg, transects });
  }
  return {
    corridorM: CORRIDOR_M,
    rose: roseOf(legs.flatMap(({ transects }) => transects)),
    sections: legs.flatMap(({ leg, transects }) =>
      steepStretches(transects)
        .flatMap(partedByAspect)
        .map((stretch) => sectionOf(leg, stretch)),
    ),
  };
}

function steepStretches(transects: Transect[]): Transect[][] {
  const stretches: Transect[][] = [];
  for (const transect of transects.filter(({ steepSpots }) => steepSpots.length > 0)) {
    const latest = stretches.at(-1);
    if (latest && transect.alongM - latest.at(-1)!.alongM < SHORTEST_BREAK_M) latest.push(transect);
    else stretches.push([transect]);
  }
  return stretches;
}

const spotsIn = (stretch: Transect[]) => stretch.flatMap(({ steepSpots }) => steepSpots);

const steepestIn = (stretch: Transect[]) =>
  spotsIn(stretch).reduce((steepest, spot) =>
    spot.slopeDeg > steepest.slopeDeg ? spot : steepest,
  );

/** A section names one aspect, so a long south slope must not take that of the cliff at its top. */
function partedByAspect(stretch: Transect[]): Transect[][] {
  const pieceLength = Math.ceil(stretch.length / Math.ceil(stretch.length / TRANSECTS_PER_PIECE));
  const parts: Transect[][] = [];
  for (let at = 0; at < stretch.length; at += pieceLength) {
    const piece = stretch.slice(at, at + pieceLength);
    const latest = parts.at(-1);
    if (latest && areAlike(steepestIn(latest).aspect, steepestIn(piece).aspect))
      latest.push(...piece);
    else parts.push(piece);
  }
  return parts;
}

function areAlike(one: Aspect, other: Aspect): boolean {
  const apart = Math.abs(ASPECTS.indexOf(one) - ASPECTS.indexOf(other));
  return Math.min(apart, ASPECTS.length - apart) <= 1;
}

function sectionOf(leg: Leg, stretch: Transect[]): SteepSection {
  const { slopeDeg, aspect, point } = steepestIn(stretch);
  const [lowestM, highestM] = altitudeSpan(spotsIn(stretch), 10);
  return {
    leg,
    fromM: Math.floor(stretch[0]!.alongM),
    toM: Math.floor(stretch.at(-1)!.alongM),
    lowestM,
    highestM,
    slopeDeg,
    aspect,
    point: { lat: Number(point.lat.toFixed(5)), lon: Number(point.lon.toFixed(5)) },
  };
}

/** The bands span the whole tour, so that an empty one says "nothing of 30° at this height". */
function roseOf(transects: Transect[]): SteepGround['rose'] {
  const spots = spotsIn(transects);
  const [bottomM, topM] = altitudeSpan([...transects, ...spots], BAND_ROUNDING_M);
  const bandM = Math.ceil((topM - bottomM) / MOST_BANDS / BAND_ROUNDING_M) * BAND_ROUNDING_M;
  const rose: SteepGround['rose'] = [];
  for (let fromM = bottomM; fromM < topM; fromM += bandM) {
    rose.push({ fromM, toM: Math.min(fromM + bandM, topM), steepestDeg: {} });
  }
  for (const { altitudeM, aspect, slopeDeg } of spots) {
    const { steepestDeg } = rose[Math.floor((altitudeM - bottomM) / bandM)]!;
    steepestDeg[aspect] = Math.max(steepestDeg[aspect] ?? 0, slopeDeg);
  }
  return rose;
}

/** Round heights that enclose all the places; the upper one lies above the highest. */
function altitudeSpan(places: { altitudeM: number }[], roundingM: number): [number, number] {
  const steps = new Set(places.map(({ altitudeM }) => Math.floor(altitudeM / roundingM)));
  return [Math.min(...steps) * roundingM, (Math.max(...steps) + 1) * roundingM];
}
