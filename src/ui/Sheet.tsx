import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconAction } from './IconAction';
import { themedStyles } from './look';
import { modalFrame, modalSurface } from './modalFrame';
import { Text } from './Text';
import { COLUMN_WIDTH, corner, gap, touch } from './tokens';
import { useCloseOnLeaving } from './useCloseOnLeaving';

interface Props {
  open: boolean;
  title: string;
  closeLabel: string;
  onClose(): void;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A panel over the bottom of the screen. Android's back button closes it. */
export function Sheet({ open, title, closeLabel, onClose, footer, children }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useCloseOnLeaving(open, onClose);
  return (
    <Portal>
      <Modal
        visible={open}
        onDismiss={onClose}
        overlayAccessibilityLabel={closeLabel}
        style={[modalFrame, styles.frame]}
        contentContainerStyle={[modalSurface, styles.panel, { paddingBottom: bottom }]}
      >
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <View style={styles.header}>
            <Text kind="value" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconAction icon="close" label={closeLabel} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { alignItems: 'flex-end', paddingTop: touch.least, marginBottom: 0 },
  panel: {
    width: COLUMN_WIDTH,
    borderTopLeftRadius: corner.panel,
    borderTopRightRadius: corner.panel,
    backgroundColor: colours.ground,
  },
  dialog: { flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: gap.s, paddingLeft: gap.l },
  title: { flex: 1 },
  content: { gap: gap.m, paddingHorizontal: gap.l, paddingBottom: gap.l },
  footer: { gap: gap.s, padding: gap.l, borderTopWidth: 1, borderColor: colours.hairline },
}));
