import { boundsOf, lineSchema, type Line } from '@core/geo/coordinates';
import type { GeoTIFFImage } from 'geotiff';
import { gridOf, type Grid } from './grids';
import { latticeOver, type Lattice } from './lattice';
import { terrainErrors } from './terrainErrors';

const USER_DEFINED = 32767;
const GEOGRAPHIC_MODEL = 2;
const PIXEL_IS_POINT = 2;
const RIM_STEPS = 32;
const WIDEST_DEG = 15;

/** east = a·x + b·y + c and north = d·x + e·y + f, for x and y in cells. */
type Affine = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f', number>;

function gridOfImage(image: GeoTIFFImage, file: string): Grid {
  const keys = image.getGeoKeys();
  // A projected file also names the geographic system under it, which is not its grid.
  const isGeographic = (keys?.GTModelTypeGeoKey ?? GEOGRAPHIC_MODEL) === GEOGRAPHIC_MODEL;
  const code = Number(keys?.ProjectedCSTypeGeoKey ?? (isGeographic && keys?.GeographicTypeGeoKey));
  if (!code || code === USER_DEFINED) throw terrainErrors.unnamedGrid(file);
  const grid = gridOf(code);
  if (!grid) throw terrainErrors.unknownGrid(file, code);
  return grid;
}

async function affineOf({ fileDirectory }: GeoTIFFImage, file: string): Promise<Affine> {
  const matrix = await fileDirectory.loadValue('ModelTransformation');
  if (matrix) {
    const [a = 0, b = 0, , c = 0, d = 0, e = 0, , f = 0] = matrix;
    return { a, b, c, d, e, f };
  }
  const scale = await fileDirectory.loadValue('ModelPixelScale');
  const tiePoint = await fileDirectory.loadValue('ModelTiepoint');
  if (!scale || !tiePoint) throw terrainErrors.unnamedGrid(file);
  const [across = 0, down = 0] = scale;
  const [x = 0, y = 0, , east = 0, north = 0] = tiePoint;
  return { a: across, b: 0, c: east - x * across, d: 0, e: -down, f: north + y * down };
}

/** Where a GeoTIFF's cells lie on the earth. */
export async function placeImage(image: GeoTIFFImage, file: string): Promise<Lattice> {
  const grid = gridOfImage(image, file);
  const { a, b, c, d, e, f } = await affineOf(image, file);
  const determinant = a * e - b * d;
  // Such a file ties its coordinates to the first cell's centre instead of its corner.
  const shift = image.getGeoKeys()?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;

  const rim: Line = rimOf(image.getWidth(), image.getHeight()).map(([column, row]) => {
    const [x, y] = [column - shift, row - shift];
    const [lon, lat] = grid.inverse([a * x + b * y + c, d * x + e * y + f]);
    return [lat, lon];
  });
  const bounds = boundsOf(rim);
  const spanDeg = Math.max(bounds.east - bounds.west, bounds.north - bounds.south);
  if (!determinant || !lineSchema.safeParse(rim).success) throw terrainErrors.misplaced(file);
  if (spanDeg > WIDEST_DEG) throw terrainErrors.modelTooLarge(file);

  return latticeOver(bounds, (lat, lon) => {
    const [east, north] = grid.forward([lon, lat]);
    return [
      (e * (east - c) - b * (north - f)) / determinant + shift,
      (a * (north - f) - d * (east - c)) / determinant + shift,
    ];
  });
}

/** Points all along the sides, which bulge once projected. */
function rimOf(width: number, height: number): [number, number][] {
  const shares = Array.from({ length: RIM_STEPS + 1 }, (_, step) => step / RIM_STEPS);
  return shares.flatMap((share): [number, number][] => [
    [share * width, 0],
    [share * width, height],
    [0, share * height],
    [width, share * height],
  ]);
}
