import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { themedStyles } from './look';
import { Text } from './Text';
import { corner, gap, touch } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  on: boolean;
  onPress(): void;
  count?: string;
  icon?: Glyph;
  role?: 'checkbox' | 'radio' | 'button';
  /** What a screen reader says, where the label is an abbreviation. */
  spoken?: string;
}

export function CountChip({ label, on, onPress, count, icon, role = 'checkbox', spoken }: Props) {
  const styles = useStyles();
  const ink = on ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : on}
      aria-label={[spoken ?? label, count].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, on && styles.on]}>
        {icon && <Icon name={icon} size={16} colour={ink} />}
        <Text kind="smallBold" colour={ink}>
          {label}
        </Text>
        {count !== undefined && (
          <Text kind="small" colour={on ? ink : 'caption'}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  target: {
    minHeight: touch.least,
    minWidth: touch.least,
    justifyContent: 'center',
    paddingVertical: gap.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: gap.xs,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  on: { borderColor: colours.primary, backgroundColor: colours.primary },
}));
