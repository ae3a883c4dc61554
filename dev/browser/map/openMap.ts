import { libreCamera, positionOverlay, routeOverlay, type Overlay } from '@core/map/scene/overlays';
import type { Scene, SceneViewProps } from '@core/map/scene/sceneView';
import { HATCH_IMAGE } from '@core/map/topo/hatch';
import { topoStyle } from '@core/map/topo/topoStyle';
import { TOPO_ZOOMS } from '@core/map/topo/zooms';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { addProtocol, Map as GlMap, type StyleSpecification as GlStyle } from 'maplibre-gl';
import { browserFiles } from '../files';

addProtocol('opfs', async ({ url }) => {
  try {
    const bytes = await browserFiles.readBytes(decodeURIComponent(url.slice('opfs://'.length)));
    return { data: bytes.slice().buffer };
  } catch {
    // With this status a missing tile is no error, and its parent is drawn, as on a phone.
    throw Object.assign(new Error(`${url} does not exist.`), { status: 404 });
  }
});

/** Resolves to an empty map that reports to the camera and is ready for its first style. */
export async function openMap(
  container: HTMLElement,
  { camera, still }: Pick<SceneViewProps, 'camera' | 'still'>,
): Promise<GlMap> {
  const hatch = Object.assign(new Image(), { src: HATCH_IMAGE.uri });
  await hatch.decode();
  const map = new GlMap({
    container,
    style: { version: 8, sources: {}, layers: [] },
    ...libreCamera(camera.current()),
    minZoom: TOPO_ZOOMS.min,
    maxZoom: TOPO_ZOOMS.max,
    maxPitch: 0,
    interactive: !still,
    attributionControl: false,
    validateStyle: false,
  });
  map.on('movestart', ({ originalEvent }) => originalEvent && camera.grab());
  map.on('wheel', camera.grab);
  map.on('move', () => {
    const { lat, lng: lon } = map.getCenter();
    camera.report({ centre: { lat, lon }, zoom: map.getZoom(), bearingDeg: map.getBearing() });
  });
  await map.once('style.load');
  map.addImage(HATCH_IMAGE.id, hatch, { pixelRatio: HATCH_IMAGE.scale });
  return map;
}

function withOverlay(style: StyleSpecification, overlay: Overlay): StyleSpecification {
  const { id, data, beforeId } = overlay;
  const layers = [...style.layers];
  const at = beforeId ? layers.findIndex((layer) => layer.id === beforeId) : layers.length;
  layers.splice(at, 0, ...overlay.layers);
  return { ...style, layers, sources: { ...style.sources, [id]: { type: 'geojson', data } } };
}

/** The map compares styles, and touches only the sources and layers that differ. */
export function drawScene(map: GlMap, { base, strokes, position }: Omit<Scene, 'pins'>): void {
  const overlays = [routeOverlay(strokes), positionOverlay(position)];
  // maplibre-gl carries its own, older copy of the style's types.
  map.setStyle(overlays.reduce(withOverlay, topoStyle(base)) as GlStyle, { validate: false });
}
