import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column } from './column';
import { gap } from './tokens';
import { useScrollEdge } from './useScrollEdge';

/** A screen's scrolling content, with gutters and room for the home bar. */
export function ScrollColumn({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      {...useScrollEdge()}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[column, styles.content, { paddingBottom: gap.xl + bottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: gap.l, paddingHorizontal: gap.l, paddingTop: gap.s },
});
