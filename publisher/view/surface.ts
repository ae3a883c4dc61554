import { METRES_PER_LATITUDE, metresPerLongitude } from '@core/geo/sphere';
import { easedStep } from '../easing';
import type { CoverMask } from './coverMask';
import { RAY_SPACING_PX, smeared, type Fan } from './fan';
import { sunshineOn, type SunDirection } from './sunlight';

/** In nodes: how far round a place its relief is judged, and how wide the mist at an edge is. */
const RELIEF_REACH = 9;
const MIST_REACH = 30;
/** Ground has vanished where this share of its surroundings is unknown. */
const THICKEST_MIST = 0.42;

const SKYLIGHT = { base: 0.03, fromAbove: 0.15, onRidges: 0.07, bounced: 0.12 };
const SUNLIGHT = 0.95;
/** Light added for small forms that turn to the sun, so that wide faces never burn out flat. */
const MODELLING = 0.2;
/** Snow slides off ground steeper than this rise over run, and is blown off ridges sooner. */
const BARE = { gradient: 1, lessOnRidges: 0.42 };
const HAZE = { atSummit: 0.14, behindSummitM: 6500 };

/** What the painter needs to know of each node of a fan. Most values run from 0 to 1. */
export interface GroundSurface {
  fan: Fan;
  sun: SunDirection;
  sunshine: Float32Array;
  light: Float32Array;
  /** Below 0 where snow mostly lies, above where rock mostly shows. */
  bareness: Float32Array;
  trees: Float32Array;
  darkness: Float32Array;
  /** The models' edges dissolve in mist. */
  mist: Float32Array;
  /** One value for each depth of the fan. */
  hazes: Float32Array;
}

export function surfaceOf(fan: Fan, sun: SunDirection, cover: CoverMask): GroundSurface {
  const sunshine = sunshineOn(fan, sun);
  return {
    fan,
    sun,
    sunshine,
    mist: mistOn(fan),
    hazes: hazeAlong(fan),
    ...shaded(fan, sun, sunshine),
    ...coverOn(fan, cover),
  };
}

/** How much air veils each depth. It thickens behind the summit, which sets the mountain off. */
const hazeAlong = ({ depthsM, viewpoint: { summitDepthM } }: Fan): Float32Array =>
  depthsM.map((depthM) => {
    const before = HAZE.atSummit * (Math.min(depthM, summitDepthM) / summitDepthM) ** 2;
    return 1 - Math.exp(-before - Math.max(0, depthM - summitDepthM) / HAZE.behindSummitM);
  });

function mistOn(fan: Fan): Float32Array {
  const mist = smeared(fan.unknown, fan, MIST_REACH);
  for (let node = 0; node < mist.length; node++) {
    if (mist[node] !== 0) mist[node] = easedStep(0, THICKEST_MIST, mist[node]!);
  }
  return mist;
}

function shaded(fan: Fan, sun: SunDirection, sunshine: Float32Array) {
  const { viewpoint, rays, depthsM, altitudesM } = fan;
  const steps = depthsM.length;
  const light = new Float32Array(altitudesM.length);
  const bareness = new Float32Array(altitudesM.length);
  const broadM = smeared(altitudesM, fan, RELIEF_REACH);
  const rayGap = RAY_SPACING_PX / viewpoint.focalPx;
  for (let ray = 0, node = 0; ray < rays; ray++) {
    const spread = viewpoint.rightAt(ray * RAY_SPACING_PX, 1);
    const [left, right] = [ray > 0 ? steps : 0, ray < rays - 1 ? steps : 0];
    for (let step = 0; step < steps; step++, node++) {
      const near = step > 0 ? 1 : 0;
      const far = step < steps - 1 ? 1 : 0;
      const gapM = rayGap * depthsM[step]!;
      const acrossM = left === right ? 2 * gapM : gapM;
      const alongM = depthsM[step + far]! - depthsM[step - near]!;
      const riseRight = (altitudesM[node + right]! - altitudesM[node - left]!) / acrossM;
      const riseAhead =
        (altitudesM[node + far]! - altitudesM[node - near]!) / alongM - riseRight * spread;
      const wrinkle = riseRight - (broadM[node + right]! - broadM[node - left]!) / acrossM;
      const standing = (altitudesM[node]! - broadM[node]!) / (3 * gapM);
      const ridge = standing > 1 ? 1 : standing < -1 ? -1 : standing;

      const squaredRise = riseRight * riseRight + riseAhead * riseAhead;
      const upright = 1 / Math.sqrt(1 + squaredRise);
      const facing = (sun.up - riseRight * sun.right - riseAhead * sun.ahead) * upright;
      const fromSky =
        SKYLIGHT.base +
        SKYLIGHT.fromAbove * upright +
        SKYLIGHT.onRidges * ridge +
        SKYLIGHT.bounced * facing;
      const fromSun = SUNLIGHT * facing - MODELLING * wrinkle * sun.right;
      light[node] = fromSky + (fromSun > 0 ? fromSun * sunshine[node]! : 0);
      bareness[node] = Math.sqrt(squaredRise) + BARE.lessOnRidges * ridge - BARE.gradient;
    }
  }
  return { light, bareness };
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
