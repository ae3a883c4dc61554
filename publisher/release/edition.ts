import type { Landmark } from '@core/content/landmark';
import type { Notice } from '@core/content/notice';
import type { Region } from '@core/content/region';
import type { Tour } from '@core/content/tour';

export interface ArchiveFile {
  name: string;
  bytes: Uint8Array;
}

export interface EditionTour {
  tour: Tour;
  /** The bytes of `tour.photo`. */
  photo?: Uint8Array;
  /** The contours on a Pro tour's public card, which must not give its line away. */
  summitRings?: string;
}

/** Everything that one version holds, as plain data. */
export interface Edition {
  region: Region;
  notices: Notice[];
  landmarks: Landmark[];
  tours: EditionTour[];
  /** Null for a guidebook without terrain. */
  map: ArchiveFile[] | null;
}
