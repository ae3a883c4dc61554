import type { Tour } from '@core/content/tour';
import type { Outing } from '@core/follow/outing';
import { stillToGo } from '@core/follow/stillToGo';
import { isOnTour, strayedByM } from '@core/follow/tracker';
import { waysOf } from '@core/follow/ways';
import { retracesAscent } from '@core/geo/retrace';
import { useFormat } from '@i18n/useFormat';
import { Callout } from '@ui/Callout';
import { PillButton } from '@ui/PillButton';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeepAwakeSwitch } from './KeepAwakeSwitch';
import { TimeLines } from './TimeLines';
import { ToGoFigures } from './ToGoFigures';
import { useTracking } from './useTracking';

export function GuidancePanel({
  tour,
  outing,
  onEnd,
}: {
  tour: Tour;
  outing: Outing;
  onEnd(): void;
}) {
  const { t } = useTranslation('follow');
  const format = useFormat();
  const ways = useMemo(() => waysOf(tour), [tour]);
  const { tracking, isGuided, turnRound } = useTracking(ways, outing);
  const { leg } = tracking.place;
  const toGo = isGuided && isOnTour(tracking) ? stillToGo(tour, ways, tracking.place) : null;
  const strayedM = isGuided ? strayedByM(tracking) : null;

  return (
    <>
      {strayedM !== null && (
        <Callout
          warning
          icon="map-marker-distance"
          title={t('offLine', { distance: format.distance(strayedM) })}
        />
      )}
      <View role="group" aria-label={t(`goal.${leg}`)} style={styles.goal}>
        <Text kind="label" aria-live="polite">
          {t(`goal.${leg}`)}
        </Text>
        {leg === 'retreat' && !retracesAscent(tour) && (
          <Text kind="caption">{t('byAscentLine')}</Text>
        )}
        <ToGoFigures leg={leg} toGo={toGo} />
      </View>
      {!isGuided && <Text kind="small">{t('noGuidance')}</Text>}
      <TimeLines place={tour.startPoint} hoursToGo={toGo?.hours ?? null} />
      <View style={styles.actions}>
        <PillButton
          size="gloved"
          label={t(leg === 'ascent' ? 'turnRound' : 'goUp')}
          onPress={turnRound}
          style={styles.action}
        />
        <PillButton
          size="gloved"
          variant="outlined"
          label={t('end')}
          onPress={onEnd}
          style={styles.action}
        />
        <KeepAwakeSwitch />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  goal: { gap: gap.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gap.s },
  action: { flexGrow: 1, paddingHorizontal: gap.m },
});
