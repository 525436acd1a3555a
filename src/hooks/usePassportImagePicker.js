import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { usePendingAction } from './usePendingAction';
import { usePassportLockStore, usePassportStore } from './useStores';

/**
 * Returns `pickImage(source)` and its state. The image is saved at once and outside any form, so
 * nothing is lost when Android destroys the app behind the camera.
 */
export function usePassportImagePicker() {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const { pendingActionName, runNamedAction } = usePendingAction();
  const runSystemPrompt = usePassportLockStore((state) => state.runSystemPrompt);
  const saveImage = usePassportStore((state) => state.saveImage);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickAndSaveImage(source) {
    const result = await runSystemPrompt(() => imagePicker.pickImage(source));
    setIsCameraDenied(Boolean(result.isPermissionDenied));
    if (result.imageBytes) await saveImage(result.imageBytes);
  }

  return {
    isPicking: pendingActionName !== null,
    isCameraDenied,
    dismissCameraDenial: () => setIsCameraDenied(false),
    pickImage: (source) =>
      runNamedAction(source, () => pickAndSaveImage(source), {
        failureMessage: t('errors.passportImageFailed'),
      }),
  };
}
