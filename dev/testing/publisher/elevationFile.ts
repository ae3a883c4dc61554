import type { GeoPoint } from '@core/geo/coordinates';
import { METRES_PER_LATITUDE, metresFrom, metresPerLongitude } from '@core/geo/sphere';
import { writeArrayBuffer, type GeotiffWriterMetadata } from 'geotiff';
import { writeFile } from 'node:fs/promises';
import { gridOf } from '../../../publisher/terrain/grids';
import type { ElevationFile } from '../../../publisher/terrain/ground';

interface MadeUpGround {
  centre: GeoPoint;
  /** By the distance from the centre, to true east and north. */
  heightM: (eastM: number, northM: number) => number;
  epsgCode?: number;
  cellM?: number;
  cells?: number;
  tags?: GeotiffWriterMetadata;
}

/** Writes a square GeoTIFF of ground whose shape is known. */
export async function writeElevationFile(
  path: string,
  ground: MadeUpGround,
): Promise<ElevationFile> {
  const { centre, heightM, epsgCode = 4326, cellM = 10, cells = 60, tags } = ground;
  const grid = gridOf(epsgCode)!;
  const inDegrees = epsgCode === 4326;
  const across = cellM / (inDegrees ? metresPerLongitude(centre.lat) : 1);
  const down = cellM / (inDegrees ? METRES_PER_LATITUDE : 1);
  const [middleX, middleY] = grid.forward([centre.lon, centre.lat]);
  const [left, top] = [middleX - (cells / 2) * across, middleY + (cells / 2) * down];

  const values = Float32Array.from({ length: cells * cells }, (_, at) => {
    const [column, row] = [(at % cells) + 0.5, Math.floor(at / cells) + 0.5];
    const [lon, lat] = grid.inverse([left + column * across, top - row * down]);
    return heightM(...metresFrom(centre, { lat, lon }));
  });
  const bytes = writeArrayBuffer(values, {
    width: cells,
    height: cells,
    ModelPixelScale: [across, down, 0],
    ModelTiepoint: [0, 0, 0, left, top, 0],
    ...(inDegrees
      ? { GTModelTypeGeoKey: 2, GeographicTypeGeoKey: epsgCode }
      : { GTModelTypeGeoKey: 1, ProjectedCSTypeGeoKey: epsgCode }),
    ...tags,
  });
  await writeFile(path, new Uint8Array(bytes));
  return { path, resolutionM: cellM, bareEarth: true };
}
