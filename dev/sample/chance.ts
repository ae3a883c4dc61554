import alea from 'alea';
import { createNoise2D } from 'simplex-noise';
import { interpolated } from '@core/numbers';

const SEED = 'firnspur';

/** A smooth field of about -1 to 1 over the massif. */
type Noise = (xM: number, yM: number) => number;

export interface Chance {
  /** From 0 to just under 1. */
  next(): number;
  between(low: number, high: number): number;
  pick<T>(choices: readonly T[]): T;
  shuffled<T>(items: readonly T[]): T[];
  noise(wavelengthM: number, octaves?: number): Noise;
}

/** Each purpose has its own sequence, so that rewording a text never moves a mountain. */
export function chanceFor(purpose: string): Chance {
  const next = alea(SEED, purpose);
  return {
    next,
    between: (low, high) => interpolated(low, high, next()),
    pick: (choices) => choices[Math.floor(next() * choices.length)]!,
    shuffled: (items) =>
      items
        .map((item) => ({ item, rank: next() }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ item }) => item),
    noise: (wavelengthM, octaves = 1) => layered(createNoise2D(next), wavelengthM, octaves),
  };
}

function layered(simplex: Noise, wavelengthM: number, octaves: number): Noise {
  return (xM, yM) => {
    let sum = 0;
    for (let octave = 0, scale = 1; octave < octaves; octave++, scale *= 2) {
      sum += simplex((xM * scale) / wavelengthM + octave, (yM * scale) / wavelengthM) / scale;
    }
    return sum;
  };
}
