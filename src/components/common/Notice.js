import { StyleSheet, View } from 'react-native';

import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { colors, getTint, radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  neutral: { color: colors.supportingText, icon: 'information-circle-outline' },
  info: { color: colors.info, icon: 'information-circle' },
  warning: { color: colors.warning, icon: 'warning' },
  danger: { color: colors.danger, icon: 'alert-circle' },
};

/** An icon and a message, in a tinted box unless `isInline`. */
export function Notice({ message, tone = 'info', icon = TONES[tone].icon, isInline = false }) {
  const { color } = TONES[tone];
  const isAlert = tone === 'danger';
  useIosAnnouncement(isAlert ? message : null);

  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.row, !isInline && [styles.box, { backgroundColor: getTint(color) }]]}
    >
      <Icon name={icon} size={17} color={color} style={styles.icon} />
      <AppText variant="caption" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: 2 },
  box: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  icon: { marginTop: 1 },
  message: { flex: 1 },
});
