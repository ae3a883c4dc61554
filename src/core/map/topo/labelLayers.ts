import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { LANGUAGES } from '../../content/language';
import type { TopoLook, TopoPalette } from './palette';
import { byZoom, fromVector, whereKind } from './styleParts';
import { MAP_SIGNS, type MapFont } from './tileFormat';

type Layout = SymbolLayerSpecification['layout'];

const LINE_HEIGHT_EM = 1.05;

const lettering = (font: MapFont, sizes: Record<number, number>): Layout => ({
  'text-font': [font],
  'text-size': byZoom(sizes),
});

const ink = (colours: TopoPalette, colour: keyof TopoPalette) => ({
  'text-color': colours[colour],
  'text-halo-color': colours.halo,
  'text-halo-width': 1.3,
  'text-halo-blur': 0.4,
});

/** Name, sign and altitude as one label, so that no sign stands without its name. */
function signed(sign: string): Layout {
  const hasAltitude: ExpressionSpecification = ['has', 'altitude'];
  const altitudeLine: ExpressionSpecification = ['concat', '\n', ['get', 'altitude']];
  return {
    'text-field': ['concat', ['get', 'name'], `\n${sign}`, ['case', hasAltitude, altitudeLine, '']],
    // Counted from the bottom, the sign stays on its point however the name wraps.
    'text-anchor': 'bottom',
    'text-offset': [
      'case',
      hasAltitude,
      ['literal', [0, 1.5 * LINE_HEIGHT_EM]],
      ['literal', [0, 0.5 * LINE_HEIGHT_EM]],
    ],
  };
}

function lineLabels({ colours, terrain }: TopoLook): SymbolLayerSpecification[] {
  return [
    {
      id: 'contour-altitude',
      type: 'symbol',
      ...fromVector('contours'),
      filter: whereKind('index'),
      minzoom: terrain ? 12 : 13,
      layout: {
        ...lettering('italic', { 12: 10, 16: 12 }),
        'text-field': ['get', 'altitude'],
        'symbol-placement': 'line',
        'symbol-spacing': 260,
        'text-max-angle': 30,
        'text-padding': 14,
      },
      paint: ink(colours, 'contourName'),
    },
    {
      id: 'stream-name',
      type: 'symbol',
      ...fromVector('water'),
      filter: whereKind('river', 'stream'),
      minzoom: 12,
      layout: {
        ...lettering('italic', { 12: 11, 16: 14 }),
        'text-field': ['get', 'name'],
        'symbol-placement': 'line',
        'symbol-spacing': 400,
        'text-offset': [0, -0.7],
      },
      paint: ink(colours, 'waterName'),
    },
    ...LANGUAGES.map((language, at): SymbolLayerSpecification => ({
      id: `cover-limit-${language}`,
      type: 'symbol',
      ...fromVector('coverLimit'),
      minzoom: 11,
      layout: {
        ...lettering('italic', { 11: 10, 16: 12 }),
        'text-field': ['get', language],
        'symbol-placement': 'line',
        'symbol-spacing': 250,
        'text-offset': [0, at === 0 ? -0.9 : 0.9],
        // Both follow one line, so the one that is placed first must leave room for the other.
        'text-ignore-placement': at > 0,
      },
      paint: ink(colours, 'minorName'),
    })),
  ];
}

/** Where two labels collide, the later layer wins. */
export function labelLayers(look: TopoLook): SymbolLayerSpecification[] {
  const names = (
    kind: string,
    colour: keyof TopoPalette,
    layout: Layout,
  ): SymbolLayerSpecification => ({
    id: `${kind}-name`,
    type: 'symbol',
    ...fromVector('names'),
    filter: whereKind(kind),
    layout: {
      'text-field': ['get', 'name'],
      'symbol-sort-key': ['get', 'rank'],
      'text-line-height': LINE_HEIGHT_EM,
      'text-max-width': 9,
      'text-padding': 4,
      ...layout,
    },
    paint: ink(look.colours, colour),
  });
  const small = lettering('regular', { 11: 10.5, 16: 14 });
  return [
    ...lineLabels(look),
    names('hamlet', 'minorName', small),
    names('lake', 'waterName', lettering('italic', { 11: 11, 16: 15 })),
    names('pass', 'minorName', { ...small, ...signed(MAP_SIGNS.pass) }),
    names('hut', 'hut', { ...small, ...signed(MAP_SIGNS.hut) }),
    names('summit', 'name', {
      ...lettering('regular', { 8: 10.5, 12: 12, 16: 15 }),
      ...signed(MAP_SIGNS.summit),
    }),
    names('village', 'name', {
      ...lettering('bold', { 9: 10.5, 12: 14, 16: 18 }),
      'text-padding': byZoom({ 9: 14, 11: 4 }),
    }),
  ];
}
