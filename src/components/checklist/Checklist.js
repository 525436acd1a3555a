import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChecklist } from '../../hooks/useChecklist';
import { spacing } from '../../styles/tokens';
import { groupItems } from '../../utils/groupItems';
import { ListGroup } from '../common/ListGroup';
import { SectionTitle } from '../common/SectionTitle';
import { DoneItemsRow, OpenItemRow } from './ChecklistRows';
import { ChecklistSummary } from './ChecklistSummary';

function createSection(titleKey, rows) {
  return rows.length > 0 ? [{ key: titleKey, type: 'title' }, ...rows] : [];
}

function listRows({ openItems, doneItems }) {
  const openRows = openItems.map((item) => ({ key: item.id, type: 'open', item }));
  const doneItemsByRecord = groupItems(doneItems, (item) => `${item.type}:${item.fieldRef?.rowId}`);
  const doneRows = [...doneItemsByRecord].map(([key, items]) => ({ key, type: 'done', items }));

  return [
    ...createSection('checklist.open', openRows),
    ...createSection('checklist.done', doneRows),
  ];
}

/** The open items of the checklist of `trip`, then those that are done. */
export function Checklist({ trip }) {
  const { t } = useTranslation();
  const checklist = useChecklist(trip);

  function renderRow({ item: row }) {
    if (row.type === 'open') return <OpenItemRow item={row.item} trip={trip} />;
    if (row.type === 'done') return <DoneItemsRow items={row.items} trip={trip} />;
    return (
      <View style={styles.title}>
        <SectionTitle title={t(row.key)} />
      </View>
    );
  }

  return (
    <FlashList
      data={listRows(checklist)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      // The list would otherwise follow a completed item down into the done section.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <ListGroup>
          <ChecklistSummary checklist={checklist} openHint={t('checklist.openHint')} />
        </ListGroup>
      }
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  title: { paddingVertical: spacing.md },
});
