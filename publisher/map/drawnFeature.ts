import type { Feature, Geometry } from 'geojson';

export interface DrawnProperties extends Record<string, string | number> {
  /** What the style draws it as. */
  kind: string;
  /** The first zoom whose tiles hold it. */
  fromZoom: number;
}

export type DrawnFeature = Feature<Geometry, DrawnProperties>;

export const drawnFeature = (geometry: Geometry, properties: DrawnProperties): DrawnFeature => ({
  type: 'Feature',
  geometry,
  properties,
});

/**
 * A name as the map's fonts can set it: MapLibre does not combine a letter with a separate accent,
 * and its glyph files end at U+FFFF.
 */
export const typesettable = (name: string): string =>
  name
    .normalize('NFC')
    .replace(/[\u{10000}-\u{10FFFF}\p{Cf}\p{Variation_Selector}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
