import { GOOGLE_PATIENCE_MS, googleWillDo, visitAfter } from '@core/map/viewChoice';
import { useForeground, useOnline } from '@state/device';
import { usePreference } from '@state/preferences';
import { useServices } from '@state/services';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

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

  const [tilesLoaded, setTilesLoaded] = useState(false);
  if (tilesLoaded && !google) setTilesLoaded(false);
  const waiting = Boolean(google) && !tilesLoaded && visit.inFront && foreground;
  useEffect(() => {
    if (!waiting) return;
    const giveUp = () => setVisit({ inFront: true, signalFailed: true });
    const timer = setTimeout(giveUp, GOOGLE_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [waiting]);

  return {
    SceneView: google || OfflineMap,
    offlineView: !google,
    onTilesLoaded: () => setTilesLoaded(true),
  };
}
