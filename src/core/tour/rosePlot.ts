import type { SteepGround } from '../content/terrain';
import { ASPECTS } from '../geo/aspect';
import { groundKind } from './legProfile';

const SECTOR = (2 * Math.PI) / ASPECTS.length;
/** An empty middle leaves the innermost cells wide enough for a figure. */
const HUB_SHARE = 0.18;

/**
 * A mountain seen from above, around (0, 0): north is up, and the highest band is the innermost
 * ring, as in the diagrams that tourers know from the bulletin.
 */
export function rosePlot(rose: SteepGround['rose'], radius: number) {
  const hub = radius * HUB_SHARE;
  const ringWidth = (radius - hub) / rose.length;
  const place = (sector: number, reach: number) => ({
    x: reach * Math.sin(sector * SECTOR),
    y: -reach * Math.cos(sector * SECTOR),
  });

  function cellPath(sector: number, inner: number, outer: number): string {
    const corner = (side: number, reach: number) => {
      const { x, y } = place(sector + side / 2, reach);
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    };
    const clockwise = `M${corner(-1, outer)}A${outer} ${outer} 0 0 1 ${corner(1, outer)}`;
    return `${clockwise}L${corner(1, inner)}A${inner} ${inner} 0 0 0 ${corner(-1, inner)}Z`;
  }

  const rings = rose.map((band, at) => ({ ...band, outer: radius - at * ringWidth }));
  return {
    place,
    cells: rings.flatMap(({ steepestDeg, outer }) =>
      ASPECTS.map((aspect, sector) => {
        const slopeDeg = steepestDeg[aspect];
        return {
          slopeDeg,
          ground: slopeDeg === undefined ? 'belowSteep' : groundKind(slopeDeg),
          path: cellPath(sector, outer - ringWidth, outer),
          middle: place(sector, outer - ringWidth / 2),
        } as const;
      }),
    ),
    /** The altitude of each circle. */
    circles: [
      ...rings.map(({ fromM, outer }) => ({ altitudeM: fromM, reach: outer })),
      ...rose.slice(-1).map(({ toM }) => ({ altitudeM: toM, reach: hub })),
    ],
  };
}
