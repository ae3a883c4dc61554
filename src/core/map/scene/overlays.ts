import type {
  FillLayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import { lonLat, type Line } from '../../geo/coordinates';
import type { SceneCamera } from '../camera/camera';
import { TOPO_LABELS_LAYER } from '../topo/topoStyle';
import type { PositionMarks } from './positionMarks';
import type { Stroke } from './strokes';

/** A part of the scene as a MapLibre source and its layers, the same on a phone and in a browser. */
export interface Overlay {
  id: string;
  data: FeatureCollection;
  layers: (LineLayerSpecification | FillLayerSpecification)[];
  /** After a change of style Android adds sources in any order, so no two may share a place. */
  beforeId?: string;
}

const lonLats = (line: Line) => line.map(([lat, lon]) => [lon, lat]);

export const libreCamera = ({ centre, zoom, bearingDeg }: SceneCamera) => ({
  center: lonLat(centre),
  zoom,
  bearing: bearingDeg,
});

/** On top of the map's names, whose halos would cut the line. */
export const routeOverlay = (strokes: readonly Stroke[]): Overlay => ({
  id: 'route',
  data: {
    type: 'FeatureCollection',
    features: strokes.map(({ id, line }) => ({
      type: 'Feature',
      properties: { stroke: id },
      geometry: { type: 'LineString', coordinates: lonLats(line) },
    })),
  },
  layers: strokes.map(({ id, colour, widthDp, dashDp }) => ({
    id: `route-${id}`,
    type: 'line',
    source: 'route',
    filter: ['==', ['get', 'stroke'], id],
    layout: { 'line-join': 'round', 'line-cap': dashDp ? 'butt' : 'round' },
    paint: {
      'line-color': colour,
      'line-width': widthDp,
      ...(dashDp && { 'line-dasharray': dashDp.map((lengthDp) => lengthDp / widthDp) }),
    },
  })),
});

const PATCH_LAYERS: Overlay['layers'] = [
  {
    id: 'position-fill',
    type: 'fill',
    source: 'position',
    paint: { 'fill-color': ['get', 'colour'], 'fill-opacity': ['get', 'opacity'] },
  },
  {
    id: 'position-edge',
    type: 'line',
    source: 'position',
    paint: { 'line-color': ['get', 'colour'], 'line-width': 1 },
  },
];

export const positionOverlay = (position: PositionMarks | null): Overlay => ({
  id: 'position',
  beforeId: TOPO_LABELS_LAYER,
  data: {
    type: 'FeatureCollection',
    features: (position?.patches ?? []).map(({ ring, colour, opacity }) => ({
      type: 'Feature',
      properties: { colour, opacity },
      geometry: { type: 'Polygon', coordinates: [lonLats(ring)] },
    })),
  },
  layers: PATCH_LAYERS,
});
