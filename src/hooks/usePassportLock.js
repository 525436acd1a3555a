import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useAuthenticationLabels } from './useAuthenticationLabels';
import { usePassportLockStore, useSnackbarStore } from './useStores';

/**
 * Unlocks the passport and blocks screen capture while the calling route has the focus, and closes
 * the route when authentication is refused. Returns `{ status, isAppActive }`.
 */
export function usePassportLock() {
  const { t } = useTranslation();
  const { appState, screenController } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const labels = useAuthenticationLabels();
  const showSnackbar = useSnackbarStore((state) => state.showSnackbar);
  const { status, isSystemPromptOpen, unlockPassport, lockPassport, handleAppStateChange } =
    usePassportLockStore((state) => state);
  const [isAppActive, setIsAppActive] = useState(appState.getState() === 'active');

  const showError = useEffectEvent((key) => showSnackbar(t(key), { isError: true }));

  // One listener does both, so the cover is never removed before the lock has been applied.
  useEffect(
    () =>
      appState.subscribe((state) => {
        // Locking takes effect at once. It rejects only when the editor's draft cannot be encrypted.
        handleAppStateChange(state).catch(() => showError('errors.passportDraftLost'));
        setIsAppActive(state === 'active');
      }),
    [appState, handleAppStateChange],
  );

  useEffect(() => {
    if (!isFocused) return undefined;
    screenController
      .setCaptureProtected(true)
      .catch(() => showError('errors.captureProtectionFailed'));
    return () => {
      lockPassport().catch(() => showError('errors.passportDraftLost'));
      screenController.setCaptureProtected(false);
    };
  }, [isFocused, lockPassport, screenController]);

  const shouldUnlock = status === 'locked' && isFocused && isAppActive && !isSystemPromptOpen;
  useEffect(() => {
    if (shouldUnlock) unlockPassport(labels);
  }, [labels, shouldUnlock, unlockPassport]);

  const shouldClose = status === 'refused' && isFocused;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);

  return { status, isAppActive };
}
