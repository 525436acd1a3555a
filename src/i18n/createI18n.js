import { createInstance } from 'i18next';

const BUNDLES = {
  ja: [
    require('./ja/common.json'),
    require('./ja/trips.json'),
    require('./ja/cards.json'),
    require('./ja/allergy.json'),
    require('./ja/booklet.json'),
    require('./ja/phrases.json'),
    require('./ja/tools.json'),
    require('./ja/passport.json'),
    require('./ja/transfer.json'),
  ],
  en: [
    require('./en/common.json'),
    require('./en/trips.json'),
    require('./en/cards.json'),
    require('./en/allergy.json'),
    require('./en/booklet.json'),
    require('./en/phrases.json'),
    require('./en/tools.json'),
    require('./en/passport.json'),
    require('./en/transfer.json'),
  ],
};

/** Returns the interface language for a phone set to `deviceLanguageCode`. */
export function chooseInterfaceLanguage(deviceLanguageCode) {
  return deviceLanguageCode === 'en' ? 'en' : 'ja';
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'ja',
    resources: {},
    initAsync: false,
    // React Native draws strings as text, so HTML escaping would show B&B as B&amp;B.
    interpolation: { escapeValue: false },
  });
  for (const [bundleLanguage, bundles] of Object.entries(BUNDLES)) {
    bundles.forEach((bundle) =>
      i18n.addResourceBundle(bundleLanguage, 'translation', bundle, true),
    );
  }
  return i18n;
}
