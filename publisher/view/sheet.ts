export const VIEW_WIDTH = 1080;
export const VIEW_HEIGHT = 810;

/** A picture being painted, row by row from the top left. */
export interface PaintedSheet {
  rgba: Uint8ClampedArray;
  /** How far away the ground in each pixel is. Infinity for sky. */
  depthsM: Float32Array;
}
