import { SKETCH_SIDE } from '@core/content/tour';
import { useSketch } from '@state/content/sketches';
import { Icon } from '@ui/Icon';
import { themedStyles, useColours } from '@ui/look';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

export const THUMBNAIL_SIDE = 56;
const BADGE_SIDE = 22;

function Drawing({ tourId }: { tourId: string }) {
  const sketch = useSketch(tourId);
  const colours = useColours();
  const route = sketch?.route;
  if (sketch && !sketch.contours && !route) {
    return <Icon name="image-filter-hdr-outline" size={28} colour="contour" />;
  }
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SKETCH_SIDE} ${SKETCH_SIDE}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={sketch?.contours ?? ''} stroke={colours.contour} strokeWidth={1.5} />
      {route ? (
        <>
          <Path d={route} stroke={colours.routeEdge} strokeWidth={8} />
          <Path d={route} stroke={colours.route} strokeWidth={4.5} />
        </>
      ) : null}
    </Svg>
  );
}

const LockBadge = memo(function LockBadge() {
  const { t } = useTranslation('list');
  return (
    <View role="img" aria-label={t('row.locked')} style={useStyles().badge}>
      <Icon name="lock" size={12} colour="onPrimary" />
    </View>
  );
});

export function TourThumbnail({ tourId, locked }: { tourId: string; locked: boolean }) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.tile}>
        <Drawing tourId={tourId} />
      </View>
      {locked && <LockBadge />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: {
    width: THUMBNAIL_SIDE,
    height: THUMBNAIL_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: BADGE_SIDE,
    height: BADGE_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIDE / 2,
    borderWidth: 2,
    borderColor: colours.ground,
    backgroundColor: colours.primary,
  },
}));
