import type { SceneCamera } from '@core/map/camera/camera';
import type { SceneViewProps } from '@core/map/scene/sceneView';
import { TOPO_ZOOMS } from '@core/map/topo/zooms';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera, type LatLng } from 'react-native-maps';
import { GooglePatch, GooglePin, GoogleStroke } from './googleShapes';

/** Google's tiles are half the size of MapLibre's. */
const ZOOM_SHIFT = 1;
const LOGO_INSET_DP = 8;

const pointAt = ({ latitude, longitude }: LatLng) => ({ lat: latitude, lon: longitude });

const googleCamera = ({ centre, zoom, bearingDeg }: SceneCamera): Camera => ({
  center: { latitude: centre.lat, longitude: centre.lon },
  zoom: zoom + ZOOM_SHIFT,
  heading: bearingDeg,
  pitch: 0,
});

/** The online map. Android reads the theme only once, so a new theme makes a new map. */
export function GoogleSceneView(props: SceneViewProps) {
  return <ThemedMap key={String(props.scene.base.dark)} {...props} />;
}

function ThemedMap(props: SceneViewProps) {
  const { scene, camera, label, typeface, hiddenBottomDp = 0, onTap, onTilesLoaded } = props;
  const { base, strokes, pins, position } = scene;
  const map = useRef<MapView>(null);
  const [start] = useState(() => googleCamera(camera.current()));
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready) return;
    return camera.attach((goal, duration) => {
      if (duration > 0) map.current?.animateCamera(googleCamera(goal), { duration });
      else map.current?.setCamera(googleCamera(goal));
    });
  }, [camera, ready]);

  // The event's region has neither zoom nor heading.
  async function report() {
    const seen = await map.current?.getCamera().catch(() => null);
    if (!map.current || seen?.zoom === undefined) return;
    const { center, zoom, heading } = seen;
    camera.report({ centre: pointAt(center), zoom: zoom - ZOOM_SHIFT, bearingDeg: heading });
  }

  // Equal on opposite sides, which lifts the logo and leaves the camera's centre in the middle.
  const padding = {
    top: hiddenBottomDp,
    bottom: hiddenBottomDp,
    left: LOGO_INSET_DP,
    right: LOGO_INSET_DP,
  };

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType={base.layer}
      userInterfaceStyle={base.dark ? 'dark' : 'light'}
      initialCamera={start}
      minZoomLevel={TOPO_ZOOMS.min + ZOOM_SHIFT}
      maxZoomLevel={TOPO_ZOOMS.max + ZOOM_SHIFT}
      // Android holds back padding that is set before the map is ready, and may never apply it.
      mapPadding={ready ? padding : undefined}
      pitchEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onMapLoaded={onTilesLoaded}
      onRegionChangeStart={(_, { isGesture }) => isGesture && camera.grab()}
      onRegionChange={report}
      onRegionChangeComplete={report}
      onPress={({ nativeEvent }) => onTap?.(pointAt(nativeEvent.coordinate))}
      onPoiClick={({ nativeEvent }) => onTap?.(pointAt(nativeEvent.coordinate))}
    >
      {position?.patches.map((patch) => (
        <GooglePatch key={patch.id} patch={patch} />
      ))}
      {strokes.map((stroke, at) => (
        <GoogleStroke key={stroke.id} stroke={stroke} zIndex={at + 1} camera={camera} />
      ))}
      {(position ? [...pins, position.dot] : pins).map((pin) => (
        <GooglePin key={pin.key} pin={pin} typeface={typeface} onTap={onTap} />
      ))}
    </MapView>
  );
}
