import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChecklist } from '../../hooks/useChecklist';
import { spacing } from '../../styles/tokens';
import { ListGroup } from '../common/ListGroup';
import { SectionTitle } from '../common/SectionTitle';
import { ChecklistRow } from './ChecklistRow';
import { ChecklistSummary } from './ChecklistSummary';

function createSection(titleKey, items) {
  return items.length > 0 ? [{ id: titleKey, titleKey }, ...items] : [];
}

/** The open items of the checklist of `trip`, then those that are done. */
export function Checklist({ trip }) {
  const { t } = useTranslation();
  const checklist = useChecklist(trip);

  return (
    <FlashList
      data={[
        ...createSection('checklist.open', checklist.openItems),
        ...createSection('checklist.done', checklist.doneItems),
      ]}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.status ?? 'title'}
      // The list would otherwise follow a completed item down into the done section.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <ListGroup>
          <ChecklistSummary checklist={checklist} openHint={t('checklist.openHint')} />
        </ListGroup>
      }
      renderItem={({ item }) =>
        item.titleKey ? (
          <View style={styles.title}>
            <SectionTitle title={t(item.titleKey)} />
          </View>
        ) : (
          <ChecklistRow item={item} trip={trip} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  title: { paddingVertical: spacing.md },
});
