import { RADIANS } from '@core/geo/sphere';
import { gapM, SIDE_M, type Spot } from '../plane';

/** Values at equal steps over the whole massif, row by row from the north-west corner. */
export class Raster {
  readonly side: number;
  readonly values: Float32Array;

  constructor(readonly cellM: number) {
    this.side = SIDE_M / cellM + 1;
    this.values = new Float32Array(this.side ** 2);
  }

  fill(valueAt: (xM: number, yM: number, cell: number) => number): this {
    const { side, cellM, values } = this;
    for (let row = 0, cell = 0; row < side; row++) {
      for (let column = 0; column < side; column++, cell++) {
        values[cell] = valueAt(column * cellM, row * cellM, cell);
      }
    }
    return this;
  }

  cellAt({ x, y }: Spot): number {
    const index = (metres: number) => this.inside(Math.round(metres / this.cellM));
    return index(y) * this.side + index(x);
  }

  spotOf(cell: number): Spot {
    return { x: (cell % this.side) * this.cellM, y: Math.floor(cell / this.side) * this.cellM };
  }

  spotsWhere(accepts: (value: number, cell: number) => boolean): Spot[] {
    const spots: Spot[] = [];
    this.values.forEach((value, cell) => {
      if (accepts(value, cell)) spots.push(this.spotOf(cell));
    });
    return spots;
  }

  cellsAround(centre: Spot, radiusM: number): number[] {
    const first = this.spotOf(this.cellAt({ x: centre.x - radiusM, y: centre.y - radiusM }));
    const last = this.spotOf(this.cellAt({ x: centre.x + radiusM, y: centre.y + radiusM }));
    const cells: number[] = [];
    for (let y = first.y; y <= last.y; y += this.cellM) {
      for (let x = first.x; x <= last.x; x += this.cellM) {
        if (gapM({ x, y }, centre) <= radiusM) cells.push(this.cellAt({ x, y }));
      }
    }
    return cells;
  }

  on({ x, y }: Spot): number {
    return this.at(x, y);
  }

  at(xM: number, yM: number): number {
    const { side, values } = this;
    const x = this.inside(xM / this.cellM);
    const y = this.inside(yM / this.cellM);
    const column = Math.min(side - 2, Math.floor(x));
    const row = Math.min(side - 2, Math.floor(y));
    const cell = row * side + column;
    const east = x - column;
    const upper = values[cell]! * (1 - east) + values[cell + 1]! * east;
    const lower = values[cell + side]! * (1 - east) + values[cell + side + 1]! * east;
    return upper + (lower - upper) * (y - row);
  }

  /** Rise over run in the steepest direction. */
  gradient(xM: number, yM: number): number {
    return Math.sqrt(this.riseEast(xM, yM) ** 2 + this.riseSouth(xM, yM) ** 2);
  }

  slopeDeg({ x, y }: Spot): number {
    return Math.atan(this.gradient(x, y)) / RADIANS;
  }

  aspectDeg({ x, y }: Spot): number {
    return Math.atan2(-this.riseEast(x, y), this.riseSouth(x, y)) / RADIANS;
  }

  /** The sum of all rises along a trail. */
  gainAlong(trail: Spot[]): number {
    return trail.reduce(
      (sum, spot, at) => sum + Math.max(0, this.on(spot) - this.on(trail[at - 1] ?? spot)),
      0,
    );
  }

  resampled(cellM: number): Raster {
    return new Raster(cellM).fill((x, y) => this.at(x, y));
  }

  /** Moves each inner value by `share` towards the mean of its four neighbours. */
  soften(share: number): this {
    const { side, values } = this;
    const old = values.slice();
    for (let row = 1; row < side - 1; row++) {
      for (let cell = row * side + 1; cell < (row + 1) * side - 1; cell++) {
        const mean = (old[cell - 1]! + old[cell + 1]! + old[cell - side]! + old[cell + side]!) / 4;
        values[cell] = old[cell]! + (mean - old[cell]!) * share;
      }
    }
    return this;
  }

  private riseEast(xM: number, yM: number): number {
    return (this.at(xM + this.cellM, yM) - this.at(xM - this.cellM, yM)) / (2 * this.cellM);
  }

  private riseSouth(xM: number, yM: number): number {
    return (this.at(xM, yM + this.cellM) - this.at(xM, yM - this.cellM)) / (2 * this.cellM);
  }

  private inside(index: number): number {
    return index < 0 ? 0 : index > this.side - 1 ? this.side - 1 : index;
  }
}
