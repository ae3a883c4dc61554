import { steepnessClass } from '@core/map/slopeClasses';
import type { ColourRole } from '@ui/tokens';

/** Of the four colours, only the red of 40° is too dark for dark figures. */
export const inkOnSlope = (slopeDeg: number): ColourRole =>
  steepnessClass(slopeDeg)?.fromDeg === 40 ? 'onDarkSlope' : 'onSlope';
