import { StyleSheet, View } from 'react-native';

import { MAX_CARD_FONT_SCALE } from '../../hooks/useShowModeLayout';
import { cardColors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

/** The ReplyOption `children` of a card, under a `prompt` written in `languageCode`. */
export function ReplyList({ prompt, languageCode, children }) {
  return (
    <View style={styles.container}>
      <AppText
        variant="strong"
        color={cardColors.label}
        languageCode={languageCode}
        maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
      >
        {prompt}
      </AppText>
      <View style={styles.options}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: cardColors.divider,
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
