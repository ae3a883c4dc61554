import { Icon, type Glyph } from './Icon';
import { themedStyles } from './look';
import { touch, type ColourRole } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  /** A dark disc, for use over a map or a picture. */
  floating?: boolean;
  colour?: ColourRole;
  size?: keyof typeof touch;
  /** Makes it a switch. */
  checked?: boolean;
  disabled?: boolean;
}

export function IconAction(props: Props) {
  const { icon, label, onPress, floating, colour, size = 'least', checked, disabled } = props;
  const styles = useStyles();
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.disc,
        { width: touch[size], height: touch[size] },
        floating && styles.floating,
      ]}
    >
      <Icon name={icon} size={24} colour={colour ?? (floating ? 'onSlate' : 'text')} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: touch.gloved },
  floating: { backgroundColor: colours.slate, borderWidth: 1, borderColor: colours.outline },
}));
