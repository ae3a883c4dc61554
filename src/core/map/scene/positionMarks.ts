import type { GeoPoint, Line } from '../../geo/coordinates';
import { movedBy, RADIANS } from '../../geo/sphere';
import { isAccurate } from '../../position/fixQuality';
import type { Fix } from '../../position/locator';
import { metresPerDp } from '../camera/camera';
import { SCENE_INK } from './ink';
import { dotPin, type Pin } from './pins';

const ARC_STEP_DEG = 6;
const CONE_DEG = 60;
const CONE_DP = 52;

/** A tinted area on the ground, with an edge of the same colour. */
export interface Patch {
  id: 'accuracy' | 'heading';
  /** Closed: it ends where it starts. */
  ring: Line;
  colour: string;
  opacity: number;
}

export interface PositionMarks {
  dot: Pin;
  patches: Patch[];
}

function arc(centre: GeoPoint, radiusM: number, fromDeg: number, spanDeg: number): Line {
  return Array.from({ length: spanDeg / ARC_STEP_DEG + 1 }, (_, step) => {
    const angle = ((fromDeg + step * ARC_STEP_DEG) % 360) * RADIANS;
    const { lat, lon } = movedBy(centre, Math.sin(angle) * radiusM, Math.cos(angle) * radiusM);
    return [lat, lon];
  });
}

interface Reading {
  fix: Fix;
  fresh: boolean;
  label: string;
  /** The cone keeps its size on screen, so it needs the zoom. */
  heading: { degrees: number; zoom: number } | null;
}

/** Blue or, for a rough fix, grey; hollow once the fix is old. */
export function positionMarks({ fix, fresh, label, heading }: Reading): PositionMarks {
  const { lat, lon, accuracyM } = fix;
  const colour = isAccurate(fix) ? SCENE_INK.position : SCENE_INK.roughPosition;
  const patches: Patch[] = [];
  if (accuracyM !== null) {
    const ring = arc(fix, accuracyM, 0, 360);
    patches.push({ id: 'accuracy', ring, colour, opacity: fresh ? 0.16 : 0 });
  }
  if (fresh && heading) {
    const lengthM = CONE_DP * metresPerDp(lat, heading.zoom);
    const rim = arc(fix, lengthM, heading.degrees - CONE_DEG / 2, CONE_DEG);
    patches.push({ id: 'heading', ring: [[lat, lon], ...rim, [lat, lon]], colour, opacity: 0.38 });
  }
  return { dot: dotPin({ point: { lat, lon }, label }, colour, !fresh), patches };
}
