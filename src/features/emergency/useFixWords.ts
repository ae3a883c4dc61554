import { coordinateTexts, type CoordinateText } from '@core/emergency/coordinateText';
import { byNearestLandmark } from '@core/emergency/nearestLandmark';
import type { Fix } from '@core/position/locator';
import { seaLevelAltitudeM } from '@core/position/seaLevel';
import { DASH } from '@i18n/format';
import { useFormat } from '@i18n/useFormat';
import { useLandmarks, useRegion } from '@state/content/catalogue';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFixAge } from '../map/useFixAge';

/** A fix as it is read to a dispatcher. The card and the message use the same words. */
export function useFixWords(fix: Fix) {
  const { t } = useTranslation('emergency');
  const format = useFormat();
  const region = useRegion();
  const landmarks = useLandmarks();
  const age = useFixAge(fix);
  const nearest = useMemo(() => byNearestLandmark(fix, landmarks), [fix, landmarks]);
  const texts = coordinateTexts(fix);

  const coordinates = (form: Exclude<keyof CoordinateText, 'side'>) =>
    (['lat', 'lon'] as const).map((axis) => ({
      label: t(axis),
      value: `${texts[axis][form]}\u00a0${texts[axis].side}`,
    }));

  function inWords(): string | null {
    if (!nearest) return null;
    const { landmark, offset } = nearest;
    // The height tells apart the many summits that share a name.
    const height = landmark.altitudeM === null ? '' : ` (${format.metres(landmark.altitudeM)})`;
    const place = landmark.name + height;
    if (!offset) return t('near', { place });
    const direction = t(`direction.${offset.direction}`);
    return t('from', { distance: format.distance(offset.distanceM), direction, place });
  }

  return {
    age,
    decimal: coordinates('decimal'),
    degreesAndMinutes: coordinates('degreesAndMinutes'),
    place: inWords(),
    accuracy: fix.accuracyM === null ? DASH : `±${format.metres(fix.accuracyM)}`,
    altitude: format.metres(seaLevelAltitudeM(fix, region?.geoidOffsetM ?? null)),
    taken: t('taken', { time: format.moment(fix.takenAt, 'dateTime', region?.timeZone), age }),
  };
}
