import type { GeoPoint } from '../../geo/coordinates';
import { screenOffset, type SceneCamera } from '../camera/camera';
import { SCENE_INK } from './ink';

const { pale, dark } = SCENE_INK;

/** Wide enough for a gloved thumb that lands beside its marker. */
const TAP_REACH_DP = 36;

/** In dp. At most 40 a side, since Google's Android view clips larger markers. */
interface PinFrame {
  width: number;
  height: number;
  /** The part that lies on the pin's point. */
  anchor: 'top' | 'center' | 'bottom';
  /** The middle of the head, from the top. */
  headY: number;
}

interface PinPath {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

export interface Pin extends PinFrame {
  /** Changes with the pin's look, since Google's view draws a marker only once. */
  key: string;
  point: GeoPoint;
  /** What a screen reader says. */
  label: string;
  /** Higher ones lie on top. */
  rank: number;
  paths: PinPath[];
  text?: string;
  pressable?: boolean;
}

export const ANCHOR_SHARE = { top: 0, center: 0.5, bottom: 1 } as const;

// A start, its parking and the user are often at one spot: above it, below it and on it.
const standing: PinFrame = { width: 34, height: 40, anchor: 'bottom', headY: 16.5 };
const hanging: PinFrame = { width: 28, height: 37, anchor: 'top', headY: 23 };
const lying: PinFrame = { width: 26, height: 26, anchor: 'center', headY: 13 };

const BALLOON = 'M17 38.5l-5.6-7.9a15.2 15.2 0 1 1 11.2 0z';
const SIGN =
  'M14 1.5l4.5 8.5H21a6 6 0 0 1 6 6v14a6 6 0 0 1-6 6H7a6 6 0 0 1-6-6V16a6 6 0 0 1 6-6h2.5z';
const PEAKS = 'M8.5 21.5l5-8 2.3 3.3 3.4-6.8 6.3 11.5z';
const LOCK = 'M11.5 15h1.5v-2a4 4 0 0 1 8 0v2h1.5v8h-11zM19.2 15v-2a2.2 2.2 0 0 0-4.4 0v2z';
const TRIANGLE = 'M13 8l4.5 8h-9z';

const disc = (radius: number, fill: string): PinPath => ({
  d: `M${13 - radius} 13a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`,
  fill,
});
const edged = (path: PinPath): PinPath => ({ ...path, stroke: pale, strokeWidth: 2 });

type Place = Pick<Pin, 'point' | 'label'>;

export function startPin(
  place: Place,
  { count, locked, chosen }: { count: number; locked: boolean; chosen: boolean },
): Pin {
  const balloon = edged({ d: BALLOON, fill: chosen ? SCENE_INK.chosenStart : SCENE_INK.start });
  return {
    ...standing,
    ...place,
    key: ['start', place.point.lat, place.point.lon, count, locked, chosen].join(),
    rank: chosen ? 2 : 1,
    pressable: true,
    ...(count > 1
      ? { paths: [balloon], text: String(count) }
      : { paths: [balloon, { d: locked ? LOCK : PEAKS, fill: pale }] }),
  };
}

export function summitPin(place: Place): Pin {
  const paths = [edged(disc(9, dark)), { d: TRIANGLE, fill: pale }];
  return { ...lying, ...place, key: 'summit', rank: 3, paths };
}

export function parkingPin(place: Place): Pin {
  const paths = [edged({ d: SIGN, fill: SCENE_INK.parking })];
  return { ...hanging, ...place, key: 'parking', rank: 4, paths, text: 'P' };
}

/** A ring around a place that is being pointed out. The ground inside it stays visible. */
export function spotPin(place: Place): Pin {
  const ring = disc(9.5, 'none');
  const paths = [
    { ...ring, stroke: pale, strokeWidth: 6.5 },
    { ...ring, stroke: dark, strokeWidth: 3 },
  ];
  return { ...lying, ...place, key: 'spot', rank: 5, paths };
}

export function dotPin(place: Place, colour: string, hollow: boolean): Pin {
  const paths = [disc(12, dark), disc(11, pale), disc(8, colour)];
  if (hollow) paths.push(disc(5.5, pale));
  return { ...lying, ...place, key: ['dot', colour, hollow].join(), rank: 6, paths };
}

/** The pin whose head is nearest to a tap. Native markers report their own point instead. */
export function pinUnder<Kind extends Pin>(
  pins: readonly Kind[],
  camera: SceneCamera,
  tap: GeoPoint,
): Kind | null {
  let nearest: Kind | null = null;
  let nearestDp = TAP_REACH_DP;
  for (const pin of pins) {
    const { x, y } = screenOffset({ ...camera, centre: tap }, pin.point);
    if (Math.hypot(x, y) < 0.5) return pin;
    const headDp = Math.hypot(x, y + pin.headY - pin.height * ANCHOR_SHARE[pin.anchor]);
    if (headDp < nearestDp) [nearest, nearestDp] = [pin, headDp];
  }
  return nearest;
}
