import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { getTypeface } from '../../styles/fonts';
import { colors, getOutline, spacing, textVariants } from '../../styles/tokens';
import { InputBox } from './InputBox';

// iOS dims the selection's colour by itself; Android paints it as given, over which text is unreadable.
const SELECTION_COLOR = Platform.OS === 'android' ? getOutline(colors.accent) : colors.accent;

/**
 * An uncontrolled text input. It takes no `value` or `maxLength`, because either one replaces
 * Japanese text that the keyboard is still composing.
 */
export function TextBox({ ref, label, leading, trailing, hasError, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <InputBox isFocused={isFocused} hasError={hasError}>
      {leading}
      <TextInput
        ref={ref}
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.placeholder}
        selectionColor={SELECTION_COLOR}
        selectionHandleColor={colors.accent}
        cursorColor={colors.accent}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...inputProps}
      />
      {trailing}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: getTypeface('ja').regular,
    fontSize: textVariants.body.fontSize,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
});
