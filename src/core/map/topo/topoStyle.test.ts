import { Color, createExpression, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import reference from '@maplibre/maplibre-gl-style-spec/src/reference/v8.json';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { HATCH_IMAGE } from './hatch';
import { MAP_FONTS } from './tileFormat';
import { TOPO_LABELS_LAYER, topoStyle } from './topoStyle';
import { SLOPE_FROM_ZOOM } from './zooms';

const bounds = { west: 9.5, south: 46.5, east: 10.2, north: 47.1 };
const archive = {
  address: 'file:///maps/3',
  info: { bounds, slopeBounds: bounds, reliefToZoom: 13 },
};
const everyChoice = [archive, null].flatMap((held) =>
  ['terrain', 'standard'].flatMap((layer) =>
    [false, true].flatMap((dark) =>
      [false, true].map((slope) => ({ archive: held, layer, dark, slope })),
    ),
  ),
);
const styles = everyChoice.map(topoStyle);

const wrapper = path.dirname(require.resolve('@maplibre/maplibre-react-native/package.json'));
const pinnedIn = (file, pattern) => pattern.exec(readFileSync(path.join(wrapper, file), 'utf8'))[1];
const pinned = {
  android: pinnedIn('android/gradle.properties', /\.nativeVersion=([\d.]+)/),
  ios: pinnedIn('MapLibreReactNative.podspec', /NATIVE_VERSION \|\|= "([\d.]+)"/),
};

const operatorsOf = (value) =>
  Array.isArray(value) && value[0] in reference.expression_name.values
    ? [value[0], ...value.slice(1).flatMap(operatorsOf)]
    : [];

/** The rows of the specification's support table that a layer depends on. */
function needsOf(layer) {
  const need = (name, entry, row = 'basic functionality') => ({
    name,
    since: entry['sdk-support'][row],
  });
  const operators = (value) =>
    operatorsOf(value).map((name) => need(name, reference.expression_name.values[name]));
  const properties = ['layout', 'paint'].flatMap((group) =>
    Object.entries(layer[group] ?? {}).flatMap(([name, value]) => {
      const entry = reference[`${group}_${layer.type}`][name];
      const readsFeature = operatorsOf(value).some((used) => ['get', 'has'].includes(used));
      const rows = ['basic functionality', ...(readsFeature ? ['data-driven styling'] : [])];
      return [...rows.map((row) => need(name, entry, row)), ...operators(value)];
    }),
  );
  return [
    need(layer.type, reference.layer.type.values[layer.type]),
    ...properties,
    ...operators(layer.filter),
  ];
}

test("every style passes MapLibre's validator", () => {
  expect(styles.flatMap((style) => validateStyleMin(style))).toEqual([]);
});

test.each(['android', 'ios'])('the styles use only what the pinned %s SDK supports', (platform) => {
  const needs = styles.flatMap(({ layers }) => layers.flatMap(needsOf));
  const isSupported = ({ since }) =>
    /^\d/.test(since[platform]) &&
    since[platform].localeCompare(pinned[platform], 'en', { numeric: true }) <= 0;
  expect(needs.length).toBeGreaterThan(1000);
  expect(needs.filter((need) => !isSupported(need))).toEqual([]);
  const overlap = needsOf({ type: 'symbol', layout: { 'text-overlap': 'always' } });
  expect(overlap.every(isSupported)).toBe(false);
});

test("the styles name no address outside the archive's folder, and only its fonts", () => {
  const folders = JSON.stringify(styles).match(/\w+:\/\/[^"{]*/g);
  expect(new Set(folders)).toEqual(
    new Set(['glyphs', 'vector', 'relief', 'slope'].map((name) => `file:///maps/3/${name}/`)),
  );
  const labels = styles.flatMap(({ layers }) => layers.filter(({ type }) => type === 'symbol'));
  expect(new Set(labels.flatMap(({ layout }) => layout['text-font']))).toEqual(new Set(MAP_FONTS));
});

test('a slash at the end of the address makes no difference', () => {
  const slashed = { ...everyChoice[0], archive: { ...archive, address: 'file:///maps/3/' } };
  expect(topoStyle(slashed)).toEqual(styles[0]);
});

test('lines can always go in above the ground and below the names', () => {
  for (const { layers } of styles) {
    const lastOfGround = layers.findLastIndex(({ type }) => type !== 'symbol');
    expect(layers[lastOfGround].id).toBe(TOPO_LABELS_LAYER);
    expect(layers.slice(0, lastOfGround).map(({ type }) => type)).not.toContain('symbol');
  }
});

test('slope shading hatches the whole world at every zoom, with or without an archive', () => {
  for (const [at, { slope }] of everyChoice.entries()) {
    const hatch = styles[at].layers.filter(({ id }) => id === 'hatch');
    const paint = { 'background-pattern': HATCH_IMAGE.id };
    expect(hatch).toEqual(slope ? [{ id: 'hatch', type: 'background', paint }] : []);
  }
});

test('only a real angle covers the hatch, and only from the zoom that can show it', () => {
  const { layers } = topoStyle({ ...everyChoice[0], slope: true });
  const slope = layers.find(({ id }) => id === 'slope');
  const spec = reference['paint_color-relief']['color-relief-color'];
  const ramp = createExpression(slope.paint['color-relief-color'], 'slope', spec).value;
  const colourOf = (red) => ramp.evaluate({ elevation: red * 256 - 32768 });
  expect([0, 255].map((red) => colourOf(red).a)).toEqual([0, 0]);
  expect(colourOf(49)).toEqual(Color.parse('#FFFFFF'));
  expect(slope.minzoom).toBe(SLOPE_FROM_ZOOM);
});

test('the hatch is a picture of thin stripes on a clear ground', async () => {
  const { channels } = await sharp(Buffer.from(HATCH_IMAGE.uri.split(',')[1], 'base64')).stats();
  expect(channels[3].mean / 255).toBeCloseTo(3 / 16);
});
