import type { WeatherDay } from '@core/weather/forecast';
import { layOutFreezingLevel } from '@core/weather/freezingChart';
import { useFormat } from '@i18n/useFormat';
import { Card } from '@ui/Card';
import { themedStyles, useColours } from '@ui/look';
import { Text } from '@ui/Text';
import { corner, gap, textStyles } from '@ui/tokens';
import { useSize } from '@ui/useSize';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import type { AltitudeMark } from './useChosenPlace';

const HEIGHT = 156;
const FROST_OPACITY = 0.2;

/** The start's label hangs below its line and any other stands above, so that two never meet. */
const labelShift = ({ kind }: AltitudeMark) => (kind === 'start' ? 3 : -3 - textStyles.tag.line);

interface Props {
  days: WeatherDay[];
  marks: AltitudeMark[];
  footer: string;
}

export function FreezingLevelCard({ days, marks, footer }: Props) {
  const { t } = useTranslation('conditions');
  const { metres, day } = useFormat();
  const colours = useColours();
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const width = size?.width ?? 0;
  const marksM = marks.map(({ altitudeM }) => altitudeM);
  const chart = layOutFreezingLevel(days, marksM, { width, height: HEIGHT });
  if (!chart) return null;

  const nameOf = ({ kind, altitudeM }: AltitudeMark) =>
    `${t(`chart.${kind}`)} ${metres(altitudeM)}`;
  const range = t('chart.range', {
    lowest: metres(chart.lowestM),
    highest: metres(chart.highestM),
  });
  const midnights = days
    .slice(1)
    .map((_, at) => `M${(width * (at + 1)) / days.length},0V${HEIGHT}`);
  const markLines = marksM.map((altitudeM) => `M0,${chart.yOf(altitudeM)}H${width}`);
  return (
    <Card>
      <View style={styles.head}>
        <Text kind="name" role="heading">
          {t('chart.title')}
        </Text>
        <View aria-hidden style={styles.key}>
          <View style={styles.swatch} />
          <Text kind="caption">{t('chart.frost')}</Text>
        </View>
      </View>
      <View accessible role="img" aria-label={[range, ...marks.map(nameOf)].join('. ')}>
        <View onLayout={onLayout} style={styles.plot}>
          <Svg width={width} height={HEIGHT}>
            <Path d={chart.frost} fill={colours.cold} fillOpacity={FROST_OPACITY} />
            <Path d={midnights.join('')} stroke={colours.hairline} />
            <Path d={markLines.join('')} stroke={colours.text} strokeDasharray="4 4" />
            <Path
              d={chart.line}
              fill="none"
              stroke={colours.cold}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          </Svg>
          {marks.map((mark) => (
            <Text
              key={mark.kind}
              kind="tag"
              style={[styles.mark, { top: chart.yOf(mark.altitudeM) + labelShift(mark) }]}
            >
              {nameOf(mark)}
            </Text>
          ))}
        </View>
        <View style={styles.days}>
          {days.map(({ date }) => (
            <Text key={date} kind="tag" colour="caption" centred style={styles.day}>
              {day(date, 'weekday')}
            </Text>
          ))}
        </View>
      </View>
      <Text kind="caption">{footer}</Text>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: gap.m,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: {
    width: 14,
    height: 14,
    borderRadius: gap.xs,
    opacity: FROST_OPACITY,
    backgroundColor: colours.cold,
  },
  plot: {
    height: HEIGHT,
    borderRadius: corner.s,
    overflow: 'hidden',
    backgroundColor: colours.ground,
  },
  mark: {
    position: 'absolute',
    left: gap.xs,
    paddingHorizontal: gap.xs,
    borderRadius: gap.xs,
    backgroundColor: colours.card,
  },
  days: { flexDirection: 'row', marginTop: gap.xs },
  day: { flex: 1 },
}));
