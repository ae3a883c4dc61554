import { canGuideBy, outingToSave, resumedTracking, type Outing } from '@core/follow/outing';
import { trackFix, turnedRound } from '@core/follow/tracker';
import type { TourWays } from '@core/follow/ways';
import type { Fix } from '@core/position/locator';
import { useLiveFix } from '@state/position';
import { useSetPreferences } from '@state/preferences';
import { useEffect, useState } from 'react';

/** Where on the tour the user is. It is saved as they go, so that a restart resumes there. */
export function useTracking(ways: TourWays, outing: Outing) {
  const setPreferences = useSetPreferences();
  const { fix, fresh } = useLiveFix();
  const guide = fix && fresh && canGuideBy(fix) ? fix : null;
  const [tracking, setTracking] = useState(() => resumedTracking(ways, outing));
  const [tracked, setTracked] = useState<Fix | null>(null);

  if (guide && guide !== tracked) {
    setTracked(guide);
    setTracking(trackFix(ways, tracking, guide));
  }

  useEffect(() => {
    const following = outingToSave(outing, tracking);
    if (following) void setPreferences({ following });
  }, [outing, tracking, setPreferences]);

  return {
    tracking,
    isGuided: guide !== null,
    turnRound: () => setTracking((current) => turnedRound(ways, current)),
  };
}
