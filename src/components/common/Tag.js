import { StyleSheet, View } from 'react-native';

import { colors, getTint, radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A small read-only status label. */
export function Tag({
  label,
  icon,
  color = colors.accent,
  backgroundColor = getTint(color),
  style,
}) {
  return (
    <View style={[styles.tag, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="tag" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
