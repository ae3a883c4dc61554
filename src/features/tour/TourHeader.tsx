import type { TourSummary } from '@core/content/listedTour';
import { seasonRuns } from '@core/tour/seasonRuns';
import { DASH, type Formats } from '@i18n/format';
import { useFormat } from '@i18n/useFormat';
import { Card } from '@ui/Card';
import { themedStyles, useLargeText } from '@ui/look';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SampleLine } from '../common/SampleLine';
import { useTourFacts } from '../list/useTourFacts';

function seasonText(months: number[], format: Formats): string {
  const name = (month: number) => format.moment(Date.UTC(2000, month - 1), 'month', 'UTC');
  const runs = seasonRuns(months).map(({ first, last }) =>
    first === last ? name(first) : `${name(first)}–${name(last)}`,
  );
  return runs.join(', ') || DASH;
}

/** Cells of equal width, so that two rows of them form a grid. */
function Cells({ kind, cells }: { kind: 'value' | 'name'; cells: [string, string][] }) {
  const styles = useStyles();
  const across = !useLargeText();
  return (
    <View style={[styles.cells, across && styles.across]}>
      {cells.map(([label, value]) => (
        <View key={label} accessible style={across && styles.share}>
          <Text kind="caption">{label}</Text>
          <Text kind={kind}>{value}</Text>
        </View>
      ))}
    </View>
  );
}

export function TourHeader({ card }: { card: TourSummary }) {
  const { t } = useTranslation(['tour', 'common']);
  const format = useFormat();
  const styles = useStyles();
  const { difficulty } = useTourFacts(card);
  return (
    <>
      <View style={styles.names}>
        <Text kind="title" role="heading">
          {card.name}
        </Text>
        {!card.name.includes(card.summit) && (
          <Text colour="caption">{t('summitNamed', { summit: card.summit })}</Text>
        )}
        <SampleLine />
      </View>
      <Card>
        <Cells
          kind="value"
          cells={[
            [t('summit'), format.metres(card.summitAltitudeM)],
            [t('ascent'), format.metres(card.ascentM)],
            [t('ascentTime'), format.hours(card.durationH)],
          ]}
        />
        <View style={styles.rule} />
        <Cells
          kind="name"
          cells={[
            [t('difficulty'), difficulty],
            [t('aspect'), t(`common:aspect.${card.aspect}`)],
            [t('season'), seasonText(card.seasonMonths, format)],
          ]}
        />
      </Card>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  names: { gap: 2 },
  cells: { gap: gap.s },
  across: { flexDirection: 'row', gap: gap.xs },
  share: { flex: 1 },
  rule: { height: 1, backgroundColor: colours.hairline },
}));
