import { SLOPE_FROM_ZOOM } from './zooms';

// What the publisher writes into a map archive and the style reads from it.

export const MAP_TILE_PIXELS = 512;

/** Images are drawn at half size, so each of their zooms serves the map's zoom before it. */
export const TILE_SETS = {
  /** Only ground with a fine model has the last zoom. Elsewhere MapLibre enlarges the one before. */
  relief: { path: 'relief/{z}-{x}-{y}.webp', minzoom: 7, maxzoom: 13 },
  vector: { path: 'vector/{z}-{x}-{y}.pbf', minzoom: 7, maxzoom: 12 },
  slope: { path: 'slope/{z}-{x}-{y}.webp', minzoom: SLOPE_FROM_ZOOM + 1, maxzoom: 13 },
} as const;
export type TileSet = keyof typeof TILE_SETS;

export type VectorLayer =
  'contours' | 'forest' | 'water' | 'roads' | 'paths' | 'coverLimit' | 'names';

/**
 * Slope tiles hold angles in their red channel, and the style colours them as if they were heights.
 * The map then interpolates angles instead of colours, which keeps the classes' edges sharp at any
 * zoom. Angles are clamped to a range just wider than the classes, which packs far smaller.
 */
export const SLOPE_CODING = {
  redPerDeg: 2,
  gentlestDeg: 24,
  steepestDeg: 50,
  unknownRed: 255,
} as const;

export const GLYPHS_PATH = 'glyphs/{fontstack}-{range}.pbf';
export const MAP_FONTS = ['regular', 'bold', 'italic'] as const;
export type MapFont = (typeof MAP_FONTS)[number];

/** Signs that the publisher draws into the regular font, so that they take the theme's colours. */
export const MAP_SIGNS = { summit: '▲', pass: '◇', hut: '■' } as const;
