import type { GeoPoint, Line } from '../geo/coordinates';
import { measured, pointAlong, type MeasuredLine } from '../geo/measuredLine';
import { METRES_PER_LATITUDE, metresPerLongitude } from '../geo/sphere';

/** The distance between the places on a course that the tracker chooses among. */
const STATION_STEP_M = 10;

interface Station extends GeoPoint {
  alongM: number;
}

/** A line in its direction of travel. */
export interface Course extends MeasuredLine {
  stations: Station[];
}

export function courseOf(line: Line): Course {
  const path = measured(line);
  const steps = Math.max(1, Math.round(path.lengthM / STATION_STEP_M));
  const stations = Array.from({ length: steps + 1 }, (_, step) => {
    const alongM = (path.lengthM * step) / steps;
    const { lat, lon } = pointAlong(path, alongM);
    return { lat, lon, alongM };
  });
  return { ...path, stations };
}

/** Where a line comes closest to a point, and how close. */
export function closestApproach({ line, alongM }: MeasuredLine, { lat, lon }: GeoPoint) {
  const eastScale = metresPerLongitude(lat);
  let fromX = (line[0]![1] - lon) * eastScale;
  let fromY = (line[0]![0] - lat) * METRES_PER_LATITUDE;
  let leastSquare = Infinity;
  let closestM = 0;

  for (let end = 1; end < line.length; end++) {
    const vertex = line[end]!;
    const stepX = (vertex[1] - lon) * eastScale - fromX;
    const stepY = (vertex[0] - lat) * METRES_PER_LATITUDE - fromY;
    const foot = -(fromX * stepX + fromY * stepY) / (stepX * stepX + stepY * stepY);
    const share = foot > 1 ? 1 : foot > 0 ? foot : 0;
    const x = fromX + stepX * share;
    const y = fromY + stepY * share;
    if (x * x + y * y < leastSquare) {
      leastSquare = x * x + y * y;
      closestM = alongM[end - 1]! + (alongM[end]! - alongM[end - 1]!) * share;
    }
    fromX += stepX;
    fromY += stepY;
  }
  return { alongM: closestM, offsetM: Math.sqrt(leastSquare) };
}
