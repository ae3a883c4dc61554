import type { TourSummary } from '@core/content/listedTour';
import { hoursAndMinutes } from '@core/time/duration';
import { seasonRuns } from '@core/tour/seasonRuns';
import { DASH, type Formats } from '@i18n/format';
import { useFormat } from '@i18n/useFormat';
import { Card } from '@ui/Card';
import type { Figure } from '@ui/FigureRow';
import { themedStyles, useTextStyle } from '@ui/look';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SampleLine } from '../common/SampleLine';
import { useTourFacts } from '../list/useTourFacts';

const LONGEST_LABEL_EM = 6.2;
/** A name of more letters would take three lines of the largest type. */
const LONG_NAME = 36;

function seasonText(months: number[], format: Formats): string {
  const name = (month: number) => format.moment(Date.UTC(2000, month - 1), 'month', 'UTC');
  const runs = seasonRuns(months).map(({ first, last }) =>
    first === last ? name(first) : `${name(first)}–${name(last)}`,
  );
  return runs.join(', ') || DASH;
}

/** Cells of equal width, so that two rows of them form a grid. They wrap as the text grows. */
function Cells({ kind, cells }: { kind: 'value' | 'name'; cells: Figure[] }) {
  const styles = useStyles();
  const minWidth = useTextStyle('caption').fontSize! * LONGEST_LABEL_EM;
  return (
    <View style={styles.cells}>
      {cells.map(({ label, value, unit }) => (
        <View key={label} accessible style={[styles.cell, { minWidth }]}>
          <Text kind="caption">{label}</Text>
          <Text kind={kind}>
            {value}
            {unit && <Text kind="smallBold">{`\u00a0${unit}`}</Text>}
          </Text>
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
        <Text kind={card.name.length > LONG_NAME ? 'headline' : 'title'} role="heading">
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
            { label: t('summit'), value: format.number(card.summitAltitudeM), unit: 'm' },
            { label: t('ascent'), value: format.number(card.ascentM), unit: 'm' },
            { label: t('ascentTime'), value: hoursAndMinutes(card.durationH), unit: 'h' },
          ]}
        />
        <View style={styles.rule} />
        <Cells
          kind="name"
          cells={[
            { label: t('difficulty'), value: difficulty },
            { label: t('aspect'), value: t(`common:aspect.${card.aspect}`) },
            { label: t('season'), value: seasonText(card.seasonMonths, format) },
          ]}
        />
      </Card>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  names: { gap: 2 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.xs, rowGap: gap.s },
  cell: { flex: 1 },
  rule: { height: 1, backgroundColor: colours.hairline },
}));
