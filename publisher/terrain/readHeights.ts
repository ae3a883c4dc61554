import { addDecoder, BaseDecoder, fromFile, type GeoTIFFImage } from 'geotiff';
import { stat } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { GuideError } from '../problem';
import { cellSizeM, coarserLattice, type Lattice } from './lattice';
import { placeImage } from './placeImage';
import { averaged, sharedRaster, type Raster } from './raster';
import { MODEL_LIMIT_CELLS, terrainErrors } from './terrainErrors';

/** Finer cells are merged up to this size: below it a slope angle describes boulders. */
const MERGE_UP_TO_M = 5.1;
const BAND_CELLS = 16_000_000;

/** Beyond these a value is a no-data mark that the file did not declare. */
const LOWEST_M = -450;
const HIGHEST_M = 8900;

const DEFLATE_COMPRESSIONS = [8, 32946];

/** Several times as fast as the inflater that geotiff.js brings for browsers. */
class ZlibDecoder extends BaseDecoder {
  override decodeBlock(buffer: ArrayBuffer) {
    return new Uint8Array(inflateSync(new Uint8Array(buffer))).buffer;
  }
}
addDecoder(DEFLATE_COMPRESSIONS, async () => ZlibDecoder);

interface Heights {
  raster: Raster;
  lattice: Lattice;
}

/** One command opens the same files for checks, profiles, pictures and the map. */
const decoded = new Map<string, { stamp: string; heights: Heights }>();

/** The heights of a GeoTIFF and where they lie. Throws a GuideError. */
export async function readHeights(file: string): Promise<Heights> {
  try {
    const { size, ctimeNs, mtimeNs } = await stat(file, { bigint: true });
    const stamp = `${size} ${ctimeNs} ${mtimeNs}`;
    const known = decoded.get(file);
    if (known?.stamp === stamp) return known.heights;
    const heights = await decode(file, Number(size));
    decoded.set(file, { stamp, heights });
    return heights;
  } catch (error) {
    throw error instanceof GuideError ? error : terrainErrors.unreadableModel(file, error);
  }
}

async function decode(file: string, sizeBytes: number): Promise<Heights> {
  const tiff = await fromFile(file);
  try {
    const image = await tiff.getImage();
    await refuseUnusable(image, file, sizeBytes);
    const lattice = await placeImage(image, file);
    const factor = Math.max(1, Math.floor(MERGE_UP_TO_M / cellSizeM(lattice)));
    if ((image.getWidth() * image.getHeight()) / factor ** 2 > MODEL_LIMIT_CELLS) {
      throw terrainErrors.modelTooLarge(file);
    }
    const raster = await readInBands(image, factor);
    if (raster.values.every(Number.isNaN)) throw terrainErrors.noHeights(file);
    return { raster, lattice: coarserLattice(lattice, factor) };
  } finally {
    await tiff.close();
  }
}

async function refuseUnusable(image: GeoTIFFImage, file: string, sizeBytes: number) {
  if (image.getBitsPerSample() < 16 || image.getSamplesPerPixel() > 2) {
    throw terrainErrors.picture(file);
  }
  const endsEarly = (await lastByteOf(image)) > sizeBytes;
  const hasPredictor = ((await image.fileDirectory.loadValue('Predictor')) ?? 1) > 1;
  // geotiff.js takes predictors and long tables of offsets to be little-endian in every file.
  if (!image.littleEndian && (endsEarly || hasPredictor)) throw terrainErrors.bigEndian(file);
  if (endsEarly) throw terrainErrors.unreadableModel(file);
}

/** geotiff.js reads zeros past the end of a half-downloaded file, which would pass for heights. */
async function lastByteOf({ fileDirectory, isTiled }: GeoTIFFImage): Promise<number> {
  const starts = await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets');
  const lengths = await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts');
  const ends = Array.from(starts ?? [], (start, at) => Number(start) + Number(lengths?.[at]));
  return ends.reduce((last, end) => Math.max(last, end), 0);
}

/** A band of rows at a time, so that a half-metre model never lies in memory whole. */
async function readInBands(image: GeoTIFFImage, factor: number): Promise<Raster> {
  const width = image.getWidth();
  const result = sharedRaster(Math.floor(width / factor), Math.floor(image.getHeight() / factor));
  const bandRows = Math.ceil(BAND_CELLS / width / factor);
  for (let row = 0; row < result.height; row += bandRows) {
    const rows = Math.min(bandRows, result.height - row);
    const band = await readRows(image, row * factor, rows * factor);
    result.values.set((factor > 1 ? averaged(band, factor) : band).values, row * result.width);
  }
  return result;
}

async function readRows(image: GeoTIFFImage, top: number, height: number): Promise<Raster> {
  const width = image.getWidth();
  const window = [0, top, width, top + height];
  const stored = await image.readRasters({ window, samples: [0], interleave: true });
  const noData = Math.fround(image.getGDALNoData() ?? NaN);
  const units = await image.getGDALMetadata(0);
  const scale = Number(units?.SCALE ?? 1);
  const offsetM = Number(units?.OFFSET ?? 0);

  const values = new Float32Array(stored);
  for (let at = 0; at < values.length; at++) {
    const heightM = values[at]! * scale + offsetM;
    const isHeight = values[at] !== noData && heightM > LOWEST_M && heightM < HIGHEST_M;
    values[at] = isHeight ? heightM : NaN;
  }
  return { width, height, values };
}
