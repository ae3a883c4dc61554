import type { CameraRig } from '@core/map/cameraRig';
import { useLocationAccess } from '@state/position';
import { usePreference, useSetPreferences } from '@state/preferences';
import { IconAction } from '@ui/IconAction';
import { gap } from '@ui/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LayersSheet } from './LayersSheet';
import { useFromRig } from './useCameraRig';

export interface RailProps {
  rig: CameraRig;
  size: 'least' | 'gloved';
}

const lit = (on: boolean) => (on ? 'onSlateActive' : 'onSlate');

export function ButtonRail({ rig, size }: RailProps) {
  const { t } = useTranslation('map');
  const { access, shortfall, request } = useLocationAccess();
  const following = useFromRig(rig, rig.isFollowing);
  const slope = usePreference('slopeShading');
  const setPreferences = useSetPreferences();
  const [layersOpen, setLayersOpen] = useState(false);
  const look = { floating: true, size };

  function recentre() {
    if (shortfall?.remedy === 'ask') void request();
    rig.follow();
  }

  return (
    <View style={styles.rail}>
      <IconAction
        {...look}
        icon={following ? 'crosshairs-gps' : 'crosshairs'}
        colour={lit(following)}
        label={t('recentre')}
        disabled={access?.status === 'denied'}
        onPress={recentre}
      />
      <IconAction
        {...look}
        icon="layers-outline"
        label={t('layers.title')}
        onPress={() => setLayersOpen(true)}
      />
      <IconAction
        {...look}
        icon="angle-acute"
        colour={lit(slope)}
        label={t('slope.title')}
        checked={slope}
        onPress={() => setPreferences({ slopeShading: !slope })}
      />
      <View style={styles.pair}>
        <IconAction {...look} icon="plus" label={t('zoomIn')} onPress={() => rig.zoomBy(1)} />
        <IconAction {...look} icon="minus" label={t('zoomOut')} onPress={() => rig.zoomBy(-1)} />
      </View>
      <LayersSheet open={layersOpen} onClose={() => setLayersOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Where a tall panel leaves too little room, the zoom buttons move into a second column.
  rail: { flexWrap: 'wrap-reverse', gap: gap.s, pointerEvents: 'box-none' },
  pair: { gap: gap.s, pointerEvents: 'box-none' },
});
