import type { GeoPoint } from '@core/geo/coordinates';
import { greatCircleM } from '@core/geo/sphere';
import { isFresh, isGranted } from '@core/position/fixQuality';
import type { Fix } from '@core/position/locator';
import { positionFeed, type Sensor, type Whereabouts } from '@core/position/positionFeed';
import { locationShortfall } from '@core/position/shortfall';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useClock, useForeground } from './device';
import { oncePerApp, useServices } from './services';

const HEADING_STEP_DEG = 5;
const SAME_PLACE_M = 50;

const feedOf = oncePerApp(positionFeed);
const useFeed = () => feedOf(useServices());

function useWhereabouts<Value>(select: (whereabouts: Whereabouts) => Value): Value {
  const feed = useFeed();
  return useSyncExternalStore(feed.subscribe, () => select(feed.current()));
}

function useSensor(sensor: Sensor, active: boolean) {
  const feed = useFeed();
  useFocusEffect(
    useCallback(() => (active ? feed.hold(sensor) : undefined), [feed, sensor, active]),
  );
}

/** The permission, read again at each return to the foreground. It never asks by itself. */
export function useLocationAccess() {
  const { links } = useServices();
  const { requestAccess: request } = useFeed();
  const access = useWhereabouts((whereabouts) => whereabouts.access);
  const shortfall = locationShortfall(access);
  const openSettings = () => links.openSystemSettings().catch(() => {});
  const remedy = shortfall?.remedy === 'ask' ? request : openSettings;
  return { access, shortfall, request, openSettings, remedy };
}

/** The newest fix. The receiver runs while the screen is in front; `fresh` ends by a timer. */
export function useLiveFix(active = true): { fix: Fix | null; fresh: boolean } {
  useSensor('position', active);
  const fix = useWhereabouts((whereabouts) => (active ? whereabouts.fix : null));
  const fresh = useClock((now) => fix !== null && isFresh(fix, now));
  return { fix, fresh };
}

/** Where the phone points, clockwise from north. Null while the compass is unreliable. */
export function useCompassDeg(active: boolean): number | null {
  useSensor('heading', active);
  return useWhereabouts(({ headingDeg }) =>
    active && headingDeg !== null
      ? Math.round(headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG
      : null,
  );
}

/** Where distances are measured from. Taken once a visit, so rows never move under a finger. */
export function useSortOrigin(): GeoPoint | null {
  const feed = useFeed();
  const foreground = useForeground();
  const access = useWhereabouts((whereabouts) => whereabouts.access);
  const [origin, setOrigin] = useState<GeoPoint | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (!foreground || !isGranted(access)) return;
      void feed.recentFix().then((fix) => {
        setOrigin((last) => (fix && last && greatCircleM(fix, last) < SAME_PLACE_M ? last : fix));
      });
    }, [feed, foreground, access]),
  );
  return isGranted(access) ? origin : null;
}
