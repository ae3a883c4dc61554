import { View } from 'react-native';
import { themedStyles, useLargeText } from './look';
import { Text } from './Text';
import { corner, gap, touch } from './tokens';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !largeText && styles.across]}>
      {options.map((option) => {
        const on = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={on}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !largeText && styles.share, on && styles.on]}
          >
            <Text kind="smallBold" colour={on ? 'onPrimary' : 'text'} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { borderRadius: corner.m, backgroundColor: colours.well },
  across: { flexDirection: 'row' },
  segment: {
    minHeight: touch.least,
    justifyContent: 'center',
    paddingHorizontal: gap.s,
    borderRadius: corner.m,
  },
  share: { flex: 1 },
  on: { backgroundColor: colours.primary },
}));
