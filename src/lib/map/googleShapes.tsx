import type { Line } from '@core/geo/coordinates';
import { metresPerDp } from '@core/map/camera/camera';
import { ANCHOR_SHARE } from '@core/map/scene/pins';
import type { Patch } from '@core/map/scene/positionMarks';
import type { SceneViewProps } from '@core/map/scene/sceneView';
import type { Stroke } from '@core/map/scene/strokes';
import { memo, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Marker, Polygon, Polyline } from 'react-native-maps';
import { PinFace, type PinProps } from './PinFace';

/** Long enough for a marker's drawing to be laid out and copied into its bitmap. */
const SNAPSHOT_MS = 500;

const coordinatesOf = (line: Line) =>
  line.map(([latitude, longitude]) => ({ latitude, longitude }));

type StrokeProps = { stroke: Stroke; zIndex: number } & Pick<SceneViewProps, 'camera'>;

export const GoogleStroke = memo(function GoogleStroke({ stroke, zIndex, camera }: StrokeProps) {
  const { line, colour, widthDp, dashDp } = stroke;
  const coordinates = useMemo(() => coordinatesOf(line), [line]);
  // Android measures dashes in pixels, and iOS in metres along the ground.
  const unitsPerDp = useSyncExternalStore(camera.subscribe, () =>
    dashDp && Platform.OS === 'ios'
      ? metresPerDp(line[0]![0], Math.round(camera.current().zoom * 2) / 2)
      : PixelRatio.get(),
  );
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={colour}
      strokeWidth={widthDp}
      // Round caps turn dashes into dots on Android.
      lineCap={dashDp ? 'butt' : 'round'}
      lineJoin="round"
      lineDashPattern={dashDp?.map((lengthDp) => lengthDp * unitsPerDp)}
      zIndex={zIndex}
    />
  );
});

export function GooglePatch({ patch: { ring, colour, opacity } }: { patch: Patch }) {
  const alpha = Math.round(opacity * 255).toString(16);
  return (
    <Polygon
      coordinates={coordinatesOf(ring)}
      fillColor={colour + alpha.padStart(2, '0')}
      strokeColor={colour}
      strokeWidth={1}
    />
  );
}

export const GooglePin = memo(function GooglePin(props: PinProps) {
  const { pin, onTap } = props;
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), SNAPSHOT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      accessibilityLabel={pin.label}
      coordinate={{ latitude: pin.point.lat, longitude: pin.point.lon }}
      anchor={{ x: 0.5, y: ANCHOR_SHARE[pin.anchor] }}
      zIndex={pin.rank}
      tracksViewChanges={!drawn}
      // iOS would centre the map on a tapped marker, so there the tap passes on to the map.
      tappable={false}
      onPress={(event) => {
        event.stopPropagation();
        onTap?.(pin.point);
      }}
    >
      <PinFace {...props} />
    </Marker>
  );
});
