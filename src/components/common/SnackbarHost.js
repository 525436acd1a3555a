import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useSnackbarStore } from '../../hooks/useStores';
import { cardColors, colors, radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const DEFAULT_DURATION_MS = 4500;
const ERROR_DURATION_MS = 7000;
// The height of the tab bar or an editor's footer.
const BOTTOM_BAR_CLEARANCE = 72;

export function SnackbarHost() {
  const { message, isVisible, hideSnackbar } = useSnackbarStore((state) => state);
  const keyboardHeight = useKeyboardHeight();
  useIosAnnouncement(isVisible ? message.text : null);

  return (
    <View style={[styles.layer, { bottom: keyboardHeight + BOTTOM_BAR_CLEARANCE }]}>
      <Snackbar
        key={message.id}
        visible={isVisible}
        duration={message.isError ? ERROR_DURATION_MS : DEFAULT_DURATION_MS}
        onDismiss={hideSnackbar}
        style={styles.snackbar}
      >
        <View style={styles.content}>
          <Icon name={message.icon} color={message.isError ? cardColors.severe : colors.onAccent} />
          <AppText variant="small" color={colors.onAccent} numberOfLines={5} style={styles.text}>
            {message.text}
          </AppText>
        </View>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  snackbar: {
    marginHorizontal: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.text,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
