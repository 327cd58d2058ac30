import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** A transparent layer above the app that holds the focus, avoids the keyboard, and closes on Back or Escape. */
export function ModalLayer({
  label,
  onClose,
  children,
}: PropsWithChildren<{ label: string; onClose(): void }>): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {/* On Android a modal is a separate window, which needs its own gesture root. */}
        <GestureHandlerRootView style={styles.fill}>{children}</GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
