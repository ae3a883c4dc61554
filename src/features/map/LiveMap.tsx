import { widenedBy } from '@core/geo/sphere';
import type { Aim } from '@core/map/camera/camera';
import { usePreference } from '@state/preferences';
import { column } from '@ui/column';
import { themedStyles } from '@ui/look';
import { corner, gap } from '@ui/tokens';
import { useSize } from '@ui/useSize';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BANNER_DP } from './Banner';
import { Banners } from './Banners';
import { CreditsChip } from './CreditsChip';
import { LiveScene, type SceneContent } from './LiveScene';
import { OverMapText } from './OverMapText';
import { ScaleChip } from './ScaleChip';
import { SideButtons } from './SideButtons';
import { SlopeKey } from './SlopeKey';
import { useCameraRig } from './useCameraRig';
import { useMapView } from './useMapView';
import { useRegionBounds } from './useRegionBounds';
import { boundsOfTour, framingTour } from './useTourMarks';

/** The camera always allows for these, so that the map stays still when one comes or goes. */
const USUAL_BANNERS_DP = 3 * BANNER_DP;
const BUTTONS_DP = 76;
const CHIPS_DP = 44;
const PIN_DP = 44;
const SLOPE_KEY_DP = 34;
/** The scale and the credits, a slope key on two lines, and the gaps around them. */
const SMALL_PRINT_DP = 124;
const PANEL_SHARE = 0.5;

const NEAR_TOUR_M = 1000;

interface Props extends SceneContent {
  /** Each new one moves the camera. Without it, the camera frames the tour. */
  aim?: Aim | null;
  /** A `PanelContent`, for the panel over the bottom of the map. */
  panel?: ReactNode;
  /** Given where the map lies above the tabs, and so reaches down to the home bar. */
  onBack?(): void;
}

/** A map that fills its screen, with the user's position and all controls. */
export function LiveMap({ aim, panel, onBack, ...content }: Props) {
  const { tour, onTheMove = false } = content;
  const styles = useStyles();
  const safe = useSafeAreaInsets();
  const slope = usePreference('slopeShading');
  const regionBounds = useRegionBounds();
  const { offlineView, ...view } = useMapView(onTheMove);
  const [size, onLayout] = useSize();
  const [panelSize, onPanelLayout] = useSize();
  const [stripSize, onStripLayout] = useSize();
  const stripDp = stripSize?.height ?? 0;
  const panelDp = panel && panelSize ? panelSize.height : 0;
  // No button may move under a finger: the slope key always counts, and so does all that a panel
  // can grow to on the move.
  const heightDp = size?.height ?? Infinity;
  const abovePanelDp = onTheMove ? heightDp * (1 - PANEL_SHARE) : heightDp - panelDp;
  const roomDp = abovePanelDp - stripDp - SMALL_PRINT_DP;

  const covered = {
    top: Math.max(stripDp, safe.top + USUAL_BANNERS_DP) + PIN_DP,
    right: safe.right + BUTTONS_DP,
    bottom: panelDp + CHIPS_DP + (slope ? SLOPE_KEY_DP : 0) + PIN_DP,
    left: safe.left + BUTTONS_DP,
  };
  const wholeTour = useMemo(() => tour && framingTour(tour), [tour]);
  const rig = useCameraRig(size, covered, aim === undefined ? wholeTour : aim);

  // Someone who starts a tour far from it sees the tour, not the map around their sofa.
  useEffect(() => {
    const within = tour ? widenedBy(NEAR_TOUR_M, boundsOfTour(tour)) : regionBounds;
    if (onTheMove || !regionBounds) rig.follow(within);
  }, [rig, onTheMove, regionBounds, tour]);

  return (
    <View onLayout={onLayout} style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        <LiveScene rig={rig} {...view} {...content} />
      </View>
      {/* Room is kept for one banner, so that a flickering signal does not move the buttons. */}
      <View onLayout={onStripLayout} style={[styles.top, { minHeight: safe.top + BANNER_DP }]}>
        <View style={[styles.strip, { paddingTop: safe.top }]}>
          <Banners offlineView={offlineView} />
        </View>
      </View>
      <View style={[styles.over, { marginLeft: safe.left, marginRight: safe.right }]}>
        <SideButtons rig={rig} roomDp={roomDp} onBack={onBack} onTheMove={onTheMove} />
        <View style={styles.chips}>
          <ScaleChip rig={rig} />
          <CreditsChip />
        </View>
        {slope && <SlopeKey rig={rig} />}
      </View>
      {panel && (
        <View
          onLayout={onPanelLayout}
          style={[column, styles.panel, onBack && { paddingBottom: safe.bottom }]}
        >
          <OverMapText>{panel}</OverMapText>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colours.ground },
  top: { pointerEvents: 'box-none' },
  strip: { backgroundColor: colours.card, boxShadow: `0 1px 0 ${colours.hairline}` },
  over: { flex: 1, gap: gap.xs, padding: gap.m, paddingVertical: gap.s, pointerEvents: 'box-none' },
  chips: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  panel: {
    maxHeight: `${PANEL_SHARE * 100}%`,
    overflow: 'hidden',
    borderTopLeftRadius: corner.panel,
    borderTopRightRadius: corner.panel,
    backgroundColor: colours.card,
    boxShadow: `0 0 0 1px ${colours.hairline}`,
  },
}));
