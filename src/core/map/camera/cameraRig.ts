import { isInside, type Bounds, type GeoPoint } from '../../geo/coordinates';
import { TOPO_ZOOMS } from '../topo/zooms';
import { centredOn, pivoted, type Aim, type SceneCamera, type Viewport } from './camera';

/** The middle of the Alps, seen only while there is neither content nor a position. */
const UNAIMED: SceneCamera = {
  centre: { lat: 46.5, lon: 10 },
  zoom: TOPO_ZOOMS.min,
  bearingDeg: 0,
};
const WALKING_ZOOM = 13.5;
const GLIDE_MS = 450;

type Glide = (camera: SceneCamera, durationMs: number) => void;

/** Owns the camera, so that it outlives a switch from one map view to the other. */
export function cameraRig() {
  const listeners = new Set<() => void>();
  const announce = () => listeners.forEach((listener) => listener());
  let camera = UNAIMED;
  /** Where a glide will end, so that quick taps on a zoom button add up. */
  let goal: SceneCamera | null = null;
  let viewport: Viewport | null = null;
  let aim: Aim | null = null;
  let glide: Glide | null = null;
  let glideMs = GLIDE_MS;
  let position: GeoPoint | null = null;
  let pursuit: { within: Bounds | null; caught: boolean } | null = null;

  function move(to: Aim | null) {
    if (to && viewport) {
      goal = to(viewport, goal ?? camera);
      if (glide) glide(goal, glideMs);
      else camera = goal;
    }
    announce();
  }

  function pursue() {
    if (!pursuit || !position || !viewport) return;
    if (!pursuit.caught && pursuit.within && !isInside(position, pursuit.within)) return;
    aim = centredOn(position, pursuit.caught ? 0 : WALKING_ZOOM);
    pursuit.caught = true;
    move(aim);
  }

  function pivot(changes: Partial<SceneCamera>) {
    aim = null;
    move((size, from) => pivoted(size, from, changes));
  }

  return {
    current: () => camera,
    viewport: () => viewport,
    isFollowing: () => pursuit?.caught ?? false,
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** For a view that is ready to be moved. Returns the function that lets go of it. */
    attach(glideView: Glide): () => void {
      glide = glideView;
      glide(goal ?? camera, 0);
      return () => {
        glide = null;
      };
    },
    /** Until it is attached, a native view may report a camera of its own making. */
    report(seen: SceneCamera) {
      if (glide) camera = seen;
      announce();
    },
    /** The user has taken hold of the map. */
    grab() {
      aim = goal = pursuit = null;
      announce();
    },

    resize(size: Viewport) {
      viewport = size;
      move(aim);
      if (!pursuit?.caught) pursue();
    },
    reduceMotion(reduced: boolean) {
      glideMs = reduced ? 0 : GLIDE_MS;
    },
    /** Holds an aim until the user moves the map. Null leaves the camera where it is. */
    aimAt(next: Aim | null) {
      if (next) pursuit = null;
      aim = next;
      move(aim);
    },
    /** Follows the position from the moment that there is one, inside `within` if that is given. */
    follow(within: Bounds | null = null) {
      pursuit = { within, caught: false };
      pursue();
    },
    track(point: GeoPoint | null) {
      position = point;
      if (!point && pursuit) pursuit.caught = false;
      pursue();
      announce();
    },
    zoomBy: (steps: number) => pivot({ zoom: (goal ?? camera).zoom + steps }),
    faceNorth: () => pivot({ bearingDeg: 0 }),
  };
}

export type CameraRig = ReturnType<typeof cameraRig>;
