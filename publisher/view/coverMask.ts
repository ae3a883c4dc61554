import { boundsOf, type Bounds, type Vertex } from '@core/geo/coordinates';
import { METRES_PER_LATITUDE, sidesM } from '@core/geo/sphere';
import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { Position } from 'geojson';
import { readCover, type CoverFeature } from '../terrain/cover';
import type { TerrainSource } from '../terrain/ground';

const FINEST_CELL_M = 8;
const MOST_CELLS_ACROSS = 4096;
const LINE_WIDTH_M = 13;

/** Red says that trees stand there, and green how much darker than open snow the ground is. */
const INKS = { forest: 'rgb(255, 185, 0)', water: 'rgb(0, 70, 0)', roads: 'rgb(0, 150, 0)' };
/** Woods thin out at their edges. */
const FRINGES = [
  { ink: 'rgb(24, 0, 0)', widthM: 110 },
  { ink: 'rgb(110, 35, 0)', widthM: 40 },
];

/** Forest, water and roads on a grid in shared memory, row by row from the north-west. */
export interface CoverMask {
  bounds: Bounds;
  width: number;
  height: number;
  trees: Uint8Array;
  darkness: Uint8Array;
}

export async function drawCoverMask(files: TerrainSource['cover']): Promise<CoverMask> {
  const coats = await coatsOf(files);
  const mask = blankMaskOver(coats.flatMap(({ features }) => features));
  if (mask.trees.length === 0) return mask;

  const canvas = createCanvas(mask.width, mask.height);
  const pen = canvas.getContext('2d');
  pen.fillRect(0, 0, mask.width, mask.height);
  const cellsPerM = mask.height / ((mask.bounds.north - mask.bounds.south) * METRES_PER_LATITUDE);
  pen.lineJoin = 'round';
  for (const { ink, widthM, features, isOutline } of coats) {
    pen.fillStyle = pen.strokeStyle = ink;
    pen.lineWidth = widthM * cellsPerM;
    for (const feature of features) {
      trace(pen, feature, mask);
      if (isOutline || feature.geometry.type === 'LineString') pen.stroke();
      else pen.fill('evenodd');
    }
  }
  const rgba = canvas.data();
  for (let cell = 0; cell < mask.trees.length; cell++) {
    mask.trees[cell] = rgba[cell * 4]!;
    mask.darkness[cell] = rgba[cell * 4 + 1]!;
  }
  return mask;
}

/** What is drawn with which ink, from the bottom up. */
async function coatsOf(files: TerrainSource['cover']) {
  const coat = async (layer: keyof typeof INKS) => {
    const all = files[layer] ? await readCover(files[layer]) : [];
    const features = all.filter(({ properties }) => !properties.tunnel);
    return { ink: INKS[layer], widthM: LINE_WIDTH_M, features, isOutline: false };
  };
  const forest = await coat('forest');
  const fringes = FRINGES.map((fringe) => ({ ...forest, ...fringe, isOutline: true }));
  return [...fringes, forest, await coat('water'), await coat('roads')];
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
  const [widthM, heightM] = features.length > 0 ? sidesM(bounds) : [0, 0];
  const cellM = Math.max(FINEST_CELL_M, Math.max(widthM, heightM) / MOST_CELLS_ACROSS);
  const [width, height] = [Math.ceil(widthM / cellM), Math.ceil(heightM / cellM)];
  const layer = () => new Uint8Array(new SharedArrayBuffer(width * height));
  return { bounds, width, height, trees: layer(), darkness: layer() };
}

function trace(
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
}
