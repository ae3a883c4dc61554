import type { GeoPoint } from '../geo/coordinates';

export interface Fix extends GeoPoint {
  /** When the receiver took it, in milliseconds since 1970. */
  takenAt: number;
  accuracyM: number | null;
  /** Null where the receiver gave no height, or no accuracy for it. */
  altitude: { metres: number; above: 'sea' | 'ellipsoid' } | null;
}

export interface LocationAccess {
  status: 'unasked' | 'denied' | 'approximate' | 'precise';
  /** False where only the system's settings can change it. */
  canAsk: boolean;
  /** The phone's own switch for location. */
  servicesOn: boolean;
}

/** The phone's position, in the foreground only. */
export interface Locator {
  access(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Of any age. */
  lastFix(): Promise<Fix | null>;
  /** One fix of moderate accuracy. May never settle. */
  oneFix(): Promise<Fix>;
  /** High accuracy. Resolves to the function that stops it. An error ends the watch. */
  watch(onFix: (fix: Fix) => void, onError: () => void): Promise<() => void>;
  /** The compass, clockwise from north; null while it is unreliable. */
  watchHeading(onHeading: (degrees: number | null) => void): Promise<() => void>;
}
