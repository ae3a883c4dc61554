import type { LegProfile } from '../content/terrain';
import { clamped } from '../numbers';
import { altitudeAtShare, groundStretches, type GroundStretch } from './legProfile';

const LEVEL_STEPS_M = [50, 100, 200, 250, 500, 1000];
const MOST_LEVELS = 4;
const HEADROOM = 8;
/** Below the lowest point, so that the ground's colour can be read there too. */
const FOOTING = 14;

function roundLevelsM(lowestM: number, highestM: number): number[] {
  const stepM = LEVEL_STEPS_M.find((step) => highestM - lowestM < step * MOST_LEVELS) ?? 2000;
  const levelsM = [];
  for (let levelM = Math.ceil(lowestM / stepM) * stepM; levelM <= highestM; levelM += stepM) {
    levelsM.push(levelM);
  }
  return levelsM;
}

/** A profile as SVG paths in a box: its line, and the area below it for each kind of ground. */
export function profilePlot(profile: LegProfile, width: number, height: number) {
  const lastSample = profile.altitudesM.length - 1;
  const [lowestM, highestM] = [Math.min(...profile.altitudesM), Math.max(...profile.altitudesM)];
  const perMetre = (height - HEADROOM - FOOTING) / Math.max(highestM - lowestM, LEVEL_STEPS_M[0]!);
  const yOf = (altitudeM: number) => height - FOOTING - (altitudeM - lowestM) * perMetre;

  function dot(sample: number): string {
    const share = clamped(sample / lastSample, 0, 1);
    return `${(share * width).toFixed(1)} ${yOf(altitudeAtShare(profile, share)).toFixed(1)}`;
  }

  // A sample stands for half a step to each side.
  function area({ first, last }: GroundStretch): string {
    const samples = Array.from({ length: last - first + 1 }, (_, at) => first + at);
    const dots = [first - 0.5, ...samples, last + 0.5].map(dot);
    return `M${dots.join('L')}V${height}H${parseFloat(dots[0]!)}Z`;
  }

  return {
    yOf,
    levelsM: roundLevelsM(lowestM, highestM),
    line: `M${profile.altitudesM.map((_, sample) => dot(sample)).join('L')}`,
    areas: groundStretches(profile).map((stretch) => ({
      ground: stretch.ground,
      path: area(stretch),
    })),
  };
}

export type ProfilePlot = ReturnType<typeof profilePlot>;
