import { NativeModules } from 'react-native';

/** What MapLibre's native camera has been told to do. */
export const cameraStops: object[] = [];

const UNUSED = [
  'GeoJSONSource',
  'Images',
  'Location',
  'MapView',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'VectorSource',
];

// The library looks its native modules up as it loads, so a test imports this file first.
Object.assign(NativeModules, Object.fromEntries(UNUSED.map((name) => [`MLRN${name}Module`, {}])), {
  MLRNLogModule: { onLog: () => ({ remove() {} }) },
  MLRNCameraModule: { setStop: async (_view: number, stop: object) => void cameraStops.push(stop) },
});
