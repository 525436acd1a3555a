import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useGuardedAction } from './useGuardedAction';
import { usePassportLockStore, usePassportStore } from './useStores';

/**
 * Returns `pickImage(source)` and its state. The image is saved at once and outside any form, so
 * nothing is lost when Android destroys the app behind the camera.
 */
export function usePassportImagePicker() {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const runAction = useGuardedAction();
  const runSystemPrompt = usePassportLockStore((state) => state.runSystemPrompt);
  const saveImage = usePassportStore((state) => state.saveImage);
  const [isPicking, setIsPicking] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickAndSaveImage(source) {
    setIsPicking(true);
    try {
      const result = await runSystemPrompt(() => imagePicker.pickImage(source));
      setIsCameraDenied(Boolean(result.isPermissionDenied));
      if (result.imageBytes) await saveImage(result.imageBytes);
    } finally {
      setIsPicking(false);
    }
  }

  return {
    isPicking,
    isCameraDenied,
    dismissCameraDenial: () => setIsCameraDenied(false),
    pickImage: (source) =>
      runAction(() => pickAndSaveImage(source), {
        failureMessage: t('errors.passportImageFailed'),
      }),
  };
}
