type Stop = [at: number, red: number, green: number, blue: number];

const RAMP_STEPS = 1024;

/** Colours along a scale from 0 to 1, as red, green and blue for each step. */
export type ColourRamp = Float32Array;

function ramp(...stops: Stop[]): ColourRamp {
  return Float32Array.from({ length: (RAMP_STEPS + 1) * 3 }, (_, index) => {
    const [at, channel] = [Math.floor(index / 3) / RAMP_STEPS, 1 + (index % 3)];
    const next = Math.max(
      1,
      stops.findIndex((stop) => stop[0] >= at),
    );
    const [from, to] = [stops[next - 1]!, stops[next]!];
    return from[channel]! + ((to[channel]! - from[channel]!) * (at - from[0])) / (to[0] - from[0]);
  });
}

/** From the blue of the sky's light alone to a low, warm sun full on. */
export const MATERIALS = {
  snow: ramp(
    [0, 104, 134, 188],
    [0.2, 152, 178, 219],
    [0.34, 198, 206, 231],
    [0.5, 237, 232, 234],
    [0.68, 253, 245, 234],
    [1, 255, 253, 245],
  ),
  rock: ramp([0, 40, 50, 76], [0.2, 68, 78, 106], [0.5, 112, 104, 108], [1, 190, 166, 140]),
  needles: ramp([0, 20, 38, 54], [0.3, 34, 58, 66], [0.7, 72, 94, 74], [1, 168, 172, 146]),
  /** What shows through the snow in woods, on ice and on roads. */
  underlay: ramp([0, 48, 72, 108], [1, 124, 142, 160]),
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

/** How much air veils each depth. It thickens behind the summit, which sets the mountain off. */
export const hazeAlong = (depthsM: Float32Array, summitDepthM: number): Float32Array =>
  depthsM.map((depthM) => {
    const before = 0.13 * (Math.min(depthM, summitDepthM) / summitDepthM) ** 2;
    return 1 - Math.exp(-before - Math.max(0, depthM - summitDepthM) / 9000);
  });
