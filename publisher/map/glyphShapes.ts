import { MAP_SIGNS } from '@core/map/topo/tileFormat';

/** MapLibre's fixed layout of a glyph's distance field. */
export const FIELD = { fontSize: 24, buffer: 3, radius: 8, cutoff: 0.25 };

/** Sizes are in pixels and leave out the field's buffer. `glyphTop` is above the baseline. */
export interface Glyph {
  data: Uint8ClampedArray;
  glyphWidth: number;
  glyphHeight: number;
  glyphLeft: number;
  glyphTop: number;
  glyphAdvance: number;
}

/** The distance to a shape's outline, negative inside it, from its centre with y upward. */
type Shape = (x: number, y: number) => number;

const SIGN_PIXELS = 20;

/** The height above the baseline of the middle of a line of text. */
const LINE_MIDDLE = 9;

const SIGN_SHAPES: Record<string, Shape> = {
  [MAP_SIGNS.summit]: (x, y) => Math.max(-y - 6, 0.866 * Math.abs(x) + 0.5 * y - 4.2),
  [MAP_SIGNS.hut]: (x, y) =>
    Math.max(-y - 7, Math.abs(x) - 7, Math.SQRT1_2 * (Math.abs(x) + y) - 6.2),
  // Two arcs back to back: the customary sign for a saddle.
  [MAP_SIGNS.pass]: (x, y) =>
    Math.max(Math.abs(Math.hypot(Math.abs(x) - 12, y) - 8.8) - 1.3, Math.abs(x) - 7.5),
};

/** Null for any character but the map's own signs. */
export function signGlyph(character: string): Glyph | null {
  const shape = SIGN_SHAPES[character];
  if (!shape) return null;
  const side = SIGN_PIXELS + 2 * FIELD.buffer;
  const middle = (side - 1) / 2;
  const data = Uint8ClampedArray.from({ length: side * side }, (_, at) => {
    const distance = shape((at % side) - middle, middle - Math.floor(at / side));
    return 255 * (1 - FIELD.cutoff - distance / FIELD.radius);
  });
  return {
    data,
    glyphWidth: SIGN_PIXELS,
    glyphHeight: SIGN_PIXELS,
    glyphLeft: 0,
    glyphTop: LINE_MIDDLE + SIGN_PIXELS / 2,
    glyphAdvance: SIGN_PIXELS,
  };
}
