import { themedStyles, useColours } from '@ui/look';
import { Text } from '@ui/Text';
import { corner, gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

const FAR_RANGE = 'M0 128l34-26 22 14 46-42 30 30 26-14 60 50 110-56 26 18 36-34V260H0Z';
const MOUNTAIN = 'M0 226l62-34 34-10 52-52 26 6 46-52 18-8 34-52 30 44 20 10 34 46 34 22V260H0Z';
const SHADE =
  'M272 24l30 44 20 10 34 46 34 22V260H352l-38-62 4-40-30-50 2-36ZM148 130l26 6-12 26 6 26-22-30Z';
const SKIN_TRACK = 'M40 262q60-26 130-34t104-22l-78-18 92-28-68-20 56-24-32-18 30-20-12-18 10-34';

/** The app's name over a mountain. It takes whatever height the screen has to spare. */
export function RidgeBanner() {
  const { t } = useTranslation('welcome');
  const colours = useColours();
  return (
    <View style={useStyles().banner}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 390 260" preserveAspectRatio="xMidYMin slice">
          <Path d={FAR_RANGE} fill={colours.outline} fillOpacity={0.45} />
          <Path d={MOUNTAIN} fill={colours.snow} />
          <Path d={SHADE} fill={colours.onSlateCaption} />
          <Path
            d={SKIN_TRACK}
            fill="none"
            stroke={colours.route}
            strokeWidth={3.5}
            strokeLinejoin="round"
          />
          <Circle cx={272} cy={25} r={5.5} fill={colours.route} />
        </Svg>
      </View>
      <Text kind="headline" colour="onSlate">
        {t('brand')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  banner: {
    flexGrow: 100,
    minHeight: 104,
    maxHeight: 360,
    padding: gap.l,
    overflow: 'hidden',
    borderRadius: corner.l,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.slate,
  },
}));
