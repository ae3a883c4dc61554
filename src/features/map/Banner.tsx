import { Icon, type Glyph } from '@ui/Icon';
import { useLargeText } from '@ui/look';
import { Text } from '@ui/Text';
import { gap, touch } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { StyleSheet, View } from 'react-native';
import { OverMapText } from './OverMapText';

export const BANNER_DP = 28;

interface Props {
  icon: Glyph;
  text: string;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, text, action }: Props) {
  const largeText = useLargeText();
  const content = (
    <OverMapText>
      {!largeText && <Icon name={icon} size={16} />}
      <Text kind="smallBold" centred>
        {text}
      </Text>
      {action && (
        <Text kind="smallBold" colour="accent" style={styles.action}>
          {action.label}
        </Text>
      )}
    </OverMapText>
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
