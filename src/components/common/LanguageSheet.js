import { useTranslation } from 'react-i18next';

import { getInterfaceName } from '../../data/getInterfaceName';
import { getLanguage, listLanguageCodes } from '../../data/languages';
import { OptionSheet } from './OptionSheet';

/** Picks one of the 12 card languages; those of `countryCode` come first, after `leadingOptions`. */
export function LanguageSheet({ countryCode, leadingOptions = [], ...sheetProps }) {
  const { t, i18n } = useTranslation();
  const options = listLanguageCodes(countryCode)
    .map(getLanguage)
    .map((language) => ({
      value: language.code,
      label: getInterfaceName(language, i18n.language),
      subtitle: language.nativeName,
      subtitleLanguageCode: language.code,
    }));

  return (
    <OptionSheet
      title={t('common.language')}
      options={[...leadingOptions, ...options]}
      {...sheetProps}
    />
  );
}
