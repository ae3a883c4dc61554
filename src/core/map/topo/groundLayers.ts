import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { STEEPNESS_CLASSES } from '../slopeClasses';
import { HATCH_IMAGE } from './hatch';
import type { TopoLook } from './palette';
import { byZoom } from './styleParts';
import { LEVEL_GROUND_GREY, SLOPE_VALUES } from './tileFormat';
import { SLOPE_FROM_ZOOM } from './zooms';

const CLEAR = 'rgba(0, 0, 0, 0)';

/** Colours change over twice this many degrees, which smooths the edge between two classes. */
const EDGE_DEG = 0.25;

/**
 * With slope shading on, the whole world starts out hatched and slope tiles paint over it, gentle
 * ground included. So whatever fails to draw, for any reason, reads as unknown.
 */
export function backdropLayers({ colours, slope }: TopoLook): LayerSpecification[] {
  const backdrop: LayerSpecification = {
    id: 'backdrop',
    type: 'background',
    paint: { 'background-color': slope ? colours.unknownSlope : colours.snow },
  };
  if (!slope) return [backdrop];
  return [
    backdrop,
    { id: 'hatch', type: 'background', paint: { 'background-pattern': HATCH_IMAGE.id } },
  ];
}

function slopeLayer({ colours }: TopoLook): LayerSpecification {
  const { gentlestDeg, steepestDeg } = SLOPE_VALUES;
  const bands = [
    { fromDeg: gentlestDeg - 1, colour: colours.gentle },
    ...STEEPNESS_CLASSES,
    { fromDeg: steepestDeg + 2, colour: CLEAR },
  ];
  const stops = bands.flatMap(({ fromDeg, colour }, at) => [
    fromDeg - EDGE_DEG,
    bands[at - 1]?.colour ?? CLEAR,
    fromDeg + EDGE_DEG,
    colour,
  ]);
  return {
    id: 'slope',
    type: 'color-relief',
    source: 'slope',
    minzoom: SLOPE_FROM_ZOOM,
    paint: { 'color-relief-color': ['interpolate', ['linear'], ['elevation'], ...stops] },
  };
}

/** Tones the slope colours and the hatch down, so that lines and names stand clear of them. */
const veilLayer = ({ colours }: TopoLook): LayerSpecification => ({
  id: 'veil',
  type: 'background',
  paint: { 'background-color': colours.gentle, 'background-opacity': 0.4 },
});

/** The greys that the palette's relief colours stand for. */
const RELIEF_GREYS = [0, 60, 118, 164, LEVEL_GROUND_GREY, 234, 255];

/** Terrarium weighs red, green and blue by 256, 1 and 1/256. */
const greyAsHeight = (grey: number) => grey * (256 + 1 + 1 / 256) - 32768;

function translucent(hex: string, opacity: number): string {
  const channels = [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
  return `rgba(${channels.join(', ')}, ${opacity})`;
}

/** Over slope colours the relief is a thin shade, which leaves their hues as the legend has them. */
function reliefColours({ colours, slope, terrain }: TopoLook): string[] {
  if (!slope) return colours.relief;
  const deepest = terrain ? 0.55 : 0.25;
  return RELIEF_GREYS.map((grey) => translucent(colours.shade, deepest * (1 - grey / 255)));
}

function reliefLayer(look: TopoLook): LayerSpecification {
  const colours = reliefColours(look);
  const stops = RELIEF_GREYS.flatMap((grey, at) => [greyAsHeight(grey), colours[at]!]);
  const strength = look.terrain ? byZoom({ 13: 1, 16: 0.75 }) : 0.3;
  return {
    id: 'relief',
    type: 'color-relief',
    source: 'relief',
    paint: {
      'color-relief-color': ['interpolate', ['linear'], ['elevation'], ...stops],
      'color-relief-opacity': look.slope ? 1 : strength,
    },
  };
}

export const groundLayers = (look: TopoLook): LayerSpecification[] =>
  look.slope ? [slopeLayer(look), veilLayer(look), reliefLayer(look)] : [reliefLayer(look)];
