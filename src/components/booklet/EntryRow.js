import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getEntryCardRef } from '../../domain/booklet/getEntryCardRef';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useShowCard } from '../../hooks/useShowCard';
import { cardColors, colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';
import { describeEntry } from './describeEntry';
import { ENTRY_KINDS } from './entryKinds';
import { TimelineRow } from './TimelineRow';

/** A flight, stay or place on the timeline. The row opens its editor, the ivory button its card. */
export function EntryRow({ entry }) {
  const { t, i18n } = useTranslation();
  const isNarrow = useIsNarrow();
  const openEditor = useOpenEditor();
  const showCard = useShowCard();
  const { collection, icon, color } = ENTRY_KINDS[entry.type];
  const { time, note, ...textProps } = describeEntry(entry, i18n);
  const cardRef = getEntryCardRef(entry);

  return (
    <TimelineRow time={time} color={color}>
      <Panel style={styles.panel}>
        <View style={styles.controls}>
          <ListRow
            {...textProps}
            icon={isNarrow ? null : icon}
            iconColor={color}
            numberOfLines={entry.type === 'flight' ? undefined : 3}
            trailing={cardRef ? null : undefined}
            style={styles.row}
            onPress={() => openEditor({ collection, rowId: entry.row.id })}
          />
          {cardRef && (
            <IconButton
              icon="expand"
              label={t('booklet.showCard', { title: textProps.title })}
              color={cardColors.text}
              backgroundColor={cardColors.background}
              style={styles.cardButton}
              onPress={() => showCard(cardRef)}
            />
          )}
        </View>
        {Boolean(note) && (
          <View style={styles.note}>
            <AppText selectable variant="caption" color={colors.supportingText}>
              {note}
            </AppText>
          </View>
        )}
      </Panel>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.md, paddingVertical: 0 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: { flex: 1, minHeight: 64 },
  cardButton: { borderRadius: radii.tile },
  note: { paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
});
