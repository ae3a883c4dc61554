import { lonLat, type GeoPoint } from '@core/geo/coordinates';
import { libreCamera, positionOverlay, routeOverlay, type Overlay } from '@core/map/scene/overlays';
import type { SceneViewProps } from '@core/map/scene/sceneView';
import { HATCH_IMAGE } from '@core/map/topo/hatch';
import { topoStyle } from '@core/map/topo/topoStyle';
import { TOPO_ZOOMS } from '@core/map/topo/zooms';
import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map as LibreMap,
  Marker,
  type CameraRef,
  type LngLat,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import { PinFace, type PinProps } from './PinFace';

const IMAGES = { [HATCH_IMAGE.id]: { source: { uri: HATCH_IMAGE.uri, scale: HATCH_IMAGE.scale } } };

const pointAt = ([lon, lat]: LngLat) => ({ lat, lon });

/**
 * Lets through one tap for each touch. When a tapped marker is later removed, iOS reports a tap on
 * the map at the last place touched, which would choose a tour that nobody asked for.
 */
function useRealTaps(onTap: SceneViewProps['onTap']) {
  const touched = useRef(false);
  return useMemo(
    () => ({
      expect: () => void (touched.current = true),
      forget: () => void (touched.current = false),
      fromMap(point: GeoPoint) {
        if (touched.current) onTap?.(point);
        touched.current = false;
      },
      fromPin(point: GeoPoint) {
        touched.current = false;
        onTap?.(point);
      },
    }),
    [onTap],
  );
}

/** The offline map on a phone. */
export function LibreSceneView({ scene, camera, label, typeface, still, onTap }: SceneViewProps) {
  const { base, strokes, pins, position } = scene;
  const [loaded, setLoaded] = useState(false);
  const taps = useRealTaps(onTap);
  const style = useMemo(() => topoStyle(base), [base]);
  const route = useMemo(() => routeOverlay(strokes), [strokes]);
  const patches = useMemo(() => positionOverlay(position), [position]);

  function report({ nativeEvent }: NativeSyntheticEvent<ViewStateChangeEvent>) {
    const { center, zoom, bearing } = nativeEvent;
    camera.report({ centre: pointAt(center), zoom, bearingDeg: bearing });
  }

  return (
    <LibreMap
      accessibilityLabel={label}
      mapStyle={style}
      // A surface can be neither clipped to round corners nor scrolled smoothly.
      androidView={still ? 'texture' : 'surface'}
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setLoaded(true)}
      onTouchStart={taps.expect}
      onRegionWillChange={({ nativeEvent }) => {
        if (!nativeEvent.userInteraction) return;
        taps.forget();
        camera.grab();
      }}
      onRegionIsChanging={report}
      onRegionDidChange={report}
      onPress={({ nativeEvent }) => taps.fromMap(pointAt(nativeEvent.lngLat))}
    >
      <RiggedCamera camera={camera} loaded={loaded} />
      <Images images={IMAGES} />
      <OverlaySource overlay={route} />
      <OverlaySource overlay={patches} />
      {pins.map((pin) => (
        <PinMarker key={pin.key} pin={pin} typeface={typeface} onTap={taps.fromPin} />
      ))}
      {position && <PinMarker pin={position.dot} typeface={typeface} onTap={taps.fromPin} />}
    </LibreMap>
  );
}

const RiggedCamera = memo(function RiggedCamera({
  camera,
  loaded,
}: Pick<SceneViewProps, 'camera'> & { loaded: boolean }) {
  const native = useRef<CameraRef>(null);
  const [start] = useState(() => libreCamera(camera.current()));
  useEffect(() => {
    if (!loaded) return;
    return camera.attach((goal, duration) => {
      if (duration > 0) native.current?.easeTo({ ...libreCamera(goal), duration });
      else native.current?.jumpTo(libreCamera(goal));
    });
  }, [camera, loaded]);
  return (
    <Camera
      ref={native}
      initialViewState={start}
      minZoom={TOPO_ZOOMS.min}
      maxZoom={TOPO_ZOOMS.max}
    />
  );
});

const OverlaySource = memo(function OverlaySource({ overlay }: { overlay: Overlay }) {
  if (overlay.data.features.length === 0) return null;
  return (
    <GeoJSONSource id={overlay.id} data={overlay.data}>
      {overlay.layers.map((layer) => (
        <Layer key={layer.id} {...layer} beforeId={overlay.beforeId} />
      ))}
    </GeoJSONSource>
  );
});

const PinMarker = memo(function PinMarker(props: PinProps) {
  const { pin, onTap } = props;
  return (
    <Marker
      lngLat={lonLat(pin.point)}
      anchor={pin.anchor}
      style={{ zIndex: pin.rank }}
      onPress={(event) => {
        event.stopPropagation();
        onTap?.(pointAt(event.nativeEvent.lngLat));
      }}
    >
      <PinFace {...props} />
    </Marker>
  );
});
