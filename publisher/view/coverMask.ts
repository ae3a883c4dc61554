import { boundsOf, type Bounds, type Vertex } from '@core/geo/coordinates';
import { METRES_PER_LATITUDE, metresPerLongitude } from '@core/geo/sphere';
import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { Position } from 'geojson';
import { readCover, type CoverFeature } from '../terrain/cover';
import type { TerrainSource } from '../terrain/ground';

const FINEST_CELL_M = 8;
const MOST_CELLS_ACROSS = 4096;
const LINE_WIDTH_M = 13;

/** Red says that trees stand there, and green how much darker than open snow the ground is. */
const INKS = { forest: 'rgb(255, 95, 0)', water: 'rgb(0, 70, 0)', roads: 'rgb(0, 140, 0)' };

/** Forest, water and roads on a grid in shared memory, row by row from the north-west. */
export interface CoverMask {
  bounds: Bounds;
  width: number;
  height: number;
  trees: Uint8Array;
  darkness: Uint8Array;
}

export async function drawCoverMask(files: TerrainSource['cover']): Promise<CoverMask> {
  const layers = await Promise.all(
    (['forest', 'water', 'roads'] as const).map(async (layer) => ({
      ink: INKS[layer],
      features: files[layer] ? await readCover(files[layer]) : [],
    })),
  );
  const mask = blankMaskOver(layers.flatMap(({ features }) => features));
  if (mask.trees.length === 0) return mask;

  const canvas = createCanvas(mask.width, mask.height);
  const pen = canvas.getContext('2d');
  pen.fillRect(0, 0, mask.width, mask.height);
  pen.lineWidth =
    (LINE_WIDTH_M * mask.height) / ((mask.bounds.north - mask.bounds.south) * METRES_PER_LATITUDE);
  for (const { ink, features } of layers) {
    pen.fillStyle = pen.strokeStyle = ink;
    for (const feature of features) if (!feature.properties.tunnel) drawFeature(pen, feature, mask);
  }
  const rgba = canvas.data();
  for (let cell = 0; cell < mask.trees.length; cell++) {
    mask.trees[cell] = rgba[cell * 4]!;
    mask.darkness[cell] = rgba[cell * 4 + 1]!;
  }
  return mask;
}

const pathsOf = ({ geometry }: CoverFeature): Position[][] =>
  geometry.type === 'Polygon' ? geometry.coordinates : [geometry.coordinates];

function blankMaskOver(features: CoverFeature[]): CoverMask {
  const bounds = boundsOf(
    features
      .flatMap(pathsOf)
      .flat()
      .map(([lon, lat]): Vertex => [lat!, lon!]),
  );
  const widthM = Math.max(0, bounds.east - bounds.west) * metresPerLongitude(bounds.south);
  const heightM = Math.max(0, bounds.north - bounds.south) * METRES_PER_LATITUDE;
  const cellM = Math.max(FINEST_CELL_M, Math.max(widthM, heightM) / MOST_CELLS_ACROSS);
  const [width, height] = [Math.ceil(widthM / cellM), Math.ceil(heightM / cellM)];
  const layer = () => new Uint8Array(new SharedArrayBuffer(width * height));
  return { bounds, width, height, trees: layer(), darkness: layer() };
}

function drawFeature(
  pen: SKRSContext2D,
  feature: CoverFeature,
  { bounds, width, height }: CoverMask,
): void {
  const { west, south, east, north } = bounds;
  pen.beginPath();
  for (const path of pathsOf(feature)) {
    path.forEach(([lon, lat], at) =>
      pen[at === 0 ? 'moveTo' : 'lineTo'](
        ((lon! - west) / (east - west)) * width,
        ((north - lat!) / (north - south)) * height,
      ),
    );
  }
  if (feature.geometry.type === 'Polygon') pen.fill('evenodd');
  else pen.stroke();
}
