import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { UserFacingError } from '../utils/UserFacingError';
import { useSnackbarStore } from './useStores';

/**
 * Returns `runAction(action, { successMessage, failureMessage })`, which resolves with whether the
 * async `action` succeeded. It ignores a call while one is running and shows a failure in the snackbar.
 */
export function useGuardedAction() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbarStore((state) => state.showSnackbar);
  const isRunningRef = useRef(false);

  return useCallback(
    async (action, { successMessage, failureMessage = t('errors.saveFailed') } = {}) => {
      if (isRunningRef.current) return false;
      isRunningRef.current = true;
      try {
        await action();
        if (successMessage) showSnackbar(successMessage);
        return true;
      } catch (error) {
        const message =
          error instanceof UserFacingError
            ? t(`errors.${error.code}`, error.parameters)
            : failureMessage;
        showSnackbar(message, { isError: true });
        return false;
      } finally {
        isRunningRef.current = false;
      }
    },
    [showSnackbar, t],
  );
}
