import {
  ASCENT_STEP_M,
  ascentScale,
  endsOn,
  withEndAt,
  type AscentRange,
  type AscentScale,
  type RangeEnd,
} from '@core/list/ascentRange';
import { useFormat } from '@i18n/useFormat';
import { useListedTours } from '@state/content/catalogue';
import { themedStyles } from '@ui/look';
import { Scrubber } from '@ui/Scrubber';
import { sliderRole } from '@ui/sliderRole';
import { Text } from '@ui/Text';
import { gap, touch } from '@ui/tokens';
import { useSize } from '@ui/useSize';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const THUMB = 28;
const GRIP_MARGIN = (touch.least - THUMB) / 2;
const BARS_HEIGHT = 44;
const ENDS = ['fromM', 'toM'] as const;

function RangeInWords({ fromM, toM }: AscentRange) {
  const { t } = useTranslation('list');
  const format = useFormat();
  const [from, to] = [format.metres(fromM), format.metres(toM)];
  if (fromM === null) return toM === null ? t('filter.anyAscent') : t('filter.upTo', { to });
  return toM === null ? t('filter.atLeast', { from }) : format.metresBetween(fromM, toM);
}

/** How many tours each step holds, so that a range is not chosen blindly. */
function Bars({ scale, range }: { scale: AscentScale; range: AscentRange }) {
  const styles = useStyles();
  const { fromM, toM } = endsOn(scale, range);
  const most = Math.max(...scale.counts);
  return scale.counts.map((count, step) => {
    const stepM = scale.fromM + step * ASCENT_STEP_M;
    const height = 3 + (count / most) * (BARS_HEIGHT - 3);
    const chosen = stepM >= fromM && stepM < toM;
    return <View key={stepM} style={[styles.bar, chosen && styles.chosen, { height }]} />;
  });
}

export function AscentSlider(props: { range: AscentRange; onChange(range: AscentRange): void }) {
  const { range, onChange } = props;
  const { t } = useTranslation('list');
  const format = useFormat();
  const styles = useStyles();
  const tours = useListedTours();
  const scale = useMemo(() => ascentScale(tours.map(({ card }) => card.ascentM)), [tours]);
  const ends = endsOn(scale, range);
  const [size, onLayout] = useSize();
  const pointsPerM = ((size?.width ?? THUMB) - THUMB) / (scale.toM - scale.fromM);
  const xOf = (end: RangeEnd) => (ends[end] - scale.fromM) * pointsPerM;
  const held = useRef<RangeEnd>(null);

  function move(end: RangeEnd, metres: number) {
    const moved = withEndAt(scale, range, end, metres);
    if (moved[end] !== range[end]) onChange(moved);
  }

  function scrub(x: number) {
    const metres = scale.fromM + (x - THUMB / 2) / pointsPerM;
    held.current ??= metres < (ends.fromM + ends.toM) / 2 ? 'fromM' : 'toM';
    move(held.current, metres);
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text kind="label">{t('filter.ascent')}</Text>
        <Text kind="smallBold">
          <RangeInWords {...range} />
        </Text>
      </View>
      <Scrubber onScrub={scrub} onRelease={() => (held.current = null)}>
        <View onLayout={onLayout} style={styles.track}>
          <Bars scale={scale} range={range} />
          <View style={styles.rail}>
            <View style={[styles.span, { left: xOf('fromM'), width: xOf('toM') - xOf('fromM') }]} />
          </View>
          {ENDS.map((end) => (
            <View
              key={end}
              style={[styles.grip, { left: xOf(end) }]}
              {...sliderRole({
                label: t(`filter.${end}`),
                min: scale.fromM,
                max: scale.toM,
                now: ends[end],
                text: format.metres(ends[end]),
                onStep: (by) => move(end, ends[end] + by * ASCENT_STEP_M),
              })}
            >
              <View style={styles.thumb} />
            </View>
          ))}
        </View>
      </Scrubber>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: gap.m,
  },
  track: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    paddingTop: gap.s,
    paddingHorizontal: THUMB / 2,
    paddingBottom: THUMB + gap.s,
  },
  rail: {
    position: 'absolute',
    left: THUMB / 2,
    right: THUMB / 2,
    bottom: THUMB / 2 + gap.s - 2,
    height: 4,
    borderRadius: 2,
    backgroundColor: colours.hairline,
  },
  span: { height: 4, backgroundColor: colours.primary },
  bar: {
    flex: 1,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
    backgroundColor: colours.hairline,
  },
  chosen: { backgroundColor: colours.outline },
  grip: { position: 'absolute', bottom: gap.s, margin: -GRIP_MARGIN, padding: GRIP_MARGIN },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    borderWidth: 2,
    borderColor: colours.primary,
    backgroundColor: colours.card,
  },
}));
