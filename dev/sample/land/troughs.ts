import { interpolated } from '@core/numbers';
import { chanceFor } from '../chance';
import { closestTo, ironed, SIDE_M, subdivided, type Spot } from '../plane';

export const FLOOR_STEP_M = 15;
const MEANDER_M = 230;

export interface FloorPoint extends Spot {
  altitudeM: number;
  catchmentKm2: number;
}

interface TroughPlan {
  /** From the mouth upwards, as shares of the map's side. */
  course: [east: number, south: number][];
  headM: number;
}

const MAIN_MOUTH = { x: SIDE_M, y: SIDE_M * 0.35, altitudeM: 980, catchmentKm2: 260 };
const SIDE_CATCHMENT_KM2 = 45;

// prettier-ignore
const [MAIN_PLAN, ...SIDE_PLANS]: [TroughPlan, ...TroughPlan[]] = [
  { course: [[0.8, 0.45], [0.62, 0.39], [0.42, 0.47], [0.2, 0.41], [0, 0.48]], headM: 1500 },
  { course: [[0.8, 0.5], [0.84, 0.6], [0.8, 0.73], [0.85, 0.82]], headM: 1600 },
  { course: [[0.56, 0.48], [0.58, 0.6], [0.5, 0.74], [0.54, 0.83]], headM: 1720 },
  { course: [[0.31, 0.5], [0.3, 0.6], [0.17, 0.73], [0.19, 0.82]], headM: 1850 },
  { course: [[0.69, 0.34], [0.72, 0.23], [0.82, 0.17]], headM: 1520 },
  { course: [[0.45, 0.39], [0.43, 0.27], [0.49, 0.17]], headM: 1680 },
  { course: [[0.19, 0.35], [0.2, 0.24], [0.15, 0.17]], headM: 1780 },
];

/** The floors of the main valley and of its long side valleys, each from its mouth upwards. */
export function layTroughs(): FloorPoint[][] {
  const main = floorOf(MAIN_PLAN, MAIN_MOUTH);
  const sides = SIDE_PLANS.map((plan) => {
    const junction = closestTo(cornersOf(plan)[0]!, main);
    return floorOf(plan, { ...junction, catchmentKm2: SIDE_CATCHMENT_KM2 });
  });
  return [main, ...sides];
}

/** The heads of valleys that drain off the map. They keep the outer crests away from its edges. */
export function outerValleyHeads(): FloorPoint[] {
  const chance = chanceFor('outer valleys');
  return [0.07, 0.2, 0.33, 0.56, 0.68, 0.8, 0.93].flatMap((share) =>
    [0, SIDE_M]
      .flatMap((edgeM) => [
        { x: share * SIDE_M, y: edgeM },
        { x: edgeM, y: share * SIDE_M },
      ])
      .map((spot) => ({ ...spot, altitudeM: chance.between(1900, 2200), catchmentKm2: 2 })),
  );
}

const cornersOf = ({ course }: TroughPlan): Spot[] =>
  course.map(([east, south]) => ({ x: east * SIDE_M, y: south * SIDE_M }));

function floorOf(plan: TroughPlan, mouth: FloorPoint): FloorPoint[] {
  const chance = chanceFor('meanders');
  const [eastwards, southwards] = [chance.noise(3000, 2), chance.noise(3000, 2)];
  const winding = subdivided([mouth, ...cornersOf(plan)], 150).map(({ x, y }, at, { length }) => {
    const swingM = MEANDER_M * Math.min(1, at / 6, (length - 1 - at) / 6);
    return { x: x + swingM * eastwards(x, y), y: y + swingM * southwards(x, y) };
  });
  return subdivided(ironed(winding, 4), FLOOR_STEP_M).map((spot, at, { length }) => ({
    ...spot,
    altitudeM: interpolated(mouth.altitudeM, plan.headM, (at / length) ** 0.85),
    catchmentKm2: mouth.catchmentKm2 * (1 - (0.7 * at) / length),
  }));
}
