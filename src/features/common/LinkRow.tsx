import { gap } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Text actions side by side, wrapping where they do not fit. */
export function LinkRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.xl },
});
