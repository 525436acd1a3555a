import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenEditor } from '../../hooks/useOpenEditor';
import { colors, spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';
import { Tag } from '../common/Tag';
import { describeChecklistItem } from './describeChecklistItem';

const COLLECTION_ICONS = {
  trip: 'id-card',
  flights: 'airplane',
  stays: 'bed',
  places: 'location',
  dietProfiles: 'restaurant',
};

/** One checklist item, which opens the editor at its field. */
export function ChecklistRow({ item, trip }) {
  const { t, i18n } = useTranslation();
  const openEditor = useOpenEditor();
  const rowProps = {
    ...describeChecklistItem(item, trip, i18n),
    numberOfLines: item.type === 'field' ? 2 : undefined,
    onPress: item.fieldRef && (() => openEditor(item.fieldRef)),
  };

  if (item.status === 'done') {
    return (
      <ListRow
        {...rowProps}
        leading={
          <Icon name="checkmark-circle" size={24} color={colors.success} style={styles.doneIcon} />
        }
        trailing={null}
        style={styles.doneRow}
      />
    );
  }

  return (
    <Panel style={styles.panel}>
      <ListRow
        {...rowProps}
        icon={COLLECTION_ICONS[item.fieldRef.collection]}
        iconColor={colors.warning}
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

const styles = StyleSheet.create({
  panel: { marginBottom: spacing.sm, paddingVertical: 0 },
  tag: { alignSelf: 'flex-start', marginTop: spacing.xs },
  doneRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  doneIcon: { marginHorizontal: spacing.sm },
});
