import { cameraStops } from '@testing/phone/libreNativeModules';

import { centredOn, metresPerDp } from '@core/map/camera/camera';
import { cameraRig } from '@core/map/camera/cameraRig';
import { parkingPin, startPin } from '@core/map/scene/pins';
import { positionMarks } from '@core/map/scene/positionMarks';
import { routeStrokes } from '@core/map/scene/strokes';
import { HATCH_IMAGE } from '@core/map/topo/hatch';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { aFix, aRegion, aTour } from '@testing/builders';
import { PixelRatio, Platform } from 'react-native';
import MapView from 'react-native-maps';
import { GoogleSceneView } from './GoogleSceneView';
import { LibreSceneView } from './LibreSceneView';

const tour = aTour();
const info = { bounds: aRegion().bounds, slopeBounds: null, reliefToZoom: 12 };
const marksAt = (lat) =>
  positionMarks({ fix: aFix({ lat }), fresh: true, label: 'You', heading: null });
const scene = {
  base: { archive: { address: 'file:///map', info }, layer: 'terrain', dark: false, slope: false },
  strokes: routeStrokes(tour, false),
  pins: [
    startPin({ point: tour.startPoint, label: '19 tours' }, { count: 19 }),
    parkingPin({ point: tour.parking, label: 'Parking' }),
  ],
  position: marksAt(47.01),
};

/** The native views of a kind, as the library hands them to the phone. */
const natives = (name) =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && name.test(type));
const propsOf = (name) => natives(name).map(({ props }) => props);
const send = (node, handler, nativeEvent = {}) =>
  act(async () => node.props[handler]({ nativeEvent, stopPropagation() {} }));

function show(View) {
  const rig = cameraRig();
  rig.resize({ width: 400, height: 800, covered: { top: 0, right: 0, bottom: 0, left: 0 } });
  rig.aimAt(() => ({ centre: tour.startPoint, zoom: 12, bearingDeg: 0 }));
  const props = {
    camera: rig,
    label: 'Map',
    typeface: 'Bold',
    onTap: jest.fn(),
    hiddenBottomDp: 200,
  };
  render(<View {...props} scene={scene} />);
  const redraw = (changes) => screen.rerender(<View {...props} scene={{ ...scene, ...changes }} />);
  return { rig, redraw, onTap: props.onTap };
}

const google = {
  name: 'Google',
  markers: /Marker/,
  map: () => natives(/RNMaps(Google)?MapView/)[0],
  async open() {
    const shown = show(GoogleSceneView);
    await send(google.map(), 'onMapReady');
    return shown;
  },
};

const libre = {
  name: 'MapLibre',
  markers: /MLRN(MarkerView|PointAnnotation)/,
  map: () => natives(/MLRNMapView/)[0],
  async open() {
    const shown = show(LibreSceneView);
    fireEvent(screen.root, 'layout');
    await send(libre.map(), 'onDidFinishLoadingStyle');
    return shown;
  },
};

const routeLayers = () => propsOf(/MLRNLayer/).filter(({ source }) => source === 'route');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test.each([google, libre])('a new fix redraws no line or marker of $name', async (view) => {
    const { redraw } = await view.open();
    const drawn = () => [...propsOf(/Polyline/), ...routeLayers(), ...propsOf(view.markers)];
    // Each render gives a native view a new props object.
    const renders = drawn().map((props) => new Set([props]));
    for (const lat of [47.011, 47.012, 47.013]) {
      redraw({ position: marksAt(lat) });
      drawn().forEach((props, at) => renders[at].add(props));
    }
    const [lines, pins, dot] = [[1, 1, 1, 1], [1, 1], 4];
    expect(renders.map(({ size }) => size)).toEqual([...lines, ...pins, dot]);
  });

  describe("Google's view", () => {
    test('draws the lines, with dashes in the unit of the platform', async () => {
      const { redraw } = await google.open();
      const [ascent, descent] = propsOf(/Polyline/).slice(-2);
      const dash = 6 * (platform === 'ios' ? metresPerDp(47.03, 12) : PixelRatio.get());
      expect(ascent.coordinates[0]).toEqual({ latitude: 47, longitude: 11 });
      expect(ascent.lineDashPattern).toBeUndefined();
      expect(descent).toMatchObject({ lineCap: 'butt', lineDashPattern: [dash, dash] });
      expect(descent.zIndex).toBeGreaterThan(ascent.zIndex);

      redraw({ strokes: [] });
      expect(natives(/Polyline/)).toEqual([]);
    });

    test('draws pins, dot and circle, and then stops copying the markers', async () => {
      await google.open();
      expect(screen.getByRole('button', { name: '19 tours' })).toHaveTextContent('19');
      expect(propsOf(/Marker/).at(-1).coordinate).toEqual({ latitude: 47.01, longitude: 11 });
      expect(propsOf(/Polygon/)).toMatchObject([{ fillColor: '#1E7BD629' }]);
      act(() => jest.runOnlyPendingTimers());
      expect(propsOf(/Marker/).map((marker) => marker.tracksViewChanges)).toEqual([
        false,
        false,
        false,
      ]);
    });

    test('takes its type from the layer, and padding only once it is ready', async () => {
      const { redraw } = show(GoogleSceneView);
      expect(google.map().props).toMatchObject({ mapType: 'terrain', mapPadding: undefined });
      await send(google.map(), 'onMapReady');
      redraw({ base: { ...scene.base, layer: 'standard' } });
      expect(google.map().props).toMatchObject({
        mapType: 'standard',
        mapPadding: { top: 200, bottom: 200 },
      });
    });

    test('converts the camera both ways, and reports gestures and taps', async () => {
      const animate = jest.spyOn(MapView.prototype, 'animateCamera');
      const seen = { center: { latitude: 47.1, longitude: 11.1 }, zoom: 15, heading: 30 };
      jest.spyOn(MapView.prototype, 'getCamera').mockResolvedValue(seen);
      const { rig, onTap } = await google.open();
      expect(google.map().props.initialCamera.zoom).toBe(13);
      act(() => (rig.track(tour.startPoint), rig.follow()));
      expect(animate.mock.lastCall).toMatchObject([{ zoom: 14.5 }, { duration: 450 }]);

      await send(google.map(), 'onRegionChangeStart', { isGesture: true });
      await send(google.map(), 'onRegionChangeComplete');
      expect(rig.isFollowing()).toBe(false);
      expect(rig.current()).toEqual({ centre: { lat: 47.1, lon: 11.1 }, zoom: 14, bearingDeg: 30 });

      await send(google.map(), 'onPress', { coordinate: seen.center });
      await send(natives(/Marker/)[0], 'onPress');
      expect(onTap.mock.calls).toEqual([[{ lat: 47.1, lon: 11.1 }], [tour.startPoint]]);
    });
  });

  describe("MapLibre's view", () => {
    test('draws lines, pins and dot over local files', async () => {
      await libre.open();
      const { mapStyle } = libre.map().props;
      expect(new Set(mapStyle.match(/\w+:\/\//g))).toEqual(new Set(['file://']));
      expect(propsOf(/MLRNImages/)[0].images).toHaveProperty([HATCH_IMAGE.id]);

      const [ascent, descent] = routeLayers().slice(-2);
      expect(ascent.reactStyle).not.toHaveProperty('lineDasharray');
      expect(descent.reactStyle).toHaveProperty('lineDasharray');
      const { beforeId } = propsOf(/MLRNLayer/).at(-1);
      expect(JSON.parse(mapStyle).layers.map(({ id }) => id)).toContain(beforeId);
      expect(propsOf(/GeoJSONSource/).map(({ id }) => id)).toEqual(['route', 'position']);
      expect(propsOf(libre.markers).map(({ lngLat }) => lngLat)).toEqual([
        [11, 47],
        [11, 47],
        [11, 47.01],
      ]);
    });

    test('still draws them with no map archive, and before the map reports anything', () => {
      const { redraw } = show(LibreSceneView);
      fireEvent(screen.root, 'layout');
      redraw({ base: { ...scene.base, archive: null } });
      expect(libre.map().props.mapStyle).not.toContain('://');
      expect(routeLayers()).toHaveLength(4);
      expect(screen.getByRole('img', { name: 'You' })).toBeOnTheScreen();
    });

    test('is moved by the camera, and reports gestures and taps', async () => {
      const { rig, onTap } = await libre.open();
      expect(propsOf(/MLRNCamera/)[0].initialViewState).toEqual({
        center: [11, 47],
        zoom: 12,
        bearing: 0,
      });
      rig.aimAt(centredOn(tour.startPoint, 14));
      expect(cameraStops.at(-1)).toMatchObject({ zoom: 14, duration: 450 });

      rig.track(tour.startPoint);
      rig.follow();
      await send(libre.map(), 'onRegionWillChange', { userInteraction: false });
      expect(rig.isFollowing()).toBe(true);
      await send(libre.map(), 'onRegionWillChange', { userInteraction: true });
      await send(libre.map(), 'onRegionDidChange', { center: [11.1, 47.1], zoom: 9, bearing: 30 });
      expect(rig.isFollowing()).toBe(false);
      expect(rig.current()).toEqual({ centre: { lat: 47.1, lon: 11.1 }, zoom: 9, bearingDeg: 30 });

      await send(libre.map(), 'onTouchStart');
      await send(libre.map(), 'onPress', { lngLat: [11.1, 47.1] });
      await send(natives(libre.markers)[0], 'onPress', { lngLat: [11, 47] });
      expect(onTap.mock.calls).toEqual([[{ lat: 47.1, lon: 11.1 }], [tour.startPoint]]);
    });

    test('ignores the tap that the map reports when a tapped marker is removed', async () => {
      const { onTap } = await libre.open();
      await send(libre.map(), 'onTouchStart');
      await send(natives(libre.markers)[0], 'onPress', { lngLat: [11, 47] });
      await send(libre.map(), 'onPress', { lngLat: [11.1, 47.1] });

      await send(libre.map(), 'onTouchStart');
      await send(libre.map(), 'onRegionWillChange', { userInteraction: true });
      await send(libre.map(), 'onPress', { lngLat: [11.1, 47.1] });
      expect(onTap.mock.calls).toEqual([[tour.startPoint]]);
    });
  });
});
