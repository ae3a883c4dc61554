import { IconAction } from '@ui/IconAction';
import { gap, touch } from '@ui/tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banners } from './Banners';
import { EmergencyButton, NorthButton } from './CornerButtons';
import { LayersSheet } from './LayersSheet';
import { RecentreButton, SlopeButton, ZoomButtons, type ButtonProps } from './RailButtons';
import { useFromRig } from './useCameraRig';

const FULL_RAIL = 5;

interface Props extends ButtonProps {
  /** The height that the buttons may take. */
  roomDp: number;
  leading: ReactNode;
  offlineView: boolean;
}

/**
 * Buttons down both sides, with the banners between them. As a panel takes the room, the slope
 * button goes first, since the layers have its switch too; then the layers move to the left.
 */
export function TopControls({ rig, size, roomDp, leading, offlineView }: Props) {
  const { t } = useTranslation('map');
  const [layersOpen, setLayersOpen] = useState(false);
  const northUp = useFromRig(rig, () => Math.round(rig.current().bearingDeg) % 360 === 0);
  const places = roomDp / (touch[size] + gap.s);
  const cramped = places < FULL_RAIL - 1;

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
    <View style={styles.controls}>
      <View style={styles.side}>
        {leading}
        <EmergencyButton size={size} />
        {cramped && northUp ? layersButton : <NorthButton rig={rig} size={size} />}
      </View>
      <Banners offlineView={offlineView} compact={cramped} />
      <View style={styles.side}>
        <RecentreButton rig={rig} size={size} />
        {!cramped && layersButton}
        {places >= FULL_RAIL && <SlopeButton size={size} />}
        <ZoomButtons rig={rig} size={size} />
      </View>
      <LayersSheet open={layersOpen} onClose={() => setLayersOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: gap.s,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  side: { gap: gap.s, pointerEvents: 'box-none' },
});
