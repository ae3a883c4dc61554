import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { STEEPNESS_CLASSES } from '../slopeClasses';
import { HATCH_IMAGE } from './hatch';
import type { TopoLook } from './palette';
import { byZoom } from './styleParts';
import { SLOPE_CODING } from './tileFormat';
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

/** The height that Terrarium's encoding makes of an angle's red. */
const asHeight = (angleDeg: number) => angleDeg * SLOPE_CODING.redPerDeg * 256 - 32768;

function slopeLayer({ colours }: TopoLook): LayerSpecification {
  const { gentlestDeg, steepestDeg } = SLOPE_CODING;
  const bands = [
    { fromDeg: gentlestDeg - 1, colour: colours.gentle },
    ...STEEPNESS_CLASSES,
    { fromDeg: steepestDeg + 2, colour: CLEAR },
  ];
  const stops = bands.flatMap(({ fromDeg, colour }, at) => [
    asHeight(fromDeg - EDGE_DEG),
    bands[at - 1]?.colour ?? CLEAR,
    asHeight(fromDeg + EDGE_DEG),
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

/** Over slope colours the relief is a veil, which also lets lines and names stand clear of them. */
function reliefOpacity({ slope, terrain, dark }: TopoLook) {
  if (slope) return terrain ? 0.46 : 0.38;
  if (!terrain) return 0.25;
  return dark ? 0.6 : byZoom({ 13: 1, 16: 0.62 });
}

function reliefLayer(look: TopoLook): LayerSpecification {
  return {
    id: 'relief',
    type: 'raster',
    source: 'relief',
    paint: {
      'raster-opacity': reliefOpacity(look),
      'raster-fade-duration': 0,
      ...(look.dark && {
        'raster-contrast': 0.75,
        'raster-brightness-max': look.slope ? 0.2 : 0.14,
        'raster-saturation': -0.6,
      }),
    },
  };
}

export const groundLayers = (look: TopoLook): LayerSpecification[] =>
  look.slope ? [slopeLayer(look), reliefLayer(look)] : [reliefLayer(look)];
