import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Bounds } from '../../geo/coordinates';
import { HATCH_IMAGE } from './hatch';
import type { TopoLook } from './palette';
import { byZoom, fromVector, solidFill } from './styleParts';

const WORLD = { west: -180, south: -85, east: 180, north: 85 };

const ringOf = ({ west, south, east, north }: Bounds) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

/** The world with the region cut out: it hides the ragged rim of the outermost tiles. */
export const marginSource = (bounds: Bounds): GeoJSONSourceSpecification => ({
  type: 'geojson',
  data: { type: 'Polygon', coordinates: [ringOf(WORLD), ringOf(bounds).reverse()] },
});

/** Where forest and roads stop being mapped, and the paper margin where the map itself stops. */
export function edgeLayers({ colours, slope }: TopoLook): LayerSpecification[] {
  const hatch: LayerSpecification = {
    id: 'margin-hatch',
    type: 'fill',
    source: 'margin',
    paint: { 'fill-pattern': HATCH_IMAGE.id, 'fill-opacity': 0.5 },
  };
  return [
    {
      id: 'cover-limit',
      type: 'line',
      ...fromVector('coverLimit'),
      minzoom: 9,
      paint: {
        'line-color': colours.minorName,
        'line-width': 0.8,
        'line-opacity': byZoom({ 9: 0.25, 12: 0.7 }),
        'line-dasharray': [10, 3, 1.5, 3],
      },
    },
    { id: 'margin', type: 'fill', source: 'margin', paint: solidFill(colours.margin) },
    ...(slope ? [hatch] : []),
    { id: 'neatline', type: 'line', source: 'margin', paint: { 'line-color': colours.neatline } },
  ];
}
