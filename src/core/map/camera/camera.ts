import type { Bounds, GeoPoint } from '../../geo/coordinates';
import { fromMercator, toMercator, worldSideDp, type PlanePoint } from '../../geo/mercator';
import { metresPerLongitude, RADIANS } from '../../geo/sphere';
import { clamped } from '../../numbers';
import { TOPO_ZOOMS } from '../topo/zooms';

export interface SceneCamera {
  centre: GeoPoint;
  zoom: number;
  /** The direction that is up, clockwise from north. */
  bearingDeg: number;
}

/** The map's size in dp, and how much of each side lies under controls. */
export interface Viewport {
  width: number;
  height: number;
  covered: { top: number; right: number; bottom: number; left: number };
}

/** Where the camera should be. Asked again when the viewport changes. */
export type Aim = (viewport: Viewport, camera: SceneCamera) => SceneCamera;

const CLOSEST_FIT_ZOOM = 14.5;
const LEAST_FREE_DP = 64;

const allowedZoom = (zoom: number): number => clamped(zoom, TOPO_ZOOMS.min, TOPO_ZOOMS.max);

export const metresPerDp = (lat: number, zoom: number): number =>
  (360 * metresPerLongitude(lat)) / worldSideDp(zoom);

function turned({ x, y }: PlanePoint, degrees: number, scale: number): PlanePoint {
  const [sin, cos] = [Math.sin(degrees * RADIANS), Math.cos(degrees * RADIANS)];
  return { x: (x * cos - y * sin) * scale, y: (x * sin + y * cos) * scale };
}

/** Where a point is drawn, in dp to the right of and below the middle of the map. */
export function screenOffset(camera: SceneCamera, point: GeoPoint): PlanePoint {
  const [from, to] = [toMercator(camera.centre), toMercator(point)];
  const step = { x: to.x - from.x, y: to.y - from.y };
  return turned(step, -camera.bearingDeg, worldSideDp(camera.zoom));
}

export function pointAtOffset(camera: SceneCamera, offsetDp: PlanePoint): GeoPoint {
  const centre = toMercator(camera.centre);
  const step = turned(offsetDp, camera.bearingDeg, 1 / worldSideDp(camera.zoom));
  return fromMercator({ x: centre.x + step.x, y: centre.y + step.y });
}

/** Moves the camera so that what was in its middle is drawn at an offset. */
const shifted = (camera: SceneCamera, x: number, y: number): SceneCamera => ({
  ...camera,
  centre: pointAtOffset(camera, { x: -x, y: -y }),
});

const freeMiddleY = ({ covered }: Viewport) => (covered.top - covered.bottom) / 2;

/** Puts a point midway between the controls above and the panel below. */
export const centredOn =
  (point: GeoPoint, leastZoom = 0): Aim =>
  (viewport, camera) => {
    const zoom = allowedZoom(Math.max(camera.zoom, leastZoom));
    return shifted({ ...camera, centre: point, zoom }, 0, freeMiddleY(viewport));
  };

/** Changes zoom or bearing around the point that `centredOn` would have put there. */
export function pivoted(
  viewport: Viewport,
  camera: SceneCamera,
  changes: Partial<SceneCamera>,
): SceneCamera {
  const pivot = pointAtOffset(camera, { x: 0, y: freeMiddleY(viewport) });
  return centredOn(pivot)(viewport, { ...camera, ...changes });
}

/** An area's middle, and the zooms at which it takes up a width and a height. */
function spanOf({ west, south, east, north }: Bounds, widthDp: number, heightDp: number) {
  const from = toMercator({ lat: north, lon: west });
  const to = toMercator({ lat: south, lon: east });
  const zoomFor = (sideDp: number, side: number) =>
    Math.log2(Math.max(LEAST_FREE_DP, sideDp) / side / worldSideDp(0));
  return {
    centre: fromMercator({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }),
    zooms: [zoomFor(widthDp, to.x - from.x), zoomFor(heightDp, to.y - from.y)],
  };
}

/** Shows the whole of an area, north up and clear of the controls. */
export const framing =
  (bounds: Bounds, leastZoom = 0): Aim =>
  (viewport) => {
    const { width, height, covered } = viewport;
    const { top, right, bottom, left } = covered;
    const { centre, zooms } = spanOf(bounds, width - left - right, height - top - bottom);
    const zoom = allowedZoom(Math.max(leastZoom, Math.min(CLOSEST_FIT_ZOOM, ...zooms)));
    return shifted({ centre, zoom, bearingDeg: 0 }, (left - right) / 2, freeMiddleY(viewport));
  };

/** Shows as much of an area as leaves no margin around it. */
export const filling =
  (bounds: Bounds): Aim =>
  ({ width, height }) => {
    const { centre, zooms } = spanOf(bounds, width, height);
    return { centre, zoom: allowedZoom(Math.max(...zooms)), bearingDeg: 0 };
  };

/** The longest round distance that fits a bar, and the bar's width. */
export function scaleRule({ centre, zoom }: SceneCamera, widestDp: number) {
  const perDp = metresPerDp(centre.lat, zoom);
  const decade = 10 ** Math.floor(Math.log10(perDp * widestDp));
  const metres = decade * ([5, 2].find((step) => step * decade <= perDp * widestDp) ?? 1);
  return { metres, widthDp: Math.round(metres / perDp) };
}
