import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column } from './column';
import { Isolines } from './Isolines';
import { themedStyles } from './look';
import { Text } from './Text';
import { gap, touch } from './tokens';

interface Props {
  title: string;
  /** One quiet line under the title. A screen reader hears when it changes. */
  subtitle?: string;
  /** Left of the title: the way back. */
  leading?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** The ground of a screen, with its large title over faint contours. */
export function Screen({ title, subtitle, leading, actions, children }: Props) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Drawn from edge to edge, Android no more makes room for the keyboard than iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <Isolines at="header" />
      <View style={[column, styles.header, !leading && styles.gutter]}>
        {leading}
        <Text kind={leading ? 'headline' : 'title'} role="heading" style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {subtitle !== undefined && (
        <View style={[column, styles.subtitle]}>
          <Text kind="caption" aria-live="polite" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
      )}
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.ground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touch.main,
    marginTop: gap.s,
    paddingHorizontal: gap.xs,
  },
  gutter: { paddingLeft: gap.l },
  title: { flex: 1 },
  subtitle: { marginTop: -gap.m, paddingHorizontal: gap.l, pointerEvents: 'none' },
}));
