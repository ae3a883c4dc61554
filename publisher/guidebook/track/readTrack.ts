import type { Bounds } from '@core/geo/coordinates';
import { greatCircleM } from '@core/geo/sphere';
import { GuideError } from '../../problem';
import type { Ground } from '../../terrain/ground';
import { requireInRegion } from '../regionBounds';
import type { Reporter } from '../reporter';
import type { SourceFile } from '../sourceFolder';
import { cadenceOf } from './cadence';
import { checkGaps } from './gaps';
import { readGpxPoints } from './gpx';
import { onGround, withOwnHeights } from './heights';
import { withoutJitter, withoutPauses } from './pauses';
import { settleSpikes } from './spikes';
import type { TrackPoint } from './trackPoint';

const SHORTEST_LINE_M = 20;
const THE_LINE = { de: 'Der Track', en: 'The line' };

export interface Surroundings {
  bounds: Bounds;
  ground: Ground | null;
}

/** A GPX file as one clean line, with the terrain's heights or else its own. */
export function readTrack(
  file: SourceFile,
  { bounds, ground }: Surroundings,
  report: Reporter,
): TrackPoint[] {
  const raw = partsOf(file);
  const cadence = cadenceOf(raw.flat());
  const settled = raw.map((part) => settleSpikes(part, cadence, report));
  const clean = cadence ? settled.map(withoutJitter).map(withoutPauses) : settled;
  const parts = clean.filter((part) => part.length > 0);
  const points = parts.flat();
  if (!points.some((point) => greatCircleM(points[0]!, point) >= SHORTEST_LINE_M)) {
    throw new GuideError({
      de: 'Die Datei enthält keine Linie. Exportiere einen Track oder eine Route, nicht nur Wegpunkte.',
      en: 'The file holds no line. Export a track or a route, not just waypoints.',
    });
  }
  for (const point of points) requireInRegion(point, bounds, THE_LINE);
  checkGaps(parts, cadence, report);
  return ground ? onGround(points, ground) : withOwnHeights(points);
}

/** Where a file has both, the route is only a rough copy of the track. */
function partsOf(file: SourceFile): TrackPoint[][] {
  const { segments, routes } = readGpxPoints(file);
  const parts = segments.some((points) => points.length > 0) ? segments : routes;
  // Devices write 0, 0 while they have no fix.
  return parts.map((points) => points.filter(({ lat, lon }) => lat !== 0 || lon !== 0));
}
