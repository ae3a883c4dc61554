import { chanceFor } from '../chance';
import type { Massif } from '../land/massif';
import { Raster } from '../land/raster';
import type { Spot } from '../plane';
import type { Effort } from './wayfinder';

const AVOIDED = 30;
/** How wide a berth a descent of its own gives the skin track. */
const UNTRACKED_M = 260;

/** A tourer on skins keeps to gentle, open ground, out of stream beds and off lakes. */
export function climbingEffort(
  { heights, overview, lakes, streams }: Massif,
  forest: Raster,
): Effort {
  const whim = chanceFor('climbing').noise(330);
  const ground = new Raster(overview.cellM).fill((x, y, cell) => {
    const slopeDeg = (heights.slopeDeg({ x, y }) + overview.slopeDeg({ x, y })) / 2;
    const steepness = (Math.max(0, slopeDeg - 21) / 7) ** 2;
    return 1 + steepness + (forest.values[cell]! > 0 ? 0.2 : 0) + 0.45 * whim(x, y);
  });
  for (const spot of streams.flat()) ground.values[ground.cellAt(spot)]! += 0.8;
  for (const spot of lakes.flatMap(({ shore }) => shore)) {
    for (const cell of ground.cellsAround(spot, 55)) ground.values[cell] = AVOIDED;
  }
  return { ground, perMetreUp: 0, perMetreDown: 22, limit: 16_000 };
}

/** A skier seeks out open slopes of about 28°, and hates to push or climb. */
export function skiingEffort({ overview }: Massif, forest: Raster, climbing: Effort): Effort {
  const ground = new Raster(overview.cellM).fill((x, y, cell) => {
    if (climbing.ground.values[cell] === AVOIDED) return AVOIDED;
    const offIdealDeg = overview.slopeDeg({ x, y }) - 28;
    const dislike = (offIdealDeg / (offIdealDeg > 0 ? 6 : 24)) ** 2;
    return 1 + dislike + (forest.values[cell]! > 0 ? 0.7 : 0);
  });
  return { ground, perMetreUp: 60, perMetreDown: 0, limit: 22_000 };
}

export function awayFrom(track: Spot[], effort: Effort): Effort {
  const ground = new Raster(effort.ground.cellM);
  ground.values.set(effort.ground.values);
  for (const spot of track.filter((_, at) => at % 8 === 0)) {
    for (const cell of ground.cellsAround(spot, UNTRACKED_M)) {
      ground.values[cell] = effort.ground.values[cell]! + 1.5;
    }
  }
  return { ...effort, ground };
}
