import type { GeoPoint } from '../../geo/coordinates';
import type { CameraRig } from '../camera/cameraRig';
import type { topoStyle } from '../topo/topoStyle';
import type { Pin } from './pins';
import type { PositionMarks } from './positionMarks';
import type { Stroke } from './strokes';

/** All that a map shows. Each part keeps its identity until it changes, and only then is redrawn. */
export interface Scene {
  base: Parameters<typeof topoStyle>[0];
  strokes: readonly Stroke[];
  pins: readonly Pin[];
  position: PositionMarks | null;
}

/** What either map view is given. */
export interface SceneViewProps {
  scene: Scene;
  camera: Pick<CameraRig, 'current' | 'subscribe' | 'attach' | 'report' | 'grab'>;
  /** What a screen reader calls the map. */
  label: string;
  /** The font family of the text on pins. */
  typeface: string;
  /** A picture within a scrolling page, which takes no gestures. */
  still?: boolean;
  /** How much of the bottom is hidden. Google's logo has to stay above it. */
  hiddenBottomDp?: number;
  onTap?(point: GeoPoint): void;
  /** Google's tiles have arrived. */
  onTilesLoaded?(): void;
}
