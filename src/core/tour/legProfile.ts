import type { LegProfile } from '../content/terrain';
import { steepnessClass } from '../map/slopeClasses';
import { clamped, interpolated } from '../numbers';

/** The altitude at a share of the leg's length, from 0 to 1. */
export function altitudeAtShare({ altitudesM }: LegProfile, share: number): number {
  const place = clamped(share, 0, 1) * (altitudesM.length - 1);
  const [before, after] = [altitudesM[Math.floor(place)]!, altitudesM[Math.ceil(place)]!];
  return interpolated(before, after, place % 1);
}

export type GroundKind = 'unknown' | 'belowSteep' | NonNullable<ReturnType<typeof steepnessClass>>;

export const groundKind = (slopeDeg: number | null): GroundKind =>
  slopeDeg === null ? 'unknown' : (steepnessClass(slopeDeg) ?? 'belowSteep');

export interface GroundStretch {
  ground: GroundKind;
  /** The first and last sample. */
  first: number;
  last: number;
}

export function groundStretches({ altitudesM, slopesDeg }: LegProfile): GroundStretch[] {
  const stretches: GroundStretch[] = [];
  for (let sample = 0; sample < altitudesM.length; sample++) {
    const ground = groundKind(slopesDeg[sample] ?? null);
    const stretch = stretches.at(-1);
    if (stretch?.ground === ground) stretch.last = sample;
    else stretches.push({ ground, first: sample, last: sample });
  }
  return stretches;
}
