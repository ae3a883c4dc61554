import type { AppServices } from '@state/services';
import { BrandMark } from '@ui/BrandMark';
import { themedStyles } from '@ui/look';
import { PillButton } from '@ui/PillButton';
import { Text } from '@ui/Text';
import { corner, gap } from '@ui/tokens';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ControlPanel } from '../controls/ControlPanel';
import { reinstall } from './reinstall';

/** In a narrower window the app has all of it. */
const FRAMED_FROM_WIDTH = 900;
const BEZEL = 8;

/** The app at a phone's size, with the control panel beside it. */
export function PhoneFrame({ services, children }: { services: AppServices; children: ReactNode }) {
  const styles = useStyles();
  const framed = useWindowDimensions().width >= FRAMED_FROM_WIDTH;
  return (
    <View style={framed ? styles.desk : styles.fill}>
      <View role="main" style={framed ? styles.phone : styles.fill}>
        {children}
      </View>
      {framed && (
        <View role="complementary" aria-label="Control panel" style={styles.panel}>
          <ControlPanel services={services}>
            <View style={styles.across}>
              <BrandMark size={36} />
              <Text kind="headline">Control panel</Text>
            </View>
            <View style={styles.across}>
              <PillButton
                label="Restart the app"
                variant="outlined"
                size="least"
                style={styles.fill}
                onPress={() => location.assign('/')}
              />
              <PillButton
                label="Reinstall"
                variant="outlined"
                size="least"
                style={styles.fill}
                onPress={reinstall}
              />
            </View>
          </ControlPanel>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => {
  const upright = { height: '100%', maxHeight: 844 + 2 * BEZEL, overflow: 'hidden' } as const;
  return {
    fill: { flex: 1 },
    desk: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: gap.xl,
      padding: gap.l,
      backgroundColor: colours.hairline,
    },
    phone: {
      ...upright,
      width: 390 + 2 * BEZEL,
      borderWidth: BEZEL,
      borderRadius: corner.pill,
      borderColor: colours.text,
      backgroundColor: colours.ground,
    },
    panel: { ...upright, width: 430, borderRadius: corner.l, backgroundColor: colours.ground },
    across: { flexDirection: 'row', alignItems: 'center', gap: gap.s },
  };
});
