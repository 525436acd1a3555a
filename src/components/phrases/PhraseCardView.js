import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cardColors, spacing } from '../../styles/tokens';
import { CardView } from '../cards/CardView';
import { AppText } from '../common/AppText';
import { ReplyOption } from './ReplyOption';
import { TravellerPanel } from './TravellerPanel';

const HERO_HEIGHT_SCALES = { withReplies: 0.7, alone: 1.4 };

/**
 * Draws a phrase card with its replies. The other person answers a "say" phrase, and the traveller
 * reads that answer in Japanese. The traveller answers a "hear" phrase, which opens that reply's card.
 */
export function PhraseCardView({ card, heroArea, isGlossVisible, isTurned }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedReply, setSelectedReply] = useState(null);
  const { phrase, replies, languageCode } = card;
  const isTravellerReplying = phrase.kind === 'hear';
  const hasReplies = replies.length > 0;
  const heroHeight = heroArea.height * HERO_HEIGHT_SCALES[hasReplies ? 'withReplies' : 'alone'];

  function getOptionProps(reply) {
    if (isTravellerReplying) {
      const cardRef = { ...card.ref, phraseId: reply.id };
      return { onPress: () => navigation.push('ShowMode', { cardRef, languageCode }) };
    }
    return {
      role: 'radio',
      isSelected: reply === selectedReply,
      onPress: () => setSelectedReply(reply),
    };
  }

  return (
    <View style={styles.container}>
      <CardView
        card={card}
        heroArea={{ ...heroArea, height: heroHeight }}
        isGlossVisible={isGlossVisible}
        isTurned={isTurned}
        isCentered={!hasReplies}
      >
        {hasReplies && (
          <View style={styles.replies}>
            <AppText
              variant="strong"
              color={cardColors.label}
              languageCode={isTravellerReplying ? undefined : languageCode}
              maxFontSizeMultiplier={1.5}
            >
              {isTravellerReplying ? t('phrases.chooseReply') : card.replyPrompt}
            </AppText>
            <View style={styles.options}>
              {replies.map((reply) => (
                <ReplyOption
                  key={reply.phrase.id}
                  lines={reply.lines}
                  isGlossVisible={isGlossVisible || isTravellerReplying}
                  {...getOptionProps(reply.phrase)}
                />
              ))}
            </View>
          </View>
        )}
      </CardView>
      <TravellerPanel phrase={phrase} languageCode={languageCode} reply={selectedReply} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  replies: {
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: cardColors.divider,
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
