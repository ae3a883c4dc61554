import { interpolated } from '@core/numbers';
import { Brush, MATERIALS } from './colours';
import { DEPTH_GROWTH, RAY_SPACING_PX } from './fan';
import { scatter } from './grain';
import { VIEW_HEIGHT, VIEW_WIDTH, type PaintedSheet } from './sheet';
import type { GroundSurface } from './surface';

/** Taller and sparser than in life, so that single trees still read on a phone. */
const TREE = { leastM: 22, mostM: 40, groundM2: 420, slenderness: 0.24 };
/** Near trees show tiers of boughs, each wider at its foot and lighter with snow on top. */
const BOUGHS = { fromPx: 12, tiers: 4, spread: 0.6, snow: 0.35 };
/** The ground at a tree's own foot must not hide it. */
const FOOTING = 0.99;

interface Tree {
  x: number;
  footY: number;
  heightPx: number;
  depthM: number;
  /** The light on its middle, and how much more falls on its right edge. */
  light: number;
  sideLight: number;
  haze: number;
  opacity: number;
}

/** Plants the forest with spruces, from the farthest to the nearest. */
export function paintTrees(sheet: PaintedSheet, surface: GroundSurface): void {
  const { viewpoint, rays, depthsM } = surface.fan;
  const brush = new Brush();
  for (let step = depthsM.length - 1; step >= 0; step--) {
    const nodeM2 = (depthsM[step]! ** 2 * (DEPTH_GROWTH - 1) * RAY_SPACING_PX) / viewpoint.focalPx;
    for (let ray = 0, node = step; ray < rays; ray++, node += depthsM.length) {
      if (surface.trees[node] === 0) continue;
      if (scatter(node, 0) >= (surface.trees[node]! * nodeM2) / TREE.groundM2) continue;
      paintTree(sheet, treeAt(surface, ray, step), brush);
    }
  }
}

function treeAt(
  { fan, sun, sunshine, hazes, mist }: GroundSurface,
  ray: number,
  step: number,
): Tree {
  const node = ray * fan.depthsM.length + step;
  const depthM = fan.depthsM[step]!;
  const heightM = interpolated(TREE.leastM, TREE.mostM, scatter(node, 1));
  return {
    x: (ray + scatter(node, 2) - 0.5) * RAY_SPACING_PX,
    footY: fan.viewpoint.yOf(fan.altitudesM[node]!, depthM),
    heightPx: (heightM * fan.viewpoint.focalPx) / depthM,
    depthM,
    light: 0.2 * scatter(node, 3) + 0.5 * sunshine[node]!,
    sideLight: sun.right * (0.08 + 0.4 * sunshine[node]!),
    haze: hazes[step]!,
    opacity: (1 - mist[node]!) ** 2,
  };
}

function paintTree({ rgba, depthsM }: PaintedSheet, tree: Tree, brush: Brush): void {
  const { needles, haze } = MATERIALS;
  const width = VIEW_WIDTH;
  const tipY = tree.footY - tree.heightPx;
  const tiered = tree.heightPx > BOUGHS.fromPx ? 1 : 0;
  const endY = Math.min(VIEW_HEIGHT, tree.footY);
  for (let y = Math.max(0, Math.round(tipY)); y < endY; y++) {
    const bough = tiered * (((((y + 0.5 - tipY) / tree.heightPx) * BOUGHS.tiers) % 1) - 0.5);
    const reach = (y + 0.6 - tipY) * TREE.slenderness * (1 + BOUGHS.spread * bough);
    const light = tree.light - BOUGHS.snow * bough;
    const left = Math.max(0, tree.x - reach);
    const right = Math.min(width, tree.x + reach);
    for (let x = Math.floor(left); x < right; x++) {
      const pixel = y * width + x;
      if (depthsM[pixel]! < tree.depthM * FOOTING) continue;
      const coverage =
        (Math.min(x + 1, right) - Math.max(x, left)) * Math.min(1, endY - y) * tree.opacity;
      brush.mix(needles, light + (tree.sideLight * (x + 0.5 - tree.x)) / (reach + 0.5), 1);
      brush.mix(haze, tree.haze, tree.haze);
      rgba[pixel * 4]! += (brush.red - rgba[pixel * 4]!) * coverage;
      rgba[pixel * 4 + 1]! += (brush.green - rgba[pixel * 4 + 1]!) * coverage;
      rgba[pixel * 4 + 2]! += (brush.blue - rgba[pixel * 4 + 2]!) * coverage;
    }
  }
}
