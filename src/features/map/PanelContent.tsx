import { gap } from '@ui/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

interface Props {
  /** No padding, for a row that runs from edge to edge. */
  flush?: boolean;
  /** Stays in view where the rest has to scroll. */
  footer: ReactNode;
  children: ReactNode;
}

/** Fills the panel over the bottom of a map. */
export function PanelContent({ flush, footer, children }: Props) {
  return (
    <>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={flush ? styles.flush : styles.padded}
      >
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  flush: { paddingTop: gap.xs },
  padded: { gap: gap.m, paddingHorizontal: gap.l, paddingTop: gap.m, paddingBottom: gap.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: gap.s,
    paddingHorizontal: gap.l,
    paddingVertical: gap.s,
  },
});
