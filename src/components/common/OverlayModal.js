import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';

const MAX_HEIGHT_FRACTION = 0.92;

const PLACEMENTS = {
  center: { justifyContent: 'center', widthFraction: 0.88, entranceOffset: 16 },
  bottom: { justifyContent: 'flex-end', widthFraction: 1, entranceOffset: 96 },
};

/** The backdrop and the surface of a Dialog or Sheet. `placement` is `center` or `bottom`. */
export function OverlayModal({ placement, maxWidth, surfaceStyle, onDismiss, children }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const progress = useEntranceProgress();
  const { justifyContent, widthFraction, entranceOffset } = PLACEMENTS[placement];

  // A sheet reaches the bottom edge and pads its own content.
  const marginBottom = Math.max(keyboardHeight, placement === 'bottom' ? 0 : insets.bottom);
  // On iOS Paper splits the surface into two nested views and gives the inner one the maximum
  // sizes, where a percentage would refer to the surface itself. So both sizes are in points.
  const surfaceSize = {
    width: Math.min((width - insets.left - insets.right) * widthFraction, maxWidth),
    maxHeight: (height - insets.top - marginBottom) * MAX_HEIGHT_FRACTION,
  };
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [entranceOffset, 0] });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity: progress }]}>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={{ justifyContent, marginBottom, marginLeft: insets.left, marginRight: insets.right }}
        contentContainerStyle={[
          styles.surface,
          surfaceSize,
          surfaceStyle,
          { transform: [{ translateY }] },
        ]}
      >
        {children}
      </Modal>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: { alignSelf: 'center' },
});
