import type { Line } from '../../geo/coordinates';
import { SCENE_INK } from './ink';

export interface Stroke {
  id: string;
  line: Line;
  colour: string;
  widthDp: number;
  /** The lengths of a dash and of a gap. Absent for a solid line. */
  dashDp?: [number, number];
}

interface RouteLines {
  ascentLine: Line;
  descentLine: Line;
}

/** From bottom to top. Most descents lie on the ascent, so the dashes come last and both read. */
export function routeStrokes({ ascentLine, descentLine }: RouteLines, slope: boolean): Stroke[] {
  const { pale, dark, descent, ascent, ascentEdge, ascentOverSlopes } = SCENE_INK;
  return [
    { id: 'descent-bed', line: descentLine, colour: pale, widthDp: 5.5 },
    { id: 'ascent-edge', line: ascentLine, colour: slope ? dark : ascentEdge, widthDp: 7.5 },
    { id: 'ascent', line: ascentLine, colour: slope ? ascentOverSlopes : ascent, widthDp: 5.5 },
    { id: 'descent', line: descentLine, colour: descent, widthDp: 2.25, dashDp: [6, 6] },
  ];
}
