import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { USER_DATA_CACHE_DIRECTORIES } from '../config/directories';
import { useServices } from '../context/ServicesContext';
import { createTaskQueue } from '../utils/createTaskQueue';
import { usePassportStore, useSnackbarStore } from './useStores';

/** Keeps the user's data out of system backups and caches. None of the tasks decrypts anything. */
export function useLaunchTasks() {
  const { t } = useTranslation();
  const { appState, fileStore, imagePicker } = useServices();
  const saveImage = usePassportStore((state) => state.saveImage);
  const deleteOrphanedImages = usePassportStore((state) => state.deleteOrphanedImages);
  const showSnackbar = useSnackbarStore((state) => state.showSnackbar);
  const showMessage = useEffectEvent((key, options) => showSnackbar(t(key), options));

  useEffect(() => {
    // The tasks run in order, because the pending image is in a cache directory.
    const enqueueTask = createTaskQueue();

    function runTask(task, failureKey) {
      enqueueTask(task).catch(() => showMessage(failureKey, { isError: true }));
    }

    async function savePendingImage() {
      const { imageBytes } = await imagePicker.recoverPendingImage();
      if (!imageBytes) return;
      await saveImage(imageBytes);
      showMessage('passport.image.recovered');
    }

    runTask(fileStore.excludeDataFromBackup, 'errors.backupExclusionFailed');
    runTask(savePendingImage, 'errors.passportImageFailed');
    runTask(
      () => fileStore.deleteCacheDirectories(USER_DATA_CACHE_DIRECTORIES),
      'errors.cleanupFailed',
    );
    runTask(deleteOrphanedImages, 'errors.cleanupFailed');

    return appState.subscribe((state) => {
      if (state === 'active') runTask(savePendingImage, 'errors.passportImageFailed');
    });
  }, [appState, deleteOrphanedImages, fileStore, imagePicker, saveImage]);
}
