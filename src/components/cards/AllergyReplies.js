import { useState } from 'react';

import { buildPhraseCard } from '../../domain/cards/buildPhraseCard';
import { ReplyList } from '../phrases/ReplyList';
import { ReplyOption } from '../phrases/ReplyOption';

// This phrase asks the same as the last sentence of an allergy card.
const QUESTION_REF = { kind: 'phrase', phraseId: 'restaurant.containsThese' };

/** The answers that a cook can tap on an allergy card, each with its Japanese for the traveller. */
export function AllergyReplies({ languageCode }) {
  const [selectedId, setSelectedId] = useState(null);
  const { replyPrompt, replies } = buildPhraseCard(null, QUESTION_REF, languageCode);

  return (
    <ReplyList prompt={replyPrompt} languageCode={languageCode}>
      {replies.map(({ phrase, lines }) => (
        <ReplyOption
          key={phrase.id}
          role="radio"
          lines={lines}
          isGlossVisible
          isSelected={phrase.id === selectedId}
          onPress={() => setSelectedId(phrase.id)}
        />
      ))}
    </ReplyList>
  );
}
