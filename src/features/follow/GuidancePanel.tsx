import type { Tour } from '@core/content/tour';
import type { Outing } from '@core/follow/outing';
import { stillToGo } from '@core/follow/stillToGo';
import { isOnTour, strayedByM } from '@core/follow/tracker';
import { waysOf, type Way } from '@core/follow/ways';
import { retracesAscent } from '@core/geo/retrace';
import { useFormat } from '@i18n/useFormat';
import { Callout } from '@ui/Callout';
import { PillButton } from '@ui/PillButton';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PanelContent } from '../map/PanelContent';
import { KeepAwakeSwitch } from './KeepAwakeSwitch';
import { ReceiverLine } from './ReceiverLine';
import { TimeLines } from './TimeLines';
import { ToGoFigures } from './ToGoFigures';
import { useTracking } from './useTracking';

function Actions({ leg, onTurn, onEnd }: { leg: Way; onTurn(): void; onEnd(): void }) {
  const { t } = useTranslation('follow');
  const look = { size: 'gloved', style: styles.action } as const;
  return (
    <>
      <PillButton {...look} label={t(leg === 'ascent' ? 'turnRound' : 'goUp')} onPress={onTurn} />
      <PillButton {...look} variant="outlined" label={t('end')} onPress={onEnd} />
      <KeepAwakeSwitch />
    </>
  );
}

interface Props {
  tour: Tour;
  outing: Outing;
  onEnd(): void;
}

export function GuidancePanel({ tour, outing, onEnd }: Props) {
  const { t } = useTranslation('follow');
  const format = useFormat();
  const ways = useMemo(() => waysOf(tour), [tour]);
  const { tracking, isGuided, turnRound } = useTracking(ways, outing);
  const { leg } = tracking.place;
  const toGo = isGuided && isOnTour(tracking) ? stillToGo(tour, ways, tracking.place) : null;
  const strayedM = isGuided ? strayedByM(tracking) : null;

  return (
    <PanelContent footer={<Actions leg={leg} onTurn={turnRound} onEnd={onEnd} />}>
      <ReceiverLine />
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
    </PanelContent>
  );
}

const styles = StyleSheet.create({
  goal: { gap: gap.xs },
  action: { flexGrow: 1, paddingHorizontal: gap.xs },
});
