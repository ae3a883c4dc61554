import { Icon, type Glyph } from '@ui/Icon';
import { useLargeText } from '@ui/look';
import { Text } from '@ui/Text';
import { TextScaleLimit } from '@ui/TextScaleLimit';
import { gap, touch } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { StyleSheet, View } from 'react-native';

export const BANNER_DP = 28;
/** Any larger, and two banners would hide the map that they are about. */
const LARGEST_TEXT_SCALE = 1.25;

interface Props {
  icon: Glyph;
  text: string;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, text, action }: Props) {
  const largeText = useLargeText();
  const content = (
    <TextScaleLimit most={LARGEST_TEXT_SCALE}>
      {!largeText && <Icon name={icon} size={16} />}
      <Text kind="smallBold" centred>
        {text}
      </Text>
      {action && (
        <Text kind="smallBold" colour="accent" style={styles.action}>
          {action.label}
        </Text>
      )}
    </TextScaleLimit>
  );
  return action ? (
    <Touchable onPress={() => action.onPress()} style={[styles.banner, styles.target]}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.banner}>{content}</View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: gap.s,
    minHeight: BANNER_DP,
    paddingHorizontal: gap.s,
  },
  target: { minHeight: touch.least },
  action: { textDecorationLine: 'underline' },
});
