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
import { COLLECTION_ICONS } from '../trips/collectionIcons';
import { describeEntry } from './describeEntry';
import { TimelineRow } from './TimelineRow';

/** A flight, stay or place on the timeline. The row opens its editor, the ivory button its card. */
export function EntryRow({ entry }) {
  const { t, i18n } = useTranslation();
  const isNarrow = useIsNarrow();
  const openEditor = useOpenEditor();
  const showCard = useShowCard();
  const { icon, iconColor } = COLLECTION_ICONS[entry.collection];
  const { time, subtitle, note, ...textProps } = describeEntry(entry, i18n);
  const cardRef = getEntryCardRef(entry);
  const isFlight = entry.type === 'flight';
  // A flight's two ends need the panel's full width to stay on one line.
  const footerText = isFlight ? subtitle : note;

  return (
    <TimelineRow time={time} color={iconColor}>
      <Panel style={styles.panel}>
        <View style={styles.controls}>
          <ListRow
            {...textProps}
            icon={isNarrow ? null : icon}
            iconColor={iconColor}
            subtitle={isFlight ? null : subtitle}
            numberOfLines={isFlight ? undefined : 3}
            trailing={cardRef || isNarrow ? null : undefined}
            style={styles.row}
            onPress={() => openEditor({ collection: entry.collection, rowId: entry.row.id })}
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
        {Boolean(footerText) && (
          <View style={styles.footer}>
            <AppText selectable variant="caption" color={colors.supportingText}>
              {footerText}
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
  footer: { paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
});
