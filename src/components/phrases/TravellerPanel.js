import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CARD_FONT_SCALE, useShowModeLayout } from '../../hooks/useShowModeLayout';
import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { KanaReading } from './KanaReading';

const SCALE_PROPS = { maxFontSizeMultiplier: MAX_CARD_FONT_SCALE };

/**
 * The dark part of a phrase card, which stays upright for the traveller when the card is turned.
 * It shows how to pronounce `phrase` until the other person taps a `reply`, and then its meaning.
 */
export function TravellerPanel({ phrase, languageCode, reply, isBeside }) {
  const { t } = useTranslation();
  const { isHeightCompact } = useShowModeLayout();
  const hasReplies = phrase.replies.length > 0;
  // On a low screen a long reading would push every reply below the fold. The list still has it.
  const isKanaVisible = isBeside || !hasReplies || !isHeightCompact;

  return (
    <View aria-live="polite" style={isBeside ? styles.beside : styles.below}>
      <ScrollView persistentScrollbar bounces={false} tabIndex={0} style={styles.surface}>
        <View accessible aria-hidden={Boolean(reply)} style={styles.content}>
          <AppText variant="caption" languageCode="ja" {...SCALE_PROPS}>
            {phrase.ja}
          </AppText>
          {isKanaVisible && (
            <KanaReading
              kana={phrase.translations[languageCode].kana}
              variant="strong"
              fontSize={hasReplies || isHeightCompact ? 14 : 17}
              {...SCALE_PROPS}
            />
          )}
        </View>
      </ScrollView>
      {reply && (
        <View accessible style={[styles.surface, styles.content, styles.reply]}>
          <AppText variant="captionStrong" color={colors.info} {...SCALE_PROPS}>
            {t('phrases.theirReply')}
          </AppText>
          <AppText variant="header" fontSize={18} languageCode="ja" {...SCALE_PROPS}>
            {reply.ja}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  below: { maxHeight: '35%', marginHorizontal: spacing.xl, marginBottom: spacing.sm },
  beside: {
    alignSelf: 'flex-end',
    width: '28%',
    maxHeight: '90%',
    marginRight: spacing.md,
    marginBottom: spacing.sm,
  },
  surface: { flexGrow: 0, borderRadius: radii.panel, backgroundColor: colors.panel },
  content: {
    justifyContent: 'center',
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // A change of height would move a turned card, and a double tap would select the next reply.
  reply: { position: 'absolute', right: 0, bottom: 0, left: 0, minHeight: '100%' },
});
