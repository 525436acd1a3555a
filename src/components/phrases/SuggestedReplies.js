import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhraseContext } from '../../context/PhraseContext';
import { getPhrase } from '../../data/phrases';
import { colors, radii, spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Touchable } from '../common/Touchable';
import { PhraseText } from './PhraseText';
import { SpeakerButton } from './SpeakerButton';

/** What the traveller can answer to the "hear" `phrase`. Each reply opens in Show Mode. */
export function SuggestedReplies({ phrase }) {
  const { t } = useTranslation();
  const { showPhrase } = usePhraseContext();

  return (
    <View style={styles.container}>
      <View style={styles.replies}>
        {phrase.replies.map(getPhrase).map((reply, index) => (
          <View key={reply.id} style={[styles.reply, index > 0 && styles.divider]}>
            <Touchable style={styles.text} onPress={() => showPhrase(reply.id)}>
              <PhraseText phrase={reply} fontSize={18} />
            </Touchable>
            <SpeakerButton phrase={reply} utteranceId={`${phrase.id}/${reply.id}`} />
          </View>
        ))}
      </View>
      <Button
        isCompact
        variant="plain"
        icon="expand"
        label={t('phrases.show')}
        onPress={() => showPhrase(phrase.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md },
  replies: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.bar,
  },
  reply: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  text: { flex: 1, paddingVertical: spacing.md },
});
