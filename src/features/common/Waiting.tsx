import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

/** A spinner with what it is waiting for. */
export function Waiting({ label }: { label: string }) {
  return (
    <View aria-live="polite" style={styles.row}>
      <ActivityIndicator aria-hidden size={18} />
      <Text kind="small" colour="caption">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.m,
    padding: gap.l,
  },
});
