import { METRES_PER_LATITUDE, metresPerLongitude } from '@core/geo/sphere';
import type { CoverMask } from './coverMask';
import { RAY_SPACING_PX, smeared, type Fan } from './fan';
import { sunshineOn, type SunDirection } from './sunlight';

/** In nodes: how far round a place its relief is judged, and how wide the mist at an edge is. */
const RELIEF_REACH = 9;
const MIST_REACH = 16;

/** What the painter needs to know of each node of a fan. */
export interface GroundSurface {
  fan: Fan;
  sun: SunDirection;
  /** Rise over run, to the right and away from the eye. */
  risesRight: Float32Array;
  risesAhead: Float32Array;
  /** About 1 on a sharp ridge, 0 on an even slope, -1 in a gully. */
  relief: Float32Array;
  sunshine: Float32Array;
  /** These run from 0 to 1. The models' edges dissolve in mist. */
  trees: Float32Array;
  darkness: Float32Array;
  mist: Float32Array;
}

export function surfaceOf(fan: Fan, sun: SunDirection, cover: CoverMask): GroundSurface {
  return {
    fan,
    sun,
    ...shapeOf(fan),
    ...coverOn(fan, cover),
    sunshine: sunshineOn(fan, sun),
    mist: smeared(fan.unknown, fan, MIST_REACH),
  };
}

function shapeOf(fan: Fan) {
  const { viewpoint, rays, depthsM, altitudesM } = fan;
  const steps = depthsM.length;
  const risesRight = new Float32Array(altitudesM.length);
  const risesAhead = new Float32Array(altitudesM.length);
  const relief = smeared(altitudesM, fan, RELIEF_REACH);
  const rayGap = RAY_SPACING_PX / viewpoint.focalPx;
  for (let ray = 0, node = 0; ray < rays; ray++) {
    const spread = viewpoint.rightAt(ray * RAY_SPACING_PX, 1);
    const left = ray > 0 ? 1 : 0;
    const right = ray < rays - 1 ? 1 : 0;
    for (let step = 0; step < steps; step++, node++) {
      const near = step > 0 ? 1 : 0;
      const far = step < steps - 1 ? 1 : 0;
      const gapM = rayGap * depthsM[step]!;
      const across =
        (altitudesM[node + right * steps]! - altitudesM[node - left * steps]!) /
        ((left + right) * gapM);
      const along =
        (altitudesM[node + far]! - altitudesM[node - near]!) /
        (depthsM[step + far]! - depthsM[step - near]!);
      risesRight[node] = across;
      risesAhead[node] = along - across * spread;
      relief[node] = (3 * (altitudesM[node]! - relief[node]!)) / (RELIEF_REACH * gapM);
    }
  }
  return { risesRight, risesAhead, relief };
}

function coverOn({ subject: { origin }, viewpoint, rays, depthsM }: Fan, cover: CoverMask) {
  const { bounds, width, height } = cover;
  const trees = new Float32Array(rays * depthsM.length);
  const darkness = new Float32Array(trees.length);
  const [perLon, perLat] = [
    width / (bounds.east - bounds.west),
    height / (bounds.north - bounds.south),
  ];
  const [originX, originY] = [
    (origin.lon - bounds.west) * perLon,
    (bounds.north - origin.lat) * perLat,
  ];
  const [perEastM, perNorthM] = [
    perLon / metresPerLongitude(origin.lat),
    perLat / METRES_PER_LATITUDE,
  ];
  for (let ray = 0, node = 0; ray < rays; ray++) {
    const spread = viewpoint.rightAt(ray * RAY_SPACING_PX, 1);
    for (let step = 0; step < depthsM.length; step++, node++) {
      const depthM = depthsM[step]!;
      const x = originX + viewpoint.eastAt(spread * depthM, depthM) * perEastM;
      const y = originY - viewpoint.northAt(spread * depthM, depthM) * perNorthM;
      if (!(x >= 0 && x < width && y >= 0 && y < height)) continue;
      const cell = (y | 0) * width + (x | 0);
      trees[node] = cover.trees[cell]! / 255;
      darkness[node] = cover.darkness[cell]! / 255;
    }
  }
  return { trees, darkness };
}
