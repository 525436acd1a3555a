import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { groupDigits } from '../../domain/currency/groupDigits';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

const MAX_FONT_SIZE = 40;
const DIGIT_WIDTH_EM = 0.61;
const SEPARATOR_WIDTH_EM = 0.35;

// adjustsFontSizeToFit ignores minimumFontScale and behaves differently on each platform.
function fitFontSize(text, width) {
  const digitCount = text.replace(/\D/g, '').length;
  const widthEm = digitCount * DIGIT_WIDTH_EM + (text.length - digitCount) * SEPARATOR_WIDTH_EM;
  return Math.min(MAX_FONT_SIZE, Math.floor(width / widthEm));
}

/**
 * Draws `selectAmount(state)` of the converter `store` on one line, as large as its width allows.
 * The optional `unit` is an element, so that it does not render again when the amount changes.
 */
export function AmountText({ store, selectAmount, currencyCode, color, unit }) {
  const text = groupDigits(useStore(store, selectAmount));
  const [width, setWidth] = useState(null);

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={`${text} ${currencyCode}`}
      style={styles.container}
    >
      <View style={styles.line}>
        <AppText
          variant="display"
          fontSize={width ? fitFontSize(text, width) : MAX_FONT_SIZE}
          color={color}
          align="right"
          maxFontSizeMultiplier={1}
          style={styles.amount}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {text}
        </AppText>
        {unit}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MAX_FONT_SIZE * 1.5,
    marginVertical: -spacing.xs,
  },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  amount: { flex: 1 },
});
