import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { touch, type ColourRole } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  /** A link leaves the app. */
  role?: 'button' | 'link';
  colour?: ColourRole;
  centred?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Underlined words with a target of full size. */
export function TextAction({ label, onPress, role, colour, centred, disabled, style }: Props) {
  return (
    <Touchable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, centred && styles.centred, style]}
    >
      <Text kind="smallBold" colour={colour} style={styles.words}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: touch.least,
    minWidth: touch.least,
    maxWidth: '100%',
    justifyContent: 'center',
    alignSelf: 'flex-start',
  },
  centred: { alignSelf: 'center', alignItems: 'center' },
  words: { textDecorationLine: 'underline' },
});
