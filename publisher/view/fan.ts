import { nearestInViewM } from './foreground';
import { VIEW_WIDTH } from './sheet';
import type { Subject } from './subject';
import type { Viewpoint } from './viewpoint';

export const RAY_SPACING_PX = 3;
/** Each node of a ray is this many times as far from the eye as the one before. */
export const DEPTH_GROWTH = 1.0022;
/** Distances behind the summit. Haze hides the detail there, so fewer nodes are looked up. */
const BACKGROUND = { fromM: 1200, toM: 15_000, stride: 3 };

/** The ground in view, as nodes along rays that fan out from the eye. Values run ray by ray. */
export interface Fan {
  subject: Subject;
  viewpoint: Viewpoint;
  rays: number;
  /** The same for every ray, from near to far. */
  depthsM: Float32Array;
  altitudesM: Float32Array;
  /** 1 beyond the models, where sea level stands in for the altitude, and otherwise 0. */
  unknown: Float32Array;
}

export function spreadFan(subject: Subject, viewpoint: Viewpoint): Fan {
  const nearM = nearestInViewM(subject, viewpoint, { columns: 19, stride: 1.04 });
  const steps = Math.ceil(
    Math.log((viewpoint.summitDepthM + BACKGROUND.toM) / nearM) / Math.log(DEPTH_GROWTH),
  );
  const depthsM = Float32Array.from({ length: steps }, (_, step) => nearM * DEPTH_GROWTH ** step);
  const rays = VIEW_WIDTH / RAY_SPACING_PX + 1;
  const altitudesM = new Float32Array(rays * steps);
  const unknown = new Float32Array(rays * steps);
  const fan = { subject, viewpoint, rays, depthsM, altitudesM, unknown };
  for (let ray = 0; ray < rays; ray++) sampleRay(fan, ray);
  for (let node = 0; node < altitudesM.length; node++) {
    if (!Number.isNaN(altitudesM[node])) continue;
    unknown[node] = 1;
    altitudesM[node] = 0;
  }
  return fan;
}

function sampleRay({ subject, viewpoint, depthsM, altitudesM }: Fan, ray: number): void {
  const first = ray * depthsM.length;
  const x = ray * RAY_SPACING_PX;
  altitudesM[first] = viewpoint.groundInColumn(subject, x, depthsM[0]!);
  for (let step = 0; step < depthsM.length - 1;) {
    const isBackground = depthsM[step]! > viewpoint.summitDepthM + BACKGROUND.fromM;
    const stride = Math.min(isBackground ? BACKGROUND.stride : 1, depthsM.length - 1 - step);
    const nearM = altitudesM[first + step]!;
    const farM = viewpoint.groundInColumn(subject, x, depthsM[step + stride]!);
    for (let skipped = 1; skipped < stride; skipped++) {
      altitudesM[first + step + skipped] = nearM + ((farM - nearM) * skipped) / stride;
    }
    step += stride;
    altitudesM[first + step] = farM;
  }
}

/** The mean of each node's neighbourhood, `reach` nodes to every side. */
export function smeared(values: Float32Array, { rays, depthsM }: Fan, reach: number): Float32Array {
  const steps = depthsM.length;
  const across = new Float32Array(values.length);
  const result = new Float32Array(values.length);
  const slide = (
    from: Float32Array,
    into: Float32Array,
    first: number,
    count: number,
    stride: number,
  ) => {
    const last = first + (count - 1) * stride;
    let sum = 0;
    for (let at = -reach; at <= reach; at++)
      sum += from[Math.min(last, first + Math.max(0, at) * stride)]!;
    for (let node = first; node <= last; node += stride) {
      into[node] = sum / (2 * reach + 1);
      sum +=
        from[Math.min(last, node + (reach + 1) * stride)]! -
        from[Math.max(first, node - reach * stride)]!;
    }
  };
  for (let step = 0; step < steps; step++) slide(values, across, step, rays, steps);
  for (let ray = 0; ray < rays; ray++) slide(across, result, ray * steps, steps, 1);
  return result;
}
