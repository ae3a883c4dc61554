import { scaleRule } from '@core/map/camera/camera';
import type { CameraRig } from '@core/map/camera/cameraRig';
import { useFormat } from '@i18n/useFormat';
import { themedStyles } from '@ui/look';
import { Text } from '@ui/Text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Plate } from './Plate';
import { useFromRig } from './useCameraRig';

const WIDEST_DP = 96;

export function ScaleChip({ rig }: { rig: CameraRig }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const styles = useStyles();
  const metres = useFromRig(rig, () => scaleRule(rig.current(), WIDEST_DP).metres);
  const width = useFromRig(rig, () => scaleRule(rig.current(), WIDEST_DP).widthDp);
  const distance = metres < 1000 ? format.metres(metres) : format.quantity(metres / 1000, 'km');
  return (
    <Plate accessible role="img" aria-label={t('scale', { distance })}>
      <Text kind="tag">{distance}</Text>
      <View style={[styles.rule, { width }]} />
    </Plate>
  );
}

const useStyles = themedStyles((colours) => ({
  rule: {
    height: 5,
    marginBottom: 2,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colours.text,
  },
}));
