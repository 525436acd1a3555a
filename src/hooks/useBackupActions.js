import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BACKUP_BYTES } from '../config/limits';
import { useServices } from '../context/ServicesContext';
import { parseBackup } from '../domain/backup/backupFile';
import { InvalidBackupError } from '../domain/backup/InvalidBackupError';
import { UserFacingError } from '../utils/UserFacingError';
import { usePendingAction } from './usePendingAction';
import { useBackupStore } from './useStores';

/** `refusal` is the `{ actionName, error }` of an export or import that failed for a known cause. */
export function useBackupActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileSharing } = useServices();
  const { createBackupFile, previewImport } = useBackupStore((state) => state);
  const { pendingActionName, runNamedAction } = usePendingAction();
  const [refusal, setRefusal] = useState(null);

  function runBackupAction(actionName, action) {
    function handleRefusal(error) {
      if (!(error instanceof UserFacingError || error instanceof InvalidBackupError)) throw error;
      setRefusal({ actionName, error });
    }

    return runNamedAction(actionName, () => action().catch(handleRefusal), {
      failureMessage: t(`backup.${actionName}.failed`),
    });
  }

  // There is no success message, because the share sheet does not report whether it saved the file.
  async function shareBackup() {
    await fileSharing.shareJsonFile(await createBackupFile());
  }

  async function openImportPreview() {
    const file = await fileSharing.pickTextFile({ maxByteCount: MAX_BACKUP_BYTES });
    if (!file) return;
    const backup = parseBackup(file.text);
    const plan = await previewImport(backup);
    navigation.navigate('ImportPreview', { fileName: file.fileName, backup, plan });
  }

  return {
    pendingActionName,
    refusal,
    startExport: () => runBackupAction('export', shareBackup),
    startImport: () => runBackupAction('import', openImportPreview),
    dismissRefusal: () => setRefusal(null),
  };
}
