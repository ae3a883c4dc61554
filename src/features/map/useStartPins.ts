import type { ListedTour } from '@core/content/listedTour';
import { boundsOf, type GeoPoint } from '@core/geo/coordinates';
import { framing } from '@core/map/camera/camera';
import type { CameraRig } from '@core/map/camera/cameraRig';
import { pinUnder, startPin } from '@core/map/scene/pins';
import { groupStarts, startsOf } from '@core/map/scene/startGroups';
import { cellOf, surroundingsOf } from '@core/map/camera/cameraCell';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFromRig } from './useCameraRig';

export interface Starts {
  tours: readonly ListedTour[];
  chosenId: string | null;
  /** The tours of a tapped marker that zooming in would not split. */
  onChoose?(tours: ListedTour[]): void;
}

const boundsOfStarts = (tours: readonly ListedTour[]) =>
  boundsOf(tours.map(({ card }) => [card.startPoint.lat, card.startPoint.lon]));

function useGroupsInView(rig: CameraRig, tours: readonly ListedTour[]) {
  const groupsIn = useMemo(() => groupStarts(tours.map(({ card }) => card)), [tours]);
  const zoom = useFromRig(rig, () => cellOf(rig.current()).zoom);
  const column = useFromRig(rig, () => cellOf(rig.current()).column);
  const row = useFromRig(rig, () => cellOf(rig.current()).row);
  const { width = 0, height = 0 } = useFromRig(rig, rig.viewport) ?? {};
  return useMemo(
    () => groupsIn(surroundingsOf({ zoom, column, row }, Math.hypot(width, height)), zoom),
    [groupsIn, zoom, column, row, width, height],
  );
}

/** The clustered start markers around the camera, and what a tap near one does. */
export function useStartPins(rig: CameraRig, { tours, chosenId, onChoose }: Starts) {
  const { t } = useTranslation('map');
  const groups = useGroupsInView(rig, tours);
  const byId = useMemo(() => new Map(tours.map((tour) => [tour.card.id, tour])), [tours]);

  const pins = useMemo(
    () =>
      groups.map((group) => {
        const { point, count } = group;
        const tourIds = startsOf(group).map(({ id }) => id);
        const { card, locked } = byId.get(tourIds[0]!)!;
        const label =
          count > 1
            ? t('pins.tours', { count })
            : t(locked ? 'pins.lockedStart' : 'pins.start', { name: card.name });
        const chosen = chosenId !== null && tourIds.includes(chosenId);
        return { ...startPin({ point, label }, { count, locked, chosen }), group };
      }),
    [groups, byId, chosenId, t],
  );

  const onTap = useCallback(
    (point: GeoPoint) => {
      const group = pinUnder(pins, rig.current(), point)?.group;
      if (!group) return;
      const tapped = startsOf(group).map(({ id }) => byId.get(id)!);
      if (group.splitZoom) rig.aimAt(framing(boundsOfStarts(tapped), group.splitZoom));
      else onChoose?.(tapped);
    },
    [rig, pins, byId, onChoose],
  );

  return { pins, onTap };
}
