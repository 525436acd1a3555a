import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A selectable pill. `role` is `radio` for a single choice and `checkbox` for several. */
export function Chip({
  label,
  icon,
  isSelected,
  role = 'radio',
  selectedColor = colors.accent,
  style,
  ...pressableProps
}) {
  const foreground = isSelected ? colors.onAccent : colors.text;

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      style={[styles.chip, isSelected && { backgroundColor: selectedColor }, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <AppText
        variant={isSelected ? 'smallStrong' : 'small'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
  },
  label: { flexShrink: 1 },
});
