import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShowCard } from '../../hooks/useShowCard';
import { useShowModeLayout } from '../../hooks/useShowModeLayout';
import { CardView } from '../cards/CardView';
import { ReplyList } from './ReplyList';
import { ReplyOption } from './ReplyOption';
import { TravellerPanel } from './TravellerPanel';

/**
 * Draws a phrase card with its replies. The other person answers a "say" phrase, and the traveller
 * reads that answer in Japanese. The traveller answers a "hear" phrase, which opens that reply's card.
 */
export function PhraseCardView({ card, isGlossVisible, isTurned }) {
  const { t } = useTranslation();
  const showCard = useShowCard();
  const { isLandscape } = useShowModeLayout();
  const [selectedReply, setSelectedReply] = useState(null);
  const { phrase, replies, languageCode } = card;
  const isTravellerReplying = phrase.kind === 'hear';
  const hasReplies = replies.length > 0;
  // In landscape the replies need the whole height.
  const isPanelBeside = isLandscape && hasReplies;

  function getOptionProps(reply) {
    if (isTravellerReplying) {
      const cardRef = { ...card.ref, phraseId: reply.id };
      return { onPress: () => showCard(cardRef, languageCode) };
    }
    return {
      role: 'radio',
      isSelected: reply === selectedReply,
      onPress: () => setSelectedReply(reply),
    };
  }

  return (
    <View style={[styles.container, isPanelBeside && styles.row]}>
      <CardView
        card={card}
        isGlossVisible={isGlossVisible}
        isTurned={isTurned}
        isCentered={!hasReplies}
      >
        {hasReplies && (
          <ReplyList
            prompt={isTravellerReplying ? t('phrases.chooseReply') : card.replyPrompt}
            languageCode={isTravellerReplying ? undefined : languageCode}
          >
            {replies.map((reply) => (
              <ReplyOption
                key={reply.phrase.id}
                lines={reply.lines}
                isGlossVisible={isGlossVisible || isTravellerReplying}
                {...getOptionProps(reply.phrase)}
              />
            ))}
          </ReplyList>
        )}
      </CardView>
      <TravellerPanel
        phrase={phrase}
        languageCode={languageCode}
        reply={selectedReply}
        isBeside={isPanelBeside}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { flexDirection: 'row' },
});
