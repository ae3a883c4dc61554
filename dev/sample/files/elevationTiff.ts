import type { HeightSquare } from '../land/backdrop';
import { SIDE_M } from '../plane';
import type { Placement } from './placement';

/** Where the parts of the file begin: the directory at 8, then its long values, then the heights. */
const DIRECTORY_AT = 8;
const LONG_VALUES_AT = 256;
const HEIGHTS_AT = 512;
const ENTRY_BYTES = 12;

type TagValues = Uint16Array | Uint32Array | Float64Array;
/** TIFF's codes for SHORT, LONG and DOUBLE, by their size. */
const FIELD_TYPES: Record<number, number> = { 2: 3, 4: 4, 8: 12 };

/** Latitude and longitude on WGS84, with each value standing for the area of its cell. */
const GEO_KEYS = [
  [1, 1, 0, 3],
  [1024, 0, 1, 2],
  [1025, 0, 1, 1],
  [2048, 0, 1, 4326],
];

/**
 * An uncompressed GeoTIFF of 32-bit heights. The writer of geotiff.js allocates a buffer for each
 * value, which takes seconds for a model of this size.
 */
export function elevationTiff(
  { side, values, marginM = 0 }: HeightSquare,
  place: Placement,
): Uint8Array {
  const first = place({ x: -marginM, y: -marginM });
  const last = place({ x: SIDE_M + marginM, y: SIDE_M + marginM });
  const lonStep = (last.lon - first.lon) / (side - 1);
  const latStep = (first.lat - last.lat) / (side - 1);
  const header = tiffHeader({
    imageWidth: [256, Uint32Array.of(side)],
    imageLength: [257, Uint32Array.of(side)],
    bitsPerSample: [258, Uint16Array.of(32)],
    noCompression: [259, Uint16Array.of(1)],
    blackIsZero: [262, Uint16Array.of(1)],
    stripOffsets: [273, Uint32Array.of(HEIGHTS_AT)],
    samplesPerPixel: [277, Uint16Array.of(1)],
    rowsPerStrip: [278, Uint32Array.of(side)],
    stripByteCounts: [279, Uint32Array.of(values.byteLength)],
    planarConfiguration: [284, Uint16Array.of(1)],
    floatingPoint: [339, Uint16Array.of(3)],
    pixelScale: [33550, Float64Array.of(lonStep, latStep, 0)],
    tiePoint: [
      33922,
      Float64Array.of(0, 0, 0, first.lon - lonStep / 2, first.lat + latStep / 2, 0),
    ],
    geoKeys: [34735, Uint16Array.from(GEO_KEYS.flat())],
  });
  return Buffer.concat([header, new Uint8Array(values.buffer)]);
}

function tiffHeader(tags: Record<string, [code: number, values: TagValues]>): Buffer {
  const entries = Object.values(tags);
  const header = Buffer.alloc(HEIGHTS_AT);
  header.write('II*');
  header.writeUInt32LE(DIRECTORY_AT, 4);
  header.writeUInt16LE(entries.length, DIRECTORY_AT);
  let freeAt = LONG_VALUES_AT;
  entries.forEach(([code, values], index) => {
    const at = DIRECTORY_AT + 2 + index * ENTRY_BYTES;
    header.writeUInt16LE(code, at);
    header.writeUInt16LE(FIELD_TYPES[values.BYTES_PER_ELEMENT]!, at + 2);
    header.writeUInt32LE(values.length, at + 4);
    const fitsEntry = values.byteLength <= 4;
    header.set(new Uint8Array(values.buffer), fitsEntry ? at + 8 : freeAt);
    if (fitsEntry) return;
    header.writeUInt32LE(freeAt, at + 8);
    freeAt += values.byteLength;
  });
  return header;
}
