import type { Aim } from '@core/map/camera';
import { usePreference } from '@state/preferences';
import { column } from '@ui/column';
import { themedStyles } from '@ui/look';
import { corner, gap, touch } from '@ui/tokens';
import { useSize } from '@ui/useSize';
import { useEffect, useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CreditsChip } from './CreditsChip';
import { LiveScene, type SceneContent } from './LiveScene';
import { ScaleChip } from './ScaleChip';
import { SlopeKey } from './SlopeKey';
import { TopControls } from './TopControls';
import { useCameraRig } from './useCameraRig';
import { useMapView } from './useMapView';
import { useRegionBounds } from './useRegionBounds';
import { framingTour } from './useTourMarks';

/** Fixed room for a banner and a marker: the map must not move when a banner comes or goes. */
const TOP_ROOM_DP = 128;
const CHIPS_DP = 44;
const PARKING_SIGN_DP = 44;
const SLOPE_KEY_DP = 34;

interface Props extends SceneContent {
  /** Each new one moves the camera. Without it, the camera frames the tour. */
  aim?: Aim | null;
  /** The content of the panel over the bottom of the map. */
  panel?: ReactNode;
  /** A button for the top left corner. */
  leading?: ReactNode;
}

/** A map that fills its screen, with the user's position and all controls. */
export function LiveMap({ aim, panel, leading, ...content }: Props) {
  const { tour, onTheMove = false } = content;
  const styles = useStyles();
  const safe = useSafeAreaInsets();
  const slope = usePreference('slopeShading');
  const regionBounds = useRegionBounds();
  const { offlineView, ...view } = useMapView(onTheMove);
  const [size, onLayout] = useSize();
  const [panelSize, onPanelLayout] = useSize();
  const buttons = onTheMove ? 'gloved' : 'least';
  const panelDp = panel && panelSize ? panelSize.height : 0;
  // Always less the slope key, or the slope button could vanish under the finger that pressed it.
  const roomDp = (size?.height ?? Infinity) - safe.top - panelDp - CHIPS_DP - SLOPE_KEY_DP;

  const covered = {
    top: safe.top + TOP_ROOM_DP,
    right: safe.right + touch[buttons] + gap.xxl,
    bottom: panelDp + CHIPS_DP + (slope ? SLOPE_KEY_DP : 0) + PARKING_SIGN_DP,
    left: safe.left + gap.xxl,
  };
  const wholeTour = useMemo(() => tour && framingTour(tour), [tour]);
  const rig = useCameraRig(size, covered, aim === undefined ? wholeTour : aim);

  // Someone who starts a tour at home sees the tour, not the blank map around the sofa.
  useEffect(() => {
    if (onTheMove || !regionBounds) rig.follow(regionBounds);
  }, [rig, onTheMove, regionBounds, wholeTour]);

  return (
    <View onLayout={onLayout} style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        <LiveScene rig={rig} {...view} {...content} />
      </View>
      <View
        style={[
          styles.over,
          { marginTop: safe.top, marginLeft: safe.left, marginRight: safe.right },
        ]}
      >
        <TopControls
          rig={rig}
          size={buttons}
          roomDp={roomDp}
          leading={leading}
          offlineView={offlineView}
        />
        <View style={styles.chips}>
          <ScaleChip rig={rig} />
          <CreditsChip />
        </View>
        {slope && <SlopeKey rig={rig} />}
      </View>
      {panel && (
        <View onLayout={onPanelLayout} style={[column, styles.panel]}>
          <ScrollView alwaysBounceVertical={false}>{panel}</ScrollView>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colours.ground },
  over: { flex: 1, gap: gap.xs, padding: gap.m, paddingBottom: gap.s, pointerEvents: 'box-none' },
  chips: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  panel: {
    maxHeight: '50%',
    overflow: 'hidden',
    borderTopLeftRadius: corner.panel,
    borderTopRightRadius: corner.panel,
    backgroundColor: colours.card,
    boxShadow: `0 0 0 1px ${colours.hairline}`,
  },
}));
