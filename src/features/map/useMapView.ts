import { GOOGLE_PATIENCE_MS, googleWillDo, visitAfter } from '@core/map/viewChoice';
import { useForeground, useOnline } from '@state/device';
import { usePreference } from '@state/preferences';
import { useServices } from '@state/services';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

/**
 * Each time that Google's view comes into sight, a new one has to bring tiles. One that had them at
 * home would otherwise stay, blank, on one bar of signal.
 */
function useTileTrial(inSight: boolean) {
  const [trial, setTrial] = useState({ inSight, serial: 0, hasTiles: false });
  if (inSight !== trial.inSight) {
    setTrial({ inSight, serial: trial.serial + (inSight ? 1 : 0), hasTiles: false });
  }
  return {
    serial: trial.serial,
    waiting: inSight && !trial.hasTiles,
    onTilesLoaded: () => setTrial((last) => (last.hasTiles ? last : { ...last, hasTiles: true })),
  };
}

/** Chooses between Google's view and the offline one. */
export function useMapView(onTheMove: boolean) {
  const { GoogleMap, OfflineMap } = useServices().views;
  const slopeShading = usePreference('slopeShading');
  const preferOfflineMap = usePreference('preferOfflineMap');
  const foreground = useForeground();

  const [lastVisit, setVisit] = useState({ inFront: false, signalFailed: true });
  const visit = visitAfter(lastVisit, useIsFocused(), useOnline());
  if (visit !== lastVisit) setVisit(visit);
  const google = googleWillDo(visit, { slopeShading, preferOfflineMap, onTheMove }) && GoogleMap;

  const { serial, waiting, onTilesLoaded } = useTileTrial(
    Boolean(google) && visit.inFront && foreground,
  );
  useEffect(() => {
    if (!waiting) return;
    const giveUp = () => setVisit({ inFront: true, signalFailed: true });
    const timer = setTimeout(giveUp, GOOGLE_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [waiting]);

  return {
    SceneView: google || OfflineMap,
    offlineView: !google,
    viewKey: serial,
    onTilesLoaded,
  };
}
