import { SKETCH_SIDE, type Sketch } from '@core/content/tour';
import { pointOf } from '@core/geo/coordinates';
import { retracesAscent } from '@core/geo/retrace';
import type { Ground } from '../terrain/ground';
import { dotsIn, frameAround, type Frame } from './frame';
import { contourLines, heightFieldOf, heightIn, softened } from './heightField';
import { curvedPath, straightPath } from './svgPaths';
import type { TourShape } from './tourShape';

const MARGIN = 18;
const CELL = 4;
const ROUTE_TOLERANCE = 1.4;
const CONTOUR_TOLERANCE = 1;
const SUMMIT_ACROSS_M = 1100;

/** Every card is in the list's database, so a sketch may not grow with the ruggedness of the land. */
const CONTOUR_BYTES = 520;
const LEVEL_COUNTS = [7, 6, 5, 4, 3];

/** A line through fewer cells than this is a speck. */
const LEAST_DOTS = 9;

/** A tour's lines over faint contours. */
export function routeSketch(tour: TourShape, ground: Ground): Sketch {
  const lines = retracesAscent(tour) ? [tour.ascentLine] : [tour.ascentLine, tour.descentLine];
  const frame = frameAround(lines.flat(), SKETCH_SIDE, SKETCH_SIDE, MARGIN);
  const paths = lines.map((line) => straightPath(dotsIn(frame, line), ROUTE_TOLERANCE));
  return { contours: contoursIn(frame, ground), route: paths.join('') };
}

/** The mountain alone, at a fixed scale, so that nothing in it tells of the way up. */
export function summitRingsOf({ ascentLine }: TourShape, ground: Ground): string {
  const centre = pointOf(ascentLine.at(-1)!);
  const metresPerUnit = SUMMIT_ACROSS_M / SKETCH_SIDE;
  return contoursIn({ centre, metresPerUnit, width: SKETCH_SIDE, height: SKETCH_SIDE }, ground);
}

function contoursIn(frame: Frame, ground: Ground): string {
  const field = softened(softened(heightFieldOf(frame, CELL, ground)));
  const known = field.heightsM.filter((heightM) => !Number.isNaN(heightM));
  const reliefM = Math.max(...known) - Math.min(...known);
  if (reliefM < 1) return '';
  const middle = SKETCH_SIDE / CELL / 2;
  const centreM = heightIn(field, middle, middle) || 0;
  let paths: string[] = [];
  for (const levelCount of LEVEL_COUNTS) {
    const intervalM = reliefM / levelCount;
    // A level just below the centre gives a summit its innermost ring.
    paths = contourLines(field, intervalM, centreM - intervalM / 3)
      .filter((dots) => dots.length >= LEAST_DOTS)
      .map((dots) => curvedPath(dots, CONTOUR_TOLERANCE))
      .sort((one, other) => other.length - one.length);
    if (isSmallEnough(paths)) break;
  }
  while (!isSmallEnough(paths)) paths.pop();
  return paths.join('');
}

const isSmallEnough = (paths: string[]) => paths.join('').length <= CONTOUR_BYTES;
