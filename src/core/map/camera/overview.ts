import { boundsOf, type Bounds, type GeoPoint } from '../../geo/coordinates';
import {
  filling,
  framing,
  screenOffset,
  shifted,
  type Aim,
  type SceneCamera,
  type Viewport,
} from './camera';

/** How far the buttons on each side reach below what covers the top. */
interface ButtonDepths {
  leftDp: number;
  rightDp: number;
}

/** Below the buttons, a marker may come this close to the edge, as a share of their width. */
const LEAST_SIDE_SHARE = 1 / 3;

function withSides(viewport: Viewport, leftShare: number, rightShare = leftShare): Viewport {
  const { covered } = viewport;
  const sides = { left: covered.left * leftShare, right: covered.right * rightShare };
  return { ...viewport, covered: { ...covered, ...sides } };
}

/** Slides the map down until no point is under a button. Null if one is then out of sight. */
function clearOfButtons(
  camera: SceneCamera,
  points: readonly GeoPoint[],
  { width, height, covered }: Viewport,
  { leftDp, rightDp }: ButtonDepths,
): SceneCamera | null {
  let [leastSlideDp, mostSlideDp] = [0, Infinity];
  for (const point of points) {
    const offset = screenOffset(camera, point);
    const [x, y] = [width / 2 + offset.x, Math.round(height / 2 + offset.y)];
    const leftShare = Math.ceil(x) / covered.left;
    const rightShare = Math.ceil(width - x) / covered.right;
    if (Math.min(leftShare, rightShare) < LEAST_SIDE_SHARE) return null;
    const buttonsDp = Math.max(leftShare < 1 ? leftDp : 0, rightShare < 1 ? rightDp : 0);
    leastSlideDp = Math.max(leastSlideDp, covered.top + buttonsDp - y);
    mostSlideDp = Math.min(mostSlideDp, height - covered.bottom - y);
  }
  return leastSlideDp <= mostSlideDp ? shifted(camera, 0, leastSlideDp) : null;
}

/** The region as large as it can be with every start in sight and clear of the buttons. */
export const overviewOf =
  (region: Bounds, starts: readonly GeoPoint[], buttons: ButtonDepths): Aim =>
  (viewport, camera) => {
    const allStarts = framing(boundsOf(starts.map(({ lat, lon }) => [lat, lon])));
    const cleared = (candidate: SceneCamera) =>
      clearOfButtons(candidate, starts, viewport, buttons);
    return (
      cleared(filling(region)(viewport, camera)) ??
      cleared(allStarts(withSides(viewport, LEAST_SIDE_SHARE), camera)) ??
      cleared(allStarts(withSides(viewport, 2 * LEAST_SIDE_SHARE), camera)) ??
      cleared(allStarts(withSides(viewport, LEAST_SIDE_SHARE, 1), camera)) ??
      allStarts(viewport, camera)
    );
  };
