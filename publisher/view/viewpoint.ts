import { VIEW_HEIGHT, VIEW_WIDTH } from './sheet';
import type { ScenePoint, Subject } from './subject';

/** Where the route may lie, as shares of the picture. The app covers the top and its corners. */
const ROUTE_AREA = { left: 0.1, right: 0.9, top: 0.25, bottom: 0.86 };
const SUMMIT_AREA = { left: 0.28, right: 0.68 };
/** Even the shortest tour is shown with this much of its mountain. */
const LEAST_WIDTH_M = 3000;
/** How far the background sinks below the line of sight to the summit, for each metre behind it. */
const BACKGROUND_DIP = 0.055;
const BEND_M = 350;

export interface Pixel {
  x: number;
  y: number;
  depthM: number;
}

/**
 * A level camera with a shifted lens, so that trees stay upright and each column of pixels is one
 * line over the ground. As in a painted panorama, the land bends away behind the summit: the
 * route is seen from above, and the summit still stands against the sky.
 */
export class Viewpoint {
  readonly summitDepthM: number;
  focalPx = 1;
  /** The pixel straight ahead of the eye. */
  private centreX = 0;
  private centreY = 0;
  private readonly sin: number;
  private readonly cos: number;
  private readonly dip: number;

  /** Looks along `heading` (radians from north) and frames the route. */
  constructor(
    readonly eye: ScenePoint,
    heading: number,
    route: ScenePoint[],
    summit: ScenePoint,
  ) {
    this.sin = Math.sin(heading);
    this.cos = Math.cos(heading);
    this.summitDepthM = this.depthOf(summit);
    this.dip = Math.max(0, (eye.altitudeM - summit.altitudeM) / this.summitDepthM + BACKGROUND_DIP);
    this.frame(
      route.map((point) => this.pixelOf(point)),
      this.pixelOf(summit),
    );
  }

  eastAt(rightM: number, depthM: number): number {
    return this.eye.eastM + depthM * this.sin + rightM * this.cos;
  }

  northAt(rightM: number, depthM: number): number {
    return this.eye.northM + depthM * this.cos - rightM * this.sin;
  }

  /** How far to the right of the line of sight a column of pixels is, at some depth. */
  rightAt(x: number, depthM: number): number {
    return ((x - this.centreX) * depthM) / this.focalPx;
  }

  groundAt(subject: Subject, rightM: number, depthM: number): number {
    return subject.altitudeAt(this.eastAt(rightM, depthM), this.northAt(rightM, depthM));
  }

  groundInColumn(subject: Subject, x: number, depthM: number): number {
    return this.groundAt(subject, this.rightAt(x, depthM), depthM);
  }

  yOf(altitudeM: number, depthM: number): number {
    const behindM = Math.max(0, depthM - this.summitDepthM);
    const sunkM = (this.dip * behindM * behindM) / (behindM + BEND_M);
    return this.centreY + (this.focalPx * (this.eye.altitudeM - altitudeM + sunkM)) / depthM;
  }

  pixelOf(point: ScenePoint): Pixel {
    const depthM = this.depthOf(point);
    const rightM =
      (point.eastM - this.eye.eastM) * this.cos - (point.northM - this.eye.northM) * this.sin;
    return {
      x: this.centreX + (this.focalPx * rightM) / depthM,
      y: this.yOf(point.altitudeM, depthM),
      depthM,
    };
  }

  private depthOf({ eastM, northM }: ScenePoint): number {
    return (eastM - this.eye.eastM) * this.sin + (northM - this.eye.northM) * this.cos;
  }

  /** Takes the longest lens with which the route and the summit both fit their areas. */
  private frame(route: Pixel[], summit: Pixel): void {
    const [xs, ys] = [[summit, ...route].map(({ x }) => x), [summit, ...route].map(({ y }) => y)];
    const [left, right, top, bottom] = [
      Math.min(...xs),
      Math.max(...xs),
      Math.min(...ys),
      Math.max(...ys),
    ];
    const roomPx = (ROUTE_AREA.bottom - ROUTE_AREA.top) * VIEW_HEIGHT;
    const zoom = Math.min(
      (ROUTE_AREA.right - ROUTE_AREA.left) / (right - left),
      (SUMMIT_AREA.right - ROUTE_AREA.left) / (summit.x - left),
      (ROUTE_AREA.right - SUMMIT_AREA.left) / (right - summit.x),
      roomPx / VIEW_WIDTH / (bottom - top),
      summit.depthM / LEAST_WIDTH_M,
    );
    const leftmost = Math.max(ROUTE_AREA.left - zoom * left, SUMMIT_AREA.left - zoom * summit.x);
    const rightmost = Math.min(
      ROUTE_AREA.right - zoom * right,
      SUMMIT_AREA.right - zoom * summit.x,
    );
    this.focalPx = zoom * VIEW_WIDTH;
    this.centreX = ((leftmost + rightmost) / 2) * VIEW_WIDTH;
    const sparePx = roomPx - this.focalPx * (bottom - top);
    this.centreY = ROUTE_AREA.top * VIEW_HEIGHT + sparePx / 4 - this.focalPx * top;
  }
}
