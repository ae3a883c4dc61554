import type { LegProfile } from '@core/content/terrain';
import { clamped } from '@core/numbers';
import { profilePlot, type ProfilePlot } from '@core/tour/profilePlot';
import { useFormat } from '@i18n/useFormat';
import { themedStyles, useColours } from '@ui/look';
import { Scrubber } from '@ui/Scrubber';
import { sliderRole } from '@ui/sliderRole';
import { Text } from '@ui/Text';
import { useSize } from '@ui/useSize';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { GroundKey } from './GroundKey';
import { GroundPatches } from './GroundPatches';

const HEIGHT = 132;
const AXIS_WIDTH = 40;
const KNOB = 14;
const SPOKEN_STEPS = 25;

const Drawing = memo(function Drawing({ plot, width }: { plot: ProfilePlot; width: number }) {
  const colours = useColours();
  const format = useFormat();
  const styles = useStyles();
  const levels = plot.levelsM.map((levelM) => `M0 ${plot.yOf(levelM)}H${width}`).join('');
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={width} height={HEIGHT}>
        <Path d={levels} stroke={colours.hairline} />
        <GroundPatches patches={plot.areas} />
        <Path
          d={plot.line}
          fill="none"
          stroke={colours.text}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      {plot.levelsM.map((levelM) => (
        <Text
          key={levelM}
          kind="tag"
          colour="caption"
          style={[styles.level, { top: plot.yOf(levelM) }]}
        >
          {format.number(levelM)}
        </Text>
      ))}
    </View>
  );
});

interface Props {
  profile: LegProfile;
  lengthM: number;
  /** Where the marker is, from 0 to 1. Null until the profile is touched. */
  share: number | null;
  onMove(share: number): void;
}

function useReading({ profile, lengthM, share }: Props) {
  const { t } = useTranslation('tour', { keyPrefix: 'profile' });
  const format = useFormat();
  const sample = Math.round((share ?? 0) * (profile.altitudesM.length - 1));
  const altitudeM = profile.altitudesM[sample]!;
  const degrees = profile.slopesDeg[sample] ?? null;
  const along = format.quantity(((share ?? 0) * lengthM) / 1000, 'km', 1);
  return {
    sample,
    altitudeM,
    place: `${along} · ${format.metres(altitudeM)}`,
    ground: degrees === null ? t('groundUnknown') : t('ground', { degrees }),
  };
}

export function ProfileChart(props: Props) {
  const { profile, lengthM, share, onMove } = props;
  const { t } = useTranslation('tour', { keyPrefix: 'profile' });
  const format = useFormat();
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const width = size ? size.width - AXIS_WIDTH : 0;
  const plot = useMemo(
    () => (width > 0 ? profilePlot(profile, width, HEIGHT) : null),
    [profile, width],
  );
  const { sample, altitudeM, place, ground } = useReading(props);
  const last = profile.altitudesM.length - 1;
  const moveTo = (to: number) => onMove(clamped(Math.round(to), 0, last) / last);
  const slider = sliderRole({
    label: t('chart', {
      from: format.metres(profile.altitudesM[0]!),
      to: format.metres(profile.altitudesM[last]!),
      length: format.distance(lengthM),
    }),
    min: 0,
    max: last,
    now: sample,
    text: `${place} · ${ground}`,
    onStep: (by) => moveTo(sample + by * Math.ceil(last / SPOKEN_STEPS)),
  });

  return (
    <>
      <View>
        <Text kind="smallBold">{place}</Text>
        <Text kind="caption">{share === null ? t('hint') : ground}</Text>
      </View>
      <Scrubber onScrub={(x) => moveTo(((x - AXIS_WIDTH) / width) * last)}>
        <View onLayout={onLayout} style={styles.chart} {...slider}>
          {plot && <Drawing plot={plot} width={width} />}
          {plot && share !== null && (
            <View
              style={[
                styles.marker,
                { left: AXIS_WIDTH + share * width, top: plot.yOf(altitudeM) },
              ]}
            >
              <View style={styles.knob} />
            </View>
          )}
        </View>
      </Scrubber>
      <GroundKey profile={profile} />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  chart: { height: HEIGHT },
  drawing: { paddingLeft: AXIS_WIDTH },
  level: { position: 'absolute', left: 0, marginTop: -8 },
  marker: {
    position: 'absolute',
    bottom: 0,
    width: 2,
    marginLeft: -1,
    alignItems: 'center',
    backgroundColor: colours.text,
  },
  knob: {
    width: KNOB,
    height: KNOB,
    marginTop: -KNOB / 2,
    borderRadius: KNOB / 2,
    borderWidth: 3,
    borderColor: colours.text,
    backgroundColor: colours.card,
  },
}));
