import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { column } from './column';
import { Text } from './Text';
import { TextAction } from './TextAction';
import { corner, gap } from './tokens';

interface Toast {
  text: string;
  action?: { label: string; onPress(): void };
}

/** Long enough to take a glove off. */
const LONG_MS = 8000;
/** For a few words with nothing to press, which would only cover what lies beneath. */
const BRIEF_MS = 3000;
const FEW_LETTERS = 24;
const ABOVE_TAB_BAR = 64;

const ToastContext = createContext<(toast: Toast) => void>(() => {});

/** Shows a passing message, in place of any earlier one. */
export const useToast = () => use(ToastContext);

export function ToastHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<(Toast & { serial: number }) | null>(null);
  const show = useCallback(
    (next: Toast) => setToast((last) => ({ ...next, serial: (last?.serial ?? 0) + 1 })),
    [],
  );
  const dismiss = () => setToast(null);
  return (
    <ToastContext value={show}>
      <Portal.Host>{children}</Portal.Host>
      {toast && (
        <Snackbar
          key={toast.serial}
          visible
          duration={toast.action || toast.text.length > FEW_LETTERS ? LONG_MS : BRIEF_MS}
          onDismiss={dismiss}
          wrapperStyle={[column, styles.place]}
          style={styles.bar}
        >
          <View style={styles.content}>
            <Text kind="small" colour="onPrimary" style={styles.text}>
              {toast.text}
            </Text>
            {toast.action && (
              <TextAction
                centred
                label={toast.action.label}
                colour="onPrimary"
                style={styles.action}
                onPress={() => {
                  dismiss();
                  toast.action?.onPress();
                }}
              />
            )}
          </View>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  place: { bottom: ABOVE_TAB_BAR },
  bar: { marginHorizontal: gap.l, borderRadius: corner.m },
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gap.l },
  text: { flexGrow: 1, flexBasis: 140 },
  action: { marginVertical: -gap.m },
});
