import { Brush, MATERIALS } from './colours';
import { RAY_SPACING_PX } from './fan';
import { groundColourer, type GroundColourer } from './groundColour';
import { VIEW_HEIGHT, VIEW_WIDTH, type PaintedSheet } from './sheet';
import type { GroundSurface } from './surface';

/** One column of pixels. Colours are weighted by how much of the pixel they cover. */
interface Column {
  rgb: Float32Array;
  depthsM: Float32Array;
}

/** Paints the land and the sky behind it. */
export function paintGround(surface: GroundSurface): PaintedSheet {
  const sheet = {
    rgba: new Uint8ClampedArray(VIEW_WIDTH * VIEW_HEIGHT * 4).fill(255),
    depthsM: new Float32Array(VIEW_WIDTH * VIEW_HEIGHT),
  };
  const column = { rgb: new Float32Array(VIEW_HEIGHT * 3), depthsM: new Float32Array(VIEW_HEIGHT) };
  const brush = new Brush();
  const colourGround = groundColourer(surface, brush);
  for (let x = 0; x < VIEW_WIDTH; x++) {
    column.rgb.fill(0);
    column.depthsM.fill(Infinity);
    const skylineY = paintLand(column, x, surface, colourGround, brush);
    paintSky(column, skylineY, brush);
    transfer(column, x, sheet);
  }
  return sheet;
}

/** Works from near to far, painting only what rises above all that came before. */
function paintLand(
  column: Column,
  x: number,
  { fan }: GroundSurface,
  colourGround: GroundColourer,
  brush: Brush,
): number {
  const { viewpoint, depthsM, altitudesM } = fan;
  const steps = depthsM.length;
  const ray = Math.floor(x / RAY_SPACING_PX);
  const across = (x + 0.5) / RAY_SPACING_PX - ray;
  let skylineY = column.depthsM.length;
  let nearY = skylineY;
  for (let step = 1, node = ray * steps + 1; step < steps && skylineY > 0; step++, node++) {
    const altitudeM = altitudesM[node]! + (altitudesM[node + steps]! - altitudesM[node]!) * across;
    const farY = viewpoint.yOf(altitudeM, depthsM[step]!);
    while (farY < skylineY && skylineY > 0) {
      const y = Math.ceil(skylineY) - 1;
      const topY = farY > y ? farY : y;
      colourGround(x, y, node - 1, across, (nearY - (topY + skylineY) / 2) / (nearY - farY));
      dab(column, y, brush, skylineY - topY);
      column.depthsM[y] = depthsM[step]!;
      skylineY = topY;
    }
    nearY = farY;
  }
  return skylineY;
}

function paintSky(column: Column, skylineY: number, brush: Brush): void {
  const { sky } = MATERIALS;
  for (let y = 0; y < skylineY; y++) {
    brush.mix(sky, y / column.depthsM.length, 1);
    dab(column, y, brush, Math.min(1, skylineY - y));
  }
}

function dab({ rgb }: Column, y: number, brush: Brush, coverage: number): void {
  rgb[y * 3]! += brush.red * coverage;
  rgb[y * 3 + 1]! += brush.green * coverage;
  rgb[y * 3 + 2]! += brush.blue * coverage;
}

function transfer({ rgb, depthsM }: Column, x: number, sheet: PaintedSheet): void {
  const width = sheet.depthsM.length / depthsM.length;
  for (let y = 0, pixel = x; y < depthsM.length; y++, pixel += width) {
    sheet.rgba[pixel * 4] = rgb[y * 3]!;
    sheet.rgba[pixel * 4 + 1] = rgb[y * 3 + 1]!;
    sheet.rgba[pixel * 4 + 2] = rgb[y * 3 + 2]!;
    sheet.depthsM[pixel] = depthsM[y]!;
  }
}
