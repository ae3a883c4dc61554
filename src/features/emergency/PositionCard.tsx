import { numbersToDial } from '@core/emergency/numbers';
import type { Fix } from '@core/position/locator';
import { useRegion } from '@state/content/catalogue';
import { Callout } from '@ui/Callout';
import { Card } from '@ui/Card';
import { FigureRow, type Figure } from '@ui/FigureRow';
import { PillButton } from '@ui/PillButton';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SampleLine } from '../common/SampleLine';
import { useSharing } from '../common/useSharing';
import { useFixWords } from './useFixWords';

function Coordinates(props: { title: string; rows: Figure[]; kind: 'figure' | 'value' }) {
  return (
    <View>
      <Text kind="caption">{props.title}</Text>
      {props.rows.map(({ label, value }) => (
        <View key={label} accessible style={styles.coordinate}>
          <Text kind="smallBold">{label}</Text>
          <Text kind={props.kind} selectable>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function PositionCard({ fix, fresh }: { fix: Fix; fresh: boolean }) {
  const { t } = useTranslation('emergency');
  const { shareText } = useSharing();
  const region = useRegion();
  const words = useFixWords(fix);
  const facts = [
    { label: t('altitude'), value: words.altitude },
    { label: t('accuracy'), value: words.accuracy },
  ];

  function share() {
    const listed = (rows: Figure[]) =>
      rows.map(({ label, value }) => `${label} ${value}`).join(', ');
    const numbers = numbersToDial(region).map(({ number }) => number);
    const lines = [
      t('message', { numbers: numbers.join(', ') }),
      `WGS84: ${listed(words.decimal)}`,
      listed(words.degreesAndMinutes),
      words.place,
      listed(facts),
      words.taken,
    ];
    const message = lines.filter(Boolean).join('\n').replaceAll('\u00a0', ' ');
    void shareText(message);
  }

  return (
    <>
      <Card>
        <Text kind="label" role="heading">
          {t(fresh ? 'position' : 'lastPosition')}
        </Text>
        {!fresh && (
          <Callout
            warning
            icon="clock-alert-outline"
            title={t('old', { age: words.age })}
            detail={t('oldDetail')}
          />
        )}
        <Coordinates title={t('decimal')} rows={words.decimal} kind="figure" />
        <Coordinates title={t('degreesAndMinutes')} rows={words.degreesAndMinutes} kind="value" />
        <Divider />
        {words.place && (
          <View>
            <Text kind="section">{words.place}</Text>
            <SampleLine />
          </View>
        )}
        <FigureRow kind="value" figures={facts} />
        <Text kind="caption">{words.taken}</Text>
      </Card>
      <PillButton
        size="gloved"
        variant="outlined"
        icon="share-variant"
        label={t('share')}
        onPress={share}
      />
    </>
  );
}

const styles = StyleSheet.create({
  coordinate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: gap.s,
  },
});
