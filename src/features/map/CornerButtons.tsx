import { themedStyles, useColours } from '@ui/look';
import { Text } from '@ui/Text';
import { touch } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ButtonProps } from './RailButtons';
import { useFromRig } from './useCameraRig';

const NEEDLE_DP = 28;

const square = (size: ButtonProps['size']) => ({ width: touch[size], height: touch[size] });

export function EmergencyButton({ size }: Pick<ButtonProps, 'size'>) {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`SOS: ${t('emergency')}`}
      onPress={() => router.navigate('/emergency')}
      style={[styles.disc, styles.emergency, square(size)]}
    >
      <Text kind="tag" colour="danger">
        SOS
      </Text>
    </Touchable>
  );
}

/** Points to the map's north, and turns the map back to it. */
export function NorthButton({ rig, size }: ButtonProps) {
  const { t } = useTranslation('map');
  const colours = useColours();
  const styles = useStyles();
  const bearingDeg = useFromRig(rig, () => Math.round(rig.current().bearingDeg));
  return (
    <Touchable
      aria-label={t('faceNorth')}
      onPress={rig.faceNorth}
      style={[styles.disc, square(size)]}
    >
      <View style={{ transform: [{ rotate: `${-bearingDeg}deg` }] }}>
        <Svg width={NEEDLE_DP} height={NEEDLE_DP}>
          <Path d="M14 1l5.5 13h-11z" fill={colours.route} />
          <Path d="M14 26l4.7-11.5H9.3z" fill="none" stroke={colours.onSlate} strokeWidth={1.3} />
        </Svg>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: touch.gloved,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.slate,
  },
  emergency: { borderWidth: 2.5, borderColor: colours.danger, backgroundColor: colours.card },
}));
