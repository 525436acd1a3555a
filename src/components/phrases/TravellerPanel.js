import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { KanaReading } from './KanaReading';

const MAX_FONT_SCALE = 1.5;

/**
 * The dark part of a phrase card, which stays upright for the traveller when the card is turned.
 * It shows how to pronounce `phrase` until the other person taps a `reply`, and then its meaning.
 */
export function TravellerPanel({ phrase, languageCode, reply }) {
  const { t } = useTranslation();
  const isCompact = phrase.replies.length > 0;

  return (
    <View aria-live="polite" style={[styles.container, isCompact && styles.compact]}>
      <ScrollView persistentScrollbar bounces={false} tabIndex={0} style={styles.surface}>
        <View accessible aria-hidden={Boolean(reply)} style={styles.content}>
          <AppText variant="caption" languageCode="ja" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {phrase.ja}
          </AppText>
          <KanaReading
            kana={phrase.translations[languageCode].kana}
            variant="strong"
            fontSize={isCompact ? 14 : 17}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          />
        </View>
      </ScrollView>
      {reply && (
        <View accessible style={[styles.surface, styles.content, styles.reply]}>
          <AppText
            variant="captionStrong"
            color={colors.info}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('phrases.theirReply')}
          </AppText>
          <AppText variant="header" languageCode="ja" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {reply.ja}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxHeight: '35%', marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  compact: { maxHeight: '25%' },
  surface: { flexGrow: 0, borderRadius: radii.panel, backgroundColor: colors.panel },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // A change of height would move a turned card, and a double tap would select the next reply.
  reply: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    minHeight: '100%',
  },
});
