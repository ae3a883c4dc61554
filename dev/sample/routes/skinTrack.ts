import { RADIANS } from '@core/geo/sphere';
import type { Raster } from '../land/raster';
import { gapM, subdivided, type Spot } from '../plane';

export const STRIDE_M = 12;
/** The most that skins climb in one stride: a track of about 17°. */
const STRIDE_RISE_M = STRIDE_M * 0.3;
const LOOK_AHEAD_M = 110;
/** Over how many of its points the way's direction is taken. */
const CHORD_POINTS = 7;
/** How far a traverse strays from the chosen way before a kick turn. */
const TRAVERSE_M = 42;
const VEER_STEP = 2 * RADIANS;

export interface SkinTrack {
  trail: Spot[];
  kickTurns: Spot[];
}

/** Walks a way as a tourer would: straight on while skins grip, in switchbacks where they don't. */
export function laySkinTrack(way: Spot[], heights: Raster): SkinTrack {
  const end = way.at(-1)!;
  const track: SkinTrack = { trail: [way[0]!], kickTurns: [] };
  let here = way[0]!;
  let ahead = 1;
  let side = 1;
  let isTraversing = false;
  while (ahead < way.length - 1 || gapM(here, end) > STRIDE_M * 2.5) {
    while (ahead < way.length - 1 && gapM(here, way[ahead]!) < LOOK_AHEAD_M) ahead++;
    const target = way[ahead]!;
    if (!isTraversing) side = easierSide(here, target, heights);
    const { next, veer } = stride(here, target, side, heights);
    const strayM = side * rightOfM(next, way[Math.max(0, ahead - CHORD_POINTS)]!, target);
    isTraversing = veer > 0 || strayM < -STRIDE_M;
    here = next;
    track.trail.push(here);
    if (strayM > TRAVERSE_M) {
      side = -side;
      track.kickTurns.push(here);
    }
  }
  track.trail.push(...subdivided([here, end], STRIDE_M).slice(1));
  return track;
}

const easierSide = (from: Spot, target: Spot, heights: Raster): number =>
  stride(from, target, 1, heights).veer <= stride(from, target, -1, heights).veer ? 1 : -1;

/** One step towards a target, veering to one side no more than the gradient demands. */
function stride(from: Spot, target: Spot, side: number, heights: Raster) {
  const heading = Math.atan2(target.y - from.y, target.x - from.x);
  const highestM = heights.on(from) + STRIDE_RISE_M;
  // Any more, and the step would bring the target no nearer.
  const mostVeer = Math.acos((0.6 * STRIDE_M) / gapM(from, target));
  for (let veer = 0; ; veer += VEER_STEP) {
    const angle = heading + side * veer;
    const next = { x: from.x + STRIDE_M * Math.cos(angle), y: from.y + STRIDE_M * Math.sin(angle) };
    if (heights.on(next) <= highestM || veer + VEER_STEP > mostVeer) return { next, veer };
  }
}

const rightOfM = (spot: Spot, from: Spot, to: Spot): number =>
  ((to.x - from.x) * (spot.y - from.y) - (to.y - from.y) * (spot.x - from.x)) / gapM(from, to);
