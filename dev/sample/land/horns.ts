import { easedStep } from '../../../publisher/easing';
import { chanceFor } from '../chance';
import { gapM, spacedOut } from '../plane';
import { Raster } from './raster';

const SPACING_M = 1150;
const RADIUS_M = 850;
const LIFT_M = { least: 110, most: 250 };
/** How far a crest sinks between two horns. */
const SAG_M = 70;
/** How far ground must stand above its surroundings to be a crest. */
const CREST_RELIEF_M = 70;

/** Breaks even crests into summits and notches. */
export function withHorns(heights: Raster, ruggedness: Raster): Raster {
  const chance = chanceFor('horns');
  const surroundings = heights.resampled(320).soften(0.8).soften(0.8).soften(0.8).soften(0.8);
  const relief = new Raster(heights.cellM).fill((x, y) => heights.at(x, y) - surroundings.at(x, y));
  const crests = relief
    .spotsWhere((reliefM) => reliefM > CREST_RELIEF_M)
    .sort((a, b) => heights.on(b) + relief.on(b) - heights.on(a) - relief.on(a));

  const lifts = new Raster(heights.cellM);
  for (const horn of spacedOut(crests, SPACING_M)) {
    const liftM = chance.between(LIFT_M.least, LIFT_M.most) * (0.65 + 0.35 * ruggedness.on(horn));
    for (const cell of lifts.cellsAround(horn, RADIUS_M)) {
      lifts.values[cell]! += liftM * (1 - gapM(horn, lifts.spotOf(cell)) / RADIUS_M) ** 1.15;
    }
  }
  return new Raster(heights.cellM).fill((_x, _y, cell) => {
    const altitudeM = heights.values[cell]!;
    const share = easedStep(-170, 130, relief.values[cell]!) * easedStep(1500, 2400, altitudeM);
    return altitudeM + (lifts.values[cell]! - SAG_M) * share;
  });
}
