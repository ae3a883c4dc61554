import { mayLockWithinADay, newOuting } from '@core/follow/outing';
import { useClock } from '@state/device';
import { useSetPreferences } from '@state/preferences';
import { useProAccess } from '@state/pro/proHooks';
import { useServices } from '@state/services';
import { useTour } from '@state/content/tour';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useGoBack } from '../common/useGoBack';
import { LiveMap } from '../map/LiveMap';
import { GuidancePanel } from './GuidancePanel';
import { LockWarning } from './LockWarning';
import { UnguidedPanel } from './UnguidedPanel';
import { useOuting } from './useOuting';

/** The map and the position stay even where the tour locks or is gone. */
export function FollowScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { clock } = useServices();
  const setPreferences = useSetPreferences();
  const goBack = useGoBack();
  const view = useTour(id);
  const tour = view.status === 'open' ? view.tour : null;
  const anyOuting = useOuting();
  const outing = anyOuting?.tourId === id ? anyOuting : null;
  const access = useProAccess();
  const mayLock = useClock((now) => tour?.isFree === false && mayLockWithinADay(access, now));
  const [ended, setEnded] = useState(false);
  const unstarted = tour !== null && !outing && !ended;

  const start = useCallback(
    () => void setPreferences({ following: newOuting(id, clock.now()) }),
    [id, clock, setPreferences],
  );
  useFocusEffect(
    useCallback(() => (unstarted && !mayLock ? start() : undefined), [unstarted, mayLock, start]),
  );

  function end() {
    setEnded(true);
    void setPreferences({ following: null });
    goBack();
  }

  if (unstarted && mayLock && access.isPro) {
    return <LockWarning holdsUntil={access.holdsUntil} onStart={start} />;
  }
  return (
    <LiveMap
      tour={tour}
      onTheMove
      onBack={goBack}
      panel={
        tour && outing ? (
          <GuidancePanel key={`${id} ${tour.revision}`} tour={tour} outing={outing} onEnd={end} />
        ) : (
          <UnguidedPanel tourId={id} view={view} onEnd={outing ? end : undefined} />
        )
      }
    />
  );
}
