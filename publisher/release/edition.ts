import type { Landmark } from '@core/content/landmark';
import type { Notice } from '@core/content/notice';
import type { Region } from '@core/content/region';
import type { Tour } from '@core/content/tour';

/** Bytes, or a way to load them whenever they are needed. */
export type ByteSource = Uint8Array | (() => Promise<Uint8Array>);

export const loadedBytes = async (source: ByteSource): Promise<Uint8Array> =>
  typeof source === 'function' ? source() : source;

export interface ArchiveFile {
  name: string;
  bytes: ByteSource;
}

export interface EditionTour {
  tour: Tour;
  /** The bytes of `tour.photo`. */
  photo?: ByteSource;
  /** The contours on a Pro tour's public card, which must not give its line away. */
  summitRings?: string;
}

/** Everything that one version holds. */
export interface Edition {
  region: Region;
  notices: Notice[];
  landmarks: Landmark[];
  tours: EditionTour[];
  /** Null for a guidebook without terrain. */
  map: ArchiveFile[] | null;
}
