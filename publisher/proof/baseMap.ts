import sharp from 'sharp';
import { boundsOf, type Bounds, type Line } from '@core/geo/coordinates';
import { topoPalettes } from '@core/map/topo/palette';
import { readCover } from '../terrain/cover';
import { COVER_LAYERS, type TerrainSource } from '../terrain/ground';
import { openGround } from '../terrain/openGround';
import { dotsIn, placeAt, type Frame } from '../tours/frame';
import {
  contourLines,
  heightFieldOf,
  heightIn,
  softened,
  type HeightField,
} from '../tours/heightField';
import { straightPath } from '../tours/svgPaths';
import { html } from './html';

const CELL = 12;
const TOLERANCE = 1;
const { snow, forest, water, shore, roadEdge, path, contour } = topoPalettes.light;

const COVER_STYLES = {
  forest: { area: `fill:${forest};opacity:.35`, line: '' },
  water: { area: `fill:${water}`, line: `stroke:${shore};stroke-width:2` },
  roads: { area: '', line: `stroke:${roadEdge};stroke-width:3.5` },
  paths: { area: '', line: `stroke:${path};stroke-width:1.5;stroke-dasharray:9 6` },
};

interface CoverShape {
  style: string;
  lines: Line[];
  bounds: Bounds;
}

/** Gives a function that draws a frame's relief, ground cover and contours as an SVG file. */
export async function baseMapPainter(terrain: TerrainSource) {
  const ground = await openGround(terrain.models);
  const shapes = await coverShapes(terrain);
  return async (frame: Frame): Promise<string> => {
    const field = heightFieldOf(frame, CELL, ground);
    const viewBox = `0 0 ${frame.width} ${frame.height}`;
    return html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" fill="none">
      <rect width="100%" height="100%" fill="${snow}" />
      ${await relief(field, frame)} ${cover(shapes, frame)} ${contours(field, frame)}
    </svg>`.source;
  };
}

async function coverShapes(terrain: TerrainSource): Promise<CoverShape[]> {
  const shapes: CoverShape[] = [];
  for (const layer of COVER_LAYERS) {
    const file = terrain.cover[layer];
    for (const { geometry, properties } of file ? await readCover(file) : []) {
      const isArea = geometry.type === 'Polygon';
      const lines = (isArea ? geometry.coordinates : [geometry.coordinates]).map(
        (positions): Line => positions.map(([lon, lat]) => [lat!, lon!]),
      );
      const style = COVER_STYLES[layer][isArea ? 'area' : 'line'];
      if (style && !properties.tunnel) shapes.push({ style, lines, bounds: boundsOf(lines[0]!) });
    }
  }
  return shapes;
}

/** Lit from the north-west. */
async function relief(field: HeightField, { metresPerUnit }: Frame) {
  const { columns: width, rows: height } = field;
  const light = new Uint8ClampedArray(width * height).map((_, at) => {
    const [x, y] = [at % width, Math.floor(at / width)];
    const riseM = heightIn(field, x + 1, y + 1) - heightIn(field, x - 1, y - 1);
    return 220 + 150 * Math.tanh(riseM / (2 * CELL * metresPerUnit) || 0);
  });
  const jpeg = await sharp(light, { raw: { width, height, channels: 1 } })
    .jpeg()
    .toBuffer();
  return html`<image
    href="data:image/jpeg;base64,${jpeg.toString('base64')}"
    transform="scale(${CELL}) translate(-.5 -.5)"
    width="${width}"
    height="${height}"
    opacity=".3"
  />`;
}

function cover(shapes: CoverShape[], frame: Frame) {
  const { lat: north, lon: west } = placeAt(frame, { x: 0, y: 0 });
  const { lat: south, lon: east } = placeAt(frame, { x: frame.width, y: frame.height });
  const isInView = ({ bounds }: CoverShape) =>
    bounds.west < east && bounds.east > west && bounds.south < north && bounds.north > south;
  return shapes.filter(isInView).map(({ style, lines }) => {
    const outline = lines.map((line) => straightPath(dotsIn(frame, line), TOLERANCE));
    return html`<path d="${outline}" style="${style}" fill-rule="evenodd" />`;
  });
}

function contours(field: HeightField, { metresPerUnit, width }: Frame) {
  const intervalM = metresPerUnit * width > 4000 ? 100 : 50;
  const lines = contourLines(softened(field), intervalM).map((dots) =>
    straightPath(dots, TOLERANCE),
  );
  return html`<path d="${lines}" stroke="${contour}" stroke-width="2" opacity=".55" />`;
}
