import { LEGS, type Leg, type SteepGround, type SteepSection } from '@core/content/terrain';
import { retracesAscent } from '@core/geo/retrace';
import type { Ground } from '../terrain/ground';
import { CORRIDOR_M, transectsOf, type Transect } from './corridor';
import type { TourShape } from './profile';

/** Steep stretches with less gentle ground than this between them are one section. */
const SHORTEST_BREAK_M = 100;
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
      steepStretches(transects).map((stretch) => sectionOf(leg, stretch)),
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

function sectionOf(leg: Leg, stretch: Transect[]): SteepSection {
  const spots = stretch.flatMap(({ steepSpots }) => steepSpots);
  const { slopeDeg, aspect, point } = spots.reduce((steepest, spot) =>
    spot.slopeDeg > steepest.slopeDeg ? spot : steepest,
  );
  const [lowestM, highestM] = altitudeSpan(spots, 10);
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
  const spots = transects.flatMap(({ steepSpots }) => steepSpots);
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
