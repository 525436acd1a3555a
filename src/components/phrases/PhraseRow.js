import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhraseContext } from '../../context/PhraseContext';
import { colors, getOutline, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { FavoriteButton } from './FavoriteButton';
import { PhraseText } from './PhraseText';
import { SpeakerButton } from './SpeakerButton';
import { SuggestedReplies } from './SuggestedReplies';

const KIND_COLORS = { say: colors.accent, hear: colors.info };

function ReplyCaption({ text, icon, color }) {
  return (
    <View style={styles.caption}>
      <AppText variant="captionStrong" color={color} style={styles.captionText}>
        {text}
      </AppText>
      <Icon name={icon} size={15} color={color} />
    </View>
  );
}

/** A tap expands a "hear" phrase to its replies, and opens any other phrase in Show Mode. */
export const PhraseRow = memo(function PhraseRow({ phrase, isExpanded, onToggleExpanded }) {
  const { t } = useTranslation();
  const { showPhrase } = usePhraseContext();
  const { id, kind, replies } = phrase;
  const isExpandable = kind === 'hear' && replies.length > 0;

  return (
    <Panel style={[styles.panel, isExpanded && styles.expandedPanel]}>
      <View style={styles.row}>
        <Touchable
          aria-expanded={isExpandable ? isExpanded : undefined}
          style={styles.text}
          onPress={() => (isExpandable ? onToggleExpanded(id) : showPhrase(id))}
        >
          <PhraseText
            phrase={phrase}
            fontSize={20}
            tag={<Tag label={t(`phrases.kinds.${kind}`)} color={KIND_COLORS[kind]} />}
          />
          {isExpandable && (
            <ReplyCaption
              text={t('phrases.yourReplies')}
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              color={colors.info}
            />
          )}
          {kind === 'say' && replies.length > 0 && (
            <ReplyCaption
              text={t('phrases.theirReplies')}
              icon="chevron-forward"
              color={colors.supportingText}
            />
          )}
        </Touchable>
        <View style={styles.actions}>
          <SpeakerButton phrase={phrase} />
          <FavoriteButton phrase={phrase} />
        </View>
      </View>
      {isExpanded && <SuggestedReplies phrase={phrase} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { marginBottom: spacing.md, padding: 0 },
  expandedPanel: { borderColor: getOutline(colors.info) },
  row: { flexDirection: 'row' },
  text: { flex: 1, padding: spacing.lg, paddingRight: spacing.sm, paddingBottom: spacing.md },
  actions: { paddingTop: spacing.md, paddingRight: spacing.md, paddingBottom: spacing.xs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm },
  captionText: { flexShrink: 1 },
});
