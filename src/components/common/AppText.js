import { StyleSheet, Text } from 'react-native';

import { getTypeface } from '../../styles/fonts';
import { colors, textVariants } from '../../styles/tokens';

/**
 * The app's only text element. Pass `languageCode` for text that is not interface text: it selects
 * the font, without which a Japanese phone draws Chinese with Japanese glyph forms.
 */
export function AppText({
  variant = 'body',
  fontSize = textVariants[variant].fontSize,
  color = colors.text,
  align,
  languageCode,
  style,
  ...textProps
}) {
  const typeface = getTypeface(languageCode ?? 'ja');
  const textStyle = {
    color,
    fontSize,
    fontFamily: typeface[textVariants[variant].weight],
    lineHeight: Math.ceil(fontSize * typeface.lineHeightRatio),
    textAlign: align,
  };

  return (
    <Text
      accessibilityLanguage={languageCode}
      maxFontSizeMultiplier={2}
      style={[styles.text, textStyle, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
});
