import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { STEEPNESS_CLASSES } from '../slopeClasses';
import { HATCH_IMAGE } from './hatch';
import type { TopoLook } from './palette';
import { byZoom } from './styleParts';
import { SLOPE_VALUES } from './tileFormat';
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

function reliefOpacity({ slope, terrain }: TopoLook) {
  if (slope) return terrain ? 0.48 : 0.38;
  return terrain ? byZoom({ 13: 1, 16: 0.75 }) : 0.22;
}

function reliefLayer(look: TopoLook): LayerSpecification {
  return {
    id: 'relief',
    type: 'raster',
    source: 'relief',
    paint: {
      'raster-opacity': reliefOpacity(look),
      'raster-fade-duration': 0,
      ...(look.dark && { 'raster-brightness-max': 0.3, 'raster-saturation': 0.2 }),
    },
  };
}

export const groundLayers = (look: TopoLook): LayerSpecification[] =>
  look.slope ? [slopeLayer(look), reliefLayer(look)] : [reliefLayer(look)];
