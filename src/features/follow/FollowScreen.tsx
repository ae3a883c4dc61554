import { mayLockWithinADay, newOuting } from '@core/follow/outing';
import { useClock } from '@state/device';
import { useSetPreferences } from '@state/preferences';
import { useProAccess } from '@state/pro';
import { useServices } from '@state/services';
import { useTour, type TourView } from '@state/tour';
import { Callout } from '@ui/Callout';
import { PillButton } from '@ui/PillButton';
import { gap } from '@ui/tokens';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../common/useGoBack';
import { useOpenTour } from '../common/useOpenTour';
import { LiveMap } from '../map/LiveMap';
import { GuidancePanel } from './GuidancePanel';
import { LockWarning } from './LockWarning';
import { ReceiverLine } from './ReceiverLine';
import { useOuting } from './useOuting';

function whyUnavailable(view: TourView) {
  if (view.status === 'open' || view.status === 'loading') return null;
  return view.status === 'locked' && view.why === 'unconfirmed' ? view.why : view.status;
}

/** The map and the position stay even where the tour locks or is gone. */
export function FollowScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation('follow');
  const { clock } = useServices();
  const setPreferences = useSetPreferences();
  const goBack = useGoBack();
  const openTour = useOpenTour();
  const view = useTour(id);
  const tour = view.status === 'open' ? view.tour : null;
  const anyOuting = useOuting();
  const outing = anyOuting?.tourId === id ? anyOuting : null;
  const access = useProAccess();
  const mayLock = useClock((now) => tour?.isFree === false && mayLockWithinADay(access, now));
  const [ended, setEnded] = useState(false);
  const unstarted = tour !== null && !outing && !ended;
  const unavailable = whyUnavailable(view);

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
        <View style={styles.panel}>
          <ReceiverLine />
          {tour && outing && (
            <GuidancePanel key={`${id} ${tour.revision}`} tour={tour} outing={outing} onEnd={end} />
          )}
          {unavailable && (
            <Callout
              warning
              icon="alert-outline"
              title={t(`unavailable.${unavailable}`)}
              action={{ label: t('unavailable.open'), onPress: () => openTour(id) }}
            />
          )}
          {unavailable && outing && (
            <PillButton size="gloved" variant="outlined" label={t('end')} onPress={end} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: gap.m, paddingHorizontal: gap.l, paddingVertical: gap.m },
});
