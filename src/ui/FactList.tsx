import { StyleSheet, View } from 'react-native';
import type { Figure } from './FigureRow';
import { useLargeText } from './look';
import { Text } from './Text';
import { gap } from './tokens';

/** Labels on the left and their values on the right. Large text puts each below its label. */
export function FactList({ facts }: { facts: Figure[] }) {
  const across = !useLargeText();
  return (
    <View style={{ gap: across ? gap.xs : gap.m }}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={across && styles.fact}>
          <Text kind="small" colour="caption">
            {label}
          </Text>
          <Text kind="smallBold">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: gap.m,
  },
});
