import { Brush, MATERIALS } from './colours';
import { grainDown } from './grain';
import { PixelColumn } from './pixelColumn';
import { VIEW_HEIGHT, VIEW_WIDTH, type PaintedSheet } from './sheet';
import type { GroundSurface } from './surface';

/** Even a wall keeps snow on its ledges, so bareness counts only up to `mostBare`. */
const CRAGS = { mostBare: 0.17, raggedness: 0.36, crispness: 11, fromBareness: -0.42 };
/** How strongly the grain catches the light. */
const FACETS = { onRock: 1.9, onSnow: 0.5 };

/** Paints the land and the sky behind it. */
export function paintGround(surface: GroundSurface): PaintedSheet {
  const sheet = {
    rgba: new Uint8ClampedArray(VIEW_WIDTH * VIEW_HEIGHT * 4).fill(255),
    depthsM: new Float32Array(VIEW_WIDTH * VIEW_HEIGHT),
  };
  const column = new PixelColumn(surface);
  const brush = new Brush();
  for (let x = 0; x < VIEW_WIDTH; x++) {
    column.moveTo(x);
    paintColumn(sheet, x, column, brush);
  }
  return sheet;
}

function paintColumn(
  { rgba, depthsM }: PaintedSheet,
  x: number,
  column: PixelColumn,
  brush: Brush,
): void {
  const { snow, rock, underlay, haze, sky } = MATERIALS;
  const [width, height] = [VIEW_WIDTH, VIEW_HEIGHT];
  const [grain, sunwardGrain] = [grainDown(x), grainDown(x + Math.sign(column.surface.sun.right))];
  for (let y = 0, pixel = x; y < height; y++, pixel += width) {
    const coverage = column.coverage[y]!;
    if (coverage > 0) {
      const light = column.light[y]! / coverage;
      const darkness = column.darkness[y]! / coverage;
      const bareness = Math.min(CRAGS.mostBare, column.bareness[y]! / coverage - darkness);
      if (bareness > CRAGS.fromBareness) {
        const facet = (grain[y]! - sunwardGrain[y]!) * (0.2 + light);
        const bared = 0.5 + (bareness + CRAGS.raggedness * grain[y]!) * CRAGS.crispness;
        brush.mix(snow, light + FACETS.onSnow * facet * (bareness - CRAGS.fromBareness), 1);
        if (bared > 0) brush.mix(rock, light + FACETS.onRock * facet, Math.min(1, bared));
      } else {
        brush.mix(snow, light, 1);
      }
      if (darkness > 0) brush.mix(underlay, light, darkness);
      brush.mix(haze, column.haze[y]! / coverage, column.haze[y]! / coverage);
    }
    brush.mix(sky, y / height, 1 - coverage + column.mist[y]!);
    rgba[pixel * 4] = brush.red;
    rgba[pixel * 4 + 1] = brush.green;
    rgba[pixel * 4 + 2] = brush.blue;
    depthsM[pixel] = column.depthsM[y]!;
  }
}
