// MapLibre's zooms: one less than Google's at the same scale.

export const TOPO_ZOOMS = { min: 7, max: 16 } as const;

/** Further out, a short steep slope would be smaller than a pixel, so all ground is hatched. */
export const SLOPE_FROM_ZOOM = 11;
