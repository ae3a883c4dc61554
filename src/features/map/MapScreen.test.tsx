import 'react-native-gesture-handler/jestSetup';
import { screenOffset } from '@core/map/camera/camera';
import { SCENE_INK } from '@core/map/scene/ink';
import { MINUTE_MS } from '@core/time/calendar';
import { Providers } from '@shell/Providers';
import { ServicesContext } from '@state/services';
import { aFix, aRegion, aTour } from '@testing/builders';
import { servicesWithContent } from '@testing/phone/servicesWithContent';
import { testServices } from '@testing/phone/testServices';
import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { View } from 'react-native';
import { jsonFile } from '../../../publisher/release/archiveFiles';
import { LiveMap } from './LiveMap';
import { MapScreen } from './MapScreen';

const firnkogel = aTour();
const tours = [
  firnkogel,
  aTour({ id: 'nachbar', name: 'Nachbar' }),
  aTour({
    id: 'fernspitz',
    name: 'Fernspitz',
    isFree: false,
    startPoint: { lat: 47.08, lon: 11.1 },
  }),
];

const viewNamed = (name) =>
  function SceneView(props) {
    return <View testID="map" name={name} {...props} />;
  };
const shown = () => screen.getByTestId('map').props;
const pinLabels = () => shown().scene.pins.map(({ label }) => label);
const dotFills = () => shown().scene.position.dot.paths.map(({ fill }) => fill);

async function after(action, ms = 50) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(ms));
}
const press = (name, role = 'button') =>
  after(() => fireEvent.press(screen.getByRole(role, { name })));
const tapPin = (label) =>
  after(() => shown().onTap(shown().scene.pins.find((pin) => pin.label === label).point));

async function openMap(
  link = '/map',
  { google = false, access = {}, empty = false, ...content } = {},
) {
  jest.useRealTimers();
  const views = {
    GoogleMap: google ? viewNamed('google') : null,
    OfflineMap: viewNamed('offline'),
  };
  const services = empty
    ? testServices({ views })
    : await servicesWithContent({ tours, ...content }, { views });
  services.locator.setAccess(access);
  const routes = {
    _layout: () => (
      <ServicesContext value={services}>
        <Providers>
          <Tabs screenOptions={{ headerShown: false }} tabBar={() => null} />
        </Providers>
      </ServicesContext>
    ),
    map: MapScreen,
    moving: () => <LiveMap tour={firnkogel} onTheMove />,
    ...Object.fromEntries(['index', 'emergency', 'tour/[id]'].map((name) => [name, () => null])),
  };
  renderRouter(routes, { initialUrl: link });
  const [frame] = screen.UNSAFE_getByType(LiveMap).children;
  await after(() => frame.props.onLayout({ nativeEvent: { layout: { width: 390, height: 780 } } }));
  return services;
}

describe('tours', () => {
  test('a cluster zooms in until it cannot split, then lists its tours; the card opens one', async () => {
    await openMap();
    for (let step = 0; step < 4; step++) await press('Zoom out');
    expect(pinLabels()).toEqual(['3 tours']);
    await tapPin('3 tours');
    await tapPin('2 tours');
    expect(screen.getByText('2 tours start here')).toBeOnTheScreen();

    await press(/^Nachbar/);
    await after(() => {}, 1000);
    expect(shown().scene.strokes.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['ascent', 'descent']),
    );
    expect(pinLabels()).toContain('Parking: Talschluss');
    await press(/^Nachbar/);
    expect(screen).toHavePathname('/tour/nachbar');
  });

  test('a locked tour has its marker and card, but no line or parking', async () => {
    await openMap();
    await tapPin('Start of Fernspitz, needs Pro');
    expect(screen.getByText('Route and parking come with Pro.')).toBeOnTheScreen();
    expect(shown().scene.strokes).toEqual([]);
    expect(pinLabels().join()).not.toMatch(/Parking|End of/);
  });

  test('the same link frames its tour again after the user has moved away', async () => {
    await openMap('/map?tour=firnkogel');
    const framed = shown().camera.current();
    await press('Zoom in');
    await after(() => router.navigate('/'));
    await after(() => router.navigate('/map'));
    expect(shown().camera.current().zoom).toBe(framed.zoom + 1);
    await after(() => router.navigate('/map?tour=firnkogel'));
    expect(shown().camera.current()).toEqual(framed);
  });

  test('a new version of the book leaves the camera where the user put it', async () => {
    const { online, publish } = await openMap();
    await press('Zoom in');
    const camera = shown().camera.current();
    await publish({ tours: [...tours, aTour({ id: 'neu' })] });
    await after(() => online.set(false));
    await after(() => online.set(true), 1000);
    expect(pinLabels()).toContain('3 tours');
    expect(shown().camera.current()).toBe(camera);
  });

  test('a link to nothing shows all tours', async () => {
    await openMap('/map?tour=gone&lat=north&lon=400');
    expect(pinLabels()).toEqual(['2 tours', 'Start of Fernspitz, needs Pro']);
  });
});

test('the layer toggle changes the base map of either view', async () => {
  await openMap('/map', { google: true });
  await press('Map layers');
  await press('Standard', 'radio');
  expect(shown()).toMatchObject({ name: 'google', scene: { base: { layer: 'standard' } } });
  await after(() =>
    fireEvent(screen.getByLabelText('Always use the offline map'), 'valueChange', true),
  );
  expect(shown()).toMatchObject({ name: 'offline', scene: { base: { layer: 'standard' } } });
});

test('a sheet closes when a link leaves its screen', async () => {
  await openMap();
  await press('Map layers');
  expect(screen.getByText('Standard')).toBeOnTheScreen();
  await after(() => router.navigate('/'), 1000);
  expect(screen.queryByText('Standard')).toBeNull();
});

test('with no content the map goes to the position and offers the download', async () => {
  const { locator } = await openMap('/map', { empty: true });
  await after(() => locator.emit(aFix()));
  expect(screenOffset(shown().camera.current(), aFix()).x).toBeCloseTo(0);
  await press(/^No offline map on this phone/);
  await after(() => {}, 15_000);
  expect(screen.getByRole('button', { name: /^Couldn't download the map/ })).toBeOnTheScreen();
});

describe('slope shading', () => {
  const { bounds } = aRegion();

  test('opens on a steep section, and says so when zoomed out too far', async () => {
    const map = [jsonFile('map.json', { bounds, slopeBounds: bounds, reliefToZoom: 12 })];
    await openMap('/map?tour=firnkogel&lat=47.02&lon=11.005&slope=1', { map, google: true });
    expect(shown()).toMatchObject({ name: 'offline', scene: { base: { slope: true } } });
    expect(pinLabels()).toContain('Marked place');
    expect(screen.getByRole('img', { name: /^Slope angles/ })).toBeOnTheScreen();

    for (let step = 0; step < 4; step++) await press('Zoom out');
    expect(screen.getByText('Zoom in to see slopes')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Slope angles/ })).toBeNull();
  });

  test('offers no classes where there is no data', async () => {
    await openMap('/map?tour=firnkogel');
    await press('Slope shading', 'switch');
    expect(screen.getByText('No slope data')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Slope angles/ })).toBeNull();
  });
});

describe('the position', () => {
  test('a new fix renews no line, marker or control', async () => {
    const { locator } = await openMap('/map?tour=firnkogel');
    const parts = () => {
      const { scene, onTap } = shown();
      const controls = [/^Firnkogel/, 'Zoom in'].map(
        (name) => screen.getByRole('button', { name }).props,
      );
      return [scene.position, scene.base, scene.strokes, scene.pins, onTap, ...controls];
    };
    const versions = parts().map((part) => new Set([part]));
    for (const step of [1, 2, 3]) {
      await after(() => locator.emit(aFix({ lat: 47 + step / 1000 })));
      parts().forEach((part, at) => versions[at].add(part));
    }
    expect(versions.map(({ size }) => size)).toEqual([4, 1, 1, 1, 1, 1, 1]);
  });

  test('turns hollow by itself, with its age, when the receiver falls silent', async () => {
    const { locator, clock } = await openMap();
    await after(() => locator.emit(aFix()));
    expect(dotFills().at(-1)).toBe(SCENE_INK.position);
    await after(() => clock.advance(45_000), 1000);
    expect(screen.getByText('Last position: 45 s ago')).toBeOnTheScreen();
    await after(() => clock.advance(15_000), 1000);
    expect(screen.getByText('Last position: 1 min ago')).toBeOnTheScreen();
    expect(dotFills().at(-1)).toBe(SCENE_INK.pale);
  });

  test('a cached fix that arrives after a time in the background is shown as old', async () => {
    const { locator, clock, foreground } = await openMap();
    await after(() => foreground.set(false));
    clock.advance(20 * MINUTE_MS);
    await after(() => foreground.set(true));
    await after(() => locator.emit(aFix()));
    expect(screen.getByText('Last position: 20 min ago')).toBeOnTheScreen();
  });

  test('approximate access gives a grey dot and a hint, and nobody is asked again', async () => {
    const { locator, links, foreground } = await openMap('/map', {
      access: { status: 'approximate' },
    });
    await after(() => locator.emit(aFix({ accuracyM: 2000 })));
    await press('Centre on my position');
    await press(/^Precise location is off/);
    expect(dotFills().at(-1)).toBe(SCENE_INK.roughPosition);
    expect(links.opened).toEqual(['app-settings:']);
    expect(await locator.access()).toMatchObject({ status: 'approximate' });

    await after(() => foreground.set(false));
    locator.setAccess({ status: 'precise' });
    await after(() => foreground.set(true));
    expect(screen.queryByText('Precise location is off')).toBeNull();
  });

  test('the receiver runs only while the map is in front', async () => {
    const { locator, foreground } = await openMap();
    const watchers = [locator.watchers];
    for (const step of [
      () => fireEvent.press(screen.getByRole('button', { name: /Emergency card/ })),
      () => router.navigate('/moving'),
      () => router.navigate('/map'),
      () => foreground.set(false),
    ]) {
      await after(step);
      watchers.push(locator.watchers);
    }
    expect(watchers).toEqual([1, 0, 1, 1, 0]);
  });

  test('on the move the offline view follows it once it is near the tour, with a cone', async () => {
    const { locator } = await openMap('/moving', { google: true });
    const wholeTour = shown().camera.current();
    await after(() => locator.emit(aFix({ lat: 47.1, lon: 11.15 })));
    expect(shown().camera.current()).toBe(wholeTour);

    const fix = aFix({ lat: 47.02, lon: 11.02 });
    await after(() => (locator.emit(fix), locator.emitHeading(90)));
    expect(shown().name).toBe('offline');
    expect(screenOffset(shown().camera.current(), fix).x).toBeCloseTo(0);
    expect(shown().scene.position.patches.map(({ id }) => id)).toEqual(['accuracy', 'heading']);
    expect(screen.getByRole('button', { name: 'Zoom in' })).toHaveStyle({ width: 56 });
  });
});

describe("Google's view", () => {
  test('gives way to the offline one, with lines and dot, if it never reports', async () => {
    const { locator } = await openMap('/map?tour=firnkogel', { google: true });
    const camera = shown().camera.current();
    await after(() => locator.emit(aFix()), 2000);
    expect(shown().name).toBe('google');
    await after(() => {}, 1000);
    expect(shown().name).toBe('offline');
    expect(shown().camera.current()).toBe(camera);
    expect(shown().scene).toMatchObject({ strokes: { length: 4 }, position: { dot: {} } });
  });

  test('has to bring tiles again after a time out of sight', async () => {
    const { foreground } = await openMap('/map', { google: true });
    await after(() => shown().onTilesLoaded());
    const atHome = screen.getByTestId('map');
    await after(() => foreground.set(false), 5000);
    await after(() => foreground.set(true));
    expect([shown().name, screen.getByTestId('map') === atHome]).toEqual(['google', false]);

    await after(() => {}, 3000);
    expect(shown().name).toBe('offline');
  });

  test('stays once it has tiles, leaves with the signal, and returns at the next visit', async () => {
    const { online } = await openMap('/map', { google: true });
    await after(() => shown().onTilesLoaded(), 5000);
    expect(shown().name).toBe('google');
    await after(() => online.set(false));
    expect(screen.getByText('Offline – base map may be missing')).toBeOnTheScreen();
    await after(() => online.set(true));
    expect(shown().name).toBe('offline');
    expect(screen.queryByText(/^Offline/)).toBeNull();

    await after(() => router.navigate('/'));
    await after(() => router.navigate('/map'));
    expect(shown().name).toBe('google');
  });
});
