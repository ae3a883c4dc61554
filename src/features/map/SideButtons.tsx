import type { CameraRig } from '@core/map/camera/cameraRig';
import { IconAction } from '@ui/IconAction';
import { gap, touch } from '@ui/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmergencyButton, NorthButton } from './CornerButtons';
import { LayersSheet } from './LayersSheet';
import { RecentreButton, SlopeButton, ZoomButtons } from './RailButtons';
import { useFromRig } from './useCameraRig';

const FULL_RAIL = 5;
/** Below this a column of buttons would reach the scale, so they lie in rows. */
const LEAST_FOR_COLUMNS = 3;
/** Below this there is one row only, and pinching has to do. */
const LEAST_FOR_ZOOM = 2;

interface Props {
  rig: CameraRig;
  /** The height that the buttons may take. */
  roomDp: number;
  onBack?(): void;
  onTheMove: boolean;
}

/**
 * On the move, or under a tall panel, the slope switch is left to the layers and the compass shows
 * only on a turned map. The layers go left where room is short, and on the move always: there the
 * panel's height changes, and a button must not.
 */
export function SideButtons({ rig, roomDp, onBack, onTheMove }: Props) {
  const { t } = useTranslation(['map', 'common']);
  const [layersOpen, setLayersOpen] = useState(false);
  const turned = useFromRig(rig, () => Math.round(rig.current().bearingDeg) % 360 !== 0);
  const size = onTheMove ? 'gloved' : 'least';
  const places = (roomDp + gap.s) / (touch[size] + gap.s);
  const full = places >= FULL_RAIL && !onTheMove;
  const cramped = places < FULL_RAIL - 1;
  const layersLeft = cramped || onTheMove;
  const group = [styles.group, places < LEAST_FOR_COLUMNS && styles.row];

  const layersButton = (
    <IconAction
      floating
      size={size}
      icon="layers-outline"
      label={t('layers.title')}
      onPress={() => setLayersOpen(true)}
    />
  );

  return (
    <View style={styles.sides}>
      <View style={group}>
        {onBack && (
          <IconAction
            floating
            size={size}
            icon="arrow-left"
            label={t('common:back')}
            onPress={onBack}
          />
        )}
        <EmergencyButton size={size} />
        {layersLeft && !(cramped && turned) && layersButton}
        {(full || turned) && <NorthButton rig={rig} size={size} />}
      </View>
      <View style={[styles.group, styles.right]}>
        <RecentreButton rig={rig} size={size} />
        {!layersLeft && layersButton}
        {full && <SlopeButton />}
        {places >= LEAST_FOR_ZOOM && (
          <View style={group}>
            <ZoomButtons rig={rig} size={size} />
          </View>
        )}
      </View>
      <LayersSheet open={layersOpen} onClose={() => setLayersOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  sides: {
    flex: 1,
    flexDirection: 'row',
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  group: { gap: gap.s, pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
  right: { position: 'absolute', right: 0, alignItems: 'flex-end' },
});
