import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon, type Glyph } from './Icon';
import { useColours, useLargeText } from './look';
import { Text } from './Text';
import { corner, gap, touch, type ColourRole } from './tokens';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'outlined' | 'danger';

const variants: Record<Variant, { ink: ColourRole; fill: ColourRole; edge?: ColourRole }> = {
  filled: { ink: 'onPrimary', fill: 'primary' },
  outlined: { ink: 'text', fill: 'card', edge: 'outline' },
  danger: { ink: 'onDanger', fill: 'dangerFill' },
};

interface Props {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: Glyph;
  size?: keyof typeof touch;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Paper's button cuts a long label off; this one wraps it, as German and large text need. */
export function PillButton(props: Props) {
  const { label, onPress, variant = 'filled', icon, size = 'main', busy, disabled, style } = props;
  const colours = useColours();
  const largeText = useLargeText();
  const { ink, fill, edge } = variants[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-label={label}
      aria-busy={busy}
      style={[
        styles.pill,
        { minHeight: touch[size], backgroundColor: colours[fill] },
        edge && { borderWidth: 1, borderColor: colours[edge] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden size={18} color={colours[ink]} />}
      {!busy && !largeText && icon && <Icon name={icon} size={20} colour={ink} />}
      <Text kind="name" colour={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.s,
    maxWidth: '100%',
    paddingHorizontal: gap.l,
    paddingVertical: gap.s,
    borderRadius: corner.pill,
  },
});
