import { RAY_SPACING_PX } from './fan';
import { VIEW_HEIGHT } from './sheet';
import type { GroundSurface } from './surface';

/**
 * The ground that each pixel of one column shows. A pixel sums all the ground that falls into it,
 * weighted by its share of the pixel, which smooths every edge.
 */
export class PixelColumn {
  /** 0 in the sky, 1 below the skyline. */
  readonly coverage = new Float32Array(VIEW_HEIGHT);
  readonly light = new Float32Array(VIEW_HEIGHT);
  readonly bareness = new Float32Array(VIEW_HEIGHT);
  readonly darkness = new Float32Array(VIEW_HEIGHT);
  readonly mist = new Float32Array(VIEW_HEIGHT);
  readonly haze = new Float32Array(VIEW_HEIGHT);
  /** Of the farthest ground in the pixel. */
  readonly depthsM = new Float32Array(VIEW_HEIGHT);

  constructor(readonly surface: GroundSurface) {}

  /** Works from near to far, taking only what rises above all that came before. */
  moveTo(x: number): void {
    this.clear();
    const { fan, light, bareness, darkness, mist, hazes } = this.surface;
    const { viewpoint, depthsM, altitudesM } = fan;
    const steps = depthsM.length;
    const ray = Math.floor(x / RAY_SPACING_PX);
    const across = (x + 0.5) / RAY_SPACING_PX - ray;
    let skylineY = this.coverage.length;
    let nearY = skylineY;
    for (let step = 1, node = ray * steps + 1; step < steps && skylineY > 0; step++, node++) {
      const farY = viewpoint.yOf(betweenRays(altitudesM, node, steps, across), depthsM[step]!);
      if (farY < skylineY) {
        const farLight = betweenRays(light, node, steps, across);
        const nearLight = betweenRays(light, node - 1, steps, across);
        const farBareness = betweenRays(bareness, node, steps, across);
        const nearBareness = betweenRays(bareness, node - 1, steps, across);
        const dark = betweenRays(darkness, node, steps, across);
        for (let y = Math.ceil(skylineY) - 1; y >= 0 && farY < skylineY; y--) {
          const topY = farY > y ? farY : y;
          const share = skylineY - topY;
          const along = (nearY - topY - share / 2) / (nearY - farY);
          this.coverage[y]! += share;
          this.light[y]! += share * (nearLight + (farLight - nearLight) * along);
          this.bareness[y]! += share * (nearBareness + (farBareness - nearBareness) * along);
          this.darkness[y]! += share * dark;
          this.mist[y]! += share * mist[node]!;
          this.haze[y]! += share * hazes[step]!;
          this.depthsM[y] = depthsM[step]!;
          skylineY = topY;
        }
      }
      nearY = farY;
    }
  }

  private clear(): void {
    for (const sums of [
      this.coverage,
      this.light,
      this.bareness,
      this.darkness,
      this.mist,
      this.haze,
    ])
      sums.fill(0);
    this.depthsM.fill(Infinity);
  }
}

function betweenRays(values: Float32Array, node: number, steps: number, across: number): number {
  return values[node]! + (values[node + steps]! - values[node]!) * across;
}
