import { isUnderWay } from '@core/follow/outing';
import { preferencesOf } from '@state/preferences';
import { useServices } from '@state/services';
import { useNavigation, useRouter } from 'expo-router';
import { useEffect } from 'react';

/** Returns to the tour after a restart, unless a link has opened another screen above the tabs. */
export function useResumeOuting(): void {
  const services = useServices();
  const router = useRouter();
  const { isFocused } = useNavigation();
  useEffect(() => {
    const { following } = preferencesOf(services).store.getState();
    if (following && isUnderWay(following, services.clock.now()) && isFocused()) {
      router.navigate(`/follow/${following.tourId}`);
    }
  }, [services, router, isFocused]);
}
