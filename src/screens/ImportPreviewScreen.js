import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ImportItem } from '../components/backup/ImportItem';
import { ImportItemPanel } from '../components/backup/ImportItemPanel';
import { Button } from '../components/common/Button';
import { ListRow } from '../components/common/ListRow';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { countChanges, shouldImportItem } from '../domain/backup/importPlan';
import { useFormatTimestamp } from '../hooks/useFormatTimestamp';
import { usePendingAction } from '../hooks/usePendingAction';
import { useBackupStore } from '../hooks/useStores';
import { spacing } from '../styles/tokens';

export function ImportPreviewScreen({ navigation, route }) {
  const { fileName, backup, plan } = route.params;
  const { t } = useTranslation();
  const formatTimestamp = useFormatTimestamp();
  const importBackup = useBackupStore((state) => state.importBackup);
  const { pendingActionName, runNamedAction } = usePendingAction();
  const [choices, setChoices] = useState({});
  const { addedCount, replacedCount } = useMemo(() => countChanges(plan, choices), [plan, choices]);
  const hasChanges = addedCount + replacedCount > 0;

  const chooseVersion = useCallback(
    (key, isFileSelected) => setChoices((current) => ({ ...current, [key]: isFileSelected })),
    [],
  );

  async function confirmImport() {
    const isImported = await runNamedAction('import', () => importBackup(backup, choices), {
      successMessage: t('importPreview.done'),
      failureMessage: t('importPreview.failed'),
    });
    if (isImported) navigation.popTo('Tabs', { screen: 'TripOverview' });
  }

  const footer = hasChanges ? (
    <Button
      label={t(pendingActionName ? 'importPreview.pending' : 'importPreview.confirm')}
      disabled={pendingActionName !== null}
      onPress={confirmImport}
    />
  ) : (
    <Button variant="secondary" label={t('common.close')} onPress={() => navigation.goBack()} />
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('importPreview.title')} />}
      footer={footer}
    >
      <FlashList
        tabIndex={0}
        data={plan.items}
        keyExtractor={(item) => item.key}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <ListRow
              icon="document-text"
              title={t('importPreview.exportedAt', {
                dateTime: formatTimestamp(backup.exportedAt),
              })}
              subtitle={fileName}
            />
            <Notice
              tone={replacedCount > 0 ? 'warning' : 'info'}
              message={t(hasChanges ? 'importPreview.summary' : 'importPreview.noChanges', {
                addedCount,
                replacedCount,
              })}
            />
          </>
        }
        renderItem={({ item }) => (
          <ImportItem
            item={item}
            isImported={shouldImportItem(item, choices)}
            onChoose={chooseVersion}
          />
        )}
        ListFooterComponent={
          plan.newFavoriteIds.length > 0 && (
            <ImportItemPanel
              effect="added"
              icon="star"
              title={t('backup.fields.favoritePhraseIds')}
              subtitle={t('importPreview.phraseCount', { count: plan.newFavoriteIds.length })}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});
