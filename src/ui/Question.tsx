import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useColours } from './look';
import { modalFrame, modalSurface } from './modalFrame';
import { PillButton } from './PillButton';
import { Text } from './Text';
import { corner, gap } from './tokens';
import { useCloseOnLeaving } from './useCloseOnLeaving';

interface Props {
  open: boolean;
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something that is hard to undo. */
export function Question(props: Props) {
  const { open, title, detail, confirmLabel, cancelLabel, destructive, onConfirm, onCancel } =
    props;
  useCloseOnLeaving(open, onCancel);
  return (
    <Portal>
      <Modal
        visible={open}
        onDismiss={onCancel}
        overlayAccessibilityLabel={cancelLabel}
        style={[modalFrame, styles.frame]}
        contentContainerStyle={[modalSurface, styles.box, { backgroundColor: useColours().card }]}
      >
        <ScrollView
          role="alertdialog"
          aria-label={title}
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          <Text kind="value" role="heading">
            {title}
          </Text>
          <Text>{detail}</Text>
          <PillButton
            label={confirmLabel}
            variant={destructive ? 'danger' : 'filled'}
            onPress={onConfirm}
          />
          <PillButton label={cancelLabel} variant="outlined" onPress={onCancel} />
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', padding: gap.l },
  box: { width: 400, borderRadius: corner.pill },
  // On a phone, a scroll view that may grow would stretch the box over the whole height.
  scroller: { flexGrow: 0 },
  content: { gap: gap.m, padding: gap.xl },
});
