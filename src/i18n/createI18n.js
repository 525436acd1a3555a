import { createInstance } from 'i18next';

import en from './en.json';
import ja from './ja.json';

/** Returns the interface language for a phone set to `deviceLanguageCode`. */
export function chooseInterfaceLanguage(deviceLanguageCode) {
  return deviceLanguageCode === 'en' ? 'en' : 'ja';
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'ja',
    resources: { ja: { translation: ja }, en: { translation: en } },
    initAsync: false,
    // React Native draws strings as text, so HTML escaping would show B&B as B&amp;B.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
