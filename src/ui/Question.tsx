import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useColours } from './look';
import { PillButton } from './PillButton';
import { Text } from './Text';
import { corner, gap } from './tokens';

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
  return (
    <Portal>
      <Modal
        visible={open}
        onDismiss={onCancel}
        overlayAccessibilityLabel={cancelLabel}
        contentContainerStyle={[styles.box, { backgroundColor: useColours().card }]}
      >
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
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
  box: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: corner.pill,
  },
  content: { gap: gap.m, padding: gap.xl },
});
