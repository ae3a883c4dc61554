import type { Tour } from '@core/content/tour';
import { measured, pointAlong } from '@core/geo/measuredLine';
import { azimuthDeg, movedBy, RADIANS } from '@core/geo/sphere';
import { clamped } from '@core/numbers';
import { altitudeAtShare } from '@core/tour/legProfile';
import { create } from 'zustand';
import { bellCurve } from './bellCurve';
import { useControls } from './controls';

interface Walk {
  tour: Tour | null;
  /** From the parking, up the ascent and on down the descent. */
  walkedM: number;
  /** Negative goes back. */
  metresASecond: number;
  noiseM: number;
  /** To the right of the line. */
  detourM: number;
}

export const useWalk = create<Walk>(() => ({
  tour: null,
  walkedM: 0,
  metresASecond: 0,
  noiseM: 0,
  detourM: 0,
}));

export const endWalk = () => useWalk.setState({ tour: null, metresASecond: 0 });

/** Moves the simulated position on by one second. */
function step(): void {
  const { tour, metresASecond, noiseM, detourM, ...walk } = useWalk.getState();
  if (!tour) return;
  const [up, down] = [measured(tour.ascentLine), measured(tour.descentLine)];
  const walkedM = clamped(walk.walkedM + metresASecond, 0, up.lengthM + down.lengthM);
  const [path, profile, alongM] =
    walkedM <= up.lengthM
      ? [up, tour.profile?.ascent, walkedM]
      : [down, tour.profile?.descent, walkedM - up.lengthM];

  const headingDeg = azimuthDeg(pointAlong(path, alongM - 100), pointAlong(path, alongM + 100));
  const eastM = detourM * Math.cos(headingDeg * RADIANS) + noiseM * bellCurve();
  const northM = -detourM * Math.sin(headingDeg * RADIANS) + noiseM * bellCurve();
  useWalk.setState({ walkedM });
  useControls.setState({
    positionSource: 'simulated',
    position: movedBy(pointAlong(path, alongM), eastM, northM),
    altitudeM: profile ? altitudeAtShare(profile, alongM / path.lengthM) : null,
    headingDeg,
  });
}

setInterval(step, 1000);

// A walk that went on would take the source back at its next step.
useControls.subscribe(({ positionSource }, last) => {
  if (positionSource === 'device' && last.positionSource !== 'device') endWalk();
});
