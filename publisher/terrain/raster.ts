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

const catmullRom = (a: number, b: number, c: number, d: number, t: number) =>
  b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));

/**
 * The bicubic value at a position in cells from the raster's corner. At the rim and beside
 * missing values it is the cell's own value, and outside the raster NaN.
 */
export function smoothValueAt({ width, height, values }: Raster, x: number, y: number): number {
  if (!(x >= 0 && y >= 0 && x < width && y < height)) return NaN;
  const left = (x - 1.5) | 0;
  const top = (y - 1.5) | 0;
  if (x >= 1.5 && y >= 1.5 && left + 3 < width && top + 3 < height) {
    const across = x - 1.5 - left;
    const a = top * width + left;
    const b = a + width;
    const c = b + width;
    const d = c + width;
    const value = catmullRom(
      catmullRom(values[a]!, values[a + 1]!, values[a + 2]!, values[a + 3]!, across),
      catmullRom(values[b]!, values[b + 1]!, values[b + 2]!, values[b + 3]!, across),
      catmullRom(values[c]!, values[c + 1]!, values[c + 2]!, values[c + 3]!, across),
      catmullRom(values[d]!, values[d + 1]!, values[d + 2]!, values[d + 3]!, across),
      y - 1.5 - top,
    );
    if (!Number.isNaN(value)) return value;
  }
  return values[(y | 0) * width + (x | 0)]!;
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
