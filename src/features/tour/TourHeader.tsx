import type { TourSummary } from '@core/content/listedTour';
import { seasonRuns } from '@core/tour/seasonRuns';
import { DASH, type Formats } from '@i18n/format';
import { useFormat } from '@i18n/useFormat';
import { Card } from '@ui/Card';
import { FactList } from '@ui/FactList';
import { FigureRow } from '@ui/FigureRow';
import { Text } from '@ui/Text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SampleLine } from '../common/SampleLine';
import { useTourFacts } from '../list/useTourFacts';

/** A name of more letters would take three lines of the largest type. */
const LONG_NAME = 36;

function seasonText(months: number[], format: Formats): string {
  const name = (month: number) => format.moment(Date.UTC(2000, month - 1), 'month', 'UTC');
  const runs = seasonRuns(months).map(({ first, last }) =>
    first === last ? name(first) : `${name(first)}–${name(last)}`,
  );
  return runs.join(', ') || DASH;
}

export function TourHeader({ card }: { card: TourSummary }) {
  const { t } = useTranslation(['tour', 'common']);
  const format = useFormat();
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
        <FigureRow
          kind="value"
          figures={[
            { label: t('summit'), value: format.metres(card.summitAltitudeM) },
            { label: t('ascent'), value: format.metres(card.ascentM) },
            { label: t('ascentTime'), value: format.hours(card.durationH) },
          ]}
        />
        <Divider />
        <FactList
          facts={[
            { label: t('difficulty'), value: difficulty },
            { label: t('aspect'), value: t(`common:aspect.${card.aspect}`) },
            { label: t('season'), value: seasonText(card.seasonMonths, format) },
          ]}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ names: { gap: 2 } });
