import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';

/**
 * The backdrop under Dialog and Sheet; it keeps their content above the keyboard. Paper's modal is
 * part of the app's own view, so it follows the orientation lock and the capture protection.
 */
export function Overlay({ onDismiss, style, contentStyle, children }) {
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardState((state) => state.height);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={[{ marginBottom: keyboardHeight }, style]}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', maxHeight: '92%' },
});
