export interface ElevationFile {
  path: string;
  resolutionM: number;
  bareEarth: boolean;
}

export const COVER_LAYERS = ['forest', 'water', 'roads', 'paths'] as const;

/** The files of a guidebook's terrain folder. Plain data, so that it can go to a worker. */
export interface TerrainSource {
  models: ElevationFile[];
  /** Paths of the GeoJSON files that exist. */
  cover: Partial<Record<(typeof COVER_LAYERS)[number], string>>;
}

/** The elevation models of a guidebook, blended finest first. */
export interface Ground {
  /** Null outside every model. */
  altitudeM(lat: number, lon: number): number | null;
  /** Null unless a bare-earth model of 10 m or finer covers the point. Aspect is from true north. */
  steepness(lat: number, lon: number): { slopeDeg: number; aspectDeg: number } | null;
}

/** For a guidebook without terrain. */
export const UNKNOWN_GROUND: Ground = { altitudeM: () => null, steepness: () => null };
