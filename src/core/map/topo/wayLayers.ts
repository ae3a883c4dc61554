import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { TopoLook } from './palette';
import { byZoom, fromVector, whereKind } from './styleParts';

/** Least first. Widths are in pixels, at the first zoom and the last. */
const ROADS = [
  { kind: 'service', minzoom: 13, from: 0.6, to: 3 },
  { kind: 'minor', minzoom: 10, from: 0.3, to: 4.5 },
  { kind: 'main', minzoom: 8, from: 0.4, to: 6 },
] as const;

function roadLayers({ colours, terrain }: TopoLook): LineLayerSpecification[] {
  const scale = terrain ? 0.85 : 1.15;
  const stroke = (part: 'edge' | 'surface') =>
    ROADS.map(({ kind, minzoom, from, to }): LineLayerSpecification => {
      const edge = part === 'edge' ? 1 : 0;
      const surface = kind === 'main' ? colours.mainRoad : colours.road;
      return {
        id: `${kind}-road-${part}`,
        type: 'line',
        ...fromVector('roads'),
        filter: whereKind(kind),
        minzoom,
        layout: { 'line-join': 'round', 'line-cap': 'round' },
        paint: {
          'line-color': edge ? colours.roadEdge : surface,
          'line-width': byZoom({
            [minzoom]: from * scale + 0.5 * edge,
            16: to * scale + 1.6 * edge,
          }),
        },
      };
    });
  return [...stroke('edge'), ...stroke('surface')];
}

export function wayLayers(look: TopoLook): LineLayerSpecification[] {
  const thinLine = (
    layer: 'roads' | 'paths',
    kind: string,
    minzoom: number,
    dashes?: number[],
  ): LineLayerSpecification => ({
    id: kind,
    type: 'line',
    ...fromVector(layer),
    filter: whereKind(kind),
    minzoom,
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': look.colours.path,
      'line-width': byZoom({ [minzoom]: 0.6, 16: 1.3 }),
      'line-opacity': byZoom({ [minzoom]: 0.45, 14: 0.8 }),
      ...(dashes && { 'line-dasharray': dashes }),
    },
  });
  return [
    thinLine('paths', 'path', 12, [3, 2.5]),
    thinLine('paths', 'track', 12, [8, 2]),
    thinLine('roads', 'tunnel', 11, [1, 2.5]),
    ...roadLayers(look),
    thinLine('roads', 'rail', 10),
    {
      id: 'rail-sleepers',
      type: 'line',
      ...fromVector('roads'),
      filter: whereKind('rail'),
      minzoom: 13,
      paint: { 'line-color': look.colours.path, 'line-width': 4, 'line-dasharray': [0.2, 2.5] },
    },
  ];
}
