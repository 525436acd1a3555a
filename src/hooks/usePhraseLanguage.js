import { useState } from 'react';

import { getDefaultLanguageCode } from '../data/languages';
import { useCurrentCountryCode } from './useCurrentCountryCode';

/** Returns the language of today's country, or the one that the user chose while in that country. */
export function usePhraseLanguage() {
  const countryCode = useCurrentCountryCode();
  const [choice, setChoice] = useState(null);

  return {
    countryCode,
    languageCode:
      choice?.countryCode === countryCode
        ? choice.languageCode
        : getDefaultLanguageCode(countryCode),
    selectLanguage: (languageCode) => setChoice({ countryCode, languageCode }),
  };
}
