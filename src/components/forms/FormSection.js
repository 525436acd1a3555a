import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';

/** A titled group of fields, set off from those above it by a rule. */
export function FormSection({ icon, iconColor, title, hint, detail, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <IconTile icon={icon} color={iconColor} size={36} />
        <View style={styles.text}>
          <AppText role="heading" variant="strong">
            {title}
          </AppText>
          {Boolean(hint) && (
            <AppText variant="caption" color={colors.supportingText}>
              {hint}
            </AppText>
          )}
        </View>
        {Boolean(detail) && (
          <AppText variant="caption" color={colors.supportingText}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.lg,
    marginTop: spacing.sm,
    paddingTop: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
