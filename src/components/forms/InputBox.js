import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/tokens';

/** The filled, outlined box that every input and picker control shares. */
export function InputBox({ isFocused = false, hasError = false, children }) {
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
