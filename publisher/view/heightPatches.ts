import type { ElevationModel } from '../terrain/elevationModel';
import { blendedGrid } from '../terrain/sampling';

/** Cells of about 10 m in the Alps. They are fixed to the globe, so no picture affects another. */
const CELLS_PER_LATITUDE = 11_200;
const CELLS_PER_LONGITUDE = 7680;
const PATCH_CELLS = 64;
const PATCH_SIDE = PATCH_CELLS + 1;
const PATCHES_ROUND_THE_GLOBE = (360 * CELLS_PER_LONGITUDE) / PATCH_CELLS;
/** About 70 MB, which holds a region 58 km square. */
const MOST_PATCHES = 8192;
/** Heights are kept as 16-bit steps above the deepest land. 0 stands for unknown. */
const STEP_M = 0.15;
const DEEPEST_M = -500;

/**
 * Looks heights up in patches that are resampled from the models when first needed. A picture asks
 * for half a million, and this is several times faster than blending the models for each.
 */
export class HeightPatches {
  private readonly patches = new Map<number, Uint16Array>();
  private latestKey = -1;
  private latest: Uint16Array = new Uint16Array();

  constructor(private readonly models: ElevationModel[]) {}

  /** NaN outside every model. */
  altitudeM(lat: number, lon: number): number {
    const x = (lon + 180) * CELLS_PER_LONGITUDE;
    const y = (lat + 90) * CELLS_PER_LATITUDE;
    const steps = this.patch((x / PATCH_CELLS) | 0, (y / PATCH_CELLS) | 0);
    const cell = ((y | 0) % PATCH_CELLS) * PATCH_SIDE + ((x | 0) % PATCH_CELLS);
    const above = cell + PATCH_SIDE;
    if (!(steps[cell] && steps[cell + 1] && steps[above] && steps[above + 1])) return NaN;
    const east = x - (x | 0);
    const south = steps[cell] + (steps[cell + 1]! - steps[cell]) * east;
    const north = steps[above] + (steps[above + 1]! - steps[above]) * east;
    return DEEPEST_M + STEP_M * (south + (north - south) * (y - (y | 0)));
  }

  private patch(column: number, row: number): Uint16Array {
    const key = row * PATCHES_ROUND_THE_GLOBE + column;
    if (key !== this.latestKey) {
      this.latest = this.patches.get(key) ?? this.resample(key, column, row);
      this.latestKey = key;
    }
    return this.latest;
  }

  private resample(key: number, column: number, row: number): Uint16Array {
    const axis = (patch: number, cellsPerDegree: number, firstDeg: number) =>
      new Float64Array(PATCH_SIDE).map(
        (_, at) => firstDeg + (patch * PATCH_CELLS + at) / cellsPerDegree,
      );
    const altitudesM = blendedGrid(
      this.models,
      axis(row, CELLS_PER_LATITUDE, -90),
      axis(column, CELLS_PER_LONGITUDE, -180),
    );
    const steps = new Uint16Array(altitudesM.length);
    for (let cell = 0; cell < steps.length; cell++)
      steps[cell] = (altitudesM[cell]! - DEEPEST_M) / STEP_M + 0.5;
    if (this.patches.size === MOST_PATCHES) this.patches.clear();
    this.patches.set(key, steps);
    return steps;
  }
}
