import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenEditor } from '../../hooks/useOpenEditor';
import { colors, spacing } from '../../styles/tokens';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';
import { Tag } from '../common/Tag';
import { COLLECTION_ICONS } from '../trips/collectionIcons';
import { describeDoneItems, describeOpenItem } from './describeChecklistItem';

/** An open checklist item, which opens the editor at its field. */
export function OpenItemRow({ item, trip }) {
  const { t, i18n } = useTranslation();
  const openEditor = useOpenEditor();

  return (
    <Panel style={styles.panel}>
      <ListRow
        {...describeOpenItem(item, trip, i18n)}
        icon={COLLECTION_ICONS[item.fieldRef.collection].icon}
        iconColor={colors.warning}
        numberOfLines={item.type === 'field' ? 2 : undefined}
        onPress={() => openEditor(item.fieldRef)}
      >
        {item.status === 'unreadable' && (
          <Tag
            icon="warning"
            label={t('checklist.unreadable')}
            color={colors.warning}
            style={styles.tag}
          />
        )}
      </ListRow>
    </Panel>
  );
}

/** The done `items` of one record, which opens that record's editor. */
export function DoneItemsRow({ items, trip }) {
  const { i18n } = useTranslation();
  const openEditor = useOpenEditor();
  const { collection, rowId } = items[0].fieldRef ?? {};

  return (
    <Panel style={[styles.panel, styles.donePanel]}>
      <ListRow
        {...describeDoneItems(items, trip, i18n)}
        icon="checkmark"
        iconColor={colors.success}
        numberOfLines={3}
        onPress={collection && (() => openEditor({ collection, rowId }))}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginBottom: spacing.sm, paddingVertical: 0 },
  donePanel: { backgroundColor: colors.bar },
  tag: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
