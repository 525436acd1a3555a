import { useTranslation } from 'react-i18next';

import { BackupActionPanel } from '../components/backup/BackupActionPanel';
import { BackupCounts } from '../components/backup/BackupCounts';
import { BackupIntro } from '../components/backup/BackupIntro';
import { RefusalDialog } from '../components/backup/RefusalDialog';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { useBackupActions } from '../hooks/useBackupActions';
import { usePreferenceStore, useTripStore } from '../hooks/useStores';

export function BackupScreen() {
  const { t } = useTranslation();
  const { pendingActionName, refusal, startExport, startImport, dismissRefusal } =
    useBackupActions();
  const counts = {
    trips: useTripStore((state) => state.shelvedTrips.length + (state.activeTrip ? 1 : 0)),
    favoritePhraseIds: usePreferenceStore((state) => state.favoritePhraseIds.length),
    rateOverrides: usePreferenceStore((state) => state.rateOverrides.length),
  };
  const hasData = Object.values(counts).some((count) => count > 0);
  const isBusy = pendingActionName !== null;

  return (
    <Screen header={<ScreenHeader title={t('backup.title')} />}>
      <BackupIntro />
      <BackupActionPanel
        actionName="export"
        icon="share-outline"
        isPending={pendingActionName === 'export'}
        variant={hasData ? 'primary' : 'secondary'}
        disabled={isBusy || !hasData}
        onPress={startExport}
      >
        {hasData ? (
          <BackupCounts counts={counts} />
        ) : (
          <Notice isInline tone="neutral" message={t('backup.export.noData')} />
        )}
      </BackupActionPanel>
      <BackupActionPanel
        actionName="import"
        icon="download-outline"
        isPending={pendingActionName === 'import'}
        variant={hasData ? 'tonal' : 'primary'}
        disabled={isBusy}
        onPress={startImport}
      />
      <Notice
        isInline
        tone="neutral"
        icon="shield-checkmark-outline"
        message={t('backup.passportNote')}
      />
      <Notice isInline tone="neutral" icon="eye-outline" message={t('backup.privacyNote')} />
      {refusal && <RefusalDialog {...refusal} onDismiss={dismissRefusal} />}
    </Screen>
  );
}
