import type { CameraRig } from '@core/map/camera/cameraRig';
import { STEEPNESS_CLASSES } from '@core/map/slopeClasses';
import { SLOPE_FROM_ZOOM } from '@core/map/topo/zooms';
import { useMapArchive } from '@state/content/catalogue';
import { useColours } from '@ui/look';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Plate } from './Plate';
import { useFromRig } from './useCameraRig';

const SWATCH_DP = 13;
const HATCHED_SQUARE = 'M.5 .5h12v12H.5zM0 5l5-5M0 10L10 0M2 13L13 2M7 13l6-6';

/** The legend of the slope shading. Ground without colour must never read as gentle. */
export function SlopeKey({ rig }: { rig: CameraRig }) {
  const { t } = useTranslation('map');
  const colours = useColours();
  const hasData = Boolean(useMapArchive()?.info.slopeBounds);
  const tooFar = useFromRig(rig, () => rig.current().zoom < SLOPE_FROM_ZOOM);
  return (
    <Plate aria-live="polite" style={styles.key}>
      {hasData && tooFar && (
        <Text kind="tag" colour="warning">
          {t('slope.zoomIn')}
        </Text>
      )}
      {hasData && !tooFar && (
        <View accessible role="img" aria-label={t('slope.key')} style={styles.classes}>
          {STEEPNESS_CLASSES.map(({ fromDeg, colour }) => (
            <View key={fromDeg} style={styles.entry}>
              <View style={[styles.swatch, { backgroundColor: colour }]} />
              <Text kind="tag">{`${fromDeg}°`}</Text>
            </View>
          ))}
        </View>
      )}
      <View accessible role="img" aria-label={t('slope.hatched')} style={styles.entry}>
        <Svg width={SWATCH_DP} height={SWATCH_DP}>
          <Path d={HATCHED_SQUARE} fill="none" stroke={colours.outline} />
        </Svg>
        <Text kind="tag">{t('slope.noData')}</Text>
      </View>
    </Plate>
  );
}

const styles = StyleSheet.create({
  key: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: gap.s,
    paddingVertical: 6,
  },
  classes: { flexDirection: 'row', gap: gap.s },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: SWATCH_DP, height: SWATCH_DP, borderRadius: 2 },
});
