import type { Chance } from '../chance';
import type { FloorPoint } from '../land/troughs';
import { closestTo, gapM, ironed, type Spot } from '../plane';

const BANK_M = 75;
/** Every how many points of a valley's floor its road has one. */
const ROAD_STRIDE = 4;
/** How far up a side valley the road is ploughed. */
const PLOUGHED_SHARE = 0.66;

/** The through road, then one up each side valley from its junction. */
export function layRoads([mainValley, ...sideValleys]: FloorPoint[][]): Spot[][] {
  const through = besideTheRiver(mainValley!);
  const branches = sideValleys.map((floor) => {
    const road = besideTheRiver(floor.slice(0, floor.length * PLOUGHED_SHARE)).slice(4);
    return ironed([closestTo(road[0]!, through), ...road], 2);
  });
  return [through, ...branches];
}

function besideTheRiver(floor: FloorPoint[]): Spot[] {
  const course = ironed(
    floor.filter((_, at) => at % ROAD_STRIDE === 0),
    12,
  );
  return shifted(course, () => BANK_M);
}

function shifted(trail: Spot[], leftM: (share: number) => number): Spot[] {
  return trail.map((spot, at) => {
    const [before, after] = [trail[at - 1] ?? spot, trail[at + 1] ?? spot];
    const scale = leftM(at / (trail.length - 1)) / gapM(before, after);
    return { x: spot.x + (after.y - before.y) * scale, y: spot.y - (after.x - before.x) * scale };
  });
}

/** Lanes that leave the road on both sides of a village's centre and come back to it. */
export function villageLanes(road: Spot[], centre: number, chance: Chance): Spot[][] {
  return [chance.between(110, 170), chance.between(-70, -40)].map((widthM) => {
    const stretch = road.slice(centre - chance.between(2, 7), centre + chance.between(4, 9));
    return shifted(
      stretch,
      (share) => widthM * (4 * share * (1 - share)) ** 0.4 * chance.between(0.95, 1.05),
    );
  });
}
