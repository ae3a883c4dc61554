/**
 * Grey diagonal stripes, 16 pixels square, for ground without slope data. Each map view registers
 * it: a sprite in the archive would be missing just when no ground has slope data.
 */
export const HATCH_IMAGE = {
  id: 'no-slope-data',
  scale: 2,
  uri: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAABAAAAAQAQMAAAAlPW0iAAAABlBMVEVrcoBrcoAdLP9XAAAAAXRSTlMAQObYZgAAAChJREFUeNpjOMDA0MDIwMDMwMDGwMDDwCDBwGDAwJDAwHCAgbEBUxgAa6AD/Z+3wpwAAAAASUVORK5CYII=',
} as const;
