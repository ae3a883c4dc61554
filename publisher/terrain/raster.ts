/** Values row by row, NaN where there are none. */
export interface Raster {
  width: number;
  height: number;
  values: Float32Array;
}

/** In shared memory, so that it reaches a worker without being copied. */
export function sharedRaster(width: number, height: number): Raster {
  const bytes = width * height * Float32Array.BYTES_PER_ELEMENT;
  return { width, height, values: new Float32Array(new SharedArrayBuffer(bytes)) };
}

/** Positions in cells from a raster's corner. */
export interface Positions {
  x: Float64Array;
  y: Float64Array;
}

/**
 * Writes the bicubic (Catmull-Rom) value at each position. At the rim and beside missing values
 * it is the cell's own value, and outside the raster NaN. Many positions go in one call because
 * this is the inner loop of every tile and picture.
 */
export function smoothValues({ width, height, values }: Raster, at: Positions, out: Float64Array) {
  for (let point = 0; point < out.length; point++) {
    const x = at.x[point]!;
    const y = at.y[point]!;
    let value = NaN;
    if (x >= 1.5 && y >= 1.5 && x < width - 1.5 && y < height - 1.5) {
      const left = (x - 1.5) | 0;
      const top = (y - 1.5) | 0;
      const t = x - 1.5 - left;
      const w0 = -0.5 * t * (1 - t) * (1 - t);
      const w3 = -0.5 * t * t * (1 - t);
      const w2 = t + w0 - 2 * w3;
      const w1 = 1 - w0 - w2 - w3;
      const a = top * width + left;
      const b = a + width;
      const c = b + width;
      const d = c + width;
      value = catmullRom(
        values[a]! * w0 + values[a + 1]! * w1 + values[a + 2]! * w2 + values[a + 3]! * w3,
        values[b]! * w0 + values[b + 1]! * w1 + values[b + 2]! * w2 + values[b + 3]! * w3,
        values[c]! * w0 + values[c + 1]! * w1 + values[c + 2]! * w2 + values[c + 3]! * w3,
        values[d]! * w0 + values[d + 1]! * w1 + values[d + 2]! * w2 + values[d + 3]! * w3,
        y - 1.5 - top,
      );
    }
    if (Number.isNaN(value) && x >= 0 && y >= 0 && x < width && y < height) {
      value = values[(y | 0) * width + (x | 0)]!;
    }
    out[point] = value;
  }
}

const catmullRom = (a: number, b: number, c: number, d: number, t: number) =>
  b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));

const onePosition = { x: new Float64Array(1), y: new Float64Array(1) };
const oneValue = new Float64Array(1);

export function smoothValueAt(raster: Raster, x: number, y: number): number {
  onePosition.x[0] = x;
  onePosition.y[0] = y;
  smoothValues(raster, onePosition, oneValue);
  return oneValue[0]!;
}

/** The means of whole blocks of `factor` × `factor` cells. A block with a gap has no value. */
export function averaged(source: Raster, factor: number): Raster {
  const result = sharedRaster(
    Math.floor(source.width / factor),
    Math.floor(source.height / factor),
  );
  for (let row = 0, at = 0; row < result.height; row++) {
    for (let column = 0; column < result.width; column++, at++) {
      let sum = 0;
      for (let down = 0; down < factor; down++) {
        const first = (row * factor + down) * source.width + column * factor;
        for (let cell = first; cell < first + factor; cell++) sum += source.values[cell]!;
      }
      result.values[at] = sum / (factor * factor);
    }
  }
  return result;
}
