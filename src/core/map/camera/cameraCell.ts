import type { Bounds } from '../../geo/coordinates';
import { fromMercator, toMercator, worldSideDp } from '../../geo/mercator';
import type { SceneCamera } from './camera';

const CELL_DP = 256;

/** The camera, so coarsely that it changes only now and then during a gesture. */
export interface CameraCell {
  zoom: number;
  column: number;
  row: number;
}

export function cellOf(camera: SceneCamera): CameraCell {
  // A view that was sent to zoom 12 may report 11.9999.
  const zoom = Math.floor(camera.zoom + 0.01);
  const { x, y } = toMercator(camera.centre);
  const cells = worldSideDp(zoom) / CELL_DP;
  return { zoom, column: Math.round(x * cells), row: Math.round(y * cells) };
}

/** All that a camera in the cell can show, whichever way it is turned. */
export function surroundingsOf({ zoom, column, row }: CameraCell, diagonalDp: number): Bounds {
  const cells = worldSideDp(zoom) / CELL_DP;
  const reach = diagonalDp / 2 / CELL_DP + 1;
  const from = fromMercator({ x: (column - reach) / cells, y: (row - reach) / cells });
  const to = fromMercator({ x: (column + reach) / cells, y: (row + reach) / cells });
  return { west: from.lon, north: from.lat, east: to.lon, south: to.lat };
}
