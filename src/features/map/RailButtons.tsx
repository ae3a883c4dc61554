import type { CameraRig } from '@core/map/camera/cameraRig';
import { useLocationAccess } from '@state/position';
import { usePreference, useSetPreferences } from '@state/preferences';
import { IconAction } from '@ui/IconAction';
import { useTranslation } from 'react-i18next';
import { useFromRig } from './useCameraRig';

export interface ButtonProps {
  rig: CameraRig;
  size: 'least' | 'gloved';
}

const lit = (on: boolean) => (on ? 'onSlateActive' : 'onSlate');

export function RecentreButton({ rig, size }: ButtonProps) {
  const { t } = useTranslation('map');
  const { shortfall, remedy } = useLocationAccess();
  const following = useFromRig(rig, rig.isFollowing);
  const blocked = shortfall !== null && shortfall.kind !== 'approximate';
  const crosshairs = following ? 'crosshairs-gps' : 'crosshairs';
  return (
    <IconAction
      floating
      size={size}
      icon={blocked ? 'crosshairs-off' : crosshairs}
      colour={lit(following)}
      label={t('recentre')}
      onPress={() => {
        if (blocked) void remedy();
        rig.follow();
      }}
    />
  );
}

export function SlopeButton() {
  const { t } = useTranslation('map');
  const slope = usePreference('slopeShading');
  const setPreferences = useSetPreferences();
  return (
    <IconAction
      floating
      icon="angle-acute"
      colour={lit(slope)}
      label={t('slope.title')}
      checked={slope}
      onPress={() => setPreferences({ slopeShading: !slope })}
    />
  );
}

export function ZoomButtons({ rig, size }: ButtonProps) {
  const { t } = useTranslation('map');
  const look = { floating: true, size };
  return (
    <>
      <IconAction {...look} icon="plus" label={t('zoomIn')} onPress={() => rig.zoomBy(1)} />
      <IconAction {...look} icon="minus" label={t('zoomOut')} onPress={() => rig.zoomBy(-1)} />
    </>
  );
}
