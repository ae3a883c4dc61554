import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { TopoLook } from './palette';
import { byZoom, fromVector, solidFill, whereKind } from './styleParts';

function forestLayers({ colours, slope }: TopoLook): LayerSpecification[] {
  return [
    {
      id: 'forest',
      type: 'fill',
      ...fromVector('forest'),
      // A full tint would turn one slope colour into another.
      paint: { 'fill-color': colours.forest, 'fill-opacity': slope ? 0.2 : 0.36 },
    },
    {
      id: 'forest-edge',
      type: 'line',
      ...fromVector('forest'),
      minzoom: 12,
      paint: {
        'line-color': colours.forestEdge,
        'line-width': byZoom({ 12: 0.4, 16: 1 }),
        'line-opacity': byZoom({ 12: 0, 14: 0.6 }),
      },
    },
  ];
}

function contourLayers({ colours, terrain }: TopoLook): LayerSpecification[] {
  return [
    {
      id: 'contour',
      type: 'line',
      ...fromVector('contours'),
      filter: whereKind('plain'),
      minzoom: terrain ? 12 : 14,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colours.contour,
        'line-width': byZoom({ 12: 0.4, 14: 0.6, 16: 0.9 }),
        'line-opacity': byZoom(terrain ? { 12: 0.25, 14: 0.6 } : { 14: 0, 15: 0.35 }),
      },
    },
    {
      id: 'contour-index',
      type: 'line',
      ...fromVector('contours'),
      filter: whereKind('index'),
      minzoom: terrain ? 11 : 12,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colours.contour,
        'line-width': byZoom({ 11: 0.5, 13: 0.9, 16: 1.7 }),
        'line-opacity': byZoom(terrain ? { 11: 0.3, 13: 0.75 } : { 12: 0.2, 14: 0.45 }),
      },
    },
  ];
}

function waterLayers({ colours }: TopoLook): LayerSpecification[] {
  const waterLine = (kind: string, minzoom: number, widest: number): LayerSpecification => ({
    id: `${kind}-line`,
    type: 'line',
    ...fromVector('water'),
    filter: whereKind(kind),
    minzoom,
    layout: { 'line-join': 'round', 'line-cap': 'round' },
    paint: { 'line-color': colours.shore, 'line-width': byZoom({ [minzoom]: 0.4, 16: widest }) },
  });
  return [
    waterLine('stream', 10, 1.6),
    waterLine('river', 8, 3),
    {
      id: 'lake',
      type: 'fill',
      ...fromVector('water'),
      filter: whereKind('lake'),
      paint: solidFill(colours.water),
    },
    waterLine('lake', 10, 1.2),
  ];
}

export const landLayers = (look: TopoLook): LayerSpecification[] => [
  ...forestLayers(look),
  ...contourLayers(look),
  ...waterLayers(look),
];
