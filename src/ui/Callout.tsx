import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { themedStyles, useLargeText } from './look';
import { Text } from './Text';
import { TextAction } from './TextAction';
import { corner, gap } from './tokens';

interface Props {
  icon: Glyph;
  title: string;
  detail?: string;
  warning?: boolean;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

/** A remark within a screen, with what to do about it. */
export function Callout({ icon, title, detail, warning, action, children }: Props) {
  const styles = useStyles();
  const largeText = useLargeText();
  const ink = warning ? 'warning' : 'text';
  return (
    <View aria-live="polite" style={[styles.box, warning && styles.warning]}>
      {!largeText && <Icon name={icon} size={20} colour={ink} />}
      <View style={styles.words}>
        <Text kind="smallBold" colour={ink}>
          {title}
        </Text>
        {detail !== undefined && <Text kind="small">{detail}</Text>}
        {children}
        {action && <TextAction {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    flexDirection: 'row',
    gap: gap.s,
    padding: gap.m,
    borderRadius: corner.m,
    backgroundColor: colours.well,
  },
  warning: { backgroundColor: colours.warningGround },
  words: { flex: 1, gap: 2 },
  action: { marginTop: -gap.s, marginBottom: -gap.m },
}));
