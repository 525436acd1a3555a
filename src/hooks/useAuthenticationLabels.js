import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns the text of the system's authentication prompt, whose defaults are English. */
export function useAuthenticationLabels() {
  const { t } = useTranslation();

  return useMemo(
    () => ({
      promptMessage: t('passport.lock.prompt'),
      cancelLabel: t('common.cancel'),
      fallbackLabel: t('passport.lock.usePasscode'),
    }),
    [t],
  );
}
