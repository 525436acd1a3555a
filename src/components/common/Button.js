import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { cardColors, colors, getTint, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const PRESSED_SCALE = 0.96;

const VARIANTS = {
  primary: { background: colors.accent, foreground: colors.onAccent },
  secondary: { background: colors.input, foreground: colors.text },
  tonal: { background: getTint(colors.accent), foreground: colors.highlight },
  plain: { background: 'transparent', foreground: colors.accent },
  danger: { background: colors.danger, foreground: colors.onAccent },
  dangerTonal: { background: getTint(colors.danger), foreground: colors.danger },
  card: { background: cardColors.control, foreground: cardColors.text },
  cardSelected: { background: cardColors.text, foreground: cardColors.background },
};

/** A pill button that springs on press. Reanimated skips the spring under Reduce Motion. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  disabled = false,
  ...pressableProps
}) {
  const { background, foreground } = VARIANTS[variant];
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE))}
      onPressOut={() => scale.set(withSpring(1))}
      {...pressableProps}
    >
      <Animated.View
        style={[
          styles.pill,
          isCompact && styles.compact,
          disabled && styles.disabled,
          { backgroundColor: background },
          scaleStyle,
        ]}
      >
        {icon && <Icon name={icon} size={isCompact ? 17 : 20} color={foreground} />}
        <AppText
          variant={isCompact ? 'smallStrong' : 'strong'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: 14 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
