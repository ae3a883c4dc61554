import type { Aim, Viewport } from '@core/map/camera/camera';
import { cameraRig, type CameraRig } from '@core/map/camera/cameraRig';
import { useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { useTheme } from 'react-native-paper';

/** The camera of one map. Each new `aim` moves it. */
export function useCameraRig(
  size: Omit<Viewport, 'covered'> | null,
  { top, right, bottom, left }: Viewport['covered'],
  aim: Aim | null,
): CameraRig {
  const [rig] = useState(cameraRig);
  const reducedMotion = useTheme().animation.scale === 0;
  const { width = 0, height = 0 } = size ?? {};
  useLayoutEffect(() => rig.reduceMotion(reducedMotion), [rig, reducedMotion]);
  useLayoutEffect(() => rig.aimAt(aim), [rig, aim]);
  useLayoutEffect(() => {
    if (width > 0) rig.resize({ width, height, covered: { top, right, bottom, left } });
  }, [rig, width, height, top, right, bottom, left]);
  return rig;
}

/** Something derived from the camera. The component renders again only when the result changes. */
export const useFromRig = <Value>(rig: CameraRig, derive: () => Value): Value =>
  useSyncExternalStore(rig.subscribe, derive);
