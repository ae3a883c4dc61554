import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { VectorLayer } from './tileFormat';

/** A value that changes evenly between the given zooms, which are whole numbers. */
export const byZoom = (stops: Record<number, number>): ExpressionSpecification => [
  'interpolate',
  ['linear'],
  ['zoom'],
  ...Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]),
];

export const whereKind = (...kinds: [string, ...string[]]): ExpressionSpecification => [
  'match',
  ['get', 'kind'],
  kinds,
  true,
  false,
];

/** On phones a wholly opaque fill is drawn first, and the slope layer would paint over it. */
export const solidFill = (colour: string) => ({ 'fill-color': colour, 'fill-opacity': 0.999 });

export const fromVector = (layer: VectorLayer) => ({ source: 'vector', 'source-layer': layer });
