import { CountChip } from '@ui/CountChip';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { StyleSheet, View } from 'react-native';
import { useControls, type Controls } from './controls';

interface Props<Value> {
  label: string;
  options: [label: string, value: Value][];
  value: Value;
  onChange(value: Value): void;
}

export function Choice<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View>
      <Text kind="caption">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(([name, option]) => (
          <CountChip
            key={name}
            role="radio"
            label={name}
            on={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

/** A choice that sets one of the controls. */
export function Control<Key extends keyof Controls>(
  props: { name: Key } & Pick<Props<Controls[Key]>, 'label' | 'options'>,
) {
  const value = useControls((state) => state[props.name]);
  return (
    <Choice
      {...props}
      value={value}
      onChange={(next) => useControls.setState({ [props.name]: next })}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.s },
});
