import type { SteepGround } from '@core/content/terrain';
import { ASPECTS } from '@core/geo/aspect';
import { rosePlot } from '@core/tour/rosePlot';
import { useFormat } from '@i18n/useFormat';
import { useColours } from '@ui/look';
import { Text } from '@ui/Text';
import type { ColourRole } from '@ui/tokens';
import { useSize } from '@ui/useSize';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { GroundPatches } from './GroundPatches';
import { inkOnSlope } from './inkOnSlope';

type Rose = SteepGround['rose'];

const RIM = 22;
const SCALE_WIDTH = 40;
const MOST_WIDTH = 324;
const TAG = { width: 48, height: 16 };

function Tag(props: { x: number; y: number; colour: ColourRole; children: string | number }) {
  const { x, y, colour, children } = props;
  return (
    <Text kind="tag" centred colour={colour} style={[styles.tag, { left: x, top: y }]}>
      {children}
    </Text>
  );
}

function Drawing({ rose, width }: { rose: Rose; width: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colours = useColours();
  const half = (width - SCALE_WIDTH) / 2;
  const { cells, circles, place } = rosePlot(rose, half - RIM);
  const namesAt = half - 9;
  const scaleX = width - half - TAG.width;
  const amongLeaders = place(ASPECTS.indexOf('SE'), namesAt);
  const leaders = circles.map(({ reach }) => `M0 ${reach}H${scaleX - 2}`).join('');
  return (
    <View aria-hidden>
      <Svg width={width} height={2 * half} viewBox={`${-half} ${-half} ${width} ${2 * half}`}>
        <GroundPatches patches={cells} />
        <Path
          d={cells.map(({ path }) => path).join('')}
          fill="none"
          stroke={colours.card}
          strokeWidth={1.5}
        />
        <Path d={leaders} stroke={colours.outline} strokeDasharray="1 3" />
        <Circle cx={amongLeaders.x} cy={amongLeaders.y} r={RIM / 2} fill={colours.card} />
      </Svg>
      <View style={[styles.centre, { left: half, top: half }]}>
        {ASPECTS.map((aspect, sector) => (
          <Tag key={aspect} {...place(sector, namesAt)} colour="text">
            {t(`aspectShort.${aspect}`)}
          </Tag>
        ))}
        {cells.map(
          ({ slopeDeg, middle, path }) =>
            slopeDeg !== undefined && (
              <Tag key={path} {...middle} colour={inkOnSlope(slopeDeg)}>
                {slopeDeg}
              </Tag>
            ),
        )}
        {circles.map(({ altitudeM, reach }) => (
          <Tag key={reach} x={scaleX + TAG.width / 2} y={reach} colour="caption">
            {format.metres(altitudeM)}
          </Tag>
        ))}
      </View>
    </View>
  );
}

function useRoseInWords(rose: Rose): string {
  const { t } = useTranslation(['tour', 'common']);
  const format = useFormat();
  const bands = rose.toReversed().map(({ fromM, toM, steepestDeg }) => {
    const angles = ASPECTS.filter((aspect) => aspect in steepestDeg).map(
      (aspect) => `${t(`common:aspect.${aspect}`)} ${steepestDeg[aspect]}°`,
    );
    return `${format.metresBetween(fromM, toM)}: ${angles.join(', ') || t('steep.noneInBand')}`;
  });
  return bands.join('. ');
}

export function AspectRose({ rose }: { rose: Rose }) {
  const [size, onLayout] = useSize();
  return (
    <View
      accessible
      role="img"
      aria-label={useRoseInWords(rose)}
      onLayout={onLayout}
      style={styles.frame}
    >
      {size && <Drawing rose={rose} width={size.width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: MOST_WIDTH, minHeight: 200, alignSelf: 'center' },
  centre: { position: 'absolute' },
  tag: {
    position: 'absolute',
    width: TAG.width,
    marginLeft: -TAG.width / 2,
    marginTop: -TAG.height / 2,
  },
});
