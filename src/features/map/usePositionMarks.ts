import type { CameraRig } from '@core/map/camera/cameraRig';
import { positionMarks, type PositionMarks } from '@core/map/scene/positionMarks';
import { isAccurate } from '@core/position/fixQuality';
import { useCompassDeg, useLiveFix } from '@state/position';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFromRig } from './useCameraRig';
import { useFixAge } from './useFixAge';

const CONE_ZOOM_STEP = 0.25;

/** The dot with its circle and cone. Also tells the camera where the user is. */
export function usePositionMarks(rig: CameraRig, withCone: boolean): PositionMarks | null {
  const { t } = useTranslation('map');
  // A map beneath another screen must not redraw for that screen's fixes.
  const inFront = useIsFocused();
  const { fix, fresh } = useLiveFix(inFront);
  const age = useFixAge(fix);
  const degrees = useCompassDeg(withCone);
  const zoom = useFromRig(rig, () =>
    withCone ? Math.round(rig.current().zoom / CONE_ZOOM_STEP) * CONE_ZOOM_STEP : 0,
  );
  useEffect(() => {
    if (inFront) rig.track(fix);
  }, [rig, fix, inFront]);

  return useMemo(() => {
    if (!fix) return null;
    const label = fresh
      ? t(isAccurate(fix) ? 'position.here' : 'position.rough')
      : t('position.old', { age });
    const heading = degrees === null ? null : { degrees, zoom };
    return positionMarks({ fix, fresh, label, heading });
  }, [fix, fresh, age, degrees, zoom, t]);
}
