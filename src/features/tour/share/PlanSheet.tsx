import type { Region } from '@core/content/region';
import type { Tour } from '@core/content/tour';
import {
  PLAN_PARTS,
  planReadings,
  proposedPlan,
  steppedPlan,
  type DayPlan,
  type PlanPart,
} from '@core/export/dayPlan';
import { useFormat } from '@i18n/useFormat';
import { useServices } from '@state/services';
import { Card } from '@ui/Card';
import { IconAction } from '@ui/IconAction';
import { useLargeText } from '@ui/look';
import { PillButton } from '@ui/PillButton';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRegionToday } from '../../common/useRegionToday';
import { usePlanMessage } from './usePlanMessage';
import { useSharing } from '../../common/useSharing';

function Stepper(props: { plan: DayPlan; part: PlanPart; onChange(plan: DayPlan): void }) {
  const { plan, part, onChange } = props;
  const { t } = useTranslation('tour', { keyPrefix: 'plan' });
  const format = useFormat();
  const today = useRegionToday();
  const across = !useLargeText();
  const reading = planReadings(plan)[part === 'back' ? 'back' : 'start'];

  function step(by: 1 | -1) {
    const stepped = steppedPlan(plan, part, by, today);
    return {
      label: t(by > 0 ? 'later' : 'earlier', { part: t(part) }),
      disabled: stepped === null,
      onPress: () => stepped && onChange(stepped),
    };
  }

  return (
    <View style={across && styles.row}>
      <Text style={across && styles.fill}>{t(part)}</Text>
      <View style={[styles.row, across && styles.controls]}>
        <IconAction icon="minus-circle-outline" {...step(-1)} />
        <Text kind="name" centred aria-live="polite" style={styles.fill}>
          {format.moment(reading, part === 'day' ? 'weekdayDate' : 'time', 'UTC')}
        </Text>
        <IconAction icon="plus-circle-outline" {...step(1)} />
      </View>
    </View>
  );
}

export function PlanSheet({
  tour,
  region,
  onClose,
}: {
  tour: Tour;
  region: Region;
  onClose(): void;
}) {
  const { t } = useTranslation(['tour', 'common']);
  const { clock } = useServices();
  const { shareText } = useSharing();
  const [plan, setPlan] = useState(() =>
    proposedPlan(tour.durationH, clock.now(), region.timeZone),
  );
  const message = usePlanMessage(tour, region, plan);
  return (
    <Sheet
      open
      title={t('takeAlong.plan')}
      closeLabel={t('common:close')}
      onClose={onClose}
      footer={
        <PillButton
          icon="share-variant"
          label={t('plan.share')}
          onPress={() => shareText(message)}
        />
      }
    >
      <View>
        {PLAN_PARTS.map((part) => (
          <Stepper key={part} plan={plan} part={part} onChange={setPlan} />
        ))}
        <Text kind="caption">{t('plan.proposal')}</Text>
      </View>
      <Card>
        <Text kind="small" selectable>
          {message}
        </Text>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  controls: { width: 204 },
});
