/**
 * Diagonal stripes for ground without slope data: 16 pixels square, grey beside white so that one
 * shows in either theme. Each map view registers it, since a sprite in the archive would be
 * missing just when no ground has slope data.
 */
export const HATCH_IMAGE = {
  id: 'no-slope-data',
  scale: 2,
  uri: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAABAAAAAQAgMAAABinRfyAAAACVBMVEViaXZiaXb///8uHnxcAAAAAXRSTlMAQObYZgAAACRJREFUeNpjiGAAggQGBkaGBgYGVhBHDESAhBmBwgysDSQJAQDbJAVRBCHTxgAAAABJRU5ErkJggg==',
} as const;
