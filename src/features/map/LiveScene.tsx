import type { Tour } from '@core/content/tour';
import type { GeoPoint } from '@core/geo/coordinates';
import type { CameraRig } from '@core/map/camera/cameraRig';
import type { SceneViewProps } from '@core/map/scene/sceneView';
import { useMapArchive } from '@state/content/catalogue';
import { usePreference } from '@state/preferences';
import { useDark } from '@ui/look';
import { faceOf } from '@ui/typeface';
import { useMemo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useFromRig } from './useCameraRig';
import { usePositionMarks } from './usePositionMarks';
import { useStartPins, type Starts } from './useStartPins';
import { useTourMarks } from './useTourMarks';

const NO_STARTS: Starts = { tours: [], chosenId: null };
/** Google's view is padded alike above and below, and some of it must remain. */
const MOST_HIDDEN_SHARE = 0.45;

export interface SceneContent {
  /** A readable tour, whose lines and parking are drawn. */
  tour: Tour | null;
  /** A place to ring. */
  spot?: GeoPoint | null;
  starts?: Starts;
  /** Glove-sized buttons, the offline view, a heading cone and a camera that follows. */
  onTheMove?: boolean;
}

interface Props extends SceneContent {
  rig: CameraRig;
  SceneView: ComponentType<SceneViewProps>;
  /** A new key makes a new view. */
  viewKey: number;
  onTilesLoaded(): void;
}

/** Puts the scene together. It follows the fixes, so that the controls around it need not. */
export function LiveScene(props: Props) {
  const { rig, SceneView, tour, spot = null, starts = NO_STARTS, onTheMove = false } = props;
  const { t } = useTranslation('map');
  const archive = useMapArchive();
  const layer = usePreference('mapLayer');
  const slope = usePreference('slopeShading');
  const dark = useDark();
  const viewport = useFromRig(rig, rig.viewport);

  const base = useMemo(() => ({ archive, layer, dark, slope }), [archive, layer, dark, slope]);
  const { strokes, pins: tourPins } = useTourMarks(tour, spot, slope);
  const { pins: startPins, onTap } = useStartPins(rig, starts);
  const pins = useMemo(() => [...startPins, ...tourPins], [startPins, tourPins]);
  const position = usePositionMarks(rig, onTheMove);

  if (!viewport) return null;
  return (
    <SceneView
      key={props.viewKey}
      scene={{ base, strokes, pins, position }}
      camera={rig}
      label={tour ? t('ofTour', { name: tour.name }) : t('title')}
      typeface={faceOf(800)}
      hiddenBottomDp={Math.min(viewport.covered.bottom, viewport.height * MOST_HIDDEN_SHARE)}
      onTap={onTap}
      onTilesLoaded={props.onTilesLoaded}
    />
  );
}
