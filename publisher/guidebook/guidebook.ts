import type { Landmark } from '@core/content/landmark';
import type { Notice } from '@core/content/notice';
import type { Region } from '@core/content/region';
import type { Leg } from '@core/content/terrain';
import type { Parking, Tour } from '@core/content/tour';
import type { Ground, TerrainSource } from '../terrain/ground';

type Derived = 'sketch' | 'revision' | 'forecastPoint' | 'photo' | 'profile' | 'steepGround';

/** A tour as the guide's files give it. */
export interface SourceTour extends Omit<Tour, Derived> {
  /** The fingerprint changes with the file, and with the code that prepares it. */
  photo: { path: string; fingerprint: string; credit: string | null } | null;
  /** The track's own heights, smoothed, one for each vertex of the lines. */
  trackAltitudesM: Record<Leg, number[]> | null;
}

export interface BookTerrain extends TerrainSource {
  /** Changes with any of the files. */
  fingerprint: string;
  /** Decodes the models when first called. */
  ground(): Promise<Ground>;
}

export interface Guidebook {
  region: Region;
  tours: SourceTour[];
  parkings: Parking[];
  notices: Notice[];
  landmarks: Landmark[];
  terrain: BookTerrain | null;
}
