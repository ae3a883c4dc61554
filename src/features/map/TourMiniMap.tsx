import type { Tour } from '@core/content/tour';
import { pointOf, type GeoPoint } from '@core/geo/coordinates';
import { useMapArchive } from '@state/content/catalogue';
import { useServices } from '@state/services';
import { themedStyles, useDark } from '@ui/look';
import { corner, gap } from '@ui/tokens';
import { faceOf } from '@ui/typeface';
import { useSize } from '@ui/useSize';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScaleChip } from './ScaleChip';
import { useCameraRig, useFromRig } from './useCameraRig';
import { framingTour, useTourMarks } from './useTourMarks';

/** The parking sign hangs below its place. */
const MARGINS = { top: gap.xl, right: gap.xxl, bottom: 44, left: gap.xxl };

/** The scale keeps away from the end of the tour that lies lower in the frame. */
function freeCornerOf({ parking, ascentLine }: Tour) {
  const top = pointOf(ascentLine.at(-1)!);
  const risesEastwards = (top.lat - parking.lat) * (top.lon - parking.lon) > 0;
  return risesEastwards ? { right: gap.s } : { left: gap.s };
}

/** A still picture of the tour on the offline map. */
export function TourMiniMap({ tour, marker }: { tour: Tour; marker: GeoPoint | null }) {
  const { OfflineMap } = useServices().views;
  const { t } = useTranslation('map');
  const styles = useStyles();
  const archive = useMapArchive();
  const dark = useDark();
  const [size, onLayout] = useSize();
  const aim = useMemo(() => framingTour(tour), [tour]);
  const scaleSide = useMemo(() => freeCornerOf(tour), [tour]);
  const rig = useCameraRig(size, MARGINS, aim);
  const aimed = useFromRig(rig, rig.viewport) !== null;
  const marks = useTourMarks(tour, marker, false);
  const base = useMemo(
    () => ({ archive, dark, layer: 'terrain', slope: false }) as const,
    [archive, dark],
  );

  return (
    <View onLayout={onLayout} style={styles.frame}>
      {aimed && (
        <>
          <OfflineMap
            still
            scene={{ base, ...marks, position: null }}
            camera={rig}
            label={t('ofTour', { name: tour.name })}
            typeface={faceOf(800)}
          />
          <View style={[styles.scale, scaleSide]}>
            <ScaleChip rig={rig} />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    height: 220,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: corner.l,
    backgroundColor: colours.well,
  },
  scale: { position: 'absolute', bottom: gap.s },
}));
