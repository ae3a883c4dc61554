import { colourRamp, RAMP_STEPS, type ColourStop } from '../colourRamp';

/** Colours along a scale from 0 to 1, as red, green and blue for each step. */
type ColourRamp = Float32Array;

const ramp = (...stops: ColourStop[]): ColourRamp => Float32Array.from(colourRamp(stops));

/** From the blue of the sky's light alone to a low, warm sun full on. */
export const MATERIALS = {
  snow: ramp(
    [0, 98, 128, 184],
    [0.2, 146, 173, 216],
    [0.36, 186, 199, 228],
    [0.54, 222, 222, 234],
    [0.74, 246, 237, 229],
    [1, 255, 251, 238],
  ),
  rock: ramp([0, 34, 44, 70], [0.2, 60, 70, 98], [0.6, 92, 88, 98], [1, 158, 140, 126]),
  needles: ramp([0, 30, 50, 74], [0.3, 44, 68, 84], [0.65, 74, 98, 92], [1, 160, 168, 150]),
  /** What shows through the snow in woods, on ice and on roads. */
  underlay: ramp([0, 40, 62, 96], [1, 118, 140, 154]),
  /** From the top of the picture to its foot. */
  sky: ramp(
    [0, 52, 110, 190],
    [0.14, 92, 148, 212],
    [0.28, 160, 196, 232],
    [0.4, 212, 224, 239],
    [1, 222, 230, 242],
  ),
  /** From thin to thick. */
  haze: ramp([0, 160, 188, 228], [1, 200, 216, 238]),
};

/** One colour that is mixed again and again, so that painting allocates nothing. */
export class Brush {
  red = 0.5;
  green = 0.5;
  blue = 0.5;

  /** Replaces `share` of the colour with a ramp's colour at `at`. */
  mix(colours: ColourRamp, at: number, share: number): void {
    const index = ((at <= 0 ? 0 : at >= 1 ? RAMP_STEPS : at * RAMP_STEPS) | 0) * 3;
    this.red += (colours[index]! - this.red) * share;
    this.green += (colours[index + 1]! - this.green) * share;
    this.blue += (colours[index + 2]! - this.blue) * share;
  }
}
