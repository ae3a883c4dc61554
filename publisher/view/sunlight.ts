import { RADIANS } from '@core/geo/sphere';
import { DEPTH_GROWTH, RAY_SPACING_PX, type Fan } from './fan';
import { probesOf, type Subject } from './subject';
import type { Viewpoint } from './viewpoint';

/** Side light models the ground best. These are turns from the line of sight, to the right. */
const BEARINGS_DEG = [-100, 100, -125, 125];
const HEIGHTS_DEG = [14, 21];
/** With this share of the mountain in the sun, there is shadow enough to give it shape. */
const IDEAL_SUNLIT_SHARE = 0.65;
const PENUMBRA_M = 14;
const LONGEST_SHADOW_M = 5000;

/** The unit vector towards the sun, as the viewpoint sees it. */
export interface SunDirection {
  right: number;
  ahead: number;
  up: number;
}

/** Lights the picture as a painter would: for the mountain's shape, not for an hour of the day. */
export function chooseSun(subject: Subject, viewpoint: Viewpoint): SunDirection {
  const probes = probesOf(subject.ascent, 16).flatMap((point) => {
    const { x, depthM } = viewpoint.pixelOf(point);
    return [-700, -300, 0, 300, 700].map((asideM) => ({
      rightM: viewpoint.rightAt(x, depthM) + asideM,
      depthM,
    }));
  });
  const candidates = BEARINGS_DEG.flatMap((bearingDeg) =>
    HEIGHTS_DEG.map((heightDeg) => {
      const sun = sunAt(bearingDeg * RADIANS, heightDeg * RADIANS);
      const sunlit = probes.filter(
        ({ rightM, depthM }) =>
          viewpoint.groundAt(subject, rightM, depthM) >
          shadowTopM({ subject, viewpoint }, sun, rightM, depthM),
      );
      return { sun, flaw: Math.abs(sunlit.length / probes.length - IDEAL_SUNLIT_SHARE) };
    }),
  );
  return candidates.reduce((best, other) => (other.flaw < best.flaw ? other : best)).sun;
}

const sunAt = (bearing: number, height: number): SunDirection => ({
  right: Math.sin(bearing) * Math.cos(height),
  ahead: Math.cos(bearing) * Math.cos(height),
  up: Math.sin(height),
});

/** The altitude up to which the ground towards the sun shades a place. */
function shadowTopM(
  { subject, viewpoint }: Pick<Fan, 'subject' | 'viewpoint'>,
  sun: SunDirection,
  rightM: number,
  depthM: number,
): number {
  let topM = 0;
  for (let awayM = 20; awayM < LONGEST_SHADOW_M; awayM = awayM * 1.04 + 15) {
    const groundM = viewpoint.groundAt(
      subject,
      rightM + sun.right * awayM,
      depthM + sun.ahead * awayM,
    );
    if (groundM - sun.up * awayM > topM) topM = groundM - sun.up * awayM;
  }
  return topM;
}

/**
 * For each node, from 0 in a cast shadow to 1 in full sun. Only the ray nearest the sun looks for
 * what shades it; each further ray takes over its neighbour's shadows.
 */
export function sunshineOn(fan: Fan, sun: SunDirection): Float32Array {
  const { viewpoint, rays, depthsM, altitudesM } = fan;
  const steps = depthsM.length;
  const sunshine = new Float32Array(altitudesM.length);
  const spreadOf = (ray: number) => viewpoint.rightAt(ray * RAY_SPACING_PX, 1);
  const [first, onwards] = sun.right < 0 ? [0, 1] : [rays - 1, -1];
  const shadowsM = depthsM.map((depthM) => shadowTopM(fan, sun, spreadOf(first) * depthM, depthM));
  const castersM = new Float32Array(steps);

  for (let ray = first; ray >= 0 && ray < rays; ray += onwards) {
    for (let step = 0, node = ray * steps; step < steps; step++, node++) {
      const shade = (shadowsM[step]! - altitudesM[node]!) / PENUMBRA_M;
      sunshine[node] = shade <= 0 ? 1 : shade >= 1 ? 0 : 1 - shade;
      castersM[step] = shade > 0 ? shadowsM[step]! : altitudesM[node]!;
    }
    // Light's way from this ray to the next grows with depth, so it always spans as many nodes.
    const way = (spreadOf(ray) - spreadOf(ray + onwards)) / (sun.right - spreadOf(ray) * sun.ahead);
    const shift = Math.log(1 + way * sun.ahead) / Math.log(DEPTH_GROWTH);
    const whole = Math.floor(shift);
    for (let step = 0; step < steps; step++) {
      const near = Math.max(0, Math.min(steps - 2, step + whole));
      const casterM = castersM[near]! + (castersM[near + 1]! - castersM[near]!) * (shift - whole);
      shadowsM[step] = casterM - way * depthsM[step]! * sun.up;
    }
  }
  return sunshine;
}
