import contours from 'maplibre-contour';
import { clamped } from '@core/numbers';
import type { Ground } from '../terrain/ground';
import { placeAt, type Dot, type Frame } from './frame';

/** Heights at the corners of square cells that cover a frame, row by row. NaN where unknown. */
export interface HeightField {
  columns: number;
  rows: number;
  /** The side of a cell, in the frame's units. */
  cell: number;
  heightsM: Float32Array;
}

/** The tracer answers in whole numbers, so it is asked for hundredths of a cell. */
const PRECISION = 100;

export function heightFieldOf(frame: Frame, cell: number, ground: Ground): HeightField {
  const columns = Math.ceil(frame.width / cell) + 1;
  const rows = Math.ceil(frame.height / cell) + 1;
  const heightsM = new Float32Array(columns * rows).map((_, at) => {
    const { lat, lon } = placeAt(frame, {
      x: (at % columns) * cell,
      y: Math.floor(at / columns) * cell,
    });
    return ground.altitudeM(lat, lon) ?? NaN;
  });
  return { columns, rows, cell, heightsM };
}

/** Beyond the rim, the rim's height. */
export const heightIn = ({ columns, rows, heightsM }: HeightField, column: number, row: number) =>
  heightsM[clamped(row, 0, rows - 1) * columns + clamped(column, 0, columns - 1)]!;

export function softened(field: HeightField): HeightField {
  const along = (from: HeightField, east: number, south: number): HeightField => ({
    ...from,
    heightsM: from.heightsM.map((heightM, at) => {
      const [column, row] = [at % from.columns, Math.floor(at / from.columns)];
      const before = heightIn(from, column - east, row - south);
      return (before + 2 * heightM + heightIn(from, column + east, row + south)) / 4;
    }),
  });
  return along(along(field, 1, 0), 0, 1);
}

/** Contour lines at `throughM` and at every `intervalM` above and below it, in the frame's units. */
export function contourLines(field: HeightField, intervalM: number, throughM = 0) {
  const { columns, rows, cell } = field;
  const tile = new contours.HeightTile(columns, rows, (x, y) => heightIn(field, x, y) - throughM);
  const levels = contours.generateIsolines(intervalM, tile, (columns - 1) * PRECISION, 0);
  const dotsOf = (flat: number[]): Dot[] =>
    Array.from({ length: flat.length / 2 }, (_, at) => ({
      x: (flat[2 * at]! * cell) / PRECISION,
      y: (flat[2 * at + 1]! * cell) / PRECISION,
    }));
  return Object.values(levels).flat().map(dotsOf);
}
