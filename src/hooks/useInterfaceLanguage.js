import { useLayoutEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { chooseInterfaceLanguage } from '../i18n/createI18n';
import { usePreferenceStore } from './useStores';

/** Keeps `i18n` in the language chosen in Settings, or else in the phone's. */
export function useInterfaceLanguage(i18n) {
  const { appState, locale } = useServices();
  const languageOverride = usePreferenceStore((state) => state.settings.interfaceLanguage);

  useLayoutEffect(() => {
    function applyLanguage() {
      const language = languageOverride ?? chooseInterfaceLanguage(locale.getLanguageCode());
      if (language !== i18n.language) i18n.changeLanguage(language);
    }

    applyLanguage();
    // Android keeps the app running when the user changes the system language.
    return appState.subscribe(applyLanguage);
  }, [appState, i18n, languageOverride, locale]);
}
