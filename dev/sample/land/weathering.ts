import { easedStep } from '../../../publisher/easing';
import { chanceFor, type Chance } from '../chance';
import type { Spot } from '../plane';
import { drainageOf } from './drainage';
import { Raster } from './raster';

const GULLY_ROUNDS = 5;
const ERODIBILITY = 0.7;
/** Larger streams have already found their gradient, and cut no faster. */
const GULLY_KM2 = 0.12;

/** Turns smooth 40 m flanks into 10 m ground with spurs, gullies, crags and moraine humps. */
export function weathered(flanks: Raster, ruggedness: Raster, mouths: Spot[]): Raster {
  const chance = chanceFor('gullies');
  const coarse = roughened(flanks, ruggedness, {
    cellM: 40,
    wavelengthM: 900,
    cragM: 62,
    humpM: 24,
  });
  const spurs = roughened(coarse, ruggedness, {
    cellM: 40,
    wavelengthM: 380,
    cragM: 32,
    humpM: 12,
  });
  for (let round = 0; round < GULLY_ROUNDS; round++) cutGullies(spurs, mouths, chance);
  const ribs = roughened(spurs, ruggedness, { cellM: 20, wavelengthM: 170, cragM: 15, humpM: 4.2 });
  cutGullies(ribs, mouths, chance);
  return roughened(ribs, ruggedness, { cellM: 10, wavelengthM: 70, cragM: 6, humpM: 1.1 }).soften(
    0.5,
  );
}

interface Roughness {
  cellM: number;
  wavelengthM: number;
  /** The height of the sharp forms on steep, high ground, and of the round ones elsewhere. */
  cragM: number;
  humpM: number;
}

function roughened(
  heights: Raster,
  ruggedness: Raster,
  { cellM, wavelengthM, cragM, humpM }: Roughness,
): Raster {
  const noise = chanceFor(`roughness ${wavelengthM}`).noise(wavelengthM);
  const maskCellM = heights.cellM * 2;
  const alpine = new Raster(maskCellM).fill(
    (x, y) => 0.25 + 0.75 * easedStep(1500, 2300, heights.at(x, y)),
  );
  const rocky = new Raster(maskCellM)
    .fill(
      (x, y) => easedStep(0.42, 0.82, heights.gradient(x, y)) * (0.55 + 0.45 * ruggedness.at(x, y)),
    )
    .soften(0.8)
    .soften(0.8);
  return new Raster(cellM).fill((x, y) => {
    const wave = noise(x, y);
    const rock = rocky.at(x, y);
    const formM = rock * cragM * (0.8 - 2 * Math.abs(wave)) + (1 - rock) * humpM * wave;
    return heights.at(x, y) + formM * alpine.at(x, y);
  });
}

/** One implicit step of stream-power erosion, then a little creep. */
function cutGullies(heights: Raster, mouths: Spot[], chance: Chance): void {
  const { values } = heights;
  const drainage = drainageOf(heights, mouths, chance);
  for (const cell of drainage.upstream) {
    const belowM = values[drainage.receivers[cell]!]!;
    const power = ERODIBILITY * Math.sqrt(Math.min(GULLY_KM2, drainage.catchmentsKm2[cell]!));
    values[cell] = Math.max(belowM, (values[cell]! + power * belowM) / (1 + power));
  }
  heights.soften(0.25);
}
