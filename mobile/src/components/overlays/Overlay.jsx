import { Modal, StyleSheet, View } from 'react-native';

import { createPile } from './pile';
import { ToastHost } from './toast';

const useIsCovered = createPile();

/** Covers the app. It takes focus, keeps it and gives it back; Escape and Back close it. */
export function Overlay({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={useIsCovered()}
      onRequestClose={onClose}
    >
      {/* Focus lands here, since focusing a control that is still sliding in would scroll to it. */}
      <View tabIndex={-1} onAccessibilityEscape={onClose} style={styles.cover}>
        {children}
        <ToastHost />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
});
