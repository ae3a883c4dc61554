import { RADIANS } from '@core/geo/sphere';
import { interpolated } from '@core/numbers';
import { easedStep } from '../easing';
import { nearestInViewM } from './foreground';
import { VIEW_HEIGHT, VIEW_WIDTH } from './sheet';
import { levelGapM, probesOf, type ScenePoint, type Subject } from './subject';
import { Viewpoint } from './viewpoint';

/** Turns away from looking along the line from the start to the summit. */
const TURNS_DEG = [0, -17, 17, -35, 35, -55, 55, -80, 80];
const TILTS_DEG = [9, 14, 20, 27, 36];
const DISTANCE_IN_RADII = 3.4;
const LEAST_DISTANCE_M = 4000;
/** Ground nearer than this share of the way to the summit looms large and blurred. */
const CROWDING_SHARE = 0.3;
const SIGHT_LINE = { firstStepM: 50, growth: 1.3, clearanceM: 6 };

/** What makes a good picture, and how much each counts. */
const MERITS = {
  lineInSight: 5,
  summitInSight: 3,
  startInSight: 0.7,
  skyline: 1.5,
  height: 2.2,
  groundAround: 5,
  openForeground: 6,
  lowEye: 2.4,
};

/** Tries places all round the front of the mountain, as a photographer in a helicopter would. */
export function chooseViewpoint(subject: Subject): Viewpoint {
  const route = [subject.ascent, ...subject.descents].flat();
  const [start, summit] = [subject.ascent[0]!, subject.ascent.at(-1)!];
  const [outline, probes] = [probesOf(route, 150), probesOf(route, 40)];
  const middle = middleOf(outline);
  const radiusM = Math.max(...outline.map((point) => levelGapM(point, middle)));
  const distanceM = Math.max(LEAST_DISTANCE_M, radiusM * DISTANCE_IN_RADII);
  const uphill = Math.atan2(summit.eastM - start.eastM, summit.northM - start.northM);

  const candidates = TURNS_DEG.flatMap((turnDeg) =>
    TILTS_DEG.map((tiltDeg) => {
      const heading = uphill + turnDeg * RADIANS;
      const eye = {
        eastM: middle.eastM - distanceM * Math.sin(heading),
        northM: middle.northM - distanceM * Math.cos(heading),
        altitudeM: middle.altitudeM + distanceM * Math.tan(tiltDeg * RADIANS),
      };
      const viewpoint = new Viewpoint(eye, heading, outline, summit);
      const lowEye = 1 - tiltDeg / TILTS_DEG.at(-1)!;
      return { viewpoint, merit: meritOf(viewpoint, subject, probes) + MERITS.lowEye * lowEye };
    }),
  );
  return candidates.reduce((best, other) => (other.merit > best.merit ? other : best)).viewpoint;
}

function middleOf(points: ScenePoint[]): ScenePoint {
  const middle = (axis: keyof ScenePoint) => {
    const values = points.map((point) => point[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  };
  return { eastM: middle('eastM'), northM: middle('northM'), altitudeM: middle('altitudeM') };
}

function meritOf(viewpoint: Viewpoint, subject: Subject, probes: ScenePoint[]): number {
  const [start, summit] = [subject.ascent[0]!, subject.ascent.at(-1)!];
  const sees = (point: ScenePoint) => isInSight(point, viewpoint.eye, subject);
  const nearestM = nearestInViewM(subject, viewpoint, { columns: 5, stride: 1.15 });
  return (
    MERITS.lineInSight * (probes.filter(sees).length / probes.length) +
    MERITS.summitInSight * Number(sees(summit)) +
    MERITS.startInSight * Number(sees(start)) +
    MERITS.skyline * easedStep(-70, 25, skyBehindPx(summit, viewpoint, subject)) +
    MERITS.height * ((viewpoint.pixelOf(start).y - viewpoint.pixelOf(summit).y) / VIEW_HEIGHT) +
    MERITS.openForeground * easedStep(0, CROWDING_SHARE * viewpoint.summitDepthM, nearestM) +
    MERITS.groundAround * modelledShare(viewpoint, subject)
  );
}

function isInSight(point: ScenePoint, eye: ScenePoint, subject: Subject): boolean {
  const { firstStepM, growth, clearanceM } = SIGHT_LINE;
  for (let share = firstStepM / levelGapM(point, eye); share < 1; share *= growth) {
    const groundM = subject.altitudeAt(
      interpolated(point.eastM, eye.eastM, share),
      interpolated(point.northM, eye.northM, share),
    );
    if (groundM > interpolated(point.altitudeM, eye.altitudeM, share) + clearanceM) return false;
  }
  return true;
}

/** How far the summit stands above all that lies behind it. Negative where it is overtopped. */
function skyBehindPx(summit: ScenePoint, viewpoint: Viewpoint, subject: Subject): number {
  const { x, y, depthM } = viewpoint.pixelOf(summit);
  let skylineY = VIEW_HEIGHT;
  for (let behindM = 300; behindM < 15_000; behindM *= 1.15) {
    const altitudeM = viewpoint.groundInColumn(subject, x, depthM + behindM);
    if (!Number.isNaN(altitudeM))
      skylineY = Math.min(skylineY, viewpoint.yOf(altitudeM, depthM + behindM));
  }
  return skylineY - y;
}

/** How much of the ground before and beside the summit the models cover. */
function modelledShare(viewpoint: Viewpoint, subject: Subject): number {
  const altitudesM = [0, 0.25, 0.5, 0.75, 1].flatMap((across) =>
    [0.5, 0.7, 0.9, 1.1].map((ahead) =>
      viewpoint.groundInColumn(subject, across * VIEW_WIDTH, ahead * viewpoint.summitDepthM),
    ),
  );
  return altitudesM.filter(Number.isFinite).length / altitudesM.length;
}
